import { throwIf, reviewNoteSchema } from "@gablemark/domain";
import { dealInput } from "../deals/transitionDeal.js";
import { readsReview } from "./claims.js";

export const addNote = {
  allowedRoles: ["reviewer"],
  input: dealInput(reviewNoteSchema.shape),
  reads: readsReview,
  change({ db, tx, uid, now, input }, { review }) {
    throwIf(!review, "not_found");
    tx.set(db.collection(`reviews/${review.id}/notes`).doc(), {
      text: input.text,
      reviewerId: uid,
      round: review.round,
      at: new Date(now),
    });
  },
};
