import { error as logError } from "firebase-functions/logger";
import { DAY, errorReportSchema, HOUR } from "@gablemark/domain";
import { readPath, transact } from "../lib/store.js";

/** For each user. All signed-out apps share one counter. */
export const MAX_ERROR_REPORTS_PER_HOUR = 20;

/** Resolves to false if the caller has reached MAX_ERROR_REPORTS_PER_HOUR. */
function incrementReportCounter(context) {
  const { db, now, uid = "signedOut" } = context;
  const path = `errorCounters/${Math.floor(now / HOUR)}_${uid}`;
  return transact(context, async (transactionContext) => {
    const count = (await readPath(transactionContext, path))?.count ?? 0;
    if (count >= MAX_ERROR_REPORTS_PER_HOUR) return false;
    transactionContext.tx.set(db.doc(path), {
      count: count + 1,
      expiresAt: new Date(now + DAY),
    });
    return true;
  });
}

/** Writes an app's unexpected error to the server's log, without the caller's identity. */
export const reportError = {
  allowedRoles: "anyone",
  input: errorReportSchema,
  async run(context) {
    if (await incrementReportCounter(context))
      logError("App error", context.input);
  },
};
