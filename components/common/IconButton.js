import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

function IconButton({
  icon,
  label,
  color = "ink",
  disabled,
  onPress,
  children,
}) {
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size="iconButton" />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  disabled: { opacity: theme.opacity.disabled },
});

export default IconButton;
