import * as accounts from "./accounts/actions.js";
import * as deals from "./deals/actions.js";
import { runAction } from "./lib/runAction.js";
import * as places from "./places/actions.js";
import * as reviews from "./reviews/actions.js";
import * as searches from "./searches/actions.js";
import * as showings from "./showings/actions.js";

/** One callable per subject, since each deployed function starts cold by itself. */
export const ACTIONS = { accounts, deals, reviews, searches, showings, places };

/** Runs `name`, which is "subject.action", in this process. */
export function runNamedAction(server, name, { uid, input, requestId }) {
  const [subject, action] = name.split(".");
  return runAction(server, ACTIONS[subject], {
    uid,
    data: { action, input, requestId },
  });
}
