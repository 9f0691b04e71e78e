import { dealSource, timelineSource } from "../services/DealService";
import { useDraftLoading } from "./useDraft";
import useLive, { together } from "./useLive";

/** A deal with its timeline, newest event first, once the user's draft of it is known too. */
export default function useDealHistory(dealId, more) {
  const deal = useLive(dealSource(dealId), { copy: `deal/${dealId}/` });
  const events = useLive(timelineSource(dealId), {
    copy: `deal/${dealId}/timeline`,
  });
  return {
    ...together({ deal, events, draftKnown: useDraftLoading(dealId), ...more }),
    confirmed: deal.confirmed,
  };
}
