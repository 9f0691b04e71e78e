import { useState } from "react";
import {
  asTyped,
  formatTarget,
  GENERAL_REASON,
  getItemTitle,
  isItemFixed,
} from "@gablemark/domain";
import useDoubleTapGuard from "../../hooks/useDoubleTapGuard";
import { announce } from "../../utils/announce";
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
import LossWarning from "./LossWarning";
import ReplyButton from "./ReplyButton";

/** Null until an item is fixed. */
function describeProgress({ checked, openMustFixes, advice }) {
  if (!checked.some(isItemFixed)) return null;
  // No edit meets a "market" item, so it is never a fix to go.
  if (openMustFixes.some(({ reason }) => reason === "market")) return null;
  const openCount = openMustFixes.length;
  if (openCount > 0)
    return {
      title: openCount === 1 ? "One fix to go" : `${openCount} fixes to go`,
    };
  // An "unlikely" outlook still holds after every item is fixed.
  if (advice.outlook === "unlikely") return { title: "You can resubmit" };
  return {
    title: "Ready to resubmit",
    text: "The reviewers see your changes and replies once you resubmit.",
  };
}

/** A fixed item collapses to one line, and expands on a tap. */
function ChecklistItem({ item, ...actionProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || !isItemFixed(item)) {
    return (
      <AdviceItemCard item={item} advice={item.advice}>
        <ItemActions item={item} {...actionProps} />
      </AdviceItemCard>
    );
  }
  return (
    <RowGroup>
      <ListRow
        testID={`advice-${item.reason}`}
        icon={STATE_LOOKS[item.state].icon}
        title={getItemTitle(item)}
        trailing={<StateChip state={item.state} />}
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}

function AdviceChecklist({ deal, working, onEdit }) {
  const { advice, items, checked, content } = working;
  const handleApply = useDoubleTapGuard(({ field, currentTarget }) => {
    const isAmount = typeof currentTarget === "number";
    working.edit({
      [field]: isAmount ? asTyped(currentTarget) : currentTarget,
    });
    announce(`Changed to ${formatTarget(currentTarget)}.`);
  });
  const generalItem = items.find(({ reason }) => reason === GENERAL_REASON);
  const nextItem = checked.find(({ state }) => state === "open");
  return (
    <>
      <Card>
        <StatusLine deal={{ ...deal, closingDate: content.closingDate }} />
        <AdviceOpening advice={advice} progress={describeProgress(working)} />
        {checked.length > 0 && (
          <StepsDone
            label="Advice dealt with"
            done={checked.filter(isItemFixed).length}
            total={checked.length}
          />
        )}
        <LossWarning {...content} />
      </Card>
      <Section title="Reviewer’s advice">
        {checked.map((item) => (
          <ChecklistItem
            key={item.reason}
            item={item}
            isNext={item === nextItem}
            working={working}
            onApply={handleApply}
            onEdit={onEdit}
          />
        ))}
        {generalItem && (
          <ReviewerNote text={generalItem.text}>
            <ReplyNote reply={generalItem.reply} author="You" />
            <ReplyButton
              to={GENERAL_REASON}
              about="the reviewer’s note"
              working={working}
            />
          </ReviewerNote>
        )}
      </Section>
    </>
  );
}

export default AdviceChecklist;
