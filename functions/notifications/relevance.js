import { isClosingReminderCurrent } from "../deals/closingDate.js";
import { countOf, readPath } from "../lib/store.js";
import {
  isOfferInvitationCurrent,
  isOfferNotificationCurrent,
} from "../offers/notifications.js";
import { buildLongWaitingQuery } from "../reviews/reminders.js";
import { isShowingNotificationCurrent } from "../showings/notifications.js";

// Mail and push can be hours late after an outage, so each attempt first checks that
// the notification is still true. The inbox keeps it either way, as dated history.

/** Returns a check that the deal has `status`, in the round that the notification was about. */
const createStatusCheck =
  (status) =>
  async (server, { dealId, sentAt }) => {
    const deal = await readPath(server, `deals/${dealId}`);
    return deal?.status === status && deal.submittedAt <= sentAt;
  };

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

async function isLatestReport(server, { dealId, sentAt }) {
  const report = await readPath(server, `damageReports/${dealId}`);
  return report.publishedAt === sentAt;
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
  new_match: createStatusCheck("live"),
  offer_invited: isOfferInvitationCurrent,
  offer_received: isOfferNotificationCurrent,
  offer_updated: isOfferNotificationCurrent,
  qualification_decided: isLatestQualificationDecision,
  report_corrected: isLatestReport,
  review_due: areDealsStillWaiting,
};

export async function isNotificationCurrent(server, notification) {
  const check = notification.showingId
    ? isShowingNotificationCurrent
    : CHECKS_BY_KIND[notification.kind];
  return check ? check(server, notification) : true;
}
