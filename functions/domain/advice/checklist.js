import { MOST_DOCUMENTS } from "../accounts.js";
import { MOST_COMPS, MOST_PHOTOS } from "../dealContent.js";
import { DOCUMENT_KINDS } from "../vocabulary.js";
import { hasNewDocument, listNewDocuments } from "./documents.js";
import { needsBetterFigures } from "./priceReason.js";
import { GENERAL_REASON, REASONS } from "./reasons.js";

export const ITEM_STATES = {
  met: { label: "Met" },
  added: { label: "Added" },
  answered: { label: "Answered" },
  open: { label: "Open" },
};

/**
 * @typedef {import("./compose.js").AdviceItem & {
 *   state: keyof ITEM_STATES,
 *   reply: ?{ text: string, disagrees: boolean },
 *   shortfall: ?string,
 *   currentTarget: ?(number | string),
 * }} CheckedItem `shortfall` says why what was supplied doesn't count. `currentTarget`
 *   differs from `target` only for a date that has come too near.
 */

/** A reply alone fixes nothing. */
export const isItemFixed = ({ state }) => state === "met" || state === "added";

const getKindName = (kind) => DOCUMENT_KINDS[kind].label.toLowerCase();

/** Explains a new document that none of `requestedKinds` accounts for. */
function checkOtherDocuments(change, requestedKinds) {
  const { evidence, documentKind } = REASONS[change.item.reason];
  if (evidence?.field !== "documents") return null;
  const document = listNewDocuments(change).find(
    ({ kind }) => !requestedKinds.includes(kind),
  );
  if (!document) return null;
  return {
    shortfall: `${document.name} is labeled “${getKindName(document.kind)}”, and this needs a ${getKindName(documentKind)}.`,
  };
}

function checkChange(change, requestedKinds) {
  const { item, after } = change;
  if (item.reason === GENERAL_REASON) return {};
  const reason = REASONS[item.reason];
  const currentTarget = reason.getCurrentTarget?.(change) ?? item.target;
  const isTargetMet =
    currentTarget !== null &&
    after[reason.field] !== null &&
    reason.meetsTarget?.(after[reason.field], currentTarget);
  if (isTargetMet) return { currentTarget, state: "met" };
  if (hasNewDocument(change, reason.documentKind))
    return { currentTarget, state: "added" };
  return {
    currentTarget,
    ...(reason.checkEvidence?.(change) ??
      checkOtherDocuments(change, requestedKinds)),
  };
}

/**
 * Checks each item against `after`. `before` is the content that the items were about;
 * an item from another round brings its own.
 * @returns {CheckedItem[]}
 */
export function checkAdvice({
  items,
  before,
  after,
  replies = {},
  standard,
  today,
}) {
  const requestedKinds = items.map(
    ({ reason }) => REASONS[reason]?.documentKind,
  );
  return items.map((item) => {
    const reply = replies[item.reason] ?? null;
    const change = {
      item,
      before: item.before ?? before,
      after,
      reviewPolicy: standard,
      today,
    };
    return {
      ...item,
      reply,
      state: reply ? "answered" : "open",
      shortfall: null,
      ...checkChange(change, requestedKinds),
    };
  });
}

/** The evidence that can settle `item`, as { reason, label, field }. */
export function listEvidenceRequests(item, deal) {
  const reasons = needsBetterFigures(item) ? ["arv", "repairs"] : [item.reason];
  return reasons
    .filter((reason) => REASONS[reason]?.evidence)
    .filter((reason) => reason !== "repairs" || deal.propertyType !== "land")
    .map((reason) => ({
      reason,
      field: item.field,
      ...REASONS[reason].evidence,
    }));
}

const LIST_LIMITS = {
  documents: {
    maxLength: MOST_DOCUMENTS,
    text: `A deal holds ${MOST_DOCUMENTS} documents, and yours is full. Remove one that we didn’t ask for and attach this, or send it in a message.`,
  },
  photos: {
    maxLength: MOST_PHOTOS,
    text: `A deal holds ${MOST_PHOTOS} photos, and yours is full. Remove the least useful to make room.`,
  },
  comps: {
    maxLength: MOST_COMPS,
    text: `A deal holds ${MOST_COMPS} comps, and yours is full. Remove the weakest to make room.`,
  },
};

/** What to do when `deal` has no room for the evidence that `item` asks for, or null. */
export function describeFullList(item, deal) {
  const request = listEvidenceRequests(item, deal).find(
    ({ field }) =>
      field in LIST_LIMITS &&
      deal[field].length >= LIST_LIMITS[field].maxLength,
  );
  return request && !isItemFixed(item) ? LIST_LIMITS[request.field].text : null;
}
