import { useState } from "react";
import {
  buildPricePlan,
  canShareWithSeller,
  describeChangedFee,
  describeFullList,
  formatTarget,
  getItemTitle,
  listEvidenceRequests,
} from "@gablemark/domain";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import Sheet from "../modals/Sheet";
import AskButton from "./AskButton";
import PriceWorking from "./PriceWorking";
import RepriceSheet from "./RepriceSheet";
import ReplyButton from "./ReplyButton";
import SellerPageSheet from "./SellerPageSheet";

/** The quickest ways to deal with one item: apply its target, add evidence, or reply. Only the `isNext` item has a solid button. */
function ItemActions({ item, isNext, working, onApply, onEdit }) {
  const { reason, target, advice, before } = item;
  const { content } = working;
  const [sheet, setSheet] = useState(null);
  const handleClose = () => setSheet(null);

  // The seller may have agreed to a new price since the advice was sent.
  const deal = { ...before, contractPrice: content.contractPrice };
  const isPrice = reason === "price";
  const hasTarget = target !== null;
  const plan =
    isPrice && hasTarget
      ? buildPricePlan({ target, deal, reviewPolicy: advice.standard })
      : null;
  const canApply = hasTarget && (!plan || plan.outlook === "quick_fix");
  const needsSeller = plan?.outlook === "needs_seller";
  const canShare =
    (isPrice || reason === "repairs") &&
    hasTarget &&
    canShareWithSeller(advice);
  const mainKind = isNext ? "solid" : "outline";

  return (
    <>
      <Notice tone="info" text={describeFullList(item, content)} />
      {plan && <Notice tone="info" text={describeChangedFee(item, plan)} />}
      <Row wrap>
        {needsSeller && (
          <PillButton
            label="Enter new price"
            kind={mainKind}
            grow
            onPress={() => setSheet("reprice")}
          />
        )}
        {canApply && item.state !== "met" && (
          <PillButton
            label={`Use ${formatTarget(item.currentTarget)}`}
            kind={mainKind}
            grow
            onPress={() => onApply(item)}
          />
        )}
        {isPrice && (
          <PillButton
            label="See the math"
            kind="outline"
            grow
            onPress={() => setSheet("math")}
          />
        )}
        {listEvidenceRequests(item, content).map((request) => (
          <PillButton
            key={request.reason}
            label={request.label}
            kind={hasTarget || isPrice ? "outline" : mainKind}
            grow
            onPress={() => onEdit(request.field, request.reason)}
          />
        ))}
      </Row>
      <Row gap="lg" wrap>
        {plan && !needsSeller && (
          <TextButton
            label="Try a price"
            icon="calculator-outline"
            onPress={() => setSheet("reprice")}
          />
        )}
        {canShare && (
          <TextButton
            label="Share with the seller"
            icon="share-outline"
            onPress={() => setSheet("seller")}
          />
        )}
        <ReplyButton to={reason} about={getItemTitle(item)} working={working} />
        <AskButton dealId={working.draft.id} topic={getItemTitle(item)} />
      </Row>

      {sheet === "math" && (
        <Sheet title="The math" onClose={handleClose}>
          <PriceWorking
            figures={advice.figures}
            reviewerArv={advice.reviewerFigures?.arv}
            reviewPolicy={advice.standard}
            repairList={advice.repairList}
            valuation={advice.valuation}
            deal={before}
            target={target}
          />
        </Sheet>
      )}
      {sheet === "reprice" && (
        <RepriceSheet
          item={item}
          plan={plan}
          onApply={working.edit}
          onClose={handleClose}
        />
      )}
      {sheet === "seller" && (
        <SellerPageSheet
          advice={advice}
          deal={{
            ...deal,
            askingPrice: content.askingPrice ?? deal.askingPrice,
          }}
          onClose={handleClose}
        />
      )}
    </>
  );
}

export default ItemActions;
