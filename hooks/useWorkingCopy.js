import {
  checkWorkingCopy,
  dealToForm,
  resolveOutlook,
} from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import { useDraftValues } from "./useDraft";
import useToday from "./useToday";

/** Returns a function that checks Deal Form values against the advice. It returns null for a new deal. */
export function useCheckWorkingCopy(rejected) {
  const today = useToday();
  return (values) =>
    rejected ? checkWorkingCopy(rejected, values, today) : null;
}

/** A rejected deal as the wholesaler has edited it so far, checked against the advice. */
export default function useWorkingCopy(dealId, rejected) {
  const { drafts } = useDraftStores();
  const { submission, rejection } = rejected;
  const draft = { id: dealId, round: rejection.round };
  const values = useDraftValues(draft).deal ?? dealToForm(submission.content);
  const checked = useCheckWorkingCopy(rejected)(values);
  // A price that was drafted again can be harder to meet than the one that was sent.
  const outlook = resolveOutlook(
    rejection.advice.outlook,
    checked.items.filter(({ plan }) => plan),
  );
  return {
    ...checked,
    draft,
    values,
    advice: { ...rejection.advice, outlook },
    edit: (fields) =>
      drafts.save(draft, { deal: { ...values, ...fields } }, { deal: values }),
  };
}
