import { z } from "zod/v3";
import { idField, MOVES, throwIf } from "@gablemark/domain";
import { upsert } from "../lib/store.js";
import { readAffectedOffers, transitionOffers } from "../offers/transitions.js";
import {
  cancelShowing,
  readFutureShowings,
} from "../showings/cancelShowing.js";
import { updateSubmissionQuota } from "./submissionQuota.js";

const SHOWING_CANCEL_REASONS = {
  revise: "The deal changed and is back in review.",
  withdraw: "The deal was withdrawn.",
  markUnderContract: "The deal went under contract.",
};

export const dealInput = (fields) =>
  z.strictObject({ dealId: idField, ...fields });

export const readsDeal = ({ dealId }) => ({ deal: `deals/${dealId}` });

/** Another wholesaler's deal answers as if it didn't exist. */
export function requireVisible({ deal, user }) {
  throwIf(
    !deal || (user.role === "wholesaler" && deal.wholesalerId !== user.id),
    "not_found",
  );
}

export const requireMove = (deal, action) =>
  throwIf(!MOVES[action].from.includes(deal.status), "wrong_status");

/** Writes a change to a deal with its timeline event and its row in the reviewers' lists. */
export function recordChange(call, deal, action, { changes, event, review }) {
  const at = new Date(call.now);
  const { status, round } = { ...deal, ...changes };
  const position = { status, round, version: deal.version + 1 };
  upsert(call, `deals/${deal.id}`, { ...changes, ...position, updatedAt: at });
  upsert(call, `reviews/${deal.id}`, { ...review, ...position, movedAt: at });
  call.tx.create(call.db.doc(`deals/${deal.id}/events/${position.version}`), {
    ...event,
    ...position,
    action,
    at,
  });
  return position;
}

/** Makes one lifecycle transition, with its effect on showings and offers. It may read, so call it before the transaction's other writes. */
export async function transitionDeal(
  context,
  deal,
  action,
  { changes, event, review } = {},
) {
  requireMove(deal, action);
  const [showings, offers] = await Promise.all([
    deal.status === "live" ? readFutureShowings(context, deal.id) : [],
    readAffectedOffers(context, deal, action, changes),
  ]);
  for (const showing of showings) {
    cancelShowing(context, showing, SHOWING_CANCEL_REASONS[action]);
  }
  transitionOffers(context, offers, action, deal);
  updateSubmissionQuota(context, deal, action);
  return recordChange(context, deal, action, {
    changes: { ...changes, status: MOVES[action].to },
    event,
    review,
  });
}
