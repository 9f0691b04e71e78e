import { HOUR, SLOT } from "@gablemark/domain";
import {
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDocument,
  listDocuments,
} from "../support/server/index.js";
import { expect, REFUSAL_ERRORS, test } from "./fixtures.js";
import { createBookableDeal } from "./support/bookings.js";
import {
  fillFields,
  getByTestId,
  getControl,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";

const tapDay = (page, daysAhead) =>
  getControl(page, "Days", "group")
    .getByRole("checkbox")
    .nth(daysAhead)
    .click();

test("a deal without times is called out until fixed slots are published for it", async ({
  server,
  openApp,
}) => {
  const reviewer = await createUser(server, "reviewer");
  await createLiveDeal(server, {
    reviewer,
    content: { occupancy: "occupied" },
  });
  const page = await openApp({ email: reviewer.email, path: "/calendar" });
  await tapControl(page, /1 deal needs times/);
  await tapControl(page, /418 Alder Street/);
  await tapControl(page, "Add times");
  await tapDay(page, 4);
  await tapDay(page, 5);
  await tapControl(page, "11:00 AM", "checkbox");
  await tapControl(page, "5:30 PM", "checkbox");
  await tapControl(page, "Open these times");

  await expect(getText(page, "11:00 to 11:30 AM")).toHaveCount(2);
  await expect(getText(page, "5:30 to 6:00 PM")).toHaveCount(2);
  await tapControl(page, "Back");
  await expect(getText(page, "Every live deal has times")).toBeVisible();
});

test("an overlapping window is refused and the form keeps its other days", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(REFUSAL_ERRORS);
  const { reviewer, deal } = await createBookableDeal(server);
  const page = await openApp({
    email: reviewer.email,
    path: `/calendar/${deal.id}/add`,
  });
  await tapDay(page, 3);
  await tapDay(page, 4);
  await tapControl(page, "Open these times");
  await expect(
    getText(page, "It overlaps what is already open: 10:00 AM to 2:00 PM"),
  ).toBeVisible();

  await tapControl(page, "Leave out that day");
  await tapControl(page, "Open these times");
  await expect(getText(page, "9:00 AM to 5:00 PM")).toHaveCount(1);
});

test("access instructions are saved from the deal’s calendar", async ({
  server,
  openApp,
}) => {
  const { reviewer, deal } = await createBookableDeal(server);
  const page = await openApp({
    email: reviewer.email,
    path: `/calendar/${deal.id}`,
  });
  await tapControl(page, /Access instructions/);
  await fillFields(page, { "How to get in": "Code 4172" });
  await tapControl(page, "Save");

  await expect(getControl(page, /Access instructions/)).toContainText(
    "Code 4172",
  );
});

test("removing a booked window warns first, then cancels with notice", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, deal, window } = await createBookableDeal(server);
  await bookShowing(server, buyer, window);
  const page = await openApp({
    email: reviewer.email,
    path: `/calendar/${deal.id}`,
  });
  await tapControl(page, /^Remove /);
  await expect(getSheet(page)).toContainText("This cancels 1 booked showing");
  await tapControl(page, "Remove and cancel");

  await expect(getText(page, "No showings booked")).toBeVisible();
  expect(
    await listDocuments(server, "notifications", {
      kind: "showing_cancelled",
      userId: buyer.uid,
    }),
  ).toHaveLength(1);
});

test("a reviewer sees the buyer’s contact links and cancels with a reason", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, window } = await createBookableDeal(server);
  const showing = await bookShowing(server, buyer, window);
  const page = await openApp({ email: reviewer.email, path: "/calendar" });
  await getByTestId(page, "showing-row").click();
  await expect(getControl(page, `Call ${buyer.name}`, "link")).toBeVisible();
  await expect(getControl(page, "Mark completed")).toHaveCount(0);
  await tapControl(page, "Cancel showing");
  await fillFields(page, { Reason: "The lock is being changed." });
  await tapControl(page, "Cancel and tell the buyer");

  await expect(getText(page, "No showings booked")).toBeVisible();
  expect(await getDocument(server, `showings/${showing.id}`)).toMatchObject({
    status: "cancelled",
    cancelReason: "The lock is being changed.",
  });
});

test("started showings are marked completed or no-show", async ({
  server,
  openApp,
}) => {
  const { reviewer, buyer, window } = await createBookableDeal(server);
  const absentBuyer = await createApprovedBuyer(server, {
    reviewer,
    name: "Abe Sent",
  });
  for (const [index, attendee] of [buyer, absentBuyer].entries()) {
    const { id } = await bookShowing(
      server,
      attendee,
      window,
      window.start + index * SLOT,
    );
    const start = server.now - (index + 1) * HOUR;
    await server.db
      .doc(`showings/${id}`)
      .update({ start: new Date(start), end: new Date(start + SLOT) });
  }
  const page = await openApp({ email: reviewer.email, path: "/calendar" });
  await tapControl(page, new RegExp(buyer.name));
  await tapControl(page, "Mark completed");
  await tapControl(page, new RegExp(absentBuyer.name));
  await tapControl(page, "Mark no-show");
  await tapControl(page, "They didn’t come");
  await tapControl(page, "History", "radio");

  await expect(getByTestId(page, "showing-row")).toHaveText([
    /Completed.*Bea Navarro/,
    /No-show.*Abe Sent/,
  ]);
});
