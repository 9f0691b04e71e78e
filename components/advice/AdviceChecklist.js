import { useState } from "react";
import { GENERAL_REPLY, itemTitle, openMustFixes } from "@gablemark/domain";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import StepsDone from "../common/StepsDone";
import { StatusLine } from "../deals/DealStanding";
import AdviceItemCard, {
  ReplyNote,
  STATE_LOOKS,
  StateChip,
} from "./AdviceItemCard";
import { AdviceOpening, ReviewerNote } from "./AdviceRecord";
import ItemActions from "./ItemActions";
import ReplyButton from "./ReplyButton";

function describeProgress(checked, outlook) {
  if (checked.every(({ state }) => state === "open")) return undefined;
  const openItems = openMustFixes(checked);
  // No edit meets a "market" item, so it is never a fix to go.
  if (openItems.some(({ reason }) => reason === "market")) return undefined;
  const openCount = openItems.length;
  if (openCount > 0)
    return {
      title: openCount === 1 ? "One fix to go" : `${openCount} fixes to go`,
    };
  // An "unlikely" outlook still holds after every item is dealt with.
  if (outlook === "unlikely") return { title: "You can resubmit" };
  return {
    title: "Ready to resubmit",
    text: "The reviewers see your changes and replies once you resubmit.",
  };
}

/** An item that is dealt with folds to one line, and opens again on a tap. */
function ChecklistItem({ item, working, onEdit }) {
  const [reopened, setReopened] = useState(false);
  if (reopened || item.state === "open" || item.state === "answered") {
    return (
      <AdviceItemCard item={item} demand={working.advice.demand}>
        <ItemActions item={item} working={working} onEdit={onEdit} />
      </AdviceItemCard>
    );
  }
  return (
    <RowGroup>
      <ListRow
        testID={`advice-${item.reason}`}
        icon={STATE_LOOKS[item.state].icon}
        title={itemTitle(item)}
        trailing={<StateChip state={item.state} />}
        onPress={() => setReopened(true)}
      />
    </RowGroup>
  );
}

function AdviceChecklist({ deal, working, onEdit }) {
  const { advice, checked, content, values } = working;
  return (
    <>
      <Card>
        <StatusLine deal={{ ...deal, closingDate: content.closingDate }} />
        <AdviceOpening
          advice={advice}
          progress={describeProgress(checked, advice.outlook)}
        />
        {checked.length > 0 && (
          <StepsDone
            label="Advice dealt with"
            done={checked.filter(({ state }) => state !== "open").length}
            total={checked.length}
          />
        )}
      </Card>
      <Section title="Reviewer’s advice">
        {checked.map((item) => (
          <ChecklistItem
            key={item.reason}
            item={item}
            working={working}
            onEdit={onEdit}
          />
        ))}
        <ReviewerNote text={advice.text}>
          <ReplyNote reply={values.replies[GENERAL_REPLY]} who="You" />
          <ReplyButton
            to={GENERAL_REPLY}
            about="the reviewer’s note"
            working={working}
          />
        </ReviewerNote>
      </Section>
    </>
  );
}

export default AdviceChecklist;
