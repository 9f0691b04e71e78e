import { daysBetween } from "./time.js";
import { counted } from "./words.js";

const MOST_MILES = 1;
const MOST_DAYS = 183;
const MOST_SIZE_PERCENT = 20;
const LEAST_USABLE = 3;

/** Why a comparable sale can't be used. Empty when it can. */
export function compFaults(comp, { sqft, today }) {
  const sizePercent = (Math.abs(comp.sqft - sqft) * 100) / sqft;
  return [
    comp.miles > MOST_MILES && `is ${counted(comp.miles, "mile")} away`,
    daysBetween(comp.soldOn, today) > MOST_DAYS && "sold over six months ago",
    sizePercent > MOST_SIZE_PERCENT &&
      `is ${Math.ceil(sizePercent)}% ${comp.sqft > sqft ? "larger" : "smaller"}`,
  ].filter(Boolean);
}

/** Median price per square foot of the usable comps, times the area. Null with fewer than three. */
export function valueFromComps({ comps, sqft, today }) {
  const rates = comps
    .filter((comp) => compFaults(comp, { sqft, today }).length === 0)
    .map((comp) => comp.price / comp.sqft)
    .sort((a, b) => a - b);
  if (rates.length < LEAST_USABLE) return null;
  const middle = (rates.length - 1) / 2;
  return Math.round(
    ((rates[Math.floor(middle)] + rates[Math.ceil(middle)]) / 2) * sqft,
  );
}
