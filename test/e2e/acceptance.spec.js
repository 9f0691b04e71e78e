import { DAY, getZonedDay, HOUR, SLOT } from "@gablemark/domain";
import { getZonedInstant } from "../../functions/lib/propertyTime.js";
import {
  addWindow,
  createApprovedBuyer,
  createLiveDeal,
  createPendingBuyer,
  createUser,
  DEAL_POSITION,
  getDeal,
  getDocument,
  listDocuments,
  rejectDeal,
  saveSearch,
  submitDeal,
  viewReport,
} from "../support/server/index.js";
import { expect, OFFLINE_ERRORS, test } from "./fixtures.js";
import {
  fillFields,
  getAppRoot,
  getByTestId,
  getControl,
  getField,
  getText,
  pickFiles,
  tapControl,
} from "./support/controls.js";
import { fillDealForm, fillReport, signUp } from "./support/flows.js";
import { buildDocumentFile } from "./support/testFiles.js";

const MILES_PER_DEGREE_OF_LATITUDE = 69.09;

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("check 1: a new wholesaler sees the empty message and New deal", async ({
  server,
  openApp,
}) => {
  const { email } = await createUser(server, "wholesaler");
  const page = await openApp({ email });

  await expect(
    getText(page, "No deals yet — submit your first property."),
  ).toBeVisible();
  await expect(getControl(page, "New deal")).toBeVisible();
});

test("check 2: two photos block the form", async ({ server, openApp }) => {
  const { email } = await createUser(server, "wholesaler");
  const page = await openApp({ email });
  await fillDealForm(page, { photoCount: 2 });
  await tapControl(page, "Submit");

  await expect(getText(page, "Add at least 3 photos.")).toBeVisible();
  expect(await listDocuments(server, "deals")).toEqual([]);
});

test("check 3: a valid form is submitted and heads the queue", async ({
  server,
  openApp,
}) => {
  const wholesaler = await createUser(server, "wholesaler");
  const reviewer = await createUser(server, "reviewer");
  const queuePage = await openApp({ email: reviewer.email });
  const page = await openApp({ email: wholesaler.email });
  await fillDealForm(page);
  const timeBeforeSubmit = Date.now();
  await tapControl(page, "Submit");

  await expect(getByTestId(queuePage, "queue-row").first()).toContainText(
    "412 Alder Row",
  );
  const [deal] = await listDocuments(server, "deals");
  expect(deal).toMatchObject({
    status: "submitted",
    askingPrice: 135_000,
    arvEstimate: 230_000,
    sqft: 1420,
  });
  expect(deal.submittedAt).toBeGreaterThanOrEqual(timeBeforeSubmit);
});

test("check 4: 10 characters of advice are blocked and 25 reach the wholesaler", async ({
  server,
  openApp,
}) => {
  const advice = "Please add a roof picture";
  const wholesaler = await createUser(server, "wholesaler");
  const reviewer = await createUser(server, "reviewer");
  const deal = await submitDeal(server, { wholesaler });
  const page = await openApp({
    email: reviewer.email,
    path: `/queue/${deal.id}`,
  });
  await tapControl(page, "Reject");
  await getField(page, "Advice in your own words").fill("Too pricey");
  await tapControl(page, "Reject with advice");
  await expect(
    getText(page, "Advice must be at least 20 characters."),
  ).toBeVisible();
  expect((await getDeal(server, deal)).status).toBe("submitted");

  await getField(page, "Advice in your own words").fill(advice);
  await expect(getText(page, "Long enough to send")).toBeVisible();
  await tapControl(page, "Reject with advice");
  await expect(getText(page, "Advice sent")).toBeVisible();

  const inboxPage = await openApp({ email: wholesaler.email, path: "/inbox" });
  await tapControl(getAppRoot(inboxPage), /Your deal needs changes/);
  await expect(getByTestId(inboxPage, "advice-text")).toContainText(advice);
  expect(await listDocuments(server, "notifications")).toMatchObject([
    { kind: "deal_rejected", userId: wholesaler.uid },
  ]);
});

test("check 5: a resubmission keeps the old advice in the timeline", async ({
  server,
  openApp,
}) => {
  const wholesaler = await createUser(server, "wholesaler");
  const deal = await rejectDeal(
    server,
    await submitDeal(server, { wholesaler }),
  );
  const page = await openApp({
    email: wholesaler.email,
    path: `/my-deals/${deal.id}`,
  });
  await tapControl(page, "Edit and resubmit");
  await tapControl(page, "Edit numbers");
  await getField(page, "Asking price").fill("129k");
  await tapControl(page, "Done");
  await tapControl(page, "Resubmit");

  await expect(getByTestId(page, "timeline")).toContainText(
    "Resubmitted at $129,000",
  );
  await expect(getByTestId(page, "timeline")).toContainText(deal.advice);
  expect((await getDeal(server, deal)).status).toBe("submitted");
});

