import { randomUUID } from "expo-crypto";
import { reportError } from "../utils/errors";

/**
 * These add a document that has no natural key, so only the request id stops a retry
 * from adding a second. Their unanswered request is stored, and outlasts a restart.
 * The server's own state refuses a repeat of any other action.
 */
export const APPENDING_ACTIONS = [
  "deals.sendMessage",
  "reviews.addNote",
  "searches.save",
];

/** The server checks the buyer's report view, which the app shows before it has been written. */
const ACTIONS_AFTER_REPORT_VIEW = [
  "deals.makeOffer",
  "showings.book",
  "showings.reschedule",
];

const toStorageKey = (actionName) => `request/${actionName}`;

/** A full device still sends the request. */
const reportStorageError = (error) => reportError(error, "storeRequest");

/** Call it after deleting what the action created, so that the same input creates it again. */
export const removeStoredRequest = (storage, actionName) =>
  storage.remove(toStorageKey(actionName)).catch(reportStorageError);

/**
 * Returns a function that calls the action. A retry with the same input reuses its
 * request id until the server has answered, so a lost response can't repeat the change.
 */
export function createRequestSender({ backend, storage }, actionName) {
  const isStored = APPENDING_ACTIONS.includes(actionName);
  const storageKey = toStorageKey(actionName);
  let pendingRequest = null;

  async function getRequestId(input) {
    // An edit is safe to repeat, and another screen may have undone it since.
    if (actionName === "searches.save" && input.searchId) return randomUUID();
    const inputJson = JSON.stringify(input);
    if (isStored)
      pendingRequest ??= await storage
        .read(storageKey)
        .catch(reportStorageError);
    if (pendingRequest?.inputJson !== inputJson)
      pendingRequest = { inputJson, requestId: randomUUID() };
    if (isStored)
      await storage.write(storageKey, pendingRequest).catch(reportStorageError);
    return pendingRequest.requestId;
  }

  return async function sendRequest(input = {}) {
    if (ACTIONS_AFTER_REPORT_VIEW.includes(actionName))
      await backend.waitForWrites();
    const requestId = await getRequestId(input);
    const result = await backend.call(actionName, input, requestId);
    pendingRequest = null;
    if (isStored) await removeStoredRequest(storage, actionName);
    return result;
  };
}
