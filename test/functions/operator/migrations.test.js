import { finishInterruptedClosings } from "../../../functions/accounts/closing.js";
import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import { MIGRATIONS } from "../../../scripts/migrations/steps.js";
import { runCommand } from "../../../scripts/operatorCommands.js";
import { readFormat1Documents } from "../../support/format1.js";
import {
  createTestServer,
  getDocument,
  listDocuments,
  writeDocuments,
} from "../../support/server/index.js";
import { dumpDatabase } from "../../support/stack/dumpDatabase.js";

let server;
beforeEach(() => {
  server = createTestServer({ now: Date.parse("2027-03-02T15:00:00Z") });
});
afterEach(() => server.close());

test("the steps have distinct numbers in ascending order", () => {
  const numbers = MIGRATIONS.map(({ number }) => number);
  expect(numbers).toEqual(
    [...new Set(numbers)].sort((left, right) => left - right),
  );
});

describe("runMigrations", () => {
  /** Not idempotent, so that a document that is visited twice shows it. */
  const buildMigration = (number, onDocument) => ({
    number,
    description: "append the number",
    collectionId: "items",
    listWrites(context, item, path) {
      onDocument?.(item);
      return [[path, { visits: item.visits + number }]];
    },
  });

  const migrateItems = (...migrations) =>
    runMigrations(server, { migrations, pageSize: 2 });

  const expectVisits = async (expected) =>
    expect(
      (await listDocuments(server, "parents/1/items")).map(
        ({ visits }) => visits,
      ),
    ).toEqual(Array(5).fill(expected));

  beforeEach(() =>
    writeDocuments(
      server,
      ["a", "b", "c", "d", "e"].map((id) => [
        `parents/1/items/${id}`,
        { visits: "" },
      ]),
    ),
  );

  test("runs the steps in order on every page", async () => {
    await migrateItems(buildMigration(1), buildMigration(2));
    await expectVisits("12");
  });

  test("skips a completed step", async () => {
    await migrateItems(buildMigration(1));
    await migrateItems(buildMigration(1), buildMigration(2));
    await expectVisits("12");
  });

  test("resumes after an interruption in the middle of a page", async () => {
    const failingMigration = buildMigration(1, ({ id }) => {
      if (id === "d") throw new Error("Connection reset");
    });
    await expect(migrateItems(failingMigration)).rejects.toThrow(
      "Connection reset",
    );
    await migrateItems(buildMigration(1));
    await expectVisits("1");
  });

  test("visits each document once when another run finishes between two pages", async () => {
    const runTransaction = server.db.runTransaction.bind(server.db);
    jest
      .spyOn(server.db, "runTransaction")
      .mockImplementationOnce(async (migrateFirstPage) => {
        const progress = await runTransaction(migrateFirstPage);
        await migrateItems(buildMigration(1));
        return progress;
      });

    await migrateItems(buildMigration(1));
    await expectVisits("1");
  });
});

describe("the migrate command on format 1", () => {
  const runMigrate = () => runCommand(["migrate"], () => server);

  beforeEach(async () => {
    await writeDocuments(server, readFormat1Documents());
    await runMigrate();
  });

  test("counts the waiting first submissions toward their owner's quota", async () => {
    const { dealIds } = await getDocument(server, "submissionQuotas/wes");
    expect(dealIds).toEqual({ reported: true, submitted: true });
  });

  test("has nothing to do the second time", async () => {
    expect(await runMigrate()).toBe("Ran 0 steps. The data is up to date.");
  });

  test("leaves migrated documents unchanged when every step runs again", async () => {
    const deleteProgress = () =>
      server.db.recursiveDelete(server.db.collection("migrations"));
    await deleteProgress();
    const expected = await dumpDatabase(server);
    await runMigrate();
    await deleteProgress();
    expect(await dumpDatabase(server)).toEqual(expected);
  });
});

test("the photos of a wholesaler deleted under format 1 are erased after the migration", async () => {
  await writeDocuments(server, readFormat1Documents());
  await server.db
    .doc("users/wes")
    .update({ deletedAt: new Date(server.now), closing: false });
  await runMigrations(server);
  await finishInterruptedClosings(server);

  expect(await getDocument(server, "deals/withdrawn")).toMatchObject({
    photoKeys: [],
  });
});
