import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDrafts } from "../../../../services/DraftService";
import { createUserStorage } from "../../../../services/StorageService";
import { createDraftServer } from "./draftServer";

jest.mock("expo-crypto", () => require("node:crypto"));

export const DRAFT = { id: "deal-1", round: 0 };

export const DEAL = {
  price: "100",
  notes: "",
  comps: [],
  photos: [{ key: "a" }, { key: "b" }],
};

/** Longer than the sync delay and one retry. */
export const waitUntilSynced = () => jest.advanceTimersByTimeAsync(10_000);

/** Replaced before each test. */
export let server;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  server = createDraftServer();
});

/** Starting the same `deviceName` again models a restart. */
export async function startDevice(
  deviceName,
  { isOnline = true, role = "wholesaler" } = {},
) {
  const backend = server.createClient();
  const storage = createUserStorage(deviceName);
  const onMissedSubmission = jest.fn();
  const drafts = createDrafts({
    backend,
    storage,
    uid: "wes",
    role,
    onMissedSubmission,
  });
  const getDeal = () => drafts.getPartsById(DRAFT.id).form;

  async function setOnline(value) {
    backend.setOnline(value);
    drafts.setOnline(value);
    await waitUntilSynced();
  }

  backend.setOnline(isOnline);
  const stop = drafts.start();
  await waitUntilSynced();
  await setOnline(isOnline);

  return {
    backend,
    storage,
    drafts,
    onMissedSubmission,
    stop,
    getDeal,
    setOnline,
    getState: () => drafts.store.getState(),
    async editDeal(fields) {
      drafts.save(DRAFT, { form: { ...getDeal(), ...fields } });
      await waitUntilSynced();
    },
  };
}

/** Both devices hold DEAL, and the phone is offline. */
export async function startTwoDevices() {
  const phone = await startDevice("phone");
  await phone.editDeal(DEAL);
  const tablet = await startDevice("tablet");
  await phone.setOnline(false);
  return { phone, tablet };
}
