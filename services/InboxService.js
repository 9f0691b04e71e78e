import { buildUserQuery } from "./AccountService";

/** The bell counts this far and then says "9+". */
export const MAX_UNREAD_COUNT = 9;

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

/** Runs on the server: thousands of pending writes would block the app's thread. */
export async function markAllRead(backend) {
  let page;
  do {
    page = await backend.call("accounts.markInboxRead");
  } while (page.hasMore);
}

/** Reads the current list first, so that a change from another switch or device stays. */
export const setKindsEnabled = (backend, uid, { channel, kinds, isEnabled }) =>
  backend.transact(async (transaction) => {
    const path = buildUserQuery(uid).doc;
    const { notificationSettings } = await transaction.read(path);
    const otherKinds = notificationSettings.muted[channel].filter(
      (kind) => !kinds.includes(kind),
    );
    transaction.update(path, {
      [`notificationSettings.muted.${channel}`]: isEnabled
        ? otherKinds
        : [...otherKinds, ...kinds],
    });
  });
