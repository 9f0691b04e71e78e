export const buildConversationQuery = (dealId) => ({
  doc: `conversations/${dealId}`,
});

/** Newest first, so that a page and the device's cache hold the latest messages. */
export const buildMessagesQuery = (dealId) => ({
  collection: `conversations/${dealId}/messages`,
  orderBy: ["number", "desc"],
});

export const buildMessagesWithFilesQuery = (dealId) => ({
  collection: `conversations/${dealId}/messages`,
  where: [["hasFiles", "==", true]],
});

export const buildUnreadConversationsQuery = (wholesalerId) => ({
  collection: "conversations",
  where: [
    ["wholesalerId", "==", wholesalerId],
    ["unreadCounts.wholesaler", ">", 0],
  ],
});

export const buildAwaitedConversationsQuery = (wholesalerId) => ({
  collection: "conversations",
  where: [
    ["wholesalerId", "==", wholesalerId],
    ["waitingOn", "==", "wholesaler"],
  ],
});
