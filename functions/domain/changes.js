import { dequal } from "dequal";
import { DEAL_FIELD_RULES, listDealFields } from "./dealFieldRules.js";

const COMPARED_FIELDS = listDealFields(
  ({ comparison }) => comparison !== "byItem",
);

const ROW_LABELS = [
  ...new Set(
    COMPARED_FIELDS.map((name) => DEAL_FIELD_RULES[name].comparison.label),
  ),
];

/** The values of the fields that share the change list's row `label`. */
function formatRow(content, label) {
  const texts = listDealFields(({ comparison }) => comparison.label === label)
    .filter((name) => content[name] !== null)
    .map((name) => DEAL_FIELD_RULES[name].comparison.format(content[name]));
  return texts.filter(Boolean).join(", ") || "None";
}

/** The photos or documents in `files` whose key is not in `otherFiles`. */
export const subtractFiles = (files, otherFiles) =>
  files.filter(({ key }) => !otherFiles.some((other) => other.key === key));

export const subtractValues = (values, otherValues) =>
  values.filter((value) => !otherValues.some((other) => dequal(other, value)));

/** What differs between two versions of a deal's content. An edited comp is one removed and one added. */
export function diffContent(before, after) {
  const photosAdded = subtractFiles(after.photos, before.photos);
  const photosRemoved = subtractFiles(before.photos, after.photos);
  const retainedBefore = subtractFiles(before.photos, photosRemoved);
  const retainedAfter = subtractFiles(after.photos, photosAdded);
  const lists = {
    fields: ROW_LABELS.map((label) => ({
      label,
      from: formatRow(before, label),
      to: formatRow(after, label),
    })).filter(({ from, to }) => from !== to),
    photosAdded,
    photosRemoved,
    photosRelabeled: subtractValues(retainedAfter, retainedBefore),
    documentsAdded: subtractValues(after.documents, before.documents),
    documentsRemoved: subtractValues(before.documents, after.documents),
    compsAdded: subtractValues(after.comps, before.comps),
    compsRemoved: subtractValues(before.comps, after.comps),
  };
  const photosReordered = retainedBefore.some(
    ({ key }, index) => key !== retainedAfter[index].key,
  );
  const any =
    photosReordered || Object.values(lists).some((list) => list.length > 0);
  return { ...lists, photosReordered, any };
}
