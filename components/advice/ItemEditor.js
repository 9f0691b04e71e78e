import { getItemWeight, listPriceRows, REASONS } from "@gablemark/domain";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import TextButton from "../common/TextButton";
import TextField from "../fields/TextField";
import { ReplyNote, WeightChip } from "./AdviceItemCard";
import { ITEM_INPUTS } from "./ItemInputs";
import PriceTable from "./PriceTable";

const ICONS = {
  askingPrice: "pricetag",
  arvEstimate: "trending-up",
  repairEstimate: "hammer",
  photos: "camera",
  documents: "document-text",
  closingDate: "calendar",
  accessNote: "key",
};

/** Says that `reason` is carried from an earlier round, and offers to resolve it. Shows nothing for a new item. */
export function CarriedNotice({ reason, context, onResolve }) {
  const earlierItem = context.earlierItems.find(
    (item) => item.reason === reason,
  );
  if (!earlierItem || earlierItem.state === "met") return null;

  return (
    <>
      <Row spread wrap>
        <AppText variant="caption">{`Still open from round ${earlierItem.round}`}</AppText>
        <TextButton
          label="Mark resolved"
          icon="checkmark"
          onPress={() => onResolve(reason)}
        />
      </Row>
      {earlierItem.state === "added" && (
        <Notice
          tone="caution"
          text="They added what this asked for. Say in your note why it isn’t enough."
        />
      )}
      <ReplyNote reply={earlierItem.reply} author="They" />
    </>
  );
}

/** One item of the advice. Its text is always drafted; the reviewer adds a note under it. */
function ItemEditor({ item, error, reviewState, onResolve }) {
  const { reason, mustFix } = item;
  const { label } = REASONS[reason];
  const Inputs = ITEM_INPUTS[reason];

  function handleEdit(edits) {
    reviewState.editor.editItems({ [reason]: edits });
    reviewState.refresh();
  }

  return (
    <Card testID={`item-${reason}`}>
      <Row>
        <Icon name={ICONS[item.field] ?? "home"} />
        <AppText role="heading" aria-level={3} variant="title" grow>
          {label}
        </AppText>
        <Tappable
          label={`${getItemWeight(item)}. Change to ${getItemWeight({ mustFix: !mustFix })}`}
          overhang
          onPress={() => handleEdit({ mustFix: !mustFix })}
        >
          <Row gap="xs">
            <WeightChip item={item} />
            <Icon name="swap-horizontal" color="muted" size="iconSmall" />
          </Row>
        </Tappable>
      </Row>
      <CarriedNotice
        reason={reason}
        context={reviewState.context}
        onResolve={onResolve}
      />
      <Notice tone="danger" text={error} />
      {!error && <AppText>{item.text}</AppText>}
      {!error && <PriceTable rows={listPriceRows(item)} />}
      {Inputs && (
        <Inputs item={item} reviewState={reviewState} onEdit={handleEdit} />
      )}
      <TextField
        name={`items.${reason}.note`}
        label={`Your note on ${label.toLowerCase()}`}
        hideLabel
        multiline
        placeholder="Add a note of your own"
        hint={
          item.note.includes("$") &&
          "Amounts in your note don’t follow your figures."
        }
      />
    </Card>
  );
}

export default ItemEditor;
