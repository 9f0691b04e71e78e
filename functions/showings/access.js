import {
  accessSchema,
  DAY,
  isAccessReleased,
  isAfterClosing,
  isHeld,
  throwIf,
} from "@gablemark/domain";
import { z } from "zod/v3";
import { dealInput } from "../deals/transitionDeal.js";
import { readPaths, transact } from "../lib/store.js";
import { readsReview } from "../reviews/claims.js";
import { readHeldShowings } from "./cancelShowing.js";
import { readsShowing, requireBooked, showingInput } from "./inputs.js";
import { notifyOfShowing } from "./notifications.js";

const MAX_HOUSES_PER_DAY = 10;

const getReleasesPath = (buyerId) => `accessReleases/${buyerId}`;

function describeAccessChange({ input, now }, showing) {
  if (!input.instructions) return "The earlier ones no longer apply.";
  return isAccessReleased(showing, now)
    ? "Read them in the app before you go."
    : "They appear in the app 24 hours before the start.";
}

/** `previousInstructions` is the text that the reviewer saw, so that a colleague's newer code is not overwritten. */
export const setAccess = {
  allowedRoles: ["reviewer"],
  input: dealInput({
    ...accessSchema.shape,
    previousInstructions: z.string().max(1000).optional(),
  }),
  reads: readsReview,
  async change(context, { review }) {
    const { db, tx, now, input } = context;
    throwIf(!review, "not_found");
    if (input.instructions === review.accessInstructions) return;
    const { previousInstructions = review.accessInstructions } = input;
    throwIf(
      previousInstructions !== review.accessInstructions,
      "access_changed",
    );
    const showings = await readHeldShowings(context, review.id);
    tx.update(db.doc(`reviews/${review.id}`), {
      accessInstructions: input.instructions,
      accessChangedAt: new Date(now),
    });

    const notifiedBuyerIds = new Set();
    for (const showing of showings) {
      tx.update(db.doc(`showings/${showing.id}`), {
        accessRevision: showing.accessRevision + 1,
      });
      if (notifiedBuyerIds.has(showing.buyerId)) continue;
      notifiedBuyerIds.add(showing.buyerId);
      notifyOfShowing(context, showing.buyerId, showing, {
        kind: "access_changed",
        ...(!review.accessInstructions && {
          title: "Access instructions added",
        }),
        note: describeAccessChange(context, showing),
      });
    }
  },
};

/**
 * Counts the showing's house toward the buyer's daily limit. It counts for 24 hours,
 * or until the showing ends if that is later, and reading it again meanwhile is free.
 */
function countRelease({ db, tx, uid, now }, releases, { dealId, end }) {
  const houses = (releases?.houses ?? []).filter(
    ({ countsUntil }) => countsUntil > now,
  );
  if (houses.some((house) => house.dealId === dealId)) return;
  throwIf(houses.length >= MAX_HOUSES_PER_DAY, "access_limit");
  houses.push({ dealId, countsUntil: Math.max(now + DAY, end) });
  tx.set(db.doc(getReleasesPath(uid)), {
    houses,
    expiresAt: new Date(Math.max(...houses.map((house) => house.countsUntil))),
  });
}

async function releaseInstructions(context, { id, dealId }) {
  const { db, tx, uid, now } = context;
  const [showing, deal, review, releases] = await readPaths(context, [
    `showings/${id}`,
    `deals/${dealId}`,
    `reviews/${dealId}`,
    getReleasesPath(uid),
  ]);
  throwIf(!isHeld(showing, now), "showing_closed");
  throwIf(isAfterClosing(deal, showing.start), "slot_after_closing");
  throwIf(!isAccessReleased(showing, now), "access_too_early");
  if (review.accessInstructions) {
    countRelease(context, releases, showing);
    tx.update(db.doc(`showings/${id}`), { accessReadAt: new Date(now) });
  }
  return {
    instructions: review.accessInstructions,
    accessRevision: showing.accessRevision,
    fetchedAt: now,
  };
}

/** Uses `run`, because the result of a `change` is stored and would copy the lockbox code. */
export const access = {
  allowedRoles: ["approvedBuyer"],
  input: showingInput(),
  reads: readsShowing,
  run(context, docs) {
    requireBooked(docs);
    return transact(context, (transactionContext) =>
      releaseInstructions(transactionContext, docs.showing),
    );
  },
};
