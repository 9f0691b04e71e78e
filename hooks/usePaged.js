import { useState } from "react";
import useLive from "./useLive";

const FIRST_PAGE = 20;

/** A live list that pages by doubling its limit: one snapshot has no gaps or repeats, and reads stay linear. */
export default function usePaged(
  source,
  { firstPage = FIRST_PAGE, copy } = {},
) {
  const queryKey = JSON.stringify(source);
  const [paging, setPaging] = useState({ queryKey, limit: firstPage });
  if (paging.queryKey !== queryKey) setPaging({ queryKey, limit: firstPage });
  const live = useLive(source && { ...source, limit: paging.limit }, { copy });
  const hasMore = live.confirmed && live.data.length >= live.limit;

  function loadMore() {
    const isPageLoading = paging.limit !== live.limit;
    if (hasMore && !isPageLoading)
      setPaging({ queryKey, limit: paging.limit * 2 });
  }

  return { ...live, hasMore, loadMore };
}
