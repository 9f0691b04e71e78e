import { DAY, HOUR, MINUTE } from "@gablemark/domain";
import { getClientNetwork } from "../../../functions/lib/clientNetwork.js";
import { createId, listDocuments } from "../../support/server/index.js";
import {
  dumpDatabase,
  findPathsContaining,
} from "../../support/stack/dumpDatabase.js";
import { expectActionError, getOutcome } from "../helpers.js";
import {
  enterWrongCodes,
  requestCode,
  setUpServer,
  signIn,
  verifyCode,
} from "./helpers.js";

// These are labels from the documentation range (RFC 5737). Nothing connects to them.
const OWNER_NETWORK = "192.0.2.1";
const STRANGER_NETWORK = "192.0.2.2";

const server = setUpServer();
let email;

beforeEach(() => {
  email = `${createId("user")}@example.com`;
  server.advanceClock(DAY);
  server.clientNetwork = STRANGER_NETWORK;
});

async function requestCodes(count, { wrongAttemptCount }) {
  for (let index = 0; index < count; index++) {
    server.advanceClock(MINUTE);
    const code = await requestCode(server, email);
    await enterWrongCodes(server, email, code, wrongAttemptCount);
  }
}

function signInAsOwner() {
  server.clientNetwork = OWNER_NETWORK;
  return getOutcome(signIn(server, email));
}

describe.each([
  ["10 codes", () => requestCodes(10, { wrongAttemptCount: 0 })],
  ["15 wrong attempts", () => requestCodes(3, { wrongAttemptCount: 5 })],
])("a client's daily share of %s", (_, exhaustShare) => {
  test("locks out that client alone", async () => {
    await exhaustShare();
    await expectActionError(requestCode(server, email), "code_limit");
    expect(await signInAsOwner()).toBe("ok");
  });

  test("is a sixth of the address's total", async () => {
    for (let index = 0; index < 6; index++) {
      server.clientNetwork = `192.0.2.${100 + index}`;
      await exhaustShare();
    }
    expect(await signInAsOwner()).toBe("code_limit");
  });
});

describe("the owner's code", () => {
  let code;

  beforeEach(async () => {
    server.clientNetwork = OWNER_NETWORK;
    code = await requestCode(server, email);
    server.clientNetwork = STRANGER_NETWORK;
  });

  test.each([
    ["request", () => requestCode(server, email)],
    ["five wrong attempts", () => enterWrongCodes(server, email, code, 5)],
  ])("survives a stranger's %s", async (_, interfere) => {
    await interfere();
    server.clientNetwork = OWNER_NETWORK;
    expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
  });

  test("works after the phone changes networks", async () => {
    expect(await getOutcome(verifyCode(server, email, code))).toBe("ok");
  });
});

describe.each(["sent", "wrong"])("200 %s codes from one client", (field) => {
  beforeEach(async () => {
    const otherEmail = `other-${email}`;
    const code = await requestCode(server, otherEmail);
    const counter = (await listDocuments(server, "mailTallies")).at(-1);
    await server.db.doc(`mailTallies/${counter.id}`).update({ [field]: 199 });
    await requestCode(server, `last-${email}`);
    await enterWrongCodes(server, otherEmail, code, 1);
  });

  test("stop that client", () =>
    expectActionError(requestCode(server, email), "network_limit"));

  test("stop nobody else", async () => {
    expect(await signInAsOwner()).toBe("ok");
  });

  test("stop counting the next hour", async () => {
    server.advanceClock(HOUR);
    expect(await getOutcome(signIn(server, email))).toBe("ok");
  });
});

test("the database holds no IP address", async () => {
  await requestCodes(1, { wrongAttemptCount: 1 });
  const dump = await dumpDatabase(server);
  expect(findPathsContaining(dump, STRANGER_NETWORK)).toEqual([]);
});

test.each([
  ["192.0.2.1", "192.0.2.1"],
  ["198.51.100.7, 198.51.100.8,192.0.2.1", "192.0.2.1"],
  ["::ffff:192.0.2.1", "192.0.2.1"],
  ["2001:DB8:0:7:a:b:c:d", "2001:db8:0:7::/64"],
  ["2001:db8::1", "2001:db8:0:0::/64"],
  ["192.0.2.1, nonsense", undefined],
  [undefined, undefined],
])("X-Forwarded-For %j is the client %j", (header, expected) => {
  const request = { headers: { "x-forwarded-for": header } };
  expect(getClientNetwork(request)).toBe(expected);
});
