import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

function TextButton({
  label,
  spokenLabel,
  icon,
  color = "action",
  centered,
  disabled,
  role,
  onPress,
}) {
  const tint = disabled ? "muted" : color;
  return (
    <Tappable
      label={spokenLabel ?? label}
      role={role}
      overhang
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, centered && styles.centered]}
    >
      {icon && <Icon name={icon} color={tint} size="iconSmall" />}
      <AppText variant="label" color={tint}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    flexShrink: 1,
    maxWidth: "100%",
    gap: theme.space.xs,
  },
  centered: { alignSelf: "center" },
});

export default TextButton;
