import {
  formatCount,
  ITEM_STATES,
  itemTitle,
  itemWeight,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Icon from "../common/Icon";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";
import PhotoRow, { unlabeled } from "../media/PhotoRow";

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
  <Chip label={itemWeight(item)} tone={item.mustFix ? "danger" : "neutral"} />
);

/** `who` is "You" or "They". */
export const ReplyNote = ({ reply, who }) =>
  reply ? (
    <Notice
      tone="info"
      icon="chatbubble-outline"
      title={`${who} ${reply.disagrees ? "disagree" : "replied"}`}
      text={reply.text}
    />
  ) : null;

const describeDemand = ({ atTarget, atAsking }) =>
  `${formatCount(atTarget, "buyer is", "buyers are")} looking at that price; ${atAsking} ${atAsking === 1 ? "is" : "are"} at yours.`;

/** One item of advice as the wholesaler reads it. `children` are its actions. */
function AdviceItemCard({ item, demand, children }) {
  const { state = "open" } = item;
  return (
    <Card testID={`advice-${item.reason}`}>
      <Row>
        <Icon name={STATE_LOOKS[state].icon} color={STATE_LOOKS[state].color} />
        <AppText role="heading" aria-level={3} variant="title" grow>
          {itemTitle(item)}
        </AppText>
        {item.isNew && <Chip label="New" tone="caution" />}
        {state === "open" ? (
          <WeightChip item={item} />
        ) : (
          <StateChip state={state} />
        )}
      </Row>
      <AppText>{item.text}</AppText>
      {item.reason === "price" && demand?.atTarget > 0 && (
        <Notice icon="people" text={describeDemand(demand)} />
      )}
      <PhotoRow photos={unlabeled(item.photoKeys)} />
      <ReplyNote reply={item.reply} who="You" />
      {children}
    </Card>
  );
}

export default AdviceItemCard;
