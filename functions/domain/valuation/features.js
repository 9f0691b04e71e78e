import { DAY } from "../time.js";

const YEAR = 365.25 * DAY;

const calculateLogIfPositive = (number) =>
  number > 0 ? Math.log(number) : null;

export const ADJUSTMENTS = {
  size: { label: "Size" },
  rooms: { label: "Rooms" },
  age: { label: "Age" },
  lot: { label: "Lot" },
  date: { label: "Date" },
};

/**
 * What a sale is adjusted for. These are round rules of thumb, the same in every market.
 * - `adjustment`: its key in ADJUSTMENTS.
 * - `usualRate`, `rateDeviation`: the prior mean and standard deviation of the change in
 *   log price for each unit. Nearby sales move the rate away from the prior.
 * - `tolerance`: the difference that counts as one unit of dissimilarity.
 */
// prettier-ignore
export const FEATURES = [
  { adjustment: "size",  usualRate: 0.55,  rateDeviation: 0.15,  tolerance: 0.2, read: (home) => Math.log(home.sqft) },
  { adjustment: "rooms", usualRate: 0,     rateDeviation: 0.02,  tolerance: 2,   read: (home) => home.beds ?? null },
  { adjustment: "rooms", usualRate: 0.05,  rateDeviation: 0.03,  tolerance: 1.5, read: (home) => home.baths ?? null },
  { adjustment: "age",   usualRate: 0.002, rateDeviation: 0.003, tolerance: 15,  read: (home) => home.yearBuilt ?? null },
  { adjustment: "lot",   usualRate: 0.1,   rateDeviation: 0.05,  tolerance: 0.7, read: (home) => calculateLogIfPositive(home.lotSqft) },
  { adjustment: "date",  usualRate: 0.04,  rateDeviation: 0.05,  tolerance: 1.5, read: (home) => Date.parse(home.soldOn) / YEAR },
];

/** One number for each of FEATURES, or null where it is unknown. */
export const readFeatures = (home) => FEATURES.map(({ read }) => read(home));

/** The subject is a home that sells today. */
export const readSubjectFeatures = (subject, today) =>
  readFeatures({ ...subject, soldOn: today });

/** `to` minus `from`, and 0 where either is unknown. */
export const subtractFeatures = (to, from) =>
  to.map((value, index) =>
    value === null || from[index] === null ? 0 : value - from[index],
  );

/** The distance that counts as one unit of dissimilarity. Distance from a ZIP's center says less. */
export const getToleranceMiles = ({ pinPlaced }) => (pinPlaced ? 0.25 : 1);

/** 0 for an identical home sold at the same spot on the same day. */
export const measureDissimilarity = (differences, miles, toleranceMiles) =>
  differences.reduce(
    (total, difference, index) =>
      total + Math.abs(difference) / FEATURES[index].tolerance,
    miles / toleranceMiles,
  );

/** From 1, for no dissimilarity, toward 0. */
export const calculateSimilarity = (differences, miles, toleranceMiles) =>
  1 / (1 + measureDissimilarity(differences, miles, toleranceMiles) / 2) ** 2;
