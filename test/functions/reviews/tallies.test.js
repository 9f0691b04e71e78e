import { DAY, HOUR, summarizeStats } from "@gablemark/domain";
import { buildReviewCountersQuery } from "../../../services/ReviewService.js";
import {
  acceptDeal,
  rejectDeal,
  resubmitDeal,
  runQuery,
  submitDeal,
} from "../../support/server/index.js";
import { createMany, draftRejection, startServer } from "../helpers.js";

let server;

beforeEach(() => {
  server = startServer();
});

const getStats = async () =>
  summarizeStats(await runQuery(server, buildReviewCountersQuery(server.now)));

const rejectFor = async (deal, reasons) =>
  rejectDeal(server, deal, await draftRejection(server, deal, reasons));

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

test("acceptance is counted by round", async () => {
  await acceptDeal(server, await submitDeal(server));
  const rejected = await rejectDeal(server, await submitDeal(server));
  await acceptDeal(server, await resubmitAt(rejected, 109_750));

  expect((await getStats()).rounds).toEqual([
    { key: "1", count: 2, accepted: 1 },
    { key: "2", count: 1, accepted: 1 },
  ]);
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
