import { signInCodeIn } from "../../../dev/standInClient.js";
import { createTestServer, getDocument } from "../../support/server/index.js";
import { expectActionError, NOW } from "../helpers.js";

/** A test server with its clock frozen at NOW, closed when the calling file ends. */
export function setUpServer(options) {
  const server = createTestServer({ now: NOW, ...options });
  afterAll(() => server.close());
  return server;
}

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
    await expectActionError(verifyCode(server, email, wrongCode), "code_wrong");
  }
}
