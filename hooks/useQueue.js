import { useSession } from "../context/SessionContext";
import {
  buildLatestTransitionQuery,
  buildQueueQuery,
  buildUnansweredQuery,
} from "../services/ReviewService";
import useCounts from "./useCounts";
import usePaged from "./usePaged";
import useSubscription from "./useSubscription";
import useToday from "./useToday";

/** `filter` names one of the queue's filters, or is "unanswered" for deals of any status. */
export function useQueue(filter) {
  const { uid } = useSession();
  const today = useToday();
  const query =
    filter === "unanswered"
      ? buildUnansweredQuery()
      : buildQueueQuery(filter, { uid, today });
  return usePaged(query, { cacheKey: `queue/${filter}` });
}

/** The number of unanswered questions, up to `limit`. */
export const useUnansweredCount = (limit) =>
  useSubscription({ ...buildUnansweredQuery(), limit }).data?.length ?? 0;

export const useQueueHead = (limit) =>
  useSubscription({ ...buildQueueQuery("all"), limit });

/** Counts again whenever any deal changes. Undefined until counted. */
export function useQueueCounts(now) {
  const latestRows = useSubscription(buildLatestTransitionQuery()).data;
  return useCounts(
    {
      all: buildQueueQuery("all"),
      overdue: buildQueueQuery("overdue", { now }),
      resubmitted: buildQueueQuery("resubmitted"),
    },
    latestRows && String(latestRows[0]?.movedAt),
  );
}
