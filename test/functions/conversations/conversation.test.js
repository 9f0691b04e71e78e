import { removeScheduledFiles } from "../../../functions/accounts/fileRemoval.js";
import { followUpDealEvent } from "../../../functions/deals/followUp.js";
import {
  buildMediaKey,
  createUser,
  getDeal,
  getDocument,
  listDocuments,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  createMany,
  expectActionError,
  getLastEvent,
  getReview,
  getSortedUids,
  listNotifications,
  listRecipients,
  startServer,
} from "../helpers.js";

let server, wholesaler, reviewer, colleague, deal;

beforeEach(async () => {
  server = startServer();
  [wholesaler, reviewer, colleague] = await Promise.all(
    ["wholesaler", "reviewer", "reviewer"].map((role) =>
      createUser(server, role),
    ),
  );
  deal = await submitDeal(server, { wholesaler });
});

const callAction = (user, name, input, options) =>
  server.callAction(
    user,
    `deals.${name}`,
    { dealId: deal.id, ...input },
    options,
  );

const sendMessage = (user, fields, options) =>
  callAction(
    user,
    "sendMessage",
    { text: "Would 235k work?", ...fields },
    options,
  );

const getConversation = () => getDocument(server, `conversations/${deal.id}`);

const listMessages = () =>
  listDocuments(server, `conversations/${deal.id}/messages`);

const buildDocument = (owner, kind) => ({
  key: buildMediaKey(owner, kind),
  name: "contract.pdf",
});

describe("a message", () => {
  test("leaves the deal unchanged", async () => {
    server.advanceClock(60_000);
    await sendMessage(wholesaler, {
      documents: [buildDocument(wholesaler, "paper")],
    });
    expect(await getDeal(server, deal)).toEqual(deal);
  });

  test("changes only the waiting side of the queue row", async () => {
    const review = await getReview(server, deal);
    server.advanceClock(60_000);
    await sendMessage(reviewer);
    expect(await getReview(server, deal)).toEqual({
      ...review,
      waitingOn: "wholesaler",
      lastMessageAt: server.now,
    });
  });

  test("stays unanswered through a rejection and a resubmission", async () => {
    await sendMessage(wholesaler);
    await resubmitDeal(server, await rejectDeal(server, deal, { reviewer }), {
      content: { askingPrice: 130_000 },
    });
    expect((await getReview(server, deal)).waitingOn).toBe("reviewer");
  });

  test("is stored once when its request is repeated", async () => {
    await createMany(2, () =>
      sendMessage(wholesaler, {}, { requestId: "first" }),
    );
    expect(await listMessages()).toHaveLength(1);
  });

  test("gets its own number when both sides write at once", async () => {
    await Promise.all([sendMessage(wholesaler), sendMessage(reviewer)]);
    expect((await listMessages()).map(({ number }) => number)).toEqual([1, 2]);
  });

  test("can't hold another user's file", () =>
    expectActionError(
      sendMessage(wholesaler, { photoKeys: [buildMediaKey(reviewer)] }),
      "foreign_file",
    ));

  test("can't hold a reviewer's document that the wholesaler couldn't open", () =>
    expectActionError(
      sendMessage(reviewer, { documents: [buildDocument(reviewer, "paper")] }),
      "foreign_file",
    ));

  test.each([
    ["message_limit", { messageCount: 200 }],
    ["message_file_limit", { fileCount: 60 }],
  ])("is refused with %s", async (reason, counts) => {
    await sendMessage(wholesaler);
    await server.db.doc(`conversations/${deal.id}`).update(counts);
    await expectActionError(
      sendMessage(wholesaler, { photoKeys: [buildMediaKey(wholesaler)] }),
      reason,
    );
  });
});

