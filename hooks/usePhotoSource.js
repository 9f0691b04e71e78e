import { Image } from "expo-image";
import { useRef } from "react";
import { useStore } from "zustand";
import { thumbnailKey } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useDraftStores } from "../context/DraftStoresContext";
import { reportError } from "../utils/errors";
import useSWRImmutable from "./useSWRImmutable";

/** A store may need the network to give a URL. Without it, a photo that was shown before comes from the disk cache. */
async function fetchStoredUri(mediaStore, key) {
  try {
    return await mediaStore?.getUrl(key);
  } catch (error) {
    const cachePath = await Image.getCachePathAsync(key);
    if (!cachePath) throw error;
    return `file://${cachePath}`;
  }
}

/** The props with which an expo-image loads a photo: from the device while that has a copy, otherwise from the store. */
export default function usePhotoSource(key, { thumbnail }) {
  const { mediaStore } = useAdapters();
  const { isOnline } = useConnectivity();
  const { uploads } = useDraftStores();
  const isOnDevice = useStore(
    uploads.store,
    ({ byKey, uploadedPhotoKeys }) =>
      key in byKey || uploadedPhotoKeys.includes(key),
  );
  const areUploadsLoaded = useStore(uploads.store, ({ loaded }) => loaded);
  const storedKey = thumbnail ? thumbnailKey(key) : key;
  const requestKey = `photo ${storedKey} ${isOnDevice} ${isOnline}`;
  const retriedKey = useRef(null);

  // A store's URLs may expire, so the image cache is keyed by the photo's key.
  const fetchSource = async () => ({
    uri: await (isOnDevice
      ? uploads.getLocalUri(storedKey)
      : fetchStoredUri(mediaStore, storedKey)),
    cacheKey: storedKey,
  });
  const { data: source, mutate: refetchSource } = useSWRImmutable(
    areUploadsLoaded && requestKey,
    fetchSource,
    {
      keepPreviousData: true,
      onError(error) {
        if (isOnline) reportError(error, "getPhotoUrl");
      },
    },
  );

  return {
    source,
    onLoad() {
      retriedKey.current = null;
    },
    onError() {
      // Once for each failure, because a missing file fails at every URL.
      if (retriedKey.current === requestKey) return;
      retriedKey.current = requestKey;
      refetchSource();
    },
  };
}
