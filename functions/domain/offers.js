import { z } from "zod/v3";
import { isApprovedBuyer } from "./accounts.js";
import { ActionError } from "./actionErrors.js";
import { isDayAfterClosing } from "./closingDate.js";
import {
  dayField,
  dollarsField,
  LEAST_PRICE,
  MOST_PRICE,
  paragraphsField,
  typedDollars,
} from "./fields.js";
import { formatDollars } from "./money.js";
import { hasReadReport } from "./reportViews.js";
import { isAfterClosing } from "./slots.js";
import { OCCUPANCIES } from "./vocabulary.js";
import { formatCount } from "./words.js";

/** Each revision notifies the wholesaler and every reviewer. */
export const MAX_OFFER_REVISIONS = 20;

export const OFFER_STATUSES = {
  open: { label: "Open" },
  paused: { label: "Paused" },
  chosen: { label: "Chosen" },
  sold: { label: "Sold" },
  fell_through: { label: "Fell through" },
  withdrawn: { label: "Withdrawn" },
  lapsed: { label: "Lapsed" },
};

/** The statuses from which an offer can still be withdrawn or lapse. */
export const PENDING_OFFER_STATUSES = ["open", "paused"];

export const isOfferPending = (offer) =>
  PENDING_OFFER_STATUSES.includes(offer?.status);

export const wasOfferChosen = (offer) => Boolean(offer?.chosenBy);

export const offerTermsSchema = z.strictObject({
  amount: dollarsField("your price", LEAST_PRICE, MOST_PRICE),
  closingDate: dayField,
  note: paragraphsField(500).default(""),
});

export const typedOfferAmountField = typedDollars(
  offerTermsSchema.shape.amount,
);

export const buildOfferFormSchema = (deal, today) =>
  offerTermsSchema.extend({
    amount: typedOfferAmountField,
    closingDate: dayField
      .refine((day) => day >= today, "Choose today or later.")
      .refine(
        (day) => !isDayAfterClosing(deal, day),
        new ActionError("offer_after_closing").message,
      ),
  });

export const fellThroughSchema = z.strictObject({
  explanation: paragraphsField(500).default(""),
});

export const hasSameOfferTerms = (offer, terms) =>
  Object.keys(offerTermsSchema.shape).every(
    (name) => offer[name] === terms[name],
  );

/** `deal` is null or undefined when it doesn't exist or can't be read. */
export const isTakingOffers = (deal, now) =>
  deal?.status === "live" && !isAfterClosing(deal, now);

/** Returns the ActionError reason that stops a buyer from offering on `deal`, or null. */
export function findOfferErrorReason({ deal, reportView, now }) {
  if (deal?.status !== "live") return "deal_not_live";
  if (!isTakingOffers(deal, now)) return "offers_closed";
  if (!hasReadReport(reportView, deal)) return "report_unread";
  return null;
}

/** True for an amount that has probably lost a digit. */
export const isImplausiblyLow = (amount, deal) => amount * 2 < deal.askingPrice;

/** What a reviewer should check about `offer`. `buyer` and `qualification` are its buyer's, once known. */
export function listOfferWarnings({
  offer,
  deal,
  buyer,
  qualification,
  today,
}) {
  if (offer.status === "chosen" && buyer && !isApprovedBuyer(buyer))
    return [
      "This buyer’s access has ended. Check that the contract still stands.",
    ];
  if (!isOfferPending(offer)) return [];
  const shortfall = qualification
    ? offer.amount - qualification.maxPurchase
    : 0;
  return [
    isImplausiblyLow(offer.amount, deal) && "Less than half the asking price.",
    shortfall > 0 && `${formatDollars(shortfall)} over their proof of funds.`,
    offer.reportVersion < deal.reportVersion &&
      "Made on an earlier Damage Report.",
    offer.closingDate < today &&
      "The date they offered to close by has passed.",
    isDayAfterClosing(deal, offer.closingDate) &&
      "They would close after the contract’s closing date.",
  ].filter(Boolean);
}

/** "2 open offers", "1 paused offer", "No open offers" */
export function describeOfferCount(offers) {
  for (const status of PENDING_OFFER_STATUSES) {
    const count = offers.filter((offer) => offer.status === status).length;
    if (count > 0) return formatCount(count, `${status} offer`);
  }
  return "No open offers";
}

/** What a sale at `amount` leaves the wholesaler. Null without a contract price. */
export const calculateFee = (amount, contractPrice) =>
  contractPrice === null ? null : amount - contractPrice;

/** Highest amount first, and the sooner closing date between equal amounts. */
export const rankOffers = (offers) =>
  [...offers].sort(
    (left, right) =>
      right.amount - left.amount ||
      left.closingDate.localeCompare(right.closingDate),
  );

/** The two fields that a wholesaler can revise under an open offer. */
export const describeDealTerms = ({ askingPrice, occupancy }) =>
  `The asking price is ${formatDollars(askingPrice)}, and the property is ${OCCUPANCIES[occupancy].label.toLowerCase()}.`;
