import { BulkWriter } from "firebase-admin/firestore";
import { suspendUser } from "../../../functions/accounts/closing.js";
import { followUpDealEvent } from "../../../functions/deals/followUp.js";
import {
  acceptDeal,
  buildReport,
  createApprovedBuyer,
  createLiveDeal,
  DEAL_POSITION,
  getDeal,
  getOwner,
  getReviewer,
  offsetPosition,
  saveSearch,
} from "../../support/server/index.js";
import {
  createMany,
  getLastEvent,
  getSortedUids,
  listNotifications,
  listRecipients,
  startServer,
} from "../helpers.js";

let server, buyer, deal, acceptance;

beforeEach(async () => {
  server = startServer();
  buyer = await createApprovedBuyer(server);
  deal = await createLiveDeal(server);
  acceptance = await getLastEvent(server, deal);
});

afterEach(() => jest.restoreAllMocks());

const runTrigger = (event = acceptance) =>
  followUpDealEvent(server, deal.id, event);
const listAlerted = () => listRecipients(server, "new_match");

function buildCenter(offset) {
  const { lat, lng } = offsetPosition(DEAL_POSITION, offset);
  return { centerLat: lat, centerLng: lng, radiusMiles: 10 };
}

test.each([
  ["10 miles around a point 5 miles away", buildCenter({ milesNorth: 5 })],
  ["everywhere", { centerLat: null, centerLng: null }],
  [
    "limits equal to the assessed figures",
    { maxPrice: 135_000, maxRepairs: 44_000, minSpread: 26_000 },
  ],
])("a search of %s gets an alert", async (_, criteria) => {
  await saveSearch(server, buyer, criteria);

  await runTrigger();

  expect(await listNotifications(server, "new_match")).toMatchObject([
    { userId: buyer.uid, dealId: deal.id },
  ]);
});

test.each([
  ["10 miles around a point 15 miles away", buildCenter({ milesNorth: 15 })],
  [
    "a circle that holds the deal only in its box",
    buildCenter({ milesNorth: 9, milesEast: 9 }),
  ],
  [
    "a spread that only the wholesaler's estimates reach",
    { minSpread: 50_000 },
  ],
  ["the right area with alerts off", { notify: false }],
])("a search of %s gets no alert", async (_, criteria) => {
  await saveSearch(server, buyer, criteria);

  await runTrigger();

  expect(await listAlerted()).toEqual([]);
});

test("several matching searches give their buyer one alert", async () => {
  await saveSearch(server, buyer);
  await saveSearch(server, buyer, { radiusMiles: 50 });

  await runTrigger();

  expect(await listAlerted()).toEqual([buyer.uid]);
});

test("a deal past its closing date gives no alert", async () => {
  await saveSearch(server, buyer);
  await server.db.doc(`deals/${deal.id}`).update({ closingDate: "2027-01-01" });

  await runTrigger();

  expect(await listAlerted()).toEqual([]);
});

test("extending a deal that was accepted after its closing date gives the alert", async () => {
  await saveSearch(server, buyer);
  await server.db.doc(`deals/${deal.id}`).update({ closingDate: "2027-01-01" });
  await server.callAction(getOwner(deal), "deals.moveClosingDate", {
    dealId: deal.id,
    closingDate: "2027-02-10",
  });

  await runTrigger(await getLastEvent(server, deal));

  expect(await listAlerted()).toEqual([buyer.uid]);
});

test("a suspended buyer gets no alert", async () => {
  await saveSearch(server, buyer);
  await suspendUser(server, buyer.uid);

  await runTrigger();

  expect(await listAlerted()).toEqual([]);
});

test("a redelivered trigger neither adds an alert nor marks one unread again", async () => {
  await saveSearch(server, buyer);
  await runTrigger();
  const [{ id }] = await listNotifications(server, "new_match");
  await server.db.doc(`notifications/${id}`).update({ read: true });

  await runTrigger();

  expect(await listNotifications(server, "new_match")).toMatchObject([
    { id, read: true },
  ]);
});

describe("with six matching buyers", () => {
  let buyers;

  beforeEach(async () => {
    buyers = await createMany(6, () => createApprovedBuyer(server));
    for (const user of buyers) await saveSearch(server, user);
  });

  test("two concurrent deliveries leave one alert each", async () => {
    await Promise.all([runTrigger(), runTrigger()]);

    expect(await listAlerted()).toEqual(getSortedUids(buyers));
  });

  test("a run that fails midway throws, and its retry leaves one alert each", async () => {
    jest
      .spyOn(BulkWriter.prototype, "create")
      .mockRejectedValueOnce(new Error("Connection reset"));
    await expect(runTrigger()).rejects.toThrow("Connection reset");
    expect(await listAlerted()).toHaveLength(5);

    await runTrigger();

    expect(await listAlerted()).toEqual(getSortedUids(buyers));
  });
});

test("a deal withdrawn before the trigger runs alerts nobody", async () => {
  await saveSearch(server, buyer);
  await server.callAction(getOwner(deal), "deals.withdraw", {
    dealId: deal.id,
  });

  await runTrigger();

  expect(await listAlerted()).toEqual([]);
});

test("moving the closing date alerts nobody", async () => {
  await saveSearch(server, buyer);
  await server.callAction(getOwner(deal), "deals.moveClosingDate", {
    dealId: deal.id,
    closingDate: "2027-03-01",
  });

  await runTrigger(await getLastEvent(server, deal));

  expect(await listAlerted()).toEqual([]);
});

test.each([
  [
    { askingPrice: 120_000 },
    "Price drop on a matching deal",
    "$120,000, down from $135,000,",
  ],
  [
    { askingPrice: 140_000 },
    "Price increase on a matching deal",
    "$140,000, up from $135,000,",
  ],
  [
    { occupancy: "occupied" },
    "A matching deal is back on the market",
    "$135,000, with",
  ],
])(
  "a deal that goes live again with %j is not announced as new",
  async (changes, title, priceText) => {
    await saveSearch(server, buyer);
    const { id: dealId, askingPrice, occupancy } = deal;
    await server.callAction(getOwner(deal), "deals.revise", {
      dealId,
      askingPrice,
      occupancy,
      ...changes,
    });
    await acceptDeal(server, await getDeal(server, deal));

    await runTrigger(await getLastEvent(server, deal));

    expect(await listNotifications(server, "new_match")).toMatchObject([
      { title, body: expect.stringContaining(priceText) },
    ]);
  },
);

describe("a correction that raises the spread from $26,000 to $41,000", () => {
  async function correctReport(assessedArv = 220_000) {
    const { reportVersion } = await getDeal(server, deal);
    await server.callAction(getReviewer(deal), "reviews.correctReport", {
      dealId: deal.id,
      reportVersion,
      report: buildReport({ assessedArv }),
    });
    await runTrigger(await getLastEvent(server, deal));
  }

  test("alerts a search that it newly matches", async () => {
    await saveSearch(server, buyer, { minSpread: 40_000 });

    await correctReport();

    expect(await listNotifications(server, "new_match")).toMatchObject([
      { userId: buyer.uid, body: expect.stringContaining("$41,000") },
    ]);
  });

  test("doesn't alert a search that matched already", async () => {
    await saveSearch(server, buyer, { minSpread: 20_000 });

    await correctReport();

    expect(await listAlerted()).toEqual([]);
  });

  test("alerts once although it is undone and repeated", async () => {
    await saveSearch(server, buyer, { minSpread: 40_000 });

    for (const assessedArv of [220_000, 205_000, 220_000])
      await correctReport(assessedArv);

    expect(await listAlerted()).toEqual([buyer.uid]);
  });
});
