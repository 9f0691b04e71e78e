import { fromSnapshot } from "@gablemark/domain";

const BATCH_SIZE = 500;

/** Returns null for a missing document. Timestamps become epoch milliseconds. */
export const getDocument = async (server, path) =>
  fromSnapshot(await server.db.doc(path).get());

/** `filters` maps field names to the values that they must equal. */
export async function listDocuments(server, collection, filters = {}) {
  const where = Object.entries(filters).map(([field, value]) => [
    field,
    "==",
    value,
  ]);
  return runQuery(server, { collection, where });
}

/** Converts one of the app's query descriptors (see services/) to an Admin SDK query. */
function buildQuery(server, { collection, where = [], orderBy, limit }) {
  let query = server.db.collection(collection);
  for (const clause of where) query = query.where(...clause);
  if (orderBy) query = query.orderBy(...orderBy);
  return limit ? query.limit(limit) : query;
}

export async function runQuery(server, source) {
  const { docs } = await buildQuery(server, source).get();
  return docs.map(fromSnapshot);
}

/** Writes `[path, data]` entries directly, bypassing the actions. */
export async function writeDocuments(server, entries) {
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = server.db.batch();
    for (const [path, data] of entries.slice(start, start + BATCH_SIZE)) {
      batch.set(server.db.doc(path), data);
    }
    await batch.commit();
  }
}
