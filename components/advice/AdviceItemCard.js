import {
  describeDemandGain,
  getItemTitle,
  getItemWeight,
  ITEM_STATES,
  listPriceRows,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Icon from "../common/Icon";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";
import PhotoRow, { unlabeled } from "../media/PhotoRow";
import FrozenCompsButton from "../valuation/FrozenCompsButton";
import PriceTable from "./PriceTable";

export const STATE_LOOKS = {
  open: { icon: "ellipse-outline", color: "muted", tone: "danger" },
  answered: { icon: "chatbubble-ellipses", color: "info", tone: "info" },
  added: { icon: "checkmark-circle", color: "action", tone: "good" },
  met: { icon: "checkmark-circle", color: "action", tone: "good" },
};

export const StateChip = ({ state }) => (
  <Chip label={ITEM_STATES[state].label} tone={STATE_LOOKS[state].tone} />
);

export const WeightChip = ({ item }) => (
  <Chip
    label={getItemWeight(item)}
    tone={item.mustFix ? "danger" : "neutral"}
  />
);

/** `author` is "You" or "They". */
export const ReplyNote = ({ reply, author }) =>
  reply ? (
    <Notice
      tone="info"
      icon="chatbubble-outline"
      title={`${author} ${reply.disagrees ? "disagree" : "replied"}`}
      text={reply.text}
    />
  ) : null;

/** An item's drafted text, its price table and the reviewer's note. */
export const ItemText = ({ item, hideTable }) => (
  <>
    <AppText>{item.text}</AppText>
    {!hideTable && <PriceTable rows={listPriceRows(item)} />}
    {Boolean(item.note) && (
      <Notice
        tone="neutral"
        icon="create-outline"
        title="Reviewer’s note"
        text={item.note}
      />
    )}
  </>
);

/** One item of `advice` as the wholesaler reads it. `children` are its actions. */
function AdviceItemCard({ item, advice, children }) {
  const { state = "open" } = item;
  return (
    <Card testID={`advice-${item.reason}`}>
      <Row>
        <Icon name={STATE_LOOKS[state].icon} color={STATE_LOOKS[state].color} />
        <AppText role="heading" aria-level={3} variant="title" grow>
          {getItemTitle(item)}
        </AppText>
        {item.isNew && !item.isReopened && <Chip label="New" tone="caution" />}
        {state === "open" ? (
          <WeightChip item={item} />
        ) : (
          <StateChip state={state} />
        )}
      </Row>
      {item.isReopened && (
        <Notice
          tone="caution"
          icon="refresh"
          text={`Reopened: your fix for this advice from round ${item.round} no longer holds.`}
        />
      )}
      <ItemText item={item} />
      <Notice icon="people" text={describeDemandGain(item, advice)} />
      {item.reason === "arv" && (
        <FrozenCompsButton valuation={advice.valuation} arv={item.target} />
      )}
      <PhotoRow photos={unlabeled(item.photoKeys)} />
      <Notice tone="caution" text={item.shortfall} />
      <ReplyNote reply={item.reply} author="You" />
      {children}
    </Card>
  );
}

export default AdviceItemCard;
