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
  expectRefusal,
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
const listTakenStarts = async () =>
  (await listDocuments(server, "bookedSlots")).map(({ start }) => start);

const correctReport = () =>
  server.callAction(getReviewer(deal), "reviews.correctReport", {
    dealId: deal.id,
    reportVersion: 1,
    report: buildReport(),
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
    await expectRefusal(bookWithoutViewing(0), "report_unread");
  });

  test("with a view of an older report version", async () => {
    await bookSlot(0);
    await correctReport();

    await expectRefusal(bookWithoutViewing(1), "report_unread");
  });

  test("when the deal is not live", async () => {
    await server.callAction(getOwner(deal), "deals.withdraw", {
      dealId: deal.id,
    });

    await expectRefusal(bookSlot(0), "deal_not_live");
  });

  test.each([
    ["before", -1],
    ["at the end of", 8],
  ])("%s the window", async (_, index) => {
    await expectRefusal(bookSlot(index), "slot_outside_window");
  });

  test("in another deal's window", async () => {
    const otherDeal = await createLiveDeal(server);

    await expectRefusal(
      bookShowing(server, buyer, { ...window, dealId: otherDeal.id }),
      "slot_outside_window",
    );
  });

  test("off the half-hour grid", async () => {
    await expectRefusal(
      bookShowing(server, buyer, window, window.start + 15 * MINUTE),
      "slot_off_grid",
    );
  });

  test("for a taken slot, and writes no showing", async () => {
    const showing = await bookSlot(0, await createApprovedBuyer(server));

    await expectRefusal(bookSlot(0), "slot_taken");

    expect(await listDocuments(server, "showings")).toEqual([showing]);
  });

  test("from the moment the slot starts", async () => {
    server.setClock(window.start);

    await expectRefusal(bookSlot(0), "slot_past");
  });

  test("beyond 14 days", async () => {
    const lateWindow = await addWindow(server, deal, { day: "2027-01-25" });

    await expectRefusal(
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

    await expectRefusal(
      bookShowing(server, buyer, fixedSlot),
      "slot_needs_notice",
    );
  });
});

describe("a buyer who holds two showings", () => {
  let first;

  beforeEach(async () => {
    first = await bookSlot(0);
    await bookSlot(1);
  });

  const rescheduleFirst = (slotInput) =>
    server.callAction(buyer, "showings.reschedule", {
      showingId: first.id,
      ...slotInput,
    });
  const rescheduleTo = (index) =>
    rescheduleFirst(buildSlotInput(window, getSlotStart(index)));

  test("can't book a third", async () => {
    await expectRefusal(bookSlot(2), "showing_limit");
  });

  test("can book another deal", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    expect(
      await bookShowing(server, buyer, otherWindow, getSlotStart(2)),
    ).toMatchObject({
      status: "booked",
    });
  });

  test("can't book another deal at the same time", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    await expectRefusal(
      bookShowing(server, buyer, otherWindow),
      "showing_overlap",
    );
  });

  test("can't reschedule one onto the time of a showing of another deal", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));
    await bookShowing(server, buyer, otherWindow, getSlotStart(4));

    await expectRefusal(rescheduleTo(4), "showing_overlap");
  });

  test("is told from when to when a showing moved, like the host and wholesaler", async () => {
    await rescheduleTo(4);

    const body = expect.stringMatching(
      /^418 Alder Street moved from Thu, Jan 14, 10:00\sAM EST to Thu, Jan 14, 12:00\sPM EST\.$/,
    );
    expect(await listNotifications(server, "showing_moved")).toMatchObject([
      { body },
      { body },
      { body },
    ]);
  });

  test("can book the same slot again after cancelling it", async () => {
    await server.callAction(buyer, "showings.cancel", { showingId: first.id });

    expect(await bookSlot(0)).toMatchObject({ status: "booked" });
  });

  test("can book again once one has ended", async () => {
    server.setClock(first.end);

    expect(await bookSlot(4)).toMatchObject({ status: "booked" });
  });

  test("can reschedule one, which frees its slot", async () => {
    await rescheduleTo(4);

    expect(await getShowing(server, first)).toMatchObject({
      status: "booked",
      start: getSlotStart(4),
    });
    expect(await listTakenStarts()).toEqual([getSlotStart(1), getSlotStart(4)]);
  });

  test("still holds two after the rescheduled one's old time has passed", async () => {
    await rescheduleTo(4);
    server.setClock(first.end);

    await expectRefusal(bookSlot(6), "showing_limit");
  });

  test("keeps the old booking when rescheduling to a taken slot", async () => {
    await bookSlot(4, await createApprovedBuyer(server));

    await expectRefusal(rescheduleTo(4), "slot_taken");

    expect(await getShowing(server, first)).toEqual(first);
    expect(await listTakenStarts()).toEqual([0, 1, 4].map(getSlotStart));
  });

  test("keeps the slot when rescheduling to the same time", async () => {
    expect(await rescheduleTo(0)).toEqual({ showingId: first.id });

    expect(await listTakenStarts()).toEqual([0, 1].map(getSlotStart));
  });

  test("can't reschedule one that has started", async () => {
    server.setClock(first.start);

    await expectRefusal(rescheduleTo(4), "showing_started");
  });

  test("can't reschedule one onto another deal", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    await expectRefusal(
      rescheduleFirst(buildSlotInput(otherWindow)),
      "not_found",
    );
  });
});
