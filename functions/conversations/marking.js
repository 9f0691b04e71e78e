import { z } from "zod/v3";
import { MAX_CONVERSATION_MESSAGES, throwIf } from "@gablemark/domain";
import {
  dealInput,
  readsDeal,
  requireVisible,
} from "../deals/transitionDeal.js";
import { readPaths, readQuery, transact } from "../lib/store.js";

// Each action names the number of messages that the caller saw, so it never covers a later one.

const seenInput = dealInput({
  messageCount: z.number().int().min(1).max(MAX_CONVERSATION_MESSAGES),
});

const getConversationReads = (input) => ({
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
  reads: getConversationReads,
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

function clearWaitingSide({ db, tx }, dealId) {
  for (const collection of ["conversations", "reviews"])
    tx.update(db.doc(`${collection}/${dealId}`), { waitingOn: null });
}

/** Records that the latest message needs no answer. */
export const dismissQuestion = {
  allowedRoles: ["reviewer"],
  input: seenInput,
  reads: getConversationReads,
  change(context, docs) {
    const { dealId, messageCount } = context.input;
    requireConversation(docs);
    throwIf(
      docs.conversation.messageCount !== messageCount,
      "conversation_changed",
    );
    clearWaitingSide(context, dealId);
  },
};

const WHOLESALER_RESPONSES = ["resubmit", "revise", "withdraw"];

/** A new round or a withdrawal supersedes the reviewers' earlier questions. Safe to repeat. */
export async function stopWaitingOnWholesaler(server, dealId, event) {
  if (!WHOLESALER_RESPONSES.includes(event.action)) return;
  await transact(server, async (context) => {
    const [conversation, { at: respondedAt }] = await readPaths(context, [
      `conversations/${dealId}`,
      `deals/${dealId}/events/${event.version}`,
    ]);
    if (
      conversation?.waitingOn === "wholesaler" &&
      conversation.lastMessageAt <= respondedAt
    )
      clearWaitingSide(context, dealId);
  });
}
