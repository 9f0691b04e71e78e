import { HOUR } from "@gablemark/domain";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDeal,
  getDocument,
  getOwner,
  rejectDeal,
  resubmitDeal,
  saveSearch,
  submitDeal,
} from "../support/server/index.js";
import { expect, REFUSAL_ERRORS, test } from "./fixtures.js";
import {
  fillFields,
  getByTestId,
  getControl,
  getField,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";
import {
  openReview,
  rateSystem,
  REVIEWER_FIGURE_FIELDS,
} from "./support/flows.js";

let reviewer;
test.beforeEach(async ({ server }) => {
  reviewer = await createUser(server, "reviewer", { name: "Rita Okafor" });
});

test("the queue is oldest first, marks an overdue deal and filters", async ({
  server,
  openApp,
}) => {
  server.setClock(Date.now() - 26.5 * HOUR);
  await submitDeal(server, { content: { address: "1 Overdue St" } });
  server.setClock(null);
  const rejected = await rejectDeal(
    server,
    await submitDeal(server, { content: { address: "2 Second Round St" } }),
  );
  await resubmitDeal(server, rejected, { content: { askingPrice: 130_000 } });
  const page = await openApp({ email: reviewer.email });
  const rows = getByTestId(page, "queue-row");

  await expect(rows).toHaveText([
    /1 Overdue St.*26 h · Overdue/,
    /2 Second Round St.*Round 2/,
  ]);
  await expect(getText(page, "2 deals waiting")).toBeVisible();
  await tapControl(page, "Overdue", "radio");
  await expect(rows).toHaveText([/1 Overdue St/]);
  await tapControl(page, "Resubmitted", "radio");
  await expect(rows).toHaveText([/2 Second Round St/]);
});

test("Review next skips a colleague's deal, which can be taken over knowingly", async ({
  server,
  openApp,
}) => {
  const colleague = await createUser(server, "reviewer", {
    name: "Sam Lindqvist",
  });
  const claimed = await submitDeal(server, {
    content: { address: "1 Claimed St" },
  });
  const unclaimed = await submitDeal(server, {
    content: { address: "2 Free St" },
  });
  await server.callAction(colleague, "reviews.claim", { dealId: claimed.id });
  const page = await openApp({ email: reviewer.email });
  await tapControl(page, "Review next");
  await expect(page).toHaveURL(`/queue/${unclaimed.id}`);

  await tapControl(page, "Back");
  await getText(page, "Sam is reviewing").click();
  await tapControl(page, "Take over");
  await tapControl(page, "Take it over");
  await expect(
    getControl(page, /^(Start|Continue|Review) report$/),
  ).toBeVisible();
  expect((await getDocument(server, `reviews/${claimed.id}`)).claimedBy).toBe(
    reviewer.uid,
  );
});

test("the reference deal shows $109,750, $25,250 over, and the demand at both prices", async ({
  server,
  openApp,
}) => {
  for (const minSpread of [20_000, 40_000, 50_000, 60_000, 70_000]) {
    const buyer = await createApprovedBuyer(server, { reviewer });
    await saveSearch(server, buyer, { minSpread });
    await saveSearch(server, buyer, { minSpread, minBeds: 2 });
  }
  const deal = await submitDeal(server);
  const page = await openReview(openApp, reviewer, deal);
  await fillFields(page, REVIEWER_FIGURE_FIELDS);

  await expect(getText(page, /^\$25,250 over$/)).toBeVisible();
  await expect(getText(page, "Buyers can pay up to $109,750.")).toBeVisible();
  await expect(getByTestId(page, "own-spread")).toHaveText("$26,000");
  await expect(getText(page, "1 buyer is looking for this deal")).toBeVisible();
  await expect(getText(page, "3 would be at $109,750")).toBeVisible();
});

test("the photo viewer swipes between labeled shots", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server);
  const page = await openReview(openApp, reviewer, deal);
  await tapControl(page, /^Photo 1, Front/);
  await expect(getSheet(page)).toContainText(/Front.*1 of 3/);
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 8 });
  await page.mouse.up();

  await expect(getSheet(page)).toContainText(/Kitchen.*2 of 3/);
});

