import { buildReportQuery } from "../services/FeedService";
import { buildEarlierReportsQuery } from "../services/ReviewService";
import { combineQueryResults } from "../utils/queryResults";
import { getDealCacheKey } from "./useDeal";
import useSubscription from "./useSubscription";

export const useReport = (dealId) =>
  useSubscription(buildReportQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "report"),
  });

/** Skips the device's cache, so that a correction never starts from an outdated version. */
export const useCurrentReport = (dealId) =>
  useSubscription(dealId && buildReportQuery(dealId));

/** Every version of a report, the current one first. For reviewers. */
export function useReportVersions(dealId) {
  const queryResult = combineQueryResults({
    current: useReport(dealId),
    earlier: useSubscription(buildEarlierReportsQuery(dealId), {
      cacheKey: getDealCacheKey(dealId, "earlierReports"),
    }),
  });
  if (!queryResult.data) return queryResult;
  const { current, earlier } = queryResult.data;
  // The two listeners hear of a correction one after the other.
  const replaced = earlier.filter(({ version }) => version < current.version);
  return { ...queryResult, data: [current, ...replaced] };
}
