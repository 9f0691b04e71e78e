import { useState } from "react";
import { flagsFor, REASONS } from "@gablemark/domain";
import OptionPill from "../common/OptionPill";
import { Row } from "../common/Stack";

const MIN_VISIBLE_REASONS = 4;

/** The reasons that this deal's flags suggest come first; the rest are a tap away. */
function ReasonPicker({ context, chosen, onToggle }) {
  const [showsAll, setShowsAll] = useState(false);
  const suggested = flagsFor(context).flatMap(({ reason }) => reason ?? []);
  const others = Object.keys(REASONS).filter(
    (reason) => !suggested.includes(reason),
  );
  const orderedReasons = [...suggested, ...others];
  const visibleCount = showsAll
    ? orderedReasons.length
    : Math.max(suggested.length, MIN_VISIBLE_REASONS);
  const visibleReasons = orderedReasons.filter(
    (reason, index) => index < visibleCount || chosen.includes(reason),
  );

  return (
    <Row wrap role="group" aria-label="Reasons">
      {visibleReasons.map((reason) => (
        <OptionPill
          key={reason}
          role="checkbox"
          label={REASONS[reason].label}
          selected={chosen.includes(reason)}
          onPress={() => onToggle(reason)}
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
  );
}

export default ReasonPicker;
