import { FieldValue } from "firebase-admin/firestore";
import { describeStart } from "../lib/propertyTime.js";
import { readQuery } from "../lib/store.js";
import { notify } from "../notifications/notify.js";

export const slotPath = ({ dealId, start }) => `bookedSlots/${dealId}_${start}`;

/** The end of each showing a buyer holds for a deal, so that the limit takes one read. */
export const holdsPath = ({ dealId, buyerId }) => `holds/${dealId}_${buyerId}`;

export const futureShowings = ({ db, now }, dealId) =>
  db
    .collection("showings")
    .where("dealId", "==", dealId)
    .where("status", "==", "booked")
    .where("start", ">", new Date(now));

export const readFutureShowings = (call, dealId) =>
  readQuery(call, futureShowings(call, dealId));

export const aboutShowing = (showing, more = "") => ({
  dealId: showing.dealId,
  showingId: showing.id,
  address: showing.address,
  body: `${showing.address}, ${describeStart(showing)}. ${more}`.trim(),
});

export const releaseHold = ({ db, tx }, showing) =>
  tx.set(
    db.doc(holdsPath(showing)),
    { ends: { [showing.id]: FieldValue.delete() } },
    { merge: true },
  );

/** Frees the slot and the buyer's hold, and tells one user why. */
export function cancelShowing(call, showing, { why, tell }) {
  const { db, tx } = call;
  tx.update(db.doc(`showings/${showing.id}`), {
    status: "cancelled",
    cancelReason: why,
  });
  tx.delete(db.doc(slotPath(showing)));
  releaseHold(call, showing);
  notify(call, {
    ...aboutShowing(showing, why),
    userId: tell,
    kind: "showing_cancelled",
  });
}
