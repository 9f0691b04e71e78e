import { createRelayLine } from "./pushRelay";

const TOKEN_KEY = "dev.pushToken";

/** `show({ title }, onTap)` puts a push on screen. A tab needs no permission. */
export function createBrowserPushSender({ origin, tabStorage, show }) {
  const listeners = new Set();
  let unreportedPush = null;

  function reportTap(push) {
    unreportedPush = listeners.size === 0 ? push : null;
    listeners.forEach((listener) => listener(push));
  }

  const line = createRelayLine(origin, ({ title, ...push }) =>
    show({ title }, () => reportTap(push)),
  );

  return {
    getPermission: async () => "granted",
    async register() {
      const token = tabStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
      tabStorage.setItem(TOKEN_KEY, token);
      line.open(token);
      return token;
    },
    async unregister() {
      line.close();
      tabStorage.removeItem(TOKEN_KEY);
    },
    onOpen(listener) {
      listeners.add(listener);
      if (unreportedPush) reportTap(unreportedPush);
      return () => {
        listeners.delete(listener);
      };
    },
    close: line.close,
  };
}
