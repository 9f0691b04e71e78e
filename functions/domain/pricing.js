import { z } from "zod/v3";
import { dollarsField, LEAST_PRICE, MOST_PRICE } from "./fields.js";
import { calculatePriceCeiling, formatDollars, spread } from "./money.js";

const days = z.number().int().min(0).max(90);

/** The operator's standard, stored in settings/review. */
export const standardSchema = z.object({
  ceilingPercent: z.number().int().min(1).max(100).default(75),
  leastSpread: dollarsField("the least spread", 0, MOST_PRICE).default(20_000),
  feeToKeep: dollarsField("the fee to keep", 1, MOST_PRICE).default(5_000),
  leastDaysVacant: days.default(7),
  leastDaysOccupied: days.default(10),
});

export const standardFrom = (stored) => standardSchema.parse(stored ?? {});

export const leastDaysToClosing = (standard, occupancy) =>
  occupancy === "occupied"
    ? standard.leastDaysOccupied
    : standard.leastDaysVacant;

/** `target` is the most buyers can pay under both the ceiling and the least spread, or null when no price works. */
export function priceDeal({ askingPrice, arv, repairs, standard }) {
  const ceiling = calculatePriceCeiling({
    arv,
    repairs,
    percent: standard.ceilingPercent,
  });
  const spreadLimit = arv - repairs - standard.leastSpread;
  const maxPrice = Math.min(ceiling, spreadLimit, MOST_PRICE);
  return {
    arv,
    repairs,
    ceiling,
    spreadLimit,
    spread: spread({ arv, askingPrice, repairs }),
    target: maxPrice >= LEAST_PRICE ? maxPrice : null,
    gap: askingPrice - maxPrice,
  };
}

const MIN_QUICK_FIX_FEE = 1_000;
const MAX_SELLER_DISCOUNT_PERCENT = 35;

const exceedsMaxDiscount = (price, originalPrice) =>
  price * 100 < originalPrice * (100 - MAX_SELLER_DISCOUNT_PERCENT);

/**
 * @typedef {object} PricePlan How a wholesaler reaches a target asking price.
 * @property {string} outlook A key of OUTLOOKS.
 * @property {?number} contractPrice
 * @property {?number} sellerPrice The price to ask the seller for; null unless the outlook is "needs_seller".
 * @property {?number} fee What the wholesaler keeps by following the plan; null when unknown or unlikely.
 */

/** @returns {PricePlan} */
export function buildPricePlan({ target, deal, reviewPolicy }) {
  const { askingPrice, contractPrice } = deal;
  const buildPlan = (outlook, fee = null, sellerPrice = null) => ({
    outlook,
    contractPrice,
    sellerPrice,
    fee,
  });
  if (target === null) return buildPlan("unlikely");

  const usualFee = Math.max(reviewPolicy.feeToKeep, MIN_QUICK_FIX_FEE);
  const hasContractPrice = contractPrice !== null;
  // Without a contract price, the asking price is assumed to hold the usual fee.
  const remainingFee = target - (contractPrice ?? askingPrice - usualFee);
  if (hasContractPrice && remainingFee >= MIN_QUICK_FIX_FEE)
    return buildPlan("quick_fix", remainingFee);

  const sellerPrice = target - usualFee;
  const isDiscountTooLarge = hasContractPrice
    ? exceedsMaxDiscount(sellerPrice, contractPrice)
    : exceedsMaxDiscount(target, askingPrice);
  if (isDiscountTooLarge || sellerPrice < LEAST_PRICE)
    return buildPlan("unlikely");
  return remainingFee >= MIN_QUICK_FIX_FEE
    ? buildPlan("quick_fix")
    : buildPlan("needs_seller", usualFee, sellerPrice);
}

/** A warning when `askingPrice` is under `contractPrice`, or null. Either price can be null. */
export function describeLoss({ askingPrice, contractPrice }) {
  if (askingPrice === null || contractPrice === null) return null;
  if (askingPrice >= contractPrice) return null;
  return `Asking ${formatDollars(askingPrice)} on a ${formatDollars(contractPrice)} contract loses ${formatDollars(contractPrice - askingPrice)}`;
}
