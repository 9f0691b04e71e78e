import { MAX_OFFER_REVISIONS } from "@gablemark/domain";
import {
  buildOfferTerms,
  buildReport,
  getDeal,
  getOffer,
  listDocuments,
  makeOffer,
  viewReport,
} from "../../support/server/index.js";
import {
  expectActionError,
  getSortedUids,
  listNotifications,
  listRecipients,
} from "../helpers.js";
import { startMarket } from "./market.js";

let server, reviewer, wholesaler, buyer, otherBuyer, deal, callDealAction;

beforeEach(async () => {
  ({ server, reviewer, wholesaler, buyer, otherBuyer, deal, callDealAction } =
    await startMarket());
});

test("an offer notifies the wholesaler and the reviewers, and leaves the deal unchanged", async () => {
  const offer = await makeOffer(server, buyer, deal);

  expect(offer).toMatchObject({ status: "open", amount: 131_000, revision: 1 });
  expect(await listRecipients(server, "offer_received")).toEqual(
    getSortedUids([reviewer, wholesaler]),
  );
  expect(await getDeal(server, deal)).toEqual(deal);
});

test("a second offer replaces the buyer's first", async () => {
  await makeOffer(server, buyer, deal);
  await makeOffer(server, buyer, deal, { amount: 133_000 });

  expect(await listDocuments(server, "offers")).toMatchObject([
    { amount: 133_000, revision: 2 },
  ]);
});

test("unchanged terms add no revision or notification", async () => {
  await makeOffer(server, buyer, deal);

  expect(await makeOffer(server, buyer, deal)).toMatchObject({ revision: 1 });
  expect(await listNotifications(server, "offer_received")).toHaveLength(2);
});

test("an offer needs a view of the current report", async () => {
  await viewReport(server, buyer, deal.id);
  await server.callAction(reviewer, "reviews.correctReport", {
    dealId: deal.id,
    reportVersion: 1,
    report: buildReport({ asIsValue: 130_000 }),
  });

  await expectActionError(
    callDealAction(buyer, "makeOffer", buildOfferTerms(server)),
    "report_unread",
  );
});

test.each([
  ["2027-01-09", "closing_passed"],
  ["2027-01-26", "offer_after_closing"],
])("an offer to close on %s is refused with %s", (closingDate, reason) =>
  expectActionError(makeOffer(server, buyer, deal, { closingDate }), reason),
);

test("a deal past its closing date takes no offer", async () => {
  server.setClock(Date.parse("2027-01-27T15:00Z"));

  await expectActionError(makeOffer(server, buyer, deal), "offers_closed");
});

test("a withdrawn offer can be made again", async () => {
  const offer = await makeOffer(server, buyer, deal);

  await callDealAction(buyer, "withdrawOffer");

  expect(await getOffer(server, offer)).toMatchObject({ status: "withdrawn" });
  expect(await makeOffer(server, buyer, deal)).toMatchObject({
    status: "open",
    revision: 2,
  });
});

test("an offer at the revision limit can't be changed", async () => {
  const { id } = await makeOffer(server, buyer, deal);
  await server.db.doc(`offers/${id}`).update({ revision: MAX_OFFER_REVISIONS });

  await expectActionError(
    makeOffer(server, buyer, deal, { amount: 140_000 }),
    "offer_limit",
  );
});

test("the wholesaler reads only amounts and dates, highest first", async () => {
  await makeOffer(server, buyer, deal, { amount: 128_000 });
  await makeOffer(server, otherBuyer, deal, { amount: 134_000 });

  const { offers } = await callDealAction(wholesaler, "activity");

  expect(offers).toEqual([
    { amount: 134_000, closingDate: "2027-01-16" },
    { amount: 128_000, closingDate: "2027-01-16" },
  ]);
});
