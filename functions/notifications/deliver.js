import { FieldValue } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { HOUR, isActive, wantsNotice } from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { settleAll } from "../lib/settleAll.js";
import { readPath } from "../lib/store.js";
import { buildNotificationMail } from "./mails.js";
import { notifyOnce } from "./notify.js";

const RETRY_DURATION_MS = 6 * HOUR;

/** An SMTP 5xx reply to the recipient is permanent, and retrying it harms the sender's reputation. */
const isRecipientRejected = (error) =>
  error.command === "RCPT TO" && error.responseCode >= 500;

const CHANNELS = {
  async push({ pushSender }, user, { id, kind, dealId, title }) {
    if (user.pushToken)
      await pushSender?.send(user.id, kind, dealId, {
        notificationId: id,
        title,
      });
  },
  async email(server, user, notification) {
    const { dealId, adviceVersion } = notification;
    const rejection =
      adviceVersion &&
      (await readPath(server, `deals/${dealId}/events/${adviceVersion}`));
    await server.mailer.send({
      to: user.email,
      ...buildNotificationMail(notification, rejection?.advice),
    });
  },
};

async function sendByChannel(server, channel, user, notification) {
  try {
    await CHANNELS[channel](server, user, notification);
  } catch (error) {
    // Only codes are reported: a sender's own message can quote the address or token.
    if (isRecipientRejected(error)) {
      warn("The SMTP server rejected a notification's recipient", {
        responseCode: error.responseCode,
      });
      return;
    }
    throw new Error(
      `Delivery by ${channel} failed (${error.code ?? error.name})`,
    );
  }
  await server.db
    .doc(`notifications/${notification.id}`)
    .update({ deliveredBy: FieldValue.arrayUnion(channel) });
}

async function forwardToActiveReviewers(server, notification) {
  const { id, ...fields } = notification;
  await notifyOnce(server, id, await listActiveReviewerIds(server), fields);
}

/** Throws when a channel fails, so that the trigger runs again for that channel alone. */
export async function deliverNotification(server, id) {
  const notification = await readPath(server, `notifications/${id}`);
  if (!notification || server.now - notification.sentAt > RETRY_DURATION_MS)
    return;
  const user = await readPath(server, `users/${notification.userId}`);
  if (!isActive(user)) {
    // A deal stays live after the reviewer who accepted it is removed.
    if (user?.role === "reviewer" && notification.showingId)
      await forwardToActiveReviewers(server, notification);
    return;
  }

  const due = Object.keys(CHANNELS).filter(
    (channel) =>
      wantsNotice(user, channel, notification.kind) &&
      !notification.deliveredBy.includes(channel),
  );
  await settleAll(
    due.map((channel) => sendByChannel(server, channel, user, notification)),
  );
}
