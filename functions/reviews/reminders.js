import { formatCount, REMIND_REVIEWERS_AFTER } from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { readPaths, transact } from "../lib/store.js";
import { notify } from "../notifications/notify.js";

/** Bounds the transaction. The next run takes any others. */
const MAX_DEALS_PER_REMINDER = 400;

/** The submitted deals that had waited REMIND_REVIEWERS_AFTER at `time`, oldest first. */
export const buildLongWaitingQuery = ({ db }, time) =>
  db
    .collection("reviews")
    .where("status", "==", "submitted")
    .where("submittedAt", "<=", new Date(time - REMIND_REVIEWERS_AFTER))
    .orderBy("submittedAt");

/** The reminder opens the oldest of `reviews`. */
function buildReminder(reviews) {
  const [{ id: dealId, address }] = reviews;
  const reminder = { kind: "review_due", dealId, dealCount: reviews.length };
  if (reviews.length === 1) {
    return {
      ...reminder,
      address,
      body: `${address} still needs an answer. We aim to give one within 24 hours.`,
    };
  }
  return {
    ...reminder,
    title: `${formatCount(reviews.length, "deal")} have waited 20 hours`,
    body: `The oldest is ${address}. We aim to answer each within 24 hours.`,
  };
}

/** Sends each reviewer one reminder for all the deals that became due since the last run. */
export async function remindReviewers(server) {
  const { db, now } = server;
  const { docs } = await buildLongWaitingQuery(server, now)
    .where("reminded", "==", false)
    .select()
    .limit(MAX_DEALS_PER_REMINDER)
    .get();
  if (docs.length === 0) return;
  const reviewerIds = await listActiveReviewerIds(server);
  const isDue = ({ status, reminded, submittedAt }) =>
    status === "submitted" &&
    !reminded &&
    now - submittedAt >= REMIND_REVIEWERS_AFTER;

  await transact(server, async (context) => {
    const paths = docs.map(({ ref }) => ref.path);
    const reviews = (await readPaths(context, paths)).filter(isDue);
    if (reviews.length === 0) return;
    for (const { id } of reviews)
      context.tx.update(db.doc(`reviews/${id}`), { reminded: true });
    for (const userId of reviewerIds)
      notify(context, { ...buildReminder(reviews), userId });
  });
}
