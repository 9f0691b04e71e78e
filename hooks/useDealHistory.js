import { buildTimelineQuery } from "../services/DealService";
import { combineQueryResults } from "../utils/queryResults";
import { getDealCacheKey, useDeal } from "./useDeal";
import { useDraftLoading } from "./useDraft";
import useSubscription from "./useSubscription";

/** A deal with its timeline, newest event first, once the user's draft of it is known too. */
export default function useDealHistory(dealId, otherResults) {
  const deal = useDeal(dealId);
  const events = useSubscription(buildTimelineQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "timeline"),
  });
  return {
    ...combineQueryResults({
      deal,
      events,
      draftKnown: useDraftLoading(dealId),
      ...otherResults,
    }),
    confirmed: deal.confirmed,
  };
}
