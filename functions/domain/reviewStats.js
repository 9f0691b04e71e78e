import { sum } from "./money.js";
import { MINUTE } from "./time.js";

export const STATS_DAYS = 30;
/** Later rounds are counted with this one. */
export const LAST_COUNTED_ROUND = 3;

const WAIT_BUCKET_SIZE = 5 * MINUTE;

/** A day's counter holds waits as a histogram, so its size doesn't grow with the number of decisions. */
export const getWaitBucket = (duration) =>
  Math.round(duration / WAIT_BUCKET_SIZE);

function calculateMedianWait(days, decisionCount) {
  const buckets = days
    .flatMap((day) => Object.entries(day.waits ?? {}))
    .sort(([a], [b]) => a - b);
  function getWaitAtRank(rank) {
    let cumulativeCount = 0;
    const [bucket] = buckets.find(([, count]) => {
      cumulativeCount += count;
      return cumulativeCount > rank;
    });
    return bucket * WAIT_BUCKET_SIZE;
  }
  const middle = (decisionCount - 1) / 2;
  return (
    (getWaitAtRank(Math.floor(middle)) + getWaitAtRank(Math.ceil(middle))) / 2
  );
}

const sumField = (counters, field) =>
  sum(counters.map((counter) => counter?.[field] ?? 0));

/** Sums `fields` for each key of the days' `table`, the highest count first. */
function sumTable(days, table, fields = ["count", "accepted"]) {
  const keys = new Set(days.flatMap((day) => Object.keys(day[table] ?? {})));
  return [...keys]
    .map((key) => {
      const counters = days.map((day) => day[table]?.[key]);
      const totals = fields.map((field) => [field, sumField(counters, field)]);
      return { key, ...Object.fromEntries(totals) };
    })
    .sort((a, b) => b.count - a.count);
}

/**
 * Sums daily counters; null when nothing was decided. `firstTries`, `nextTries`
 * (after a rejection) and `revisions` (of a live deal) are each { count, accepted }.
 */
export function summarizeStats(days) {
  const rounds = sumTable(days, "rounds");
  const decided = sumField(rounds, "count");
  if (decided === 0) return null;
  const firstRounds = rounds.filter(({ key }) => key === "1");
  const laterRounds = rounds.filter(({ key }) => key !== "1");
  const revisions = {
    count: sumField(days, "revisions"),
    accepted: sumField(days, "revisionsAccepted"),
  };
  return {
    decided,
    inTime: sumField(days, "inTime"),
    medianWait: calculateMedianWait(days, decided),
    firstTries: {
      count: sumField(firstRounds, "count"),
      accepted: sumField(firstRounds, "accepted"),
    },
    nextTries: {
      count: sumField(laterRounds, "count") - revisions.count,
      accepted: sumField(laterRounds, "accepted") - revisions.accepted,
    },
    revisions,
    reasons: sumTable(days, "reasons"),
    reviewers: sumTable(days, "reviewers", [
      "count",
      "accepted",
      "inTime",
      "nextTries",
      "nextTriesAccepted",
    ]),
  };
}
