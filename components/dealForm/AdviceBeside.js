import {
  describeFullList,
  getItemTitle,
  getItemWeight,
  isItemFixed,
  ITEM_STATES,
  joinSentences,
  listEvidenceRequests,
  listPriceRows,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import { useCheckWorkingCopy } from "../../hooks/useWorkingCopy";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import Notice from "../common/Notice";
import { useDealForm } from "./DealFormContext";

const isAboutFields = (item, content, fields) =>
  [item, ...listEvidenceRequests(item, content)].some(({ field }) =>
    fields.includes(field),
  );

function Hint({ item, fullListText }) {
  if (isItemFixed(item))
    return (
      <Notice
        icon="checkmark-circle"
        title={`${ITEM_STATES[item.state].label}: ${getItemTitle(item)}`}
      />
    );
  const priceRows = listPriceRows(item);
  const nextStep = joinSentences(item.shortfall, fullListText);
  return (
    <Notice
      tone="caution"
      title={`${item.isReopened ? "Reopened" : getItemWeight(item)}: ${getItemTitle(item)}`}
      text={item.text}
    >
      {priceRows.length > 0 && <FactList facts={priceRows} />}
      {Boolean(item.note) && (
        <AppText color="ink">{`Reviewer’s note: ${item.note}`}</AppText>
      )}
      {Boolean(nextStep) && <AppText variant="label">{nextStep}</AppText>}
    </Notice>
  );
}

function Hints({ rejected, fields }) {
  const checkWorkingCopy = useCheckWorkingCopy(rejected);
  const hints = useDebouncedWatch((values) => {
    const { checked, content } = checkWorkingCopy(values);
    return checked
      .filter((item) => isAboutFields(item, content, fields))
      .map(({ advice, before, ...item }) => ({
        item,
        fullListText: describeFullList(item, content),
      }));
  });
  return hints.map((hint) => <Hint key={hint.item.reason} {...hint} />);
}

/** The reviewer's advice on these fields, ticking off as they are edited. */
function AdviceBeside({ fields }) {
  const { rejected } = useDealForm();
  return rejected ? <Hints rejected={rejected} fields={fields} /> : null;
}

export default AdviceBeside;
