import { useState } from "react";
import { roundOf } from "@gablemark/domain";
import useDealHistory from "./useDealHistory";
import { useReview } from "./useReview";
import useReviewPolicy from "./useReviewPolicy";

/**
 * @typedef {object} ReviewCase
 * @property {import("../functions/domain/typedefs.js").StoredDeal} deal
 * @property {import("../functions/domain/typedefs.js").ReviewRow} review
 * @property {import("../functions/domain/typedefs.js").DealEvent[]} events Newest first.
 * @property {object} reviewPolicy
 * @property {number} round The round on screen, which can be older than `deal.round`.
 * @property {import("../functions/domain/typedefs.js").DealEvent} submission That round's submission.
 * @property {boolean} isOpen True while that round can be decided.
 * @property {() => void} showLatestRound
 */

/**
 * Loads one round as a ReviewCase. Without a `requestedRound` it is the round that was
 * current on opening, and it stays that round whatever arrives.
 */
export default function useReviewCase(dealId, requestedRound) {
  const queryResult = useDealHistory(dealId, {
    review: useReview(dealId),
    reviewPolicy: useReviewPolicy(),
  });
  const [pinnedRound, setPinnedRound] = useState(
    requestedRound && Number(requestedRound),
  );
  if (!queryResult.data) return queryResult;

  const { deal, review, events, reviewPolicy } = queryResult.data;
  if (!pinnedRound && queryResult.confirmed) setPinnedRound(deal.round);
  const round = pinnedRound ?? deal.round;
  const { submission } = roundOf(events, round);
  if (!submission)
    return {
      ...queryResult,
      status: round <= deal.round ? "loading" : "denied",
    };

  const data = {
    deal,
    review,
    events,
    reviewPolicy,
    round,
    submission,
    isOpen: deal.status === "submitted" && deal.round === round,
    showLatestRound: () => setPinnedRound(deal.round),
  };
  return { ...queryResult, data };
}
