import { DAY } from "@gablemark/domain";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import { listDocuments, writeDocuments } from "../../support/server/index.js";
import { NOW, startServer } from "../helpers.js";

const buildEntry = (id, { read, ageDays }) => [
  `notifications/${id}`,
  { read, sentAt: new Date(NOW - ageDays * DAY) },
];

test("only read notifications over 90 days old are deleted, however many", async () => {
  const server = startServer();
  await writeDocuments(server, [
    buildEntry("recent", { read: true, ageDays: 90 }),
    buildEntry("unread", { read: false, ageDays: 400 }),
    ...Array.from({ length: 250 }, (_, index) =>
      buildEntry(`old-${index}`, { read: true, ageDays: 91 }),
    ),
  ]);

  await runScheduledJobs(server);

  const remaining = await listDocuments(server, "notifications");
  expect(remaining.map(({ id }) => id)).toEqual(["recent", "unread"]);
});
