import { sum } from "../money.js";

const sortAscending = (numbers) =>
  [...numbers].sort((left, right) => left - right);

export function calculateMedian(numbers) {
  const sorted = sortAscending(numbers);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export const calculateWeightedMean = (values, weights) =>
  sum(values.map((value, index) => value * weights[index])) / sum(weights);

/** The value that a new draw from the same distribution stays under with probability `share`. */
export function calculatePredictiveQuantile(numbers, share) {
  const sorted = sortAscending(numbers);
  const rank = Math.round(share * (sorted.length + 1));
  return sorted[Math.min(rank, sorted.length) - 1];
}

/** The Cauchy weight: 1 for no residual, and one half for a residual of `scale`. */
export const calculateOutlierWeight = (residual, scale) =>
  1 / (1 + (residual / scale) ** 2);
