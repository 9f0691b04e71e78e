import { isUndeliverable } from "../../../functions/lib/smtpErrors.js";

const STAGES = {
  login: { code: "EAUTH", command: "AUTH PLAIN" },
  sender: { code: "EENVELOPE", command: "MAIL FROM" },
  recipient: { code: "EENVELOPE", command: "RCPT TO" },
  dataCommand: { code: "EENVELOPE", command: "DATA" },
  message: { code: "EMESSAGE", command: "DATA" },
};

test.each([
  ["recipient", "550 5.1.1 No such user", true],
  ["recipient", "550-5.2.1 The account is disabled", true],
  ["recipient", "552 5.2.2 Mailbox over quota", true],
  ["recipient", "550 No mailbox <relay@example.com>", true],
  ["recipient", "550 5.4.5 Daily sending quota exceeded", false],
  ["recipient", "554 5.7.1 Access denied", false],
  ["recipient", "550 5.1.0 Sender address rejected", false],
  ["recipient", "553 5.1.8 Domain not found", false],
  ["recipient", "550 Relay not permitted", false],
  ["recipient", "550 Your IP address is blacklisted", false],
  ["recipient", "550 SMTP AUTH is required for message submission", false],
  ["recipient", "550 Domain has exceeded the max emails per hour", false],
  ["recipient", "450 4.2.1 Try again later", false],
  ["message", "554 Transaction failed", true],
  ["message", "554 5.6.0 Malformed message", true],
  ["message", "554 5.7.1 Rejected as spam", true],
  ["message", "552 5.3.4 Message exceeds the size limit", true],
  ["message", "550 5.4.5 Too many messages", false],
  ["message", "554 Message rejected: Email address is not verified", false],
  ["message", "554 Sending paused for this account", false],
  ["message", "554 5.7.1 Client host [192.0.2.1] blocked", false],
  ["message", "550 5.7.1 Unauthenticated email is not accepted", false],
  ["dataCommand", "554 Transaction failed", false],
  ["sender", "550 5.1.1 Unknown user", false],
  ["login", "535 5.7.8 Bad credentials", false],
])("at the %s stage, %j gives %s", (stage, response, expected) => {
  const responseCode = Number(response.slice(0, 3));
  expect(isUndeliverable({ ...STAGES[stage], response, responseCode })).toBe(
    expected,
  );
});
