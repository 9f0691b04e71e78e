import { fromSnapshot } from "@gablemark/domain";
import { GrpcStatus } from "firebase-admin/firestore";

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

/**
 * When contention aborts a query, the SDK resends it in the transaction that has just closed.
 * The resulting error hides the ABORTED status on which the SDK restarts a transaction.
 */
const CLOSED_TRANSACTION_MESSAGE = /Transaction is invalid or closed/;

export const transact = (server, change) =>
  server.db.runTransaction(async (tx) => {
    try {
      return await change({ ...server, tx });
    } catch (error) {
      if (CLOSED_TRANSACTION_MESSAGE.test(error.message))
        error.code = GrpcStatus.ABORTED;
      throw error;
    }
  });

/** Replaces just these top-level fields, creating the document if need be. */
export const upsert = ({ db, tx }, path, fields) =>
  tx.set(db.doc(path), fields, { mergeFields: Object.keys(fields) });
