import { useState } from "react";
import useSubscription from "./useSubscription";

const FIRST_PAGE = 20;

/** A subscription that pages by doubling its limit: one snapshot has no gaps or repeats, and reads stay linear. */
export default function usePaged(
  query,
  { firstPage = FIRST_PAGE, cacheKey } = {},
) {
  const queryKey = JSON.stringify(query);
  const [paging, setPaging] = useState({ queryKey, limit: firstPage });
  if (paging.queryKey !== queryKey) setPaging({ queryKey, limit: firstPage });
  const queryResult = useSubscription(
    query && { ...query, limit: paging.limit },
    { cacheKey },
  );
  const hasMore =
    queryResult.confirmed && queryResult.data.length >= queryResult.limit;

  function loadMore() {
    const isPageLoading = paging.limit !== queryResult.limit;
    if (hasMore && !isPageLoading)
      setPaging({ queryKey, limit: paging.limit * 2 });
  }

  return { ...queryResult, hasMore, loadMore };
}
