import { z } from "zod/v3";
import { MOST_DOCUMENTS } from "./accounts.js";
import {
  allDistinct,
  dayField,
  dollarsField,
  keyOf,
  latField,
  LEAST_PRICE,
  lineField,
  lngField,
  MOST_PRICE,
  MOST_VALUE,
  paragraphsField,
} from "./fields.js";
import { mediaKeyField } from "./media.js";
import { spread } from "./money.js";
import { describeUncoveredArea, findState } from "./states.js";
import { SQUARE_FEET_PER_ACRE } from "./typing.js";
import {
  DOCUMENT_KINDS,
  OCCUPANCIES,
  PROPERTY_TYPES,
  SHOTS,
} from "./vocabulary.js";
import { formatList } from "./words.js";

export const LEAST_PHOTOS = 3;
export const MOST_PHOTOS = 30;
export const MOST_COMPS = 5;

const NO_POSITION =
  "Choose a city or ZIP from the list, or place the pin by hand.";

const ranged = (whenMissing, least, most, whenOutside) =>
  z
    .number({ message: whenMissing })
    .min(least, whenOutside)
    .max(most, whenOutside);

const MAX_SQFT = 100_000;
const MAX_ACRES = Math.floor((MAX_SQFT * 100) / SQUARE_FEET_PER_ACRE) / 100;

const createSqftField = (rangeMessage) =>
  ranged("Enter the square feet.", 100, MAX_SQFT, rangeMessage).int(
    "Use whole square feet.",
  );

const sqft = createSqftField("Enter 100 to 100,000 square feet.");

export const landSqftField = createSqftField(
  `Enter 100 to 100,000 square feet, which is ${MAX_ACRES} acres.`,
);

const stateField = z.string().transform((text, context) => {
  const state = findState(text);
  if (state?.isCovered) return state.code;
  context.addIssue({
    code: "custom",
    message: describeUncoveredArea(text) ?? "Enter a US state, like OH.",
  });
  return z.NEVER;
});

/** Listings write 1.75 for a bath with no tub, and 2.1 for two full baths and one half bath. */
function describeHalfSteps(baths) {
  const candidates = [Math.floor(baths * 2) / 2, Math.ceil(baths * 2) / 2];
  if (String(baths).endsWith(".2")) candidates.push(Math.ceil(baths));
  return `Baths go in steps of 0.5. Enter ${formatList(candidates, "or")}.`;
}

export const compSchema = z.strictObject({
  address: lineField(120, "Enter the address."),
  price: dollarsField("the sale price", LEAST_PRICE, MOST_VALUE),
  sqft,
  miles: ranged("Enter the distance.", 0, 100, "Enter 0 to 100 miles."),
  soldOn: dayField,
});

/** Every field of a house. Each also needs an entry in DEAL_FIELD_RULES. */
export const DEAL_FIELDS = {
  address: lineField(120, "Enter the street address."),
  city: lineField(60, "Enter the city."),
  state: stateField,
  zip: z.string({ message: "Enter the ZIP code." }).regex(/^\d{5}$/),
  lat: latField(NO_POSITION),
  lng: lngField(NO_POSITION),
  pinPlaced: z.boolean().default(false),
  propertyType: keyOf(PROPERTY_TYPES, "Choose the property type."),
  beds: ranged("Enter the beds.", 0, 50, "Enter 0 to 50 beds.").int(
    "Use a whole number of beds.",
  ),
  baths: ranged("Enter the baths.", 0, 50, "Enter 0 to 50 baths.").refine(
    (baths) => Number.isInteger(baths * 2),
    (baths) => ({ message: describeHalfSteps(baths) }),
  ),
  sqft,
  lotSqft: ranged(
    "Enter the lot size.",
    100,
    50_000_000,
    "Enter 100 to 50,000,000 square feet.",
  )
    .int("Use whole square feet.")
    .nullable()
    .default(null),
  yearBuilt: ranged(
    "Enter the year built.",
    1800,
    9999,
    "Enter a four-digit year, from 1800 on.",
  ).int("Enter a four-digit year, from 1800 on."),
  occupancy: keyOf(OCCUPANCIES, "Choose vacant or occupied."),
  askingPrice: dollarsField("the asking price", LEAST_PRICE, MOST_PRICE),
  arvEstimate: dollarsField("the after-repair value", LEAST_PRICE, MOST_VALUE),
  repairEstimate: dollarsField("the estimated repairs, or 0", 0, MOST_PRICE),
  notes: paragraphsField(2000).default(""),
  photos: z
    .array(
      z.strictObject({
        key: mediaKeyField("photo"),
        shot: keyOf(SHOTS).nullable().default(null),
      }),
    )
    .min(LEAST_PHOTOS, `Add at least ${LEAST_PHOTOS} photos.`)
    .max(MOST_PHOTOS, `A deal holds up to ${MOST_PHOTOS} photos.`)
    .refine((photos) => allDistinct(photos.map(({ key }) => key))),
  closingDate: dayField.nullable().default(null),
  monthlyRent: dollarsField("the monthly rent", 1, 1_000_000)
    .nullable()
    .default(null),

  contractPrice: dollarsField("the contract price", 1, MOST_PRICE)
    .nullable()
    .default(null),
  accessNote: paragraphsField(500).default(""),
  comps: z.array(compSchema).max(MOST_COMPS).default([]),
  documents: z
    .array(
      z.strictObject({
        key: mediaKeyField("paper"),
        name: lineField(255),
        kind: keyOf(DOCUMENT_KINDS),
      }),
    )
    .max(MOST_DOCUMENTS, `Attach up to ${MOST_DOCUMENTS} documents.`)
    .refine((documents) => allDistinct(documents.map(({ key }) => key)))
    .default([]),
};

/** Land stores no rooms as 0, since a range filter drops a document that lacks the field. Its `sqft` is the lot. */
export const LAND_FACTS = { beds: 0, baths: 0, yearBuilt: null, lotSqft: null };

export const dealContentSchema = z.discriminatedUnion("propertyType", [
  z.strictObject({
    ...DEAL_FIELDS,
    propertyType: DEAL_FIELDS.propertyType.exclude(["land"]),
  }),
  z.strictObject({
    ...DEAL_FIELDS,
    propertyType: z.literal("land"),
    ...Object.fromEntries(
      Object.entries(LAND_FACTS).map(([name, value]) => [
        name,
        z.literal(value).default(value),
      ]),
    ),
  }),
]);

/** The rules that depend on the date: each gives a message, or false when the value is fine. */
export const DATED_RULES = {
  yearBuilt: (year, today) =>
    year > Number(today.slice(0, 4)) &&
    "The year built can’t be in the future.",
  closingDate: (day, today) =>
    Boolean(day) &&
    day < today &&
    "This closing date has passed. Choose today or later.",
  comps: (comps, today) =>
    comps.some(({ soldOn }) => soldOn > today) &&
    "A comp can’t have sold in the future.",
};

export const photosOf = (deal) =>
  deal.photoKeys.map((key, at) => ({ key, shot: deal.photoShots[at] }));

/** On the assessed figures once a report exists, and the wholesaler's until then. */
export const dealSpread = (deal) =>
  spread({
    arv: deal.assessedArv ?? deal.arvEstimate,
    askingPrice: deal.askingPrice,
    repairs: deal.totalRepairs ?? deal.repairEstimate,
  });
