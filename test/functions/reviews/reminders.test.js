import { HOUR } from "@gablemark/domain";
import { suspendUser } from "../../../functions/accounts/closing.js";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import {
  createUser,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  getSortedUids,
  listNotifications,
  listRecipients,
  startServer,
} from "../helpers.js";

let server, reviewer, deal;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
  deal = await submitDeal(server);
});

async function runHousekeepingAfter(milliseconds) {
  server.advanceClock(milliseconds);
  await runScheduledJobs(server);
}

const listReminded = () => listRecipients(server, "review_due");

test("nobody is reminded before 20 hours", async () => {
  await runHousekeepingAfter(20 * HOUR - 1);

  expect(await listReminded()).toEqual([]);
});

test("every active reviewer is reminded at 20 hours", async () => {
  const colleague = await createUser(server, "reviewer");
  await suspendUser(server, (await createUser(server, "reviewer")).uid);

  await runHousekeepingAfter(20 * HOUR);

  expect(await listReminded()).toEqual(getSortedUids([reviewer, colleague]));
});

test("a later run doesn't repeat the reminder", async () => {
  await runHousekeepingAfter(20 * HOUR);
  await runHousekeepingAfter(10 * HOUR);

  expect(await listReminded()).toEqual([reviewer.uid]);
});

test("two overlapping runs send one reminder", async () => {
  server.advanceClock(20 * HOUR);

  await Promise.all([runScheduledJobs(server), runScheduledJobs(server)]);

  expect(await listReminded()).toEqual([reviewer.uid]);
});

test("several deals share one reminder, which opens the oldest", async () => {
  server.advanceClock(HOUR);
  await submitDeal(server);
  await submitDeal(server);

  await runHousekeepingAfter(20 * HOUR);

  expect(await listNotifications(server, "review_due")).toMatchObject([
    { title: "3 deals have waited 20 hours", dealId: deal.id },
  ]);
});

test("a decided deal gets no reminder", async () => {
  await rejectDeal(server, deal, { reviewer });

  await runHousekeepingAfter(20 * HOUR);

  expect(await listReminded()).toEqual([]);
});

test("the next round gets its own reminder after its own 20 hours", async () => {
  await runHousekeepingAfter(20 * HOUR);
  const rejected = await rejectDeal(server, deal, { reviewer });
  await resubmitDeal(server, rejected, { content: { askingPrice: 109_750 } });

  await runHousekeepingAfter(19 * HOUR);
  expect(await listReminded()).toHaveLength(1);

  await runHousekeepingAfter(HOUR);
  expect(await listReminded()).toHaveLength(2);
});
