import { useSession } from "../context/SessionContext";
import { buildDealQuery } from "../services/DealService";
import useSubscription from "./useSubscription";

export const DEAL_CACHE_PREFIX = "deal/";

/** The deal's own key is a prefix of its other resources' keys, so losing access to it clears them all. */
export const getDealCacheKey = (dealId, resource = "") =>
  `${DEAL_CACHE_PREFIX}${dealId}/${resource}`;

export const useDeal = (dealId) =>
  useSubscription(buildDealQuery(dealId), {
    cacheKey: getDealCacheKey(dealId),
  });

/** Returns a function that caches a list's row for useDeal, so that it opens offline. */
export function useDealCacheWriter() {
  const { storage } = useSession();
  return (deal) => storage.writeCache(getDealCacheKey(deal.id), deal);
}
