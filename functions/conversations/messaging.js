import {
  appendMessage,
  buildMessageExcerpt,
  EMPTY_CONVERSATION,
  getClaimHolder,
  getRecipientRole,
  isActive,
  listMessageFileKeys,
  MAX_CONVERSATION_FILES,
  MAX_CONVERSATION_MESSAGES,
  mediaKind,
  mediaOwner,
  MESSAGE_DOCUMENT_KINDS,
  MESSAGE_FIELDS,
  requireMessageContent,
  throwIf,
} from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { notifyOfDeal } from "../deals/notifications.js";
import {
  dealInput,
  readsDeal,
  requireVisible,
} from "../deals/transitionDeal.js";
import { readPath, readPaths } from "../lib/store.js";

/** Past this many unread messages, further ones send no notification. */
const MAX_NOTIFIED_UNREAD_COUNT = 3;

function requireOwnFiles(user, message) {
  const documentKind = MESSAGE_DOCUMENT_KINDS[user.role];
  throwIf(
    listMessageFileKeys(message).some((key) => mediaOwner(key) !== user.id) ||
      message.documents.some(({ key }) => mediaKind(key) !== documentKind),
    "foreign_file",
  );
}

/** The reviewers who hold the deal, decided it or last wrote. With none of them active, the whole team. */
async function listInvolvedReviewerIds(
  context,
  { deal, review, conversation },
) {
  const involvedIds = new Set(
    [
      getClaimHolder(review, context.now),
      deal.reviewerId,
      conversation?.reviewerId,
    ].filter(Boolean),
  );
  const involved = await readPaths(
    context,
    [...involvedIds].map((id) => `users/${id}`),
  );
  const activeIds = involved.filter(isActive).map(({ id }) => id);
  // The query runs outside the transaction, so that it locks no profile.
  return activeIds.length > 0
    ? activeIds
    : listActiveReviewerIds({ db: context.db });
}

async function listRecipientIds(context, docs) {
  if (docs.user.role === "wholesaler")
    return listInvolvedReviewerIds(context, docs);
  // Read in the transaction, so that no message commits after the account's erasure.
  const wholesaler = await readPath(context, `users/${docs.deal.wholesalerId}`);
  throwIf(!isActive(wholesaler), "conversation_closed");
  return [wholesaler.id];
}

function notifyRecipients(context, { deal, message, recipientIds }) {
  const author =
    message.authorRole === "reviewer" ? "A reviewer" : "The wholesaler";
  notifyOfDeal(context, recipientIds, deal, {
    kind: "new_message",
    body: `${author} wrote about ${deal.address}.`,
    excerpt: buildMessageExcerpt(message),
  });
}

/** Writes nothing to the deal or its timeline, so its status, version and 24 hours are unchanged. */
export const sendMessage = {
  allowedRoles: ["wholesaler", "reviewer"],
  input: requireMessageContent(dealInput(MESSAGE_FIELDS)),
  reads: (input) => ({
    ...readsDeal(input),
    review: `reviews/${input.dealId}`,
    conversation: `conversations/${input.dealId}`,
  }),
  async change(context, docs) {
    requireVisible(docs);
    const { db, tx, now } = context;
    const { user, deal, conversation } = docs;
    const { dealId, expectsReply, ...content } = context.input;
    const message = { ...content, authorId: user.id, authorRole: user.role };
    requireOwnFiles(user, message);
    const state = appendMessage(conversation ?? EMPTY_CONVERSATION, {
      ...message,
      expectsReply,
    });
    throwIf(state.messageCount > MAX_CONVERSATION_MESSAGES, "message_limit");
    throwIf(state.fileCount > MAX_CONVERSATION_FILES, "message_file_limit");
    const recipientIds = await listRecipientIds(context, docs);

    const number = state.messageCount;
    const sentAt = new Date(now);
    tx.create(db.doc(`conversations/${dealId}/messages/${number}`), {
      ...message,
      number,
      hasFiles: listMessageFileKeys(message).length > 0,
      sentAt,
    });
    tx.set(db.doc(`conversations/${dealId}`), {
      ...state,
      wholesalerId: deal.wholesalerId,
      lastMessageAt: sentAt,
    });
    tx.update(db.doc(`reviews/${dealId}`), {
      waitingOn: state.waitingOn,
      lastMessageAt: sentAt,
    });
    if (
      state.unreadCounts[getRecipientRole(user.role)] <=
      MAX_NOTIFIED_UNREAD_COUNT
    )
      notifyRecipients(context, { deal, message, recipientIds });
    return { number };
  },
};
