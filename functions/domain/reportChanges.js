import { dequal } from "dequal";
import { formatDollars } from "./money.js";
import { describeBasis } from "./report.js";
import { getSummaryText, mapSystems } from "./reportForm.js";
import { parseDollars } from "./typing.js";
import { RATINGS, SYSTEMS } from "./vocabulary.js";
import { formatList, tidyParagraphs } from "./words.js";

// Every function here takes report forms, so that an unfinished correction compares too.

function describeAmount(text) {
  const amount = parseDollars(text);
  return amount === null ? "no amount" : formatDollars(amount);
}

const describeFormBasis = (form) =>
  form.basis && form.assessedOn ? describeBasis(form) : "not given";

function describeAssessment({ notApplicable, rating, cost, unseen }) {
  if (notApplicable) return "Not applicable";
  const assessment = `${RATINGS[rating]?.label ?? "Not rated"}, ${describeAmount(cost)}`;
  return unseen ? `${assessment}, not seen` : assessment;
}

function describeSystemChange(before, after, describeChange) {
  const assessmentChange = describeChange(
    describeAssessment(before),
    describeAssessment(after),
  );
  if (assessmentChange || after.notApplicable) return assessmentChange;
  const details = [
    tidyParagraphs(before.notes) !== tidyParagraphs(after.notes) && "notes",
    !dequal(new Set(before.photoKeys), new Set(after.photoKeys)) && "photos",
  ].filter(Boolean);
  return details.length > 0 ? `Changed ${formatList(details)}` : null;
}

/** Two drafted summaries differ only as their systems do, which are listed already. */
function isSummaryRewritten(before, after) {
  if (before.summary === null && after.summary === null) return false;
  return (
    tidyParagraphs(getSummaryText(before)) !==
    tidyParagraphs(getSummaryText(after))
  );
}

/** Each difference that a buyer could see, as { label, text } and the `system` or `fields` that differ. */
export function listReportChanges(before, after, beforeLabel = "was") {
  const describeChange = (beforeText, afterText) =>
    beforeText === afterText
      ? null
      : `${afterText} (${beforeLabel} ${beforeText})`;
  const describeValueChange = (field) =>
    describeChange(describeAmount(before[field]), describeAmount(after[field]));
  return [
    ...Object.entries(SYSTEMS).map(([system, { label }]) => ({
      label,
      system,
      text: describeSystemChange(
        before.systems[system],
        after.systems[system],
        describeChange,
      ),
    })),
    {
      label: "As-is value",
      fields: ["asIsValue"],
      text: describeValueChange("asIsValue"),
    },
    {
      label: "After-repair value",
      fields: ["assessedArv"],
      text: describeValueChange("assessedArv"),
    },
    {
      label: "Summary",
      fields: ["summary"],
      text: isSummaryRewritten(before, after) && "Rewritten",
    },
    {
      label: "Basis",
      fields: ["basis", "assessedOn"],
      text: describeChange(describeFormBasis(before), describeFormBasis(after)),
    },
  ].filter(({ text }) => text);
}

/** `before` with only `changes`, a subset of listReportChanges(before, after). */
export function applyReportChanges(before, after, changes) {
  const fields = changes.flatMap((change) => change.fields ?? []);
  const isChanged = (system) =>
    changes.some((change) => change.system === system);
  return {
    ...before,
    ...Object.fromEntries(fields.map((field) => [field, after[field]])),
    systems: mapSystems(
      (system) => (isChanged(system) ? after : before).systems[system],
    ),
  };
}
