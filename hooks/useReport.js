import { buildReportQuery } from "../services/FeedService";
import { getDealCacheKey } from "./useDeal";
import useDraftAction from "./useDraftAction";
import useSubscription from "./useSubscription";

export const useReport = (dealId) =>
  useSubscription(buildReportQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "report"),
  });

/** Skips the device's cache, so that a correction never starts from an outdated version. */
export const useCurrentReport = (dealId) =>
  useSubscription(buildReportQuery(dealId));

export const useCorrectReport = (dealId) =>
  useDraftAction("reviews.correctReport", dealId);
