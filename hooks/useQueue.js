import { useSession } from "../context/SessionContext";
import {
  buildLatestTransitionQuery,
  buildQueueQuery,
} from "../services/ReviewService";
import useCounts from "./useCounts";
import usePaged from "./usePaged";
import useSubscription from "./useSubscription";

export function useQueue(filter) {
  const { uid } = useSession();
  return usePaged(buildQueueQuery(filter, { uid }), {
    cacheKey: `queue/${filter}`,
  });
}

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
