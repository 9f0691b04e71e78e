import { useState } from "react";
import { listUnwaivedSuggestions, REASONS } from "@gablemark/domain";
import OptionPill from "../common/OptionPill";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";

const MIN_VISIBLE_REASONS = 4;

/** The reasons that this deal's flags suggest come first; the rest are a tap away. */
function ReasonPicker({ reviewState, children }) {
  const { values, context, drafts, editor, refresh } = reviewState;
  const [showsAll, setShowsAll] = useState(false);
  const chosen = drafts.map(({ item }) => item.reason);
  const suggested = listUnwaivedSuggestions(values.advice, context);
  const orderedReasons = [...new Set([...suggested, ...Object.keys(REASONS)])];
  const visibleCount =
    context.earlierItems.length > 0
      ? suggested.length
      : Math.max(suggested.length, MIN_VISIBLE_REASONS);
  const visibleReasons = orderedReasons.filter(
    (reason, index) =>
      showsAll ||
      index < visibleCount ||
      chosen.includes(reason) ||
      reason in values.advice.items,
  );

  function handleToggle(reason) {
    editor.editItems({ [reason]: { isIncluded: !chosen.includes(reason) } });
    refresh();
  }

  function handleAddSuggested() {
    editor.addItems(suggested);
    refresh();
  }

  const addAllButton = suggested.length > 1 && (
    <TextButton
      label="Add all suggested"
      icon="checkmark-done"
      disabled={suggested.every((reason) => chosen.includes(reason))}
      onPress={handleAddSuggested}
    />
  );

  return (
    <Section title="What needs to change" action={addAllButton}>
      <Row wrap role="group" aria-label="Reasons">
        {visibleReasons.map((reason) => (
          <OptionPill
            key={reason}
            role="checkbox"
            label={REASONS[reason].label}
            selected={chosen.includes(reason)}
            onPress={() => handleToggle(reason)}
          />
        ))}
        {visibleReasons.length < orderedReasons.length && (
          <OptionPill
            role="button"
            label="More reasons"
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
      {children}
    </Section>
  );
}

export default ReasonPicker;
