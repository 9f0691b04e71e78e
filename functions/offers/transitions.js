import {
  describeDealTerms,
  formatDay,
  formatDollars,
  isSameAddress,
} from "@gablemark/domain";
import { notify } from "../notifications/notify.js";
import {
  readChosenOffers,
  readPendingOffers,
  updateOffer,
} from "./offerStore.js";

/**
 * @typedef {object} OfferTransition
 * @property {object} fields What changes on the offer.
 * @property {string} title Of the buyer's notification.
 * @property {string} detail The sentences that follow the address in that notification.
 */

const buildLapse = (lapseReason) => ({
  fields: { status: "lapsed", lapseReason },
  title: "Your offer has lapsed",
  detail: lapseReason,
});

export const DEAL_WITHDRAWN_LAPSE = buildLapse("The deal was withdrawn.");

/** By deal action: `(offer, deal, context)` to an OfferTransition. */
const OFFER_TRANSITIONS = {
  revise: () => ({
    fields: { status: "paused" },
    title: "Your offer is paused",
    detail:
      "The deal changed and is back in review. We’ll tell you if it goes live again.",
  }),
  resubmit: () => buildLapse("The deal is now for a different address."),
  accept: (offer, deal) => ({
    fields: { status: "open" },
    title: "Your offer is open again",
    detail: `${describeDealTerms(deal)} Read the new Damage Report, then keep, change or withdraw your offer of ${formatDollars(offer.amount)}.`,
  }),
  archive: () => DEAL_WITHDRAWN_LAPSE,
  withdraw: () => DEAL_WITHDRAWN_LAPSE,
  markUnderContract: (offer, deal, { uid, input }) =>
    offer.buyerId === input.offer?.buyerId
      ? {
          fields: { status: "chosen", chosenBy: uid },
          title: "Your offer was chosen",
          detail: `It’s under contract to you at ${formatDollars(offer.amount)}. Your reviewer’s contact is in the app.`,
        }
      : buildLapse("It went under contract with another buyer."),
  moveClosingDate: (offer, deal) => ({
    fields: {},
    title: "The deal now closes sooner",
    detail: `It closes on ${formatDay(deal.closingDate)}, before the date in your offer. Change your offer if you can close by then.`,
  }),
  markSold: (offer) => ({
    fields: { status: "sold" },
    title: "Your purchase has closed",
    detail: `Sold to you at ${formatDollars(offer.amount)}. Congratulations.`,
  }),
  markFellThrough: () => ({
    fields: { status: "fell_through" },
    title: "Your contract fell through",
    detail: "The sale is off. Your reviewer can tell you more.",
  }),
};

/** The offers that `action` will change. Runs no query when there can be none. */
export async function readAffectedOffers(context, deal, action, changes) {
  if (deal.reportVersion === 0 || !OFFER_TRANSITIONS[action]) return [];
  if (action === "resubmit" && isSameAddress(deal, changes)) return [];
  return deal.status === "under_contract"
    ? readChosenOffers(context, "dealId", deal.id)
    : readPendingOffers(context, "dealId", deal.id);
}

export function applyOfferTransition(context, offer, transition) {
  updateOffer(context, offer, transition.fields);
  notify(context, {
    userId: offer.buyerId,
    kind: "offer_updated",
    dealId: offer.dealId,
    address: offer.address,
    title: transition.title,
    body: `${offer.address}. ${transition.detail}`,
  });
}

export function transitionOffers(context, offers, action, deal) {
  for (const offer of offers) {
    const transition = OFFER_TRANSITIONS[action](offer, deal, context);
    applyOfferTransition(context, offer, transition);
  }
}
