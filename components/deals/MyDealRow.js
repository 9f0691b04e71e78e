import {
  formatCount,
  formatDollars,
  isOverdue,
  OUTLOOKS,
} from "@gablemark/domain";
import { displayCity, joinWithDots } from "../../utils/deals";
import { displayAgo } from "../../utils/times";
import AppText from "../common/AppText";
import DealRow from "./DealRow";
import StatusChip from "./StatusChip";

export const SLOW_REVIEW = "Review taking longer than usual.";

function whatIsNext({ status, adviceSummary, submittedAt }, now) {
  if (status === "submitted") return isOverdue(submittedAt, now) && SLOW_REVIEW;
  if (status !== "rejected") return null;
  const { outlook, mustFix } = adviceSummary;
  return (
    joinWithDots(
      OUTLOOKS[outlook]?.label,
      mustFix > 0 && `${formatCount(mustFix, "thing")} to fix`,
    ) || "Read the advice"
  );
}

/** A deal with its status and the time since it was submitted. */
function MyDealRow({ deal, now, onPress }) {
  const next = whatIsNext(deal, now);
  return (
    <DealRow
      coverKey={deal.photoKeys[0]}
      address={deal.address}
      detail={joinWithDots(displayCity(deal), formatDollars(deal.askingPrice))}
      remark={next}
      onPress={onPress}
    >
      <StatusChip status={deal.status} />
      <AppText variant="caption">{`Sent ${displayAgo(deal.submittedAt, now)}`}</AppText>
    </DealRow>
  );
}

export default MyDealRow;
