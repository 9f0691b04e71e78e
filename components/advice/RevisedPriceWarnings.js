import {
  findLatestSubmission,
  getItemTitle,
  listOutstandingItems,
  parseDollars,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import useToday from "../../hooks/useToday";
import Notice from "../common/Notice";
import LossWarning from "./LossWarning";

/** Warns when the surrounding form's `askingPrice`, for a live deal, is a loss or undoes earlier advice. */
function RevisedPriceWarnings({ events }) {
  const { content } = findLatestSubmission(events);
  const askingPrice = useDebouncedWatch((values) =>
    parseDollars(values.askingPrice),
  );
  const priceItem = listOutstandingItems({
    events,
    content: { ...content, askingPrice },
    today: useToday(),
  }).find(({ reason, isReopened }) => reason === "price" && isReopened);
  return (
    <>
      <LossWarning
        askingPrice={askingPrice}
        contractPrice={content.contractPrice}
      />
      {priceItem && askingPrice !== null && (
        <Notice
          tone="caution"
          text={`This reopens our advice from round ${priceItem.round}: ${getItemTitle(priceItem)}.`}
        />
      )}
    </>
  );
}

export default RevisedPriceWarnings;
