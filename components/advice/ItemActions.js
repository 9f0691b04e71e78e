import { useState } from "react";
import {
  asTyped,
  formatTarget,
  itemTitle,
  planForTarget,
  REASONS,
} from "@gablemark/domain";
import { announce } from "../../utils/announce";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import Sheet from "../modals/Sheet";
import PriceWorking from "./PriceWorking";
import RepriceSheet from "./RepriceSheet";
import ReplyButton from "./ReplyButton";
import SellerNoteSheet from "./SellerNoteSheet";

/** The quickest ways to deal with one item: apply its target, add proof, or reply. */
function ItemActions({ item, working, onEdit }) {
  const { advice, content, edit } = working;
  const { reason, target, field } = item;
  const { targetKind } = REASONS[reason];
  const [sheet, setSheet] = useState(null);
  const handleClose = () => setSheet(null);

  const isPrice = reason === "price";
  const hasTarget = target !== null;
  const needsSeller =
    isPrice &&
    hasTarget &&
    planForTarget({
      target,
      contractPrice: content.contractPrice,
      standard: advice.standard,
    }).needsSeller;

  // When no price works, only evidence for a better ARV or lower repairs can help.
  const evidenceReasons = (
    isPrice && !hasTarget ? ["arv", "repairs"] : [reason]
  ).filter((name) => REASONS[name].evidence);

  function handleApply() {
    edit({ [field]: targetKind === "dollars" ? asTyped(target) : target });
    announce(`Changed to ${formatTarget(target)}.`);
  }

  return (
    <>
      <Row wrap>
        {needsSeller && (
          <PillButton
            label="Enter new price"
            grow
            onPress={() => setSheet("reprice")}
          />
        )}
        {hasTarget && !needsSeller && item.state !== "met" && (
          <PillButton
            label={`Use ${formatTarget(target)}`}
            grow
            onPress={handleApply}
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
        {evidenceReasons.map((name) => (
          <PillButton
            key={name}
            label={REASONS[name].evidence.label}
            kind={hasTarget || isPrice ? "outline" : "solid"}
            grow
            onPress={() => onEdit(REASONS[name].evidence.field ?? field, name)}
          />
        ))}
      </Row>
      <Row gap="lg" wrap>
        {isPrice && hasTarget && !needsSeller && (
          <TextButton
            label="Try a price"
            icon="calculator-outline"
            onPress={() => setSheet("reprice")}
          />
        )}
        {(isPrice || reason === "repairs") && hasTarget && (
          <TextButton
            label="Share with the seller"
            icon="share-outline"
            onPress={() => setSheet("seller")}
          />
        )}
        <ReplyButton to={reason} about={itemTitle(item)} working={working} />
      </Row>

      {sheet === "math" && (
        <Sheet title="The math" onClose={handleClose}>
          <PriceWorking
            figures={advice.figures}
            standard={advice.standard}
            repairList={advice.repairList}
            deal={working.before}
            target={target}
          />
        </Sheet>
      )}
      {sheet === "reprice" && (
        <RepriceSheet
          target={target}
          needsSeller={needsSeller}
          working={working}
          onClose={handleClose}
        />
      )}
      {sheet === "seller" && (
        <SellerNoteSheet
          advice={advice}
          deal={{ ...working.before, contractPrice: content.contractPrice }}
          onClose={handleClose}
        />
      )}
    </>
  );
}

export default ItemActions;
