import { groupDigits } from "./words.js";

export const formatDollars = (amount) =>
  `${amount < 0 ? "−" : ""}$${groupDigits(Math.abs(amount))}`;

export const sum = (numbers) =>
  numbers.reduce((total, each) => total + each, 0);

export const spread = ({ arv, askingPrice, repairs }) =>
  arv - askingPrice - repairs;

/** Unrounded. Multiplies whole numbers first, since 350000 * 0.7 falls short of 245000. */
export const percentOf = (amount, percent) =>
  (amount * Math.round(percent * 1000)) / 100_000;

export const calculatePriceCeiling = ({ arv, repairs, percent }) =>
  Math.floor(percentOf(arv, percent)) - repairs;
