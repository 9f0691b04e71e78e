import { randomUUID } from "node:crypto";
import { EventEmitter, on } from "node:events";
import { WebSocket } from "ws";
import { createFileServer } from "../../dev/app/standIns/fileServer.js";
import { createRelayPushSender } from "../../dev/functions/relayPushSender.js";
import { request } from "../../dev/request.js";
import { createServerClient } from "../../dev/standInClient.js";
import {
  adminApp,
  adminAuth,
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
    firebaseApp: adminApp(),
    createServer: () => ({ remove: createServerClient(origin).removeFile }),
    async signInAs(role) {
      session = await newSession(role);
      return session.uid;
    },
  };
}

/** A PushSender kit without its `app`, which calls `onShow(title, tap)` for each push. */
export function connectRelay() {
  const screen = new EventEmitter();
  const pushes = on(screen, "push");
  return {
    firebaseApp: adminApp(),
    createServer: (firebaseApp) =>
      createRelayPushSender(firebaseApp, createServerClient(origin)),
    onShow: (title, tap) => screen.emit("push", title, tap),
    async tapNext() {
      const [title, tap] = (await pushes.next()).value;
      tap();
      return title;
    },
  };
}
