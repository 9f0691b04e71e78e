import { forEachPage } from "../lib/paging.js";
import { readPath, readPaths, transact } from "../lib/store.js";
import { buildStoredSale, listOtherVersions } from "./storedSale.js";

// salesImports/{id} is incomplete while savedCount is under saleCount.

const BATCH_SIZE = 400;
const ESTIMATE_PAGE_SIZE = 20;

const getSalePath = ({ id }) => `sales/${id}`;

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
    await transact(server, async (context) => {
      const storedSales = await readPaths(context, batch.map(getSalePath));
      for (const [index, sale] of batch.entries()) {
        const versions = [
          ...listOtherVersions(storedSales[index], id),
          { importId: id, sale },
        ];
        context.tx.set(db.doc(getSalePath(sale)), buildStoredSale(versions));
      }
      context.tx.set(db.doc(path), record);
    });
    onProgress?.(savedCount);
  }
  // Rounds that had too few sales are estimated again when they are next opened.
  await invalidateEstimates(
    server,
    db.collection("estimates").where("estimate", "==", null),
  );
  return savedCount - initialCount;
}

/**
 * Stored estimates hold copies of sales. Each one in the query loses any deleted sales,
 * so that a decision in progress still freezes the others, and is computed again on its next opening.
 */
function invalidateEstimates(server, estimatesQuery) {
  return forEachPage(estimatesQuery, ESTIMATE_PAGE_SIZE, async (page, refs) => {
    for (const [index, { candidates }] of page.entries()) {
      const storedSales = await readPaths(server, candidates.map(getSalePath));
      await refs[index].update({
        candidates: candidates.filter(
          (sale, saleIndex) => storedSales[saleIndex],
        ),
        isStale: true,
      });
    }
  });
}

/** Deletes the sales that no other import holds, and resolves to their number. Safe to repeat. */
export async function removeSalesImport(server, id, onProgress) {
  const { db } = server;
  const importRef = db.doc(`salesImports/${id}`);
  const buildHoldersQuery = (collection) =>
    db.collection(collection).where("importIds", "array-contains", id);

  await importRef.update({ savedCount: 0 });
  let deletedCount = 0;
  await forEachPage(
    buildHoldersQuery("sales"),
    BATCH_SIZE,
    async (page, refs) => {
      const batch = db.batch();
      for (const [index, storedSale] of page.entries()) {
        const versions = listOtherVersions(storedSale, id);
        if (versions.length > 0) {
          batch.set(refs[index], buildStoredSale(versions));
        } else {
          batch.delete(refs[index]);
          deletedCount++;
        }
      }
      await batch.commit();
      onProgress?.(deletedCount);
    },
  );
  await invalidateEstimates(server, buildHoldersQuery("estimates"));
  await importRef.delete();
  return deletedCount;
}
