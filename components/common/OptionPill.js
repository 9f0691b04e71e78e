import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** An outlined pill that fills when chosen. `role` is radio, checkbox or button. A `dimmed` one can still be tapped. */
function OptionPill({
  label,
  spokenLabel,
  role = "radio",
  selected = false,
  dimmed,
  trailingIcon,
  style,
  onPress,
}) {
  const restingColor = dimmed ? "body" : "action";
  const color = selected ? "card" : restingColor;
  return (
    <Tappable
      role={role}
      label={spokenLabel ?? label}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => onPress()}
      style={[
        styles.pill,
        dimmed && styles.dimmed,
        selected && styles.selected,
        style,
      ]}
    >
      {/* An icon in both states keeps the width constant, so a tap never reflows the row. */}
      {role === "checkbox" && (
        <Icon
          name={selected ? "checkmark" : "add"}
          color={color}
          size="iconSmall"
        />
      )}
      <AppText variant="pill" color={color} align="center">
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} color={color} size="iconSmall" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md + theme.space.hair,
    borderRadius: theme.radius.pill,
    borderWidth: theme.size.line,
    borderColor: theme.color.action,
    backgroundColor: theme.color.card,
  },
  selected: {
    backgroundColor: theme.color.action,
    borderColor: theme.color.action,
  },
  dimmed: {
    backgroundColor: theme.color.divider,
    borderColor: theme.color.divider,
  },
});

export default OptionPill;
