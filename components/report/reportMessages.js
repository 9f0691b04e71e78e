import {
  formatList,
  joinSentences,
  readReportForm,
  SYSTEMS,
} from "@gablemark/domain";

const OVERVIEW_NAMES = {
  summary: "the summary",
  asIsValue: "the as-is value",
  assessedArv: "the after-repair value",
  basis: "what it rests on",
  assessedOn: "its date",
};

const getName = ({ system, field }) =>
  system ? SYSTEMS[system].noun : OVERVIEW_NAMES[field];

/** What is missing from the form `values`, then what is wrong in it. Null when it can be published. */
export function describeReportErrors(values) {
  const { errors } = readReportForm(values);
  if (errors.length === 0) return null;

  function isMissing({ system, field }) {
    const value = system ? values.systems[system][field] : values[field];
    return String(value ?? "").trim() === "";
  }

  const missingNames = new Set(errors.filter(isMissing).map(getName));
  return joinSentences(
    missingNames.size > 0 &&
      `The report still needs: ${formatList([...missingNames])}.`,
    ...errors
      .filter((error) => !isMissing(error))
      .map((error) => `Check ${getName(error)}: ${error.message}`),
  );
}

/** Names each of a report's `items` that shows one of `failedKeys`. Null if none does. */
export function describeFailedUploads(items, failedKeys) {
  const labels = items
    .filter(({ photoKeys }) =>
      photoKeys.some((key) => failedKeys.includes(key)),
    )
    .map(({ system }) => SYSTEMS[system].label);
  if (labels.length === 0) return null;
  return `A photo failed to upload under ${formatList(labels)}. Retry it there, or remove it.`;
}
