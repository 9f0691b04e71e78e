import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK } from "../../../dev/stacks.js";
import { createMailer } from "../../../functions/lib/mailer.js";

const openServers = [];

afterEach(() => openServers.splice(0).forEach((server) => server.close()));

/** `reply` is a whole SMTP reply line, such as "550 5.1.1 No such user". */
const toSmtpError = (reply) =>
  reply &&
  Object.assign(new Error(reply.slice(4)), {
    responseCode: Number(reply.slice(0, 3)),
  });

/**
 * Starts an SMTP server that allows ten connections, and closes it after the current test.
 * Assign `recipientReply` or `dataReply` to refuse mail, or `onMessage` to delay its acknowledgment.
 */
export async function startSmtpServer(mailerOptions) {
  const smtp = { messages: [], recipientReply: null, dataReply: null };

  async function receiveMessage(stream) {
    const message = await simpleParser(stream);
    if (smtp.dataReply) throw toSmtpError(smtp.dataReply);
    smtp.messages.push(message);
    await smtp.onMessage?.(message);
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    maxClients: 10,
    closeTimeout: 1,
    onRcptTo: (address, session, done) =>
      done(toSmtpError(smtp.recipientReply)),
    onData: (stream, session, done) =>
      receiveMessage(stream).then(() => done(), done),
  });
  openServers.push(server);
  const listener = server.listen(0, LOOPBACK);
  await once(listener, "listening");
  smtp.mailer = createMailer({
    host: LOOPBACK,
    port: listener.address().port,
    from: "Gablemark <no-reply@example.com>",
    ...mailerOptions,
  });
  return smtp;
}
