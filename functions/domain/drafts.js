import { dequal } from "dequal";
import { diffContent } from "./changes.js";
import { DEAL_FIELD_RULES } from "./dealFieldRules.js";
import { readDealForm } from "./dealForm.js";
import { DAY } from "./time.js";
import { formatCount } from "./words.js";

/** A review draft expires this long after its deal's latest decision or its own last edit. */
export const REVIEW_DRAFT_TTL_MS = 90 * DAY;

/** Returns [label, text] for each field whose text can't be parsed, which a change list would show as "None". */
const listUnparsedFields = (values, content) =>
  Object.entries(DEAL_FIELD_RULES)
    .filter(([name]) => content[name] === null && values[name]?.trim?.())
    .map(([name, { comparison }]) => [comparison.label, values[name].trim()]);

/**
 * What the Deal Form's `editedValues` hold that `submittedValues` do not.
 * Returns { lines, photos, documents }, or null if there is nothing. The files are the added ones.
 */
export function describeUnsentEdits(submittedValues, editedValues) {
  const content = readDealForm(editedValues);
  const changes = diffContent(readDealForm(submittedValues), content);
  const textByLabel = new Map([
    ...changes.fields.map(({ label, to }) => [label, to]),
    ...listUnparsedFields(editedValues, content),
  ]);
  const newReplies = Object.entries(editedValues.replies).filter(
    ([reason, reply]) => !dequal(reply, submittedValues.replies[reason]),
  );
  const removedPhotoCount = changes.photosRemoved.length;
  const lines = [
    ...[...textByLabel].map(([label, text]) => `${label}: ${text}`),
    ...newReplies.map(([, { text }]) => `Reply to the advice: ${text}`),
    removedPhotoCount > 0 &&
      `Removed ${formatCount(removedPhotoCount, "photo")}`,
    changes.photosRearranged && "Reordered or relabeled the photos",
    ...changes.documentsRemoved.map(({ name }) => `Removed ${name}`),
  ].filter(Boolean);

  const edits = {
    lines,
    photos: changes.photosAdded,
    documents: changes.documentsAdded,
  };
  return Object.values(edits).some(({ length }) => length > 0) ? edits : null;
}
