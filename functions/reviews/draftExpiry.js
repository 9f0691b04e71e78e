import { DECISION_ACTIONS, REVIEW_DRAFT_TTL_MS } from "@gablemark/domain";
import { readPaths, readQuery, transact } from "../lib/store.js";

/** After a decision, sets the TTL of the other reviewers' drafts. The decider's app deletes its own. Safe to repeat. */
export async function scheduleReviewDraftExpiry(server, dealId, event) {
  if (!DECISION_ACTIONS.includes(event.action)) return;
  const reviewers = await readQuery(
    server,
    server.db.collection("users").where("role", "==", "reviewer").select(),
  );
  const paths = reviewers
    .filter(({ id }) => id !== event.reviewerId)
    .map(({ id }) => `users/${id}/reviewDrafts/${dealId}`);
  const expiresAt = new Date(server.now + REVIEW_DRAFT_TTL_MS);

  await transact(server, async (context) => {
    const drafts = await readPaths(context, paths);
    for (const [index, path] of paths.entries()) {
      if (drafts[index]) context.tx.update(context.db.doc(path), { expiresAt });
    }
  });
}
