import {
  figuresFormSchema,
  judgingContext,
  readLeniently,
  readReportForm,
} from "@gablemark/domain";
import useReviewEvidence from "./useReviewEvidence";
import useToday from "./useToday";

/**
 * Returns a function from a review draft's values to the context that prices, flags and advice use.
 * @param {import("./useReviewCase").ReviewCase} reviewCase
 */
export default function useReviewPricing(reviewCase) {
  const today = useToday();
  const evidence = useReviewEvidence(reviewCase).data;
  return ({ figures, report }) =>
    judgingContext({
      deal: reviewCase.submission.content,
      standard: reviewCase.reviewPolicy,
      today,
      figures: readLeniently(figuresFormSchema.shape, figures),
      reportItems: readReportForm(report).report.items,
      appetite: evidence?.appetite,
      isDuplicate: evidence?.duplicates.length > 0,
    });
}
