import { useAdapters } from "../context/AdaptersContext";
import useTask from "./useTask";

/** A task that shows the private document stored under `key`. */
export default function useOpenDocument(key) {
  const { device, mediaStore } = useAdapters();
  return useTask(
    async () => device.openDocument({ key, url: await mediaStore.getUrl(key) }),
    "openDocument",
  );
}
