import { z } from "zod/v3";
import { typedDollars } from "../fields.js";
import { formatDollars } from "../money.js";
import { leastDaysToClosing } from "../pricing.js";
import { demandAt } from "../search.js";
import { daysBetween, formatDay } from "../time.js";
import { asTyped } from "../typing.js";
import { OUTLOOKS } from "../vocabulary.js";
import { itemTitle, REASONS } from "./reasons.js";
import { adviceSchema, targetField } from "./schema.js";
import { findTextConflict } from "./textConflict.js";

// In a draft item, `text` and `target` are null until the reviewer edits them.
// Null follows the figures; what was typed is never rewritten.

export const draftItem = (reason, context) => ({
  reason,
  mustFix: true,
  text: null,
  target: null,
  field: REASONS[reason].field,
  shots: [],
  photoKeys: [],
  ...REASONS[reason].pointers?.(context),
});

/** Null for a date that no longer leaves enough days, so that it is drafted again. */
function getCarriedTarget({ target }, { deal, standard, today }) {
  if (target === null) return null;
  if (typeof target === "number") return asTyped(target);
  const requiredDays = leastDaysToClosing(standard, deal.occupancy);
  return daysBetween(today, target) >= requiredDays ? target : null;
}

/** An earlier round's item as a draft for this one, with the target it was given. */
export const buildCarriedItem = (item, context) => ({
  reason: item.reason,
  mustFix: item.mustFix,
  text: item.wasEdited ? item.text : null,
  target: getCarriedTarget(item, context),
  field: item.field,
  shots: item.shots.filter(
    (shot) => !context.deal.photos.some((photo) => photo.shot === shot),
  ),
  photoKeys: item.photoKeys,
});

export const formatTarget = (target) =>
  typeof target === "number" ? formatDollars(target) : formatDay(target);

/** Why a well-formed item still can't be sent about this deal, as { field, message }, or null. */
export function findItemProblem(item, deal) {
  const { field, meets } = REASONS[item.reason];
  if (
    item.target !== null &&
    deal[field] !== null &&
    meets(deal[field], item.target)
  ) {
    return {
      field: "target",
      message: `Their ${formatTarget(deal[field])} already meets this target. Change it, or your figures.`,
    };
  }
  const conflict = findTextConflict(item, deal);
  return conflict ? { field: "text", message: conflict } : null;
}

/** A draft item as it would be sent now, with its `problem`, if any. */
export function resolveItem(draft, context) {
  const reason = REASONS[draft.reason];
  const isTyped = reason.targetKind === "dollars" && draft.target !== null;
  const edited = isTyped
    ? typedDollars(targetField(draft.reason)).safeParse(draft.target)
    : { data: draft.target };
  const aimed = {
    ...draft,
    photoKeys: draft.photoKeys.filter((key) =>
      context.deal.photos.some((photo) => photo.key === key),
    ),
    target: edited.data ?? reason.target?.(context) ?? null,
  };
  const item = { ...aimed, text: draft.text ?? reason.draft(aimed, context) };
  const problem = edited.error
    ? { field: "target", message: edited.error.issues[0].message }
    : findItemProblem(item, context.deal);
  return { item, problem };
}

/** The hardest outlook among the must-fix items. Null for free text alone. */
export function suggestedOutlook(items, context) {
  if (items.length === 0) return null;
  const outlooks = items
    .filter(({ mustFix }) => mustFix)
    .map((item) => REASONS[item.reason].outlook?.(item, context));
  return (
    ["unlikely", "needs_seller"].find((outlook) =>
      outlooks.includes(outlook),
    ) ?? "quick_fix"
  );
}

export const BLANK_ADVICE_FORM = {
  items: [],
  text: "",
  praise: "",
  outlook: null,
};

/** The advice form with these draft items too, except for reasons it already has. */
export const appendItems = (values, drafts) => ({
  ...values,
  items: [
    ...values.items,
    ...drafts.filter(
      ({ reason }) => !values.items.some((item) => item.reason === reason),
    ),
  ],
});

/** Reads the advice form into advice as the server takes it. */
export const adviceFormSchema = (context) =>
  z
    .any()
    .transform((values, check) => {
      const items = values.items.map((draft, at) => {
        const { item, problem } = resolveItem(draft, context);
        if (problem)
          check.addIssue({
            code: "custom",
            path: ["items", at, problem.field],
            message: problem.message,
          });
        return item;
      });
      return {
        ...values,
        items,
        outlook: values.outlook ?? suggestedOutlook(items, context),
      };
    })
    .pipe(adviceSchema);

/**
 * Advice as the timeline keeps it, with the figures, standard and demand of its
 * day, so nothing that changes later can move a target.
 */
export function freezeAdvice(advice, context, { round, raisedBefore }) {
  const { deal, pricing, standard, repairList, appetite } = context;
  const target = advice.items.find(({ reason }) => reason === "price")?.target;
  const items = advice.items.map((item) => ({
    ...item,
    isNew: round > 1 && !raisedBefore.includes(item.reason),
    wasEdited: item.text !== REASONS[item.reason].draft(item, context),
  }));
  return {
    ...advice,
    items: items.sort((a, b) => b.mustFix - a.mustFix),
    figures: { arv: pricing.arv, repairs: pricing.repairs },
    standard,
    repairList,
    demand:
      appetite && target
        ? {
            atAsking: demandAt(appetite, deal.askingPrice, pricing),
            atTarget: demandAt(appetite, target, pricing),
          }
        : null,
  };
}

export const itemWeight = (item) => (item.mustFix ? "Must fix" : "Suggestion");

export const adviceAsText = ({ outlook, praise, items, text }) =>
  [
    outlook && `${OUTLOOKS[outlook].label}. ${OUTLOOKS[outlook].meaning}`,
    praise,
    ...items.map(
      (item) => `${itemWeight(item)}: ${itemTitle(item)}\n${item.text}`,
    ),
    text,
  ]
    .filter(Boolean)
    .join("\n\n");
