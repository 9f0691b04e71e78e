import {
  findOfferErrorReason,
  formatDay,
  formatDollars,
  hasSameOfferTerms,
  isActive,
  isDayAfterClosing,
  isOfferPending,
  MAX_OFFER_REVISIONS,
  offerTermsSchema,
  throwIf,
  wasOfferChosen,
} from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { requireTimely } from "../deals/datedRules.js";
import { dealInput, readsDeal } from "../deals/transitionDeal.js";
import { readPath } from "../lib/store.js";
import { notifyOfEndedOffer, notifyOfferRecipients } from "./notifications.js";
import { getOfferPath, updateOffer } from "./offerStore.js";

const getOwnOfferReads = ({ dealId }, uid) => ({
  offer: getOfferPath(dealId, uid),
});

/** Makes the caller's offer, or replaces its terms. */
export const makeOffer = {
  allowedRoles: ["approvedBuyer"],
  input: dealInput(offerTermsSchema.shape),
  reads: (input, uid) => ({
    ...readsDeal(input),
    ...getOwnOfferReads(input, uid),
    reportView: `reportViews/${input.dealId}_${uid}`,
  }),
  async change(context, { deal, offer: previousOffer, reportView }) {
    const { db, tx, uid, now } = context;
    const { dealId, ...terms } = context.input;
    const errorReason = findOfferErrorReason({ deal, reportView, now });
    throwIf(errorReason, errorReason);
    requireTimely(context, terms);
    throwIf(isDayAfterClosing(deal, terms.closingDate), "offer_after_closing");

    const offerReference = db.doc(getOfferPath(dealId, uid));
    const isChange = isOfferPending(previousOffer);
    if (isChange && hasSameOfferTerms(previousOffer, terms)) {
      tx.update(offerReference, { reportVersion: deal.reportVersion });
      return { revision: previousOffer.revision };
    }

    const revision = (previousOffer?.revision ?? 0) + 1;
    throwIf(revision > MAX_OFFER_REVISIONS, "offer_limit");
    // Outside the transaction, which would otherwise lock every reviewer's profile.
    const reviewerIds = await listActiveReviewerIds({ db });
    const offer = {
      ...terms,
      dealId,
      buyerId: uid,
      wholesalerId: deal.wholesalerId,
      status: "open",
      revision,
      reportVersion: deal.reportVersion,
      chosenBy: null,
      lapseReason: null,
      // The buyer can no longer read the deal once the offer has paused or lapsed.
      address: deal.address,
      city: deal.city,
      state: deal.state,
      coverKey: deal.photoKeys[0],
      offeredAt: new Date(now),
      updatedAt: new Date(now),
    };
    tx.set(offerReference, offer);
    notifyOfferRecipients(
      context,
      offer,
      [offer.wholesalerId, ...reviewerIds],
      {
        title: isChange ? "An offer changed" : "New offer",
        body: `${formatDollars(offer.amount)} for ${offer.address}, closing by ${formatDay(offer.closingDate)}.`,
      },
    );
    return { revision };
  },
};

export const withdrawOffer = {
  allowedRoles: ["approvedBuyer"],
  input: dealInput(),
  reads: getOwnOfferReads,
  async change(context, { offer }) {
    throwIf(!offer, "not_found");
    throwIf(!isOfferPending(offer), "offer_not_pending");
    const reviewerIds = await listActiveReviewerIds({ db: context.db });
    updateOffer(context, offer, { status: "withdrawn" });
    notifyOfEndedOffer(context, offer, reviewerIds, "An offer was withdrawn");
  },
};

/** The reviewer who chose the offer or, once they have left, a colleague. Null if there is none. */
async function findContactReviewer(context, offer) {
  const reviewer = await readPath(context, `users/${offer.chosenBy}`);
  if (isActive(reviewer)) return reviewer;
  const [colleagueId] = await listActiveReviewerIds(context);
  return colleagueId ? readPath(context, `users/${colleagueId}`) : null;
}

/** Looked up and never copied, so that a deleted reviewer's details don't outlive them. */
export const getReviewerContact = {
  allowedRoles: ["approvedBuyer"],
  input: dealInput(),
  reads: getOwnOfferReads,
  async run(context, { offer }) {
    throwIf(!wasOfferChosen(offer), "not_found");
    const reviewer = await findContactReviewer(context, offer);
    throwIf(!reviewer, "not_found");
    const { name, phone, email } = reviewer;
    return { name, phone, email };
  },
};
