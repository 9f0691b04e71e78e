import { z } from "zod/v3";
import { dollarsField, LEAST_PRICE, MOST_PRICE } from "./fields.js";
import { priceCeiling, spread } from "./money.js";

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
  const ceiling = priceCeiling({
    arv,
    repairs,
    percent: standard.ceilingPercent,
  });
  const spreadLimit = arv - repairs - standard.leastSpread;
  const most = Math.min(ceiling, spreadLimit, MOST_PRICE);
  return {
    arv,
    repairs,
    ceiling,
    spreadLimit,
    spread: spread({ arv, askingPrice, repairs }),
    target: most >= LEAST_PRICE ? most : null,
    gap: askingPrice - most,
  };
}

/**
 * How a wholesaler gets to a target. The asking price already holds their fee,
 * so `fee` is what is left of it (null without a contract price). `sellerPrice`
 * would keep the usual fee (null when the target is too small to hold one).
 */
export function planForTarget({ target, contractPrice, standard }) {
  const fee = contractPrice === null ? null : target - contractPrice;
  return {
    fee,
    alone: fee !== null && fee > 0,
    needsSeller: fee !== null && fee <= 0,
    sellerPrice:
      target > standard.feeToKeep ? target - standard.feeToKeep : null,
  };
}
