import { LOOPBACK, TEST_STACK } from "../../../dev/stacks.js";
import { createMailer } from "../../../functions/lib/mailer.js";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import {
  createUser,
  rejectDeal,
  submitDeal,
} from "../../support/server/index.js";
import { latestMail, mailTo } from "../../support/stack/index.js";
import { listNotifications, startServer } from "../helpers.js";

const MARKUP = '<img src=x> <a href="#x">Tap & see</a>';
const ESCAPED_MARKUP =
  "&lt;img src=x&gt; &lt;a href=&quot;#x&quot;&gt;Tap &amp; see&lt;/a&gt;";

const mailer = createMailer({
  host: LOOPBACK,
  port: TEST_STACK.ports.smtp,
  from: "no-reply@example.com",
});

/** Sends a rejection over SMTP and returns it as the test stack's mailbox parsed it. */
async function receiveRejection({ address = "418 Alder Street", advice }) {
  const server = startServer();
  const wholesaler = await createUser(server, "wholesaler");
  const deal = await submitDeal(server, { wholesaler, content: { address } });
  await rejectDeal(server, deal, { advice });
  const [notification] = await listNotifications(server, "deal_rejected");
  await deliverNotification({ ...server, mailer }, notification.id);
  return latestMail(wholesaler.email);
}

test.each([
  ["the address", { address: MARKUP }],
  ["the free text", { advice: { text: MARKUP } }],
  ["the praise", { advice: { praise: MARKUP } }],
  [
    "an item",
    {
      advice: { items: [{ reason: "contract", note: MARKUP }] },
    },
  ],
])("markup in %s stays text", async (_, options) => {
  const { html, text } = await receiveRejection(options);

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toMatch(/<img|<a href="#x"/);
  expect(text).toContain(MARKUP);
});

test("line breaks in advice are kept in both parts", async () => {
  const advice = { text: "Fix the roof first.\r\n.\r\nThen send new photos." };

  const { html, text } = await receiveRejection({ advice });

  expect(text).toContain("Fix the roof first.\n.\nThen send new photos.");
  expect(html).toContain("Fix the roof first.<br>.<br>Then send new photos.");
});

test("a line break in the address adds no header or recipient", async () => {
  const { subject } = await receiveRejection({
    address: "1 Elm St\r\nBcc: copied@example.com",
  });

  expect(subject).toBe(
    "Your deal needs changes: 1 Elm St Bcc: copied@example.com",
  );
  expect(await mailTo("copied@example.com")).toEqual([]);
});

test("accents in the address survive in the subject", async () => {
  const { subject } = await receiveRejection({ address: "12 Cañón Road" });

  expect(subject).toBe("Your deal needs changes: 12 Cañón Road");
});

test("an RFC 2047 encoded word in the address is not decoded in the subject", async () => {
  const { subject } = await receiveRejection({
    address: "=?UTF-8?Q?1_Elm=0ASt?=",
  });

  expect(subject).toContain("UTF-8?Q?1_Elm=0ASt");
});
