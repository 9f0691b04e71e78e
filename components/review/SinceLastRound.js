import {
  changesBetween,
  formatCount,
  GENERAL_REPLY,
  itemTitle,
  itemWeight,
  roundOf,
  findOpenItems,
} from "@gablemark/domain";
import useReviewDraft from "../../hooks/useReviewDraft";
import { ReplyNote, STATE_LOOKS, StateChip } from "../advice/AdviceItemCard";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import PillGroup from "../common/PillGroup";
import Section from "../common/Section";
import { Column, Row } from "../common/Stack";
import ChangeList from "../deals/ChangeList";

const buildVerdictOptions = (confirmLabel, reopenLabel) => [
  { value: "confirmed", label: confirmLabel },
  { value: "reopened", label: reopenLabel },
];

/** By item state. On an unfixed item, "Confirm" would read as "still open" and do the opposite. */
const VERDICT_OPTIONS = {
  met: buildVerdictOptions("Confirm", "Reopen"),
  added: buildVerdictOptions("Confirm", "Reopen"),
  answered: buildVerdictOptions("Agree", "Keep open"),
  open: buildVerdictOptions("Waive", "Keep open"),
};

/** What a resubmission changed, and what became of each item of the last advice. */
function SinceLastRound({ reviewCase, verdicts, onCarry }) {
  const { events, round, submission, isOpen } = reviewCase;
  const { saveValues } = useReviewDraft(reviewCase);
  const previous = roundOf(events, round - 1);
  const note = previous.rejection?.advice.text;
  const open = findOpenItems(submission.earlier, verdicts);

  return (
    <>
      {submission.action === "revise" && (
        <Notice
          tone="info"
          icon="refresh"
          title="This deal was live"
          text="The wholesaler’s change took it off the feed until you accept it again. Its Damage Report is kept."
        />
      )}
      <Section title={`Changed since round ${round - 1}`}>
        <ChangeList
          changes={changesBetween(
            previous.submission.content,
            submission.content,
          )}
        />
      </Section>
      {previous.rejection && (
        <Section title="Last round’s advice">
          {submission.earlier.map((item) => (
            <Card key={item.reason} testID={`earlier-${item.reason}`}>
              <Row>
                <Icon
                  name={STATE_LOOKS[item.state].icon}
                  color={STATE_LOOKS[item.state].color}
                />
                <Column gap="none" grow>
                  <AppText variant="title">{itemTitle(item)}</AppText>
                  <AppText variant="caption">{itemWeight(item)}</AppText>
                </Column>
                <StateChip state={item.state} />
              </Row>
              {item.state !== "met" && <AppText>{item.text}</AppText>}
              <ReplyNote reply={item.reply} who="They" />
              {isOpen && (
                <PillGroup
                  label={itemTitle(item)}
                  options={VERDICT_OPTIONS[item.state]}
                  value={verdicts[item.reason]}
                  onChange={(verdict) =>
                    saveValues({
                      verdicts: { ...verdicts, [item.reason]: verdict },
                    })
                  }
                />
              )}
            </Card>
          ))}
          {Boolean(note) && (
            <Card>
              <AppText>{note}</AppText>
              <ReplyNote reply={submission.replies[GENERAL_REPLY]} who="They" />
            </Card>
          )}
          {onCarry && open.length > 0 && (
            <PillButton
              label={`Carry ${formatCount(open.length, "open item")} forward`}
              icon="arrow-redo-outline"
              kind="outline"
              onPress={() => onCarry(open)}
            />
          )}
        </Section>
      )}
    </>
  );
}

export default SinceLastRound;
