import { isConnectionError } from "../utils/errors";

/** Longer than a usual cold start. */
const RESPONSE_OVERDUE_MS = 3000;

/** Wraps `sendCall` to track whether the functions still respond. An error that they return is a response. */
export function monitorCalls(sendCall) {
  // When the first call since the latest response was sent.
  let unansweredSince = null;

  return {
    async call(...args) {
      unansweredSince ??= Date.now();
      try {
        const result = await sendCall(...args);
        unansweredSince = null;
        return result;
      } catch (error) {
        if (!isConnectionError(error)) unansweredSince = null;
        throw error;
      }
    },
    isResponseOverdue: () =>
      unansweredSince !== null &&
      Date.now() - unansweredSince >= RESPONSE_OVERDUE_MS,
  };
}
