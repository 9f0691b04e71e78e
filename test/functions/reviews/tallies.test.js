import { DAY, HOUR, summarizeStats } from "@gablemark/domain";
import { buildReviewCountersQuery } from "../../../services/ReviewService.js";
import {
  acceptDeal,
  createLiveDeal,
  createUser,
  getDeal,
  getOwner,
  rejectDeal,
  resubmitDeal,
  runQuery,
  submitDeal,
} from "../../support/server/index.js";
import { createMany, buildRejection, startServer } from "../helpers.js";

let server;

beforeEach(() => {
  server = startServer();
});

const getStats = async () =>
  summarizeStats(await runQuery(server, buildReviewCountersQuery(server.now)));

const rejectFor = async (deal, reasons) =>
  rejectDeal(server, deal, buildRejection(reasons));

const resubmitAt = (deal, askingPrice) =>
  resubmitDeal(server, deal, { content: { askingPrice } });

test("the figures give the median wait and the count answered within 24 hours", async () => {
  for (const hours of [2, 24, 30]) {
    const deal = await submitDeal(server);
    server.advanceClock(hours * HOUR);
    await acceptDeal(server, deal);
  }

  expect(await getStats()).toMatchObject({
    decided: 3,
    inTime: 2,
    medianWait: 24 * HOUR,
  });
});

test("first submissions and next tries are counted separately", async () => {
  await acceptDeal(server, await submitDeal(server));
  const rejected = await rejectDeal(server, await submitDeal(server));
  await acceptDeal(server, await resubmitAt(rejected, 109_750));

  expect(await getStats()).toMatchObject({
    firstTries: { count: 2, accepted: 1 },
    nextTries: { count: 1, accepted: 1 },
  });
});

test("a live deal's price change is not a next try", async () => {
  const deal = await createLiveDeal(server);
  await server.callAction(getOwner(deal), "deals.revise", {
    dealId: deal.id,
    askingPrice: 130_000,
    occupancy: deal.occupancy,
  });
  await acceptDeal(server, await getDeal(server, deal));

  expect(await getStats()).toMatchObject({
    nextTries: { count: 0, accepted: 0 },
    revisions: { count: 1, accepted: 1 },
  });
});

test("a next try counts for the reviewer who gave the advice", async () => {
  const adviser = await createUser(server, "reviewer");
  const rejected = await rejectDeal(server, await submitDeal(server), {
    reviewer: adviser,
  });
  const live = await acceptDeal(server, await resubmitAt(rejected, 109_750));

  const counts = { count: 1, inTime: 1 };
  expect((await getStats()).reviewers).toEqual(
    expect.arrayContaining([
      {
        key: adviser.uid,
        ...counts,
        accepted: 0,
        nextTries: 1,
        nextTriesAccepted: 1,
      },
      {
        key: live.reviewerId,
        ...counts,
        accepted: 1,
        nextTries: 0,
        nextTriesAccepted: 0,
      },
    ]),
  );
});

test("a reason counts once per deal, with how many of those deals were later accepted", async () => {
  await rejectFor(await submitDeal(server), ["price", "contract"]);
  const roundOne = await rejectFor(await submitDeal(server), ["price"]);
  server.advanceClock(2 * DAY);
  const roundTwo = await rejectFor(await resubmitAt(roundOne, 130_000), [
    "price",
  ]);
  await acceptDeal(server, await resubmitAt(roundTwo, 109_750));

  expect((await getStats()).reasons).toEqual([
    { key: "price", count: 2, accepted: 1 },
    { key: "contract", count: 1, accepted: 0 },
  ]);
});

test("a rejection with only free text keeps the day's reasons", async () => {
  await rejectFor(await submitDeal(server), ["price"]);

  await rejectDeal(server, await submitDeal(server));

  expect((await getStats()).reasons).toEqual([
    { key: "price", count: 1, accepted: 0 },
  ]);
});

test("decisions made at the same moment are all counted", async () => {
  const deals = await createMany(5, () => submitDeal(server));

  await Promise.all(deals.map((deal) => acceptDeal(server, deal)));

  expect(await getStats()).toMatchObject({ decided: 5 });
});

test("a decision leaves the figures after 30 days", async () => {
  await acceptDeal(server, await submitDeal(server));

  server.advanceClock(29 * DAY);
  expect(await getStats()).toMatchObject({ decided: 1 });

  server.advanceClock(DAY);
  expect(await getStats()).toBeNull();
});
