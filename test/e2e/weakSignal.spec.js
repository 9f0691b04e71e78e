import {
  addWindow,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getOwner,
  listDocuments,
  viewReport,
} from "../support/server/index.js";
import { expect } from "./fixtures.js";
import {
  getControl,
  getField,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";
import { createDraft } from "./support/drafts.js";
import { test } from "./support/weakSignal.js";

const UNREACHABLE_MESSAGE = "We couldn’t reach Gablemark.";

test("a server that stops answering is offline until it answers again", async ({
  server,
  openProxiedApp,
  faultProxy,
}) => {
  const deal = await createLiveDeal(server);
  const buyer = await createApprovedBuyer(server);
  await addWindow(server, deal);
  await viewReport(server, buyer, deal.id);
  const page = await openProxiedApp({
    email: buyer.email,
    path: `/deals/${deal.id}`,
  });
  const scheduleButton = getControl(page, "Schedule showing");
  await expect(scheduleButton).toBeEnabled();

  faultProxy.stall();
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expect(scheduleButton).toBeDisabled();

  faultProxy.restore();
  await expect(scheduleButton).toBeEnabled();
});

test("a phone number that was not saved is not shown as saved", async ({
  server,
  openProxiedApp,
  faultProxy,
}) => {
  const { email } = await createUser(server, "wholesaler");
  const page = await openProxiedApp({ email, path: "/profile" });
  await tapControl(page, "Edit name or phone");
  await getField(page, "Phone").fill("6145550199");
  faultProxy.stall();
  await tapControl(page, "Save");
  faultProxy.cut();

  await expect(getSheet(page)).toContainText(/couldn’t reach|You’re offline/);
  await expect(page.getByText("(614) 555-0142")).toBeAttached();
});

test("a submission whose response is lost opens the deal", async ({
  server,
  openProxiedApp,
  faultProxy,
}) => {
  const page = await openProxiedApp(await createDraft(server, "summary"));
  faultProxy.dropResponses(/"action":"submit"/);
  await tapControl(page, "Submit");

  await expect(getText(page, "With our reviewers")).toBeVisible();
  expect(await listDocuments(server, "deals")).toMatchObject([{ version: 1 }]);
});

test("an acceptance whose response is lost shows only its success", async ({
  server,
  openProxiedApp,
  faultProxy,
}) => {
  const reviewer = await createUser(server, "reviewer");
  // A revised deal returns to the queue with its report complete.
  const deal = await createLiveDeal(server);
  await server.callAction(getOwner(deal), "deals.revise", {
    dealId: deal.id,
    askingPrice: 99_000,
    occupancy: deal.occupancy,
  });
  const page = await openProxiedApp({
    email: reviewer.email,
    path: `/queue/${deal.id}/2/report`,
  });
  faultProxy.dropResponses(/"action":"accept"/);
  await tapControl(page, "Accept and publish");
  await tapControl(page, "Publish to buyers");

  await expect(getText(page, `${deal.address} is live`)).toBeVisible();
  await expect(getText(page, UNREACHABLE_MESSAGE)).toHaveCount(0);
});
