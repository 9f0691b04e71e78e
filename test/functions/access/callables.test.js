import { ACTIONS } from "../../../functions/actions.js";
import { createUser } from "../../support/server/index.js";
import { call, PROJECT_ID, sessionFor } from "../../support/stack/index.js";
import { setUpServer } from "../accounts/helpers.js";

// These go over HTTP, to cover what the in-process tests skip: token
// verification, request decoding and the encoding of refusals.

const server = setUpServer({ projectId: PROJECT_ID, now: null });
let buyerSession;

beforeAll(async () => {
  buyerSession = await sessionFor((await createUser(server, "buyer")).email);
});

const expectError = (request, code, details) =>
  expect(request).rejects.toMatchObject({ code, details });

test.each(Object.keys(ACTIONS))("%s refuses an unknown action", (subject) =>
  expectError(
    call(buyerSession, subject, { action: "constructor" }),
    "invalid-argument",
    {
      reason: "invalid_input",
      field: "action",
    },
  ),
);

test.each([
  ["null", null],
  ["a string", "signOut"],
  ["an object without an action", {}],
  ["an action of another subject", { action: "claimNext" }],
  ["a uid", { action: "signOut", input: { pushToken: null }, uid: "other" }],
  [
    "a requestId with a slash",
    { action: "signOut", input: { pushToken: null }, requestId: "a/b" },
  ],
  [
    "2 MB of text",
    { action: "requestCode", input: { email: "x".repeat(2_000_000) } },
  ],
  [
    "1,000 levels of nesting",
    {
      action: "requestCode",
      input: JSON.parse("[".repeat(1_000) + "]".repeat(1_000)),
    },
  ],
])("a request with %s is an invalid argument", (description, data) =>
  expectError(call(buyerSession, "accounts", data), "invalid-argument", {
    reason: "invalid_input",
  }),
);

test("a request without a token is unauthenticated", () =>
  expectError(
    call(null, "reviews", { action: "claimNext" }),
    "unauthenticated",
    {
      reason: "signed_out",
    },
  ));

test("a request from the wrong role is denied", () =>
  expectError(
    call(buyerSession, "reviews", { action: "claimNext" }),
    "permission-denied",
    {
      reason: "not_allowed",
    },
  ));
