import AskButton from "../advice/AskButton";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

/** A flag that suggests advice opens the advice with that reason drafted. */
function FlagList({ dealId, flags, onAdvise }) {
  return (
    <RowGroup>
      {flags.map(({ reason, text, severity }) => (
        <ListRow
          key={text}
          icon={severity > 0 ? "alert-circle" : "help-circle"}
          iconColor={severity > 0 ? "caution" : "info"}
          title={text}
          control={<AskButton dealId={dealId} topic={text} />}
          onPress={reason && onAdvise && (() => onAdvise(reason))}
        />
      ))}
      {flags.length === 0 && (
        <ListRow
          icon="checkmark-circle"
          title="Nothing stands out on these figures."
        />
      )}
    </RowGroup>
  );
}

export default FlagList;
