import { SLOT } from "@gablemark/domain";
import {
  addWindow,
  buildSlotInput,
  createApprovedBuyer,
  createLiveDeal,
  getDeal,
  getOwner,
  getReviewer,
  listDocuments,
  viewReport,
} from "../../support/server/index.js";
import {
  createMany,
  getOutcomes,
  getSortedUids,
  listRecipients,
  startServer,
} from "../helpers.js";

let server, deal, window;

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server);
  window = await addWindow(server, deal);
});

async function createEligibleBuyer() {
  const buyer = await createApprovedBuyer(server, {
    reviewer: getReviewer(deal),
  });
  await viewReport(server, buyer, deal.id);
  return buyer;
}

const bookSlot = (buyer, index) =>
  server.callAction(
    buyer,
    "showings.book",
    buildSlotInput(window, window.start + index * SLOT),
  );

const listBooked = () =>
  listDocuments(server, "showings", { status: "booked" });

test("of 50 buyers racing for a slot, one gets it and 49 are told it is taken", async () => {
  const buyers = await createMany(50, createEligibleBuyer);

  const outcomes = await getOutcomes(buyers.map((buyer) => bookSlot(buyer, 0)));

  expect(outcomes.toSorted()).toEqual(["ok", ...Array(49).fill("slot_taken")]);
  expect(await listBooked()).toMatchObject([
    { buyerId: buyers[outcomes.indexOf("ok")].uid },
  ]);
});

test("one buyer racing for three slots holds two", async () => {
  const buyer = await createEligibleBuyer();

  const outcomes = await getOutcomes(
    [0, 1, 2].map((index) => bookSlot(buyer, index)),
  );

  expect(outcomes.sort()).toEqual(["ok", "ok", "showing_limit"]);
  expect(await listBooked()).toHaveLength(2);
  expect(await listDocuments(server, "bookedSlots")).toHaveLength(2);
});

test("one buyer racing for the same time at two houses gets one", async () => {
  const buyer = await createEligibleBuyer();
  const otherWindow = await addWindow(server, await createLiveDeal(server));
  await viewReport(server, buyer, otherWindow.dealId);

  const outcomes = await getOutcomes([
    bookSlot(buyer, 0),
    server.callAction(buyer, "showings.book", buildSlotInput(otherWindow)),
  ]);

  expect(outcomes.sort()).toEqual(["ok", "showing_overlap"]);
});

test("bookings that race a withdrawal are each refused, or cancelled with notice", async () => {
  const buyers = await createMany(6, createEligibleBuyer);

  const [outcomes] = await Promise.all([
    getOutcomes(buyers.map(bookSlot)),
    server.callAction(getOwner(deal), "deals.withdraw", { dealId: deal.id }),
  ]);

  expect(await getDeal(server, deal)).toMatchObject({ status: "withdrawn" });
  expect(await listBooked()).toEqual([]);
  const confirmedBuyers = buyers.filter(
    (_, index) => outcomes[index] !== "deal_not_live",
  );
  expect(await listRecipients(server, "showing_cancelled")).toEqual(
    getSortedUids(
      confirmedBuyers.flatMap((buyer) => [buyer, getReviewer(deal)]),
    ),
  );
});

test("of a booking and the removal of its window, only one succeeds", async () => {
  const buyer = await createEligibleBuyer();

  const outcomes = await getOutcomes([
    bookSlot(buyer, 0),
    server.callAction(getReviewer(deal), "showings.removeTime", {
      windowId: window.id,
      bookings: 0,
    }),
  ]);

  expect([
    ["ok", "times_booked"],
    ["slot_outside_window", "ok"],
  ]).toContainEqual(outcomes);
});
