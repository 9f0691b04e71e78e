import { readFile } from "node:fs/promises";
import { HOUR, SLOT } from "@gablemark/domain";
import {
  addWindow,
  bookShowing,
  buildReport,
  createApprovedBuyer,
  createLiveDeal,
  listDocuments,
  viewReport,
} from "../support/server/index.js";
import { expect, test } from "./fixtures.js";
import { createBookableDeal } from "./support/bookings.js";
import { dumpDeviceStorage } from "./support/buyers.js";
import {
  countTaps,
  getByTestId,
  getControl,
  getText,
  tapControl,
} from "./support/controls.js";

const INSTRUCTIONS = "The lockbox is on the side door.";

const setAccess = (server, { reviewer, deal }) =>
  server.callAction(reviewer, "showings.setAccess", {
    dealId: deal.id,
    instructions: INSTRUCTIONS,
  });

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
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  await setAccess(server, { reviewer, deal });
  const page = await openApp({
    email: buyer.email,
    path: `/deals/${deal.id}/report`,
  });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, "Schedule showing");
    await tapControl(page, "10:30 AM", "radio");
    await tapControl(page, "Confirm");
    await expect(getText(page, INSTRUCTIONS)).toBeVisible();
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

test("access instructions are never stored or exported, and go with a cancellation", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  await setAccess(server, { reviewer, deal });
  await bookShowing(server, buyer, window);
  const page = await openApp({ email: buyer.email, path: "/showings" });
  await tapControl(page, "Access and directions");
  await expect(getText(page, INSTRUCTIONS)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapControl(page, /Add to calendar/),
  ]);
  const calendarText = await readFile(await download.path(), "utf8");
  expect(calendarText).toContain(`SUMMARY:Showing: ${deal.address}`);
  expect(calendarText).not.toContain("lockbox");
  expect(await dumpDeviceStorage(page)).not.toContain("lockbox");

  await tapControl(page, "Cancel this showing");
  await tapControl(page, "Cancel showing");
  await expect(getText(page, "Canceled by the buyer.")).toBeVisible();
  await expect(page.getByText(INSTRUCTIONS)).toHaveCount(0);
  expect(await listDocuments(server, "bookedSlots")).toEqual([]);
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

test("a time that clashes with another showing gives a warning", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, deal } = await createBookableDeal(server);
  const otherDeal = await createLiveDeal(server, {
    reviewer,
    content: { address: "9 Other Rd" },
  });
  await bookShowing(server, buyer, await addWindow(server, otherDeal));
  await viewReport(server, buyer, deal.id);
  const page = await openSchedule(openApp, { buyer, deal });
  await tapControl(page, "10:00 AM", "radio");

  await expect(
    getText(page, "You’re due at 9 Other Rd at 10:00 AM too."),
  ).toBeVisible();
  await expect(getControl(page, "Confirm")).toBeEnabled();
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

  await expect(
    getText(page, /^7:00 to 7:30 AM · 10:00 AM E[SD]T at the property$/),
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
