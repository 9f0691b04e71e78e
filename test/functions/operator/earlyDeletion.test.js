import { deleteUser } from "../../../functions/accounts/closing.js";
import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import { MIGRATIONS } from "../../../scripts/migrations/steps.js";
import { readFormat1Documents } from "../../support/format1.js";
import { writeDocuments } from "../../support/server/index.js";
import { startServer } from "../helpers.js";

test("an account deletion between the deploy and the migration stops no step", async () => {
  const server = startServer();
  await writeDocuments(server, readFormat1Documents());
  await deleteUser(server, "wes");

  expect(await runMigrations(server)).toBe(MIGRATIONS.length);
});
