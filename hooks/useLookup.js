import useSWR from "swr";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { describeError, reportError } from "../utils/errors";

/** A one-time read as a QueryResult. It runs again when `key` changes or the connection returns. */
export function useFetched(key, fetcher, options) {
  const { isOnline } = useConnectivity();
  const { data, error, isLoading, mutate } = useSWR(
    isOnline ? key : null,
    fetcher,
    {
      keepPreviousData: true,
      onError: (error) => reportError(error, "fetch"),
      ...options,
    },
  );
  const pendingStatus = error && !isLoading ? "failed" : "loading";
  return {
    status: data === undefined || error ? pendingStatus : "ready",
    data,
    error: error && describeError(error),
    isLoading,
    retry: () => mutate(),
  };
}

/** A read-only server action. `input` is null until it can be asked; a new `revision` asks again. */
export default function useLookup(name, input, revision, options) {
  const { backend } = useAdapters();
  return useFetched(
    input && [name, input, revision],
    () => backend.call(name, input),
    options,
  );
}
