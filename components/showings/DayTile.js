import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import { joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";

/** A day to choose. Without a `note` it shows its month. */
function DayTile({
  day,
  note,
  role = "radio",
  selected,
  disabled,
  style,
  onPress,
}) {
  const date = parseISO(day);
  const restingColor = disabled ? "body" : "action";
  const text = { color: selected ? "card" : restingColor, align: "center" };
  return (
    <Tappable
      role={role}
      label={joinWithDots(format(date, "EEEE, MMM d"), note)}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      <AppText variant="caption" {...text}>
        {format(date, "EEE")}
      </AppText>
      <AppText variant="figure" {...text}>
        {format(date, "d")}
      </AppText>
      <AppText variant="caption" {...text}>
        {note ?? format(date, "MMM")}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: theme.size.thumb,
    padding: theme.space.sm,
    borderRadius: theme.radius.tile,
    borderWidth: theme.size.line,
    borderColor: theme.color.action,
    backgroundColor: theme.color.card,
  },
  selected: { backgroundColor: theme.color.action },
  disabled: {
    backgroundColor: theme.color.divider,
    borderColor: theme.color.divider,
  },
});

export default DayTile;
