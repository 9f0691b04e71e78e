import { runScheduledJobs } from "../../../functions/housekeeping.js";
import { runCommand } from "../../../scripts/operatorCommands.js";
import {
  createUser,
  getDeal,
  listDocuments,
  submitDeal,
} from "../../support/server/index.js";
import { expectActionError } from "../helpers.js";
import { getProfile, setUpServer, signIn } from "./helpers.js";

const server = setUpServer();

afterEach(() => jest.restoreAllMocks());

/** Deletes the account while the next call of `adapter[methodName]` fails. */
async function interruptDeletion(user, adapter, methodName) {
  jest
    .spyOn(adapter, methodName)
    .mockRejectedValueOnce(new Error("Service unavailable"));
  await expect(
    server.callAction(user, "accounts.deleteAccount"),
  ).rejects.toThrow("Service unavailable");
}

describe("a deletion interrupted before the Auth user is removed", () => {
  let wholesaler;
  let deal;

  beforeEach(async () => {
    wholesaler = await createUser(server, "wholesaler");
    deal = await submitDeal(server, { wholesaler });
    await interruptDeletion(wholesaler, server.auth, "deleteUser");
  });

  test("already refuses the user's calls", () =>
    expectActionError(submitDeal(server, { wholesaler }), "account_closed"));

  test("is finished by housekeeping", async () => {
    await runScheduledJobs(server);
    expect((await getDeal(server, deal)).status).toBe("withdrawn");
    expect((await getProfile(server, wholesaler)).closing).toBe(false);
    await expect(server.auth.getUser(wholesaler.uid)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  test("withdraws the deal once when two housekeeping runs overlap", async () => {
    await Promise.all([runScheduledJobs(server), runScheduledJobs(server)]);
    const withdrawals = await listDocuments(server, `deals/${deal.id}/events`, {
      action: "withdraw",
    });
    expect(withdrawals).toHaveLength(1);
  });

  test("lets the address sign in to a new account", async () => {
    const { uid } = await signIn(server, wholesaler.email);
    expect(uid).not.toBe(wholesaler.uid);
  });

  test("lets the operator add the address as a reviewer", async () => {
    const contact = ["--name", "Rita Okafor", "--phone", "6145550142"];
    await runCommand(
      ["add-reviewer", "--email", wholesaler.email, ...contact],
      () => server,
    );
    const reviewer = await signIn(server, wholesaler.email);
    expect((await getProfile(server, reviewer)).role).toBe("reviewer");
  });

  test.each(["suspend", "reinstate"])(
    "is not cancelled by the %s command",
    async (name) => {
      await expect(
        runCommand([name, "--email", wholesaler.email], () => server),
      ).rejects.toThrow("is being deleted");
      expect((await getProfile(server, wholesaler)).closing).toBe(true);
    },
  );
});
