import { useAdapters } from "../context/AdaptersContext";
import useLookup from "./useLookup";
import useTask from "./useTask";

const MAX_PLACE_QUERY_LENGTH = 300;

const buildSearchInput = (text) => ({
  text: text.trim().slice(-MAX_PLACE_QUERY_LENGTH),
});

/** `text` is null for no search. Results never outlive the text that they match. */
export const usePlaceSearch = (text, { shouldRetryOnError = false } = {}) =>
  useLookup("places.search", text && buildSearchInput(text), undefined, {
    keepPreviousData: false,
    shouldRetryOnError,
  });

/** A task whose `run(text)` searches once, for text that was submitted without choosing a suggestion. */
export function usePlaceSearchTask() {
  const { backend } = useAdapters();
  return useTask(
    (text) => backend.call("places.search", buildSearchInput(text)),
    "places.search",
  );
}
