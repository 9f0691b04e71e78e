import { randomUUID } from "node:crypto";
import { EventEmitter, on } from "node:events";
import { WebSocket } from "ws";
import { createFileServer } from "../../dev/app/standIns/fileServer.js";
import { createRelayPushSender } from "../../dev/functions/relayPushSender.js";
import { request } from "../../dev/request.js";
import { createServerClient } from "../../dev/standInClient.js";
import {
  adminAuth,
  adminDb,
  sessionFor,
  urlOf,
} from "../support/stack/index.js";

export const origin = urlOf("standIns");

/** Node 20 has no WebSocket. On a device, an error only leads to `close`. */
export class DeviceSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on("error", () => {});
  }
}

export async function newSession(role) {
  const email = `${randomUUID()}@example.com`;
  const { uid } = await adminAuth().createUser({ email });
  await adminAuth().setCustomUserClaims(uid, { role });
  return sessionFor(email);
}

export const download = async (url) => (await request(url)).text();

export function connectFileServer() {
  let session;
  return {
    server: createFileServer({ origin, getIdToken: () => session.idToken }),
    async signInAs(role) {
      session = await newSession(role);
      return session.uid;
    },
  };
}

/** A PushSender kit without its `app`, which calls `shown(tap)` for each push. */
export function connectRelay() {
  const screen = new EventEmitter();
  const pushes = on(screen, "push");
  return {
    server: createRelayPushSender({
      getDb: adminDb,
      standIns: createServerClient(origin),
    }),
    saveToken: (userId, pushToken) =>
      adminDb().doc(`users/${userId}`).set({ pushToken }),
    shown: (tap) => screen.emit("push", tap),
    async tapNext() {
      const [tap] = (await pushes.next()).value;
      tap();
    },
  };
}
