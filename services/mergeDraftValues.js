/** The field that identifies a list entry: a file, an advice item, a comp or a market. */
const ID_FIELDS = ["key", "reason", "address", "name"];

const toJson = (value) => JSON.stringify(value);

const isEqual = (first, second) => toJson(first) === toJson(second);

const isRecord = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** Returns a function from an entry to its id. Without a field that is unique in every list, the id is the whole entry. */
function createIdGetter(lists) {
  const isUniqueIn = (list, field) =>
    new Set(list.map((entry) => entry?.[field]).filter(Boolean)).size ===
    list.length;
  const idField = ID_FIELDS.find((field) =>
    lists.every((list) => isUniqueIn(list, field)),
  );
  return idField ? (entry) => entry[idField] : toJson;
}

/** Applies both sides' additions, removals and edits. The order is `remote`'s unless `local` reordered. */
function mergeLists(baseList, localList, remoteList) {
  const lists = [baseList, localList, remoteList];
  const getId = createIdGetter(lists);
  const [base, local, remote] = lists.map(
    (list) => new Map(list.map((entry) => [getId(entry), entry])),
  );
  const retainedIds = [...base.keys()].filter((id) => local.has(id));
  const isReordered = !isEqual(
    retainedIds,
    [...local.keys()].slice(0, retainedIds.length),
  );
  const ids = isReordered
    ? [...local.keys(), ...remote.keys()]
    : [...remote.keys(), ...local.keys()];

  /** An edit outlasts a removal, except that a removed file has been deleted. */
  function isRemoved(id) {
    if (!base.has(id) || (local.has(id) && remote.has(id))) return false;
    const entry = local.get(id) ?? remote.get(id);
    return Boolean(entry?.key) || isEqual(entry, base.get(id));
  }

  return [...new Set(ids)]
    .filter((id) => !isRemoved(id))
    .map((id) =>
      mergeDraftValues({
        base: base.get(id),
        local: local.get(id),
        remote: remote.get(id),
      }),
    );
}

/**
 * Three-way merge of two copies of a draft that were both edited from `base`.
 * Where both changed the same field, `local` wins, unless it removed the field.
 */
export default function mergeDraftValues({ base, local, remote }) {
  if (isEqual(local, base)) return remote;
  if (isEqual(remote, base)) return local;
  if (Array.isArray(local) && Array.isArray(remote))
    return mergeLists(base ?? [], local, remote);
  if (local === undefined) return remote;
  if (!isRecord(local) || !isRecord(remote)) return local;

  return Object.fromEntries(
    Object.keys({ ...local, ...remote }).map((name) => [
      name,
      mergeDraftValues({
        base: base?.[name],
        local: local[name],
        remote: remote[name],
      }),
    ]),
  );
}
