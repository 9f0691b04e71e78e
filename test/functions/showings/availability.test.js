import { DAY, HOUR, plusDays, SLOT } from "@gablemark/domain";
import { buildDealsWithoutTimesQuery } from "../../../services/ShowingService.js";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  getOwner,
  getReviewer,
  listDocuments,
  runQuery,
} from "../../support/server/index.js";
import {
  expectActionError,
  getShowing,
  getSortedUids,
  listRecipients,
  startServer,
} from "../helpers.js";

let server;

beforeEach(() => {
  server = startServer();
});

const buildRange = (fromHour, toHour) => ({
  from: fromHour * 60,
  to: toHour * 60,
});

const addTimes = (deal, days, ranges) =>
  server.callAction(getReviewer(deal), "showings.addTimes", {
    dealId: deal.id,
    days,
    ranges,
  });

async function listWindowStarts() {
  const windows = await listDocuments(server, "availabilityWindows");
  return windows
    .map(({ start }) => new Date(start).toISOString().slice(0, 16))
    .sort();
}

const needsTimes = async () =>
  (await runQuery(server, buildDealsWithoutTimesQuery(server.now))).length ===
  1;

describe("a vacant deal", () => {
  let deal;

  beforeEach(async () => {
    deal = await createLiveDeal(server);
  });

  const removeWindow = (window, bookings) =>
    server.callAction(getReviewer(deal), "showings.removeTime", {
      windowId: window.id,
      bookings,
    });

  test("takes back-to-back windows on several days at once", async () => {
    await addTimes(
      deal,
      ["2027-01-12", "2027-01-13"],
      [buildRange(9, 12), buildRange(12, 13)],
    );

    expect(await listWindowStarts()).toEqual([
      "2027-01-12T14:00",
      "2027-01-12T17:00",
      "2027-01-13T14:00",
      "2027-01-13T17:00",
    ]);
  });

  test("takes a window that ends at midnight", async () => {
    const window = await addWindow(server, deal, {
      day: "2027-01-12",
      ...buildRange(22, 24),
    });

    expect(window.end).toBe(Date.parse("2027-01-13T05:00:00Z"));
  });

  test("takes none of the days when one overlaps an open window", async () => {
    await addTimes(deal, ["2027-01-13"], [buildRange(9, 12)]);

    await expectActionError(
      addTimes(deal, ["2027-01-12", "2027-01-13"], [buildRange(11, 14)]),
      "times_overlap",
    );

    expect(await listWindowStarts()).toEqual(["2027-01-13T14:00"]);
  });

  test("names the first invalid time of a batch, and every invalid day", async () => {
    await addTimes(deal, ["2027-01-13", "2027-01-15"], [buildRange(11, 12)]);

    await expect(
      addTimes(
        deal,
        ["2027-01-15", "2027-01-14", "2027-01-13"],
        [buildRange(8, 9), buildRange(10, 14)],
      ),
    ).rejects.toMatchObject({
      details: {
        invalidTime: { day: "2027-01-13", ...buildRange(10, 14) },
        invalidDays: ["2027-01-13", "2027-01-15"],
      },
    });
  });

  test("takes every day of a 45-day contract in one batch", async () => {
    const days = Array.from({ length: 45 }, (_, index) =>
      plusDays("2027-01-12", index),
    );

    expect(await addTimes(deal, days, [buildRange(9, 17)])).toEqual({
      added: 45,
    });
  });

  test.each([
    [
      "overlap each other",
      "2027-01-12",
      [buildRange(9, 12), buildRange(11, 13)],
      "times_overlap",
    ],
    ["have passed", "2027-01-11", [buildRange(8, 10)], "slot_past"],
    [
      "are over 60 days ahead",
      "2027-03-13",
      [buildRange(9, 12)],
      "times_too_far",
    ],
  ])("refuses windows that %s", async (_, day, ranges, reason) => {
    await expectActionError(addTimes(deal, [day], ranges), reason);
  });

  test("takes no times once it has left the market", async () => {
    await server.callAction(getReviewer(deal), "deals.markUnderContract", {
      dealId: deal.id,
    });

    await expectActionError(addWindow(server, deal), "deal_not_live");
  });

  test("is listed as needing times until it has one, and again when that is removed", async () => {
    expect(await needsTimes()).toBe(true);

    const window = await addWindow(server, deal);
    expect(await needsTimes()).toBe(false);

    await removeWindow(window, 0);
    expect(await needsTimes()).toBe(true);
  });

  test("cancels only the bookings inside a removed window, with notice", async () => {
    const buyer = await createApprovedBuyer(server);
    const morning = await addWindow(server, deal, buildRange(9, 12));
    const afternoon = await addWindow(server, deal, buildRange(12, 15));
    const inside = await bookShowing(
      server,
      buyer,
      morning,
      morning.end - SLOT,
    );
    const outside = await bookShowing(server, buyer, afternoon);

    await removeWindow(morning, 1);

    expect(await getShowing(server, inside)).toMatchObject({
      status: "cancelled",
    });
    expect(await getShowing(server, outside)).toEqual(outside);
    expect(await listRecipients(server, "showing_cancelled")).toEqual(
      getSortedUids([buyer, getOwner(deal)]),
    );
  });

  test("keeps a window with a booking that the reviewer wasn't warned of", async () => {
    const window = await addWindow(server, deal);
    await bookShowing(server, await createApprovedBuyer(server), window);

    await expectActionError(removeWindow(window, 0), "times_booked");
  });

  describe("closing one slot", () => {
    const closeSlot = (start) =>
      server.callAction(getReviewer(deal), "showings.closeSlot", {
        dealId: deal.id,
        start,
      });

    test("leaves the rest of its window open", async () => {
      const window = await addWindow(server, deal, buildRange(10, 12));

      await closeSlot(window.start + SLOT);

      expect(await listWindowStarts()).toEqual([
        "2027-01-14T15:00",
        "2027-01-14T16:00",
      ]);
    });

    test("is refused once another buyer has booked it", async () => {
      const window = await addWindow(server, deal);
      await bookShowing(server, await createApprovedBuyer(server), window);

      await expectActionError(closeSlot(window.start), "times_booked");
    });

    test("lists the deal as needing times if it was the last", async () => {
      const window = await addWindow(server, deal, buildRange(10, 10.5));

      await closeSlot(window.start);

      expect(await needsTimes()).toBe(true);
    });
  });
});

describe("an occupied deal", () => {
  let deal;

  beforeEach(async () => {
    deal = await createLiveDeal(server, { content: { occupancy: "occupied" } });
  });

  test("takes fixed 30-minute slots", async () => {
    const slot = await addWindow(server, deal, buildRange(17, 17.5));

    expect(slot).toMatchObject({ fixedSlot: true, end: slot.start + SLOT });
  });

  test("needs times once its only slot is inside 48 hours", async () => {
    const slot = await addWindow(server, deal);
    server.setClock(slot.start - 49 * HOUR);
    expect(await needsTimes()).toBe(false);

    server.setClock(slot.start - 2 * DAY + 1);
    expect(await needsTimes()).toBe(true);
  });

  test("refuses an open window", async () => {
    await expectActionError(
      addWindow(server, deal, buildRange(9, 12)),
      "slot_off_grid",
    );
  });
});
