import { EventEmitter, once } from "node:events";
import { error as logError, warn } from "firebase-functions/logger";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import { rejectDeal, submitDeal } from "../../support/server/index.js";
import { createMany, listNotifications, startServer } from "../helpers.js";
import { startSmtpServer } from "./smtpServer.js";

jest.mock("firebase-functions/logger");

let server, smtp, notification;

async function connectSmtpServer(mailerOptions) {
  smtp = await startSmtpServer(mailerOptions);
  server.mailer = smtp.mailer;
}

beforeEach(async () => {
  jest.clearAllMocks();
  server = startServer();
  await connectSmtpServer();
  await rejectDeal(server, await submitDeal(server));
  [notification] = await listNotifications(server, "deal_rejected");
});

const runTrigger = () => deliverNotification(server, notification.id);

const sendAlerts = (count) =>
  createMany(count, (index) =>
    smtp.mailer.send({
      id: `alert-${index}`,
      queue: "alerts",
      to: `buyer-${index}@example.com`,
      subject: "Alert",
      text: "A new deal matches your search.",
    }),
  );

test("a burst of 1,000 alerts all arrive through ten connections", async () => {
  await sendAlerts(1_000);

  expect(smtp.messages).toHaveLength(1_000);
});

test("a code and a decision arrive while 80 alerts are stalled", async () => {
  const events = new EventEmitter();
  const resumed = once(events, "resume");
  smtp.onMessage = ({ subject }) => subject === "Alert" && resumed;
  const alerts = sendAlerts(80);

  await server.callAction(null, "accounts.requestCode", {
    email: "dana@example.com",
  });
  await runTrigger();

  const subjects = smtp.messages.map(({ subject }) => subject);
  expect(subjects.filter((subject) => subject !== "Alert")).toEqual([
    expect.stringContaining("is your Gablemark code"),
    expect.stringContaining("Your deal needs changes"),
  ]);
  events.emit("resume");
  await alerts;
});

describe.each([
  ["recipientReply", "550 5.4.5 Daily user sending quota exceeded", "RCPT TO"],
  ["recipientReply", "554 5.7.1 Access denied", "RCPT TO"],
  ["dataReply", "451 4.3.0 Try again later", "DATA"],
])("a %s of %s", (replyName, reply, command) => {
  beforeEach(async () => {
    smtp[replyName] = reply;
    await expect(runTrigger()).rejects.toThrow("Delivery by email failed");
  });

  test("is retried", async () => {
    smtp[replyName] = null;

    await runTrigger();

    expect(smtp.messages).toHaveLength(1);
  });

  test("is logged with its code, command and notification", () => {
    expect(warn.mock.lastCall[1]).toMatchObject({
      notificationId: notification.id,
      command,
      responseCode: Number(reply.slice(0, 3)),
      enhancedStatus: reply.slice(4, 9),
    });
  });
});

describe.each([
  ["recipientReply", "550 5.1.1 <dana@example.com> unknown", "RCPT TO"],
  ["dataReply", "554 Message for dana@example.com rejected", "DATA"],
])("a %s of %s", (replyName, reply, command) => {
  beforeEach(async () => {
    smtp[replyName] = reply;
    await runTrigger();
  });

  test("is not retried", async () => {
    smtp[replyName] = null;

    await runTrigger();

    expect(smtp.messages).toEqual([]);
  });

  test("is logged as an error, without the address", () => {
    expect(logError.mock.calls).toMatchObject([
      ["Notification abandoned", { notificationId: notification.id, command }],
    ]);
    expect(JSON.stringify(logError.mock.calls)).not.toContain("dana@");
  });
});

test("a retry after a missing acknowledgment has the same Message-ID", async () => {
  await connectSmtpServer({ timeoutMs: 2_000 });
  smtp.onMessage = () => new Promise(() => {});
  await expect(runTrigger()).rejects.toThrow("ETIMEDOUT");
  const [firstMessage] = smtp.messages;

  await connectSmtpServer();
  await runTrigger();

  expect(firstMessage.messageId).toMatch(/^<\w{32}@example\.com>$/);
  expect(smtp.messages[0].messageId).toBe(firstMessage.messageId);
});

test("different mails have different Message-IDs", async () => {
  await sendAlerts(2);

  expect(smtp.messages[0].messageId).not.toBe(smtp.messages[1].messageId);
});
