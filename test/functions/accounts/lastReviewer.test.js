import { suspendUser } from "../../../functions/accounts/closing.js";
import { runCommand } from "../../../scripts/operatorCommands.js";
import { createUser } from "../../support/server/index.js";
import { getOutcome, startServer } from "../helpers.js";

let server, reviewer;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
});

const deleteAccount = (input) =>
  getOutcome(server.callAction(reviewer, "accounts.deleteAccount", input));

test("the only active reviewer is warned before deletion", async () => {
  await suspendUser(server, (await createUser(server, "reviewer")).uid);

  expect(await deleteAccount()).toBe("last_reviewer");
});

test("the only reviewer can delete after confirming", async () => {
  expect(await deleteAccount({ confirmsLastReviewer: true })).toBe("ok");
});

test("a reviewer with a colleague is not warned", async () => {
  await createUser(server, "reviewer");

  expect(await deleteAccount()).toBe("ok");
});

test("the operator is told when no reviewer is left", async () => {
  const args = ["remove-reviewer", "--email", reviewer.email];

  expect(await runCommand(args, () => server)).toContain("No reviewer is left");
});
