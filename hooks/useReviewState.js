import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { useDebouncedCallback } from "use-debounce";
import { getPriceTarget, readAdviceForm } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import theme from "../styles/theme";
import useReviewAdvice from "./useReviewAdvice";
import { useDemand } from "./useReviewEvidence";

/**
 * @typedef {object} ReviewState A reviewer's draft and all that follows from it.
 * @property {{ figures: object, report: object, advice: object }} values The forms as typed.
 * @property {import("../functions/domain/advice/context.js").ReviewContext} context
 * @property {?string} figuresError Why a typed figure can't be read.
 * @property {Record<string, string>} verdicts For each earlier item, by reason.
 * @property {{ request: object, item: object, error: ?string }[]} drafts The items in the advice.
 * @property {import("../functions/domain/typedefs.js").QueryResult} demandResult
 * @property {ReturnType<typeof useReviewAdvice>} editor Changes the draft.
 * @property {() => void} refresh Shows a change now.
 */

/**
 * Renders again when changes to the draft pause, so that a keystroke renders only its
 * own field. A tap calls `refresh`.
 * @returns {ReviewState}
 */
export default function useReviewState(reviewCase) {
  const { store } = useDraftStores().drafts;
  const editor = useReviewAdvice(reviewCase);
  const isFocused = useIsFocused();
  const [, forceRender] = useReducer((count) => count + 1, 0);
  const scheduleRender = useDebouncedCallback(forceRender, theme.motion.slow);
  useEffect(
    () => (isFocused ? store.subscribe(scheduleRender) : undefined),
    [isFocused, store, scheduleRender],
  );

  const { values, context, drafts, figuresError } = editor.readState();
  const demandResult = useDemand(reviewCase, {
    arv: context.pricing.arv,
    repairs: context.pricing.repairs,
    target: getPriceTarget(
      drafts.map(({ request }) => request),
      context,
    ),
  });
  const contextWithDemand = {
    ...context,
    demand: demandResult.data?.demand ?? null,
  };
  return {
    values,
    context: contextWithDemand,
    figuresError,
    ...readAdviceForm(values.advice, contextWithDemand),
    demandResult,
    editor,
    refresh: scheduleRender.flush,
  };
}
