import { z } from "zod/v3";
import { applicationSchema, FUNDS_TYPES } from "./accounts.js";
import { subtractFiles } from "./changes.js";
import { typedDollars } from "./fields.js";
import { formatDollars } from "./money.js";
import { asTyped } from "./typing.js";

export const BLANK_APPLICATION_FORM = {
  fundsType: null,
  maxPurchase: "",
  markets: [],
  marketQuery: "",
  documents: [],
};

const maxPurchaseField = typedDollars(applicationSchema.shape.maxPurchase);

export const applicationFormSchema = applicationSchema
  .extend({
    maxPurchase: maxPurchaseField,
    marketQuery: z
      .string()
      .trim()
      .max(0, "Choose this market from the list, or clear it.")
      .optional(),
  })
  .transform(({ marketQuery, ...application }) => application);

export const listApplicationDocuments = ({ documentKeys, documentNames }) =>
  documentKeys.map((key, index) => ({ key, name: documentNames[index] }));

export const buildApplicationForm = (application) => ({
  ...BLANK_APPLICATION_FORM,
  fundsType: application.fundsType,
  maxPurchase: asTyped(application.maxPurchase),
  markets: application.marketPlaces,
  documents: listApplicationDocuments(application),
});

/** An amount that can't be parsed is given as typed. */
function listFieldLines({ fundsType, maxPurchase, markets }) {
  const dollars = maxPurchaseField.safeParse(maxPurchase).data;
  const textByLabel = {
    "Proof of funds": FUNDS_TYPES[fundsType]?.label,
    "Most you can spend": dollars ? formatDollars(dollars) : maxPurchase.trim(),
    Markets: markets.map(({ name }) => name).join("; "),
  };
  return Object.entries(textByLabel).map(
    ([label, text]) => `${label}: ${text || "None"}`,
  );
}

/** As `describeUnsentEdits`, for the values of an application form. */
export function describeUnsentApplicationEdits(submittedValues, editedValues) {
  const submittedLines = listFieldLines(submittedValues);
  const lines = [
    ...listFieldLines(editedValues).filter(
      (line) => !submittedLines.includes(line),
    ),
    ...subtractFiles(submittedValues.documents, editedValues.documents).map(
      ({ name }) => `Removed ${name}`,
    ),
  ];
  const documents = subtractFiles(
    editedValues.documents,
    submittedValues.documents,
  );
  return lines.length + documents.length > 0
    ? { lines, photos: [], documents }
    : null;
}
