import { suspendUser } from "../../../functions/accounts/closing.js";
import { runCommand } from "../../../scripts/operatorCommands.js";
import { createId, createUser } from "../../support/server/index.js";
import { expectActionError } from "../helpers.js";
import { getProfile, getRoleClaim, setUpServer, signIn } from "./helpers.js";

// Firebase's client SDK lets a user delete their Auth user or change its address.

const server = setUpServer();

afterEach(() => jest.restoreAllMocks());

const runOnAccount = (name, email) =>
  runCommand([name, "--email", email], () => server);

async function changeAuthEmail({ uid }) {
  const email = `${createId("changed")}@example.com`;
  await server.auth.updateUser(uid, { email, emailVerified: true });
  return email;
}

describe("a suspended user who deleted their Auth user", () => {
  let user;

  beforeEach(async () => {
    user = await createUser(server, "wholesaler");
    await suspendUser(server, user.uid);
    await server.auth.deleteUser(user.uid);
  });

  test("cannot sign in", () =>
    expectActionError(signIn(server, user.email), "account_suspended"));

  test("cannot register the address on another Auth user", async () => {
    const { email, name, phone, role } = user;
    const caller = await server.auth.createUser({ email, emailVerified: true });
    await expectActionError(
      server.callAction(caller, "accounts.register", { name, phone, role }),
      "signed_out",
    );
  });

  test("gets the same account and role back when reinstated", async () => {
    await runOnAccount("reinstate", user.email);
    expect((await signIn(server, user.email)).uid).toBe(user.uid);
    expect(await getRoleClaim(server, user)).toBe("wholesaler");
  });

  test("has a second account from 1.0.0 suspended too", async () => {
    const second = await createUser(server, "buyer", { email: user.email });
    await runOnAccount("suspend", user.email);
    expect((await getProfile(server, second)).suspendedAt).toBe(server.now);
  });
});

describe("a reviewer who changed their Auth address", () => {
  let reviewer, changedEmail;

  beforeEach(async () => {
    reviewer = await createUser(server, "reviewer");
    changedEmail = await changeAuthEmail(reviewer);
  });

  test("is removed, also when another Auth user took the address", async () => {
    await server.auth.createUser({
      email: reviewer.email,
      emailVerified: true,
    });
    await runOnAccount("remove-reviewer", reviewer.email);
    expect((await getProfile(server, reviewer)).deletedAt).toBe(server.now);
  });

  test("signs in with the profile's address", async () => {
    expect((await signIn(server, reviewer.email)).uid).toBe(reviewer.uid);
  });

  test("gives no access to the changed address", async () => {
    expect((await signIn(server, changedEmail)).uid).not.toBe(reviewer.uid);
  });

  test("is not found by the changed address", () =>
    expect(runOnAccount("delete-account", changedEmail)).rejects.toThrow(
      "No account uses",
    ));
});

test.each(["suspend", "remove-reviewer"])(
  "%s revokes the refresh tokens",
  async (name) => {
    const reviewer = await createUser(server, "reviewer");
    const revokeRefreshTokens = jest.spyOn(server.auth, "revokeRefreshTokens");
    await runOnAccount(name, reviewer.email);
    expect(revokeRefreshTokens).toHaveBeenCalledWith(reviewer.uid);
  },
);

test("listDeleted names only the deleted accounts", async () => {
  const [active, suspended, deleted] = await Promise.all(
    [1, 2, 3].map(() => createUser(server, "wholesaler")),
  );
  await runOnAccount("suspend", suspended.email);
  await runOnAccount("delete-account", deleted.email);

  const uids = [active.uid, suspended.uid, deleted.uid, "unknown"];
  expect(
    await server.callAction(null, "accounts.listDeleted", { uids }),
  ).toEqual({ uids: [deleted.uid] });
});
