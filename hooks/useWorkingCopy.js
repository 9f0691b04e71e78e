import { dealToForm, reviewFixes } from "@gablemark/domain";
import { useWork } from "../context/WorkContext";
import { useDraftValues } from "./useDraft";

/** A rejected deal as the wholesaler has edited it so far, checked against the advice. */
export default function useWorkingCopy(dealId, rejected) {
  const { drafts } = useWork();
  const { submission, rejection } = rejected;
  const draft = { id: dealId, round: rejection.round };
  const values = useDraftValues(draft).deal ?? dealToForm(submission.content);
  return {
    ...reviewFixes(rejected, values),
    draft,
    values,
    advice: rejection.advice,
    edit: (fields) => drafts.save(draft, { deal: { ...values, ...fields } }),
  };
}
