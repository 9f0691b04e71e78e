/** The arguments to `navigate` for a tab, closing whatever is open above it. */
export const toTab = (screen) => ["Home", { screen }, { pop: true }];

const toDealScreen =
  (screen) =>
  ({ dealId }) => [screen, { dealId }];

function toShowing({ dealId, showingId }, role) {
  if (role === "reviewer") return ["DealCalendar", { dealId }];
  if (role === "wholesaler") return ["DealDetail", { dealId }];
  // A push carries no showingId.
  return showingId ? ["Showing", { showingId }] : toTab("MyShowings");
}

const DESTINATIONS = {
  deal_accepted: toDealScreen("DealDetail"),
  deal_rejected: toDealScreen("DealDetail"),
  new_match: toDealScreen("DealView"),
  qualification_decided: () => toTab("Feed"),
  report_corrected: ({ dealId }, role) => [
    role === "buyer" ? "DamageReport" : "DealDetail",
    { dealId },
  ],
  review_due: toDealScreen("ReviewDeal"),
  showing_booked: toShowing,
  showing_moved: toShowing,
  showing_cancelled: toShowing,
  access_changed: toShowing,
  showing_reminder: toShowing,
};

/** The arguments to `navigate` for a notification or push. A kind that a later release added opens the inbox. */
export const getDestination = (notification, role) =>
  DESTINATIONS[notification.kind]?.(notification, role) ?? ["Inbox"];
