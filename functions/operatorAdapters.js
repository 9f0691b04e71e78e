// The operator's own file storage and push service. See docs/media-and-push.md.

/** `{ remove(key) }`: lets account deletion erase files. */
export const mediaStore = null;

/** `{ send(userId, kind, dealId) }`: without it, notifications reach the inbox and email only. */
export const pushSender = null;
