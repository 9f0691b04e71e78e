import { useEffect, useEffectEvent, useState } from "react";
import { fillDocumentDefaults } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import { describeError, reportError } from "../utils/errors";

const LOADING = { status: "loading", data: undefined, confirmed: false };
const MAX_CACHED_ROWS = 60;

/** An earlier release may have written the cached `data`. */
function fillCachedDefaults(query, data) {
  if (query.doc) return fillDocumentDefaults(query.doc.split("/").at(-2), data);
  const collectionId = query.collection.split("/").at(-1);
  return data.map((row) => fillDocumentDefaults(collectionId, row));
}

/**
 * Subscribes to `query`. With a `cacheKey`, the latest server result is stored on the
 * device and shown until the next one arrives.
 * @param {?import("../functions/domain/typedefs.js").Query} query Null until it is known.
 * @returns {import("../functions/domain/typedefs.js").QueryResult}
 */
export default function useSubscription(query, { cacheKey } = {}) {
  const { backend } = useAdapters();
  const { onNextHeartbeat } = useConnectivity();
  const { storage } = useSession();
  const [state, setState] = useState(LOADING);
  const [attempt, setAttempt] = useState(0);
  // A longer page of the same list keeps its rows on screen while it loads.
  const identity = JSON.stringify([{ ...query, limit: null }, attempt]);
  const limit = query?.limit;

  const subscribe = useEffectEvent(() => {
    if (!query) return undefined;
    let isSettled = false;
    let isDenied = false;
    let unsubscribe;
    const setResult = (result) =>
      setState({ ...LOADING, ...result, identity, limit });

    async function loadCache() {
      const data = await storage.readCache(cacheKey);
      if (data && !isSettled)
        setResult({ status: "ready", data: fillCachedDefaults(query, data) });
    }

    function handleSnapshot({ data, confirmed }) {
      const isCachedDocument = query.doc && data;
      const canShowUnconfirmed = !isDenied && (isSettled || isCachedDocument);
      if (!confirmed && !canShowUnconfirmed) return;
      isSettled = true;
      isDenied = false;
      setResult({ status: "ready", data, confirmed });
      if (cacheKey && confirmed)
        storage.writeCache(
          cacheKey,
          query.doc ? data : data.slice(0, MAX_CACHED_ROWS),
        );
    }

    function handleDenial() {
      // A denial ends a listener, and nothing announces that access is back, as when a deal goes live again.
      unsubscribe = onNextHeartbeat(startListener);
      if (isDenied) return;
      isDenied = true;
      if (cacheKey) storage.clearCache(cacheKey);
      setResult({ status: "denied" });
    }

    function handleError(error) {
      isSettled = true;
      if (error.code === "permission-denied") {
        handleDenial();
      } else {
        reportError(error, "subscribe");
        setResult({ status: "failed", error: describeError(error) });
      }
    }

    function startListener() {
      unsubscribe = backend.watch(query, handleSnapshot, handleError);
    }

    if (cacheKey && state.identity !== identity) loadCache();
    startListener();
    return () => {
      isSettled = true;
      unsubscribe();
    };
  });
  useEffect(() => subscribe(), [identity, limit]);

  return {
    ...(state.identity === identity ? state : LOADING),
    retry: () => setAttempt(attempt + 1),
  };
}
