import { remindOfClosingDates } from "../../../functions/deals/closingDate.js";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  getDeal,
  makeOffer,
} from "../../support/server/index.js";
import {
  expectActionError,
  getShowing,
  listNotifications,
  listRecipients,
} from "../helpers.js";
import { startMarket } from "../offers/market.js";

/** 9:00 AM in Columbus, three days before the deal closes. */
const REMINDER_TIME = Date.parse("2027-01-22T14:00Z");

let server, wholesaler, buyer, otherBuyer, deal, callDealAction;

beforeEach(async () => {
  ({ server, wholesaler, buyer, otherBuyer, deal, callDealAction } =
    await startMarket());
});

const moveClosingDate = (input) =>
  callDealAction(wholesaler, "moveClosingDate", input);

async function countRemindersAt(time) {
  server.setClock(time);
  await remindOfClosingDates(server);
  return (await listNotifications(server, "closing_reminder")).length;
}

test("saving an unchanged date adds no event", async () => {
  await moveClosingDate({ closingDate: deal.closingDate });

  expect(await getDeal(server, deal)).toEqual(deal);
});

test("an earlier date notifies only the buyers whose offers would close after it", async () => {
  await makeOffer(server, buyer, deal, { closingDate: "2027-01-25" });
  await makeOffer(server, otherBuyer, deal, { closingDate: "2027-01-20" });

  await moveClosingDate({ closingDate: "2027-01-20" });

  expect(await listRecipients(server, "offer_updated")).toEqual([buyer.uid]);
});

describe("with a booking on Jan 14", () => {
  let showing;

  beforeEach(async () => {
    showing = await bookShowing(server, buyer, await addWindow(server, deal));
  });

  test("an earlier date is refused until the wholesaler has been warned", () =>
    expectActionError(
      moveClosingDate({ closingDate: "2027-01-13" }),
      "closing_strands_showings",
    ));

  test.each([
    ["2027-01-13", "cancelled"],
    ["2027-01-14", "booked"],
  ])("closing on %s leaves it %s", async (closingDate, expected) => {
    await moveClosingDate({ closingDate, bookings: 1 });

    expect((await getShowing(server, showing)).status).toBe(expected);
  });
});

describe("the reminder", () => {
  test("goes to the wholesaler from the scheduled jobs", async () => {
    server.setClock(REMINDER_TIME);

    await runScheduledJobs(server);

    expect(await listRecipients(server, "closing_reminder")).toEqual([
      wholesaler.uid,
    ]);
  });

  test("is sent once, three days ahead", async () => {
    expect(await countRemindersAt(REMINDER_TIME - 1)).toBe(0);
    expect(await countRemindersAt(REMINDER_TIME)).toBe(1);
    expect(await countRemindersAt(REMINDER_TIME + 1)).toBe(1);
  });

  test("isn't repeated after a price change", async () => {
    await countRemindersAt(REMINDER_TIME);
    await callDealAction(wholesaler, "revise", {
      askingPrice: 100_000,
      occupancy: deal.occupancy,
    });
    await acceptDeal(server, await getDeal(server, deal));

    expect(await countRemindersAt(REMINDER_TIME + 1)).toBe(1);
  });

  test("follows a moved date", async () => {
    await moveClosingDate({ closingDate: "2027-02-10" });

    expect(await countRemindersAt(REMINDER_TIME)).toBe(0);
    expect(await countRemindersAt(Date.parse("2027-02-07T14:00Z"))).toBe(1);
  });

  test("isn't sent for a withdrawn deal", async () => {
    await callDealAction(wholesaler, "withdraw");

    expect(await countRemindersAt(REMINDER_TIME)).toBe(0);
  });
});
