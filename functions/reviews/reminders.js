import { REMIND_REVIEWERS_AFTER } from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { readPath, readQuery, transact } from "../lib/store.js";
import { notifyOnce } from "../notifications/notify.js";

export async function remindReviewers(server) {
  const { db, now } = server;
  const due = await readQuery(
    server,
    db
      .collection("reviews")
      .where("status", "==", "submitted")
      .where("reminded", "==", false)
      .where("submittedAt", "<=", new Date(now - REMIND_REVIEWERS_AFTER)),
  );
  if (due.length === 0) return;
  const reviewerIds = await listActiveReviewerIds(server);

  for (const { id, round, address } of due) {
    await notifyOnce(server, `${id}_${round}`, reviewerIds, {
      kind: "review_due",
      dealId: id,
      address,
      body: `${address} still needs an answer. We aim to give one within 24 hours.`,
    });
    await transact(server, async (call) => {
      const review = await readPath(call, `reviews/${id}`);
      if (review.round === round)
        call.tx.update(db.doc(`reviews/${id}`), { reminded: true });
    });
  }
}
