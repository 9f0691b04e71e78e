import { useEffect, useMemo, useState } from "react";
import {
  compareDeals,
  isInBox,
  matches,
  NO_CRITERIA,
  WHOLE_WORLD,
} from "@gablemark/domain";
import { useConnectivity } from "../context/ConnectivityContext";
import { buildFeedQuery, FEED_PAGE } from "../services/FeedService";
import usePaged from "./usePaged";
import useRemembered from "./useRemembered";
import useStoredDeals, { removeDuplicateDeals } from "./useStoredDeals";

const MIN_SCROLLABLE_DEALS = 6;

/** The limit doubles, so reaching this one unasked has cost 30 + 60 + 120 reads. */
const MAX_AUTOMATIC_LIMIT = 120;

export const useFeedCriteria = () =>
  useRemembered("feed-criteria", NO_CRITERIA);

export const useFeedSort = () => useRemembered("feed-sort", "newest");

/**
 * A list fires onEndReached again only after it grows, so a page with too few matches
 * requests the next one itself. From MAX_AUTOMATIC_LIMIT on, the user has to ask.
 */
function useLookAhead({ data, limit, hasMore, loadMore }, criteria) {
  const [extendedPage, setExtendedPage] = useState(null);
  const isMatch = (deal) => matches(criteria, deal);
  const needsNextPage =
    hasMore &&
    (data.filter(isMatch).length < MIN_SCROLLABLE_DEALS ||
      !data.slice(limit / 2).some(isMatch));
  const shouldLoadMore = needsNextPage && limit < MAX_AUTOMATIC_LIMIT;

  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [shouldLoadMore, loadMore]);

  return {
    canLookFurther: needsNextPage && !shouldLoadMore && extendedPage !== data,
    lookFurther() {
      setExtendedPage(data);
      loadMore();
    },
  };
}

/**
 * The paged query result for the live `deals` that match. The server narrows to a box and the
 * device trims that to the circle. `bounds` narrows the box further; null waits for it.
 * While `canLookFurther`, `hasMore` is false and only `lookFurther` reads on.
 */
export default function useFeed(
  criteria,
  sort,
  { bounds = WHOLE_WORLD, firstPage = FEED_PAGE } = {},
) {
  const { isOnline } = useConnectivity();
  const queryResult = usePaged(
    bounds && buildFeedQuery(criteria, sort, bounds),
    { firstPage },
  );
  const { status, data: page, confirmed, hasMore } = queryResult;
  const { canLookFurther, lookFurther } = useLookAhead(queryResult, criteria);

  const isMissing = (deal) =>
    deal.status === "live" &&
    matches(criteria, deal) &&
    isInBox(bounds, deal) &&
    (!hasMore || compareDeals(sort, deal, page.at(-1)) < 0) &&
    !page.some(({ id }) => id === deal.id);
  const storedDeals = useStoredDeals(confirmed ? page : null, isMissing);
  const showsStoredDeals = status === "loading" || !isOnline;

  const deals = useMemo(
    () =>
      removeDuplicateDeals([
        ...(page ?? []),
        ...(showsStoredDeals ? storedDeals : []),
      ])
        .filter((deal) => matches(criteria, deal))
        .sort((first, second) => compareDeals(sort, first, second)),
    [page, storedDeals, showsStoredDeals, criteria, sort],
  );

  function getStatus() {
    if (status === "failed" || status === "denied") return status;
    // Only the server can say that nothing matches.
    return confirmed || deals.length > 0 ? "ready" : "loading";
  }

  return {
    ...queryResult,
    status: getStatus(),
    deals,
    hasMore: hasMore && !canLookFurther,
    canLookFurther,
    lookFurther,
  };
}
