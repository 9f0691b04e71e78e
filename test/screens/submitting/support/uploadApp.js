import { readImage, writeImage } from "./photoMocks";
import AsyncStorage from "@react-native-async-storage/async-storage";
import device from "../../../../services/DeviceService";
import { createDrafts } from "../../../../services/DraftService";
import { createUserStorage } from "../../../../services/StorageService";
import { createUploads } from "../../../../services/UploadService";
import { createDraftServer } from "./draftServer";

export const DRAFT = { id: "deal-1", round: 0 };

/** Longer than three retries with backoff. */
export const waitUntilIdle = () => jest.advanceTimersByTimeAsync(10_000);

export let server;
export let storedFiles;
export let mediaStore;

export async function storeFile(key, { uri }) {
  storedFiles.set(key, readImage(uri));
}

/** A second call models a restart: only AsyncStorage and files carry over. */
export async function startApp({ isOnline = true } = {}) {
  const storage = createUserStorage("wes");
  const user = { storage, uid: "wes", role: "wholesaler" };
  const backend = server.createClient();
  const drafts = createDrafts({ ...user, backend, onMissedSubmission() {} });
  const uploads = createUploads({
    ...user,
    backend,
    mediaStore,
    device,
    drafts,
  });
  const stop = drafts.start();
  await waitUntilIdle();
  await uploads.restore();
  drafts.setOnline(true);
  uploads.setOnline(isOnline);
  return {
    backend,
    storage,
    drafts,
    uploads,
    stop,
    getUpload: (key) => uploads.store.getState().byKey[key],
    addPhoto: () =>
      uploads.add(DRAFT, {
        kind: "photo",
        extension: "jpg",
        uris: [writeImage({ width: 640 }), writeImage({ width: 2048 })],
      }),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await AsyncStorage.clear();
  server = createDraftServer();
  storedFiles = new Map();
  mediaStore = {
    put: jest.fn(storeFile),
    remove: async (key) => storedFiles.delete(key),
  };
});
