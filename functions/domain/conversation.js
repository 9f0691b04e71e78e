import { z } from "zod/v3";
import { MOST_DOCUMENTS } from "./accounts.js";
import { allDistinct, lineField, paragraphsField } from "./fields.js";
import { mediaKeyField } from "./media.js";
import { formatCount, formatList, tidyLine } from "./words.js";

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_PHOTOS = 10;
export const MAX_MESSAGE_DOCUMENTS = MOST_DOCUMENTS;
export const MAX_CONVERSATION_MESSAGES = 200;
export const MAX_CONVERSATION_FILES = 60;
const MAX_TOPIC_LENGTH = 200;
const MAX_EXCERPT_LENGTH = 160;

/** The media kind of each role's documents. Only its owner and reviewers can open a "paper". */
export const MESSAGE_DOCUMENT_KINDS = {
  wholesaler: "paper",
  reviewer: "attachment",
};

/**
 * conversations/{dealId}. It exists from the first message on.
 * @typedef {object} Conversation
 * @property {string} wholesalerId
 * @property {?string} reviewerId The reviewer who wrote last.
 * @property {number} messageCount
 * @property {number} fileCount
 * @property {{ wholesaler: number, reviewer: number }} unreadCounts Reviewers share one count.
 * @property {?("wholesaler" | "reviewer")} waitingOn The side that owes an answer.
 * @property {number} lastMessageAt
 */

/**
 * conversations/{dealId}/messages/{number}
 * @typedef {object} Message
 * @property {number} number From 1.
 * @property {string} authorId
 * @property {"wholesaler" | "reviewer"} authorRole
 * @property {?string} topic The flag or advice item that it is about.
 * @property {string} text
 * @property {string[]} photoKeys
 * @property {{ key: string, name: string }[]} documents
 * @property {boolean} hasFiles
 * @property {number} sentAt
 */

export const EMPTY_CONVERSATION = {
  reviewerId: null,
  messageCount: 0,
  fileCount: 0,
  unreadCounts: { wholesaler: 0, reviewer: 0 },
  waitingOn: null,
};

export const MESSAGE_FIELDS = {
  text: paragraphsField(MAX_MESSAGE_LENGTH).default(""),
  topic: lineField(MAX_TOPIC_LENGTH).nullable().default(null),
  photoKeys: z
    .array(mediaKeyField("photo"))
    .max(MAX_MESSAGE_PHOTOS, `Attach up to ${MAX_MESSAGE_PHOTOS} photos.`)
    .refine(allDistinct)
    .default([]),
  documents: z
    .array(
      z.strictObject({
        key: z.union(
          Object.values(MESSAGE_DOCUMENT_KINDS).map((kind) =>
            mediaKeyField(kind),
          ),
        ),
        name: lineField(255),
      }),
    )
    .max(
      MAX_MESSAGE_DOCUMENTS,
      `Attach up to ${MAX_MESSAGE_DOCUMENTS} documents.`,
    )
    .refine((documents) => allDistinct(documents.map(({ key }) => key)))
    .default([]),
  // A reviewer's choice. Null leaves it to expectsReplyByDefault.
  expectsReply: z.boolean().nullable().default(null),
};

export const listMessageFileKeys = ({ photoKeys, documents }) => [
  ...photoKeys,
  ...documents.map(({ key }) => key),
];

/** Adds the rule that a message has text or a file to a schema of MESSAGE_FIELDS. */
export const requireMessageContent = (schema) =>
  schema.refine(
    (message) => message.text !== "" || listMessageFileKeys(message).length > 0,
    { path: ["text"], message: "Write a message or attach a file first." },
  );

export const messageFormSchema = requireMessageContent(
  z.object(MESSAGE_FIELDS),
);

export const BLANK_MESSAGE_FORM = z.object(MESSAGE_FIELDS).parse({});

/** A reviewer's message is a question, unless it answers the wholesaler's without raising a topic. */
export const expectsReplyByDefault = (conversation, { topic }) =>
  conversation.waitingOn !== "reviewer" || Boolean(topic);

export const getRecipientRole = (authorRole) =>
  authorRole === "reviewer" ? "wholesaler" : "reviewer";

/** The counts and the waiting side of `conversation` after `message`. */
export function appendMessage(conversation, message) {
  const { authorId, authorRole } = message;
  const recipientRole = getRecipientRole(authorRole);
  const isFromReviewer = authorRole === "reviewer";
  const expectsReply =
    !isFromReviewer ||
    (message.expectsReply ?? expectsReplyByDefault(conversation, message));
  return {
    reviewerId: isFromReviewer ? authorId : conversation.reviewerId,
    messageCount: conversation.messageCount + 1,
    fileCount: conversation.fileCount + listMessageFileKeys(message).length,
    unreadCounts: {
      [authorRole]: 0,
      [recipientRole]: conversation.unreadCounts[recipientRole] + 1,
    },
    waitingOn: expectsReply ? recipientRole : null,
  };
}

/** "2 photos and 1 document", or "" for none. */
export const describeMessageFiles = ({ photoKeys, documents }) =>
  formatList(
    [
      photoKeys.length > 0 && formatCount(photoKeys.length, "photo"),
      documents.length > 0 && formatCount(documents.length, "document"),
    ].filter(Boolean),
  );

function truncateLine(text, maxLength) {
  const line = tidyLine(text);
  // tidyLine also drops the half of a surrogate pair that the cut may leave.
  return line.length <= maxLength
    ? line
    : `${tidyLine(line.slice(0, maxLength - 1))}…`;
}

export const formatMessageTopic = (text) =>
  truncateLine(text, MAX_TOPIC_LENGTH);

export const buildMessageExcerpt = (message) =>
  message.text
    ? `“${truncateLine(message.text, MAX_EXCERPT_LENGTH)}”`
    : `Attached: ${describeMessageFiles(message)}.`;
