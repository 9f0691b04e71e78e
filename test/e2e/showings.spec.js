import { HOUR, SLOT } from "@gablemark/domain";
import {
  bookShowing,
  buildReport,
  createApprovedBuyer,
  listDocuments,
  viewReport,
} from "../support/server/index.js";
import { urlOf } from "../support/stack/index.js";
import { expect, OFFLINE_ERRORS, test } from "./fixtures.js";
import { createBookableDeal } from "./support/bookings.js";
import {
  countTaps,
  getByTestId,
  getControl,
  getText,
  tapControl,
} from "./support/controls.js";

const INSTRUCTIONS = "The lockbox is on the side door.";

const openSchedule = (openApp, { buyer, deal }, options) =>
  openApp({
    email: buyer.email,
    path: `/deals/${deal.id}/schedule`,
    ...options,
  });

test("booking takes at most 3 taps from the report", async ({
  server,
  openApp,
}) => {
  const { buyer, deal, window } = await createBookableDeal(server);
  const page = await openApp({
    email: buyer.email,
    path: `/deals/${deal.id}/report`,
  });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, "Schedule showing");
    await tapControl(page, "10:30 AM", "radio");
    await tapControl(page, "Confirm");
    await expect(
      getText(page, "Instructions come 24 hours ahead"),
    ).toBeVisible();
  });
  expect(tapCount).toBe(3);
  expect(await listDocuments(server, "showings")).toMatchObject([
    { buyerId: buyer.uid, start: window.start + SLOT, status: "booked" },
  ]);
});

test("a chosen slot becomes taken the moment another buyer books it", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  await viewReport(server, buyer, deal.id);
  const page = await openSchedule(openApp, { buyer, deal });
  await tapControl(page, "10:00 AM", "radio");
  await expect(getControl(page, "Confirm")).toBeEnabled();

  await bookShowing(
    server,
    await createApprovedBuyer(server, { reviewer }),
    window,
  );
  await expect(getControl(page, "10:00 AM, taken", "radio")).toBeVisible();
  await expect(getText(page, "Someone just took that time.")).toBeVisible();
  await expect(getControl(page, "Confirm")).toBeDisabled();
});

test("rescheduling moves the same showing, after a corrected report is read", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  const showing = await bookShowing(server, buyer, window);
  await server.callAction(reviewer, "reviews.correctReport", {
    dealId: deal.id,
    reportVersion: deal.reportVersion,
    report: buildReport({ asIsValue: 138_000 }),
  });
  const page = await openApp({
    email: buyer.email,
    path: `/showings/${showing.id}`,
  });
  await tapControl(page, "Reschedule");
  await tapControl(page, "1:00 PM", "radio");
  await expect(getControl(page, "Confirm")).toBeDisabled();

  await tapControl(page, "Open the latest report");
  await tapControl(page, "Schedule showing");
  await tapControl(page, "Confirm");
  await expect(page).toHaveURL(`/showings/${showing.id}`);
  await expect(getText(page, "1:00 to 1:30 PM")).toBeVisible();
  expect(await listDocuments(server, "showings")).toMatchObject([
    { id: showing.id, start: window.start + 3 * HOUR },
  ]);
});

test("released instructions reopen with no signal", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(OFFLINE_ERRORS);
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  await server.callAction(reviewer, "showings.setAccess", {
    dealId: deal.id,
    instructions: INSTRUCTIONS,
  });
  const { id } = await bookShowing(server, buyer, window);
  // The functions run on the system clock, so the showing is brought forward instead.
  const start = server.now + HOUR;
  await server.db
    .doc(`showings/${id}`)
    .update({ start: new Date(start), end: new Date(start + SLOT) });
  const page = await openApp({ email: buyer.email, path: "/showings" });
  const dumpSecureStore = () =>
    page.evaluate(() => JSON.stringify(sessionStorage));
  await tapControl(page, "Access and directions");
  await expect.poll(dumpSecureStore).toContain(INSTRUCTIONS);

  // A phone has the bundle installed, so only the app's own files stay reachable.
  await page.route(`${urlOf("web")}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expect(getText(page, INSTRUCTIONS)).toBeVisible();
});

test("a third booking is blocked, with the limit explained", async ({
  server,
  openApp,
}) => {
  const { buyer, deal, window } = await createBookableDeal(server);
  await bookShowing(server, buyer, window);
  await bookShowing(server, buyer, window, window.start + SLOT);
  const page = await openSchedule(openApp, { buyer, deal });
  await tapControl(page, "1:00 PM", "radio");

  await expect(getControl(page, /, yours$/, "radio")).toHaveCount(2);
  await expect(getText(page, "You already hold two showings")).toBeVisible();
  await expect(getControl(page, "Confirm")).toBeDisabled();
});

test("a buyer in another time zone sees their own time beside the property’s", async ({
  server,
  openApp,
}) => {
  const { buyer, deal, window } = await createBookableDeal(server);
  await viewReport(server, buyer, deal.id);
  const page = await openSchedule(
    openApp,
    { buyer, deal },
    { timezoneId: "America/Los_Angeles" },
  );
  await tapControl(page, "7:00 AM", "radio");
  await tapControl(page, "Confirm");
  await expect(page).toHaveURL(/\/showings\//);

  await expect(
    getText(
      page,
      /^7:00 to 7:30 AM P[SD]T \(10:00 AM E[SD]T at the property\)$/,
    ),
  ).toBeVisible();
  expect(await listDocuments(server, "showings")).toMatchObject([
    { start: window.start },
  ]);
});

test("a showing stays legible after its deal leaves the market", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  await bookShowing(server, buyer, window);
  const page = await openApp({ email: buyer.email, path: "/showings" });
  await expect(getByTestId(page, "showing-row")).toContainText("Booked");

  await server.callAction(reviewer, "deals.markUnderContract", {
    dealId: deal.id,
  });
  await expect(getByTestId(page, "showing-row")).toContainText("Canceled");
  await expect(getByTestId(page, "showing-row")).toContainText(deal.address);
  await expect(getText(page, "Nothing coming up")).toBeVisible();
});
