import { DAY } from "@gablemark/domain";
import { remindOfClosingDates } from "../../../functions/deals/closingDate.js";
import { contractsMigration } from "../../../scripts/migrations/contracts.js";
import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import { buildDealsByStatusQuery } from "../../../services/DealService.js";
import { readFormat1Documents } from "../../support/format1.js";
import {
  listDocuments,
  runQuery,
  writeDocuments,
} from "../../support/server/index.js";
import { listNotifications, startServer } from "../helpers.js";

let server;

beforeEach(async () => {
  server = startServer();
  await writeDocuments(server, readFormat1Documents());
  await runMigrations(server, {
    migrations: [{ number: 1, ...contractsMigration }],
  });
});

test("a format-1 contract stays in the Under contract list", async () => {
  const expected = await listDocuments(server, "deals", {
    status: "under_contract",
  });

  expect(expected).not.toEqual([]);
  expect(
    await runQuery(server, buildDealsByStatusQuery("under_contract")),
  ).toEqual(expected);
});

test("each live format-1 deal with a closing date gets its reminder", async () => {
  const liveDeals = await listDocuments(server, "deals", { status: "live" });
  const expectedIds = liveDeals
    .filter(({ closingDate }) => closingDate)
    .map(({ id }) => id);
  server.advanceClock(365 * DAY);

  await remindOfClosingDates(server);

  const reminders = await listNotifications(server, "closing_reminder");
  expect(expectedIds).not.toEqual([]);
  expect(reminders.map(({ dealId }) => dealId).sort()).toEqual(
    expectedIds.sort(),
  );
});
