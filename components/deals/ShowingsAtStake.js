import { formatCount, joinSentences } from "@gablemark/domain";
import { useDealActivity } from "../../hooks/useDealActivity";
import Notice from "../common/Notice";

function describeShowings({ status, data }) {
  if (status === "loading") return "Checking for booked showings…";
  if (status !== "ready")
    return "Any upcoming showings are canceled, and their buyers are told.";
  if (data.upcoming === 0) return "No showings are booked.";
  return `This cancels ${formatCount(data.upcoming, "upcoming showing")}. We’ll tell the ${data.upcoming === 1 ? "buyer" : "buyers"}.`;
}

/**
 * Warns, from a fresh count, of the showings that leaving the market cancels.
 * `offersVerb`, such as "pauses", adds what it does to the open offers.
 */
function ShowingsAtStake({ deal, offersVerb }) {
  const activity = useDealActivity(deal);
  if (deal.status !== "live") return null;
  const offerCount = offersVerb ? activity.data?.offers.length : 0;
  const isHarmless = activity.data?.upcoming === 0 && offerCount === 0;
  return (
    <Notice
      tone={isHarmless ? "good" : "caution"}
      icon="calendar-outline"
      text={joinSentences(
        describeShowings(activity),
        offerCount > 0 &&
          `It ${offersVerb} ${formatCount(offerCount, "open offer")}.`,
      )}
    />
  );
}

export default ShowingsAtStake;
