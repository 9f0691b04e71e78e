import { buildNotesQuery, buildReviewQuery } from "../services/ReviewService";
import { getDealCacheKey } from "./useDeal";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

export const useReview = (dealId) =>
  useSubscription(buildReviewQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "review"),
  });

export const useReviewNotes = (dealId) =>
  useSubscription(buildNotesQuery(dealId));

export const useAddReviewNote = () => useServerAction("reviews.addNote");
