import { accessSchema, isHeld, throwIf } from "@gablemark/domain";
import { dealInput } from "../deals/moveDeal.js";
import { readPath } from "../lib/store.js";
import { readsReview } from "../reviews/claims.js";
import { readsShowing, requireBooked, showingInput } from "./outcomes.js";

export const setAccess = {
  allowedRoles: ["reviewer"],
  input: dealInput(accessSchema.shape),
  reads: readsReview,
  change({ db, tx, input }, { review }) {
    throwIf(!review, "not_found");
    tx.update(db.doc(`reviews/${review.id}`), {
      accessInstructions: input.instructions,
    });
  },
};

/** A lockbox code goes only to a buyer who holds a booking, and is never stored where they can read it. */
export const access = {
  allowedRoles: ["approvedBuyer"],
  input: showingInput(),
  reads: readsShowing,
  async run(call, docs) {
    requireBooked(docs);
    throwIf(!isHeld(docs.showing, call.now), "showing_closed");
    const review = await readPath(call, `reviews/${docs.showing.dealId}`);
    return { instructions: review.accessInstructions };
  },
};
