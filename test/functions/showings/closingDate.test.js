import { DAY } from "@gablemark/domain";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  getOwner,
} from "../../support/server/index.js";
import { expectActionError, getReview, startServer } from "../helpers.js";

let server, deal, window;

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server, {
    content: { closingDate: "2027-01-20" },
  });
  window = await addWindow(server, deal, { day: "2027-01-20" });
});

const moveClosingDate = (closingDate) =>
  server.callAction(getOwner(deal), "deals.moveClosingDate", {
    dealId: deal.id,
    closingDate,
  });

const bookWindow = async () =>
  bookShowing(server, await createApprovedBuyer(server), window);

test("a time on the closing date can be booked", async () => {
  expect(await bookWindow()).toMatchObject({ status: "booked" });
});

test("no time can be opened after the closing date", async () => {
  await expectActionError(
    addWindow(server, deal, { day: "2027-01-21" }),
    "slot_after_closing",
  );
});

test("an open time can't be booked two days after the closing date", async () => {
  await moveClosingDate("2027-01-12");
  server.advanceClock(3 * DAY);

  await expectActionError(bookWindow(), "slot_after_closing");
});

test("a deal needs times once its closing date moves before all of them", async () => {
  await moveClosingDate("2027-01-19");

  expect(await getReview(server, deal)).toMatchObject({ timesEndAt: 0 });
});

test("extending the closing date makes its later times bookable again", async () => {
  await moveClosingDate("2027-01-19");
  await moveClosingDate("2027-01-25");

  expect(await bookWindow()).toMatchObject({ status: "booked" });
});
