import { MINUTE } from "@gablemark/domain";
import { remindOfClosingDates } from "../../../functions/deals/closingDate.js";
import { isNotificationCurrent } from "../../../functions/notifications/relevance.js";
import {
  addWindow,
  bookShowing,
  chooseOffer,
  makeOffer,
} from "../../support/server/index.js";
import { listNotifications, listRecipients } from "../helpers.js";
import { startMarket } from "./market.js";

let server, reviewer, wholesaler, buyer, deal, callDealAction;

beforeEach(async () => {
  ({ server, reviewer, wholesaler, buyer, deal, callDealAction } =
    await startMarket());
});

/** The distinct titles of the notifications of `kind` that would still be mailed. */
async function listCurrentTitles(kind) {
  const titles = new Set();
  for (const notification of await listNotifications(server, kind)) {
    if (await isNotificationCurrent(server, notification))
      titles.add(notification.title);
  }
  return [...titles];
}

test("a completed showing invites an offer once, even if its outcome is corrected", async () => {
  const showing = await bookShowing(
    server,
    buyer,
    await addWindow(server, deal),
  );
  server.setClock(showing.end);

  for (const status of ["completed", "no_show", "completed"]) {
    await server.callAction(reviewer, "showings.recordOutcome", {
      showingId: showing.id,
      status,
    });
  }

  expect(await listRecipients(server, "offer_invited")).toEqual([buyer.uid]);
});

test("a withdrawn offer is no longer announced as new", async () => {
  await makeOffer(server, buyer, deal);
  server.advanceClock(MINUTE);

  await callDealAction(buyer, "withdrawOffer");

  expect(await listCurrentTitles("offer_received")).toEqual([
    "An offer was withdrawn",
  ]);
});

test("a contract that fell through is no longer announced as signed", async () => {
  await chooseOffer(server, deal, await makeOffer(server, buyer, deal));
  server.advanceClock(MINUTE);

  await callDealAction(reviewer, "markFellThrough");

  expect(await listCurrentTitles("deal_status_changed")).toEqual([
    "The contract fell through",
  ]);
  expect(await listCurrentTitles("offer_updated")).toEqual([
    "Your contract fell through",
  ]);
});

test("a closing reminder is current until the date moves", async () => {
  server.setClock(Date.parse("2027-01-23T15:00Z"));
  await remindOfClosingDates(server);
  expect(await listCurrentTitles("closing_reminder")).toHaveLength(1);

  await callDealAction(wholesaler, "moveClosingDate", {
    closingDate: "2027-02-10",
  });

  expect(await listCurrentTitles("closing_reminder")).toEqual([]);
});
