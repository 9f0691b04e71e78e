import { useEffect, useMemo } from "react";
import { FEED_SORTS, matches, NO_CRITERIA } from "@gablemark/domain";
import { FEED_PAGE, feedSource } from "../services/FeedService";
import usePaged from "./usePaged";
import useRemembered from "./useRemembered";

const MIN_SCROLLABLE_DEALS = 6;

export const useFeedCriteria = () =>
  useRemembered("feed-criteria", NO_CRITERIA);

/** Live deals that match. The server narrows to a box and the device trims that to the circle. */
export default function useFeed(criteria, sort) {
  const live = usePaged(feedSource(criteria, sort), {
    firstPage: FEED_PAGE,
    copy: "feed",
  });
  const deals = useMemo(() => {
    // The stored copy may come from other filters, so it is matched and sorted here too.
    const { field, direction } = FEED_SORTS[sort];
    const sign = direction === "asc" ? 1 : -1;
    return (live.data ?? [])
      .filter((deal) => matches(criteria, deal))
      .sort((a, b) => sign * (a[field] - b[field]));
  }, [live.data, criteria, sort]);

  // A list fires onEndReached again only after it grows, so a page that lies
  // wholly outside the circle has to request the next one itself.
  const { hasMore, loadMore } = live;
  const needsNextPage =
    hasMore &&
    (deals.length < MIN_SCROLLABLE_DEALS ||
      !live.data.slice(live.limit / 2).some((deal) => matches(criteria, deal)));
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  // Only the server can say that nothing matches.
  const isUndecided =
    live.status === "ready" && !live.confirmed && deals.length === 0;
  return { ...live, deals, status: isUndecided ? "loading" : live.status };
}