test("check 6: accepting needs a report, and then the deal reaches the feed", async ({
  server,
  openApp,
}) => {
  const reviewer = await createUser(server, "reviewer");
  const buyer = await createApprovedBuyer(server, { reviewer });
  const deal = await submitDeal(server);
  const feedPage = await openApp({ email: buyer.email });
  const page = await openApp({
    email: reviewer.email,
    path: `/queue/${deal.id}`,
  });
  await tapControl(page, /^(Start|Continue|Review) report$/);
  await tapControl(page, "Accept and publish");
  await expect(page.getByRole("dialog")).toContainText(
    "The report still needs: roof",
  );
  expect((await getDeal(server, deal)).status).toBe("submitted");

  await tapControl(page, "Close");
  await fillReport(page, { repairs: {}, arv: "230k" });
  await tapControl(page, "Accept and publish");
  await tapControl(page, "Publish to buyers");
  await expect(getByTestId(feedPage, "deal-card")).toContainText(deal.address);
  expect((await getDeal(server, deal)).status).toBe("live");
});

test("check 7: a pending buyer waits and sees no deals", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server);
  const { email } = await createPendingBuyer(server);
  const page = await openApp({ email, path: "/deals" });

  await expect(getText(page, "We’re checking your application")).toBeVisible();
  await expect(page.getByText(deal.address)).toHaveCount(0);
});

test("check 8: opening the Damage Report enables Schedule", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server);
  const { email } = await createApprovedBuyer(server);
  const page = await openApp({ email, path: `/deals/${deal.id}` });
  await expect(getControl(page, "Schedule showing")).toBeDisabled();
  await expect(getText(page, "Review the Damage Report first.")).toBeVisible();

  await tapControl(page, "Open the Damage Report");
  await expect(getText(page, "$44,000 in repairs")).toBeVisible();
  await tapControl(page, "Back");
  await expect(getControl(page, "Open the Damage Report")).toBeVisible();
  await expect(getControl(page, "Schedule showing")).toBeEnabled();
});

test("check 9: an occupied slot 24 hours away gives the 48-hour notice", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server, {
    content: { occupancy: "occupied" },
  });
  const buyer = await createApprovedBuyer(server);
  const slotStart = Math.ceil((Date.now() + DAY) / SLOT) * SLOT;
  const day = getZonedDay(deal.timeZone, slotStart);
  // Counted back from noon, which no daylight-saving change skips.
  const from =
    12 * 60 +
    ((slotStart - getZonedInstant(deal.timeZone, day, 12 * 60)) / HOUR) * 60;
  await addWindow(server, deal, { day, from: Math.max(from, 3 * 60) });
  await viewReport(server, buyer, deal.id);
  const page = await openApp({
    email: buyer.email,
    path: `/deals/${deal.id}/schedule`,
  });
  await tapControl(page, /^\d+:\d\d/, "radio");

  await expect(getAppRoot(page).getByRole("status")).toContainText("48 hours");
  await expect(getControl(page, "Confirm")).toBeDisabled();
});

test("check 10: the report totals $10,200 with two big-ticket items and a $39,800 spread", async ({
  server,
  openApp,
}) => {
  const { email } = await createUser(server, "reviewer");
  const deal = await submitDeal(server, {
    content: { askingPrice: 100_000, contractPrice: null },
  });
  const page = await openApp({ email, path: `/queue/${deal.id}/1/report` });
  await fillReport(page, {
    arv: "150,000",
    repairs: {
      roof: { rating: 3, cost: "6,000" },
      plumbing: { rating: 3, cost: "1,200" },
      electrical: { rating: 2, cost: "3,000" },
    },
  });
  await expect(getText(page, "$10,200 in repairs")).toBeVisible();
  await expect(getControl(page, "Big-ticket items: 2", "group")).toBeVisible();
  await expect(getControl(page, "Spread: $39,800", "group")).toBeVisible();

  await tapControl(page, "Accept and publish");
  await tapControl(page, "Publish to buyers");
  await expect(getText(page, `${deal.address} is live`)).toBeVisible();
  expect(await getDeal(server, deal)).toMatchObject({
    totalRepairs: 10_200,
    bigTicketCount: 2,
    spread: 39_800,
  });
});

