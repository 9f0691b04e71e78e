import { formatDollars, isTakingOffers } from "@gablemark/domain";
import { countOf, readPath } from "../lib/store.js";
import { notify } from "../notifications/notify.js";

/** Asks the buyer of a completed showing for an offer, once. Only writes. */
export function inviteOffer(context, showing, deal) {
  if (!isTakingOffers(deal, context.now) || showing.offerInvited) return;
  context.tx.update(context.db.doc(`showings/${showing.id}`), {
    offerInvited: true,
  });
  notify(context, {
    userId: showing.buyerId,
    kind: "offer_invited",
    dealId: deal.id,
    address: deal.address,
    body: `Thanks for seeing ${deal.address}. The asking price is ${formatDollars(deal.askingPrice)}. You can make an offer now, or change one that you’ve made.`,
  });
}

/** The text names no buyer and quotes no note, since the wholesaler may be a recipient. */
export function notifyOfferRecipients(context, offer, userIds, message) {
  for (const userId of userIds) {
    notify(context, {
      ...message,
      userId,
      kind: "offer_received",
      dealId: offer.dealId,
      address: offer.address,
    });
  }
}

export const notifyOfEndedOffer = (context, offer, reviewerIds, title) =>
  notifyOfferRecipients(context, offer, [offer.wholesalerId, ...reviewerIds], {
    title,
    body: `The offer of ${formatDollars(offer.amount)} for ${offer.address} no longer stands.`,
  });

/** True until the offer changes again. It is found by time, since a wholesaler's notification can't name its buyer. */
export async function isOfferNotificationCurrent({ db }, { dealId, sentAt }) {
  const offerQuery = db
    .collection("offers")
    .where("dealId", "==", dealId)
    .where("updatedAt", "==", new Date(sentAt));
  return (await countOf(offerQuery)) > 0;
}

export const isOfferInvitationCurrent = async (server, { dealId }) =>
  isTakingOffers(await readPath(server, `deals/${dealId}`), server.now);