test("the reviewer who decides second is told who decided what, and keeps their draft", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(REFUSAL_ERRORS);
  const advice = "Add a photo of the electrical panel.";
  const colleague = await createUser(server, "reviewer", {
    name: "Sam Lindqvist",
  });
  const deal = await submitDeal(server);
  const page = await openApp({
    email: reviewer.email,
    path: `/queue/${deal.id}/1/advice`,
  });
  await getField(page, "Advice in your own words").fill(advice);
  // The colleague's decision commits while this page's request is in flight.
  await page.route("**/reviews", async (route) => {
    if (route.request().postDataJSON()?.data.action === "reject")
      await acceptDeal(server, deal, { reviewer: colleague });
    await route.continue();
  });
  await tapControl(page, "Reject with advice");

  await expect(getText(page, "Sam Lindqvist accepted this deal")).toBeVisible();
  await expect(getControl(page, "Reject with advice")).toHaveAttribute(
    "aria-busy",
    "false",
  );
  expect((await getDeal(server, deal)).status).toBe("live");
  await page.reload();
  await expect(getField(page, "Advice in your own words")).toHaveValue(advice);
});

test("a reviewer with round 1 open cannot accept round 2", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server);
  const page = await openApp({
    email: reviewer.email,
    path: `/queue/${deal.id}/1/report`,
  });
  await expect(getControl(page, "Accept and publish")).toBeEnabled();
  await resubmitDeal(server, await rejectDeal(server, deal), {
    content: { askingPrice: 130_000 },
  });

  await expect(getText(page, "Round 2 has arrived")).toBeVisible();
  await expect(getControl(page, "Accept and publish")).toBeDisabled();
});

test("a deal withdrawn mid-review says so at once", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server);
  const page = await openReview(openApp, reviewer, deal);
  await expect(
    getControl(page, /^(Start|Continue|Review) report$/),
  ).toBeVisible();
  await server.callAction(getOwner(deal), "deals.withdraw", {
    dealId: deal.id,
  });

  await expect(
    getText(page, "The wholesaler withdrew this deal"),
  ).toBeVisible();
  await expect(
    getControl(page, /^(Start|Continue|Review) report$/),
  ).toBeHidden();
});

test("a report that sinks the deal survives a restart, becomes a rejection and reaches the next reviewer", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server);
  const page = await openApp({
    email: reviewer.email,
    path: `/queue/${deal.id}/1/report`,
  });
  await rateSystem(page, "roof", { rating: 1, cost: "44k" });
  await getField(page, "After-repair value").fill("205k");
  await page.reload();
  await tapControl(page, "Reject with these figures");
  await expect(getField(page, "Target asking price")).toHaveValue("109,750");
  await tapControl(page, "Reject with advice");
  await expect(getText(page, "Advice sent")).toBeVisible();

  await resubmitDeal(server, await getDeal(server, deal), {
    content: { askingPrice: 130_000 },
  });
  const colleague = await createUser(server, "reviewer");
  const colleaguePage = await openApp({
    email: colleague.email,
    path: `/queue/${deal.id}/2/report`,
  });
  await expect(getByTestId(colleaguePage, "system-roof")).toContainText(
    /Failed.*\$44,000/,
  );
});

test("an internal note shows with its author", async ({ server, openApp }) => {
  const deal = await submitDeal(server);
  const page = await openReview(openApp, reviewer, deal);
  await tapControl(page, /^Add a note/);
  await getField(page, "Note").fill("Called the title company.");
  await tapControl(page, "Save note");

  await expect(getText(page, /^Rita Okafor · Round 1/)).toBeVisible();
});

test("marking a deal under contract counts the showings it cancels, then it can be sold", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server, { reviewer });
  await bookShowing(
    server,
    await createApprovedBuyer(server, { reviewer }),
    await addWindow(server, deal),
  );
  const page = await openApp({ email: reviewer.email, path: "/records" });
  await getText(page, deal.address).click();
  await tapControl(page, "Mark under contract");
  await expect(getSheet(page)).toContainText(
    "This cancels 1 upcoming showing.",
  );
  await tapControl(getSheet(page), "Mark under contract");
  await tapControl(page, "Mark sold");
  await tapControl(getSheet(page), "Mark sold");

  await expect(getByTestId(page, "timeline")).toContainText(
    /Sold.*Went under contract/,
  );
});

test("correcting a published report updates the spread", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server, { reviewer });
  const page = await openApp({
    email: reviewer.email,
    path: `/records/${deal.id}`,
  });
  await tapControl(page, /^Correct the report/);
  await rateSystem(page, "roof", { rating: 1, cost: "15,000" });
  await tapControl(page, "Publish correction");
  await tapControl(page, "Publish to buyers");

  await expect(getByTestId(page, "timeline")).toContainText(
    "Damage Report corrected",
  );
  expect(await getDeal(server, deal)).toMatchObject({
    reportVersion: 2,
    totalRepairs: 47_000,
    spread: 23_000,
  });
});