test("check 11: a deal 5 miles away sends a new_match push, and one 15 miles away sends none", async ({
  server,
  openApp,
}) => {
  const buyer = await createApprovedBuyer(server);
  await saveSearch(server, buyer, { radiusMiles: 10, notify: true });
  const page = await openApp({ email: buyer.email });
  await expect
    .poll(
      async () => (await getDocument(server, `users/${buyer.uid}`)).pushToken,
    )
    .toBeTruthy();
  const publishAtDistance = (miles) =>
    createLiveDeal(server, {
      content: {
        address: `${miles} Distance Rd`,
        lat: DEAL_POSITION.lat + miles / MILES_PER_DEGREE_OF_LATITUDE,
      },
    });
  await publishAtDistance(15);
  const nearDeal = await publishAtDistance(5);

  await expect(page.getByTestId("push-banner")).toContainText(
    "A new deal matches your search",
  );
  await page.getByTestId("push-banner").click();
  await expect(page).toHaveURL(`/deals/${nearDeal.id}`);
  expect(
    await listDocuments(server, "notifications", { kind: "new_match" }),
  ).toMatchObject([{ dealId: nearDeal.id }]);
});

test("check 12: offline, cached deals show under the banner and Schedule is disabled", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(OFFLINE_ERRORS);
  const deal = await createLiveDeal(server);
  const buyer = await createApprovedBuyer(server);
  await viewReport(server, buyer, deal.id);
  const page = await openApp({ email: buyer.email });
  await getByTestId(page, "deal-card").click();
  await expect(getControl(page, "Schedule showing")).toBeEnabled();
  await tapControl(page, "Back");

  await page.context().setOffline(true);
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await getByTestId(page, "deal-card").click();
  await expect(getControl(page, "Schedule showing")).toBeDisabled();
});

test("a deal travels from sign-up through review to a booked showing", async ({
  server,
  openApp,
}) => {
  const wholesalerPage = await openApp();
  await signUp(wholesalerPage, {
    email: "wes@example.com",
    role: "Wholesaler",
    name: "Wes Holloway",
  });
  await fillDealForm(wholesalerPage);
  await tapControl(wholesalerPage, "Submit");
  await expect(getText(wholesalerPage, "With our reviewers")).toBeVisible();

  const buyerPage = await openApp();
  await signUp(buyerPage, {
    email: "bea@example.com",
    role: "Buyer",
    name: "Bea Navarro",
  });
  await tapControl(buyerPage, "Cash", "radio");
  await fillFields(buyerPage, {
    "Most you can spend": "250k",
    "Target markets": "columbus oh",
  });
  await tapControl(buyerPage, "Columbus, OH");
  await pickFiles(getControl(buyerPage, "Attach a document"), [
    await buildDocumentFile("Statement"),
  ]);
  await expect(getText(buyerPage, "Statement.png")).toBeVisible();
  await expect(buyerPage.getByRole("progressbar")).toHaveCount(0);
  await tapControl(buyerPage, "Apply");
  await expect(
    getText(buyerPage, "We’re checking your application"),
  ).toBeVisible();

  const { email } = await createUser(server, "reviewer");
  const reviewerPage = await openApp({ email, path: "/buyers" });
  await tapControl(reviewerPage, "Approve Bea Navarro");
  await tapControl(reviewerPage, "Approve this buyer");
  await tapControl(reviewerPage, "Queue", "tab");
  await tapControl(reviewerPage, "Review next");
  await tapControl(reviewerPage, /^(Start|Continue|Review) report$/);
  await fillReport(reviewerPage, {
    repairs: { roof: { rating: 2, cost: "12k" } },
    arv: "230k",
  });
  await tapControl(reviewerPage, "Accept and publish");
  await tapControl(reviewerPage, "Publish to buyers");
  await tapControl(reviewerPage, "Set showing times");
  await tapControl(reviewerPage, "Add times");
  await reviewerPage.getByRole("checkbox").nth(3).click();
  await tapControl(reviewerPage, "Open these times");
  await expect(getText(wholesalerPage, "In front of buyers")).toBeVisible();

  await getByTestId(buyerPage, "deal-card").click();
  await tapControl(buyerPage, "Open the Damage Report");
  await expect(getText(buyerPage, "$12,000 in repairs")).toBeVisible();
  await tapControl(buyerPage, "Schedule showing");
  await tapControl(buyerPage, /^10:00 AM/, "radio");
  await tapControl(buyerPage, "Confirm");
  await expect(buyerPage).toHaveURL(/\/showings\/\w+/);
  expect(await listDocuments(server, "showings")).toMatchObject([
    { address: "412 Alder Row", status: "booked" },
  ]);
});
