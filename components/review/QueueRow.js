import { StyleSheet } from "react-native";
import {
  describeClosing,
  formatDollars,
  getClaimHolder,
  getClosingSoonLimit,
  getQueueRowPricing,
  getTopFlagReason,
  getZonedDay,
  isKept,
  isOverdue,
  listStartedReports,
  REASONS,
  SYSTEM_COUNT,
} from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import usePerson from "../../hooks/usePerson";
import theme from "../../styles/theme";
import { displayCity, joinWithDots } from "../../utils/deals";
import { firstName } from "../../utils/people";
import { displayWait } from "../../utils/times";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import { Column, Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import Photo from "../media/Photo";

const CONVERSATION_CHIPS = {
  wholesaler: { label: "Waiting on wholesaler", tone: "neutral" },
  reviewer: { label: "Unanswered question", tone: "caution" },
};

function describeGap({ target, gap }) {
  if (target === null) return "No price works";
  if (gap === 0) return "At the limit";
  return `${formatDollars(Math.abs(gap))} ${gap > 0 ? "over" : "under"}`;
}

function PriceGap({ review, reviewPolicy }) {
  const pricing = getQueueRowPricing(review, reviewPolicy);
  const isOver = pricing.gap > 0;
  return (
    <AppText variant="caption">
      <AppText variant="caption" color="ink">
        {`${formatDollars(review.askingPrice)} · `}
      </AppText>
      <AppText
        variant={isOver ? "tag" : "caption"}
        color={isOver ? "danger" : "muted"}
      >
        {describeGap(pricing)}
      </AppText>
      {!pricing.isOnOurFigures && " on their figures"}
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

function WaitChip({ submittedAt, now }) {
  const wait = displayWait(now - submittedAt);
  if (!isOverdue(submittedAt, now)) return <Chip label={wait} />;
  return <Chip label={joinWithDots(wait, "Overdue")} tone="alarm" />;
}

function describeConcerns(review, today) {
  const { closingDate, wasSubmittedBefore, isDuplicate } = review;
  return joinWithDots(
    REASONS[getTopFlagReason(review)]?.label,
    wasSubmittedBefore && !isDuplicate && "Submitted before",
    closingDate !== null &&
      closingDate <= getClosingSoonLimit(today) &&
      describeClosing(closingDate, today),
  );
}

function QueueRow({ review, reviewPolicy, now, onPress }) {
  const { round, waitingOn } = review;
  const wholesaler = usePerson(review.wholesalerId);
  const concerns = describeConcerns(review, getZonedDay(review.timeZone, now));
  const [startedReport] = listStartedReports(review);

  return (
    <Tappable testID="queue-row" style={styles.row} onPress={() => onPress()}>
      <Row gap="md">
        <Photo photoKey={review.coverKey} />
        <Column gap="hair" grow>
          <AppText variant="title" numberOfLines={2}>
            {review.address}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {joinWithDots(displayCity(review), wholesaler?.name)}
          </AppText>
          {/* A row of format 1 has no estimates until it is migrated. */}
          {"arvEstimate" in review && (
            <PriceGap review={review} reviewPolicy={reviewPolicy} />
          )}
          {concerns !== "" && (
            <AppText variant="tag" color="caution">
              {concerns}
            </AppText>
          )}
        </Column>
      </Row>
      {/* The wait comes first, so that no address or other chip moves it. */}
      <Row gap="xs" wrap>
        <WaitChip submittedAt={review.submittedAt} now={now} />
        {round > 1 && (
          <Chip
            label={review.isRevision ? "Was live" : `Round ${round}`}
            tone="good"
          />
        )}
        <HolderChip review={review} now={now} />
        {startedReport && (
          <Chip
            label={
              review.isRevision
                ? "Report edited"
                : `Report ${startedReport.systemsDone} of ${SYSTEM_COUNT}`
            }
            tone="info"
          />
        )}
        {waitingOn && <Chip {...CONVERSATION_CHIPS[waitingOn]} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: theme.space.sm, paddingVertical: theme.space.md },
});

export default QueueRow;
