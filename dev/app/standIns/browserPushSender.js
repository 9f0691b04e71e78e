import { createRelayLine } from "./pushRelay";

const TOKEN_KEY = "dev.pushToken";

/** `show(push, open)` puts a push on screen and calls `open` if it is tapped. */
export function createBrowserPushSender({ origin, tabStorage, show }) {
  const listeners = new Set();
  const line = createRelayLine(origin, (push) =>
    show(push, () => listeners.forEach((listener) => listener(push))),
  );

  return {
    async register() {
      const token = tabStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
      tabStorage.setItem(TOKEN_KEY, token);
      line.open(token);
      return token;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    close: line.close,
  };
}
