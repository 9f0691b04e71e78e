import { z } from "zod/v3";
import { repliesSchema } from "./advice/schema.js";
import {
  compSchema,
  DATED_RULES,
  DEAL_FIELDS,
  LAND_FACTS,
} from "./dealContent.js";
import { dayField, readLeniently, typed, typedDollars } from "./fields.js";
import {
  asTyped,
  readDollars,
  readQuantity,
  readSquareFeet,
  readZip,
} from "./typing.js";

const NUMBER_READERS = {
  beds: readQuantity("3", "beds"),
  baths: readQuantity("1.5", "baths"),
  sqft: readSquareFeet,
  yearBuilt: readQuantity("1968"),
  askingPrice: readDollars,
  arvEstimate: readDollars,
  repairEstimate: readDollars,
  monthlyRent: readDollars,
  contractPrice: readDollars,
};

const mapEntries = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, change(value, name)]),
  );

const TYPED_FIELDS = {
  ...DEAL_FIELDS,
  ...mapEntries(NUMBER_READERS, (read, name) => typed(read, DEAL_FIELDS[name])),
  zip: typed(readZip, DEAL_FIELDS.zip),
};

// What was typed for a house stays in the form, in case "Land" was a slip.
const TYPED_LAND_FIELDS = {
  ...TYPED_FIELDS,
  ...mapEntries({ ...LAND_FACTS, monthlyRent: null }, (value) =>
    z.unknown().transform(() => value),
  ),
};

const fieldsFor = (values) =>
  values.propertyType === "land" ? TYPED_LAND_FIELDS : TYPED_FIELDS;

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
  const fields = fieldsFor(values);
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
  const { photos, comps, documents, ...singles } = fieldsFor(values);
  return {
    ...readLeniently(singles, values),
    photos: values.photos,
    comps: values.comps,
    documents: values.documents,
  };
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
  miles: typed(readQuantity("0.4", "miles"), compSchema.shape.miles),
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
