/**
 * Identifiers, enums and flags, which no query sorts by or bounds with a range.
 * The emulator reports a composite index for a query on several of them, but
 * production serves it by merging the automatic single-field indexes.
 */
const EQUALITY_FIELDS = new Set([
  "action",
  "addressKey",
  "buyerId",
  "dealId",
  "kind",
  "read",
  "role",
  "searchTerms",
  "showingId",
  "status",
  "updatedAt",
  "userId",
  "waitingOn",
  "wholesalerId",
]);

/** Drops the index's name and its implicit last field, `__name__`. */
const normalizeIndex = ({ name, collectionGroup, queryScope, fields }) => ({
  collectionGroup: collectionGroup ?? name.split("/").at(-3),
  queryScope,
  fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
});

const isEqualityOnly = ({ fields }) =>
  fields.every(
    ({ fieldPath, order }) =>
      EQUALITY_FIELDS.has(fieldPath.split(".")[0]) && order === "ASCENDING",
  );

/**
 * Returns the distinct indexes in `used` (the emulator's format) that `declared`
 * lacks, each as JSON text in the format of firestore.indexes.json.
 */
export function findMissingIndexes({ used, declared }) {
  const declaredJson = declared.map((index) =>
    JSON.stringify(normalizeIndex(index)),
  );
  const requiredJson = used
    .map(normalizeIndex)
    .filter((index) => !isEqualityOnly(index))
    .map((index) => JSON.stringify(index));
  return [...new Set(requiredJson)].filter(
    (json) => !declaredJson.includes(json),
  );
}
