import { error as logError } from "firebase-functions/logger";
import pTimeout from "p-timeout";
import { mediaOwner, storedKeys } from "@gablemark/domain";
import { forEachPage, writeInBulk } from "../lib/paging.js";
import { settleAll } from "../lib/settleAll.js";
import { countOf } from "../lib/store.js";

// Each file that is left to remove has a document, which is deleted once the
// MediaStore has removed it. An interrupted run therefore loses no progress.

const CONCURRENT_REMOVAL_COUNT = 20;
const REMOVAL_TIMEOUT_MS = 10_000;

const getRemovalRef = ({ db }, key) =>
  db.doc(`fileRemovals/${encodeURIComponent(key)}`);

/** Without `ownerId`, the query covers every account. */
function buildRemovalsQuery({ db }, ownerId) {
  const removals = db.collection("fileRemovals");
  return ownerId ? removals.where("ownerId", "==", ownerId) : removals;
}

/** Call this before deleting the documents that hold `keys`. A photo's thumbnail is included. */
export async function scheduleFileRemoval(server, keys) {
  const fileKeys = [...new Set(keys)].flatMap(storedKeys);
  await writeInBulk(server, (writer) =>
    fileKeys.map((key) =>
      writer.set(getRemovalRef(server, key), { key, ownerId: mediaOwner(key) }),
    ),
  );
}

export const countScheduledFiles = (server, ownerId) =>
  countOf(buildRemovalsQuery(server, ownerId));

/** Removes the scheduled files of one account or of all, and logs an error if any remains. */
export async function removeScheduledFiles(
  server,
  { ownerId, timeoutMs = REMOVAL_TIMEOUT_MS } = {},
) {
  let fileCount = 0;
  let cause = "The server has no MediaStore";

  async function removeFile({ key }) {
    try {
      await pTimeout(server.mediaStore.remove(key), {
        milliseconds: timeoutMs,
      });
    } catch (error) {
      fileCount++;
      cause = error.code ?? error.name;
      return;
    }
    await getRemovalRef(server, key).delete();
  }

  if (server.mediaStore) {
    await forEachPage(
      buildRemovalsQuery(server, ownerId),
      CONCURRENT_REMOVAL_COUNT,
      (removals) => settleAll(removals.map(removeFile)),
    );
  } else {
    fileCount = await countScheduledFiles(server, ownerId);
  }
  if (fileCount > 0)
    logError("Files of deleted accounts remain", { fileCount, cause });
}
