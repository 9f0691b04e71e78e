import { z } from "zod/v3";
import { DEAL_FIELDS } from "../dealContent.js";
import { typedDollars } from "../fields.js";
import {
  buildDefaultRequest,
  carryGeneralText,
  draftItem,
  getDefaultVerdict,
} from "./compose.js";
import { listSuggestedReasons } from "./flags.js";
import { listRaisedItems } from "./history.js";
import { FIGURE_REASONS, REASONS } from "./reasons.js";
import { adviceSchema, RESOLVED, STILL_OPEN } from "./schema.js";

/**
 * @typedef {object} ItemEdits Only what the reviewer changed. The rest follows the figures and the deal.
 * @property {boolean} [isIncluded] For an earlier item, this is the verdict: true is still open.
 * @property {boolean} [mustFix]
 * @property {string} [note]
 * @property {?string} [target] A typed price, or a chosen day.
 * @property {?number} [standardTarget] The standard's price target when `target` was typed.
 * @property {string} [field]
 * @property {string[]} [shots]
 * @property {string[]} [photoKeys]
 */

/** `items` maps reasons to ItemEdits. */
export const BLANK_ADVICE_FORM = {
  items: {},
  text: "",
  praise: "",
  outlook: null,
};

/** `form` with `editsByReason` merged into its items. */
export function editAdviceItems(form, editsByReason) {
  const items = { ...form.items };
  for (const [reason, edits] of Object.entries(editsByReason)) {
    items[reason] = { ...items[reason], ...edits };
  }
  return { ...form, items };
}

/** The suggested reasons, less those that a reviewer has resolved although their flag stands. */
export function listUnwaivedSuggestions(form, context) {
  const raisedItems = listRaisedItems(context.earlierEvents);
  return listSuggestedReasons(context).filter((reason) => {
    const hasReason = (item) => item.reason === reason;
    if (context.earlierItems.some(hasReason))
      return form.items[reason]?.isIncluded !== false;
    // The figures may have changed since an earlier round's verdict.
    return FIGURE_REASONS.includes(reason) || !raisedItems.some(hasReason);
  });
}

const typedPriceField = typedDollars(DEAL_FIELDS.askingPrice.nullable());

/** The text of a price target typed by hand, or undefined once the figures have changed. */
export function getTypedPriceTarget(form, { pricing }) {
  const { target, standardTarget = pricing.target } = form.items.price ?? {};
  return standardTarget === pricing.target ? target : undefined;
}

/** A zod result, whose `data` is undefined if the reviewer has set no target. */
function parseTarget(reason, form, context) {
  if (reason !== "price") return { data: form.items[reason]?.target };
  const text = getTypedPriceTarget(form, context);
  return text === undefined ? {} : typedPriceField.safeParse(text);
}

function readItemEdits(reason, form, context) {
  const defaults = buildDefaultRequest(reason, context);
  const { data: target, error: targetError } = parseTarget(
    reason,
    form,
    context,
  );
  const edits = { ...form.items[reason], target };
  const request = Object.fromEntries(
    Object.entries(defaults).map(([name, defaultValue]) => [
      name,
      edits[name] === undefined ? defaultValue : edits[name],
    ]),
  );
  const { item, error } = draftItem(request, context);
  return { request, item, error: targetError?.issues[0].message ?? error };
}

/**
 * The advice form as it stands: the verdict on each earlier item, and each included
 * item as { request, item, error }.
 */
export function readAdviceForm(form, context) {
  const verdicts = Object.fromEntries(
    context.earlierItems.map((item) => {
      const isIncluded = form.items[item.reason]?.isIncluded;
      if (isIncluded === undefined)
        return [item.reason, getDefaultVerdict(item, context)];
      return [item.reason, isIncluded ? STILL_OPEN : RESOLVED];
    }),
  );
  const drafts = Object.keys(REASONS)
    .filter(
      (reason) =>
        form.items[reason]?.isIncluded || verdicts[reason] === STILL_OPEN,
    )
    .map((reason) => readItemEdits(reason, form, context));
  return {
    verdicts,
    drafts,
    unresolvedItems: context.earlierItems.filter(
      ({ reason }) => verdicts[reason] !== RESOLVED,
    ),
  };
}

/** Reads the advice form into { advice, verdicts }, as the server takes them. */
export const buildAdviceFormSchema = (context) =>
  z.any().transform((form, { addIssue }) => {
    const addError = (path, message) =>
      addIssue({ code: "custom", path, message });
    const { verdicts, drafts } = readAdviceForm(form, context);
    for (const { item, error } of drafts) {
      if (error) addError(["items", item.reason], error);
    }
    const { data: advice, error } = adviceSchema.safeParse({
      ...form,
      items: drafts.map(({ request }) => request),
      text: carryGeneralText({ text: form.text, verdicts }, context),
    });
    for (const { path, message } of error?.issues ?? []) {
      const [name, index, ...fieldPath] = path;
      addError(
        name === "items"
          ? [name, drafts[index].item.reason, ...fieldPath]
          : path,
        message,
      );
    }
    return { advice, verdicts };
  });
