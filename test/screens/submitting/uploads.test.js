import { listCacheFiles } from "./support/photoMocks";
import { storedKeys } from "@gablemark/domain";
import {
  DRAFT,
  mediaStore,
  server,
  startApp,
  storedFiles,
  storeFile,
  waitUntilIdle,
} from "./support/uploadApp";

const NETWORK_ERROR = new TypeError("Network request failed");

test("a finished upload is recorded in its draft", async () => {
  const app = await startApp();
  const key = await app.addPhoto();
  await waitUntilIdle();

  expect([...storedFiles.keys()]).toEqual(storedKeys(key));
  expect(server.getValues(DRAFT.id).files).toEqual({ [key]: true });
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
