import { dequal } from "dequal";
import { diffContent } from "./changes.js";
import {
  MAX_MESSAGE_DOCUMENTS,
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGE_PHOTOS,
} from "./conversation.js";
import { DEAL_FIELD_RULES } from "./dealFieldRules.js";
import { readDealForm } from "./dealForm.js";
import { formatDollars } from "./money.js";
import { DAY, formatDay } from "./time.js";
import { formatCount, groupDigits } from "./words.js";

/** A review draft expires this long after its deal's latest decision or its own last edit. */
export const REVIEW_DRAFT_TTL_MS = 90 * DAY;

/** Returns [label, text] for each field whose text can't be parsed, which a change list would show as "None". */
const listUnparsedFields = (values, content) =>
  Object.entries(DEAL_FIELD_RULES)
    .filter(([name]) => content[name] === null && values[name]?.trim?.())
    .map(([name, { comparison }]) => [comparison.label, values[name].trim()]);

const formatComp = ({ address, price, sqft, miles, soldOn }) =>
  `${address} (${formatDollars(price)}, ${groupDigits(sqft)} sq ft, ${miles} mi, ${formatDay(soldOn)})`;

/**
 * What the Deal Form's `editedValues` hold that `submittedValues` do not.
 * Returns { lines, photos, documents }, or null if there is nothing. The files are the added ones.
 */
export function describeUnsentEdits(submittedValues, editedValues) {
  // A pin that was not placed by hand only follows the ZIP code.
  const { lat, lng } = editedValues.pinPlaced ? editedValues : submittedValues;
  const content = readDealForm({ ...editedValues, lat, lng });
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
    changes.photosReordered && "Reordered the photos",
    changes.photosRelabeled.length > 0 &&
      `Relabeled ${formatCount(changes.photosRelabeled.length, "photo")}`,
    ...changes.documentsRemoved.map(({ name }) => `Removed ${name}`),
    ...changes.compsRemoved.map((comp) => `Removed comp: ${formatComp(comp)}`),
    ...changes.compsAdded.map((comp) => `Added comp: ${formatComp(comp)}`),
  ].filter(Boolean);

  const edits = {
    lines,
    photos: changes.photosAdded,
    documents: changes.documentsAdded,
  };
  return Object.values(edits).some(({ length }) => length > 0) ? edits : null;
}

const splitList = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );

/** Splits at whitespace, and within a word only if it exceeds `maxLength`. */
const splitText = (text, maxLength) =>
  text.match(
    new RegExp(`\\S[^]{0,${maxLength - 1}}(?!\\S)|\\S{${maxLength}}`, "g"),
  ) ?? [];

/** The result of `describeUnsentEdits` as the fewest messages that fit a conversation's limits. */
export function buildUnsentEditMessages({ lines, photos, documents }) {
  const texts = splitText(lines.join("\n"), MAX_MESSAGE_LENGTH);
  const photoLists = splitList(photos, MAX_MESSAGE_PHOTOS);
  const documentLists = splitList(documents, MAX_MESSAGE_DOCUMENTS);
  const length = Math.max(
    texts.length,
    photoLists.length,
    documentLists.length,
  );
  return Array.from({ length }, (_, index) => ({
    topic: "Edits that missed the submission",
    text: texts[index] ?? "",
    photoKeys: (photoLists[index] ?? []).map(({ key }) => key),
    documents: (documentLists[index] ?? []).map(({ key, name }) => ({
      key,
      name,
    })),
  }));
}
