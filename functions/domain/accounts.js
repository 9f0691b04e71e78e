import isEmail from "validator/lib/isEmail.js";
import { z } from "zod/v3";
import {
  allDistinct,
  dollarsField,
  keyOf,
  latField,
  LEAST_PRICE,
  lineField,
  lngField,
  MOST_VALUE,
  paragraphsField,
  createInputSchema,
} from "./fields.js";
import { mediaKeyField } from "./media.js";
import { readPhone } from "./typing.js";
import { removeInvisibleCharacters } from "./words.js";

export const ROLES = {
  wholesaler: { label: "Wholesaler" },
  buyer: { label: "Buyer" },
  reviewer: { label: "Reviewer" },
};

export const FUNDS_TYPES = {
  cash: { label: "Cash" },
  lender: { label: "Lender letter" },
};

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;
export const MAX_ACCOUNTS_PER_LOOKUP = 20;
export const MOST_MARKETS = 10;
export const MOST_DOCUMENTS = 5;

export const isActive = (user) =>
  Boolean(user) && !user.deletedAt && !user.suspendedAt;

export const isApprovedBuyer = (user) =>
  isActive(user) && user.role === "buyer" && user.buyerStatus === "approved";

const NOT_AN_EMAIL = "Enter one email address, like you@example.com.";

// A phone's keyboard replaces a typed apostrophe with a curly one.
const normalizeEmail = (text) =>
  removeInvisibleCharacters(text).replace(/[‘’ʼ]/g, "'").trim().toLowerCase();

/** Excludes quoted and non-ASCII addresses, which Firebase Auth or an SMTP server may refuse. */
const isDeliverableEmail = (email) => /^[!#-~]+$/.test(email) && isEmail(email);

export const emailSchema = z.strictObject({
  email: z
    .string()
    .transform(normalizeEmail)
    .refine(isDeliverableEmail, NOT_AN_EMAIL),
});

export const codeSchema = emailSchema.extend({
  code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
});

export const contactSchema = z.strictObject({
  name: lineField(80, "Enter your name.").refine(
    (name) => /\p{L}/u.test(name),
    "Enter your name.",
  ),
  phone: createInputSchema(
    readPhone,
    z.string({ message: "Enter your phone number." }),
  ),
});

export const registrationSchema = contactSchema.extend({
  role: z.enum(["wholesaler", "buyer"]),
});

export const applicationSchema = z.strictObject({
  fundsType: keyOf(FUNDS_TYPES, "Choose how you’ll pay."),
  maxPurchase: dollarsField("the most you can spend", LEAST_PRICE, MOST_VALUE),
  markets: z
    .array(
      z.strictObject({
        name: lineField(80, "Name the market."),
        lat: latField(),
        lng: lngField(),
      }),
    )
    .min(1, "Add at least one market.")
    .max(MOST_MARKETS, `Choose up to ${MOST_MARKETS} markets.`),
  documents: z
    .array(
      z.strictObject({ key: mediaKeyField("funds"), name: lineField(255) }),
    )
    .min(1, "Add your proof of funds.")
    .max(MOST_DOCUMENTS, `Add up to ${MOST_DOCUMENTS} documents.`)
    .refine((documents) => allDistinct(documents.map(({ key }) => key))),
});

/** Why a reviewer denied a buyer or cancelled a showing. */
export const explanationSchema = z.strictObject({
  explanation: paragraphsField(500, "Give a reason. The buyer will read it."),
});
