import { dequal } from "dequal";
import { mapSystems, readReportForm } from "./reportForm.js";

// `parts` is the values of a reviewer's draft of one deal. A correction's name ends
// in the report version that it edits, and every other form's in its round.

const CORRECTION = "correction";

/** Each numbered part as { name, kind, number }, the lowest number first. */
const listNumberedParts = (parts) =>
  Object.keys(parts)
    .map((name) => /^(\D+)(\d+)$/.exec(name))
    .filter((match) => match && parts[match[0]])
    .map(([name, kind, number]) => ({ name, kind, number: Number(number) }))
    .sort((a, b) => a.number - b.number);

const listRoundParts = (parts, lastRound) =>
  listNumberedParts(parts).filter(
    ({ kind, number }) => kind !== CORRECTION && number <= lastRound,
  );

/** The names of the parts drafted for `lastRound` or an earlier one. */
export const listRoundPartNames = (parts, lastRound) =>
  listRoundParts(parts, lastRound).map(({ name }) => name);

/** The latest round of `deal` that ended while the reviewer had a draft of it, or null. */
export function findUnsentRound(parts, { status, round }) {
  const lastEndedRound = status === "submitted" ? round - 1 : round;
  return listRoundParts(parts, lastEndedRound).at(-1)?.number ?? null;
}

/** `current`, with each field that `edited` changed from `base`. */
const mergeFields = (base, edited, current) =>
  Object.fromEntries(
    Object.entries(current).map(([field, value]) => [
      field,
      dequal(edited[field], base[field]) ? value : edited[field],
    ]),
  );

export const getCorrectionPartName = (reportVersion) =>
  `${CORRECTION}${reportVersion}`;

/** The names of a draft's corrections, the oldest report version first. */
export const listCorrectionPartNames = (parts) =>
  listNumberedParts(parts)
    .filter(({ kind }) => kind === CORRECTION)
    .map(({ name }) => name);

/**
 * The latest correction, unless it was started on another address. Besides the form's
 * fields it holds its `round`, and as `base` the form that it started from. Format 1 has neither.
 */
function findCorrection(parts, { addressRound }) {
  const correction = parts[listCorrectionPartNames(parts).at(-1)];
  return correction && (correction.round ?? 1) >= addressRound
    ? correction
    : null;
}

/** The form `current` with only the fields that the correction edited, so that a colleague's changes stay. */
export function rebaseCorrection(parts, review, current) {
  const edited = findCorrection(parts, review);
  if (!edited) return current;
  const base = edited.base ?? current;
  return {
    ...mergeFields(base, edited, current),
    systems: mapSystems((system) =>
      mergeFields(
        base.systems[system],
        edited.systems[system],
        current.systems[system],
      ),
    ),
  };
}

/** What a round starts from when a price change interrupted the correction in `parts`. */
export function applyCorrection(parts, review) {
  const { carriedReport, carriedFigures } = review;
  if (!carriedReport || !findCorrection(parts, review))
    return { carriedReport, carriedFigures };
  const correctedReport = rebaseCorrection(parts, review, carriedReport);
  const { report, totalRepairs } = readReportForm(correctedReport);
  return {
    carriedReport: correctedReport,
    carriedFigures: { arv: report.assessedArv, repairs: totalRepairs },
  };
}
