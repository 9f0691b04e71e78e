/**
 * The device's half of push; the server's half is `send(userId, kind, dealId, { notificationId, title })`.
 * The entry point hands one in; test/contracts/pushSender.js defines how it must behave.
 *
 * @typedef {object} PushSender
 * @property {() => Promise<"granted" | "denied" | "undetermined">} getPermission Never prompts.
 * @property {() => Promise<string | null>} register Prompts if need be. This device's token, or null without permission.
 * @property {() => Promise<void>} unregister Stops showing pushes for the token, also offline. The next `register` gives a new token.
 * @property {(listener: (push: Push) => void) => () => void} onOpen Reports each tapped push once, including one that launched the app.
 *
 * @typedef {{ kind: string, dealId: string | null, notificationId: string }} Push
 */

export const PUSH_SENDER_METHODS = [
  "getPermission",
  "register",
  "unregister",
  "onOpen",
];
