import { formatCount, itemTitle, openMustFixes } from "@gablemark/domain";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import Section from "../common/Section";
import ChangeList from "../deals/ChangeList";

/** What a resubmission changes and what it leaves open. Open items warn and never block. */
function FixesSummary({ fixes: { checked, changes, replyCount, isChanged } }) {
  const open = openMustFixes(checked);
  return (
    <>
      {open.length > 0 ? (
        <Notice
          tone="caution"
          title={`${formatCount(open.length, "must-fix item is", "must-fix items are")} still open`}
          text={open.map((item) => `• ${itemTitle(item)}`).join("\n")}
        >
          {isChanged && (
            <AppText>
              You can resubmit anyway, but it’s likely to come back.
            </AppText>
          )}
        </Notice>
      ) : (
        checked.some(({ mustFix }) => mustFix) && (
          <Notice
            icon="checkmark-circle"
            text="You’ve dealt with every must-fix item."
          />
        )
      )}
      <Section title="What changed">
        <ChangeList changes={changes} />
        {replyCount > 0 && (
          <AppText variant="caption">{`${formatCount(replyCount, "reply goes", "replies go")} with it.`}</AppText>
        )}
      </Section>
    </>
  );
}

export default FixesSummary;
