import {
  isClosingTooSoon,
  describeClosing,
  formatDollars,
  getClaimHolder,
  getClosingSoonLimit,
  getQueueRowPricing,
  getTopFlagReason,
  isKept,
  isOverdue,
  listStartedReports,
  REASONS,
  SYSTEM_COUNT,
} from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import usePerson from "../../hooks/usePerson";
import { displayCity, joinWithDots } from "../../utils/deals";
import { firstName } from "../../utils/people";
import { displayWait, localDay } from "../../utils/times";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import DealRow from "../deals/DealRow";

const CONVERSATION_CHIPS = {
  wholesaler: { label: "Waiting on wholesaler", tone: "neutral" },
  reviewer: { label: "Unanswered question", tone: "info" },
};

function PriceGap({ review, reviewPolicy }) {
  const { gap, isOnOurFigures } = getQueueRowPricing(review, reviewPolicy);
  const amount = formatDollars(Math.abs(gap));
  const source = isOnOurFigures ? "" : " on their figures";
  return (
    <AppText variant="caption" color="ink">
      {`${formatDollars(review.askingPrice)} · `}
      {gap > 0 ? (
        <AppText variant="tag" color="danger">{`${amount} over`}</AppText>
      ) : (
        <AppText variant="caption">{`${amount} under${source}`}</AppText>
      )}
    </AppText>
  );
}

function HolderChip({ review, now }) {
  const { uid } = useSession();
  const holderId = getClaimHolder(review, now);
  const colleague = usePerson(holderId !== uid && holderId);
  const isDealKept = isKept(review, now);
  if (holderId === uid)
    return (
      <Chip
        label={isDealKept ? "Kept by you" : "You have it open"}
        tone="info"
      />
    );
  if (!colleague) return null;
  const name = firstName(colleague.name);
  return (
    <Chip
      label={isDealKept ? `Kept by ${name}` : `${name} is reviewing`}
      tone="info"
    />
  );
}

function QueueRow({ review, reviewPolicy, now, onPress }) {
  const { closingDate, round, submittedAt, waitingOn } = review;
  const wholesaler = usePerson(review.wholesalerId);
  const today = localDay(now);
  const isLate = isOverdue(submittedAt, now);
  const flagReason = getTopFlagReason(review);
  const [startedReport] = listStartedReports(review);

  return (
    <DealRow
      testID="queue-row"
      coverKey={review.coverKey}
      address={review.address}
      detail={joinWithDots(displayCity(review), wholesaler?.name)}
      summary={
        "arvEstimate" in review && (
          <PriceGap review={review} reviewPolicy={reviewPolicy} />
        )
      }
      trailing={null}
      onPress={onPress}
    >
      {/* Always first, so that no address or other chip moves it. */}
      <Chip
        label={joinWithDots(
          displayWait(now - submittedAt),
          isLate && "Overdue",
        )}
        tone={isLate ? "alarm" : "neutral"}
      />
      {round > 1 && (
        <Chip
          label={review.isRevision ? "Was live" : `Round ${round}`}
          tone="good"
        />
      )}
      {flagReason && <Chip label={REASONS[flagReason].label} tone="caution" />}
      {review.wasSubmittedBefore && !review.isDuplicate && (
        <Chip label="Submitted before" tone="caution" />
      )}
      {closingDate !== null && closingDate <= getClosingSoonLimit(today) && (
        <Chip
          label={describeClosing(closingDate, today)}
          tone={
            isClosingTooSoon({ deal: review, reviewPolicy, today })
              ? "caution"
              : "neutral"
          }
        />
      )}
      {waitingOn && <Chip {...CONVERSATION_CHIPS[waitingOn]} />}
      <HolderChip review={review} now={now} />
      {startedReport && (
        <Chip
          label={`Report ${startedReport.systemsDone} of ${SYSTEM_COUNT}`}
          tone="info"
        />
      )}
    </DealRow>
  );
}

export default QueueRow;
