import { DEAL_FIELDS } from "./dealContent.js";
import { formatDollars } from "./money.js";
import { formatDay } from "./time.js";
import { OCCUPANCIES, PROPERTY_TYPES } from "./vocabulary.js";
import { groupDigits } from "./words.js";

/**
 * @typedef {object} DealFieldRule
 * @property {"public" | "private"} audience Buyers read public fields of a live deal.
 *   Only the owner and reviewers read private ones.
 * @property {string} step The Deal Form step that edits the field.
 * @property {"keep" | "clear" | "byItem"} erasure When the owner's account is deleted, "clear" resets
 *   the field to its default. dealErasure.js decides each file of a "byItem" list.
 * @property {{ label: string, format: (value: any) => string } | "byItem"} comparison
 *   The field's row in the change list. Fields with the same label share a row.
 *   `diffContent` compares a "byItem" list itself.
 */

const compareAs = (label, format = String) => ({ label, format });

const formatDegrees = (degrees) => degrees.toFixed(5);
const formatPropertyType = (type) => PROPERTY_TYPES[type].label;
const formatOccupancy = (occupancy) => OCCUPANCIES[occupancy].label;
const formatPinAccuracy = (pinPlaced) =>
  pinPlaced ? "Placed by hand" : "Center of the ZIP code";

/**
 * One rule for each of DEAL_FIELDS, in the order of the form.
 * @type {Record<string, DealFieldRule>}
 */
// prettier-ignore
export const DEAL_FIELD_RULES = {
  address:        { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Address") },
  city:           { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Address") },
  state:          { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Address") },
  zip:            { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Address") },
  lat:            { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Pin", formatDegrees) },
  lng:            { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Pin", formatDegrees) },
  pinPlaced:      { audience: "public",  step: "place",    erasure: "keep",  comparison: compareAs("Pin accuracy", formatPinAccuracy) },
  propertyType:   { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Property type", formatPropertyType) },
  beds:           { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Beds") },
  baths:          { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Baths") },
  sqft:           { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Square feet", groupDigits) },
  yearBuilt:      { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Year built") },
  lotSqft:        { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Lot size", groupDigits) },
  occupancy:      { audience: "public",  step: "property", erasure: "keep",  comparison: compareAs("Occupancy", formatOccupancy) },
  notes:          { audience: "public",  step: "property", erasure: "clear", comparison: compareAs("Notes") },
  askingPrice:    { audience: "public",  step: "numbers",  erasure: "keep",  comparison: compareAs("Asking price", formatDollars) },
  arvEstimate:    { audience: "public",  step: "numbers",  erasure: "keep",  comparison: compareAs("After-repair value", formatDollars) },
  repairEstimate: { audience: "public",  step: "numbers",  erasure: "keep",  comparison: compareAs("Repairs", formatDollars) },
  contractPrice:  { audience: "private", step: "numbers",  erasure: "keep",  comparison: compareAs("Contract price", formatDollars) },
  closingDate:    { audience: "public",  step: "numbers",  erasure: "keep",  comparison: compareAs("Closing date", formatDay) },
  monthlyRent:    { audience: "public",  step: "numbers",  erasure: "keep",  comparison: compareAs("Monthly rent", formatDollars) },
  photos:         { audience: "public",  step: "photos",   erasure: "byItem", comparison: "byItem" },
  documents:      { audience: "private", step: "evidence", erasure: "clear", comparison: "byItem" },
  comps:          { audience: "private", step: "evidence", erasure: "keep",  comparison: "byItem" },
  accessNote:     { audience: "private", step: "evidence", erasure: "clear", comparison: compareAs("Access note") },
};

/** The names of the fields whose rule satisfies `predicate`, in the order of the form. */
export const listDealFields = (predicate) =>
  Object.keys(DEAL_FIELD_RULES).filter((name) =>
    predicate(DEAL_FIELD_RULES[name]),
  );

const pickDealFields = (values, predicate) =>
  Object.fromEntries(
    listDealFields(predicate)
      .filter((name) => name in values)
      .map((name) => [name, values[name]]),
  );

const isPublic = ({ audience }) => audience === "public";

/** The default of each optional field. */
export const CONTENT_DEFAULTS = Object.fromEntries(
  Object.entries(DEAL_FIELDS)
    .filter(([, field]) => field.isOptional())
    .map(([name, field]) => [name, field.parse(undefined) ?? null]),
);

export const PUBLIC_CONTENT_DEFAULTS = pickDealFields(
  CONTENT_DEFAULTS,
  isPublic,
);

/** The values that account deletion writes over each submission's content. */
export const ERASED_CONTENT = pickDealFields(
  CONTENT_DEFAULTS,
  ({ erasure }) => erasure === "clear",
);

export const ERASED_PUBLIC_CONTENT = pickDealFields(ERASED_CONTENT, isPublic);

/**
 * The fields of `content` that are declared public, as the deal document stores them.
 * @param {import("./typedefs.js").DealContent} content
 */
export function getPublicFields(content) {
  const { photos, ...fields } = pickDealFields(content, isPublic);
  return {
    ...fields,
    photoKeys: photos.map(({ key }) => key),
    photoShots: photos.map(({ shot }) => shot),
  };
}
