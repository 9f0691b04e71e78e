import { z } from "zod/v3";
import { DEAL_FIELDS, MOST_PHOTOS } from "../dealContent.js";
import {
  allDistinct,
  dayField,
  keyOf,
  paragraphsField,
  typedDollars,
} from "../fields.js";
import { mediaKeyField } from "../media.js";
import { FACTS, OUTLOOKS, SHOTS } from "../vocabulary.js";
import { removeInvisibleCharacters, tidyLine } from "../words.js";
import { REASONS } from "./reasons.js";

export const LEAST_ADVICE_LENGTH = 20;

const TOO_SHORT = `Advice must be at least ${LEAST_ADVICE_LENGTH} characters.`;

export const getAdviceLength = (text) =>
  [...tidyLine(removeInvisibleCharacters(text))].length;

const longEnough = (text) => getAdviceLength(text) >= LEAST_ADVICE_LENGTH;

/** A target obeys the rules of the field it is for, so applying one always gives a valid deal. */
export function targetField(reason) {
  const { targetKind, field } = REASONS[reason];
  if (!targetKind) return z.null().default(null);
  return targetKind === "day" ? dayField : DEAL_FIELDS[field].nullable();
}

const itemSchema = (reason) =>
  z.strictObject({
    reason: z.literal(reason),
    mustFix: z.boolean(),
    text: paragraphsField(2000).refine(longEnough, TOO_SHORT),
    target: targetField(reason),
    field: (REASONS[reason].field in FACTS
      ? keyOf(FACTS)
      : z.literal(REASONS[reason].field)
    ).default(REASONS[reason].field),
    shots: z.array(keyOf(SHOTS)).refine(allDistinct).default([]),
    photoKeys: z
      .array(mediaKeyField("photo"))
      .max(MOST_PHOTOS)
      .refine(allDistinct)
      .default([]),
  });

export const adviceSchema = z
  .strictObject({
    items: z
      .array(
        z.discriminatedUnion("reason", Object.keys(REASONS).map(itemSchema)),
      )
      .refine((items) => allDistinct(items.map(({ reason }) => reason)))
      .default([]),
    text: paragraphsField(4000).default(""),
    praise: paragraphsField(500).default(""),
    outlook: keyOf(OUTLOOKS).nullable().default(null),
  })
  .refine(({ items, text }) => items.length > 0 || longEnough(text), {
    path: ["text"],
    message: TOO_SHORT,
  });

/** The reviewer's own figures; null where they let the wholesaler's stand. */
export const figuresSchema = z.strictObject({
  arv: DEAL_FIELDS.arvEstimate.nullable(),
  repairs: DEAL_FIELDS.repairEstimate.nullable(),
});

export const figuresFormSchema = z.object({
  arv: typedDollars(figuresSchema.shape.arv),
  repairs: typedDollars(figuresSchema.shape.repairs),
});

export const replySchema = z.strictObject({
  text: paragraphsField(1000, "Write your reply."),
  disagrees: z.boolean(),
});

/** The key of a reply to the reviewer's free text. Other replies are keyed by reason. */
export const GENERAL_REPLY = "general";

export const repliesSchema = z
  .record(z.enum([GENERAL_REPLY, ...Object.keys(REASONS)]), replySchema)
  .default({});

/** What the reviewer made of each item from the round before. */
export const verdictsSchema = z
  .record(keyOf(REASONS), z.enum(["confirmed", "reopened"]))
  .default({});
