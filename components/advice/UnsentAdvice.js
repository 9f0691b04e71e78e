import { composeAdvice } from "@gablemark/domain";
import useReviewState from "../../hooks/useReviewState";
import AdviceRecord from "./AdviceRecord";

/** The advice that this reviewer drafted for a round and never sent. Shows nothing if there is none. */
function UnsentAdvice({ reviewCase }) {
  const { values, context, drafts, verdicts } = useReviewState(reviewCase);
  const { items, text, praise } = values.advice;
  if (!text && !praise && !drafts.some(({ item }) => items[item.reason]))
    return null;
  const requests = drafts.map(({ request }) => request);
  const { advice } = composeAdvice(
    { advice: { ...values.advice, items: requests }, verdicts },
    context,
  );
  return <AdviceRecord advice={advice} />;
}

export default UnsentAdvice;
