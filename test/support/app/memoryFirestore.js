// The subset of the Admin SDK's Firestore that the server's actions use. It has no
// rules, indexes or rollback: test/rules and test/functions cover those on the emulator.

const OPERATORS = {
  "==": (value, operand) => value === operand,
  "<": (value, operand) => value !== null && value < operand,
  "<=": (value, operand) => value !== null && value <= operand,
  ">": (value, operand) => value !== null && value > operand,
  ">=": (value, operand) => value !== null && value >= operand,
  "!=": (value, operand) =>
    value !== undefined && value !== null && value !== operand,
  "array-contains": (values, operand) => Boolean(values?.includes(operand)),
  in: (value, operands) => operands.includes(value),
};

/** Each sentinel is a function from a field's current value to its next one. */
export const FieldValue = {
  delete: () => () => undefined,
  increment: (amount) => (current) => (current ?? 0) + amount,
  arrayUnion:
    (...elements) =>
    (current) => [...new Set([...(current ?? []), ...elements])],
};

/** Dates are stored as epoch milliseconds, the form that `fromSnapshot` returns. */
const encodeValue = (value) => value?.getTime?.() ?? value;

const isMap = (value) => value?.constructor?.name === "Object";

function applyFields(document, fields, { merge }) {
  const result = { ...document };
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === "function") result[name] = value(result[name]);
    else if (isMap(value))
      result[name] = applyFields(merge ? result[name] : {}, value, { merge });
    else result[name] = encodeValue(value);
    if (result[name] === undefined) delete result[name];
  }
  return result;
}

/** Converts ("a.b", value) to { a: { b: value } }. */
const expandFieldPath = (fieldPath, value) =>
  fieldPath.split(".").reduceRight((inner, name) => ({ [name]: inner }), value);

const DOCUMENT_ID = "__name__";

const getCollectionId = (path) => path.split("/").at(-2);

const getParentPath = (path) => path.slice(0, path.lastIndexOf("/"));

/** Compares two lists of field values, one value for each entry of `orders`. */
function compareByOrders(orders, leftValues, rightValues) {
  for (const [index, [, direction]] of orders.entries()) {
    const sign = direction === "desc" ? -1 : 1;
    if (leftValues[index] < rightValues[index]) return -sign;
    if (leftValues[index] > rightValues[index]) return sign;
  }
  return 0;
}

/** `initialDocuments` is the `documents` of another instance. A write never mutates a stored object. */
export function createMemoryFirestore(initialDocuments) {
  const documents = new Map(initialDocuments);
  const listeners = new Set();

  function writeDocument(path, data) {
    if (data) documents.set(path, data);
    else documents.delete(path);
    listeners.forEach((listener) => listener());
  }

  function createSnapshot(path) {
    const ref = createReference(path);
    const data = documents.get(path);
    return {
      id: ref.id,
      ref,
      exists: Boolean(data),
      data: () => data,
      get: (fieldPath) =>
        fieldPath === DOCUMENT_ID
          ? path
          : fieldPath.split(".").reduce((value, name) => value?.[name], data),
    };
  }

  function createReference(path) {
    async function setFields(fields, { merge, mergeFields } = {}) {
      const current = merge || mergeFields ? documents.get(path) : {};
      writeDocument(path, applyFields(current, fields, { merge }));
    }
    async function updateFields(fields) {
      for (const [fieldPath, value] of Object.entries(fields)) {
        setFields(expandFieldPath(fieldPath, value), {
          merge: fieldPath.includes("."),
          mergeFields: [fieldPath],
        });
      }
    }
    return {
      id: path.split("/").at(-1),
      path,
      parent: { id: getCollectionId(path) },
      get: async () => createSnapshot(path),
      set: setFields,
      create: setFields,
      update: updateFields,
      delete: async () => writeDocument(path, null),
    };
  }

  function runQuery({ path, groupId, filters, orders, cursor, maxCount }) {
    // Firestore breaks ties by document id, in the direction of the last order.
    const allOrders = [...orders, [DOCUMENT_ID, orders.at(-1)?.[1]]];
    const getSortValues = (snapshot) =>
      allOrders.map(([field]) => snapshot.get(field));
    const cursorValues = cursor?.[0].ref
      ? getSortValues(cursor[0])
      : cursor?.map((value) => value.path ?? encodeValue(value));
    const isInScope = (documentPath) =>
      groupId
        ? getCollectionId(documentPath) === groupId
        : getParentPath(documentPath) === path;
    const isMatch = (snapshot) =>
      filters.every(([field, operator, operand]) =>
        OPERATORS[operator](snapshot.get(field), encodeValue(operand)),
      ) &&
      !getSortValues(snapshot).includes(undefined) &&
      (!cursor ||
        compareByOrders(allOrders, getSortValues(snapshot), cursorValues) > 0);

    return [...documents.keys()]
      .filter(isInScope)
      .map(createSnapshot)
      .filter(isMatch)
      .sort((left, right) =>
        compareByOrders(allOrders, getSortValues(left), getSortValues(right)),
      )
      .slice(0, maxCount);
  }

  const createQuery = (query) => ({
    doc: (id = crypto.randomUUID()) => createReference(`${query.path}/${id}`),
    where: (...filter) =>
      createQuery({ ...query, filters: [...query.filters, filter] }),
    orderBy: (...order) =>
      createQuery({ ...query, orders: [...query.orders, order] }),
    startAfter: (...cursor) => createQuery({ ...query, cursor }),
    select: () => createQuery(query),
    limit: (maxCount) => createQuery({ ...query, maxCount }),
    get: async () => ({ docs: runQuery(query) }),
    count: () => ({
      get: async () => ({ data: () => ({ count: runQuery(query).length }) }),
    }),
  });

  const getAll = (...refs) => Promise.all(refs.map((ref) => ref.get()));
  const writer = {
    set: (ref, fields, options) => ref.set(fields, options),
    create: (ref, fields) => ref.create(fields),
    update: (ref, fields) => ref.update(fields),
    delete: (ref) => ref.delete(),
  };

  return {
    doc: createReference,
    collection: (path) => createQuery({ path, filters: [], orders: [] }),
    collectionGroup: (groupId) =>
      createQuery({ groupId, filters: [], orders: [] }),
    getAll,
    runTransaction: async (callback) =>
      callback({ ...writer, getAll, get: (query) => query.get() }),
    batch() {
      const batch = { commit: async () => {} };
      for (const [name, write] of Object.entries(writer)) {
        batch[name] = (...args) => {
          write(...args);
          return batch;
        };
      }
      return batch;
    },
    bulkWriter: () => ({ ...writer, close: async () => {} }),

    documents,
    /** Calls `listener` after every write. Returns the unsubscribe function. */
    subscribeToWrites(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
