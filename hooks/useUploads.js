import { useState } from "react";
import useSWRImmutable from "swr/immutable";
import { useStore } from "zustand";
import { counted, thumbnailKey } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useWork } from "../context/WorkContext";

/** { status, progress } while this device is still sending the file. */
export const useUpload = (key) =>
  useStore(useWork().uploads.store, ({ byKey }) => byKey[key]);

/** Where to load a photo from: the device while it waits, then the store. */
export function usePhotoUrl(key, { thumbnail }) {
  const { mediaStore } = useAdapters();
  const { uploads } = useWork();
  const isWaiting = useStore(uploads.store, ({ byKey }) => key in byKey);
  const knowsUploads = useStore(uploads.store, ({ loaded }) => loaded);
  const stored = thumbnail ? thumbnailKey(key) : key;
  const { data } = useSWRImmutable(
    knowsUploads && ["photo", stored, isWaiting],
    () => (isWaiting ? uploads.waitingUri(stored) : mediaStore?.getUrl(stored)),
    { keepPreviousData: true },
  );
  return data;
}

function describeHoldup(statuses) {
  if (statuses.length === 0) return null;
  if (statuses.includes("failed")) return "An upload failed. Tap it to retry, or remove it.";
  if (statuses.includes(undefined)) return "Some files are still on your other device. Open Gablemark there, or remove them.";
  return `${counted(statuses.length, "file is", "files are")} still uploading. Try again when that’s done.`;
}

/** `check(keys)` says whether any of a draft's files has yet to arrive. `error` then says why, until they all have. */
export function useUploadHoldup(draftId) {
  const { drafts, uploads } = useWork();
  const [checked, setChecked] = useState([]);

  function holdupOf(keys) {
    const { files = {} } = drafts.valuesOf(draftId);
    const { byKey } = uploads.store.getState();
    return describeHoldup(keys.filter((key) => files[key] === false).map((key) => byKey[key]?.status));
  }

  const message = useStore(uploads.store, () => holdupOf(checked));
  return {
    error: message && { message },
    check(keys) {
      setChecked(keys);
      return holdupOf(keys) !== null;
    },
  };
}
