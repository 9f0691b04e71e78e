import "./stayLocal.js";
import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/v2/https";
import { createFunctions } from "../../functions/createFunctions.js";
import { firebaseApp } from "../../functions/lib/firebaseApp.js";
import { createMailer } from "../../functions/lib/mailer.js";
import {
  callableUrl,
  DEV_STACK,
  LOOPBACK,
  originOf,
  TEST_STACK,
} from "../stacks.js";
import { createServerClient } from "../standInClient.js";
import { createRelayPushSender } from "./relayPushSender.js";

const stack = [DEV_STACK, TEST_STACK].find(
  ({ projectId }) => projectId === process.env.GCLOUD_PROJECT,
);
const standIns = createServerClient(originOf(stack, "standIns"));

export const {
  accounts,
  deals,
  reviews,
  searches,
  showings,
  places,
  links,
  deliverNotification,
  deliverAlert,
  followUpDealEvent,
  housekeeping,
} = createFunctions({
  mailer: createMailer({
    host: LOOPBACK,
    port: stack.ports.smtp,
    from: "Gablemark <no-reply@example.com>",
  }),
  getMailSettings: () => ({
    linksUrl: callableUrl(stack, "links"),
    postalAddress: "Gablemark, 100 Example Street, Columbus, OH 43215",
  }),
  mediaStore: { remove: standIns.removeFile },
  pushSender: createRelayPushSender(firebaseApp, standIns),
  codeSecret: () => "for-the-emulators-only",
});

/** The bench's baseline: the least that a callable which changes something can do, plus one query on each of `collections`. */
export const bare = onCall(({ data: { collections = [] } }) => {
  const db = getFirestore();
  const counter = db.doc("bench/bare");
  return db.runTransaction(async (tx) => {
    const calls = ((await tx.get(counter)).get("calls") ?? 0) + 1;
    await Promise.all(
      collections.map((name) =>
        tx.get(db.collection(name).where("dealId", "==", "none")),
      ),
    );
    tx.set(counter, { calls });
    return { calls };
  });
});
