import { formatCount, fromSnapshot } from "@gablemark/domain";
import { readPath, transact, upsert } from "../../functions/lib/store.js";
import { MIGRATIONS } from "./steps.js";

const PAGE_SIZE = 100;

/**
 * Migrates the next page and saves the cursor in one transaction, so an interruption
 * repeats no document and a concurrent change is not overwritten. Resolves to the progress.
 */
const migratePage = (server, migration, pageSize) =>
  transact(server, async (context) => {
    const { db, tx } = context;
    const progressPath = `migrations/${migration.number}`;
    const previous = await readPath(context, progressPath);
    if (previous?.isComplete) return previous;

    const firstPage = db
      .collectionGroup(migration.collectionId)
      .orderBy("__name__")
      .limit(pageSize);
    const { docs } = await tx.get(
      previous ? firstPage.startAfter(db.doc(previous.cursor)) : firstPage,
    );
    const writes = await Promise.all(
      docs.map((snapshot) =>
        migration.listWrites(
          context,
          fromSnapshot(snapshot),
          snapshot.ref.path,
        ),
      ),
    );
    for (const [path, fields] of writes.flat()) upsert(context, path, fields);

    const progress = {
      cursor: docs.at(-1)?.ref.path ?? null,
      documentCount: (previous?.documentCount ?? 0) + docs.length,
      isComplete: docs.length < pageSize,
    };
    tx.set(db.doc(progressPath), progress);
    return progress;
  });

/** Runs each unfinished migration in order. Resolves to the number that it ran. */
export async function runMigrations(
  server,
  { migrations = MIGRATIONS, pageSize = PAGE_SIZE, onProgress } = {},
) {
  let migrationCount = 0;
  for (const migration of migrations) {
    let progress = await readPath(server, `migrations/${migration.number}`);
    if (!progress?.isComplete) migrationCount++;
    while (!progress?.isComplete) {
      progress = await migratePage(server, migration, pageSize);
      onProgress?.(
        `Step ${migration.number}, ${migration.description}: ${formatCount(progress.documentCount, "document")}`,
      );
    }
  }
  return migrationCount;
}

export const migrate = {
  options: [],
  async run(server, options, { onProgress }) {
    const migrationCount = await runMigrations(server, { onProgress });
    return `Ran ${formatCount(migrationCount, "step")}. The data is up to date.`;
  },
};
