import {
  buildReviewContext,
  editAdviceItems,
  FIGURE_REASONS,
  figuresFormSchema,
  getItemTitle,
  listUnwaivedSuggestions,
  readAdviceForm,
  readLeniently,
} from "@gablemark/domain";
import usePropertyToday from "./usePropertyToday";
import useReviewDraft from "./useReviewDraft";
import useReviewEvidence from "./useReviewEvidence";
import { useValuation } from "./useValuation";

/**
 * The advice in a reviewer's draft. Each function reads the draft when it is called,
 * so the component doesn't render as the draft changes.
 * @param {import("./useReviewCase").ReviewCase} reviewCase
 */
export default function useReviewAdvice(reviewCase) {
  const { deal, events, round, submission, reviewPolicy } = reviewCase;
  const reviewDraft = useReviewDraft(reviewCase);
  const evidence = useReviewEvidence(reviewCase).data;
  const { estimate, valuation } = useValuation(reviewCase);
  const today = usePropertyToday(deal);

  function readState() {
    const values = reviewDraft.readValues();
    const context = buildReviewContext({
      deal: submission.content,
      reviewPolicy,
      today,
      figures: readLeniently(figuresFormSchema.shape, values.figures),
      report: values.report,
      earlierEvents: events.filter((event) => event.round < round),
      replies: submission.replies,
      estimate,
      valuation,
      isDuplicate: evidence?.duplicates.length > 0,
    });
    const figuresError =
      figuresFormSchema.safeParse(
        context.isReportComplete
          ? { ...values.figures, repairs: "" }
          : values.figures,
      ).error?.issues[0].message ?? null;
    return {
      values,
      context,
      figuresError,
      ...readAdviceForm(values.advice, context),
    };
  }

  const editItems = (editsByReason) =>
    reviewDraft.saveValues({
      advice: editAdviceItems(reviewDraft.readValues().advice, editsByReason),
    });

  const addItems = (reasons) =>
    editItems(
      Object.fromEntries(
        reasons.map((reason) => [reason, { isIncluded: true }]),
      ),
    );

  function addFigureItems() {
    const { values, context } = readState();
    const reasons = listUnwaivedSuggestions(values.advice, context);
    addItems(reasons.filter((reason) => FIGURE_REASONS.includes(reason)));
  }

  return {
    ...reviewDraft,
    readState,
    editItems,
    addItems,
    addFigureItems,
    getVerdicts: () => readState().verdicts,
    listOpenMustFixes: () =>
      readState()
        .unresolvedItems.filter(({ mustFix }) => mustFix)
        .map((item) =>
          item.state === "added"
            ? `${getItemTitle(item)} (added, not resolved)`
            : getItemTitle(item),
        ),
  };
}
