import { OUTLOOKS } from "@gablemark/domain";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import { Column } from "../common/Stack";
import AdviceItemCard from "./AdviceItemCard";

/** How a rejection opens: its outlook and what is good. `progress` ({ title, text }) replaces the outlook once work has begun. */
export function AdviceOpening({ advice: { outlook, praise }, progress }) {
  const {
    label = "Changes needed",
    meaning = "The reviewer’s advice says what would make this deal sell.",
  } = OUTLOOKS[outlook] ?? {};
  return (
    <>
      <Intro
        title={progress?.title ?? label}
        text={progress?.text ?? meaning}
      />
      <Notice icon="thumbs-up-outline" text={praise} />
    </>
  );
}

export const ReviewerNote = ({ text, children }) =>
  text ? (
    <Card testID="advice-text">
      <AppText variant="title">From the reviewer</AppText>
      <AppText>{text}</AppText>
      {children}
    </Card>
  ) : null;

/** Advice as it was given, with nothing to act on: for the timeline and the reviewer's preview. */
function AdviceRecord({ advice }) {
  return (
    <Column>
      <Card>
        <AdviceOpening advice={advice} />
      </Card>
      {advice.items.map((item) => (
        <AdviceItemCard key={item.reason} item={item} advice={advice} />
      ))}
      <ReviewerNote text={advice.text} />
    </Column>
  );
}

export default AdviceRecord;
