import { getItemTitle, REASONS, UNCHECKED } from "@gablemark/domain";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

export const isPriceOmitted = ({ context, drafts }) =>
  REASONS.price.getFlag(context) !== null &&
  drafts.length > 0 &&
  drafts.every(({ item }) => item.reason !== "price");

/** Tells the reviewer what this rejection leaves out that would cost the wholesaler another round. */
function AdviceOmissions({ reviewState }) {
  const { context, verdicts, editor, refresh } = reviewState;
  const uncheckedItems = context.earlierItems.filter(
    ({ reason }) => verdicts[reason] === UNCHECKED,
  );

  function handleAddPrice() {
    editor.addItems(["price"]);
    refresh();
  }

  return (
    <>
      {isPriceOmitted(reviewState) && (
        <Notice
          tone="caution"
          title={REASONS.price.getFlag(context)}
          text="Without a price item, they could do all of this and be rejected again."
        >
          <TextButton
            label="Add the price"
            icon="add"
            color="caution"
            onPress={handleAddPrice}
          />
        </Notice>
      )}
      {uncheckedItems.length > 0 && (
        <Notice
          tone="info"
          title="Not checked yet"
          text={uncheckedItems
            .map((item) => `• ${getItemTitle(item)}`)
            .join("\n")}
        >
          <AppText>
            We won’t ask again. Go back to resolve, or leave it for the next
            review.
          </AppText>
        </Notice>
      )}
    </>
  );
}

export default AdviceOmissions;
