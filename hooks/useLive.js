import { useEffect, useEffectEvent, useState } from "react";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";

const LOADING = { status: "loading", data: undefined, confirmed: false };
const MOST_ROWS_COPIED = 60;

/**
 * Listens to a source (null for none yet). `status` is loading, ready, denied or
 * failed; `confirmed` says the data is the server's. With a `copy` name, the last
 * answer is kept on the device and shown until the next one arrives.
 */
export default function useLive(source, { copy } = {}) {
  const { backend } = useAdapters();
  const { storage } = useSession();
  const [state, setState] = useState(LOADING);
  const [attempt, setAttempt] = useState(0);
  // A longer page of the same list keeps its rows on screen while it loads.
  const identity = JSON.stringify([{ ...source, limit: null }, attempt]);
  const limit = source?.limit;

  const listen = useEffectEvent(() => {
    if (!source) return undefined;
    let settled = false;
    const show = (next) => setState({ ...LOADING, ...next, identity, limit });

    if (copy && state.identity !== identity) {
      storage
        .readCopy(copy)
        .then((data) => data && !settled && show({ status: "ready", data }));
    }
    const stop = backend.watch(
      source,
      ({ data, confirmed }) => {
        const isCachedDocument = source.doc && data;
        if (!confirmed && !settled && !isCachedDocument) return;
        settled = true;
        show({ status: "ready", data, confirmed });
        if (copy && confirmed)
          storage.keepCopy(
            copy,
            source.doc ? data : data.slice(0, MOST_ROWS_COPIED),
          );
      },
      (error) => {
        settled = true;
        const denied = error.code === "permission-denied";
        if (denied && copy) storage.dropCopies(copy);
        show({ status: denied ? "denied" : "failed" });
      },
    );
    return () => {
      settled = true;
      stop();
    };
  });
  useEffect(() => listen(), [identity, limit]);

  return {
    ...(state.identity === identity ? state : LOADING),
    retry: () => setAttempt(attempt + 1),
  };
}

/** For `together`: a document that may well not exist. */
export const optional = (live) => ({ ...live, data: live.data ?? undefined });

/** Several listeners as one: ready when they all are, and null when a document is missing. */
export function together(parts) {
  const lives = Object.values(parts);
  const status =
    ["denied", "failed", "loading"].find((worst) =>
      lives.some((live) => live.status === worst),
    ) ?? "ready";
  const merged = lives.some(({ data }) => data === null)
    ? null
    : Object.fromEntries(
        Object.entries(parts).map(([name, { data }]) => [name, data]),
      );
  return {
    status,
    data: status === "ready" ? merged : undefined,
    retry: () =>
      lives.forEach((live) => live.status !== "ready" && live.retry()),
  };
}
