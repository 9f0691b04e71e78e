import { LEAST_PRICE } from "../fields.js";
import { countBuyersAtPrice, hasDemandAtAnyPrice } from "../search.js";

const CHART_STEPS = [0, 1, 2, 3, 4];
const DEFAULT_STEP_PERCENT = 5;

/** From `askingPrice` down to `target`, or by a fifth when the target is within 10%. */
function listChartPrices(askingPrice, target) {
  const isFar = target !== null && target * 10 <= askingPrice * 9;
  const step = isFar
    ? (askingPrice - target) / CHART_STEPS.at(-1)
    : (askingPrice * DEFAULT_STEP_PERCENT) / 100;
  return CHART_STEPS.map((index) =>
    Math.max(LEAST_PRICE, Math.round(askingPrice - index * step)),
  );
}

/**
 * @typedef {object} Demand Counts of distinct approved buyers, on one set of figures.
 * @property {number} buyerCount Those whose searches fit the property, whatever the figures.
 * @property {boolean} existsAtAnyPrice
 * @property {number} atAsking
 * @property {?number} target
 * @property {?number} atTarget
 * @property {{ price: number, count: number }[]} chart Starts at the asking price.
 */

/** @returns {Demand} */
export function summarizeDemand(
  buyerPriceLimits,
  { askingPrice, target, arv, repairs },
) {
  const countBuyers = (price) =>
    countBuyersAtPrice(buyerPriceLimits, price, { arv, repairs });
  return {
    buyerCount: buyerPriceLimits.length,
    existsAtAnyPrice: hasDemandAtAnyPrice(buyerPriceLimits, { arv, repairs }),
    atAsking: countBuyers(askingPrice),
    target,
    atTarget: target === null ? null : countBuyers(target),
    chart: listChartPrices(askingPrice, target).map((price) => ({
      price,
      count: countBuyers(price),
    })),
  };
}
