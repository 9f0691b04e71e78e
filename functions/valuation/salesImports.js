import { FieldValue } from "firebase-admin/firestore";
import { deleteQueryResults, forEachPage } from "../lib/paging.js";
import { readPath, transact } from "../lib/store.js";
import { buildCellFields } from "./saleGrid.js";

// sales/{id} lists the imports that hold it, so overlapping files can be removed one
// at a time. salesImports/{id} is incomplete while savedCount is under saleCount.

const BATCH_SIZE = 400;

/** An `in` filter doesn't match null. */
const UNKNOWN_TYPE = "unknown";

export const toStoredType = (propertyType) => propertyType ?? UNKNOWN_TYPE;

export const fromStoredSale = ({ id, soldOn, propertyType, facts }) => ({
  ...facts,
  id,
  soldOn,
  propertyType: propertyType === UNKNOWN_TYPE ? null : propertyType,
});

/** `facts` is one map so that one exemption keeps it out of the indexes. */
const toStoredSale = ({ id, soldOn, propertyType, ...facts }, importId) => ({
  ...buildCellFields(facts),
  soldOn,
  propertyType: toStoredType(propertyType),
  facts,
  importIds: FieldValue.arrayUnion(importId),
});

async function* splitIntoBatches(sales, skipCount) {
  let batch = [];
  let index = 0;
  for await (const sale of sales) {
    if (index++ >= skipCount) batch.push(sale);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Stores `sales`, resuming an interrupted run of the same import. Resolves to the number written.
 * @param {{ id: string, fileName: string, saleCount: number }} salesImport `id` must identify the sales and their order.
 * @param {AsyncIterable | Iterable} sales
 */
export async function saveSalesImport(server, salesImport, sales, onProgress) {
  const { db, now } = server;
  const { id, ...description } = salesImport;
  const path = `salesImports/${id}`;
  const initialCount = (await readPath(server, path))?.savedCount ?? 0;

  let savedCount = initialCount;
  for await (const batch of splitIntoBatches(sales, initialCount)) {
    savedCount += batch.length;
    const record = { ...description, savedCount, importedAt: new Date(now) };
    await transact(server, async ({ tx }) => {
      for (const sale of batch) {
        tx.set(db.doc(`sales/${sale.id}`), toStoredSale(sale, id), {
          merge: true,
        });
      }
      tx.set(db.doc(path), record);
    });
    onProgress?.(savedCount);
  }
  // Rounds that had too few sales are estimated again when they are next opened.
  await deleteQueryResults(
    server,
    db.collection("estimates").where("estimate", "==", null),
  );
  return savedCount - initialCount;
}

/** Deletes the sales that no other import holds, and resolves to their number. Safe to repeat. */
export async function removeSalesImport(server, id, onProgress) {
  const { db } = server;
  const importRef = db.doc(`salesImports/${id}`);
  const buildHoldersQuery = (collection) =>
    db.collection(collection).where("importIds", "array-contains", id);

  await importRef.update({ savedCount: 0 });
  let deletedCount = 0;
  await forEachPage(buildHoldersQuery("sales"), BATCH_SIZE, async (sales) => {
    const batch = db.batch();
    for (const sale of sales) {
      const saleRef = db.doc(`sales/${sale.id}`);
      if (sale.importIds.length > 1) {
        batch.update(saleRef, { importIds: FieldValue.arrayRemove(id) });
      } else {
        batch.delete(saleRef);
        deletedCount++;
      }
    }
    await batch.commit();
    onProgress?.(deletedCount);
  });
  // Stored estimates hold copies of sales.
  await deleteQueryResults(server, db.collection("estimates"));
  await importRef.delete();
  return deletedCount;
}
