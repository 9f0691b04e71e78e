import { useNavigation } from "@react-navigation/native";
import {
  describeDealTerms,
  formatDay,
  hasReadReport,
  isDayAfterClosing,
} from "@gablemark/domain";
import { useMakeOffer } from "../../hooks/useOffers";
import usePropertyToday from "../../hooks/usePropertyToday";
import { useReportView } from "../../hooks/useReportView";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

function findDateWarning(offer, deal, today) {
  if (isDayAfterClosing(deal, today))
    return "The deal’s closing date has passed. Your offer waits in case it’s extended.";
  if (isDayAfterClosing(deal, offer.closingDate))
    return `The deal now closes on ${formatDay(deal.closingDate)}, before your date. Change your offer if you can close by then.`;
  if (offer.closingDate < today)
    return "Your date has passed. Change your offer to give a new one.";
  return null;
}

function NewerReportNotice({ offer, deal }) {
  const { dealId, amount, closingDate, note } = offer;
  const navigation = useNavigation();
  const makeOffer = useMakeOffer();
  const hasRead = hasReadReport(useReportView(dealId).data, deal);
  return (
    <>
      <Notice
        tone="caution"
        text={`There’s a newer Damage Report than the one you offered on. ${describeDealTerms(deal)}`}
      >
        {hasRead ? (
          <TextButton
            label="Keep my offer"
            disabled={makeOffer.busy}
            onPress={() => makeOffer.run({ dealId, amount, closingDate, note })}
          />
        ) : (
          <TextButton
            label="Read the new report"
            onPress={() => navigation.navigate("DamageReport", { dealId })}
          />
        )}
      </Notice>
      <Notice tone="danger" text={makeOffer.error?.message} />
    </>
  );
}

/** Tells the buyer of what has changed under their open offer. The dates come first, since a kept offer needs valid ones. */
function OpenOfferNotice({ offer, deal }) {
  const dateWarning = findDateWarning(offer, deal, usePropertyToday(deal));
  if (dateWarning) return <Notice tone="caution" text={dateWarning} />;
  if (deal.reportVersion <= offer.reportVersion) return null;
  return <NewerReportNotice offer={offer} deal={deal} />;
}

export default OpenOfferNotice;
