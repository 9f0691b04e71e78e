import { fillDraftDefaults, mediaKeysIn } from "@gablemark/domain";
import mergeDraftValues from "./mergeDraftValues";

/** @typedef {import("../functions/domain/typedefs.js").Draft} Draft */

const NO_PARTS = {};
const parsedParts = new WeakMap();

/** The parts of a draft, or of its base. Parsed once, however many photo tiles and forms ask. */
export function parseParts(draft) {
  if (!draft || draft.discarded) return NO_PARTS;
  if (!parsedParts.has(draft))
    parsedParts.set(
      draft,
      fillDraftDefaults(JSON.parse(draft.values), draft.round),
    );
  return parsedParts.get(draft);
}

/** The parts that an unsynced draft was edited from. */
export const getBaseParts = (draft) => ({
  ...draft.initialParts,
  // A base in format 1 has no round.
  ...parseParts(draft.base && { round: draft.round, ...draft.base }),
});

/** @returns {Draft} */
export const toSyncedDraft = ({ id, round, values, savedAt, revision }) => ({
  id,
  round,
  values,
  savedAt,
  revision,
  synced: true,
});

/** True if another device has saved or deleted the server's copy since `local` last saw it. */
export function hasRemoteChanged(local, remote) {
  const isRemote = ({ revision }) => revision === remote?.revision;
  if (local.pendingWrites?.some(isRemote)) return false;
  const lastSeen = local.synced ? local : local.base;
  // A draft in format 1 has no revision.
  return (
    remote?.revision !== lastSeen?.revision ||
    remote?.values !== lastSeen?.values
  );
}

export const toBase = ({ values, round, revision }) => ({
  values,
  round,
  revision,
});

/** The value in a draft's `files` for a file that a copy of the draft lists too. */
export const SHARED_FILE = "shared";

/** The keys of the files that are deleted with the draft that has these parts. */
export const listOwnFileKeys = ({ files = {} }) =>
  Object.keys(files).filter((key) => files[key] !== SHARED_FILE);

function stringifyWithoutFiles({ files = {}, ...parts }, omittedKeys) {
  const isRetained = (key) => !omittedKeys.includes(key);
  const retainedFiles = Object.fromEntries(
    Object.entries(files).filter(([key]) => isRetained(key)),
  );
  return JSON.stringify({ ...parts, files: retainedFiles }, (name, value) =>
    Array.isArray(value)
      ? value.filter((entry) => isRetained(entry?.key ?? entry))
      : value,
  );
}

/** The draft's `values` without the files that were added in it. */
export function getValuesWithoutFiles(draft) {
  const keys = listOwnFileKeys(parseParts(draft));
  if (keys.length === 0) return draft.values;
  return stringifyWithoutFiles(parseParts(draft), keys);
}

/** Deleting a draft also deletes the files that it had uploaded, so the restored draft must not list them. */
function restoreDeletedDraft(local) {
  const serverCopies = [local.base, ...(local.pendingWrites ?? [])];
  const deletedKeys = serverCopies.map(parseParts).flatMap(listOwnFileKeys);
  const { files, ...parts } = parseParts(local);
  const deletedFileCount = mediaKeysIn(parts).filter((key) =>
    deletedKeys.includes(key),
  ).length;
  return {
    ...local,
    values: stringifyWithoutFiles(
      { ...parts, files, deletedFileCount },
      deletedKeys,
    ),
    base: null,
  };
}

/**
 * Returns `local` with another device's change applied, or null if nothing is left of it.
 * An edit on either device outlasts a deletion on the other.
 * @param {Draft} local
 * @param {?object} remote The server's copy.
 * @param {{ deletesFiles: boolean }} options
 * @returns {?Draft}
 */
export function rebaseDraft(local, remote, { deletesFiles }) {
  if (local.synced || local.discarded) return remote && toSyncedDraft(remote);
  if (!remote)
    return deletesFiles ? restoreDeletedDraft(local) : { ...local, base: null };
  const parts = mergeDraftValues({
    base: getBaseParts(local),
    local: parseParts(local),
    remote: parseParts(remote),
  });
  return {
    ...local,
    round: Math.max(local.round, remote.round),
    values: JSON.stringify(parts),
    base: toBase(remote),
  };
}
