import { useMemo } from "react";
import { useStore } from "zustand";
import {
  applyCompSelection,
  buildSubject,
  DEFAULT_COMP_SELECTION,
  getReviewPartName,
} from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import { buildValuationQuery } from "../services/ValuationService";
import { getDealCacheKey } from "./useDeal";
import useLookup from "./useLookup";
import useSubscription from "./useSubscription";

/**
 * The reviewer's CompSelection, which starts from the previous decision's and is saved in their draft.
 * @param {import("./useReviewCase").ReviewCase} reviewCase
 */
export function useCompSelection({ deal, review, round, submission }) {
  const { drafts } = useDraftStores();
  const draft = { id: deal.id, round };
  const partName = getReviewPartName("compSelection", round);

  function readSelection() {
    const selection =
      drafts.getParts(draft)[partName] ??
      review.carriedCompSelection ??
      DEFAULT_COMP_SELECTION;
    // The wholesaler may have placed the pin since a reviewer did.
    return submission.content.pinPlaced
      ? { ...selection, pin: null }
      : selection;
  }

  // Selected as JSON, so that edits to the draft's other parts cause no render.
  const json = useStore(drafts.store, () => JSON.stringify(readSelection()));
  return {
    selection: useMemo(() => JSON.parse(json), [json]),
    updateSelection: (changes) =>
      drafts.save(
        draft,
        { [partName]: { ...readSelection(), ...changes } },
        { [partName]: readSelection() },
      ),
  };
}

/**
 * A round's estimate, and the valuation that the reviewer's selection gives. Both are
 * null while loading and with too few sales. `queryResult` holds the RoundEstimate.
 * @param {import("./useReviewCase").ReviewCase} reviewCase
 */
export function useValuation(reviewCase, { shouldRefresh = false } = {}) {
  const { deal, submission } = reviewCase;
  const { selection } = useCompSelection(reviewCase);
  const lookup = useLookup(
    "reviews.estimate",
    { dealId: deal.id, version: submission.version, pin: selection.pin },
    null,
    { revalidateIfStale: shouldRefresh },
  );
  // A lookup keeps its last result, which is right while offline and wrong after the pin moves.
  const subject = buildSubject(submission.content, selection.pin);
  const isCurrent = Object.entries(subject).every(
    ([name, value]) => lookup.data?.subject[name] === value,
  );
  const roundEstimate = isCurrent ? lookup.data : undefined;
  const pendingStatus = lookup.status === "failed" ? "failed" : "loading";
  const queryResult = {
    ...lookup,
    data: roundEstimate,
    status: isCurrent ? "ready" : pendingStatus,
  };
  const valuation = useMemo(
    () => (roundEstimate ? applyCompSelection(roundEstimate, selection) : null),
    [roundEstimate, selection],
  );
  return { estimate: roundEstimate?.estimate ?? null, valuation, queryResult };
}

/** The comps that were frozen when the deal was accepted. */
export const usePublishedValuation = (dealId) =>
  useSubscription(buildValuationQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "valuation"),
  });
