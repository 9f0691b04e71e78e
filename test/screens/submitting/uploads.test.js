import {
  listCacheFiles,
  listQueuedFiles,
  readImage,
  writeImage,
} from "./support/photoMocks";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { storedKeys } from "@gablemark/domain";
import device from "../../../services/DeviceService";
import { createDrafts } from "../../../services/DraftService";
import eraseUserData from "../../../services/eraseUserData";
import { DeviceWriteError } from "../../../services/LocalFileService";
import { createUserStorage } from "../../../services/StorageService";
import { createUploads } from "../../../services/UploadService";
import { createDraftServer } from "./support/draftServer";

const DRAFT = { id: "deal-1", round: 0 };
const NETWORK_ERROR = new TypeError("Network request failed");

/** Longer than three retries with backoff. */
const waitUntilIdle = () => jest.advanceTimersByTimeAsync(10_000);

let server;
let storedFiles;
let mediaStore;

async function storeFile(key, { uri }) {
  storedFiles.set(key, readImage(uri));
}

/** A second call models a restart: only AsyncStorage and files carry over. */
async function startApp({ isOnline = true } = {}) {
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

test("a finished upload is recorded in its draft", async () => {
  const app = await startApp();
  const key = await app.addPhoto();
  await waitUntilIdle();

  expect([...storedFiles.keys()]).toEqual(storedKeys(key));
  expect(server.getValues(DRAFT.id).files).toEqual({ [key]: true });
});

test("an uploaded document leaves the device at once", async () => {
  const app = await startApp();
  await app.uploads.add(DRAFT, {
    kind: "paper",
    extension: "jpg",
    uris: [writeImage({ width: 2048 })],
  });
  await waitUntilIdle();

  expect(storedFiles.size).toBe(1);
  expect(listQueuedFiles()).toEqual([]);
});

describe("an uploaded photo", () => {
  let app;
  let key;

  beforeEach(async () => {
    app = await startApp();
    key = await app.addPhoto();
    await waitUntilIdle();
  });

  test("stays on the device while the app runs", () => {
    expect(listQueuedFiles()).toHaveLength(2);
  });

  test("stays on the device after a restart while its draft lists it", async () => {
    app.stop();
    await startApp({ isOnline: false });
    await waitUntilIdle();

    expect(listQueuedFiles()).toHaveLength(2);
  });

  test("leaves the device at the start after its submission, without a second upload", async () => {
    server.submitDeal(DRAFT.id);
    await waitUntilIdle();
    app.stop();
    mediaStore.put.mockClear();
    await startApp();
    await waitUntilIdle();

    expect(listQueuedFiles()).toEqual([]);
    expect(mediaStore.put).not.toHaveBeenCalled();
  });

  test("leaves the device when it is removed", async () => {
    await app.uploads.remove(DRAFT, key);

    expect(listQueuedFiles()).toEqual([]);
  });

  test("leaves the device at sign-out", async () => {
    await eraseUserData({ device, storage: app.storage });

    expect(listQueuedFiles()).toEqual([]);
  });
});

test("progress covers the thumbnail and the full photo", async () => {
  mediaStore.put
    .mockImplementationOnce(storeFile)
    .mockImplementationOnce((key, file, onProgress) => {
      onProgress(0.5);
      return new Promise(() => {});
    });
  const app = await startApp();
  const key = await app.addPhoto();
  await waitUntilIdle();

  expect(app.getUpload(key)).toMatchObject({
    status: "uploading",
    progress: 0.75,
  });
});

describe("failures", () => {
  test.each([
    ["a network error", NETWORK_ERROR],
    ["a refusal", new Error("403 Forbidden")],
  ])(
    "%s is retried three times with backoff, then fails",
    async (name, error) => {
      const attemptTimes = [];
      mediaStore.put.mockImplementation(async () => {
        attemptTimes.push(Date.now());
        throw error;
      });
      const app = await startApp();
      const key = await app.addPhoto();
      await waitUntilIdle();

      expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([
        0, 500, 1500, 3500,
      ]);
      expect(app.getUpload(key).status).toBe("failed");
    },
  );

  test("a manual retry sends a failed upload", async () => {
    mediaStore.put.mockRejectedValue(NETWORK_ERROR);
    const app = await startApp();
    const key = await app.addPhoto();
    await waitUntilIdle();

    mediaStore.put.mockImplementation(storeFile);
    app.uploads.retry(key);
    await waitUntilIdle();
    expect(storedFiles.has(key)).toBe(true);
  });

  test("a failed upload does not block the next", async () => {
    for (let attempt = 0; attempt < 4; attempt++)
      mediaStore.put.mockRejectedValueOnce(NETWORK_ERROR);
    const app = await startApp();
    await app.addPhoto();
    const secondKey = await app.addPhoto();
    await waitUntilIdle();

    expect([...storedFiles.keys()]).toEqual(storedKeys(secondKey));
  });

  test("a request that never settles times out and is retried", async () => {
    mediaStore.put.mockReturnValueOnce(new Promise(() => {}));
    const app = await startApp();
    const key = await app.addPhoto();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(storedFiles.has(key)).toBe(true);
  });

  test("an upload that stays stalled fails in under two minutes", async () => {
    mediaStore.put.mockReturnValue(new Promise(() => {}));
    const app = await startApp();
    const key = await app.addPhoto();
    await jest.advanceTimersByTimeAsync(110_000);

    expect(app.getUpload(key).status).toBe("failed");
  });

  test("a slow request that reports progress does not time out", async () => {
    mediaStore.put.mockImplementationOnce((key, file, onProgress) => {
      setInterval(() => onProgress(0.5), 20_000);
      return new Promise(() => {});
    });
    const app = await startApp();
    await app.addPhoto();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(mediaStore.put).toHaveBeenCalledTimes(1);
  });

  test("a full device rejects the photo and keeps no part of it", async () => {
    const app = await startApp();
    jest
      .spyOn(app.storage, "write")
      .mockRejectedValue(new Error("SQLITE_FULL"));

    await expect(app.addPhoto()).rejects.toThrow(DeviceWriteError);
    expect(listQueuedFiles()).toEqual([]);
  });
});

describe("offline", () => {
  test("an upload waits, then starts when the signal returns", async () => {
    const app = await startApp({ isOnline: false });
    const key = await app.addPhoto();
    await waitUntilIdle();
    expect(mediaStore.put).not.toHaveBeenCalled();

    app.uploads.setOnline(true);
    await waitUntilIdle();
    expect(storedFiles.has(key)).toBe(true);
  });

  test("losing the signal in mid-upload is not a failure", async () => {
    mediaStore.put.mockRejectedValue(NETWORK_ERROR);
    const app = await startApp();
    const key = await app.addPhoto();
    app.uploads.setOnline(false);
    await waitUntilIdle();

    expect(app.getUpload(key).status).toBe("waiting");
  });

  test("a waiting photo survives a restart and an emptied cache", async () => {
    const app = await startApp({ isOnline: false });
    const key = await app.addPhoto();
    app.stop();
    listCacheFiles().forEach((file) => file.delete());

    await startApp();
    await waitUntilIdle();
    expect(storedFiles.get(key)).toEqual({ width: 2048 });
    expect(server.getValues(DRAFT.id).files).toEqual({ [key]: true });
  });

  test("a photo that arrives after sign-out leaves no file", async () => {
    const app = await startApp({ isOnline: false });
    await eraseUserData({ device, storage: app.storage });
    await app.addPhoto();

    expect(listQueuedFiles()).toEqual([]);
  });

  test("signing out deletes the waiting files", async () => {
    const app = await startApp({ isOnline: false });
    await app.addPhoto();
    expect(listQueuedFiles()).toHaveLength(2);

    await eraseUserData({ device, storage: app.storage });
    expect(listQueuedFiles()).toEqual([]);
  });
});

describe("removing a photo", () => {
  test("deletes it from the store", async () => {
    const app = await startApp();
    const key = await app.addPhoto();
    await waitUntilIdle();
    await app.uploads.remove(DRAFT, key);

    expect(storedFiles.size).toBe(0);
  });

  test("in mid-transfer leaves no file in the store", async () => {
    mediaStore.put.mockImplementationOnce(async (key) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      storedFiles.set(key, {});
    });
    const app = await startApp();
    const key = await app.addPhoto();
    await jest.advanceTimersByTimeAsync(1000);
    await app.uploads.remove(DRAFT, key);
    await waitUntilIdle();

    expect(storedFiles.size).toBe(0);
  });

  test("keeps the file while the server's draft still lists it", async () => {
    const app = await startApp();
    const key = await app.addPhoto();
    app.drafts.save(DRAFT, { form: { photos: [{ key }] } });
    await waitUntilIdle();
    app.backend.setOnline(false);
    app.drafts.save(DRAFT, { form: { photos: [] } });
    await app.uploads.remove(DRAFT, key);

    expect(storedFiles.has(key)).toBe(true);
  });

  test("keeps the file once another device has submitted it", async () => {
    const app = await startApp();
    const key = await app.addPhoto();
    await waitUntilIdle();
    app.drafts.save(DRAFT, { step: "photos" });
    server.submitDeal(DRAFT.id);
    await app.uploads.remove(DRAFT, key);

    expect(storedFiles.has(key)).toBe(true);
  });
});

test("a photo can't be shared with another draft until it is uploaded", async () => {
  const app = await startApp({ isOnline: false });
  const key = await app.addPhoto();
  app.drafts.save(DRAFT, { form: { photos: [{ key }] } });

  expect(await app.uploads.shareFiles(DRAFT, [key])).toBe(false);
});
