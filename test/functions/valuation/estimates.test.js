import { Query } from "firebase-admin/firestore";
import {
  DEAL_POSITION,
  offsetPosition,
  submitDeal,
} from "../../support/server/index.js";
import { expectActionError, startServer } from "../helpers.js";
import { buildSales, requestEstimate, storeSales } from "./helpers.js";

async function setUpDeal(sales, content) {
  const server = startServer();
  await storeSales(server, sales);
  return { server, deal: await submitDeal(server, { content }) };
}

/** The number of documents that the queries of `task` return. */
async function countQueryReads(task) {
  const spy = jest.spyOn(Query.prototype, "get");
  await task();
  const snapshots = await Promise.all(
    spy.mock.results.map(({ value }) => value),
  );
  spy.mockRestore();
  return snapshots.reduce((total, { size }) => total + size, 0);
}

test("an estimate reads at most 285 of many sales at one spot", async () => {
  const { server, deal } = await setUpDeal(
    buildSales({ count: 400, maxMiles: 0.01 }),
  );
  expect(await countQueryReads(() => requestEstimate(server, deal))).toBe(285);
});

test("a round reads its sales once", async () => {
  const { server, deal } = await setUpDeal(buildSales());
  await requestEstimate(server, deal);
  expect(await countQueryReads(() => requestEstimate(server, deal))).toBe(0);
});

test("a second reviewer gets the same estimate", async () => {
  const { server, deal } = await setUpDeal(buildSales());
  const expected = await requestEstimate(server, deal);
  await storeSales(server, buildSales({ seed: "later" }));
  expect(await requestEstimate(server, deal)).toEqual(expected);
});

test("a few near sales are found beside many newer ones farther off", async () => {
  const nearSales = buildSales({
    count: 4,
    maxMiles: 0.1,
    soldOn: "2025-12-01",
    sqft: 1_420,
  });
  const center = offsetPosition(DEAL_POSITION, { milesNorth: 1.5 });
  const farSales = buildSales({
    seed: "far",
    count: 350,
    maxMiles: 0.01,
    center,
  });
  const { server, deal } = await setUpDeal([...nearSales, ...farSales], {
    pinPlaced: true,
  });

  const { candidates } = await requestEstimate(server, deal);
  expect(candidates).toHaveLength(40);
  expect(candidates.filter(({ miles }) => miles < 1)).toHaveLength(4);
});

test("many condos don't crowd out the houses", async () => {
  const condos = buildSales({
    seed: "tower",
    count: 300,
    maxMiles: 0.01,
    propertyType: "condo",
  });
  const houses = buildSales({ propertyType: null });
  const { server, deal } = await setUpDeal([...condos, ...houses]);
  expect((await requestEstimate(server, deal)).candidates).toHaveLength(20);
});

test("one sale that two files place differently counts once", async () => {
  const [sale] = buildSales();
  const copy = { ...sale, id: "copy", lat: sale.lat + 0.0002 };
  const { server, deal } = await setUpDeal([sale]);
  await storeSales(server, [copy]);
  expect((await requestEstimate(server, deal)).candidates).toHaveLength(1);
});

test("neighbors that one file sold on one day at one price both count", async () => {
  const [sale] = buildSales();
  const { server, deal } = await setUpDeal([sale, { ...sale, id: "neighbor" }]);
  expect((await requestEstimate(server, deal)).candidates).toHaveLength(2);
});

test("a reviewer's pin reads the sales around it", async () => {
  const pin = offsetPosition(DEAL_POSITION, { milesNorth: 20 });
  const { server, deal } = await setUpDeal(buildSales({ center: pin }));
  expect((await requestEstimate(server, deal)).estimate).toBeNull();
  expect(await requestEstimate(server, deal, pin)).toMatchObject({
    subject: { ...pin, pinPlaced: true },
    estimate: { value: expect.any(Number) },
  });
});

test("a round that had too few sales is estimated after an import", async () => {
  const { server, deal } = await setUpDeal([]);
  await requestEstimate(server, deal);
  await storeSales(server, buildSales());
  expect((await requestEstimate(server, deal)).estimate).not.toBeNull();
});

test("a version that is not a submission is not found", async () => {
  const { server, deal } = await setUpDeal([]);
  await expectActionError(
    requestEstimate(server, { ...deal, submissionVersion: 2 }),
    "not_found",
  );
});
