/** The bell counts this far and then says "9+". */
export const MOST_UNREAD_COUNTED = 9;

export const buildInboxQuery = (uid) => ({
  collection: "notifications",
  where: [["userId", "==", uid]],
  orderBy: ["sentAt", "desc"],
});

export const buildUnreadQuery = (uid) => ({
  collection: "notifications",
  where: [
    ["userId", "==", uid],
    ["read", "==", false],
  ],
});

export const markRead = (backend, id) =>
  backend.update(`notifications/${id}`, { read: true });

export async function markAllRead(backend, uid) {
  const unread = await backend.list(buildUnreadQuery(uid));
  await Promise.all(unread.map(({ id }) => markRead(backend, id)));
}
