import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { HttpsError, onCall } from "firebase-functions/v2/https";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { Refusal } from "@gablemark/domain";
import { ACTIONS } from "./actions.js";
import { followUpDealEvent } from "./deals/followUp.js";
import { keepHouse } from "./housekeeping.js";
import { runAction } from "./lib/runAction.js";
import { deliverNotification } from "./notifications/deliver.js";

/** Returns every deployed function. `secrets` are bound to those that call one of the `adapters`. */
export function createFunctions({ secrets = [], ...adapters }) {
  const app = initializeApp();
  const server = () => ({
    ...adapters,
    db: getFirestore(app),
    auth: getAuth(app),
    now: Date.now(),
  });

  const callable = (actions, options = {}) =>
    onCall(options, async ({ auth, data }) => {
      try {
        return await runAction(server(), actions, { uid: auth?.uid, data });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new HttpsError(error.code, error.message, {
          ...error.details,
          reason: error.reason,
        });
      }
    });

  return {
    accounts: callable(ACTIONS.accounts, { secrets }),
    deals: callable(ACTIONS.deals, { memory: "512MiB" }),
    reviews: callable(ACTIONS.reviews, { memory: "512MiB" }),
    searches: callable(ACTIONS.searches),
    showings: callable(ACTIONS.showings),
    places: callable(ACTIONS.places, { memory: "512MiB" }),
    deliverNotification: onDocumentCreated(
      { document: "notifications/{id}", retry: true, secrets },
      ({ params }) => deliverNotification(server(), params.id),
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
        followUpDealEvent(server(), params.dealId, data.data()),
    ),
    housekeeping: onSchedule({ schedule: "every 5 minutes", secrets }, () =>
      keepHouse(server()),
    ),
  };
}
