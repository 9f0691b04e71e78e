import { useRef } from "react";
import useSWRImmutable from "swr/immutable";
import { useStore } from "zustand";
import { thumbnailKey } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useWork } from "../context/WorkContext";

/** The props with which an expo-image loads a photo: from the device while it waits to upload, then from the store. */
export default function usePhotoSource(key, { thumbnail }) {
  const { mediaStore } = useAdapters();
  const { uploads } = useWork();
  const isWaiting = useStore(uploads.store, ({ byKey }) => key in byKey);
  const areUploadsLoaded = useStore(uploads.store, ({ loaded }) => loaded);
  const storedKey = thumbnail ? thumbnailKey(key) : key;
  const retriedKey = useRef(null);

  // A store's URLs may expire, so the image cache is keyed by the photo's key.
  const fetchSource = async () => ({
    uri: await (isWaiting
      ? uploads.waitingUri(storedKey)
      : mediaStore?.getUrl(storedKey)),
    cacheKey: storedKey,
  });
  const { data: source, mutate: refetchSource } = useSWRImmutable(
    areUploadsLoaded && ["photo", storedKey, isWaiting],
    fetchSource,
    { keepPreviousData: true },
  );

  return {
    source,
    onLoad() {
      retriedKey.current = null;
    },
    onError() {
      // Once for each failure, because a missing file fails at every URL.
      if (retriedKey.current === storedKey) return;
      retriedKey.current = storedKey;
      refetchSource();
    },
  };
}
