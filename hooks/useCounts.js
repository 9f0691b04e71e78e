import { useAdapters } from "../context/AdaptersContext";
import { useFetched } from "./useLookup";

/** How many documents each named source holds. A new `revision` counts again. */
export default function useCounts(sources, revision) {
  const { backend } = useAdapters();
  const count = async ([name, source]) => [name, await backend.count(source)];
  return useFetched(
    revision && ["counts", JSON.stringify(sources), revision],
    async () =>
      Object.fromEntries(await Promise.all(Object.entries(sources).map(count))),
  ).data;
}
