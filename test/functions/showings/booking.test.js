import { DAY, HOUR, MINUTE, SLOT } from "@gablemark/domain";
import {
  addWindow,
  bookShowing,
  buildReport,
  buildSlotInput,
  createApprovedBuyer,
  createLiveDeal,
  getOwner,
  getReviewer,
  listDocuments,
} from "../../support/server/index.js";
import {
  expectActionError,
  getShowing,
  getSortedUids,
  listNotifications,
  listRecipients,
  NOW,
  startServer,
} from "../helpers.js";

let server, buyer, deal, window;

beforeEach(async () => {
  server = startServer();
  buyer = await createApprovedBuyer(server);
  deal = await createLiveDeal(server);
  window = await addWindow(server, deal);
});

const getSlotStart = (index) => window.start + index * SLOT;
const bookSlot = (index, user = buyer) =>
  bookShowing(server, user, window, getSlotStart(index));
const bookWithoutViewing = (index) =>
  server.callAction(
    buyer,
    "showings.book",
    buildSlotInput(window, getSlotStart(index)),
  );

const correctReport = () =>
  server.callAction(getReviewer(deal), "reviews.correctReport", {
    dealId: deal.id,
    reportVersion: 1,
    report: buildReport({ asIsValue: 138_000 }),
  });

describe("a booking", () => {
  test("lasts 30 minutes and copies what My Showings displays", async () => {
    expect(await bookSlot(0)).toMatchObject({
      status: "booked",
      buyerId: buyer.uid,
      start: Date.parse("2027-01-14T15:00:00Z"),
      end: Date.parse("2027-01-14T15:30:00Z"),
      address: deal.address,
      coverKey: deal.photoKeys[0],
      timeZone: "America/New_York",
    });
  });

  test("marks the slot taken without naming the buyer", async () => {
    await bookSlot(0);

    expect(await listDocuments(server, "bookedSlots")).toEqual([
      {
        id: `${deal.id}_${window.start}`,
        dealId: deal.id,
        start: window.start,
      },
    ]);
  });

  test("notifies the buyer, host and wholesaler, in the property's time", async () => {
    await bookSlot(0);

    expect(await listRecipients(server, "showing_booked")).toEqual(
      getSortedUids([buyer, getReviewer(deal), getOwner(deal)]),
    );
    const [{ body }] = await listNotifications(server, "showing_booked");
    expect(body).toMatch(/^418 Alder Street, Thu, Jan 14, 10:00\sAM EST\.$/);
  });

  test("may directly follow another buyer's", async () => {
    const first = await bookSlot(0, await createApprovedBuyer(server));

    expect(await bookSlot(1)).toMatchObject({ start: first.end });
  });

  test("may end exactly when its window does", async () => {
    expect(await bookSlot(7)).toMatchObject({ end: window.end });
  });

  test("may start exactly 14 days ahead", async () => {
    const lateWindow = await addWindow(server, deal, { day: "2027-01-25" });

    expect(await bookShowing(server, buyer, lateWindow)).toMatchObject({
      start: NOW + 14 * DAY,
    });
  });

  test("stands when the report is corrected", async () => {
    const showing = await bookSlot(0);

    await correctReport();

    expect(await getShowing(server, showing)).toEqual(showing);
  });
});

describe("booking is refused", () => {
  test("with no report view", async () => {
    await expectActionError(bookWithoutViewing(0), "report_unread");
  });

  test("with a view of an older report version", async () => {
    await bookSlot(0);
    await correctReport();

    await expectActionError(bookWithoutViewing(1), "report_unread");
  });

  test("when the deal is not live", async () => {
    await server.callAction(getOwner(deal), "deals.withdraw", {
      dealId: deal.id,
    });

    await expectActionError(bookSlot(0), "deal_not_live");
  });

  test.each([
    ["before", -1],
    ["at the end of", 8],
  ])("%s the window", async (_, index) => {
    await expectActionError(bookSlot(index), "slot_outside_window");
  });

  test("in another deal's window", async () => {
    const otherDeal = await createLiveDeal(server);

    await expectActionError(
      bookShowing(server, buyer, { ...window, dealId: otherDeal.id }),
      "slot_outside_window",
    );
  });

  test("off the half-hour grid", async () => {
    await expectActionError(
      bookShowing(server, buyer, window, window.start + 15 * MINUTE),
      "slot_off_grid",
    );
  });

  test("for a taken slot, and writes no showing", async () => {
    const showing = await bookSlot(0, await createApprovedBuyer(server));

    await expectActionError(bookSlot(0), "slot_taken");

    expect(await listDocuments(server, "showings")).toEqual([showing]);
  });

  test("from the moment the slot starts", async () => {
    server.setClock(window.start);

    await expectActionError(bookSlot(0), "slot_past");
  });

  test("beyond 14 days", async () => {
    const lateWindow = await addWindow(server, deal, { day: "2027-01-25" });

    await expectActionError(
      bookShowing(server, buyer, lateWindow, NOW + 14 * DAY + SLOT),
      "slot_too_far",
    );
  });
});

describe("an occupied home", () => {
  let fixedSlot;

  beforeEach(async () => {
    fixedSlot = await addWindow(
      server,
      await createLiveDeal(server, { content: { occupancy: "occupied" } }),
    );
  });

  test("can be booked exactly 48 hours ahead", async () => {
    server.setClock(fixedSlot.start - 48 * HOUR);

    expect(await bookShowing(server, buyer, fixedSlot)).toMatchObject({
      status: "booked",
    });
  });

  test("asks its wholesaler to warn the occupant, without naming the buyer", async () => {
    const { wholesalerId } = await bookShowing(server, buyer, fixedSlot);

    const notifications = await listDocuments(server, "notifications", {
      kind: "showing_booked",
      userId: wholesalerId,
    });
    expect(notifications[0].body).toMatch(
      /Jan 14, 10:00\sAM EST\. Please let the occupant know\.$/,
    );
    expect(JSON.stringify(notifications)).not.toContain(buyer.uid);
  });

  test("can't be booked a millisecond later", async () => {
    server.setClock(fixedSlot.start - 48 * HOUR + 1);

    await expectActionError(
      bookShowing(server, buyer, fixedSlot),
      "slot_needs_notice",
    );
  });
});
