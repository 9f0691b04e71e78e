const PATIENCE_MS = 10_000;
const LOOPBACK = ["127.0.0.1", "::1", "localhost"];
const IMPLICIT_TLS_PORT = 465;

export function createMailer({ host, port, auth, from }) {
  const settings = {
    host,
    port,
    auth,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !LOOPBACK.includes(host),
    ignoreTLS: LOOPBACK.includes(host),
    // The library's own time-outs outlast a function.
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  };
  return {
    async send({ to, subject, text, html }) {
      // Loaded here so that functions that send no mail start faster.
      const { createTransport } = await import("nodemailer");
      await createTransport(settings).sendMail({
        from,
        to,
        subject,
        text,
        html,
      });
    },
  };
}
