import { formatDollars } from "../money.js";
import { buildPricePlan } from "../pricing.js";
import { readDollars } from "../typing.js";
import { listRepairLines } from "./adviceText.js";

/** The shots that can illustrate a system for which the report has no photo. */
const SYSTEM_SHOTS = {
  roof: ["roof"],
  foundation: ["foundation"],
  hvac: ["furnace"],
  electrical: ["panel"],
  water_heater: ["water_heater"],
  interior: ["kitchen", "living", "bathroom"],
  exterior: ["front", "back"],
};

const findItem = (advice, reason) =>
  advice.items.find((item) => item.reason === reason);

export const canShareWithSeller = (advice) => advice.outlook !== "unlikely";

/** Our repair figure, or null. Format 1 didn't record whose it was, so there it is ours only if it isn't theirs. */
function getReviewerRepairs(advice, deal) {
  if (advice.reviewerFigures) return advice.reviewerFigures.repairs;
  const repairs = findItem(advice, "repairs")?.target ?? advice.figures.repairs;
  return repairs === deal.repairEstimate ? null : repairs;
}

function findPhotoKey({ system, photoKeys = [] }, photos) {
  const photo = photos.find(({ shot }) => SYSTEM_SHOTS[system]?.includes(shot));
  return photoKeys[0] ?? photo?.key ?? null;
}

/**
 * The price that the wholesaler's offer and fee add up to, and the offer that the
 * advice names, or null.
 */
export function getOfferTerms(advice, deal) {
  const target = findItem(advice, "price")?.target;
  if (!target) return { salePrice: deal.askingPrice, advisedOffer: null };
  const plan = buildPricePlan({ target, deal, reviewPolicy: advice.standard });
  return {
    salePrice: Math.min(target, deal.askingPrice),
    advisedOffer: plan.sellerPrice,
  };
}

function findOfferError(offer, { salePrice, contractPrice }) {
  if (offer <= 0) return "That leaves nothing to offer the seller.";
  if (offer >= salePrice)
    return `That leaves you no fee. Offer less than ${formatDollars(salePrice)}.`;
  return contractPrice !== null && offer >= contractPrice
    ? `The seller has already agreed to ${formatDollars(contractPrice)}. Offer less, or leave this blank.`
    : null;
}

/**
 * Reads the `text` typed in the field `name`, "offer" or "fee", into { offer, fee, error }.
 * Blank text gives no offer, and the page then holds only the repairs.
 */
export function readSellerOffer({ name, text }, terms) {
  const noOffer = { offer: null, fee: null, error: null };
  if (text.trim() === "") return noOffer;
  const { value, validationError: parseError } = readDollars(text);
  const offer = name === "offer" ? value : terms.salePrice - value;
  const error = parseError ?? findOfferError(offer, terms);
  if (error) return { ...noOffer, error };
  return { offer, fee: terms.salePrice - offer, error: null };
}

/**
 * @typedef {object} SellerPage Everything that the seller reads, as text or as a PDF.
 *   It holds no fee, asking price, ARV, comp or buyer count.
 * @property {string} address
 * @property {?string} repairSummary
 * @property {{ label: string, cost: number, photoKey: ?string }[]} lines
 * @property {?string} offerText
 * @property {?string} disclaimer
 */

/** @returns {SellerPage} */
export function buildSellerPage({ advice, deal, offer }) {
  const reviewerRepairs = getReviewerRepairs(advice, deal);
  const repairs = reviewerRepairs ?? advice.figures.repairs;
  const hasRepairs = repairs > 0;
  const repairSummary =
    reviewerRepairs === null
      ? `I estimate the repairs that ${deal.address} needs at ${formatDollars(repairs)}.`
      : `A Gablemark review of ${deal.address} put the repairs it needs at ${formatDollars(repairs)}.`;
  const offerOpening = hasRepairs
    ? "With that work to do, the price I can offer"
    : `The price I can offer for ${deal.address}`;
  return {
    address: deal.address,
    repairSummary: hasRepairs ? repairSummary : null,
    lines: listRepairLines(advice.repairList, repairs).map((line) => ({
      label: line.label,
      cost: line.cost,
      photoKey: findPhotoKey(line, deal.photos),
    })),
    offerText:
      offer === null
        ? null
        : `${offerOpening} is ${formatDollars(offer)}. Can we talk it through?`,
    disclaimer: hasRepairs
      ? "These are estimates, not a licensed inspection."
      : null,
  };
}

/** @param {SellerPage} page */
export const formatSellerPage = (page) =>
  [
    page.repairSummary,
    page.lines
      .map(({ label, cost }) => `• ${label}: ${formatDollars(cost)}`)
      .join("\n"),
    page.offerText,
    page.disclaimer,
  ]
    .filter(Boolean)
    .join("\n\n");
