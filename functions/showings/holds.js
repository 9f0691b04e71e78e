import { FieldValue } from "firebase-admin/firestore";
import { BOOKING_DAYS, DAY } from "@gablemark/domain";

// holds/{buyerId} lists a buyer's booked showings by id, so that the limit per
// deal and the overlap check take one read and serialize that buyer's bookings.

/** Longer than any booking that exists when the document is written. */
const HOLDS_TTL = (BOOKING_DAYS + 1) * DAY;

export const getHoldsPath = (buyerId) => `holds/${buyerId}`;

/** Returns `{ id, dealId, start, end }` for each showing in `holds` that has not ended. */
export const listHeldShowings = (holds, now) =>
  Object.entries(holds?.showings ?? {})
    .map(([id, showing]) => ({ ...showing, id }))
    .filter(({ end }) => end > now);

export const buildHolds = (showings, now) => ({
  showings: Object.fromEntries(
    showings.map(({ id, dealId, start, end }) => [id, { dealId, start, end }]),
  ),
  expiresAt: new Date(now + HOLDS_TTL),
});

export const releaseHold = ({ db, tx, now }, showing) =>
  tx.set(
    db.doc(getHoldsPath(showing.buyerId)),
    {
      showings: { [showing.id]: FieldValue.delete() },
      expiresAt: new Date(now + HOLDS_TTL),
    },
    { merge: true },
  );
