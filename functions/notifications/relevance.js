import { isApprovedBuyer } from "@gablemark/domain";
import { isClosingReminderCurrent } from "../deals/closingDate.js";
import { countOf, readPath, readPaths } from "../lib/store.js";
import {
  isOfferInvitationCurrent,
  isOfferNotificationCurrent,
} from "../offers/notifications.js";
import { buildLongWaitingQuery } from "../reviews/reminders.js";
import { isShowingNotificationCurrent } from "../showings/notifications.js";

// Mail and push can be hours late after an outage, so each attempt first checks that
// the notification is still true. The inbox keeps it either way, as dated history.

/** True if `deal` has `status`, in the round that the notification was about. */
const hasStatusSince = (deal, status, { sentAt }) =>
  deal?.status === status && deal.submittedAt <= sentAt;

const createStatusCheck = (status) => async (server, notification) =>
  hasStatusSince(
    await readPath(server, `deals/${notification.dealId}`),
    status,
    notification,
  );

const isDealSubmitted = createStatusCheck("submitted");

async function areDealsStillWaiting(server, notification) {
  const { sentAt, dealCount = 1 } = notification;
  if (!(await isDealSubmitted(server, notification))) return false;
  const query = buildLongWaitingQuery(server, sentAt).limit(dealCount);
  return (await countOf(query)) === dealCount;
}

async function isLatestQualificationDecision(server, { userId, sentAt }) {
  const qualification = await readPath(server, `buyerQualifications/${userId}`);
  return qualification?.decidedAt === sentAt;
}

async function areReportFiguresCurrent(server, { dealId, figures }) {
  const deal = await readPath(server, `deals/${dealId}`);
  return Object.entries(figures).every(([name, value]) => deal[name] === value);
}

async function isAlertCurrent(server, alert) {
  const [deal, buyer] = await readPaths(server, [
    `deals/${alert.dealId}`,
    `users/${alert.userId}`,
  ]);
  // An alert in format 1 has no `spread`.
  return (
    hasStatusSince(deal, "live", alert) &&
    deal.spread >= (alert.spread ?? deal.spread) &&
    isApprovedBuyer(buyer)
  );
}

async function isLatestDealEvent(server, { dealId, sentAt }) {
  const deal = await readPath(server, `deals/${dealId}`);
  return deal.updatedAt === sentAt;
}

/** A kind without a check reports something that stays true. */
const CHECKS_BY_KIND = {
  closing_reminder: isClosingReminderCurrent,
  deal_accepted: createStatusCheck("live"),
  deal_rejected: createStatusCheck("rejected"),
  deal_status_changed: isLatestDealEvent,
  new_match: isAlertCurrent,
  offer_invited: isOfferInvitationCurrent,
  offer_received: isOfferNotificationCurrent,
  offer_updated: isOfferNotificationCurrent,
  qualification_decided: isLatestQualificationDecision,
  report_corrected: areReportFiguresCurrent,
  review_due: areDealsStillWaiting,
};

export async function isNotificationCurrent(server, notification) {
  const check = notification.showingId
    ? isShowingNotificationCurrent
    : CHECKS_BY_KIND[notification.kind];
  return check ? check(server, notification) : true;
}
