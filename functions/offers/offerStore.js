import { PENDING_OFFER_STATUSES } from "@gablemark/domain";
import { readQuery } from "../lib/store.js";

/** The id allows each buyer one offer on a deal. */
export const getOfferPath = (dealId, buyerId) => `offers/${dealId}_${buyerId}`;

/** `field` is "dealId", "buyerId" or "wholesalerId". */
export const readPendingOffers = (context, field, value) =>
  readQuery(
    context,
    context.db
      .collection("offers")
      .where(field, "==", value)
      .where("status", "in", PENDING_OFFER_STATUSES),
  );

export const readChosenOffers = (context, field, value) =>
  readQuery(
    context,
    context.db
      .collection("offers")
      .where(field, "==", value)
      .where("status", "==", "chosen"),
  );

export function updateOffer({ db, tx, now }, offer, fields) {
  tx.update(db.doc(getOfferPath(offer.dealId, offer.buyerId)), {
    ...fields,
    updatedAt: new Date(now),
  });
}
