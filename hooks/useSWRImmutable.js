import useSWR from "swr";

/**
 * `useSWR` without automatic revalidation. On phones Metro resolves "swr/immutable" to a
 * second copy of SWR, which ignores SWRConfig and so shares one cache among all sign-ins.
 */
export default function useSWRImmutable(key, fetcher, options) {
  return useSWR(key, fetcher, {
    ...options,
    revalidateIfStale: false,
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
  });
}
