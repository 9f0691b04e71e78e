import { useState } from "react";
import { flagsFor, REASONS } from "@gablemark/domain";
import OptionPill from "../common/OptionPill";
import { Row } from "../common/Stack";

/** The reasons that this deal's flags suggest come first; the rest are a tap away. */
function ReasonPicker({ context, chosen, onToggle }) {
  const [showsAll, setShowsAll] = useState(false);
  const suggested = flagsFor(context).flatMap(({ reason }) => reason ?? []);
  const others = Object.keys(REASONS).filter(
    (reason) => !suggested.includes(reason),
  );
  const isFolded = !showsAll && suggested.length > 0;

  return (
    <Row wrap role="group" aria-label="Reasons">
      {[
        ...suggested,
        ...others.filter((reason) => !isFolded || chosen.includes(reason)),
      ].map((reason) => (
        <OptionPill
          key={reason}
          role="checkbox"
          label={REASONS[reason].label}
          selected={chosen.includes(reason)}
          onPress={() => onToggle(reason)}
        />
      ))}
      {isFolded && (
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
