import { formatDollars } from "@gablemark/domain";
import { notify } from "../notifications/notify.js";

/** Asks the buyer of a completed showing for an offer, once. Only writes. */
export function inviteOffer(context, showing, deal) {
  if (deal.status !== "live" || showing.offerInvited) return;
  context.tx.update(context.db.doc(`showings/${showing.id}`), {
    offerInvited: true,
  });
  notify(context, {
    userId: showing.buyerId,
    kind: "offer_invited",
    dealId: deal.id,
    address: deal.address,
    body: `Thanks for seeing ${deal.address}. The asking price is ${formatDollars(deal.askingPrice)}. If you want it, tell us what you’d pay.`,
  });
}

/** The text names no buyer and quotes no note, since the wholesaler reads it too. */
export function notifyOfferRecipients(context, offer, reviewerIds, message) {
  for (const userId of [offer.wholesalerId, ...reviewerIds]) {
    notify(context, {
      ...message,
      userId,
      kind: "offer_received",
      dealId: offer.dealId,
      address: offer.address,
    });
  }
}
