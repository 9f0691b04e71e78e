import { BLANK_ADVICE_FORM } from "./advice/adviceForm.js";
import { wereRepairsItemized } from "./itemizedRepairs.js";
import { mergeCarriedReport } from "./reviewWork.js";
import { asTyped } from "./typing.js";
import { applyCorrection } from "./unsentWork.js";

// A reviewer's draft holds one part per name and round, such as `report2`, so that
// unsent work can't hide a colleague's later decision. The ARV has one home at a
// time: the round's report part once that exists, and its figures part until then.

export const getReviewPartName = (name, round) => `${name}${round}`;

/** What the reviewer saved in `round`. A value that they never edited is undefined. */
function readSavedValues(parts, round) {
  const { figures, report, advice } = Object.fromEntries(
    ["figures", "report", "advice"].map((name) => [
      name,
      parts[getReviewPartName(name, round)],
    ]),
  );
  return {
    arv: report?.assessedArv ?? figures?.arv,
    repairs: figures?.repairs,
    report,
    advice,
  };
}

/** The latest value of `name` that was saved in a round from `minRound` to `maxRound`, or undefined. */
function findUnsentValue(parts, name, { minRound, maxRound }) {
  for (let round = maxRound; round >= minRound; round--) {
    const value = readSavedValues(parts, round)[name];
    if (value !== undefined) return value;
  }
  return undefined;
}

/**
 * The forms of one round: { figures, report, advice }. Figures and report start from the
 * previous decision's, with the reviewer's unsent work in the gaps. Advice starts blank.
 */
export function readReviewValues({ parts, round, review }) {
  const { carriedFigures, carriedReport } = applyCorrection(parts, review);
  const saved = readSavedValues(parts, round);
  const findUnsent = (name) =>
    findUnsentValue(parts, name, {
      minRound: review.addressRound,
      maxRound: round - 1,
    });
  const readFigure = (name, carriedText) =>
    saved[name] ?? (carriedText || findUnsent(name) || "");

  const arv = readFigure(
    "arv",
    asTyped(carriedFigures?.arv) || carriedReport?.assessedArv,
  );
  const report =
    saved.report ??
    mergeCarriedReport({
      carried: carriedReport,
      unsent: findUnsent("report"),
    });
  const repairs = wereRepairsItemized({ carriedFigures, carriedReport })
    ? (saved.repairs ?? "")
    : readFigure("repairs", asTyped(carriedFigures?.repairs));
  return {
    figures: { arv, repairs },
    report: { ...report, assessedArv: arv },
    advice: saved.advice ?? BLANK_ADVICE_FORM,
  };
}

/** The parts to save for `changes`, which maps part names to values. `changes.figures` can be partial. */
export function buildReviewParts({ parts, round }, changes) {
  const updates = { ...changes };
  if (changes.figures) {
    const saved = readSavedValues(parts, round);
    const report = changes.report ?? saved.report;
    const { arv = report?.assessedArv ?? saved.arv, repairs = saved.repairs } =
      changes.figures;
    updates.figures = report ? { repairs } : { arv, repairs };
    if (report) updates.report = { ...report, assessedArv: arv };
  }
  return Object.fromEntries(
    Object.entries(updates).map(([name, values]) => [
      getReviewPartName(name, round),
      values,
    ]),
  );
}
