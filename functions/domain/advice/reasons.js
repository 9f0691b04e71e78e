import { OUTLOOKS } from "../vocabulary.js";
import { arv } from "./arvReason.js";
import {
  access,
  contract,
  duplicate,
  market,
  title,
} from "./contractReasons.js";
import { repairs, risk } from "./conditionReasons.js";
import { facts } from "./factsReason.js";
import { photos } from "./photosReason.js";
import { price } from "./priceReason.js";
import { time } from "./timeReason.js";

export { listArvDoubts } from "./arvReason.js";
export { findMissingShots, findPendingShots } from "./photosReason.js";
export { describeClosing, getMinClosingDate } from "./timeReason.js";

/**
 * @typedef {import("./context.js").ReviewContext} ReviewContext
 *
 * @typedef {object} ItemChange What a wholesaler did about one item.
 * @property {import("./compose.js").AdviceItem} item
 * @property {object} before The content that the item was about.
 * @property {object} after The content now. In a working copy, an unreadable field is null.
 * @property {object} reviewPolicy
 * @property {string} today
 *
 * @typedef {object} Reason
 * @property {string} label Its name for reviewers.
 * @property {?string} field The Deal Form field that it is about.
 * @property {number} severity Of its flag: 3 can end the deal, 2 holds it up, 1 is quick to supply.
 * @property {(context: ReviewContext) => ?string} getFlag A short finding when the reason is suggested.
 * @property {(item: object) => string} getTitle The wholesaler's to-do.
 * @property {(item: object, context: ReviewContext) => string} draftText
 * @property {(context: ReviewContext, earlierItem?: object) => object} [getDefaults] Initial fields of its ItemRequest.
 * @property {(request: object, context: ReviewContext) => object} [deriveFields] The target and other computed fields.
 * @property {(item: object, context: ReviewContext) => ?string} [findError] Why the item would be untrue.
 * @property {(item: object) => string} [getOutlook] For more than a quick fix.
 * @property {(value: any, target: any) => boolean} [meetsTarget]
 * @property {(change: ItemChange) => any} [getCurrentTarget] For a target that moves with the date.
 * @property {(change: ItemChange) => ?{ state?: "met" | "added", shortfall?: string, text?: string }} [checkEvidence]
 * @property {string} [documentKind] A new document of this kind makes the item "added".
 * @property {{ label: string, field?: string }} [evidence] The button that opens the form where evidence goes.
 */

/** @type {Record<string, Reason>} */
export const REASONS = {
  price,
  arv,
  repairs,
  photos,
  risk,
  facts,
  contract,
  duplicate,
  time,
  access,
  title,
  market,
};

/** The reasons whose targets rest on the reviewer's figures. */
export const FIGURE_REASONS = ["price", "arv", "repairs"];

/** The reason under which free-text advice is tracked, replied to and resolved. */
export const GENERAL_REASON = "general";

export const getItemTitle = (item) =>
  item.reason === GENERAL_REASON
    ? "Written advice"
    : REASONS[item.reason].getTitle(item);

/** The hardest outlook of `items`, and any harder. */
export function listAllowedOutlooks(items) {
  const outlooks = Object.keys(OUTLOOKS);
  const indexes = items.map((item) =>
    outlooks.indexOf(REASONS[item.reason].getOutlook?.(item)),
  );
  return outlooks.slice(Math.max(0, ...indexes));
}

/** Null for free text alone, unless the reviewer chose an outlook. */
export function resolveOutlook(chosenOutlook, items) {
  const allowedOutlooks = listAllowedOutlooks(items);
  if (allowedOutlooks.includes(chosenOutlook)) return chosenOutlook;
  return items.length > 0 ? allowedOutlooks[0] : null;
}
