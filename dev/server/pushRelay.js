import { WebSocket, WebSocketServer } from "ws";

/**
 * Carries pushes to devices, which connect to /push/<token>. Like a real push
 * service, it holds the latest one for a device that is away.
 */
export function createPushRelay(server) {
  const relay = new WebSocketServer({ server });
  const tokens = new WeakMap();
  const held = new Map();

  function deliver({ token, ...push }) {
    const sockets = [...relay.clients].filter(
      (socket) =>
        tokens.get(socket) === token && socket.readyState === WebSocket.OPEN,
    );
    held.delete(token);
    if (sockets.length === 0) held.set(token, { token, ...push });
    for (const socket of sockets) socket.send(JSON.stringify(push));
  }

  relay.on("connection", (socket, req) => {
    const token = req.url.replace("/push/", "");
    tokens.set(socket, token);
    socket.on("error", () => socket.terminate());
    if (held.has(token)) deliver(held.get(token));
  });

  return {
    deliver,
    clear: () => held.clear(),
    close: () => relay.clients.forEach((socket) => socket.terminate()),
  };
}
