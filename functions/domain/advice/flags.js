import { describeLoss } from "../pricing.js";
import { listArvDoubts } from "./arvReason.js";
import { REASONS } from "./reasons.js";

export const LEAD_PAINT_BANNED = 1978;

const YEAR_PROMPTS = [
  { hazard: "lead paint", from: 0, to: LEAD_PAINT_BANNED - 1 },
  { hazard: "knob-and-tube wiring", from: 0, to: 1949 },
  { hazard: "aluminum wiring", from: 1964, to: 1976 },
  { hazard: "polybutylene pipe", from: 1978, to: 1997 },
];

const listYearPrompts = ({ yearBuilt }) =>
  YEAR_PROMPTS.filter(
    ({ from, to }) =>
      yearBuilt !== null && yearBuilt >= from && yearBuilt <= to,
  ).map(({ hazard }) => `Built ${yearBuilt}: ask about ${hazard}`);

/**
 * What deserves a look, most serious first. A flag with a `reason` suggests that
 * advice; the rest are prompts. None decides.
 * @returns {{ reason: ?string, text: string, severity: number }[]}
 */
export function listFlags(context) {
  const { deal, figures } = context;
  const buildPrompt = (severity) => (text) => ({
    reason: null,
    text,
    severity,
  });
  const suggestions = Object.entries(REASONS).map(
    ([reason, { getFlag, severity }]) => ({
      reason,
      text: getFlag(context),
      severity,
    }),
  );
  // Once the ARV is the reviewer's own, a doubt about it is no advice for the wholesaler.
  const ownArvDoubts = figures.arv === null ? [] : listArvDoubts(context);
  return [
    ...suggestions,
    ...[...ownArvDoubts, describeLoss(deal)].map(buildPrompt(2)),
    ...listYearPrompts(deal).map(buildPrompt(0)),
  ]
    .filter(({ text }) => text)
    .sort((first, second) => second.severity - first.severity);
}

export const listSuggestedReasons = (context) =>
  listFlags(context).flatMap(({ reason }) => reason ?? []);
