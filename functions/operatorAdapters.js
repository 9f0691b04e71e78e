// The operator's own file storage and push service. See docs/media-and-push.md.
// Each factory receives the initialized Firebase Admin app, for `getFirestore(app)` and the like.

/** Returns `{ remove(key) }`. Without it, the files of deleted accounts wait and an error is logged. */
export const createMediaStore = () => null;

/** Returns `{ send(userId, kind, dealId, { notificationId, title }) }`. Without it, notifications reach the inbox and email only. */
export const createPushSender = () => null;
