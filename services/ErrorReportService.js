import pTimeout from "p-timeout";
import { Platform } from "react-native";
import { summarizeError } from "@gablemark/domain";

const MAX_REPORTS_PER_LAUNCH = 20;

/** How long a fatal error's report may delay the crash. */
const FATAL_REPORT_TIMEOUT_MS = 2_000;

/** Returns the production error reporter, which sends each distinct error to our server once per launch. */
export function createServerErrorReporter({ backend, appVersion }) {
  const sentReports = new Set();

  return async function sendErrorReport(error, operation) {
    const report = {
      ...summarizeError(error),
      operation,
      platform: Platform.OS,
      appVersion,
    };
    const fingerprint = JSON.stringify(report);
    if (
      sentReports.has(fingerprint) ||
      sentReports.size >= MAX_REPORTS_PER_LAUNCH
    )
      return;
    sentReports.add(fingerprint);
    try {
      await backend.call("accounts.reportError", report);
    } catch {
      // This failure cannot be reported. The error's next occurrence is sent instead.
      sentReports.delete(fingerprint);
    }
  };
}

/** Reports errors that no handler catches, before React Native's own handler ends the app. */
export function reportUncaughtErrors(errorReporter) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await pTimeout(errorReporter(error, "uncaughtError"), {
      milliseconds: FATAL_REPORT_TIMEOUT_MS,
      message: false,
    });
    defaultHandler(error, isFatal);
  });
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, error) => errorReporter(error, "unhandledRejection"),
  });
}
