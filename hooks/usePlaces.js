import useLookup from "./useLookup";

/** Keeps the previous results while the next ones load. `text` is null for no search. */
export const usePlaceSearch = (text) =>
  useLookup("places.search", text && { text });

/** Retries by itself, since the pin depends on it. `zip` is null for no search. */
export const useZipSearch = (zip) =>
  useLookup("places.search", zip && { text: zip }, undefined, {
    keepPreviousData: false,
    shouldRetryOnError: true,
  });
