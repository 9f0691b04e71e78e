import { formatCount } from "@gablemark/domain";
import { useDealActivity } from "../../hooks/useDealActivity";
import Notice from "../common/Notice";

function describe({ status, data }) {
  if (status === "loading") return "Checking for booked showings…";
  if (status !== "ready")
    return "Any upcoming showings are canceled, and their buyers are told.";
  if (data.upcoming === 0) return "No showings are booked.";
  return `This cancels ${formatCount(data.upcoming, "upcoming showing")}. We’ll tell the ${data.upcoming === 1 ? "buyer" : "buyers"}.`;
}

/** Warns, from a fresh count, of the showings that leaving the market cancels. */
function ShowingsAtStake({ deal }) {
  const activity = useDealActivity(deal);
  return (
    deal.status === "live" && (
      <Notice
        tone={activity.data?.upcoming === 0 ? "good" : "caution"}
        icon="calendar-outline"
        text={describe(activity)}
      />
    )
  );
}

export default ShowingsAtStake;
