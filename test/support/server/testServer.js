import { randomBytes } from "node:crypto";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { emulatorEnv, TEST_STACK } from "../../../dev/stacks.js";
import { runNamedAction } from "../../../functions/actions.js";

export const createId = (prefix) =>
  `${prefix}-${randomBytes(6).toString("hex")}`;

/** Each adapter records its calls. Assign its `error` to make it throw instead. */
function createRecordingAdapter(methodName, toRecord) {
  const adapter = {
    calls: [],
    error: null,
    async [methodName](...args) {
      if (adapter.error) throw adapter.error;
      adapter.calls.push(toRecord(...args));
    },
  };
  return adapter;
}

/**
 * Runs the real server code in this process, against the test stack's emulators.
 * The result is also a valid `server` argument for triggers and scheduled jobs.
 *
 * projectId  defaults to a new, empty project. Triggers fire only in the stack's own.
 * now        epoch milliseconds at which the clock is frozen; null uses the system clock.
 */
export function createTestServer({
  projectId = createId("demo"),
  now = null,
} = {}) {
  Object.assign(process.env, emulatorEnv(TEST_STACK));
  const app = initializeApp({ projectId }, createId("app"));
  let frozenTime = now;

  const server = {
    projectId,
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: createRecordingAdapter("send", (mail) => mail),
    pushSender: createRecordingAdapter("send", (userId, kind, dealId) => ({
      userId,
      kind,
      dealId,
    })),
    mediaStore: createRecordingAdapter("remove", (key) => key),
    codeSecret: () => "test-secret",
    getMailSettings: () => ({
      linksUrl: "https://links.example.com",
      postalAddress: "100 Example Street, Columbus, OH 43215",
    }),

    get now() {
      return frozenTime ?? Date.now();
    },
    setClock(time) {
      frozenTime = time;
    },
    advanceClock(milliseconds) {
      frozenTime = server.now + milliseconds;
    },

    /** `name` is "subject.action"; a null `user` is signed out. Rejects with an ActionError. */
    callAction(user, name, input = {}, { requestId } = {}) {
      return runNamedAction(server, name, { uid: user?.uid, input, requestId });
    },

    async close() {
      await server.db.terminate();
      await deleteApp(app);
    },
  };
  return server;
}
