import { LAST_COUNTED_ROUND, REASONS } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import BarList from "../../components/common/BarList";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import Loaded from "../../components/common/Loaded";
import Section from "../../components/common/Section";
import Screen from "../../components/layout/Screen";
import StatsFigures from "../../components/review/StatsFigures";
import useReviewStats from "../../hooks/useReviewStats";
import { displayShare } from "../../utils/deals";

const acceptance = (label, { count, accepted }) => ({
  label,
  value: `${accepted} of ${count} accepted · ${displayShare(accepted, count)}`,
  share: accepted / count,
});

const roundName = (round) =>
  Number(round) === LAST_COUNTED_ROUND
    ? `Round ${round} or later`
    : `Round ${round}`;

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
        <Intro title="How fast we answer" />
        <StatsFigures stats={stats} />
      </Card>
      <Section title="Acceptance by round">
        <BarList
          bars={stats.rounds.map((tally) =>
            acceptance(roundName(tally.key), tally),
          )}
        />
      </Section>
      {stats.reasons.length > 0 && (
        <Section title="Most common reasons">
          <BarList
            bars={stats.reasons.map((tally) =>
              acceptance(REASONS[tally.key].label, tally),
            )}
          />
          <AppText variant="caption">
            Of the deals given each piece of advice, how many have since been
            accepted.
          </AppText>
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
