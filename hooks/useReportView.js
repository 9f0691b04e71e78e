import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import {
  buildReportViewQuery,
  recordReportView,
} from "../services/FeedService";
import { reportError } from "../utils/errors";
import { getDealCacheKey } from "./useDeal";
import useSubscription from "./useSubscription";

/** The buyer's latest opening of this deal's report. */
export const useReportView = (dealId) =>
  useSubscription(buildReportViewQuery(dealId, useSession().uid), {
    cacheKey: getDealCacheKey(dealId, "view"),
  });

/** Like useReportView, and records a view of the report in `reportResult` while the screen is focused. */
export function useRecordedReportView(dealId, reportResult) {
  const { backend } = useAdapters();
  const { uid: buyerId } = useSession();
  const viewResult = useReportView(dealId);
  // Waits for the view's first snapshot, since a late "document missing" could mask the write.
  const reportVersion =
    useIsFocused() &&
    viewResult.confirmed &&
    reportResult.confirmed &&
    reportResult.data?.version;

  useEffect(() => {
    if (!reportVersion) return;
    // Denied only if the report was replaced or the deal left the market, and the screen follows both.
    recordReportView(backend, { dealId, buyerId, reportVersion }).catch(
      (error) => reportError(error, "recordReportView"),
    );
  }, [backend, dealId, buyerId, reportVersion]);

  return viewResult;
}
