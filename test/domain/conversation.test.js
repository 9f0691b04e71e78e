import {
  appendMessage,
  BLANK_MESSAGE_FORM,
  buildMessageExcerpt,
  EMPTY_CONVERSATION,
  formatMessageTopic,
  messageFormSchema,
} from "@gablemark/domain";

const buildMessage = (authorRole, fields) => ({
  ...BLANK_MESSAGE_FORM,
  authorId: authorRole,
  authorRole,
  text: "Hello",
  ...fields,
});

const QUESTION = buildMessage("wholesaler");
const REVIEWER_MESSAGE = buildMessage("reviewer");

const replayMessages = (messages) =>
  messages.reduce(appendMessage, EMPTY_CONVERSATION);

// prettier-ignore
test.each([
  ["a reviewer's first message", "wholesaler", [REVIEWER_MESSAGE]],
  ["a reviewer's remark", null, [buildMessage("reviewer", { expectsReply: false })]],
  ["a wholesaler's reply", "reviewer", [REVIEWER_MESSAGE, QUESTION]],
  ["a reviewer's answer", null, [QUESTION, REVIEWER_MESSAGE]],
  ["an answer that asks back", "wholesaler", [QUESTION, buildMessage("reviewer", { expectsReply: true })]],
  ["a message about a flag", "wholesaler", [QUESTION, buildMessage("reviewer", { topic: "Lead paint" })]],
])("after %s, waitingOn is %s", (description, expected, messages) => {
  expect(replayMessages(messages).waitingOn).toBe(expected);
});

test("messages are unread only for the other side", () => {
  const { unreadCounts } = replayMessages([
    REVIEWER_MESSAGE,
    QUESTION,
    QUESTION,
  ]);
  expect(unreadCounts).toEqual({ wholesaler: 0, reviewer: 2 });
});

test.each([
  [" \n ", "Write a message or attach a file first."],
  ["x".repeat(2001), "Keep this to 2,000 characters or fewer."],
])("invalid text %# gets its message", (text, message) => {
  expect(messageFormSchema.safeParse({ text }).error.issues).toMatchObject([
    { message },
  ]);
});

test("a file alone is a message", () => {
  const message = messageFormSchema.parse({
    photoKeys: ["photo/dana/0123456789.jpg"],
  });
  expect(buildMessageExcerpt(message)).toBe("Attached: 1 photo.");
});

test("an excerpt never ends in half an emoji", () => {
  const message = buildMessage("reviewer", { text: "🏠".repeat(100) });
  expect(buildMessageExcerpt(message)).toBe(`“${"🏠".repeat(79)}…”`);
});

test("a long flag is cut to a valid topic", () => {
  const topic = formatMessageTopic("word ".repeat(100));
  expect(messageFormSchema.safeParse({ text: "Why?", topic }).success).toBe(
    true,
  );
});
