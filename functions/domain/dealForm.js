import { z } from "zod/v3";
import { repliesSchema } from "./advice/schema.js";
import {
  compSchema,
  DATED_RULES,
  DEAL_FIELDS,
  LAND_FACTS,
  landSqftField,
  LEAST_PHOTOS,
} from "./dealContent.js";
import { listDealFields } from "./dealFieldRules.js";
import {
  dayField,
  readLeniently,
  createInputSchema,
  typedDollars,
} from "./fields.js";
import {
  asTyped,
  readDollars,
  readLotSize,
  readMonthlyRent,
  readQuantity,
  readSquareFeet,
  readZip,
  splitBedsAndBaths,
} from "./typing.js";
import { formatCount, formatList } from "./words.js";

const NUMBER_READERS = {
  beds: readQuantity("3", "beds"),
  baths: readQuantity("1.5", "baths"),
  sqft: readSquareFeet,
  lotSqft: readLotSize,
  yearBuilt: readQuantity("1968"),
  askingPrice: readDollars,
  arvEstimate: readDollars,
  repairEstimate: readDollars,
  monthlyRent: readMonthlyRent,
  contractPrice: readDollars,
};

const mapEntries = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, change(value, name)]),
  );

const TYPED_FIELDS = {
  ...DEAL_FIELDS,
  ...mapEntries(NUMBER_READERS, (read, name) =>
    createInputSchema(read, DEAL_FIELDS[name]),
  ),
  zip: createInputSchema(readZip, DEAL_FIELDS.zip),
};

// What was typed for a house stays in the form, in case "Land" was a slip.
const TYPED_LAND_FIELDS = {
  ...TYPED_FIELDS,
  sqft: createInputSchema(readLotSize, landSqftField),
  ...mapEntries({ ...LAND_FACTS, monthlyRent: null }, (value) =>
    z.unknown().transform(() => value),
  ),
};

/** The schema of each field. Beds written as "3/2" give the baths too. */
function getFieldSchemas(values) {
  if (values.propertyType === "land") return TYPED_LAND_FIELDS;
  const rooms = splitBedsAndBaths(values.beds);
  if (!rooms) return TYPED_FIELDS;
  return {
    ...TYPED_FIELDS,
    beds: z.preprocess(() => rooms.beds, TYPED_FIELDS.beds),
    baths: z.preprocess(
      (text) => text.trim() || rooms.baths,
      TYPED_FIELDS.baths,
    ),
  };
}

export const BLANK_DEAL_FORM = {
  ...mapEntries(DEAL_FIELDS, () => ""),
  lat: null,
  lng: null,
  pinPlaced: false,
  propertyType: null,
  occupancy: null,
  closingDate: null,
  photos: [],
  comps: [],
  documents: [],
  replies: {},
};

/** Reads the form into { content, replies }, as the server takes them. */
export function dealFormSchema(values, today) {
  const fields = getFieldSchemas(values);
  const dated = mapEntries(DATED_RULES, (rule, name) =>
    fields[name].superRefine((value, context) => {
      const message = rule(value, today);
      if (message) context.addIssue({ code: "custom", message });
    }),
  );
  return z
    .object({ ...fields, ...dated, replies: repliesSchema })
    .transform(({ replies, ...content }) => ({ content, replies }));
}

/** The form as deal content so far: a field that is blank or wrong is null. */
export function readDealForm(values) {
  const { photos, comps, documents, ...singles } = getFieldSchemas(values);
  return {
    ...readLeniently(singles, values),
    photos: values.photos,
    comps: values.comps,
    documents: values.documents,
  };
}

const REQUIRED_FIELD_LABELS = {
  address: "street address",
  city: "city",
  state: "state",
  zip: "ZIP code",
  lat: "map pin",
  propertyType: "property type",
  beds: "beds",
  baths: "baths",
  sqft: "square feet",
  yearBuilt: "year built",
  occupancy: "occupancy",
  askingPrice: "asking price",
  arvEstimate: "after-repair value",
  repairEstimate: "repairs",
};

/** Names the required fields of a form step that are blank or invalid. Null when there are none. */
export function describeMissingFields(values, step) {
  const schemas = getFieldSchemas(values);
  const isValid = (name) => schemas[name].safeParse(values[name]).success;
  const labels = listDealFields((rule) => rule.step === step)
    .filter((name) => name in REQUIRED_FIELD_LABELS && !isValid(name))
    // A ZIP code brings its pin.
    .filter((name) => name !== "lat" || isValid("zip"))
    .map((name) => REQUIRED_FIELD_LABELS[name]);
  const missingPhotoCount = LEAST_PHOTOS - values.photos.length;
  if (step === "photos" && missingPhotoCount > 0)
    labels.push(formatCount(missingPhotoCount, "photo"));
  return labels.length > 0 ? `Still needed: ${formatList(labels)}.` : null;
}

export const dealToForm = (content) => ({
  ...BLANK_DEAL_FORM,
  ...content,
  ...mapEntries(NUMBER_READERS, (read, name) => asTyped(content[name])),
  yearBuilt: String(content.yearBuilt ?? ""),
});

export const compFormSchema = compSchema.extend({
  price: typedDollars(compSchema.shape.price),
  sqft: TYPED_FIELDS.sqft,
  miles: createInputSchema(
    readQuantity("0.4", "miles"),
    compSchema.shape.miles,
  ),
});

/** The two things that can change on a live deal. */
export const revisionFormSchema = (deal) =>
  z
    .object({
      askingPrice: TYPED_FIELDS.askingPrice,
      occupancy: TYPED_FIELDS.occupancy,
    })
    .refine(
      ({ askingPrice, occupancy }) =>
        askingPrice !== deal.askingPrice || occupancy !== deal.occupancy,
      {
        path: ["askingPrice"],
        message: "Change the price or the occupancy first.",
      },
    );

export const closingFormSchema = z.object({ closingDate: dayField });

/** A new price, with the one the seller has agreed to. It never leaves the wholesaler without a fee. */
export const repricingFormSchema = (needsSeller) =>
  z
    .object({
      askingPrice: TYPED_FIELDS.askingPrice,
      contractPrice: TYPED_FIELDS.contractPrice,
    })
    .refine(({ contractPrice }) => !needsSeller || contractPrice !== null, {
      path: ["contractPrice"],
      message: "Enter the price the seller has agreed to.",
    })
    .refine(
      ({ askingPrice, contractPrice }) => !(contractPrice >= askingPrice),
      {
        path: ["contractPrice"],
        message:
          "That leaves you no fee. The seller’s price has to be under your asking price.",
      },
    );
