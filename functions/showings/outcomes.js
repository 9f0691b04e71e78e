import { z } from "zod/v3";
import { callOffSchema, throwIf } from "@gablemark/domain";
import { readPath } from "../lib/store.js";
import { inviteOffer } from "../offers/notifications.js";
import { removeSlot } from "./availability.js";
import { cancelShowing } from "./cancelShowing.js";
import { releaseHold } from "./holds.js";
import {
  readsShowing,
  requireChangeable,
  showingInput,
  startField,
} from "./inputs.js";

/** `start` is the time that the caller saw, so that a showing that has just moved is not canceled unseen. */
const cancelInput = showingInput({ start: startField.optional() });

function requireCancelable(context, docs) {
  const { start } = context.input;
  requireChangeable(context, docs);
  throwIf(start !== undefined && start !== docs.showing.start, "showing_moved");
}

export const cancel = {
  allowedRoles: ["buyer"],
  input: cancelInput,
  reads: readsShowing,
  change(context, docs) {
    requireCancelable(context, docs);
    cancelShowing(context, docs.showing, "Canceled by the buyer.");
  },
};

export const callOff = {
  allowedRoles: ["reviewer"],
  input: cancelInput.extend(callOffSchema.shape),
  reads: readsShowing,
  async change(context, docs) {
    const { showing } = docs;
    requireCancelable(context, docs);
    if (context.input.closesSlot) {
      const deal = await readPath(context, `deals/${showing.dealId}`);
      await removeSlot(context, deal, showing.start);
    }
    cancelShowing(context, showing, context.input.explanation);
  },
};

/** Records an outcome, or corrects the recorded one. */
export const recordOutcome = {
  allowedRoles: ["reviewer"],
  input: showingInput({ status: z.enum(["completed", "no_show"]) }),
  reads: readsShowing,
  async change(context, { showing }) {
    const { db, tx, now, input } = context;
    throwIf(!showing, "not_found");
    throwIf(showing.status === "cancelled", "showing_closed");
    throwIf(showing.start > now, "showing_not_started");
    if (input.status === "completed") {
      const deal = await readPath(context, `deals/${showing.dealId}`);
      inviteOffer(context, showing, deal);
    }
    tx.update(db.doc(`showings/${showing.id}`), { status: input.status });
    releaseHold(context, showing);
  },
};
