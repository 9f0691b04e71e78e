import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import { createUser, getDocument } from "../../support/server/index.js";
import { startServer } from "../helpers.js";

test("a channel that muted bookings in format 1 mutes moved showings too", async () => {
  const server = startServer();
  const path = `users/${(await createUser(server, "buyer")).uid}`;
  await server.db.doc(path).update({
    "notificationSettings.muted": {
      email: ["showing_booked"],
      push: ["new_match"],
    },
  });

  await runMigrations(server);

  expect((await getDocument(server, path)).notificationSettings.muted).toEqual({
    email: ["showing_booked", "showing_moved"],
    push: ["new_match"],
  });
});
