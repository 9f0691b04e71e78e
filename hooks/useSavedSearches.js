import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import {
  buildSavedSearchesQuery,
  deleteSavedSearch,
} from "../services/FeedService";
import { removeStoredRequest } from "../services/RequestService";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";
import useTask from "./useTask";

export const useSavedSearches = () =>
  useSubscription(buildSavedSearchesQuery(useSession().uid), {
    cacheKey: "searches",
  });

export const useSaveSearch = () => useServerAction("searches.save");

export function useDeleteSearch() {
  const { backend } = useAdapters();
  const { storage } = useSession();
  return useTask(async (searchId) => {
    await removeStoredRequest(storage, "searches.save");
    await deleteSavedSearch(backend, searchId);
  }, "deleteSavedSearch");
}
