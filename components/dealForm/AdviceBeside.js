import { useWatch } from "react-hook-form";
import {
  checkAdvice,
  ITEM_STATES,
  itemTitle,
  itemWeight,
  readDealForm,
  REASONS,
} from "@gablemark/domain";
import { STATE_LOOKS } from "../advice/AdviceItemCard";
import Notice from "../common/Notice";
import { useDealForm } from "./DealFormContext";

function Hint({ item, before }) {
  const state = useWatch({
    compute: (values) =>
      checkAdvice({
        items: [item],
        before,
        after: readDealForm(values),
        replies: values.replies,
      })[0].state,
  });
  return state === "open" ? (
    <Notice
      tone="caution"
      title={`${itemWeight(item)}: ${itemTitle(item)}`}
      text={item.text}
    />
  ) : (
    <Notice
      tone={STATE_LOOKS[state].tone}
      icon={STATE_LOOKS[state].icon}
      title={`${ITEM_STATES[state].label}: ${itemTitle(item)}`}
    />
  );
}

/** The reviewer's advice on these fields, ticking off as they are edited. */
function AdviceBeside({ fields }) {
  const { rejected } = useDealForm();
  return rejected?.rejection.advice.items
    .filter(
      (item) =>
        fields.includes(item.field) ||
        fields.includes(REASONS[item.reason].evidence?.field),
    )
    .map((item) => (
      <Hint
        key={item.reason}
        item={item}
        before={rejected.submission.content}
      />
    ));
}

export default AdviceBeside;
