import {
  claimHolder,
  closesTooSoon,
  formatCount,
  describeClosing,
  formatDollars,
  isOverdue,
} from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import usePerson from "../../hooks/usePerson";
import { displayCity, joinWithDots } from "../../utils/deals";
import { firstName } from "../../utils/people";
import { displayWait, localDay } from "../../utils/times";
import Chip from "../common/Chip";
import DealRow from "../deals/DealRow";

function QueueRow({ review, standard, now, onPress }) {
  const { uid } = useSession();
  const { address, coverKey, askingPrice, closingDate, round, submittedAt } =
    review;
  const holder = claimHolder(review, now);
  const colleague = usePerson(holder !== uid && holder);
  const today = localDay(now);
  const overdue = isOverdue(submittedAt, now);
  const flags = review.flagCount + (review.isDuplicate ? 1 : 0);

  return (
    <DealRow
      testID="queue-row"
      coverKey={coverKey}
      address={address}
      detail={joinWithDots(displayCity(review), formatDollars(askingPrice))}
      badge={
        <Chip
          label={joinWithDots(
            displayWait(now - submittedAt),
            overdue && "Overdue",
          )}
          tone={overdue ? "alarm" : "neutral"}
        />
      }
      trailing={null}
      onPress={onPress}
    >
      {round > 1 && <Chip label={`Round ${round}`} tone="good" />}
      {closesTooSoon({ deal: review, standard, today }) && (
        <Chip label={describeClosing(closingDate, today)} tone="caution" />
      )}
      {flags > 0 && <Chip label={formatCount(flags, "flag")} tone="caution" />}
      {colleague && (
        <Chip label={`${firstName(colleague.name)} is reviewing`} tone="info" />
      )}
      {holder === uid && <Chip label="You have it open" tone="info" />}
    </DealRow>
  );
}

export default QueueRow;
