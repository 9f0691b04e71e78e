import { plusDays, utcDay } from "@gablemark/domain";
import { getDeal, getReviewer } from "./deals.js";
import { getDocument } from "./documents.js";
import { viewReport } from "./showings.js";

export const buildOfferTerms = (server, overrides) => ({
  amount: 131_000,
  closingDate: plusDays(utcDay(server.now), 5),
  note: "Cash, and I can close sooner if it helps.",
  ...overrides,
});

export const getOffer = (server, { dealId, buyerId }) =>
  getDocument(server, `offers/${dealId}_${buyerId}`);

/** Views the report, makes or changes the buyer's offer and returns it as stored. */
export async function makeOffer(server, buyer, deal, terms) {
  await viewReport(server, buyer, deal.id);
  await server.callAction(buyer, "deals.makeOffer", {
    dealId: deal.id,
    ...buildOfferTerms(server, terms),
  });
  return getOffer(server, { dealId: deal.id, buyerId: buyer.uid });
}

/** Marks the deal under contract with `offer`, or with none if it is null. Returns the stored deal. */
export async function chooseOffer(server, deal, offer) {
  await server.callAction(getReviewer(deal), "deals.markUnderContract", {
    dealId: deal.id,
    offer: offer && { buyerId: offer.buyerId, revision: offer.revision },
  });
  return getDeal(server, deal);
}
