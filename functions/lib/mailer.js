import { createHash } from "node:crypto";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { MINUTE } from "@gablemark/domain";

/**
 * @typedef {object} Mail
 * @property {string} id The same on every attempt. The Message-ID derives from it, so receivers can drop a duplicate.
 * @property {keyof typeof MAIL_QUEUES} queue
 * @property {string} to
 * @property {string} subject
 * @property {string} text
 * @property {string} html
 * @property {string} [unsubscribeUrl] Takes a one-click POST (RFC 8058).
 */

/**
 * Each queue has its own connections, so no mail waits behind another queue's.
 * `timeoutMs` bounds the wait for a connection, and then the send. It is long because
 * a server that acknowledges late has usually accepted the mail, and a retry would repeat it.
 */
export const MAIL_QUEUES = {
  codes: { maxConnections: 2, timeoutMs: MINUTE / 2 },
  notifications: { maxConnections: 2, timeoutMs: 4 * MINUTE },
  alerts: { maxConnections: 4, timeoutMs: 4 * MINUTE },
};

const CONNECT_TIMEOUT_MS = 10_000;
const LOOPBACK = ["127.0.0.1", "::1", "localhost"];
const IMPLICIT_TLS_PORT = 465;

export const getTlsOptions = ({ host, port }) => ({
  secure: port === IMPLICIT_TLS_PORT,
  requireTLS: !LOOPBACK.includes(host),
  ignoreTLS: LOOPBACK.includes(host),
});

const createTimeoutError = (message) =>
  Object.assign(new Error(message), { code: "ETIMEDOUT" });

/** Returns a function that sends a nodemailer message, in order of arrival. */
function createMailQueue(connectionSettings, { maxConnections, timeoutMs }) {
  const limitConcurrency = pLimit(maxConnections);
  let pool = null;
  let pendingCount = 0;

  async function sendMessage(message, queuedAt) {
    if (Date.now() - queuedAt > timeoutMs)
      throw createTimeoutError(`No connection was free in ${timeoutMs} ms`);
    // Loaded here so that functions that send no mail start faster.
    const { createTransport } = await import("nodemailer");
    pool ??= createTransport({
      ...connectionSettings,
      pool: true,
      maxConnections,
      // The caller retries, after checking that the mail is still true.
      maxRequeues: 0,
      dnsTimeout: CONNECT_TIMEOUT_MS,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      greetingTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: timeoutMs,
    });
    await pTimeout(pool.sendMail(message), {
      milliseconds: timeoutMs,
      message: createTimeoutError(`The send took over ${timeoutMs} ms`),
    });
  }

  return async function enqueueMessage(message) {
    pendingCount++;
    try {
      await limitConcurrency(sendMessage, message, Date.now());
    } finally {
      pendingCount--;
      // An idle instance is frozen, and its open connections would count toward the server's limit.
      if (pendingCount === 0) {
        pool?.close();
        pool = null;
      }
    }
  };
}

function buildMessageId(id, from) {
  const [domain] = from.split("@").at(-1).split(">");
  return `<${createHash("sha256").update(id).digest("hex").slice(0, 32)}@${domain}>`;
}

/** `timeoutMs` overrides that of every queue. */
export function createMailer({ host, port, auth, from, timeoutMs }) {
  const settings = { host, port, auth, ...getTlsOptions({ host, port }) };
  const queues = Object.fromEntries(
    Object.entries(MAIL_QUEUES).map(([name, options]) => [
      name,
      createMailQueue(settings, {
        ...options,
        timeoutMs: timeoutMs ?? options.timeoutMs,
      }),
    ]),
  );
  return {
    /** @param {Mail} mail */
    send: ({ id, queue, to, subject, text, html, unsubscribeUrl }) =>
      queues[queue]({
        from,
        to,
        subject,
        text,
        html,
        messageId: buildMessageId(id, from),
        ...(unsubscribeUrl && {
          list: { unsubscribe: unsubscribeUrl },
          headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
        }),
      }),
  };
}
