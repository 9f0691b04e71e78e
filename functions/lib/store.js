import { fromSnapshot } from "@gablemark/domain";

// Each reader joins the caller's transaction when there is one.

export async function readPaths({ db, tx = db }, paths) {
  if (paths.length === 0) return [];
  const snapshots = await tx.getAll(...paths.map((path) => db.doc(path)));
  return snapshots.map(fromSnapshot);
}

export const readPath = async (call, path) =>
  (await readPaths(call, [path]))[0];

export async function readQuery({ tx }, query) {
  const { docs } = await (tx ? tx.get(query) : query.get());
  return docs.map(fromSnapshot);
}

export const countOf = async (query) =>
  (await query.count().get()).data().count;

export const transact = (server, change) =>
  server.db.runTransaction((tx) => change({ ...server, tx }));

/** Replaces just these top-level fields, creating the document if need be. */
export const upsert = ({ db, tx }, path, fields) =>
  tx.set(db.doc(path), fields, { mergeFields: Object.keys(fields) });
