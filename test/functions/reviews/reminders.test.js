import { HOUR } from "@gablemark/domain";
import { suspendUser } from "../../../functions/accounts/closing.js";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import {
  createUser,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import { getSortedUids, listRecipients, startServer } from "../helpers.js";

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

test("a run interrupted before it marked the deal doesn't repeat the reminder", async () => {
  await runHousekeepingAfter(20 * HOUR);
  await server.db.doc(`reviews/${deal.id}`).update({ reminded: false });

  await runHousekeepingAfter(HOUR);

  expect(await listReminded()).toEqual([reviewer.uid]);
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
