import { z } from "zod/v3";
import { CLAIM_LASTS, claimHolder, throwIf } from "@gablemark/domain";
import { dealInput } from "../deals/moveDeal.js";
import { readPath, readQuery, transact } from "../lib/store.js";

const CANDIDATES_PER_READ = 5;

export const readsReview = ({ dealId }) => ({ review: `reviews/${dealId}` });

const isFreeFor = ({ uid, now }, review) =>
  [null, uid].includes(claimHolder(review, now));

function take(call, review, { takeOver = false } = {}) {
  const claimed =
    review.status === "submitted" && (takeOver || isFreeFor(call, review));
  if (claimed) {
    call.tx.update(call.db.doc(`reviews/${review.id}`), {
      claimedBy: call.uid,
      claimedUntil: new Date(call.now + CLAIM_LASTS),
    });
  }
  return claimed;
}

/** Claims or renews. A claim only informs colleagues; a decision is guarded by the version it names. */
export const claim = {
  allowedRoles: ["reviewer"],
  input: dealInput({ takeOver: z.boolean().default(false) }),
  reads: readsReview,
  change(call, { review }) {
    throwIf(!review, "not_found");
    return { claimed: take(call, review, call.input) };
  },
};

export const release = {
  allowedRoles: ["reviewer"],
  input: dealInput(),
  reads: readsReview,
  change({ db, tx, uid, now }, { review }) {
    throwIf(!review, "not_found");
    if (claimHolder(review, now) === uid)
      tx.update(db.doc(`reviews/${review.id}`), { claimedUntil: null });
  },
};

/** Claims the oldest deal that nobody else has open. */
export const claimNext = {
  allowedRoles: ["reviewer"],
  input: z.strictObject({}),
  async run(call) {
    const waiting = call.db
      .collection("reviews")
      .where("status", "==", "submitted")
      .orderBy("submittedAt");
    for (let limit = CANDIDATES_PER_READ; ; limit *= 2) {
      const candidates = await readQuery(call, waiting.limit(limit));
      for (const { id } of candidates.filter((review) =>
        isFreeFor(call, review),
      )) {
        const claimed = await transact(call, async (within) =>
          take(within, await readPath(within, `reviews/${id}`)),
        );
        if (claimed) return { dealId: id };
      }
      if (candidates.length < limit) return { dealId: null };
    }
  },
};
