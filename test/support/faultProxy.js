import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { LOOPBACK, originOf, TEST_STACK } from "../../dev/stacks.js";

const STACK_HOSTS = Object.values(TEST_STACK.ports).map(
  (port) => `${LOOPBACK}:${port}`,
);

/**
 * Starts an HTTP proxy between one device and the test stack, and refuses any other host.
 * A browser uses it as its proxy; a request without a host goes to Firestore.
 * The app's own files always load, since a phone has them installed.
 */
export async function startFaultProxy() {
  const openResponses = new Set();
  const tunnels = new Set();
  let isCut = false;
  let droppedPattern = null;
  let stallEnd = Promise.resolve();
  let endStall = () => {};

  async function forwardRequest(request, response) {
    const url = new URL(request.url, originOf(TEST_STACK, "firestore"));
    const isAffected = url.origin !== originOf(TEST_STACK, "web");
    const waitForStall = () => (isAffected ? stallEnd : null);
    if (!STACK_HOSTS.includes(url.host) || (isAffected && isCut)) {
      response.destroy();
      return;
    }
    if (isAffected) openResponses.add(response);

    const body = await buffer(request);
    await waitForStall();
    if (response.destroyed) return;
    const upstream = http.request(url.href, {
      method: request.method,
      headers: { ...request.headers, host: url.host },
      agent: false,
    });
    upstream.on("error", () => response.destroy());
    response.on("close", () => upstream.destroy());
    const [upstreamResponse] = await once(upstream.end(body), "response");
    if (request.method === "POST" && droppedPattern?.test(`${url} ${body}`)) {
      response.destroy();
      return;
    }

    await waitForStall();
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    response.flushHeaders();
    for await (const chunk of upstreamResponse) {
      await waitForStall();
      response.write(chunk);
    }
    response.end();
  }

  /** A browser tunnels its WebSocket to the push relay. */
  async function forwardTunnel(request, socket) {
    if (!STACK_HOSTS.includes(request.url)) return;
    tunnels.add(socket);
    const upstream = net.connect(request.url.split(":")[1], LOOPBACK);
    socket.write("HTTP/1.1 200 Connection Established\r\n\r\n");
    await pipeline(socket, upstream, socket);
  }

  // Either side may close at any time, and the other then sees a broken connection.
  const server = http.createServer((request, response) =>
    forwardRequest(request, response)
      .catch(() => response.destroy())
      .finally(() => openResponses.delete(response)),
  );
  server.on("connect", async (request, socket) => {
    await Promise.allSettled([forwardTunnel(request, socket)]);
    socket.destroy();
  });
  await once(server.listen(0, LOOPBACK), "listening");

  return {
    port: server.address().port,
    /** Connections stay open, and nothing passes in either direction. */
    stall() {
      stallEnd = new Promise((resolve) => (endStall = resolve));
    },
    /** Closes every connection, and each new one. */
    cut() {
      isCut = true;
      openResponses.forEach((response) => response.destroy());
    },
    /** The server handles each POST whose URL or body matches `pattern`, and its response is lost. */
    dropResponses(pattern) {
      droppedPattern = pattern;
    },
    restore() {
      isCut = false;
      droppedPattern = null;
      endStall();
    },
    async close() {
      tunnels.forEach((socket) => socket.destroy());
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
