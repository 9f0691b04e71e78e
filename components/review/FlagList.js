import theme from "../../styles/theme";
import AskButton from "../advice/AskButton";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

const ADVISE_ICON = (
  <Icon
    name="chevron-forward"
    color="muted"
    size="iconSmall"
    style={{ marginRight: theme.space.sm }}
  />
);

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
          trailing={reason && onAdvise ? ADVISE_ICON : null}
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
