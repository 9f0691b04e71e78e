import { randomUUID } from "node:crypto";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const KEPT = 1000;

/** An SMTP server that keeps what it receives in memory and forwards nothing. */
export function createMailbox() {
  let messages = [];

  async function receive(stream, { envelope }) {
    const { subject = "", text = "", html } = await simpleParser(stream);
    const copies = envelope.rcptTo.map(({ address }) => ({
      id: randomUUID(),
      to: address.toLowerCase(),
      subject,
      text,
      html: html || null,
      sentAt: Date.now(),
    }));
    messages = [...copies, ...messages].slice(0, KEPT);
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) =>
      receive(stream, session).then(() => done(), done),
  });
  smtp.on("error", (error) => console.warn(`Mailbox: ${error.message}`));

  return {
    smtp,
    list({ to = "", limit = 100 }) {
      const address = to.trim().toLowerCase();
      return messages
        .filter((message) => !address || message.to === address)
        .slice(0, Number(limit));
    },
    clear() {
      messages = [];
    },
  };
}
