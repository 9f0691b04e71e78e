import useLookup from "./useLookup";

/** Duplicates, nearby deals and the wholesaler's record for a round. Without `shouldRefresh`, an earlier result is reused. */
export default function useReviewEvidence(
  { deal, round },
  { shouldRefresh = false } = {},
) {
  return useLookup("reviews.evidence", { dealId: deal.id }, round, {
    revalidateIfStale: shouldRefresh,
  });
}

/** `data.demand` holds the buyer counts on { arv, repairs, target }, unless there are too few searches to tell. */
export function useDemand(reviewCase, figures) {
  const { deal, round } = reviewCase;
  const evidenceResult = useReviewEvidence(reviewCase);
  const isDemandKnown = evidenceResult.data?.isDemandKnown;
  const demandResult = useLookup(
    "reviews.demand",
    isDemandKnown ? { dealId: deal.id, ...figures } : null,
    round,
    { revalidateIfStale: false },
  );
  return isDemandKnown ? demandResult : evidenceResult;
}
