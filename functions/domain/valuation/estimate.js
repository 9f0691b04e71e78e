import { milesBetween } from "../geo.js";
import { plusDays } from "../time.js";
import { adjustSale, roundDollars, weighComps } from "./adjusting.js";
import {
  calculateSimilarity,
  getToleranceMiles,
  readFeatures,
  readSubjectFeatures,
  subtractFeatures,
} from "./features.js";
import { krigeResiduals } from "./kriging.js";
import { removePackageSales } from "./packageSales.js";
import { fitRates, USUAL_RATES } from "./rates.js";
import {
  calculateOutlierWeight,
  calculatePredictiveQuantile,
  calculateWeightedMean,
} from "./statistics.js";

const MAX_SALE_AGE_DAYS = 731;
const MAX_SALE_MILES = 10;
const MIN_SALE_COUNT = 6;
const MAX_NEIGHBOR_COUNT = 150;
/** The number of most alike sales that comps are chosen from. */
export const POOL_COUNT = 40;
const COMP_COUNT = 6;
/** Excludes a price that is about five deviations from the expected one. */
const MIN_RELATIVE_AGREEMENT = 1 / 25;

const RANGE_COVERAGE = 0.8;
const MIN_MARGIN = 0.04;
/** A price over four times the predicted one, or under a quarter, is not a market price. */
const MAX_MARKET_ERROR = Math.log(4);
/** A left-out sale helped to fit the rates and is predicted from later sales too. The subject has neither. */
const FORECAST_WIDENING = 1.07;
const ZIP_CENTER_WIDENING = 4 / 3;
/** The share of the comps' net adjustment that is treated as uncertain. */
const ADJUSTMENT_UNCERTAINTY = 0.4;

export const getEarliestSaleDay = (today) =>
  plusDays(today, -MAX_SALE_AGE_DAYS);

/** The values of a sale's `propertyType` that can be compared. A sale with no type is a building. */
export const listComparableTypes = ({ propertyType }) =>
  propertyType === "land" ? ["land"] : [propertyType, null];

function findNeighbors({ subject, sales, today }) {
  const earliestDay = getEarliestSaleDay(today);
  const types = listComparableTypes(subject);
  const subjectFeatures = readSubjectFeatures(subject, today);
  const toleranceMiles = getToleranceMiles(subject);
  const usableSales = sales
    .filter(({ price, sqft }) => price > 0 && sqft > 0)
    .filter(({ soldOn }) => soldOn >= earliestDay && soldOn <= today)
    .filter(({ propertyType = null }) => types.includes(propertyType));
  return removePackageSales(usableSales)
    .map((sale) => ({ sale, miles: milesBetween(subject, sale) }))
    .filter(({ miles }) => miles <= MAX_SALE_MILES)
    .sort(
      (left, right) =>
        left.miles - right.miles || (left.sale.id < right.sale.id ? -1 : 1),
    )
    .slice(0, MAX_NEIGHBOR_COUNT)
    .map(({ sale, miles }) => {
      const features = readFeatures(sale);
      const differences = subtractFeatures(subjectFeatures, features);
      const similarity = calculateSimilarity(
        differences,
        miles,
        toleranceMiles,
      );
      return { sale, miles, features, differences, similarity };
    })
    .sort((left, right) => right.similarity - left.similarity);
}

/**
 * The most alike sales among those priced as the subject's neighborhood suggests, which
 * passes over a sale within a family or a bidding war. Returns their indexes in order.
 */
function selectCompIndexes(
  { neighbors, residuals, deviation },
  expectedResidual,
) {
  const agreements = residuals.map((residual) =>
    calculateOutlierWeight(residual - expectedResidual, deviation),
  );
  const minAgreement = MIN_RELATIVE_AGREEMENT * Math.max(...agreements);
  const getScore = (index) => neighbors[index].similarity * agreements[index];
  return [...neighbors.keys()]
    .filter((index) => agreements[index] >= minAgreement)
    .sort((left, right) => getScore(right) - getScore(left))
    .slice(0, COMP_COUNT)
    .sort((left, right) => left - right);
}

/** Half the width of the 80% range, in log price. */
function calculateMargin(subject, errors, { value, comps }) {
  const localMargin = calculatePredictiveQuantile(errors, RANGE_COVERAGE);
  const unadjustedValue = calculateWeightedMean(
    comps.map(({ price }) => price),
    comps.map(({ weight }) => weight),
  );
  const margin = Math.hypot(
    Math.max(MIN_MARGIN, localMargin * FORECAST_WIDENING),
    ADJUSTMENT_UNCERTAINTY * Math.log(value / unadjustedValue),
  );
  return subject.pinPlaced ? margin : margin * ZIP_CENTER_WIDENING;
}

/**
 * @typedef {import("./adjusting.js").Valuation & { low: number, high: number }} Estimate
 *   For a home in typical condition. Four in five sell between `low` and `high`.
 */

/**
 * The estimate with what a reviewer needs to change it.
 * @returns {{ estimate: ?Estimate, rates: number[], adjustedSales: import("./adjusting.js").AdjustedSale[] }}
 *   `adjustedSales` has the most alike first.
 */
export function analyzeSales({ subject, sales, today }) {
  const neighbors = findNeighbors({ subject, sales, today });
  const adjustAll = (rates) =>
    neighbors.map((neighbor) => adjustSale(neighbor, rates));
  if (neighbors.length < MIN_SALE_COUNT) {
    const adjustedSales = adjustAll(USUAL_RATES);
    return { estimate: null, rates: USUAL_RATES, adjustedSales };
  }

  const { rates, residuals, deviation } = fitRates(neighbors);
  const pool = {
    neighbors: neighbors.slice(0, POOL_COUNT),
    residuals: residuals.slice(0, POOL_COUNT),
    deviation,
    toleranceMiles: getToleranceMiles(subject),
  };
  const { expectedResidual, errors } = krigeResiduals(pool);
  const adjustedSales = adjustAll(rates);
  const compIndexes = selectCompIndexes(pool, expectedResidual);
  const valuation = weighComps(
    compIndexes.map((index) => adjustedSales[index]),
  );
  const marketErrors = errors.filter(
    (error, index) => error <= MAX_MARKET_ERROR || compIndexes.includes(index),
  );
  const margin = calculateMargin(subject, marketErrors, valuation);
  const estimate = {
    ...valuation,
    low: roundDollars(valuation.value * Math.exp(-margin)),
    high: roundDollars(valuation.value * Math.exp(margin)),
  };
  return { estimate, rates, adjustedSales };
}

/**
 * @param {object} input
 * @param {object} input.subject { lat, lng, pinPlaced, propertyType, sqft, beds, baths, yearBuilt, lotSqft }
 * @param {import("./adjusting.js").Sale[]} input.sales Nearby sales, in any order.
 * @param {string} input.today
 * @returns {?Estimate} Null with too few sales.
 */
export const estimateValue = (input) => analyzeSales(input).estimate;
