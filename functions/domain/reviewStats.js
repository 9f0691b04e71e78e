import { sum } from "./money.js";
import { MINUTE } from "./time.js";

export const STATS_DAYS = 30;
/** Later rounds are counted with this one. */
export const LAST_COUNTED_ROUND = 3;

const WAIT_STEP = 5 * MINUTE;

/** A day's tally counts waits in steps, so its size doesn't grow with the number of decisions. */
export const waitStep = (waited) => Math.round(waited / WAIT_STEP);

function medianWait(days, decided) {
  const steps = days
    .flatMap((day) => Object.entries(day.waits ?? {}))
    .sort(([a], [b]) => a - b);
  const stepAt = (rank) => {
    let seen = 0;
    return Number(steps.find(([, count]) => (seen += count) > rank)[0]);
  };
  const middle = (decided - 1) / 2;
  return (
    ((stepAt(Math.floor(middle)) + stepAt(Math.ceil(middle))) / 2) * WAIT_STEP
  );
}

function totalsOf(days, table) {
  const totals = {};
  for (const [key, tally] of days.flatMap((day) =>
    Object.entries(day[table] ?? {}),
  )) {
    totals[key] ??= { key, count: 0, accepted: 0 };
    totals[key].count += tally.count ?? 0;
    totals[key].accepted += tally.accepted ?? 0;
  }
  return Object.values(totals);
}

/** Adds up daily tallies. Null when nothing was decided. */
export function summarizeStats(days) {
  const rounds = totalsOf(days, "rounds");
  const decided = sum(rounds.map(({ count }) => count));
  if (decided === 0) return null;
  return {
    decided,
    inTime: sum(days.map((day) => day.inTime ?? 0)),
    medianWait: medianWait(days, decided),
    rounds,
    reasons: totalsOf(days, "reasons").sort((a, b) => b.count - a.count),
  };
}
