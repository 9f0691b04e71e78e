import { mediaKeysIn, mediaOwner } from "@gablemark/domain";
import { getSubmissionQuotaPath } from "../deals/submissionQuota.js";
import {
  deleteDocuments,
  deleteQueryResults,
  forEachPage,
} from "../lib/paging.js";
import { countOf, readPaths } from "../lib/store.js";
import { eraseOffersAndComplaints } from "../offers/accounts.js";
import { clearReportProgress } from "../reviews/handOver.js";
import { eraseDeals, readContractedPhotoKeys } from "./dealErasure.js";
import { scheduleFileRemoval } from "./fileRemoval.js";

/** A draft can hold 200,000 characters. */
const DRAFT_PAGE_SIZE = 10;

/** Those `keys` of a reviewer's draft that no decision used and no reviewer copied. */
async function filterUnsharedKeys(server, dealId, keys) {
  const decidedKeys = mediaKeysIn(
    await readPaths(server, [`damageReports/${dealId}`, `reviews/${dealId}`]),
  );
  const reviews = server.db.collection("reviews");
  const copyCounts = await Promise.all(
    keys.map((key) =>
      countOf(reviews.where("photoKeysSeen", "array-contains", key)),
    ),
  );
  return keys.filter(
    (key, index) => !decidedKeys.includes(key) && copyCounts[index] === 0,
  );
}

/**
 * Erases a deleted user's documents and schedules the removal of their files.
 * It holds one page in memory, and is safe to interrupt and repeat.
 */
export async function erasePersonalData(server, { id: uid, role }) {
  const { db } = server;
  const contractedKeys = await readContractedPhotoKeys(server, uid);
  // A draft is whatever its owner wrote, so it may name files that aren't theirs.
  const isErasable = (key) =>
    mediaOwner(key) === uid && !contractedKeys.has(key);

  function listErasableKeys(document) {
    const keys = mediaKeysIn(document).filter(isErasable);
    return role === "reviewer"
      ? filterUnsharedKeys(server, document.id, keys)
      : keys;
  }

  async function deleteWithFiles(documents, refs) {
    const keyLists = await Promise.all(documents.map(listErasableKeys));
    await scheduleFileRemoval(server, keyLists.flat());
    if (role === "reviewer")
      await Promise.all(
        documents.map(({ id }) => clearReportProgress(server, id, uid)),
      );
    await deleteDocuments(server, refs);
  }

  await eraseOffersAndComplaints(server, uid);
  await eraseDeals(server, uid, isErasable);
  for (const query of [
    db.collection("buyerQualifications").where("userId", "==", uid),
    ...(await db.doc(`users/${uid}`).listCollections()),
  ]) {
    await forEachPage(query, DRAFT_PAGE_SIZE, deleteWithFiles);
  }
  for (const query of [
    db.collection("savedCriteria").where("buyerId", "==", uid),
    db.collection("notifications").where("userId", "==", uid),
  ]) {
    await deleteQueryResults(server, query);
  }
  await db.doc(getSubmissionQuotaPath(uid)).delete();
}
