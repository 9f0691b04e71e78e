import { isApprovedBuyer } from "@gablemark/domain";

/** The arguments to `navigate` for a tab, closing whatever is open above it. */
export const toTab = (screen) => ["Home", { screen }, { pop: true }];

/** The screen on which a wholesaler or a reviewer opens a deal. */
export function getDealScreen(role, { status }) {
  if (role === "wholesaler") return "DealDetail";
  return status === "submitted" ? "ReviewDeal" : "DealRecord";
}

const toDealScreen =
  (screen) =>
  ({ dealId }) => [screen, { dealId }];

function toShowing({ dealId, showingId }, role) {
  if (role === "reviewer") return ["DealCalendar", { dealId }];
  if (role === "wholesaler") return ["DealDetail", { dealId }];
  // A push carries no showingId.
  return showingId ? ["Showing", { showingId }] : toTab("MyShowings");
}

const toReceivedOffers = ({ dealId }, role) => [
  role === "reviewer" ? "DealOffers" : "DealDetail",
  { dealId },
];

const DESTINATIONS = {
  deal_accepted: toDealScreen("DealDetail"),
  deal_rejected: toDealScreen("DealDetail"),
  deal_reported: toDealScreen("DealRecord"),
  deal_status_changed: toDealScreen("DealDetail"),
  closing_reminder: toDealScreen("DealDetail"),
  offer_invited: toDealScreen("MakeOffer"),
  offer_received: toReceivedOffers,
  offer_updated: toDealScreen("Offer"),
  new_match: toDealScreen("DealView"),
  new_message: toDealScreen("Conversation"),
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

/** The key of navigation/routes.js for a signed-in user. */
export const getAudience = (profile) =>
  profile.role === "buyer" && !isApprovedBuyer(profile)
    ? "applicant"
    : profile.role;

/** The arguments to `navigate` for a notification or push. A kind that a later release added opens the inbox. */
export function getDestination(notification, audience) {
  // A buyer whose approval was withdrawn keeps their inbox, but not the screens that it leads to.
  if (audience === "applicant") return toTab("Feed");
  return DESTINATIONS[notification.kind]?.(notification, audience) ?? ["Inbox"];
}
