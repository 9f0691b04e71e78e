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

export async function deleteDocuments({ db }, refs) {
  const writer = db.bulkWriter();
  await settleAll([...refs.map((ref) => writer.delete(ref)), writer.close()]);
}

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
