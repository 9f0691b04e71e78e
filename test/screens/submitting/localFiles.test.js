import { listQueuedFiles, writeImage } from "./support/photoMocks";
import device from "../../../services/DeviceService";
import eraseUserData from "../../../services/eraseUserData";
import { DeviceWriteError } from "../../../services/LocalFileService";
import {
  DRAFT,
  mediaStore,
  server,
  startApp,
  storedFiles,
  waitUntilIdle,
} from "./support/uploadApp";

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

test("a full device rejects the photo and keeps no part of it", async () => {
  const app = await startApp();
  jest.spyOn(app.storage, "write").mockRejectedValue(new Error("SQLITE_FULL"));

  await expect(app.addPhoto()).rejects.toThrow(DeviceWriteError);
  expect(listQueuedFiles()).toEqual([]);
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
