import { useState } from "react";
import { View } from "react-native";
import { formatDay, formatDollars } from "@gablemark/domain";
import { useDealTransition } from "../../hooks/useDealActions";
import useLateFailureToast from "../../hooks/useLateFailureToast";
import { useDealOffers } from "../../hooks/useOffers";
import usePerson from "../../hooks/usePerson";
import { joinWithDots } from "../../utils/deals";
import ListRow from "../common/ListRow";
import Loaded from "../common/Loaded";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import { Row } from "../common/Stack";
import ClosingChip from "../deals/ClosingChip";
import ShowingsAtStake from "../deals/ShowingsAtStake";
import ConfirmSheet from "../modals/ConfirmSheet";
import FeeChip from "./FeeChip";
import OfferWarnings from "./OfferWarnings";

const isSameRevision = (offer, other) =>
  offer.id === other?.id && offer.revision === other.revision;

function RadioRow({ isSelected, ...row }) {
  return (
    <ListRow
      strong
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? "radio-button-on" : "radio-button-off"}
      trailing={null}
      {...row}
    />
  );
}

function OfferRadioRow({ offer, contractPrice, ...row }) {
  const buyer = usePerson(offer.buyerId);
  return (
    <RadioRow
      title={joinWithDots(formatDollars(offer.amount), buyer?.name)}
      badge={<FeeChip amount={offer.amount} contractPrice={contractPrice} />}
      subtitle={`Closes by ${formatDay(offer.closingDate)}`}
      {...row}
    />
  );
}

/** Marks a live deal under contract with one of its open offers, or with none. */
function ContractSheet({ deal, contractPrice, onClose }) {
  const transition = useLateFailureToast(
    useDealTransition("markUnderContract"),
  );
  const offersResult = useDealOffers(deal.id);
  // `{ offer }` as the offer was when it was tapped, where a null offer is "None of these".
  const [selection, setSelection] = useState(null);
  const selectedOffer = selection?.offer ?? null;
  const openOffers = (offersResult.data ?? []).filter(
    ({ status }) => status === "open",
  );
  const isSelectionStale =
    selectedOffer !== null &&
    !openOffers.some((offer) => isSameRevision(offer, selectedOffer));
  const needsSelection = openOffers.length > 0 && selection === null;

  const handleConfirm = () =>
    transition.run({
      dealId: deal.id,
      offer: selectedOffer && {
        buyerId: selectedOffer.buyerId,
        revision: selectedOffer.revision,
      },
    });

  const renderChoices = () =>
    openOffers.length > 0 && (
      <View role="radiogroup" aria-label="Offer">
        <RowGroup bare>
          {openOffers.map((offer) => (
            <OfferRadioRow
              key={offer.id}
              offer={offer}
              contractPrice={contractPrice}
              isSelected={isSameRevision(offer, selectedOffer)}
              onPress={() => setSelection({ offer })}
            />
          ))}
          <RadioRow
            title="None of these"
            subtitle="The buyer made no offer here"
            isSelected={selection?.offer === null}
            onPress={() => setSelection({ offer: null })}
          />
        </RowGroup>
      </View>
    );

  return (
    <ConfirmSheet
      title="Mark under contract?"
      text={
        openOffers.length > 0
          ? "Choose the offer that was signed. The others lapse, and the deal can’t go live again."
          : "It leaves the feed and can’t go live again."
      }
      confirmLabel="Mark under contract"
      kind="solid"
      task={transition}
      disabled={
        offersResult.status !== "ready" || needsSelection || isSelectionStale
      }
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {deal.closingDate && (
        <Row>
          <ClosingChip deal={deal} />
        </Row>
      )}
      <Loaded queryResult={offersResult} rows={1}>
        {renderChoices}
      </Loaded>
      {isSelectionStale && !transition.busy && (
        <Notice
          tone="caution"
          text="The buyer has just changed or withdrawn that offer. Choose again."
        />
      )}
      {selectedOffer && !isSelectionStale && (
        <OfferWarnings offer={selectedOffer} deal={deal} />
      )}
      <ShowingsAtStake deal={deal} />
    </ConfirmSheet>
  );
}

export default ContractSheet;
