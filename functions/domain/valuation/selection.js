import { z } from "zod/v3";
import { compSchema, DEAL_FIELDS } from "../dealContent.js";
import { compFormSchema } from "../dealForm.js";
import {
  allDistinct,
  idField,
  latField,
  lngField,
  createInputSchema,
} from "../fields.js";
import { readQuantity } from "../typing.js";
import { adjustSale, weighComps } from "./adjusting.js";
import { analyzeSales, POOL_COUNT } from "./estimate.js";
import {
  calculateSimilarity,
  getToleranceMiles,
  readFeatures,
  readSubjectFeatures,
  subtractFeatures,
} from "./features.js";

export const MAX_CHOSEN_SALES = 12;
export const MAX_OWN_SALES = 6;
const RENOVATED_POOL_COUNT = 16;
const RENOVATED_COMP_COUNT = 4;
/** A price further above the top of the range is more likely an error or a rebuild. */
const MAX_RENOVATED_RATIO = 1.2;

const ownSaleSchema = compSchema.extend({
  beds: DEAL_FIELDS.beds.nullable(),
  baths: DEAL_FIELDS.baths.nullable(),
  yearBuilt: DEAL_FIELDS.yearBuilt.nullable(),
});

const checkYearBuilt = (schema) =>
  schema.refine(({ yearBuilt, soldOn }) => !(yearBuilt > parseInt(soldOn)), {
    path: ["yearBuilt"],
    message: "The year built can’t be after the sale.",
  });

export const ownSaleFormSchema = checkYearBuilt(
  compFormSchema.extend({
    beds: createInputSchema(
      readQuantity("3", "beds"),
      ownSaleSchema.shape.beds,
    ),
    baths: createInputSchema(
      readQuantity("1.5", "baths"),
      ownSaleSchema.shape.baths,
    ),
    yearBuilt: createInputSchema(
      readQuantity("1968"),
      ownSaleSchema.shape.yearBuilt,
    ),
  }),
);

/**
 * A reviewer's changes to the estimate.
 * @typedef {object} CompSelection
 * @property {?{ lat: number, lng: number }} pin Replaces a pin that was left at the ZIP's center.
 * @property {?string[]} saleIds The imported sales to use; null for the estimate's own.
 * @property {object[]} ownSales Sales that the reviewer entered.
 */
export const DEFAULT_COMP_SELECTION = {
  pin: null,
  saleIds: null,
  ownSales: [],
};

export const valuationPinField = z
  .strictObject({ lat: latField(), lng: lngField() })
  .nullable();

export const compSelectionSchema = z
  .strictObject({
    pin: valuationPinField,
    saleIds: z
      .array(idField)
      .max(MAX_CHOSEN_SALES)
      .refine(allDistinct)
      .nullable(),
    ownSales: z.array(checkYearBuilt(ownSaleSchema)).max(MAX_OWN_SALES),
  })
  .default(DEFAULT_COMP_SELECTION);

export const buildSubject = (content, pin) => ({
  lat: content.lat,
  lng: content.lng,
  ...pin,
  pinPlaced: content.pinPlaced || pin !== null,
  propertyType: content.propertyType,
  sqft: content.sqft,
  beds: content.beds,
  baths: content.baths,
  yearBuilt: content.yearBuilt,
  lotSqft: content.lotSqft,
});

/**
 * What the server stores for one round and pin. With a CompSelection it gives a Valuation.
 * @typedef {object} RoundEstimate
 * @property {object} subject
 * @property {string} today
 * @property {?{ value: number, low: number, high: number }} estimate
 * @property {string[]} suggestedIds The estimate's own comps.
 * @property {import("./adjusting.js").AdjustedSale[]} candidates The most alike first.
 * @property {number[]} rates
 */

/**
 * `retainedIds` names sales that stay candidates however they rank.
 * @returns {RoundEstimate}
 */
export function buildRoundEstimate({
  subject,
  sales,
  today,
  retainedIds = [],
}) {
  const { estimate, rates, adjustedSales } = analyzeSales({
    subject,
    sales,
    today,
  });
  return {
    subject,
    today,
    estimate: estimate && {
      value: estimate.value,
      low: estimate.low,
      high: estimate.high,
    },
    suggestedIds: estimate?.comps.map(({ id }) => id) ?? [],
    candidates: adjustedSales.filter(
      ({ id }, index) => index < POOL_COUNT || retainedIds.includes(id),
    ),
    rates,
  };
}

function adjustOwnSale({ subject, today, rates }, ownSale, index) {
  const { miles, ...facts } = ownSale;
  const sale = { ...facts, id: `own-${index}`, lat: null, lng: null };
  const differences = subtractFeatures(
    readSubjectFeatures(subject, today),
    readFeatures(sale),
  );
  const similarity = calculateSimilarity(
    differences,
    miles,
    getToleranceMiles(subject),
  );
  return adjustSale({ sale, differences, miles, similarity }, rates);
}

/** The ids of the imported sales in use. A sale that is no longer stored drops out. */
export function listChosenIds({ candidates, suggestedIds }, { saleIds }) {
  const chosenIds = saleIds ?? suggestedIds;
  return candidates.map(({ id }) => id).filter((id) => chosenIds.includes(id));
}

/**
 * @param {RoundEstimate} roundEstimate
 * @param {CompSelection} selection
 * @returns {?import("./adjusting.js").Valuation} Each comp also has a `source`: "imported" or "reviewer".
 */
export function applyCompSelection(roundEstimate, selection) {
  const chosenIds = listChosenIds(roundEstimate, selection);
  return weighComps([
    ...roundEstimate.candidates
      .filter(({ id }) => chosenIds.includes(id))
      .map((sale) => ({ ...sale, source: "imported" })),
    ...selection.ownSales.map((ownSale, index) => ({
      ...adjustOwnSale(roundEstimate, ownSale, index),
      source: "reviewer",
    })),
  ]);
}

/**
 * The top quarter of the most alike sales, by adjusted price. Sales files don't record
 * condition, so a high price for the size and age is the best sign of a renovation.
 * Empty with too few sales.
 */
export function listRenovatedIds({ estimate, candidates }) {
  if (!estimate) return [];
  const maxPrice = estimate.high * MAX_RENOVATED_RATIO;
  const pool = candidates
    .filter(({ adjustedPrice }) => adjustedPrice <= maxPrice)
    .slice(0, RENOVATED_POOL_COUNT);
  if (pool.length < 2 * RENOVATED_COMP_COUNT) return [];
  return pool
    .sort((left, right) => right.adjustedPrice - left.adjustedPrice)
    .slice(0, RENOVATED_COMP_COUNT)
    .map(({ id }) => id);
}
