import { CLOSED_DEALS } from "./closed.js";
import { IN_REVIEW_DEALS } from "./inReview.js";
import { LIVE_COLUMBUS_DEALS } from "./liveColumbus.js";
import { LIVE_OTHER_METRO_DEALS } from "./liveOtherMetros.js";
import { REJECTED_DEALS } from "./rejected.js";

// Live deals come first, so that a later submission of the same address is flagged.
export const DEMO_DEALS = [
  ...LIVE_COLUMBUS_DEALS,
  ...LIVE_OTHER_METRO_DEALS,
  ...CLOSED_DEALS,
  ...REJECTED_DEALS,
  ...IN_REVIEW_DEALS,
];