describe("notifications", () => {
  test("quote a reviewer's message to the wholesaler", async () => {
    await sendMessage(reviewer, { text: "Is there\nlead paint?" });
    expect(await listNotifications(server, "new_message")).toMatchObject([
      {
        userId: wholesaler.uid,
        dealId: deal.id,
        excerpt: "“Is there lead paint?”",
      },
    ]);
  });

  test("go to the whole team when no reviewer is involved", async () => {
    await sendMessage(wholesaler);
    expect(await listRecipients(server, "new_message")).toEqual(
      getSortedUids([reviewer, colleague]),
    );
  });

  test("go only to the reviewer who rejected the deal", async () => {
    await rejectDeal(server, deal, { reviewer });
    await sendMessage(wholesaler);
    expect(await listRecipients(server, "new_message")).toEqual([reviewer.uid]);
  });

  test("go to the team once that reviewer is removed", async () => {
    await rejectDeal(server, deal, { reviewer });
    await server.callAction(reviewer, "accounts.deleteAccount");
    await sendMessage(wholesaler);
    expect(await listRecipients(server, "new_message")).toEqual([
      colleague.uid,
    ]);
  });

  test("stop after three unread messages", async () => {
    for (let count = 0; count < 5; count++) await sendMessage(reviewer);
    expect(await listNotifications(server, "new_message")).toHaveLength(3);
  });
});

describe("marking as read", () => {
  test("leaves a message that arrived meanwhile unread", async () => {
    await sendMessage(reviewer);
    await sendMessage(reviewer);
    await callAction(wholesaler, "markMessagesRead", { messageCount: 1 });
    expect((await getConversation()).unreadCounts.wholesaler).toBe(1);
  });

  test("covers the notification too", async () => {
    await sendMessage(reviewer);
    await callAction(wholesaler, "markMessagesRead", { messageCount: 1 });
    expect(await listNotifications(server, "new_message")).toMatchObject([
      { read: true },
    ]);
  });

  test("doesn't answer a question", async () => {
    await sendMessage(wholesaler);
    await callAction(reviewer, "markMessagesRead", { messageCount: 1 });
    expect((await getReview(server, deal)).waitingOn).toBe("reviewer");
  });
});

describe("dismissing a question", () => {
  test("takes the deal off the unanswered list", async () => {
    await sendMessage(wholesaler);
    await callAction(reviewer, "dismissQuestion", { messageCount: 1 });
    expect((await getReview(server, deal)).waitingOn).toBeNull();
  });

  test("is refused once a newer one has arrived", async () => {
    await sendMessage(wholesaler);
    await sendMessage(wholesaler);
    await expectActionError(
      callAction(reviewer, "dismissQuestion", { messageCount: 1 }),
      "conversation_changed",
    );
  });
});

describe("a resubmission", () => {
  beforeEach(async () => {
    await sendMessage(reviewer);
    await resubmitDeal(server, await rejectDeal(server, deal, { reviewer }), {
      content: { askingPrice: 130_000 },
    });
  });

  async function getWaitingSideAfterTrigger() {
    await followUpDealEvent(server, deal.id, await getLastEvent(server, deal));
    return (await getReview(server, deal)).waitingOn;
  }

  test("ends the wait on the wholesaler", async () => {
    expect(await getWaitingSideAfterTrigger()).toBeNull();
  });

  test("leaves a question that was asked after it", async () => {
    server.advanceClock(1_000);
    await sendMessage(reviewer);
    expect(await getWaitingSideAfterTrigger()).toBe("wholesaler");
  });
});

describe("the wholesaler's deletion", () => {
  let documents;

  beforeEach(async () => {
    documents = [
      buildDocument(wholesaler, "paper"),
      buildDocument(reviewer, "attachment"),
    ];
    await sendMessage(wholesaler, { documents: [documents[0]] });
    await sendMessage(reviewer, {
      text: `Compare ${buildMediaKey(colleague)}`,
      documents: [documents[1]],
      expectsReply: true,
    });
    await server.callAction(wholesaler, "accounts.deleteAccount");
  });

  test("erases the conversation", async () => {
    expect(await listMessages()).toEqual([]);
    expect(await getConversation()).toBeNull();
    expect((await getReview(server, deal)).waitingOn).toBeNull();
  });

  test("erases the excerpts in reviewers' inboxes", async () => {
    expect(await listNotifications(server, "new_message")).toEqual([]);
  });

  test("removes both sides' files, and none that the text only names", async () => {
    // The scheduled jobs remove the files that another account owns.
    await removeScheduledFiles(server);
    const isSubmittedPhoto = (key) => key.startsWith(`photo/${wholesaler.uid}`);
    const removedKeys = server.mediaStore.calls.filter(
      (key) => !isSubmittedPhoto(key),
    );
    expect(removedKeys.sort()).toEqual(documents.map(({ key }) => key).sort());
  });

  test("closes it to reviewers", () =>
    expectActionError(sendMessage(reviewer), "conversation_closed"));
});
