import { getFirestore } from "firebase-admin/firestore";

/** The server's half of PushSender. `app` is the initialized Firebase app. */
export function createRelayPushSender(app, standIns) {
  const db = getFirestore(app);
  return {
    async send(userId, kind, dealId, { notificationId, title }) {
      const token = (await db.doc(`users/${userId}`).get()).get("pushToken");
      if (token)
        await standIns.push({ token, kind, dealId, notificationId, title });
    },
  };
}
