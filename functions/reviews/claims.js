import { GrpcStatus } from "firebase-admin/firestore";
import { z } from "zod/v3";
import {
  CLAIM_DURATION,
  fromSnapshot,
  getClaimHolder,
  getKeepDeadline,
  isKept,
  throwIf,
} from "@gablemark/domain";
import { dealInput } from "../deals/transitionDeal.js";
import { readPath, readQuery, transact } from "../lib/store.js";

const FIRST_PAGE_SIZE = 5;

export const NO_CLAIM = { claimedUntil: null, keptUntil: null };

export const readsReview = ({ dealId }) => ({ review: `reviews/${dealId}` });

const updateReview = ({ db, tx }, review, fields) =>
  tx.update(db.doc(`reviews/${review.id}`), fields);

const buildWaitingQuery = ({ db }) =>
  db
    .collection("reviews")
    .where("status", "==", "submitted")
    .orderBy("submittedAt");

const isFreeForCaller = ({ uid, now }, review) =>
  [null, uid].includes(getClaimHolder(review, now));

/** Renewing a claim leaves a deal kept; taking it from a colleague does not. */
const buildClaim = ({ uid, now }, review) => ({
  ...(review.claimedBy !== uid && NO_CLAIM),
  claimedBy: uid,
  claimedUntil: new Date(now + CLAIM_DURATION),
});

/** Claims or renews. A claim only informs colleagues; a decision is guarded by the version it names. */
export const claim = {
  allowedRoles: ["reviewer"],
  input: dealInput({ takeOver: z.boolean().default(false) }),
  reads: readsReview,
  change(context, { review }) {
    throwIf(!review, "not_found");
    const claimed =
      review.status === "submitted" &&
      (context.input.takeOver || isFreeForCaller(context, review));
    if (claimed) updateReview(context, review, buildClaim(context, review));
    return { claimed };
  },
};

/** Ends the claim of an open screen. A kept deal stays kept. */
export const release = {
  allowedRoles: ["reviewer"],
  input: dealInput(),
  reads: readsReview,
  change(context, { review }) {
    throwIf(!review, "not_found");
    if (getClaimHolder(review, context.now) === context.uid)
      updateReview(context, review, { claimedUntil: null });
  },
};

/** Holds a deal for the caller after they leave its screen, or stops doing so. */
export const keep = {
  allowedRoles: ["reviewer"],
  input: dealInput({ isKept: z.boolean() }),
  reads: readsReview,
  change(context, { review }) {
    const { input, now } = context;
    throwIf(!review, "not_found");
    throwIf(review.status !== "submitted", "wrong_status");
    throwIf(!isFreeForCaller(context, review), "claim_held");
    const deadline = getKeepDeadline(review);
    throwIf(input.isKept && now >= deadline, "keep_expired");
    updateReview(context, review, {
      ...buildClaim(context, review),
      keptUntil: input.isKept ? new Date(deadline) : null,
    });
  },
};

/**
 * Resolves to false if the row changed after `snapshot` was read. A precondition
 * fails at once, where racing transactions would wait on each other's locks.
 */
async function tryClaim(context, snapshot) {
  try {
    await snapshot.ref.update(buildClaim(context, fromSnapshot(snapshot)), {
      lastUpdateTime: snapshot.updateTime,
    });
    return true;
  } catch (error) {
    const { FAILED_PRECONDITION, ABORTED } = GrpcStatus;
    if ([FAILED_PRECONDITION, ABORTED].includes(error.code)) return false;
    throw error;
  }
}

/** Claims the oldest deal that no colleague has open and nobody keeps. */
export const claimNext = {
  allowedRoles: ["reviewer"],
  input: z.strictObject({}),
  async run(context) {
    function isCandidate(snapshot) {
      const review = fromSnapshot(snapshot);
      return isFreeForCaller(context, review) && !isKept(review, context.now);
    }

    for (let limit = FIRST_PAGE_SIZE; ; limit *= 2) {
      const { docs } = await buildWaitingQuery(context).limit(limit).get();
      const candidates = docs.filter(isCandidate);
      for (const snapshot of candidates) {
        if (await tryClaim(context, snapshot)) return { dealId: snapshot.id };
      }
      if (candidates.length === 0 && docs.length < limit)
        return { dealId: null };
    }
  },
};

/** Frees every deal that a closed account holds. Safe to repeat. */
export async function releaseReviewerClaims(server, uid) {
  const claimedQuery = buildWaitingQuery(server).where("claimedBy", "==", uid);
  for (const { id } of await readQuery(server, claimedQuery)) {
    await transact(server, async (context) => {
      const review = await readPath(context, `reviews/${id}`);
      if (review.claimedBy === uid) updateReview(context, review, NO_CLAIM);
    });
  }
}
