import { formatCount, REASONS } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Avatar from "../../components/common/Avatar";
import BarList from "../../components/common/BarList";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import Loaded from "../../components/common/Loaded";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import Screen from "../../components/layout/Screen";
import StatsFigures from "../../components/review/StatsFigures";
import usePerson from "../../hooks/usePerson";
import useReviewStats from "../../hooks/useReviewStats";
import { displayShare, joinWithDots } from "../../utils/deals";

const SUBMISSION_LABELS = {
  firstTries: "First submissions",
  nextTries: "After advice",
  revisions: "Changes to live deals",
};

const buildAcceptanceBars = (stats) =>
  Object.entries(SUBMISSION_LABELS)
    .map(([kind, label]) => ({ label, ...stats[kind] }))
    .filter(({ count }) => count > 0)
    .map(({ label, count, accepted }) => ({
      label,
      value: `${accepted} of ${count} · ${displayShare(accepted, count)}`,
      share: accepted / count,
    }));

/** `reasons` are sorted, the most common first. */
const buildReasonBars = (reasons) =>
  reasons.map(({ key, count, accepted }) => ({
    label: REASONS[key].label,
    value: `${formatCount(count, "deal")} · ${accepted} since accepted`,
    share: count / reasons[0].count,
  }));

function ReviewerRow({ counts }) {
  const { key, count, accepted, inTime, nextTries, nextTriesAccepted } = counts;
  const name = usePerson(key)?.name ?? "Reviewer";
  const decisions = formatCount(count, "decision");
  return (
    <ListRow
      testID="reviewer-row"
      strong
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinWithDots(
        decisions,
        count > 0 && `${displayShare(accepted, count)} accepted`,
        count > 0 && `${displayShare(inTime, count)} on time`,
      )}
    >
      {nextTries > 0 && (
        <AppText variant="caption" color="ink">
          {`After their advice: ${nextTriesAccepted} of ${nextTries} accepted`}
        </AppText>
      )}
    </ListRow>
  );
}

function Stats({ stats }) {
  if (!stats)
    return (
      <EmptyState
        icon="stats-chart"
        title="No decisions yet"
        text="Figures appear with the first deal you accept or reject."
      />
    );
  return (
    <>
      <Card>
        <StatsFigures stats={stats} />
      </Card>
      <Section title="Share accepted">
        <BarList bars={buildAcceptanceBars(stats)} />
      </Section>
      {stats.reviewers.length > 0 && (
        <Section title="By reviewer">
          <RowGroup>
            {stats.reviewers.map((counts) => (
              <ReviewerRow key={counts.key} counts={counts} />
            ))}
          </RowGroup>
        </Section>
      )}
      {stats.reasons.length > 0 && (
        <Section title="Most common reasons">
          <BarList bars={buildReasonBars(stats.reasons)} />
        </Section>
      )}
    </>
  );
}

function ReviewStatsScreen() {
  return (
    <Screen lead title="Last 30 days" subtitle="All reviewers">
      <Loaded queryResult={useReviewStats()}>
        {({ stats }) => <Stats stats={stats} />}
      </Loaded>
    </Screen>
  );
}

export default ReviewStatsScreen;
