import { ACTIONS } from "../../../functions/actions.js";
import {
  createApprovedBuyer,
  createDeniedBuyer,
  createPendingBuyer,
  createUser,
} from "../../support/server/index.js";
import {
  dumpDatabase,
  restoreDatabase,
} from "../../support/stack/dumpDatabase.js";
import { setUpServer } from "../accounts/helpers.js";

/** Every action that the server exposes, as "subject.action". */
export const ACTION_NAMES = Object.entries(ACTIONS).flatMap(
  ([subject, actions]) =>
    Object.keys(actions).map((action) => `${subject}.${action}`),
);

/** One user of each kind. `wholesaler` and `buyer` own what the tests create. */
async function createCallers(server) {
  const reviewer = await createUser(server, "reviewer");
  const [
    noRole,
    wholesaler,
    otherWholesaler,
    pendingBuyer,
    deniedBuyer,
    buyer,
    otherBuyer,
  ] = await Promise.all([
    server.auth.createUser({ email: "new@example.com", emailVerified: true }),
    createUser(server, "wholesaler"),
    createUser(server, "wholesaler"),
    createPendingBuyer(server),
    createDeniedBuyer(server, { reviewer }),
    createApprovedBuyer(server, { reviewer }),
    createApprovedBuyer(server, { reviewer }),
  ]);
  return {
    signedOut: null,
    noRole,
    wholesaler,
    otherWholesaler,
    pendingBuyer,
    deniedBuyer,
    buyer,
    otherBuyer,
    reviewer,
  };
}

/**
 * Creates the callers once for the calling test file. The returned function
 * copies them into another server's project and resolves to them, by name.
 */
export function setUpCallers() {
  const templateServer = setUpServer();
  let users;
  let dump;

  beforeAll(async () => {
    users = await createCallers(templateServer);
    dump = await dumpDatabase(templateServer);
  });

  return async function copyCallersTo(server) {
    const authUsers = Object.values(users)
      .filter(Boolean)
      .map(({ uid, email }) => ({ uid, email, emailVerified: true }));
    await server.auth.importUsers(authUsers);
    await restoreDatabase(server, dump);
    return users;
  };
}
