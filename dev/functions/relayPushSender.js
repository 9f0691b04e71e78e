/** The server's half of PushSender. */
export function createRelayPushSender({ getDb, standIns }) {
  return {
    async send(userId, kind, dealId) {
      const user = await getDb().collection("users").doc(userId).get();
      const token = user.get("pushToken");
      if (token) await standIns.push({ token, kind, dealId });
    },
  };
}
