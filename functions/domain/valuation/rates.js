import { Matrix, solve } from "ml-matrix";
import { FEATURES } from "./features.js";
import {
  calculateMedian,
  calculateOutlierWeight,
  calculateWeightedMean,
} from "./statistics.js";

const ITERATION_COUNT = 3;
const MIN_DEVIATION = 0.03;
/** Converts a median absolute residual to the standard deviation of a normal distribution. */
const MAD_TO_DEVIATION = 1.4826;

export const USUAL_RATES = FEATURES.map(({ usualRate }) => usualRate);

const PRIOR_COEFFICIENTS = Matrix.columnVector([0, ...USUAL_RATES]);

const estimateDeviation = (residuals) =>
  Math.max(
    MIN_DEVIATION,
    MAD_TO_DEVIATION * calculateMedian(residuals.map(Math.abs)),
  );

/** Weighted least squares, with each rate shrunk toward its prior. The intercept has no prior. */
function solveRidgeRegression(design, logPrices, weights, deviation) {
  const penalties = Matrix.diag([
    0,
    ...FEATURES.map(({ rateDeviation }) => (deviation / rateDeviation) ** 2),
  ]);
  const weighted = design.transpose().mulRowVector(weights);
  return solve(
    weighted.mmul(design).add(penalties),
    weighted.mmul(logPrices).add(penalties.mmul(PRIOR_COEFFICIENTS)),
  );
}

/**
 * Measures what each of FEATURES is worth locally, by robust regression on log price.
 * @param {{ sale: { price: number }, differences: number[], similarity: number }[]} neighbors
 *   `differences` is the subject's features minus the sale's.
 * @returns {{ rates: number[], residuals: number[], deviation: number }} `deviation` is that of the residuals.
 */
export function fitRates(neighbors) {
  const design = new Matrix(
    neighbors.map(({ differences }) => [
      1,
      ...differences.map((difference) => -difference),
    ]),
  );
  const logPrices = Matrix.columnVector(
    neighbors.map(({ sale }) => Math.log(sale.price)),
  );
  // Flatter than the comps' weights, since rates need unlike sales too. Dividing by `scale`
  // makes them sum to the effective sample size, which sets their strength against the priors.
  const baseWeights = neighbors.map(({ similarity }) => Math.sqrt(similarity));
  const scale = calculateWeightedMean(baseWeights, baseWeights);

  const measureResiduals = (coefficients) =>
    Matrix.sub(logPrices, design.mmul(coefficients)).to1DArray();

  // Starting from the priors and the median keeps one very alike outlier from capturing the fit.
  const intercept = calculateMedian(measureResiduals(PRIOR_COEFFICIENTS));
  let coefficients = Matrix.columnVector([intercept, ...USUAL_RATES]);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const residuals = measureResiduals(coefficients);
    const deviation = estimateDeviation(residuals);
    const weights = residuals.map(
      (residual, index) =>
        (baseWeights[index] / scale) *
        calculateOutlierWeight(residual, 2 * deviation),
    );
    coefficients = solveRidgeRegression(design, logPrices, weights, deviation);
  }
  const residuals = measureResiduals(coefficients);
  return {
    rates: coefficients.to1DArray().slice(1),
    residuals,
    deviation: estimateDeviation(residuals),
  };
}
