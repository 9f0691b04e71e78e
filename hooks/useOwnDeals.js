import { useSession } from "../context/SessionContext";
import {
  buildDealsToFixQuery,
  buildOwnDealsByStatusQuery,
  buildOwnDealsQuery,
} from "../services/DealService";
import useCounts from "./useCounts";
import usePaged from "./usePaged";

export const useOwnDeals = () =>
  usePaged(buildOwnDealsQuery(useSession().uid), { cacheKey: "my-deals" });

export const useDealsToFix = () =>
  usePaged(buildDealsToFixQuery(useSession().uid), {
    cacheKey: "deals-to-fix",
  });

/** Counts again when `revision` changes. */
export function useOwnDealCounts(revision) {
  const { uid } = useSession();
  return useCounts(
    {
      toFix: buildDealsToFixQuery(uid),
      submitted: buildOwnDealsByStatusQuery(uid, "submitted"),
      live: buildOwnDealsByStatusQuery(uid, "live"),
      sold: buildOwnDealsByStatusQuery(uid, "sold"),
    },
    revision,
  );
}
