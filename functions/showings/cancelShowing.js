import { SLOT } from "@gablemark/domain";
import { readQuery } from "../lib/store.js";
import { releaseHold } from "./holds.js";
import { notifyOfShowing, notifyWholesaler } from "./notifications.js";

export const getSlotPath = ({ dealId, start }) =>
  `bookedSlots/${dealId}_${start}`;

const buildBookedQuery = (db, startsAfter) =>
  db
    .collection("showings")
    .where("status", "==", "booked")
    .where("start", ">", new Date(startsAfter))
    .orderBy("start");

export const buildFutureShowingsQuery = ({ db, now }, dealId) =>
  buildBookedQuery(db, now).where("dealId", "==", dealId);

export const readFutureShowings = (context, dealId) =>
  readQuery(context, buildFutureShowingsQuery(context, dealId));

/** Includes a showing that is under way. */
export const readHeldShowings = (context, dealId) =>
  readFutureShowings({ ...context, now: context.now - SLOT }, dealId);

export const readBuyerFutureShowings = (context, buyerId) =>
  readQuery(
    context,
    buildBookedQuery(context.db, context.now).where("buyerId", "==", buyerId),
  );

/** Frees the slot and the buyer's hold. Notifies the buyer, host and wholesaler, except the caller. */
export function cancelShowing(context, showing, cancelReason) {
  const { db, tx, uid } = context;
  tx.update(db.doc(`showings/${showing.id}`), {
    status: "cancelled",
    cancelReason,
  });
  tx.delete(db.doc(getSlotPath(showing)));
  releaseHold(context, showing);

  const message = { kind: "showing_cancelled", note: cancelReason };
  for (const userId of [showing.buyerId, showing.reviewerId]) {
    if (userId !== uid) notifyOfShowing(context, userId, showing, message);
  }
  // A showing from format 1 has no wholesalerId until it is migrated.
  if (showing.wholesalerId && showing.wholesalerId !== uid)
    notifyWholesaler(context, showing, message);
}
