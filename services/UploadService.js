import { randomUUID } from "expo-crypto";
import pRetry from "p-retry";
import { createStore } from "zustand";
import { mediaKey, mediaType, storedKeys } from "@gablemark/domain";

const BACKOFF = { retries: 3, minTimeout: 500, factor: 2 };

const shelfName = (key) => key.replaceAll("/", "_");

/**
 * Files on their way to the MediaStore, one at a time. Each waits on the device
 * until it has arrived. Its draft lists it under `files`, as true once sent, so
 * that another device knows not to submit it yet.
 */
export function createUploads({
  mediaStore,
  device,
  storage,
  drafts,
  uid,
  role,
}) {
  const store = createStore(() => ({ byKey: {}, loaded: false }));
  let online = false;
  let draining = false;

  const entries = () => Object.values(store.getState().byKey);
  const isWanted = (key) => key in store.getState().byKey;
  const show = (upload) =>
    store.setState(({ byKey }) => ({
      byKey: { ...byKey, [upload.key]: upload },
    }));
  const update = (key, fields) =>
    isWanted(key) && show({ ...store.getState().byKey[key], ...fields });

  const noteInDraft = (draft, key, sent) =>
    drafts.save(draft, {
      files: { ...drafts.valuesOf(draft.id).files, [key]: sent },
    });

  async function forget(key) {
    store.setState(({ byKey: { [key]: forgotten, ...byKey } }) => ({ byKey }));
    await storage.remove(`upload/${key}`);
    await Promise.all(
      storedKeys(key).map((stored) => device.dropFile(shelfName(stored))),
    );
  }

  async function put(key) {
    for (const stored of storedKeys(key)) {
      if (!isWanted(key)) return;
      const file = {
        uri: await device.fileUri(shelfName(stored)),
        mimeType: mediaType(stored),
      };
      await mediaStore.put(
        stored,
        file,
        (progress) => stored === key && update(key, { progress }),
      );
    }
  }

  async function send({ key, draft }) {
    update(key, { status: "uploading", progress: 0 });
    try {
      // Wrapped because the retry library gives up at once on a TypeError, which is how fetch fails.
      await pRetry(
        () =>
          put(key).catch((cause) =>
            Promise.reject(new Error("Upload failed", { cause })),
          ),
        BACKOFF,
      );
    } catch {
      update(key, { status: online ? "failed" : "waiting" });
      return;
    }
    if (drafts.valuesOf(draft.id).files?.[key] === false)
      noteInDraft(draft, key, true);
    await forget(key);
  }

  async function drain() {
    const next = entries().find(({ status }) => status === "waiting");
    if (draining || !online || !next) return;
    draining = true;
    await send(next).finally(() => (draining = false));
    drain();
  }

  function retry(key) {
    update(key, { status: "waiting", progress: 0 });
    drain();
  }

  /** Erases files added in this draft, unless it was sent meanwhile: submitted files are shared and stay. */
  async function erase(draft, keys) {
    await Promise.all(keys.map(forget));
    // A reviewer's photo may already be in a report that was handed on.
    if (
      keys.length === 0 ||
      role === "reviewer" ||
      (await drafts.wasSent(draft))
    )
      return;
    await Promise.all(
      keys.flatMap(storedKeys).map((stored) => mediaStore.remove(stored)),
    );
  }

  // A file that can't be erased now is only unused, and no reason to stop the user.
  const eraseQuietly = (draft, keys) => erase(draft, keys).catch(() => {});
  const addedTo = (draft) => Object.keys(drafts.valuesOf(draft.id).files ?? {});

  return {
    store,
    retry,
    /** `uris` holds one file for each of the key's stored files. Resolves to the new key. */
    async add(draft, { kind, extension, uris }) {
      const key = mediaKey({
        kind,
        extension,
        ownerId: uid,
        random: randomUUID(),
      });
      await Promise.all(
        storedKeys(key).map((stored, at) =>
          device.keepFile(uris[at], shelfName(stored)),
        ),
      );
      await storage.write(`upload/${key}`, { key, draft });
      noteInDraft(draft, key, false);
      show({ key, draft });
      retry(key);
      return key;
    },
    remove: (draft, key) =>
      eraseQuietly(
        draft,
        addedTo(draft).filter((added) => added === key),
      ),
    removeAll: (draft) => eraseQuietly(draft, addedTo(draft)),
    waitingUri: (stored) => device.fileUri(shelfName(stored)),
    async restore() {
      const saved = await storage.readAll("upload/");
      saved.forEach((upload) =>
        show({ ...upload, status: "waiting", progress: 0 }),
      );
      store.setState({ loaded: true });
      drain();
    },
    setOnline(isOnline) {
      online = isOnline;
      if (online)
        entries()
          .filter(({ status }) => status !== "uploading")
          .forEach(({ key }) => retry(key));
    },
  };
}

/** Deletes a user's waiting files from the device. */
export async function dropWaitingFiles({ device, storage }) {
  const keys = (await storage.readAll("upload/")).flatMap(({ key }) =>
    storedKeys(key),
  );
  await Promise.all(keys.map((key) => device.dropFile(shelfName(key))));
}
