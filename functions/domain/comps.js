import { buildAddressKey } from "./addressKey.js";
import { calculateMedian } from "./valuation/statistics.js";
import { formatCount } from "./words.js";

const MAX_MILES = 1;
const MAX_AGE_MONTHS = 6;
const MAX_SIZE_PERCENT = 20;
export const MIN_USABLE_COMPS = 3;

/** Counts calendar months, since six of them are anywhere from 181 to 184 days. */
function isSaleTooOld(soldOn, today) {
  const [saleYear, saleMonth, saleDate] = soldOn.split("-").map(Number);
  const [year, month, date] = today.split("-").map(Number);
  const monthCount = (year - saleYear) * 12 + month - saleMonth;
  return monthCount === MAX_AGE_MONTHS
    ? date > saleDate
    : monthCount > MAX_AGE_MONTHS;
}

/** Why a comparable sale can't be used. Empty when it can. */
export function listCompErrors(comp, { sqft, today }) {
  const sizePercent = (Math.abs(comp.sqft - sqft) * 100) / sqft;
  return [
    comp.miles > MAX_MILES && `is ${formatCount(comp.miles, "mile")} away`,
    isSaleTooOld(comp.soldOn, today) && "sold over six months ago",
    sizePercent > MAX_SIZE_PERCENT &&
      `is ${Math.ceil(sizePercent)}% ${comp.sqft > sqft ? "larger" : "smaller"}`,
  ].filter(Boolean);
}

/**
 * A deal's `usableComps` by address key, so that a sale entered twice counts once. Their `value`
 * is the median price per square foot times the area, or null with fewer than three.
 */
export function assessComps({ comps, sqft }, today) {
  const usableComps = new Map(
    comps
      .filter((comp) => listCompErrors(comp, { sqft, today }).length === 0)
      .map((comp) => [
        buildAddressKey({ address: comp.address, zip: "" }),
        comp,
      ]),
  );
  const rates = [...usableComps.values()].map((comp) => comp.price / comp.sqft);
  const value =
    rates.length < MIN_USABLE_COMPS
      ? null
      : Math.round(calculateMedian(rates) * sqft);
  return { usableComps, value };
}
