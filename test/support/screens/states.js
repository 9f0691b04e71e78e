import { BUYER_STATES } from "./buyerStates.js";
import { ENTRY_STATES } from "./entryStates.js";
import { OFFER_STATES } from "./offerStates.js";
import { REVIEWER_STATES } from "./reviewerStates.js";
import { WHOLESALER_STATES } from "./wholesalerStates.js";

/**
 * Every screen and sheet, on the data of scenario.js. The Jest render test, the
 * accessibility test and the screenshots all iterate over this list, and
 * test/screens/routes.test.js fails if it omits a route.
 */
export const SCREEN_STATES = [
  ...ENTRY_STATES,
  ...OFFER_STATES,
  ...WHOLESALER_STATES,
  ...REVIEWER_STATES,
  ...BUYER_STATES,
];
