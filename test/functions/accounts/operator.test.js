import { runCommand } from "../../../scripts/operatorCommands.js";
import {
  createApprovedBuyer,
  createId,
  createLiveDeal,
  createUser,
  getDeal,
  getDocument,
  saveSearch,
} from "../../support/server/index.js";
import { expectActionError, getOutcome } from "../helpers.js";
import { getProfile, getRoleClaim, setUpServer, signIn } from "./helpers.js";

const ERASED_PROFILE = { name: "", phone: "", email: "", closing: false };

const server = setUpServer();

const runOperator = (...args) => runCommand(args, () => server);
const runOnAccount = (name, { email }) => runOperator(name, "--email", email);

describe("add-reviewer", () => {
  const addReviewer = (email, phone = "(614) 555-0142") =>
    runOperator(
      "add-reviewer",
      `--email=${email}`,
      "--name=Rita Okafor",
      `--phone=${phone}`,
    );

  test("creates a reviewer who can sign in", async () => {
    await addReviewer(" Rita@Example.com");
    const reviewer = await signIn(server, "rita@example.com");
    expect(await getRoleClaim(server, reviewer)).toBe("reviewer");
    expect(await getProfile(server, reviewer)).toMatchObject({
      role: "reviewer",
      name: "Rita Okafor",
      phone: "+16145550142",
    });
  });

  test("can be repeated", async () => {
    const { email } = await createUser(server, "reviewer");
    expect(await addReviewer(email)).toContain("can now sign in");
  });

  test("refuses an account with another role", async () => {
    const { email } = await createUser(server, "buyer");
    await expectActionError(addReviewer(email), "role_taken");
  });

  test("refuses a suspended reviewer", async () => {
    const reviewer = await createUser(server, "reviewer");
    await runOnAccount("suspend", reviewer);
    await expectActionError(addReviewer(reviewer.email), "account_suspended");
  });

  test("does not promote an Auth user who never verified the address", async () => {
    const email = `${createId("user")}@example.com`;
    const unverified = await server.auth.createUser({ email });
    await addReviewer(email);
    expect(await getProfile(server, unverified)).toBeNull();
  });

  test("names an invalid option", () =>
    expect(addReviewer("lee@example.com", "555")).rejects.toThrow(
      /^--phone: /,
    ));
});

describe("remove-reviewer", () => {
  test("erases the account", async () => {
    const reviewer = await createUser(server, "reviewer");
    await runOnAccount("remove-reviewer", reviewer);
    expect(await getProfile(server, reviewer)).toMatchObject(ERASED_PROFILE);
  });

  test("keeps the deals that they accepted live", async () => {
    const reviewer = await createUser(server, "reviewer");
    const deal = await createLiveDeal(server, { reviewer });
    await runOnAccount("remove-reviewer", reviewer);
    expect((await getDeal(server, deal)).status).toBe("live");
  });

  test("refuses an account with another role", async () => {
    const buyer = await createUser(server, "buyer");
    await expect(runOnAccount("remove-reviewer", buyer)).rejects.toThrow(
      "is not a reviewer",
    );
  });
});

describe("suspend", () => {
  let buyer;

  beforeEach(async () => {
    buyer = await createApprovedBuyer(server);
    await runOnAccount("suspend", buyer);
  });

  test("refuses sign-in", () =>
    expectActionError(signIn(server, buyer.email), "account_suspended"));

  test("removes the role claim", async () => {
    expect(await getRoleClaim(server, buyer)).toBeUndefined();
  });

  test("keeps the profile", async () => {
    expect((await getProfile(server, buyer)).name).toBe(buyer.name);
  });

  test("can be followed by delete-account", async () => {
    await runOnAccount("delete-account", buyer);
    expect(await getProfile(server, buyer)).toMatchObject(ERASED_PROFILE);
  });

  describe("then reinstate", () => {
    beforeEach(() => runOnAccount("reinstate", buyer));

    test("allows sign-in to the same account", async () => {
      expect((await signIn(server, buyer.email)).uid).toBe(buyer.uid);
    });

    test("restores the role claim", async () => {
      expect(await getRoleClaim(server, buyer)).toBe("buyer");
    });

    test("keeps the buyer's approval", async () => {
      expect(await getOutcome(saveSearch(server, buyer))).toBe("ok");
    });
  });
});

describe("finding the account", () => {
  test.each(["suspend", "reinstate", "delete-account", "remove-reviewer"])(
    "%s names an unknown address",
    (name) =>
      expect(runOnAccount(name, { email: "no@example.com" })).rejects.toThrow(
        "No account uses no@example.com.",
      ),
  );

  test("suspend refuses an unfinished sign-up", async () => {
    const email = `${createId("user")}@example.com`;
    await signIn(server, email);
    await expect(runOnAccount("suspend", { email })).rejects.toThrow(
      "never finished signing up",
    );
  });

  test("delete-account removes an unfinished sign-up", async () => {
    const email = `${createId("user")}@example.com`;
    await signIn(server, email);
    await runOnAccount("delete-account", { email });
    await expect(server.auth.getUserByEmail(email)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  test.each([
    ["delete-account", "deletedAt"],
    ["suspend", "suspendedAt"],
  ])("%s finds a profile whose Auth user is gone", async (name, field) => {
    const user = await createUser(server, "wholesaler");
    await server.auth.deleteUser(user.uid);
    await runOnAccount(name, user);
    expect((await getProfile(server, user))[field]).toBe(server.now);
  });
});

describe("set-standard", () => {
  const getStandard = () => getDocument(server, "settings/review");

  beforeEach(() => server.db.doc("settings/review").delete());

  test("changes only the named figures", async () => {
    await runOperator("set-standard", "--ceiling-percent", "70");
    await runOperator("set-standard", "--least-spread", "$25,000");
    expect(await getStandard()).toMatchObject({
      ceilingPercent: 70,
      leastSpread: 25_000,
      feeToKeep: 5_000,
      leastDaysVacant: 7,
      leastDaysOccupied: 10,
    });
  });

  test("prints the standard when it has no options", async () => {
    expect(await runOperator("set-standard")).toContain("ceiling-percent: 75");
  });

  test.each(["0", "101", "0.7", "most", ""])(
    "refuses --ceiling-percent=%s and writes nothing",
    async (value) => {
      await expect(
        runOperator(
          "set-standard",
          "--fee-to-keep=6k",
          `--ceiling-percent=${value}`,
        ),
      ).rejects.toThrow(/^--ceiling-percent: /);
      expect(await getStandard()).toBeNull();
    },
  );
});

test.each([[[]], [["promote"]]])("the arguments %j give the usage", (args) =>
  expect(runOperator(...args)).rejects.toThrow("add-reviewer --email"),
);
