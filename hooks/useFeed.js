import { useEffect, useMemo } from "react";
import { FEED_SORTS, matches, NO_CRITERIA } from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import { FEED_PAGE, buildFeedQuery } from "../services/FeedService";
import { DEAL_CACHE_PREFIX } from "./useDeal";
import usePaged from "./usePaged";
import useRemembered from "./useRemembered";

const MIN_SCROLLABLE_DEALS = 6;
const FEED_CACHE_KEY = "feed";

export const useFeedCriteria = () =>
  useRemembered("feed-criteria", NO_CRITERIA);

export const useFeedSort = () => useRemembered("feed-sort", "newest");

/** Removes every cached deal, for a buyer who has no access to them. */
export function useClearDealCache() {
  const { storage } = useSession();
  useEffect(() => {
    storage.clearCache(FEED_CACHE_KEY);
    storage.clearCache(DEAL_CACHE_PREFIX);
  }, [storage]);
}

/** Live deals that match. The server narrows to a box and the device trims that to the circle. */
export default function useFeed(criteria, sort) {
  const queryResult = usePaged(buildFeedQuery(criteria, sort), {
    firstPage: FEED_PAGE,
    cacheKey: FEED_CACHE_KEY,
  });
  const deals = useMemo(() => {
    // The cached page may come from other filters, so it is matched and sorted here too.
    const { field, direction } = FEED_SORTS[sort];
    const sign = direction === "asc" ? 1 : -1;
    return (queryResult.data ?? [])
      .filter((deal) => matches(criteria, deal))
      .sort((a, b) => sign * (a[field] - b[field]));
  }, [queryResult.data, criteria, sort]);

  // A list fires onEndReached again only after it grows, so a page that lies
  // wholly outside the circle has to request the next one itself.
  const { hasMore, loadMore } = queryResult;
  const needsNextPage =
    hasMore &&
    (deals.length < MIN_SCROLLABLE_DEALS ||
      !queryResult.data
        .slice(queryResult.limit / 2)
        .some((deal) => matches(criteria, deal)));
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  // Only the server can say that nothing matches.
  const isUndecided =
    queryResult.status === "ready" &&
    !queryResult.confirmed &&
    deals.length === 0;
  return {
    ...queryResult,
    deals,
    status: isUndecided ? "loading" : queryResult.status,
  };
}
