import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";
import { fieldBox } from "./InputBox";

/** Looks like an input and opens a chooser. */
function FieldButton({ label, text, placeholder, icon, invalid, onPress }) {
  return (
    <Tappable
      label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[fieldBox, styles.button, invalid && styles.invalid]}
    >
      <AppText variant="input" color={text ? "ink" : "muted"} grow>
        {text || placeholder}
      </AppText>
      <Icon name={icon} size="iconSmall" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
  },
  invalid: { borderColor: theme.color.danger },
});

export default FieldButton;
