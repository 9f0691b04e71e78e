import {
  ERASED_CONTENT,
  ERASED_PUBLIC_CONTENT,
  mediaKeysIn,
} from "@gablemark/domain";
import { eraseConversation } from "../conversations/erasure.js";
import { forEachPage } from "../lib/paging.js";
import { settleAll } from "../lib/settleAll.js";
import { readPath, readPaths } from "../lib/store.js";
import { scheduleFileRemoval } from "./fileRemoval.js";

// A deleted wholesaler's deals keep their facts and figures, as the marketplace's history.
// They lose their files, and their free text, which can hold a name or phone number.

const PAGE_SIZE = 10;

const buildOwnDealsQuery = ({ db }, uid) =>
  db.collection("deals").where("wholesalerId", "==", uid);

/** The photo keys that the wholesaler's sold deals and standing contracts use, as a Set. */
export async function readContractedPhotoKeys(server, uid) {
  const keys = new Set();
  const query = buildOwnDealsQuery(server, uid).where("status", "in", [
    "under_contract",
    "sold",
  ]);
  await forEachPage(query, PAGE_SIZE, async (page) => {
    const deals = page.filter(({ fellThrough }) => !fellThrough);
    const reports = await readPaths(
      server,
      deals.map(({ id }) => `damageReports/${id}`),
    );
    for (const key of mediaKeysIn([deals, reports])) keys.add(key);
  });
  return keys;
}

function buildErasedSubmission({ content }, isErasable) {
  const photos = content.photos.filter(({ key }) => !isErasable(key));
  return {
    content: { ...content, ...ERASED_CONTENT, photos },
    replies: {},
    // Format 1 stored a copy of the replies here.
    earlier: [],
  };
}

function eraseSubmissions(server, dealId, isErasable) {
  const events = server.db.collection(`deals/${dealId}/events`);
  return forEachPage(events, PAGE_SIZE, async (page) => {
    const submissions = page.filter(({ content }) => content);
    await scheduleFileRemoval(
      server,
      mediaKeysIn(submissions).filter(isErasable),
    );
    await settleAll(
      submissions.map((event) =>
        events.doc(event.id).update(buildErasedSubmission(event, isErasable)),
      ),
    );
  });
}

/** Clears the erased covers of the documents that `query` matches. */
const clearCovers = (query, isErasable) =>
  forEachPage(query, PAGE_SIZE, (documents, refs) =>
    settleAll(
      documents.map(async ({ coverKey }, index) => {
        if (coverKey && isErasable(coverKey))
          await refs[index].update({ coverKey: null });
      }),
    ),
  );

async function clearReportPhotos(server, dealId, isErasable) {
  const { db } = server;
  const path = `damageReports/${dealId}`;
  const report = await readPath(server, path);
  if (!report) return;
  const clearPhotos = ({ items }, ref) =>
    ref.update({
      items: items.map((item) => ({
        ...item,
        photoKeys: item.photoKeys.filter((key) => !isErasable(key)),
      })),
    });
  await clearPhotos(report, db.doc(path));
  await forEachPage(
    db.collection(`${path}/earlierVersions`),
    PAGE_SIZE,
    (versions, refs) =>
      settleAll(
        versions.map((version, index) => clearPhotos(version, refs[index])),
      ),
  );
}

async function eraseDeal(server, deal, isErasable) {
  const { db } = server;
  const isRetained = (key) => !isErasable(key);
  await eraseSubmissions(server, deal.id, isErasable);
  await eraseConversation(server, deal.id, isErasable);
  await clearReportPhotos(server, deal.id, isErasable);
  for (const collection of ["showings", "offers"]) {
    const query = db.collection(collection).where("dealId", "==", deal.id);
    await clearCovers(query, isErasable);
  }

  const review = await readPath(server, `reviews/${deal.id}`);
  await db.doc(`reviews/${deal.id}`).update({
    // They hold a lockbox code, and can name the wholesaler.
    accessInstructions: "",
    coverKey:
      review.coverKey && isErasable(review.coverKey) ? null : review.coverKey,
  });
  await db.doc(`deals/${deal.id}`).update({
    ...ERASED_PUBLIC_CONTENT,
    photoKeys: deal.photoKeys.filter(isRetained),
    photoShots: deal.photoShots.filter((shot, index) =>
      isRetained(deal.photoKeys[index]),
    ),
  });
}

/** `isErasable(key)` says whether a file goes with the account. */
export const eraseDeals = (server, uid, isErasable) =>
  forEachPage(buildOwnDealsQuery(server, uid), PAGE_SIZE, (deals) =>
    settleAll(deals.map((deal) => eraseDeal(server, deal, isErasable))),
  );
