import { createId, createUser } from "../../support/server/index.js";
import { expectActionError, getOutcome } from "../helpers.js";
import { getProfile, getRoleClaim, setUpServer, signIn } from "./helpers.js";

const server = setUpServer();
let email;
let user;

beforeEach(async () => {
  email = `${createId("user")}@example.com`;
  user = await signIn(server, email);
});

afterEach(() => jest.restoreAllMocks());

const registerUser = (caller, overrides) =>
  server.callAction(caller, "accounts.register", {
    role: "buyer",
    name: "  Dana   Whitfield ",
    phone: "(614) 555-0142",
    ...overrides,
  });

describe.each(["wholesaler", "buyer"])("registering as a %s", (role) => {
  test("stores the normalized profile", async () => {
    await registerUser(user, { role });
    expect(await getProfile(server, user)).toMatchObject({
      role,
      email,
      name: "Dana Whitfield",
      phone: "+16145550142",
      buyerStatus: null,
      createdAt: server.now,
    });
  });

  test("sets the role claim", async () => {
    await registerUser(user, { role });
    expect(await getRoleClaim(server, user)).toBe(role);
  });
});

describe("the role", () => {
  test("cannot be reviewer for a new user", async () => {
    await expectActionError(
      registerUser(user, { role: "reviewer" }),
      "not_allowed",
    );
    expect(await getProfile(server, user)).toBeNull();
    expect(await getRoleClaim(server, user)).toBeUndefined();
  });

  test.each([
    ["wholesaler", "role_taken"],
    ["reviewer", "not_allowed"],
  ])("cannot change from buyer to %s", async (role, reason) => {
    await registerUser(user);
    await expectActionError(registerUser(user, { role }), reason);
    expect(await getRoleClaim(server, user)).toBe("buyer");
  });

  test("is set once when two registrations race", async () => {
    const roles = ["buyer", "wholesaler"];
    const outcomes = await Promise.all(
      roles.map((role) => getOutcome(registerUser(user, { role }))),
    );
    expect(outcomes.toSorted()).toEqual(["ok", "role_taken"]);
    expect(await getRoleClaim(server, user)).toBe(
      roles[outcomes.indexOf("ok")],
    );
  });
});

describe("an interrupted sign-up", () => {
  test("resumes on the same account after a new sign-in", async () => {
    expect((await signIn(server, email)).uid).toBe(user.uid);
  });

  test("gets its role claim when repeated", async () => {
    jest
      .spyOn(server.auth, "setCustomUserClaims")
      .mockRejectedValueOnce(new Error("Auth unavailable"));
    await expect(registerUser(user)).rejects.toThrow("Auth unavailable");
    await registerUser(user);
    expect(await getRoleClaim(server, user)).toBe("buyer");
  });

  test("keeps the first profile when repeated", async () => {
    await registerUser(user);
    const expected = await getProfile(server, user);
    await registerUser(user, { name: "Someone Else" });
    expect(await getProfile(server, user)).toEqual(expected);
  });

  // The app does this when an operator adds a reviewer who is already signed in.
  test("can be repeated by a reviewer whose token lacks the claim", async () => {
    const reviewer = await createUser(server, "reviewer");
    await server.auth.setCustomUserClaims(reviewer.uid, null);
    await registerUser(reviewer, { role: "reviewer" });
    expect(await getRoleClaim(server, reviewer)).toBe("reviewer");
  });
});

test("an Auth user with an unverified address cannot register", async () => {
  const unverified = await server.auth.createUser({ email: `other-${email}` });
  await expectActionError(registerUser(unverified), "signed_out");
});
