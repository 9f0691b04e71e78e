import { randomUUID } from "expo-crypto";
import pRetry from "p-retry";
import { createStore } from "zustand";
import {
  mediaKey,
  mediaKeysIn,
  mediaKind,
  mediaType,
  storedKeys,
} from "@gablemark/domain";
import { reportError, settleAndReport } from "../utils/errors";
import { recordUploadedFile } from "./AccountService";
import { createLocalFiles } from "./LocalFileService";
import { listOwnFileKeys, SHARED_FILE } from "./rebaseDraft";

const BACKOFF = { retries: 3, minTimeout: 500, factor: 2 };

/** Four attempts and their backoff take under two minutes. */
const STALL_TIMEOUT_MS = 25_000;

/** Rejects after STALL_TIMEOUT_MS without progress: on a weak signal a request may never settle. */
function putWithTimeout(mediaStore, key, file, onProgress) {
  let timer;
  return new Promise((resolve, reject) => {
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(
        () => reject(new Error(`No progress for ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    }
    restartTimer();
    mediaStore
      .put(key, file, (fraction) => {
        restartTimer();
        onProgress(fraction);
      })
      .then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/**
 * Files on their way to the MediaStore, one at a time. Each waits on the device
 * until it has arrived. Its draft lists it under `files`, as true once sent, so
 * that another device knows not to submit it yet.
 *
 * An uploaded photo stays on the device, in `uploadedPhotoKeys`, because a mounted image
 * may not have loaded its file yet. `restore` deletes it once no draft lists it.
 *
 * Picking outlasts the form step that started it, so its state is here too, by draft id:
 * batches     { isPicking, pendingCount (picked files that are not yet queued) }
 * rejections  for each field's name, the messages about files that its latest pick refused
 */
export function createUploads({
  backend,
  mediaStore,
  device,
  storage,
  drafts,
  uid,
}) {
  const store = createStore(() => ({
    byKey: {},
    uploadedPhotoKeys: [],
    batches: {},
    rejections: {},
    loaded: false,
  }));
  const localFiles = createLocalFiles({ device, storage });
  let isOnline = false;
  let isProcessingQueue = false;

  const listUploads = () => Object.values(store.getState().byKey);
  const isQueued = (key) => key in store.getState().byKey;
  const putUpload = (upload) =>
    store.setState(({ byKey }) => ({
      byKey: { ...byKey, [upload.key]: upload },
    }));

  function updateUpload(key, fields) {
    if (isQueued(key)) putUpload({ ...store.getState().byKey[key], ...fields });
  }

  const getDraftFiles = (draft) => drafts.getParts(draft).files ?? {};
  const setUploaded = (draft, key, isUploaded) =>
    drafts.save(draft, {
      files: { ...getDraftFiles(draft), [key]: isUploaded },
    });

  async function removeFromDevice(key) {
    store.setState(
      ({ byKey: { [key]: removed, ...byKey }, uploadedPhotoKeys }) => ({
        byKey,
        uploadedPhotoKeys: uploadedPhotoKeys.filter(
          (otherKey) => otherKey !== key,
        ),
      }),
    );
    await localFiles.removeFiles(key);
  }

  async function retainUploadedPhoto(key) {
    store.setState(
      ({ byKey: { [key]: removed, ...byKey }, uploadedPhotoKeys }) => ({
        byKey,
        uploadedPhotoKeys: [...uploadedPhotoKeys, key],
      }),
    );
    await localFiles.markUploaded(key);
  }

  async function putFiles(key) {
    const keys = storedKeys(key);
    try {
      if (drafts.deletesFiles) await recordUploadedFile(backend, uid, key);
      for (const [index, storedKey] of keys.entries()) {
        if (!isQueued(key)) return;
        const file = {
          uri: await localFiles.getUri(storedKey),
          mimeType: mediaType(storedKey),
        };
        await putWithTimeout(mediaStore, storedKey, file, (fraction) =>
          updateUpload(key, { progress: (index + fraction) / keys.length }),
        );
      }
    } catch (cause) {
      // p-retry does not retry a TypeError, which is how fetch fails.
      throw new Error(`Upload of ${key} failed`, { cause });
    }
  }

  async function sendUpload({ key, draft }) {
    updateUpload(key, { status: "uploading", progress: 0 });
    try {
      await pRetry(() => putFiles(key), BACKOFF);
    } catch (error) {
      if (isOnline) reportError(error.cause, "uploadFile");
      updateUpload(key, { status: isOnline ? "failed" : "waiting" });
      return;
    }
    if (!isQueued(key)) {
      // Removed in mid-transfer, so the file arrived after its deletion.
      tryDeleteFiles(draft, [key]);
      return;
    }
    if (getDraftFiles(draft)[key] === false) setUploaded(draft, key, true);
    if (mediaKind(key) === "photo") await retainUploadedPhoto(key);
    else await removeFromDevice(key);
  }

  async function processQueue() {
    const next = listUploads().find(({ status }) => status === "waiting");
    if (isProcessingQueue || !isOnline || !next) return;
    isProcessingQueue = true;
    await sendUpload(next).finally(() => (isProcessingQueue = false));
    processQueue();
  }

  function retry(key) {
    updateUpload(key, { status: "waiting", progress: 0 });
    processQueue();
  }

  /**
   * Deletes files that were added in this draft. The server's copy of the draft drops them
   * first, so that no device can submit them. Submitted files are shared, and stay.
   */
  async function deleteFiles(draft, keys) {
    await Promise.all(keys.map(removeFromDevice));
    if (keys.length === 0 || !drafts.deletesFiles) return;
    await drafts.sync(draft.id);
    if (await drafts.wasSent(draft)) return;
    const { files = {}, ...parts } = drafts.getParts(draft);
    const keysInUse = mediaKeysIn(parts);
    const isUnused = (key) =>
      !keysInUse.includes(key) && files[key] !== SHARED_FILE;
    await removeFromMediaStore(keys.filter(isUnused));
  }

  const removeFromMediaStore = (keys) =>
    Promise.all(
      keys.flatMap(storedKeys).map((storedKey) => mediaStore.remove(storedKey)),
    );

  // A file that can't be erased now is only unused, and no reason to stop the user.
  const tryDeleteFiles = (draft, keys) =>
    deleteFiles(draft, keys).catch((error) =>
      reportError(error, "deleteFiles"),
    );
  const listDraftFileKeys = (draft) => listOwnFileKeys(drafts.getParts(draft));

  /**
   * Stops every device from deleting these files with `draft`, so that another draft can list them.
   * Resolves to false if one is not in the MediaStore. Rejects if the server can't be reached.
   */
  async function shareFiles(draft, keys) {
    const files = getDraftFiles(draft);
    const addedKeys = keys.filter((key) => key in files);
    if (addedKeys.length === 0) return true;
    if (addedKeys.some((key) => files[key] === false)) return false;
    const sharedEntries = addedKeys.map((key) => [key, SHARED_FILE]);
    drafts.save(draft, {
      files: { ...files, ...Object.fromEntries(sharedEntries) },
    });
    await drafts.sync(draft.id);
    // The sync drops any file that another device has deleted.
    const { files: syncedFiles, ...parts } = drafts.getParts(draft);
    const keysInUse = mediaKeysIn(parts);
    return addedKeys.every((key) => keysInUse.includes(key));
  }

  return {
    store,
    retry,
    shareFiles,
    setBatch: (draftId, batch) =>
      store.setState(({ batches }) => ({
        batches: { ...batches, [draftId]: batch },
      })),
    setRejections: (draftId, fieldName, messages) =>
      store.setState(({ rejections }) => ({
        rejections: {
          ...rejections,
          [draftId]: { ...rejections[draftId], [fieldName]: messages },
        },
      })),
    clearRejections: (draftId) =>
      store.setState(
        ({ rejections: { [draftId]: removed, ...rejections } }) => ({
          rejections,
        }),
      ),
    /** `uris` holds one file for each of the key's stored files. Resolves to the new key. */
    async add(draft, { kind, extension, uris }) {
      const key = mediaKey({
        kind,
        extension,
        ownerId: uid,
        random: randomUUID(),
      });
      await localFiles.saveFiles({ key, draft }, uris);
      setUploaded(draft, key, false);
      putUpload({ key, draft });
      retry(key);
      return key;
    },
    remove: (draft, key) =>
      tryDeleteFiles(
        draft,
        listDraftFileKeys(draft).filter((added) => added === key),
      ),
    removeAll: (draft) => tryDeleteFiles(draft, listDraftFileKeys(draft)),
    /** For files that no draft or submission lists. */
    async removeUnused(keys) {
      await Promise.all(keys.map(removeFromDevice));
      await settleAndReport([removeFromMediaStore(keys)], "deleteFiles");
    },
    getLocalUri: localFiles.getUri,
    /** Call it once the drafts are loaded. */
    async restore() {
      const draftKeys = mediaKeysIn(drafts.store.getState().byId);
      const uploadedPhotoKeys = [];
      for (const { isUploaded, ...upload } of await localFiles.listRecords()) {
        if (!isUploaded)
          putUpload({ ...upload, status: "waiting", progress: 0 });
        else if (draftKeys.includes(upload.key))
          uploadedPhotoKeys.push(upload.key);
        else localFiles.removeFiles(upload.key);
      }
      store.setState({ uploadedPhotoKeys, loaded: true });
      processQueue();
    },
    setOnline(value) {
      isOnline = value;
      if (isOnline)
        listUploads()
          .filter(({ status }) => status !== "uploading")
          .forEach(({ key }) => retry(key));
    },
  };
}
