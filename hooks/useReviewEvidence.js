import useLookup from "./useLookup";

/** Demand, duplicates and nearby deals for a round. Without `shouldRefresh`, an earlier result is reused. */
export default function useReviewEvidence(
  { deal, round },
  { shouldRefresh = false } = {},
) {
  return useLookup("reviews.evidence", { dealId: deal.id }, round, {
    revalidateIfStale: shouldRefresh,
  });
}
