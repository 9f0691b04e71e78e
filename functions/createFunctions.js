import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { HttpsError, onCall, onRequest } from "firebase-functions/v2/https";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { ActionError } from "@gablemark/domain";
import { ACTIONS } from "./actions.js";
import { followUpDealEvent } from "./deals/followUp.js";
import { runScheduledJobs } from "./housekeeping.js";
import { getClientNetwork } from "./lib/clientNetwork.js";
import { firebaseApp } from "./lib/firebaseApp.js";
import { runAction } from "./lib/runAction.js";
import { deliverNotification } from "./notifications/deliver.js";
import { ALERT_KIND, handleLinkRequest } from "./notifications/links.js";

/** An instance serves 80 requests at a time. */
const DEFAULT_MAX_INSTANCES = 10;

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
    onCall(
      { maxInstances: DEFAULT_MAX_INSTANCES, ...options },
      async ({ auth, data, rawRequest }) => {
        const uid = auth?.uid;
        const server = {
          ...createServer(),
          clientNetwork: getClientNetwork(rawRequest),
        };
        try {
          return await runAction(server, ACTIONS[subject], { uid, data });
        } catch (error) {
          if (error instanceof ActionError) throw toHttpsError(error);
          logError("Action failed", error, {
            action: `${subject}.${data.action}`,
            uid: uid ?? null,
          });
          throw toHttpsError(new ActionError("server_error"));
        }
      },
    );

  const createDeliveryTrigger = (handlesKind) =>
    onDocumentCreated(
      {
        document: "notifications/{id}",
        retry: true,
        secrets,
        maxInstances: 1,
        // Covers a mail's wait for a connection and then its send: see MAIL_QUEUES.
        timeoutSeconds: 540,
      },
      async ({ params, data }) => {
        if (handlesKind(data.get("kind")))
          await deliverNotification(createServer(), params.id);
      },
    );

  // The instances of the three functions that send mail open ten SMTP connections at most.
  return {
    accounts: createCallable("accounts", { secrets, maxInstances: 2 }),
    deals: createCallable("deals", { memory: "512MiB" }),
    reviews: createCallable("reviews", { memory: "512MiB" }),
    searches: createCallable("searches"),
    showings: createCallable("showings"),
    places: createCallable("places", { memory: "512MiB" }),
    links: onRequest({ secrets, maxInstances: 2 }, (request, response) =>
      handleLinkRequest(createServer(), request, response),
    ),
    deliverNotification: createDeliveryTrigger((kind) => kind !== ALERT_KIND),
    // A function of its own, so that no decision queues behind a burst of alerts.
    deliverAlert: createDeliveryTrigger((kind) => kind === ALERT_KIND),
    followUpDealEvent: onDocumentCreated(
      {
        document: "deals/{dealId}/events/{version}",
        retry: true,
        maxInstances: DEFAULT_MAX_INSTANCES,
        memory: "512MiB",
        // Alerts start at 500 writes a second and a retry restarts from the first
        // buyer, so a fan-out longer than the timeout would never finish.
        timeoutSeconds: 540,
      },
      ({ params, data }) =>
        followUpDealEvent(createServer(), params.dealId, data.data()),
    ),
    housekeeping: onSchedule(
      {
        schedule: "every 5 minutes",
        secrets,
        maxInstances: 1,
        timeoutSeconds: 280,
      },
      () => runScheduledJobs(createServer()),
    ),
  };
}
