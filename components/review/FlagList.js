import { flagsFor } from "@gablemark/domain";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";

/** A flag that suggests advice opens the advice with that reason drafted. */
function FlagList({ context, onAdvise }) {
  const flags = flagsFor(context);
  return (
    <Section title="Worth a look">
      <RowGroup>
        {flags.map(({ reason, text }) =>
          reason ? (
            <ListRow
              key={text}
              icon="alert-circle"
              iconColor="caution"
              title={text}
              onPress={onAdvise && (() => onAdvise(reason))}
            />
          ) : (
            <ListRow
              key={text}
              icon="help-circle"
              iconColor="info"
              title={text}
            />
          ),
        )}
        {flags.length === 0 && (
          <ListRow
            icon="checkmark-circle"
            title="Nothing stands out on these figures."
          />
        )}
      </RowGroup>
    </Section>
  );
}

export default FlagList;
