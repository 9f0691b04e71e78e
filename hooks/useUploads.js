import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { formatCount } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";

/** { status, progress } while this device is still sending the file. */
export const useUpload = (key) =>
  useStore(useDraftStores().uploads.store, ({ byKey }) => byKey[key]);

/** A picker that has not returned counts as one file. */
function getPreparingCount({ batches }, draftId) {
  const batch = batches[draftId];
  return batch?.isPicking ? 1 : (batch?.pendingCount ?? 0);
}

/** The messages about each file that the draft's latest picks refused. */
export const useFileRejections = (draftId) =>
  useStore(
    useDraftStores().uploads.store,
    useShallow(({ rejections }) =>
      Object.values(rejections[draftId] ?? {}).flat(),
    ),
  );

/** How many files the draft lost when another device deleted it. */
export function useDeletedFiles(draftId) {
  const { drafts } = useDraftStores();
  const count = useStore(
    drafts.store,
    () => drafts.getPartsById(draftId).deletedFileCount ?? 0,
  );
  const dismiss = () =>
    drafts.save(drafts.store.getState().byId[draftId], { deletedFileCount: 0 });
  return { count, dismiss };
}

/** True while the draft has picked files that are not yet saved on the device. */
export const useIsPreparingFiles = (draftId) =>
  useStore(
    useDraftStores().uploads.store,
    (state) => getPreparingCount(state, draftId) > 0,
  );

/** The draft's files that this device has not uploaded. `pendingCount` includes the failed ones. */
export function useDraftUploads(draftId) {
  const { store } = useDraftStores().uploads;
  const listUploads = ({ byKey }) =>
    Object.values(byKey).filter(({ draft }) => draft.id === draftId);
  const failedKeys = useStore(
    store,
    useShallow((state) =>
      listUploads(state)
        .filter(({ status }) => status === "failed")
        .map(({ key }) => key),
    ),
  );
  const pendingCount = useStore(
    store,
    (state) => listUploads(state).length + getPreparingCount(state, draftId),
  );
  return { failedKeys, pendingCount };
}

function describePendingUploads(statuses, preparingCount) {
  const pendingCount = statuses.length + preparingCount;
  if (pendingCount === 0) return null;
  if (statuses.includes("failed"))
    return "An upload failed. Retry it, or remove the file.";
  if (statuses.includes(undefined))
    return "Some files are still on your other device. Open Gablemark there, or remove them.";
  return `${formatCount(pendingCount, "file is", "files are")} still uploading. Try again when that’s done.`;
}

/** `check(keys)` says whether any of a draft's files has yet to arrive. `error` then says why, until they all have. */
export function usePendingUploads(draftId) {
  const { drafts, uploads } = useDraftStores();
  const [checkedKeys, setCheckedKeys] = useState(null);

  function getMessage(keys) {
    const { files = {} } = drafts.getPartsById(draftId);
    const state = uploads.store.getState();
    return describePendingUploads(
      keys
        .filter((key) => files[key] === false)
        .map((key) => state.byKey[key]?.status),
      getPreparingCount(state, draftId),
    );
  }

  const selectMessage = () => checkedKeys && getMessage(checkedKeys);
  // An upload from another device changes only the draft.
  useStore(drafts.store, selectMessage);
  const message = useStore(uploads.store, selectMessage);
  return {
    error: message && { message },
    check(keys) {
      const isBlocked = getMessage(keys) !== null;
      setCheckedKeys(isBlocked ? keys : null);
      return isBlocked;
    },
  };
}
