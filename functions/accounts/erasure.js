import {
  ERASED_CONTENT,
  ERASED_PUBLIC_CONTENT,
  mediaKeysIn,
  mediaKind,
  mediaOwner,
  storedKeys,
} from "@gablemark/domain";
import { readPath, readQuery } from "../lib/store.js";
import { eraseOffersAndComplaints } from "../offers/accounts.js";

async function submissionsOf(server, uid) {
  const deals = await readQuery(
    server,
    server.db.collection("deals").where("wholesalerId", "==", uid),
  );
  const timelines = await Promise.all(
    deals.map(async ({ id: dealId }) => {
      const events = await readQuery(
        server,
        server.db.collection(`deals/${dealId}/events`),
      );
      return events
        .filter(({ content }) => content)
        .map((event) => ({ ...event, dealId }));
    }),
  );
  return timelines.flat();
}

/** Every file of theirs except submitted photos, which reports and showings share. */
async function eraseFiles(server, uid, submissions) {
  const { db, mediaStore } = server;
  const personal = await Promise.all([
    readPath(server, `buyerQualifications/${uid}`),
    readQuery(server, db.collection(`users/${uid}/dealDrafts`)),
    readQuery(server, db.collection(`users/${uid}/applicationDrafts`)),
  ]);
  const submitted = new Set(mediaKeysIn(submissions));
  const isShared = (key) => mediaKind(key) === "photo" && submitted.has(key);
  // A draft is whatever its owner wrote, so it may name files that aren't theirs.
  const keys = [...new Set([...mediaKeysIn(personal), ...submitted])].filter(
    (key) => mediaOwner(key) === uid && !isShared(key),
  );
  for (const key of keys.flatMap(storedKeys)) await mediaStore?.remove(key);
}

/** Free text can hold a name or phone number. The figures stay, as the deal's history. */
const eraseSubmission = ({ db }, { dealId, id, content }) =>
  db
    .batch()
    .update(db.doc(`deals/${dealId}`), ERASED_PUBLIC_CONTENT)
    .update(db.doc(`deals/${dealId}/events/${id}`), {
      content: { ...content, ...ERASED_CONTENT },
      replies: {},
      // Format 1 copied the replies here.
      earlier: [],
    })
    .commit();

export async function erasePersonalData(server, uid) {
  const { db } = server;
  await eraseOffersAndComplaints(server, uid);
  const submissions = await submissionsOf(server, uid);
  // Files go first: the documents below are the only record of their keys.
  await eraseFiles(server, uid, submissions);
  await Promise.all(
    submissions.map((submission) => eraseSubmission(server, submission)),
  );

  const owned = [
    ...(await db.doc(`users/${uid}`).listCollections()),
    db.collection("buyerQualifications").where("userId", "==", uid),
    db.collection("savedCriteria").where("buyerId", "==", uid),
    db.collection("notifications").where("userId", "==", uid),
  ];
  const snapshots = await Promise.all(
    owned.map((query) => query.select().get()),
  );
  const writer = db.bulkWriter();
  await Promise.all([
    ...snapshots.flatMap(({ docs }) =>
      docs.map(({ ref }) => writer.delete(ref)),
    ),
    writer.close(),
  ]);
}
