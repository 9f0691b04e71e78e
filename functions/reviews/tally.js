import { FieldValue } from "firebase-admin/firestore";
import {
  isOverdue,
  LAST_COUNTED_ROUND,
  utcDay,
  waitStep,
} from "@gablemark/domain";

// One tally a day keeps the 30-day figures at 30 reads, however many deals there are.

const oneIf = (condition) => FieldValue.increment(condition ? 1 : 0);

const addToTally = ({ db, tx }, day, counts) =>
  tx.set(db.doc(`reviewTallies/${day}`), { ...counts, day }, { merge: true });

/** The day each of a deal's reasons was first raised. */
export const noteReasons = ({ now }, review, reasons) => ({
  ...Object.fromEntries(reasons.map((reason) => [reason, utcDay(now)])),
  ...review.reasonsRaisedOn,
});

export function tallyDecision(
  call,
  { deal, review },
  { accepted, reasons = [] },
) {
  const firstRaised = reasons.filter(
    (reason) => !(reason in review.reasonsRaisedOn),
  );
  addToTally(call, utcDay(call.now), {
    waits: { [waitStep(call.now - deal.submittedAt)]: oneIf(true) },
    inTime: oneIf(!isOverdue(deal.submittedAt, call.now)),
    rounds: {
      [Math.min(deal.round, LAST_COUNTED_ROUND)]: {
        count: oneIf(true),
        accepted: oneIf(accepted),
      },
    },
    // An empty map would replace the day's reasons instead of merging with them.
    ...(firstRaised.length > 0 && {
      reasons: Object.fromEntries(
        firstRaised.map((reason) => [reason, { count: oneIf(true) }]),
      ),
    }),
  });
  if (!accepted) return;
  // Credited to the day the reason was raised, so that its share can never pass 100%.
  for (const [reason, day] of Object.entries(review.reasonsRaisedOn)) {
    addToTally(call, day, { reasons: { [reason]: { accepted: oneIf(true) } } });
  }
}
