import { useStore } from "zustand";
import { useConnectivity } from "../context/ConnectivityContext";
import { useDraftStores } from "../context/DraftStoresContext";
import { useUpload } from "./useUploads";

/** What to show over a draft's file until it has arrived, or null. */
export default function useUploadDisplay(draftId, key) {
  const { drafts, uploads } = useDraftStores();
  const { isOnline } = useConnectivity();
  const upload = useUpload(key);
  const isUnsent = useStore(
    drafts.store,
    () => drafts.getPartsById(draftId).files?.[key] === false,
  );

  if (!upload)
    return isUnsent
      ? { text: "Still on your other device", elsewhere: true }
      : null;
  if (upload.status === "failed")
    return {
      text: "Upload failed — tap to retry.",
      retry: () => uploads.retry(key),
    };
  return isOnline
    ? { progress: upload.progress ?? 0 }
    : { text: "Waiting for a signal" };
}
