import { summarizeStats } from "@gablemark/domain";
import { talliesSource } from "../services/ReviewService";
import useLive from "./useLive";
import useNow from "./useNow";

/** `data.stats` is null when nothing was decided in the last 30 days. */
export default function useReviewStats() {
  const live = useLive(talliesSource(useNow()));
  return { ...live, data: live.data && { stats: summarizeStats(live.data) } };
}
