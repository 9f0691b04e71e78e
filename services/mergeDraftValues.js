const isEqual = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

const isRecord = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const isFileList = (value) =>
  Array.isArray(value) && value.every((entry) => entry?.key);

const includesFile = (files, { key }) => files.some((file) => file.key === key);

/** Applies the additions and removals of `older` to `newer`. */
function mergeFileLists({ base = [], older, newer }) {
  const retained = newer.filter(
    (file) => includesFile(older, file) || !includesFile(base, file),
  );
  const added = older.filter(
    (file) => !includesFile(base, file) && !includesFile(newer, file),
  );
  return [...retained, ...added];
}

/**
 * Three-way merge of two copies of a draft that were both edited from `base`.
 * Where both changed the same field, `newer` wins.
 */
export default function mergeDraftValues({ base, older, newer }) {
  if (isEqual(older, base)) return newer;
  if (isEqual(newer, base)) return older;
  if (isFileList(older) && isFileList(newer))
    return mergeFileLists({ base, older, newer });
  if (!isRecord(older) || !isRecord(newer)) return newer;

  return Object.fromEntries(
    Object.keys({ ...newer, ...older }).map((name) => [
      name,
      mergeDraftValues({
        base: base?.[name],
        older: older[name],
        newer: newer[name],
      }),
    ]),
  );
}
