/**
 * The device's half of push; the server's half is `send(userId, kind, dealId)`.
 * The entry point hands one in; test/contracts/pushSender.js defines how it must behave.
 *
 * @typedef {object} PushSender
 * @property {() => Promise<string | null>} register This device's token, or null without permission.
 * @property {(listener: (push: { kind: string, dealId: string | null }) => void) => () => void} onOpen
 */

export const PUSH_SENDER_METHODS = ["register", "onOpen"];
