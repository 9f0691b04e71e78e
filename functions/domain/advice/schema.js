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
import { GENERAL_REASON, REASONS } from "./reasons.js";

export const MIN_ADVICE_LENGTH = 20;

export const getAdviceLength = (text) =>
  [...tidyLine(removeInvisibleCharacters(text))].length;

/** The targets that a reviewer can set. Every other target is one of their figures. */
const TARGET_FIELDS = { price: DEAL_FIELDS.askingPrice, time: dayField };

/**
 * @typedef {object} ItemRequest What a reviewer chooses about an item. The domain drafts the rest.
 * @property {string} reason A key of REASONS.
 * @property {boolean} mustFix
 * @property {string} note The reviewer's own words, for one round.
 * @property {?(number | string)} target Null for the drafted target.
 * @property {?string} field The Deal Form field that the item is about.
 * @property {string[]} shots The shots to add.
 * @property {string[]} photoKeys The photos to replace.
 */
const buildItemRequestSchema = (reason) =>
  z.strictObject({
    reason: z.literal(reason),
    mustFix: z.boolean().default(true),
    note: paragraphsField(2000).default(""),
    target: (TARGET_FIELDS[reason]?.nullable() ?? z.null()).default(null),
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
        z.discriminatedUnion(
          "reason",
          Object.keys(REASONS).map(buildItemRequestSchema),
        ),
      )
      .refine((items) => allDistinct(items.map(({ reason }) => reason)))
      .default([]),
    text: paragraphsField(4000).default(""),
    praise: paragraphsField(500).default(""),
    outlook: keyOf(OUTLOOKS).nullable().default(null),
  })
  .refine(
    ({ items, text }) =>
      items.length > 0 || getAdviceLength(text) >= MIN_ADVICE_LENGTH,
    {
      path: ["text"],
      message: `Advice must be at least ${MIN_ADVICE_LENGTH} characters.`,
    },
  );

/** The reviewer's own figures; null where they have set none. */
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

const reasonKey = z.enum([GENERAL_REASON, ...Object.keys(REASONS)]);

export const repliesSchema = z.record(reasonKey, replySchema).default({});

export const RESOLVED = "confirmed";
export const STILL_OPEN = "reopened";
/** Something changed that only a reviewer can judge, and none has. The item is neither asked for again nor dropped. */
export const UNCHECKED = "unchecked";

export const VERDICTS = {
  [RESOLVED]: { label: "Resolved" },
  [STILL_OPEN]: { label: "Still open" },
  [UNCHECKED]: { label: "Not checked yet" },
};

/** What the reviewer made of each earlier item, by reason. */
export const verdictsSchema = z.record(reasonKey, keyOf(VERDICTS)).default({});
