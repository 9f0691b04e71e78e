import { MINUTE } from "@gablemark/domain";
import { createId, createUser } from "../../support/server/index.js";
import {
  dumpDatabase,
  findPathsContaining,
} from "../../support/stack/dumpDatabase.js";
import { expectActionError, getOutcome } from "../helpers.js";
import { requestCode, setUpServer, signIn, verifyCode } from "./helpers.js";

jest.mock("firebase-functions/logger");

const logger = jest.requireMock("firebase-functions/logger");
const server = setUpServer();
let email;

beforeEach(() => {
  email = `${createId("user")}@example.com`;
  Object.assign(server.mailer, { calls: [], error: null });
  jest.clearAllMocks();
});

afterEach(() => jest.restoreAllMocks());

describe("a code", () => {
  test("signs a new address in to a new, verified account", async () => {
    const { uid } = await signIn(server, email);
    expect(await server.auth.getUser(uid)).toMatchObject({
      email,
      emailVerified: true,
    });
  });

  test("signs a known address in to its account", async () => {
    const user = await createUser(server, "buyer");
    expect((await signIn(server, user.email)).uid).toBe(user.uid);
  });

  test("gives a token without claims of its own", async () => {
    const user = await createUser(server, "reviewer");
    expect(await signIn(server, user.email)).not.toHaveProperty("claims");
  });

  test("works at exactly ten minutes", async () => {
    const code = await requestCode(server, email);
    server.advanceClock(10 * MINUTE);
    expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
  });

  test("expires after ten minutes", async () => {
    const code = await requestCode(server, email);
    server.advanceClock(10 * MINUTE + 1);
    await expectActionError(verifyCode(server, email, code), "code_expired");
  });

  test("cannot be reused", async () => {
    const code = await requestCode(server, email);
    await verifyCode(server, email, code);
    await expectActionError(verifyCode(server, email, code), "code_expired");
  });

  test("works once when it is sent three times in parallel", async () => {
    const code = await requestCode(server, email);
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(verifyCode(server, email, code))),
    );
    expect(outcomes.filter((outcome) => outcome === "ok")).toHaveLength(1);
  });

  test("does not work for another address", async () => {
    const code = await requestCode(server, email);
    await expectActionError(
      verifyCode(server, `other-${email}`, code),
      "code_expired",
    );
  });

  test("stops working once a newer one is sent", async () => {
    const firstCode = await requestCode(server, email);
    server.advanceClock(MINUTE);
    await requestCode(server, email);
    await expectActionError(verifyCode(server, email, firstCode), "code_wrong");
  });
});

describe("a correct code whose reply was lost", () => {
  const options = { requestId: "request-1" };
  let code, uid;

  beforeEach(async () => {
    code = await requestCode(server, email);
    ({ uid } = await verifyCode(server, email, code, options));
  });

  test("signs in when it is retried", async () => {
    expect((await verifyCode(server, email, code, options)).uid).toBe(uid);
  });

  test("is refused with another requestId", () =>
    expectActionError(
      verifyCode(server, email, code, { requestId: "request-2" }),
      "code_expired",
    ));

  test("is refused after the code's ten minutes", async () => {
    server.advanceClock(10 * MINUTE + 1);
    await expectActionError(
      verifyCode(server, email, code, options),
      "code_expired",
    );
  });
});

describe("the address", () => {
  test("is trimmed and lower-cased in the mail", async () => {
    await requestCode(server, `  ${email.toUpperCase()}\n`);
    expect(server.mailer.calls).toMatchObject([{ to: email }]);
  });

  test("may be spelled differently when the code is entered", async () => {
    const user = await createUser(server, "buyer");
    const code = await requestCode(server, ` ${user.email}`);
    const { uid } = await verifyCode(server, user.email.toUpperCase(), code);
    expect(uid).toBe(user.uid);
  });

  test.each(["o'neil@example.com", "dana+deals@mail.example.co.uk"])(
    "may be %s",
    async (address) => {
      expect(await getOutcome(signIn(server, address))).toBe("ok");
    },
  );

  test.each([
    "",
    "dana",
    "dana @example.com",
    "dana@example.com\r\nBcc: lee@example.com",
    "dana@example.com\nlee@example.com",
    "dana@example.com, lee@example.com",
    "dana@example.com;lee@example.com",
    "Dana <dana@example.com>",
    `${"a".repeat(250)}@example.com`,
  ])("%j is refused without any mail", async (address) => {
    await expectActionError(requestCode(server, address), "invalid_input");
    expect(server.mailer.calls).toEqual([]);
  });

  test("gets the same answer whether or not it has an account", async () => {
    const user = await createUser(server, "buyer");
    const sendRequest = (address) =>
      server.callAction(null, "accounts.requestCode", { email: address });
    expect(await sendRequest(user.email)).toEqual(await sendRequest(email));
  });

  test("is taken from an Auth user who never verified it", async () => {
    const unverified = await server.auth.createUser({ email });
    expect((await signIn(server, email)).uid).not.toBe(unverified.uid);
  });

  test("stays with the user who registered with it", async () => {
    const user = await createUser(server, "buyer");
    await server.auth.updateUser(user.uid, { emailVerified: false });
    expect((await signIn(server, user.email)).uid).toBe(user.uid);
  });
});

describe("privacy", () => {
  test("the database holds neither the address nor the code", async () => {
    const code = await requestCode(server, email);
    const dump = await dumpDatabase(server);
    expect(findPathsContaining(dump, email)).toEqual([]);
    expect(findPathsContaining(dump, `"${code}"`)).toEqual([]);
  });

  test("signing in and registering log nothing", async () => {
    const logMethods = ["debug", "info", "log", "warn", "error"].flatMap(
      (level) => [jest.spyOn(console, level), logger[level]],
    );
    await server.callAction(await signIn(server, email), "accounts.register", {
      role: "buyer",
      name: "Dana Whitfield",
      phone: "614 555 0142",
    });
    expect(logMethods.flatMap((method) => method.mock.calls)).toEqual([]);
  });

  test("a mail failure logs only its error code", async () => {
    server.mailer.error = Object.assign(new Error(`550 No user ${email}`), {
      code: "EENVELOPE",
    });
    await expectActionError(requestCode(server, email), "mail_failed");
    expect(logger.error.mock.calls).toEqual([
      ["A sign-in code could not be mailed", { cause: "EENVELOPE" }],
    ]);
  });
});
