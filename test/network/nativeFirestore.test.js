import fs from "node:fs";
import { randomUUID } from "node:crypto";
import { waitFor } from "@testing-library/react-native";
import { deleteApp, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from "firebase/firestore";
import { LOOPBACK, originOf, TEST_STACK } from "../../dev/stacks";
import { updateProfile } from "../../services/AccountService";
import { createBackend } from "../../services/BackendService";
import { monitorConnection } from "../../services/ConnectionMonitor";
import { createDrafts } from "../../services/DraftService";
import { createUserStorage } from "../../services/StorageService";
import { setErrorReporter } from "../../utils/errors";
import { buildDeal, buildProfile, USERS } from "../rules/fixtures";
import { startFaultProxy } from "../support/faultProxy";

jest.mock("expo-crypto", () => require("node:crypto"));

const PROJECT_ID = `demo-${randomUUID().slice(0, 8)}`;
const { uid, role } = USERS.wholesaler;

const errorReporter = jest.fn();
const cleanupSteps = [];
let admin;
let draft;

const waitUntil = (assertion) => waitFor(assertion, { timeout: 30_000 });

/** `token` holds the user's claims, or is "owner" to bypass the rules. */
function connectBackend(port, token) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const db = getFirestore(app);
  connectFirestoreEmulator(db, LOOPBACK, port, { mockUserToken: token });
  cleanupSteps.push(() => deleteApp(app));
  return createBackend({ db });
}

/** Runs the app's drafts and connection monitor behind a proxy of their own. */
async function startPhone() {
  const proxy = await startFaultProxy();
  cleanupSteps.push(proxy.close);
  const backend = connectBackend(proxy.port, { sub: uid, role });
  const onMissedSubmission = jest.fn();
  const drafts = createDrafts({
    backend,
    storage: createUserStorage(randomUUID()),
    uid,
    role,
    onMissedSubmission,
  });
  const setOnline = jest.fn(drafts.setOnline);
  const watchNothing = () => () => {};
  const monitor = monitorConnection(
    { backend, watchConnectivity: watchNothing, watchForeground: watchNothing },
    { onChange: setOnline, onHeartbeat() {} },
  );
  cleanupSteps.push(monitor.stop, drafts.start());
  setOnline(true);
  await waitUntil(() =>
    expect(drafts.store.getState().hasServerList).toBe(true),
  );

  const getForm = () => drafts.getParts(draft).form;
  return {
    proxy,
    backend,
    onMissedSubmission,
    getForm,
    editForm: (fields) =>
      drafts.save(draft, { form: { ...getForm(), ...fields } }),
    sync: () => drafts.sync(draft.id),
    waitUntilOnlineIs: (isOnline) =>
      waitUntil(() => expect(setOnline).toHaveBeenLastCalledWith(isOnline)),
  };
}

const expectFormOn = (phones, expected) =>
  waitUntil(() => {
    for (const phone of phones) expect(phone.getForm()).toEqual(expected);
  });

async function startTwoPhones() {
  const phones = await Promise.all([startPhone(), startPhone()]);
  phones[0].editForm({ street: "", city: "" });
  await phones[0].sync();
  await expectFormOn(phones, { street: "", city: "" });
  return phones;
}

beforeAll(async () => {
  setLogLevel("silent");
  setErrorReporter(errorReporter);
  const files = [{ content: fs.readFileSync("firestore.rules", "utf8") }];
  const response = await globalThis.nodeFetch(
    `${originOf(TEST_STACK, "firestore")}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: "PUT", body: JSON.stringify({ rules: { files } }) },
  );
  expect(response.ok).toBe(true);
});

beforeEach(async () => {
  draft = { id: randomUUID(), round: 0 };
  admin = connectBackend(TEST_STACK.ports.firestore, "owner");
  await admin.set(`users/${uid}`, buildProfile(USERS.wholesaler));
});

afterEach(async () => {
  for (const cleanUp of cleanupSteps.splice(0).reverse()) await cleanUp();
  expect(errorReporter).not.toHaveBeenCalled();
});

test("this environment resolves the React Native build", () => {
  expect(require.resolve("@firebase/firestore")).toMatch(/\.rn\.js$/);
});

test("simultaneous edits on two phones are both kept", async () => {
  const phones = await startTwoPhones();
  phones[0].editForm({ street: "9 Elm St" });
  phones[1].editForm({ city: "Columbus" });
  await Promise.all(phones.map((phone) => phone.sync()));

  await expectFormOn(phones, { street: "9 Elm St", city: "Columbus" });
});

test("a stalled phone's edit does not revert the other's", async () => {
  const [phone, stalledPhone] = await startTwoPhones();
  stalledPhone.proxy.stall();
  stalledPhone.editForm({ city: "Columbus" });
  const stalledSync = stalledPhone.sync();
  phone.editForm({ street: "9 Elm St" });
  await phone.sync();
  stalledPhone.proxy.restore();
  await stalledSync;

  await expectFormOn([phone, stalledPhone], {
    street: "9 Elm St",
    city: "Columbus",
  });
});

test("an edit after a lost response is kept", async () => {
  const phones = await startTwoPhones();
  const [phone] = phones;
  phone.proxy.dropResponses(/documents:commit/);
  phone.editForm({ street: "9 Elm St" });
  await expect(phone.sync()).rejects.toMatchObject({ code: "unavailable" });
  phone.proxy.restore();
  phone.editForm({ street: "", city: "Columbus" });

  await expectFormOn(phones, { street: "", city: "Columbus" });
});

test("an edit during an outage is handed over if the draft was submitted", async () => {
  const [phone] = await startTwoPhones();
  phone.proxy.cut();
  phone.editForm({ city: "Columbus" });
  await admin.transact((transaction) => {
    transaction.set(`deals/${draft.id}`, buildDeal("submitted"));
    transaction.remove(`users/${uid}/dealDrafts/${draft.id}`);
  });
  phone.proxy.restore();

  await waitUntil(() => expect(phone.onMissedSubmission).toHaveBeenCalled());
});

test("listeners resume after an outage that the device was not told of", async () => {
  const [phone, cutPhone] = await startTwoPhones();
  cutPhone.proxy.cut();
  await cutPhone.waitUntilOnlineIs(false);
  phone.editForm({ street: "9 Elm St" });
  await phone.sync();
  cutPhone.proxy.restore();

  await expectFormOn([cutPhone], { street: "9 Elm St", city: "" });
});

test("a profile change during an outage fails instead of waiting unseen", async () => {
  const { proxy, backend } = await startPhone();
  proxy.cut();

  await expect(
    updateProfile(backend, uid, { phone: "+16145550199" }),
  ).rejects.toMatchObject({ code: "unavailable" });
});
