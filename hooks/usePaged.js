import { useState } from "react";
import useLive from "./useLive";

const FIRST_PAGE = 20;

/** A live list that pages by doubling its limit: one snapshot has no gaps or repeats, and reads stay linear. */
export default function usePaged(
  source,
  { firstPage = FIRST_PAGE, copy } = {},
) {
  const identity = JSON.stringify(source);
  const [grown, setGrown] = useState(null);
  const limit = grown?.identity === identity ? grown.limit : firstPage;
  const live = useLive(source && { ...source, limit }, { copy });
  const hasMore = live.confirmed && live.data.length >= live.limit;
  return {
    ...live,
    hasMore,
    loadMore: () => hasMore && setGrown({ identity, limit: live.limit * 2 }),
  };
}
