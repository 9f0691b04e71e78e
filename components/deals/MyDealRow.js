import {
  formatCount,
  formatDollars,
  getDisplayStatus,
  isOverdue,
  OUTLOOKS,
} from "@gablemark/domain";
import { displayCity, joinWithDots } from "../../utils/deals";
import { displayAgo } from "../../utils/times";
import AppText from "../common/AppText";
import UnreadMessagesChip from "../conversation/UnreadMessagesChip";
import ClosingChip from "./ClosingChip";
import DealRow from "./DealRow";
import StatusChip from "./StatusChip";

export const SLOW_REVIEW = "Review taking longer than usual.";

function describeNextStep({ status, adviceSummary, submittedAt }, now) {
  if (status === "submitted")
    return isOverdue(submittedAt, now) ? SLOW_REVIEW : null;
  if (status !== "rejected") return null;
  const { outlook, mustFix } = adviceSummary;
  return (
    joinWithDots(
      OUTLOOKS[outlook]?.label,
      mustFix > 0 && `${formatCount(mustFix, "thing")} to fix`,
    ) || "Read the advice"
  );
}

/** A deal with its status, its days to closing and the time since it was submitted. */
function MyDealRow({ deal, now, onPress }) {
  return (
    <DealRow
      coverKey={deal.photoKeys[0]}
      address={deal.address}
      detail={joinWithDots(displayCity(deal), formatDollars(deal.askingPrice))}
      remark={describeNextStep(deal, now)}
      onPress={onPress}
    >
      <StatusChip status={getDisplayStatus(deal)} />
      <UnreadMessagesChip dealId={deal.id} />
      {!deal.archived && <ClosingChip deal={deal} />}
      <AppText variant="caption">{`Sent ${displayAgo(deal.submittedAt, now)}`}</AppText>
    </DealRow>
  );
}

export default MyDealRow;
