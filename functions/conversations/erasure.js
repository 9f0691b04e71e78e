import { listMessageFileKeys } from "@gablemark/domain";
import { scheduleFileRemoval } from "../accounts/fileRemoval.js";
import { deleteQueryResults } from "../lib/paging.js";
import { readPath, readQuery } from "../lib/store.js";

/**
 * Deletes a deal's conversation, both sides' files and its excerpts in every inbox. Safe to repeat.
 * `isErasable(key)` says whether one of the wholesaler's files goes with their account.
 */
export async function eraseConversation(server, dealId, isErasable) {
  const { db } = server;
  const path = `conversations/${dealId}`;
  if (!(await readPath(server, path))) return;

  const messagesQuery = db.collection(`${path}/messages`);
  const fileKeys = (await readQuery(server, messagesQuery)).flatMap((message) =>
    listMessageFileKeys(message).filter(
      (key) => message.authorRole === "reviewer" || isErasable(key),
    ),
  );
  await scheduleFileRemoval(server, fileKeys);
  await deleteQueryResults(server, messagesQuery);
  await deleteQueryResults(
    server,
    db
      .collection("notifications")
      .where("dealId", "==", dealId)
      .where("kind", "==", "new_message"),
  );
  await db
    .batch()
    .update(db.doc(`reviews/${dealId}`), {
      waitingOn: null,
      lastMessageAt: null,
    })
    .delete(db.doc(path))
    .commit();
}
