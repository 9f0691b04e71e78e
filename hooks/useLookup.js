import useSWR from "swr";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";

/** A one-time read from the server, in the shape of a listener. It runs again when `key` changes or the signal returns. */
export function useFetched(key, fetcher, options) {
  const { isOnline } = useConnectivity();
  const { data, error, isLoading, mutate } = useSWR(
    isOnline ? key : null,
    fetcher,
    { keepPreviousData: true, ...options },
  );
  const unanswered = error && !isLoading ? "failed" : "loading";
  return {
    status: data === undefined || error ? unanswered : "ready",
    data,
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
