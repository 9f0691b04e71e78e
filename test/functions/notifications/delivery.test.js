import { error as logError } from "firebase-functions/logger";
import { HOUR } from "@gablemark/domain";
import { suspendUser } from "../../../functions/accounts/closing.js";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import {
  createUser,
  getDeal,
  rejectDeal,
  submitDeal,
} from "../../support/server/index.js";
import { listNotifications, startServer } from "../helpers.js";

jest.mock("firebase-functions/logger");

let server, wholesaler, deal, notification;

beforeEach(async () => {
  server = startServer();
  wholesaler = await createUser(server, "wholesaler");
  await server.callAction(wholesaler, "accounts.attachPushToken", {
    pushToken: "device-1",
  });
  deal = await rejectDeal(server, await submitDeal(server, { wholesaler }));
  [notification] = await listNotifications(server, "deal_rejected");
});

const runTrigger = () => deliverNotification(server, notification.id);

const countSends = () => ({
  email: server.mailer.calls.length,
  push: server.pushSender.calls.length,
});

const muteKinds = (channel, kinds) =>
  server.db
    .doc(`users/${wholesaler.uid}`)
    .update({ [`notificationSettings.muted.${channel}`]: kinds });

const buildSmtpError = (code, responseCode) =>
  Object.assign(new Error(`Refused <${wholesaler.email}>`), {
    code,
    responseCode,
    command: "RCPT TO",
  });

test("a decision commits without waiting for mail or push", () => {
  expect(deal.status).toBe("rejected");
  expect(countSends()).toEqual({ email: 0, push: 0 });
});

test("the email carries the advice as text and HTML", async () => {
  await runTrigger();

  expect(server.mailer.calls).toMatchObject([
    {
      queue: "notifications",
      to: wholesaler.email,
      subject: "Your deal needs changes: 418 Alder Street",
      text: expect.stringContaining(deal.advice),
      html: expect.stringContaining(deal.advice),
    },
  ]);
});

test("the push carries only the kind and the deal id", async () => {
  await runTrigger();

  expect(server.pushSender.calls).toEqual([
    { userId: wholesaler.uid, kind: "deal_rejected", dealId: deal.id },
  ]);
});

test("a redelivered trigger sends nothing again", async () => {
  await runTrigger();
  await runTrigger();

  expect(countSends()).toEqual({ email: 1, push: 1 });
});

describe.each(["mailer", "pushSender"])("when %s throws", (adapterName) => {
  beforeEach(async () => {
    server[adapterName].error = new Error("Connection refused");
    await expect(runTrigger()).rejects.toThrow(/^Delivery by \w+ failed/);
  });

  test("the decision and the inbox entry stand", async () => {
    expect(await getDeal(server, deal)).toEqual(deal);
    expect(await listNotifications(server, "deal_rejected")).toMatchObject([
      { id: notification.id, read: false },
    ]);
  });

  test("the retry uses only the failed channel", async () => {
    server[adapterName].error = null;

    await runTrigger();

    expect(countSends()).toEqual({ email: 1, push: 1 });
  });
});

test("retries stop after six hours, with a logged error", async () => {
  server.mailer.error = new Error("Connection refused");
  server.advanceClock(6 * HOUR + 1);

  await runTrigger();

  expect(logError).toHaveBeenCalledWith("Notification abandoned", {
    notificationId: notification.id,
    kind: "deal_rejected",
    channel: "email",
    cause: "Retries exhausted",
  });
});

test("a temporary SMTP refusal is retried, and its error omits the address", async () => {
  server.mailer.error = buildSmtpError("EENVELOPE", 451);

  await expect(runTrigger()).rejects.toThrow(
    new Error("Delivery by email failed (EENVELOPE)"),
  );
});

test.each([
  ["email", { email: 0, push: 1 }],
  ["push", { email: 1, push: 0 }],
])(
  "a kind muted for %s uses only the other channel",
  async (channel, expected) => {
    await muteKinds(channel, ["deal_rejected"]);

    await runTrigger();

    expect(countSends()).toEqual(expected);
  },
);

test("muting another kind changes nothing", async () => {
  await muteKinds("email", ["deal_accepted"]);

  await runTrigger();

  expect(countSends()).toEqual({ email: 1, push: 1 });
});

test("a kind muted on both channels still reaches the inbox", async () => {
  await muteKinds("email", ["deal_rejected"]);
  await muteKinds("push", ["deal_rejected"]);

  await rejectDeal(server, await submitDeal(server, { wholesaler }));

  expect(await listNotifications(server, "deal_rejected")).toHaveLength(2);
});

test("a signed-out device gets no push", async () => {
  await server.callAction(wholesaler, "accounts.signOut", {
    pushToken: "device-1",
  });

  await runTrigger();

  expect(countSends()).toEqual({ email: 1, push: 0 });
});

test("a server without a PushSender still sends the email", async () => {
  await deliverNotification({ ...server, pushSender: null }, notification.id);

  expect(countSends()).toEqual({ email: 1, push: 0 });
});

test("a suspended user gets nothing", async () => {
  await suspendUser(server, wholesaler.uid);

  await runTrigger();

  expect(countSends()).toEqual({ email: 0, push: 0 });
});
