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

/** The photos or documents in the first list that the second lacks. */
export const filesNotIn = (files, others) =>
  files.filter(({ key }) => !others.some((other) => other.key === key));

export const hasNewComp = ({ before, after }) =>
  after.comps.some((comp) => !before.comps.some((old) => dequal(old, comp)));

export const hasNewDocument = ({ before, after }, kinds) =>
  filesNotIn(after.documents, before.documents).some(({ kind }) =>
    kinds.includes(kind),
  );

/** What differs between two versions of a deal's content. */
export function changesBetween(before, after) {
  const fields = ROW_LABELS.map((label) => ({
    label,
    from: formatRow(before, label),
    to: formatRow(after, label),
  })).filter(({ from, to }) => from !== to);
  const files = {
    photosAdded: filesNotIn(after.photos, before.photos),
    photosRemoved: filesNotIn(before.photos, after.photos),
    documentsAdded: filesNotIn(after.documents, before.documents),
    documentsRemoved: filesNotIn(before.documents, after.documents),
  };
  const photosRearranged = !dequal(
    filesNotIn(before.photos, files.photosRemoved),
    filesNotIn(after.photos, files.photosAdded),
  );
  const any =
    photosRearranged ||
    [fields, ...Object.values(files)].some((list) => list.length > 0);
  return { fields, ...files, photosRearranged, any };
}
