import { isOfferPending } from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { writeInBulk } from "../lib/paging.js";
import { transact } from "../lib/store.js";
import { notifyOfEndedOffer, notifyOfferRecipients } from "./notifications.js";
import {
  readChosenOffers,
  readPendingOffers,
  updateOffer,
} from "./offerStore.js";
import { applyOfferTransition, DEAL_WITHDRAWN_LAPSE } from "./transitions.js";

/** The pending and chosen offers that the end of a buyer's access concerns. */
export async function readBuyerOffers(context, buyerId) {
  const offerLists = await Promise.all([
    readPendingOffers(context, "buyerId", buyerId),
    readChosenOffers(context, "buyerId", buyerId),
  ]);
  return offerLists.flat();
}

/** Lapses each pending offer. A chosen one stands, and the reviewers are told once. Only writes. */
export function endBuyerOffers(context, offers, reviewerIds) {
  for (const offer of offers) {
    if (isOfferPending(offer)) {
      updateOffer(context, offer, {
        status: "lapsed",
        lapseReason: "Your access to deals ended.",
      });
      notifyOfEndedOffer(context, offer, reviewerIds, "An offer has lapsed");
    } else if (!offer.accessEndReported) {
      updateOffer(context, offer, { accessEndReported: true });
      notifyOfferRecipients(context, offer, reviewerIds, {
        title: "A buyer under contract has lost access",
        body: `Check that the contract for ${offer.address} still stands.`,
      });
    }
  }
}

/**
 * Lapses a closed buyer's offers, and those on a closed wholesaler's rejected deals,
 * which are never withdrawn. Safe to repeat.
 */
export async function lapseOffersOfAccount(server, uid) {
  const reviewerIds = await listActiveReviewerIds(server);
  await transact(server, async (context) => {
    const [madeOffers, receivedOffers] = await Promise.all([
      readBuyerOffers(context, uid),
      readPendingOffers(context, "wholesalerId", uid),
    ]);
    endBuyerOffers(context, madeOffers, reviewerIds);
    for (const offer of receivedOffers) {
      applyOfferTransition(context, offer, DEAL_WITHDRAWN_LAPSE);
    }
  });
}

/** Erases a deleted buyer's free text. An offer's figures stay, as the deal's history. Safe to repeat. */
export async function eraseOffersAndComplaints({ db }, uid) {
  const [offers, complaints] = await Promise.all(
    ["offers", "complaints"].map((collection) =>
      db.collection(collection).where("buyerId", "==", uid).select().get(),
    ),
  );
  await writeInBulk({ db }, (writer) => [
    ...offers.docs.map(({ ref }) => writer.update(ref, { note: "" })),
    ...complaints.docs.map(({ ref }) => writer.delete(ref)),
  ]);
}
