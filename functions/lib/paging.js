import { fromSnapshot } from "@gablemark/domain";
import { settleAll } from "./settleAll.js";

const DELETION_PAGE_SIZE = 200;

/** Calls `handlePage(documents, refs)` for each page of `query` in turn, so memory holds one page. */
export async function forEachPage(query, pageSize, handlePage) {
  let pageQuery = query;
  while (pageQuery) {
    const { docs } = await pageQuery.limit(pageSize).get();
    if (docs.length === 0) return;
    await handlePage(
      docs.map(fromSnapshot),
      docs.map(({ ref }) => ref),
    );
    pageQuery = docs.length === pageSize ? query.startAfter(docs.at(-1)) : null;
  }
}

/** `queueWrites(writer)` returns the promises of its writes. They are not atomic, and every one is attempted. */
export async function writeInBulk({ db }, queueWrites) {
  const writer = db.bulkWriter();
  await settleAll([...queueWrites(writer), writer.close()]);
}

export const deleteDocuments = (server, refs) =>
  writeInBulk(server, (writer) => refs.map((ref) => writer.delete(ref)));

/** Deletes every document that `query` matches, without loading its fields. */
export async function deleteQueryResults(server, query) {
  let page;
  do {
    page = (await query.select().limit(DELETION_PAGE_SIZE).get()).docs;
    await deleteDocuments(
      server,
      page.map(({ ref }) => ref),
    );
  } while (page.length === DELETION_PAGE_SIZE);
}
