import { z } from "zod/v3";
import { MAX_CONVERSATION_MESSAGES, throwIf } from "@gablemark/domain";
import {
  dealInput,
  readsDeal,
  requireVisible,
} from "../deals/transitionDeal.js";
import { readQuery } from "../lib/store.js";

// Each action names the number of messages that the caller saw, so it never covers a later one.

const seenInput = dealInput({
  messageCount: z.number().int().min(1).max(MAX_CONVERSATION_MESSAGES),
});

const readsConversation = (input) => ({
  ...readsDeal(input),
  conversation: `conversations/${input.dealId}`,
});

function requireConversation(docs) {
  requireVisible(docs);
  throwIf(!docs.conversation, "not_found");
}

/** Also marks the caller's notifications of these messages as read. */
export const markMessagesRead = {
  allowedRoles: ["wholesaler", "reviewer"],
  input: seenInput,
  reads: readsConversation,
  async change({ db, tx, uid, input }, docs) {
    requireConversation(docs);
    const { messageCount, unreadCounts } = docs.conversation;
    const { role } = docs.user;
    const unseenCount = Math.max(0, messageCount - input.messageCount);
    const unreadCount = Math.min(unreadCounts[role], unseenCount);
    tx.update(db.doc(`conversations/${input.dealId}`), {
      [`unreadCounts.${role}`]: unreadCount,
    });
    if (unreadCount > 0) return;

    const notifications = await readQuery(
      { db },
      db
        .collection("notifications")
        .where("userId", "==", uid)
        .where("dealId", "==", input.dealId)
        .where("kind", "==", "new_message")
        .where("read", "==", false),
    );
    for (const { id } of notifications)
      tx.update(db.doc(`notifications/${id}`), { read: true });
  },
};

/** Records that the latest message needs no answer. */
export const dismissQuestion = {
  allowedRoles: ["reviewer"],
  input: seenInput,
  reads: readsConversation,
  change({ db, tx, input }, docs) {
    requireConversation(docs);
    throwIf(
      docs.conversation.messageCount !== input.messageCount,
      "conversation_changed",
    );
    for (const collection of ["conversations", "reviews"])
      tx.update(db.doc(`${collection}/${input.dealId}`), { waitingOn: null });
  },
};
