import { buildAddressKey } from "@gablemark/domain";
import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import { readFormat1Documents } from "../../support/format1.js";
import {
  createTestServer,
  getDeal,
  writeDocuments,
} from "../../support/server/index.js";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

test("a migrated deal has the key that a new spelling of its address gets", async () => {
  await writeDocuments(server, readFormat1Documents());
  await runMigrations(server);

  expect(await getDeal(server, { id: "live" })).toMatchObject({
    address: "50 Oak Ridge",
    addressKey: buildAddressKey({ address: "50 Oak Rdg", zip: "43215" }),
  });
});
