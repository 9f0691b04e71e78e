import { storeDocument } from "./media.js";

/** By deal id: [hoursAgo, author, message], oldest first. */
const CONVERSATIONS = {
  "88-quarry-bend": [
    [
      3,
      "Dana",
      {
        topic: "Ask $98,000 or less",
        text: "Would $99,500 work? I have a bid for the windows that comes in under your figure.",
        documentTitle: "Window bid",
      },
    ],
    [
      2,
      "Sam",
      {
        text: "It’s close. Does that bid include the two basement windows?",
        expectsReply: true,
      },
    ],
  ],
  "1937-kestrel-ave": [
    [
      9,
      "Sam",
      { topic: "Title", text: "Has the title company’s letter come?" },
    ],
    [
      5,
      "Marcus",
      {
        text: "It came this morning. Do you need anything else?",
        documentTitle: "Lien release",
      },
    ],
  ],
};

export async function seedConversations(server) {
  for (const [dealId, messages] of Object.entries(CONVERSATIONS)) {
    for (const [hoursAgo, author, { documentTitle, ...message }] of messages) {
      const uid = server.userIds[author];
      const document =
        documentTitle &&
        (await storeDocument(server, uid, {
          kind: "paper",
          title: documentTitle,
          lines: ["Sample document"],
        }));
      await server.callAction({ uid, hoursAgo }, "deals.sendMessage", {
        ...message,
        dealId,
        documents: document ? [document] : [],
      });
    }
  }
}
