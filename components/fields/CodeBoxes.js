import { StyleSheet, TextInput, View } from "react-native";
import { CODE_LENGTH } from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import { Row } from "../common/Stack";
import { fieldBox } from "./InputBox";

/** Six boxes over one real input, so that paste and autofill work. */
function CodeBoxes({ value, invalid, onChange }) {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, at) => (
          <View
            key={at}
            style={[
              fieldBox,
              styles.box,
              at === value.length && styles.next,
              invalid && styles.invalid,
            ]}
          >
            <AppText variant="figure">{value[at]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) =>
          onChange(
            text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH),
          )
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: theme.size.button + theme.space.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  next: { borderColor: theme.color.action, boxShadow: theme.shadow.focus },
  invalid: { borderColor: theme.color.danger },
  // Not fully clear: iOS gives no touches, and so no Paste menu, to an invisible view.
  input: {
    opacity: 0.02,
    color: theme.color.clear,
    fontSize: theme.type.input.fontSize,
  },
});

export default CodeBoxes;
