import { once } from "node:events";
import express from "express";
import { LOOPBACK } from "../../../dev/stacks.js";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import { handleLinkRequest } from "../../../functions/notifications/links.js";
import { notifyOnce } from "../../../functions/notifications/notify.js";
import {
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  listDocuments,
} from "../../support/server/index.js";
import { getProfile, setUpServer } from "../accounts/helpers.js";
import { startSmtpServer } from "./smtpServer.js";

const POSTAL_ADDRESS = "1 Main & High, Columbus, OH";

const server = setUpServer();
let httpServer, deal, buyer, alert, mail, openUrl, unsubscribeUrl;

beforeAll(async () => {
  httpServer = express()
    .use((request, response) => handleLinkRequest(server, request, response))
    .listen(0, LOOPBACK);
  await once(httpServer, "listening");
  server.getMailSettings = () => ({
    linksUrl: `http://${LOOPBACK}:${httpServer.address().port}/links`,
    postalAddress: POSTAL_ADDRESS,
  });
  deal = await createLiveDeal(server);
});

afterAll(() => httpServer.close().closeAllConnections());

beforeEach(async () => {
  buyer = await createApprovedBuyer(server);
  await notifyOnce(server, deal.id, [buyer.uid], {
    kind: "new_match",
    dealId: deal.id,
    body: deal.address,
  });
  [alert] = await listDocuments(server, "notifications", {
    userId: buyer.uid,
    kind: "new_match",
  });
  await deliverNotification(server, alert.id);
  mail = server.mailer.calls.at(-1);
  openUrl = new URL(mail.text.match(/Open the deal: (\S+)/)[1]);
  unsubscribeUrl = new URL(mail.unsubscribeUrl);
});

const getMutedKinds = async (user) =>
  (await getProfile(server, user)).notificationSettings.muted;

const postOneClick = (url) =>
  fetch(url, {
    method: "POST",
    body: new URLSearchParams({ "List-Unsubscribe": "One-Click" }),
  });

const listHrefs = (html) =>
  [...html.matchAll(/href="([^"]+)"/g)].map(([, href]) =>
    href.replaceAll("&amp;", "&"),
  );

describe("an alert", () => {
  test("links to its deal and to unsubscribing", () => {
    expect(listHrefs(mail.html)).toEqual([openUrl.href, unsubscribeUrl.href]);
  });

  test("carries the postal address", () => {
    expect(mail.text).toContain(POSTAL_ADDRESS);
    expect(mail.html).toContain("1 Main &amp; High");
  });

  test("arrives with the one-click headers", async () => {
    const smtp = await startSmtpServer();

    await smtp.mailer.send(mail);

    const lines = smtp.messages[0].headerLines.map(({ line }) =>
      line.replace(/\s+/g, " "),
    );
    expect(lines).toContain(`List-Unsubscribe: <${unsubscribeUrl}>`);
    expect(lines).toContain(
      "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    );
  });
});

describe("the open link", () => {
  test("leads only to the app, whatever is added to it", async () => {
    openUrl.searchParams.set("url", "https://example.com");

    const html = await (await fetch(openUrl)).text();

    expect(listHrefs(html)).toEqual([
      `gablemark://open?kind=new_match&notificationId=${alert.id}&dealId=${deal.id}`,
    ]);
  });

  test.each([
    ["dealId", "../profile"],
    ["dealId", '"><b>'],
    ["kind", "https://example.com"],
  ])("with %s=%s is not found", async (name, value) => {
    openUrl.searchParams.set(name, value);

    expect((await fetch(openUrl)).status).toBe(404);
  });
});

describe("the unsubscribe link", () => {
  test("mutes only alert emails on a POST, however often", async () => {
    await postOneClick(unsubscribeUrl);
    await postOneClick(unsubscribeUrl);

    expect(await getMutedKinds(buyer)).toEqual({
      email: ["new_match"],
      push: [],
    });
  });

  test("only asks on a GET", async () => {
    const html = await (await fetch(unsubscribeUrl)).text();

    expect(html).toContain('<form method="post">');
    expect((await getMutedKinds(buyer)).email).toEqual([]);
  });

  test("does not work for another user", async () => {
    const otherBuyer = await createUser(server, "buyer");
    unsubscribeUrl.searchParams.set("user", otherBuyer.uid);

    expect((await postOneClick(unsubscribeUrl)).status).toBe(404);
    expect((await getMutedKinds(otherBuyer)).email).toEqual([]);
  });

  test("does not work when it is cut short", async () => {
    const response = await postOneClick(unsubscribeUrl.href.slice(0, -5));

    expect(response.status).toBe(404);
  });
});
