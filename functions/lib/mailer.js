import pTimeout from "p-timeout";

/** Shorter than the app's 30-second timeout for a callable. */
const SEND_TIMEOUT_MS = 15_000;
const LOOPBACK = ["127.0.0.1", "::1", "localhost"];
const IMPLICIT_TLS_PORT = 465;

export const getTlsOptions = ({ host, port }) => ({
  secure: port === IMPLICIT_TLS_PORT,
  requireTLS: !LOOPBACK.includes(host),
  ignoreTLS: LOOPBACK.includes(host),
});

export function createMailer({
  host,
  port,
  auth,
  from,
  timeoutMs = SEND_TIMEOUT_MS,
}) {
  const settings = {
    host,
    port,
    auth,
    ...getTlsOptions({ host, port }),
    // These close an idle connection, but each bounds one step and not the whole send.
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
  return {
    async send({ to, subject, text, html }) {
      // Loaded here so that functions that send no mail start faster.
      const { createTransport } = await import("nodemailer");
      await pTimeout(
        createTransport(settings).sendMail({ from, to, subject, text, html }),
        { milliseconds: timeoutMs },
      );
    },
  };
}
