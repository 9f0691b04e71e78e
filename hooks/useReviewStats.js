import { summarizeStats } from "@gablemark/domain";
import { buildReviewCountersQuery } from "../services/ReviewService";
import useSubscription from "./useSubscription";
import useNow from "./useNow";

/** `data.stats` is null when nothing was decided in the last 30 days. */
export default function useReviewStats() {
  const queryResult = useSubscription(buildReviewCountersQuery(useNow()));
  return {
    ...queryResult,
    data: queryResult.data && { stats: summarizeStats(queryResult.data) },
  };
}
