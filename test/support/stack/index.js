import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { request, requestJson } from "../../../dev/request.js";
import {
  callableUrl,
  emulatorEnv,
  originOf,
  TEST_STACK,
} from "../../../dev/stacks.js";
import {
  createServerClient,
  listMail,
  signInCodeIn,
} from "../../../dev/standInClient.js";

const APP_NAME = "test-stack";

// Whatever the shell has set, tests reach the test stack and nothing else.
Object.assign(process.env, emulatorEnv(TEST_STACK));

export const PROJECT_ID = TEST_STACK.projectId;

/** `service` is web, standIns, auth, firestore or functions. */
export const urlOf = (service) => originOf(TEST_STACK, service);

const standIns = createServerClient(urlOf("standIns"));

export const adminApp = () =>
  getApps().find(({ name }) => name === APP_NAME) ??
  initializeApp({ projectId: PROJECT_ID }, APP_NAME);

export const adminAuth = () => getAuth(adminApp());
export const adminDb = () => getFirestore(adminApp());

export const { putFile, listFiles } = standIns;

export const mailTo = (to) => listMail(urlOf("standIns"), { to });

export const latestMail = async (to) => (await mailTo(to))[0] ?? null;

export const latestCode = async (to) =>
  (await mailTo(to)).map(signInCodeIn).find(Boolean) ?? null;

/** Empties the stack's own project: documents, accounts, files and mail. */
export async function clearData() {
  const wipe = (service, what) =>
    request(`${urlOf(service)}/emulator/v1/projects/${PROJECT_ID}/${what}`, {
      method: "DELETE",
    });
  await wipe("firestore", "databases/(default)/documents");
  await wipe("auth", "accounts");
  await standIns.clear();
}

export async function customTokenFor(email) {
  const { uid } = await adminAuth().getUserByEmail(email);
  return adminAuth().createCustomToken(uid);
}

async function sessionFrom(token) {
  const { idToken } = await requestJson(
    `${urlOf("auth")}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`,
    { method: "POST", json: { token, returnSecureToken: true } },
  );
  const { uid } = await adminAuth().verifyIdToken(idToken);
  return { uid, idToken };
}

/** `{ uid, idToken }` for an existing account, with the claims it has now. */
export const sessionFor = async (email) =>
  sessionFrom(await customTokenFor(email));

/** The same through the mailed code, which creates the account if it is new. */
export async function signInByCode(email) {
  await call(null, "accounts", { action: "requestCode", input: { email } });
  const input = { email, code: await latestCode(email) };
  const { token } = await call(null, "accounts", {
    action: "verifyCode",
    input,
  });
  return sessionFrom(token);
}

/** Calls over HTTP. A refusal throws with the callable's `code` and `details`. */
export async function call(session, name, data = {}) {
  const response = await fetch(callableUrl(TEST_STACK, name), {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(session && { Authorization: `Bearer ${session.idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (!error) return result;
  throw Object.assign(new Error(error.message), {
    code: error.status.toLowerCase().replaceAll("_", "-"),
    details: error.details,
  });
}
