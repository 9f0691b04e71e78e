import { HOUR } from "@gablemark/domain";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { runNamedAction } from "../../functions/actions.js";

/** The server's own code, in this process, with a clock that each call sets `hoursAgo`. */
export function createSeedServer({ putFile }) {
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, "seed");
  const db = getFirestore(app);
  const startTime = Date.now();
  const getTime = (hoursAgo) => Math.round(startTime - hoursAgo * HOUR);
  const getContext = (hoursAgo) => ({
    db,
    auth: getAuth(app),
    now: getTime(hoursAgo),
  });

  return {
    db,
    putFile,
    getTime,
    getContext,
    /** `name` is "subject.action". */
    callAction: ({ uid, hoursAgo }, name, input) =>
      runNamedAction(getContext(hoursAgo), name, { uid, input }),
    close: () => deleteApp(app),
  };
}
