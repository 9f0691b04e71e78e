import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { HttpsError, onCall } from "firebase-functions/v2/https";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { ActionError } from "@gablemark/domain";
import { ACTIONS } from "./actions.js";
import { followUpDealEvent } from "./deals/followUp.js";
import { runScheduledJobs } from "./housekeeping.js";
import { firebaseApp } from "./lib/firebaseApp.js";
import { runAction } from "./lib/runAction.js";
import { deliverNotification } from "./notifications/deliver.js";

const toHttpsError = ({ code, message, details, reason }) =>
  new HttpsError(code, message, { ...details, reason });

/** Returns every deployed function. `secrets` are bound to those that call one of the `adapters`. */
export function createFunctions({ secrets = [], ...adapters }) {
  const createServer = () => ({
    ...adapters,
    db: getFirestore(firebaseApp),
    auth: getAuth(firebaseApp),
    now: Date.now(),
  });

  const createCallable = (subject, options = {}) =>
    onCall(options, async ({ auth, data }) => {
      const uid = auth?.uid;
      try {
        return await runAction(createServer(), ACTIONS[subject], { uid, data });
      } catch (error) {
        if (error instanceof ActionError) throw toHttpsError(error);
        logError("Action failed", error, {
          action: `${subject}.${data.action}`,
          uid: uid ?? null,
        });
        throw toHttpsError(new ActionError("server_error"));
      }
    });

  return {
    accounts: createCallable("accounts", { secrets }),
    deals: createCallable("deals", { memory: "512MiB" }),
    reviews: createCallable("reviews", { memory: "512MiB" }),
    searches: createCallable("searches"),
    showings: createCallable("showings"),
    places: createCallable("places", { memory: "512MiB" }),
    deliverNotification: onDocumentCreated(
      { document: "notifications/{id}", retry: true, secrets },
      ({ params }) => deliverNotification(createServer(), params.id),
    ),
    followUpDealEvent: onDocumentCreated(
      {
        document: "deals/{dealId}/events/{version}",
        retry: true,
        memory: "512MiB",
        // Alerts start at 500 writes a second and a retry restarts from the first
        // buyer, so a fan-out longer than the timeout would never finish.
        timeoutSeconds: 540,
      },
      ({ params, data }) =>
        followUpDealEvent(createServer(), params.dealId, data.data()),
    ),
    housekeeping: onSchedule({ schedule: "every 5 minutes", secrets }, () =>
      runScheduledJobs(createServer()),
    ),
  };
}
