import { useEffect, useEffectEvent, useState } from "react";
import { fillDocumentDefaults } from "@gablemark/domain";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import { reportError } from "../utils/errors";
import { DEAL_CACHE_PREFIX, getDealCacheKey } from "./useDeal";

const FEED_CACHE_KEY = "feed";
const MAX_STORED_CARDS = 100;

const isDealCacheKey = (key) => key === getDealCacheKey(key.split("/")[1]);

/** One deal for each id: the highest version, in the position of its first occurrence. */
export function removeDuplicateDeals(deals) {
  const dealsById = new Map();
  for (const deal of deals) {
    const other = dealsById.get(deal.id);
    if (!other || deal.version > other.version) dealsById.set(deal.id, deal);
  }
  return [...dealsById.values()];
}

const fillDefaults = (deals) =>
  (deals ?? [])
    .filter(Boolean)
    .map((deal) => fillDocumentDefaults("deals", deal));

/** Adds `page` to the stored cards, and removes each stored deal that passes `isMissing`. Resolves to every stored live deal. */
async function updateStoredDeals(storage, page, isMissing) {
  let cards = fillDefaults(await storage.readCache(FEED_CACHE_KEY));
  let openedDeals = fillDefaults(await storage.readCacheValues(isDealCacheKey));
  if (page) {
    for (const { id } of openedDeals.filter(isMissing))
      storage.clearCache(getDealCacheKey(id));
    openedDeals = openedDeals.filter((deal) => !isMissing(deal));
    cards = removeDuplicateDeals([
      ...page,
      ...cards.filter((deal) => !isMissing(deal)),
    ]).slice(0, MAX_STORED_CARDS);
    storage.writeCache(FEED_CACHE_KEY, cards);
  }
  return removeDuplicateDeals([...cards, ...openedDeals]).filter(
    ({ status }) => status === "live",
  );
}

/**
 * Every live deal stored on the device: recent feed cards, and deals that were opened.
 * `page` is the feed's latest answer from the server, or null. `isMissing(deal)` tells
 * that `page` would hold a stored deal if it were unchanged, and doesn't.
 */
export default function useStoredDeals(page, isMissing) {
  const { storage } = useSession();
  const { isOnline } = useConnectivity();
  const [deals, setDeals] = useState([]);

  const update = useEffectEvent(() =>
    updateStoredDeals(storage, page, isMissing),
  );
  useEffect(() => {
    update()
      .then(setDeals)
      .catch((error) => reportError(error, "updateStoredDeals"));
  }, [page, isOnline]);

  return deals;
}

/** Removes every stored deal, for a buyer who has no access to them. */
export function useClearDealCache() {
  const { storage } = useSession();
  useEffect(() => {
    storage.clearCache(FEED_CACHE_KEY);
    storage.clearCache(DEAL_CACHE_PREFIX);
  }, [storage]);
}
