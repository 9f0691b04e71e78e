import { sum } from "../money.js";
import { ADJUSTMENTS, FEATURES } from "./features.js";
import { calculateWeightedMean } from "./statistics.js";

/**
 * @typedef {object} Sale
 * @property {string} id
 * @property {number} price
 * @property {string} soldOn
 * @property {number} sqft
 * @property {?number} lat Null only for a sale that a reviewer entered.
 * @property {?number} lng
 * @property {?string} address
 * @property {?string} propertyType
 * @property {?number} beds
 * @property {?number} baths
 * @property {?number} yearBuilt
 * @property {?number} lotSqft
 */

/**
 * A sale adjusted to the subject: `price` plus `adjustments` is `adjustedPrice`.
 * @typedef {Sale & { miles: number, similarity: number, adjustments: Record<string, number>, adjustedPrice: number }} AdjustedSale
 */

/**
 * Chosen sales and the value that they give. Each `weight` is a whole percentage, and
 * `value` is the weighted mean of the adjusted prices.
 * @typedef {{ value: number, comps: (AdjustedSale & { weight: number })[] }} Valuation
 */

const ADJUSTMENT_STEP = 100;

/** Three significant digits, since an estimate is no more exact than that. */
export const roundDollars = (dollars) =>
  Math.round(Number(dollars.toPrecision(3)));

/** @returns {AdjustedSale} */
export function adjustSale({ sale, differences, miles, similarity }, rates) {
  const adjustments = {};
  let adjustedPrice = sale.price;
  for (const name of Object.keys(ADJUSTMENTS)) {
    const logRatio = sum(
      FEATURES.map(({ adjustment }, index) =>
        adjustment === name ? rates[index] * differences[index] : 0,
      ),
    );
    // Truncating keeps the adjusted price positive. `|| 0` turns -0 into 0.
    const stepCount =
      Math.trunc((adjustedPrice * Math.expm1(logRatio)) / ADJUSTMENT_STEP) || 0;
    adjustments[name] = stepCount * ADJUSTMENT_STEP;
    adjustedPrice += adjustments[name];
  }
  return { ...sale, miles, similarity, adjustments, adjustedPrice };
}

/** Whole percentages in proportion to `shares`. They sum to 100, and none is 0. */
function apportionPercentages(shares) {
  const scale = (100 - shares.length) / sum(shares);
  const roundRunningTotal = (count) =>
    Math.round(sum(shares.slice(0, count)) * scale);
  return shares.map(
    (share, index) =>
      1 + roundRunningTotal(index + 1) - roundRunningTotal(index),
  );
}

/**
 * @param {AdjustedSale[]} adjustedSales
 * @returns {?Valuation} Null for no sales.
 */
export function weighComps(adjustedSales) {
  if (adjustedSales.length === 0) return null;
  const weights = apportionPercentages(
    adjustedSales.map(({ similarity }) => similarity),
  );
  const prices = adjustedSales.map(({ adjustedPrice }) => adjustedPrice);
  return {
    value: roundDollars(calculateWeightedMean(prices, weights)),
    comps: adjustedSales.map((sale, index) => ({
      ...sale,
      weight: weights[index],
    })),
  };
}
