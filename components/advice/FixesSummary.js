import { formatCount, getItemTitle, joinSentences } from "@gablemark/domain";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import Section from "../common/Section";
import ChangeList from "../deals/ChangeList";
import LossWarning from "./LossWarning";

const describeOpenItem = (item) =>
  joinSentences(
    `• ${getItemTitle(item)}.`,
    item.shortfall ?? (item.reply && "You replied, but haven’t fixed it."),
  );

/** A working copy's edits and the number of its replies. */
export const EditList = ({ title, fixes: { changes, replyCount } }) => (
  <Section title={title} testID="edit-list">
    <ChangeList changes={changes} />
    {replyCount > 0 && (
      <AppText variant="caption">{`${formatCount(replyCount, "reply goes", "replies go")} with it.`}</AppText>
    )}
  </Section>
);

/** What a resubmission changes and what it leaves open. Open items warn and never block. */
function FixesSummary({ fixes }) {
  const { checked, openMustFixes, content, isChanged } = fixes;
  const isComplete =
    openMustFixes.length === 0 && checked.some(({ mustFix }) => mustFix);
  return (
    <>
      {openMustFixes.length > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(openMustFixes.length, "must-fix item is", "must-fix items are")} still open`}
          text={openMustFixes.map(describeOpenItem).join("\n")}
        >
          {isChanged && (
            <AppText>
              You can resubmit anyway, but it’s likely to come back.
            </AppText>
          )}
        </Notice>
      )}
      {isComplete && (
        <Notice
          icon="checkmark-circle"
          text="You’ve dealt with every must-fix item."
        />
      )}
      <LossWarning {...content} />
      <EditList title="What changed" fixes={fixes} />
    </>
  );
}

export default FixesSummary;
