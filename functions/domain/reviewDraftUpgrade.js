import { BLANK_ADVICE_FORM, editAdviceItems } from "./advice/adviceForm.js";
import { STILL_OPEN } from "./advice/schema.js";
import { buildReviewParts, getReviewPartName } from "./reviewDraft.js";

const FIGURE_REASONS = ["arv", "repairs"];

/**
 * Format 1 saved one `advice` part for all rounds, with editable item text, ARV and
 * repair targets apart from the figures, and verdicts in a part of their own.
 */
export function upgradeReviewDraft(storedParts, round = 1) {
  const {
    advice,
    [getReviewPartName("verdicts", round)]: verdicts,
    ...parts
  } = storedParts;
  if (!advice && !verdicts) return storedParts;

  const edits = {};
  const figures = {};
  for (const [reason, verdict] of Object.entries(verdicts ?? {})) {
    edits[reason] = { isIncluded: verdict === STILL_OPEN };
  }
  for (const { reason, text, target, ...fields } of advice?.items ?? []) {
    edits[reason] = { ...fields, isIncluded: true, note: text ?? "" };
    if (!target) continue;
    if (FIGURE_REASONS.includes(reason)) figures[reason] = target;
    else edits[reason].target = target;
  }
  const form = { ...BLANK_ADVICE_FORM, ...advice, items: {} };
  return {
    ...parts,
    ...buildReviewParts(
      { parts, round },
      { advice: editAdviceItems(form, edits), figures },
    ),
  };
}
