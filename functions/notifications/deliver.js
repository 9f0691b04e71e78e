import { FieldValue } from "firebase-admin/firestore";
import { HOUR, isActive, wantsNotice } from "@gablemark/domain";
import { settleAll } from "../lib/settleAll.js";
import { readPath } from "../lib/store.js";
import { notificationMail } from "./mails.js";

const RETRY_FOR = 6 * HOUR;

const CHANNELS = {
  async push({ pushSender }, user, { kind, dealId }) {
    if (user.pushToken) await pushSender?.send(user.id, kind, dealId);
  },
  async email(server, user, notification) {
    const { dealId, adviceVersion } = notification;
    const rejection =
      adviceVersion &&
      (await readPath(server, `deals/${dealId}/events/${adviceVersion}`));
    await server.mailer.send({
      to: user.email,
      ...notificationMail(notification, rejection?.advice),
    });
  },
};

/** Throws when a channel fails, so that the trigger runs again for that channel alone. */
export async function deliverNotification(server, id) {
  const path = `notifications/${id}`;
  const notification = await readPath(server, path);
  if (!notification || server.now - notification.sentAt > RETRY_FOR) return;
  const user = await readPath(server, `users/${notification.userId}`);
  if (!isActive(user)) return;

  const due = Object.keys(CHANNELS).filter(
    (channel) =>
      wantsNotice(user, channel, notification.kind) &&
      !notification.deliveredBy.includes(channel),
  );
  await settleAll(
    due.map(async (channel) => {
      await CHANNELS[channel](server, user, notification).catch((error) => {
        // Only the code: a sender's own message can quote the address or token.
        throw new Error(
          `Delivery by ${channel} failed (${error.code ?? error.name})`,
        );
      });
      await server.db
        .doc(path)
        .update({ deliveredBy: FieldValue.arrayUnion(channel) });
    }),
  );
}
