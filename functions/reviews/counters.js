import { FieldValue } from "firebase-admin/firestore";
import {
  getWaitBucket,
  isOverdue,
  LAST_COUNTED_ROUND,
  utcDay,
} from "@gablemark/domain";

// One counter document a day keeps the 30-day figures at 30 reads, however many deals there are.

const incrementIf = (condition) => FieldValue.increment(condition ? 1 : 0);

const addToCounters = ({ db, tx }, day, counts) =>
  tx.set(db.doc(`reviewTallies/${day}`), { ...counts, day }, { merge: true });

/** The day each of a deal's reasons was first raised. */
export const addRaisedReasons = ({ now }, review, reasons) => ({
  ...Object.fromEntries(reasons.map((reason) => [reason, utcDay(now)])),
  ...review.reasonsRaisedOn,
});

/** A next try counts for the reviewer who gave the advice, whoever decides it. */
function buildReviewerCounts(uid, { advisedBy }, { accepted, isInTime }) {
  const counts = {
    [uid]: {
      count: incrementIf(true),
      accepted: incrementIf(accepted),
      inTime: incrementIf(isInTime),
    },
  };
  if (advisedBy) {
    counts[advisedBy] = {
      ...counts[advisedBy],
      nextTries: incrementIf(true),
      nextTriesAccepted: incrementIf(accepted),
    };
  }
  return counts;
}

export function countDecision(
  context,
  { deal, review },
  { accepted, reasons = [] },
) {
  const { uid, now } = context;
  const isInTime = !isOverdue(deal.submittedAt, now);
  const newReasons = reasons.filter(
    (reason) => !(reason in review.reasonsRaisedOn),
  );
  addToCounters(context, utcDay(now), {
    waits: { [getWaitBucket(now - deal.submittedAt)]: incrementIf(true) },
    inTime: incrementIf(isInTime),
    rounds: {
      [Math.min(deal.round, LAST_COUNTED_ROUND)]: {
        count: incrementIf(true),
        accepted: incrementIf(accepted),
      },
    },
    revisions: incrementIf(review.isRevision),
    revisionsAccepted: incrementIf(review.isRevision && accepted),
    reviewers: buildReviewerCounts(uid, review, { accepted, isInTime }),
    // An empty map would replace the day's reasons instead of merging with them.
    ...(newReasons.length > 0 && {
      reasons: Object.fromEntries(
        newReasons.map((reason) => [reason, { count: incrementIf(true) }]),
      ),
    }),
  });
  if (!accepted) return;
  // Credited to the day the reason was raised, so that its share can never pass 100%.
  for (const [reason, day] of Object.entries(review.reasonsRaisedOn)) {
    addToCounters(context, day, {
      reasons: { [reason]: { accepted: incrementIf(true) } },
    });
  }
}
