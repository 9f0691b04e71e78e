import { inverse, Matrix } from "ml-matrix";
import { milesBetween } from "../geo.js";
import { measureDissimilarity, subtractFeatures } from "./features.js";
import { calculateMedian, calculateOutlierWeight } from "./statistics.js";

// In units of one sale's own noise. A home shares this much variance with its street,
// as much with its district, and as much with the homes that are like it.
const SHARED_VARIANCE = 0.7;
const TOTAL_VARIANCE = 1 + 3 * SHARED_VARIANCE;
const DISTRICT_MILES = 2;
const DISSIMILARITY_SCALE = 4;

function calculateCovariance({ differences, miles }, toleranceMiles) {
  const dissimilarity = measureDissimilarity(
    differences,
    miles,
    toleranceMiles,
  );
  return (
    SHARED_VARIANCE *
    (Math.exp(-miles / toleranceMiles) +
      Math.exp(-miles / DISTRICT_MILES) +
      Math.exp(-dissimilarity / DISSIMILARITY_SCALE))
  );
}

/** An outlier gets more noise of its own, so that it says little about its neighbors. */
function buildCovarianceMatrix(neighbors, noises, toleranceMiles) {
  const matrix = Matrix.diag(noises);
  for (const [row, left] of neighbors.entries()) {
    for (const [column, right] of neighbors.slice(0, row + 1).entries()) {
      const pair = {
        differences: subtractFeatures(left.features, right.features),
        miles: milesBetween(left.sale, right.sale),
      };
      const covariance =
        matrix.get(row, column) + calculateCovariance(pair, toleranceMiles);
      matrix.set(row, column, covariance).set(column, row, covariance);
    }
  }
  return matrix;
}

/**
 * Predicts the subject's regression residual from its neighbors', by simple kriging.
 * @returns {{ expectedResidual: number, errors: number[] }} `errors` holds the absolute error of
 *   predicting each neighbor from the others, scaled to how well the subject is surrounded.
 */
export function krigeResiduals({
  neighbors,
  residuals,
  deviation,
  toleranceMiles,
}) {
  const median = calculateMedian(residuals);
  const noises = residuals.map(
    (residual) => 1 / calculateOutlierWeight(residual - median, 2 * deviation),
  );
  const covariances = buildCovarianceMatrix(neighbors, noises, toleranceMiles);
  const precisions = inverse(covariances);
  const subjectCovariances = Matrix.columnVector(
    neighbors.map((neighbor) => calculateCovariance(neighbor, toleranceMiles)),
  );
  const coefficients = precisions.mmul(Matrix.columnVector(residuals));
  const subjectVariance =
    TOTAL_VARIANCE -
    subjectCovariances.dot(precisions.mmul(subjectCovariances));

  // The diagonal of the inverse gives every leave-one-out prediction without refitting.
  const errors = noises.map((noise, index) => {
    const precision = precisions.get(index, index);
    const variance = 1 / precision - noise + 1;
    const error = Math.abs(coefficients.get(index, 0)) / precision;
    return error * Math.sqrt(subjectVariance / variance);
  });
  return { expectedResidual: subjectCovariances.dot(coefficients), errors };
}
