import { ACTION_ERRORS, ActionError } from "@gablemark/domain";

const CONNECTION_ERROR_CODES = [
  "unavailable",
  "deadline-exceeded",
  "auth/network-request-failed",
  "functions/deadline-exceeded",
  "functions/internal",
];

/** The Functions SDK ends a message with the HTTP status, which is 0 if no response arrived. */
const HTTP_STATUS_SUFFIX = /\[[1-5]\d\d\]$/;

let errorReporter = null;

/** `reporter(error, operation)` is the adapter that App is handed. It must not throw or reject. */
export function setErrorReporter(reporter) {
  errorReporter = reporter;
}

export const isConnectionError = (error) =>
  error?.name === "TimeoutError" ||
  (CONNECTION_ERROR_CODES.includes(error?.code) &&
    !HTTP_STATUS_SUFFIX.test(error.message));

/** Returns a key of ACTION_ERRORS, "unreachable" or "unexpected". */
function getErrorReason(error) {
  if (error instanceof ActionError) return error.reason;
  if (error?.details?.reason in ACTION_ERRORS) return error.details.reason;
  if (error?.code === "permission-denied") return "not_allowed";
  return isConnectionError(error) ? "unreachable" : "unexpected";
}

/**
 * Sends `error` to the reporter, unless it is a connection failure or the server's own answer.
 * `operation` is an identifier such as "saveDraft", never user data.
 */
export function reportError(error, operation) {
  if (getErrorReason(error) === "unexpected") errorReporter?.(error, operation);
}

/** Waits for all `promises` and reports each rejection. Never rejects. */
export async function settleAndReport(promises, operation) {
  for (const { status, reason } of await Promise.allSettled(promises)) {
    if (status === "rejected") reportError(reason, operation);
  }
}

export const getActionErrorMessage = (reason) => ACTION_ERRORS[reason][1];

const CLIENT_ERROR_MESSAGES = {
  unreachable:
    "We couldn’t reach Gablemark. Check your connection and try again.",
  unexpected: "Something went wrong. Try again.",
};

/** Returns { reason, message, details } for display. An error's own message is never shown. */
export function describeError(error) {
  const reason = getErrorReason(error);
  return {
    reason,
    message: CLIENT_ERROR_MESSAGES[reason] ?? getActionErrorMessage(reason),
    details: error?.details,
  };
}
