import { FieldValue } from "firebase-admin/firestore";
import { error as logError, warn } from "firebase-functions/logger";
import { HOUR, isActive, wantsNotice } from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { settleAll } from "../lib/settleAll.js";
import { describeSendError, isUndeliverable } from "../lib/smtpErrors.js";
import { readPath } from "../lib/store.js";
import { buildNotificationMail } from "./mails.js";
import { notifyOnce } from "./notify.js";
import { isNotificationCurrent } from "./relevance.js";

const RETRY_DURATION_MS = 6 * HOUR;

const SENDERS = {
  push: ({ pushSender }, user, { id, kind, dealId, title }) =>
    pushSender.send(user.id, kind, dealId, { notificationId: id, title }),
  email: async (server, user, notification) =>
    server.mailer.send(await buildNotificationMail(server, user, notification)),
};

function listPendingChannels({ pushSender }, user, notification) {
  const { kind, deliveredBy, abandonedBy = [] } = notification;
  const channels = pushSender && user.pushToken ? ["push", "email"] : ["email"];
  return channels.filter(
    (channel) =>
      wantsNotice(user, channel, kind) &&
      ![...deliveredBy, ...abandonedBy].includes(channel),
  );
}

/** `field` is "deliveredBy" or "abandonedBy". */
const recordOutcome = ({ db }, { id }, field, channel) =>
  db
    .doc(`notifications/${id}`)
    .update({ [field]: FieldValue.arrayUnion(channel) });

async function deliverByChannel(server, channel, user, notification) {
  const { id: notificationId, kind, sentAt } = notification;
  const delivery = { notificationId, kind, channel };

  function abandonDelivery(details) {
    logError("Notification abandoned", { ...delivery, ...details });
    return recordOutcome(server, notification, "abandonedBy", channel);
  }

  if (server.now - sentAt > RETRY_DURATION_MS)
    return abandonDelivery({ cause: "Retries exhausted" });
  try {
    await SENDERS[channel](server, user, notification);
  } catch (error) {
    const details = describeSendError(error);
    if (isUndeliverable(error)) return abandonDelivery(details);
    warn("Notification will be retried", { ...delivery, ...details });
    throw new Error(`Delivery by ${channel} failed (${details.cause})`);
  }
  return recordOutcome(server, notification, "deliveredBy", channel);
}

async function forwardToActiveReviewers(server, notification) {
  const { id, ...fields } = notification;
  await notifyOnce(server, id, await listActiveReviewerIds(server), {
    ...fields,
    abandonedBy: [],
  });
}

/** Throws when a channel fails, so that the trigger runs again for that channel alone. */
export async function deliverNotification(server, id) {
  const notification = await readPath(server, `notifications/${id}`);
  if (!notification) return;
  const [user, isCurrent] = await Promise.all([
    readPath(server, `users/${notification.userId}`),
    isNotificationCurrent(server, notification),
  ]);
  if (!isCurrent) return;
  if (!isActive(user)) {
    // A deal stays live after the reviewer who accepted it is removed.
    if (user?.role === "reviewer" && notification.showingId)
      await forwardToActiveReviewers(server, notification);
    return;
  }
  await settleAll(
    listPendingChannels(server, user, notification).map((channel) =>
      deliverByChannel(server, channel, user, notification),
    ),
  );
}
