import { ActivityIndicator, StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const KINDS = {
  solid: { fill: "action", border: "action", text: "card" },
  outline: { fill: "clear", border: "action", text: "action" },
  onInk: { fill: "clear", border: "card", text: "card" },
  danger: { fill: "danger", border: "danger", text: "card" },
  dangerOutline: { fill: "clear", border: "danger", text: "danger" },
};

function PillButton({
  label,
  spokenLabel,
  kind = "solid",
  icon,
  busy = false,
  disabled = false,
  grow,
  style,
  onPress,
}) {
  const { fill, border, text } = KINDS[kind];
  return (
    <Tappable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        {
          backgroundColor: theme.color[fill],
          borderColor: theme.color[border],
        },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={theme.color[text]} />}
      {icon && !busy && <Icon name={icon} color={text} />}
      <AppText variant="label" color={text} align="center">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: theme.size.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg + theme.space.xs,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    borderWidth: theme.size.line,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: theme.opacity.disabled },
});

export default PillButton;
