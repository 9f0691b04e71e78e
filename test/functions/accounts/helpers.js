import { signInCodeIn } from "../../../dev/standInClient.js";
import { createTestServer, getDocument } from "../../support/server/index.js";

/** A test server with a frozen clock, closed when the calling file ends. */
export function setUpServer(options) {
  const server = createTestServer({ now: Date.now(), ...options });
  afterAll(() => server.close());
  return server;
}

export const expectRefusal = (request, reason) =>
  expect(request).rejects.toMatchObject({ name: "ActionError", reason });

/** Resolves to "ok", or to the reason of the refusal. */
export const getOutcome = (request) =>
  request.then(
    () => "ok",
    (error) => error.reason ?? Promise.reject(error),
  );

export const getProfile = (server, { uid }) =>
  getDocument(server, `users/${uid}`);

export const getRoleClaim = async (server, { uid }) =>
  (await server.auth.getUser(uid)).customClaims?.role;

/** Returns the code that the server mailed. */
export async function requestCode(server, email) {
  await server.callAction(null, "accounts.requestCode", { email });
  return signInCodeIn(server.mailer.calls.at(-1));
}

/** Returns the payload of the custom token, which includes `uid`. */
export async function verifyCode(server, email, code, options) {
  const { token } = await server.callAction(
    null,
    "accounts.verifyCode",
    { email, code },
    options,
  );
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url"));
}

export const signIn = async (server, email) =>
  verifyCode(server, email, await requestCode(server, email));

export const buildWrongCodes = (code, count) =>
  Array.from({ length: count }, (_, index) =>
    String((Number(code) + index + 1) % 1e6).padStart(6, "0"),
  );

export async function enterWrongCodes(server, email, code, count) {
  for (const wrongCode of buildWrongCodes(code, count)) {
    await expectRefusal(verifyCode(server, email, wrongCode), "code_wrong");
  }
}
