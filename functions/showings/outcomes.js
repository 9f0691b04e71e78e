import { z } from "zod/v3";
import { explanationSchema, idField, throwIf } from "@gablemark/domain";
import { cancelShowing, releaseHold } from "./cancelShowing.js";

export const showingInput = (fields) =>
  z.strictObject({ showingId: idField, ...fields });

export const readsShowing = ({ showingId }) => ({
  showing: `showings/${showingId}`,
});

/** Another buyer's showing answers as if it didn't exist. */
export function requireBooked({ showing, user }) {
  throwIf(
    !showing || (user.role === "buyer" && showing.buyerId !== user.id),
    "not_found",
  );
  throwIf(showing.status !== "booked", "showing_closed");
}

export function requireChangeable({ now }, docs) {
  requireBooked(docs);
  throwIf(docs.showing.start <= now, "showing_started");
}

export const cancel = {
  allowedRoles: ["buyer"],
  input: showingInput(),
  reads: readsShowing,
  change(call, docs) {
    requireChangeable(call, docs);
    cancelShowing(call, docs.showing, {
      why: "Canceled by the buyer.",
      tell: docs.showing.reviewerId,
    });
  },
};

export const callOff = {
  allowedRoles: ["reviewer"],
  input: showingInput(explanationSchema.shape),
  reads: readsShowing,
  change(call, docs) {
    requireChangeable(call, docs);
    cancelShowing(call, docs.showing, {
      why: call.input.explanation,
      tell: docs.showing.buyerId,
    });
  },
};

export const recordOutcome = {
  allowedRoles: ["reviewer"],
  input: showingInput({ status: z.enum(["completed", "no_show"]) }),
  reads: readsShowing,
  change(call, docs) {
    requireBooked(docs);
    throwIf(docs.showing.start > call.now, "showing_not_started");
    call.tx.update(call.db.doc(`showings/${docs.showing.id}`), {
      status: call.input.status,
    });
    releaseHold(call, docs.showing);
  },
};
