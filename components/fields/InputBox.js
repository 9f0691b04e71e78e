import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, TextInput, View } from "react-native";
import theme from "../../styles/theme";
import Icon from "../common/Icon";
import { IsPresentedContext } from "../modals/AppModal";
import { useFocusOrder } from "./FocusOrder";

/** The `prefix` of a search input. */
export const SEARCH_ICON = <Icon name="search" color="ink" size="iconSmall" />;

export const fieldBox = {
  minHeight: theme.size.button,
  flexDirection: "row",
  borderWidth: theme.size.line,
  borderColor: theme.color.fieldBorder,
  borderRadius: theme.radius.field,
  backgroundColor: theme.color.card,
  overflow: "hidden",
};

function InputBox({
  ref,
  Input = TextInput,
  label,
  prefix,
  invalid,
  compact,
  multiline,
  tall,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  const returnKeyProps = useFocusOrder(inputRef);
  const isPresented = useContext(IsPresentedContext);
  const [isFocused, setIsFocused] = useState(false);

  // Android opens no keyboard for an input that is focused before its modal has a window.
  useEffect(() => {
    if (autoFocus && isPresented) inputRef.current.focus();
  }, [autoFocus, isPresented]);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        fieldBox,
        isFocused && styles.focused,
        invalid && styles.invalid,
        isFocused && invalid && styles.focusedInvalid,
      ]}
    >
      {prefix && (
        <View aria-hidden style={styles.prefix}>
          {prefix}
        </View>
      )}
      <View style={styles.body}>
        <Input
          ref={inputRef}
          aria-label={label}
          aria-invalid={invalid}
          multiline={multiline}
          scrollEnabled={multiline ? false : undefined}
          maxFontSizeMultiplier={theme.largestFontScale}
          placeholderTextColor={theme.color.muted}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline && styles.multiline,
            tall && styles.tall,
            compact && styles.compact,
          ]}
          {...(!multiline && returnKeyProps)}
          {...props}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: theme.color.action, boxShadow: theme.shadow.focus },
  invalid: { borderColor: theme.color.danger },
  focusedInvalid: { boxShadow: theme.shadow.focusInvalid },
  prefix: {
    width: theme.size.target,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.color.divider,
  },
  body: { flex: 1 },
  input: {
    ...theme.type.input,
    flexGrow: 1,
    padding: theme.space.md,
    color: theme.color.ink,
    fontVariant: ["tabular-nums"],
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  tall: { minHeight: theme.size.textArea },
  multiline: { textAlignVertical: "top" },
  compact: { paddingHorizontal: theme.space.sm, textAlign: "right" },
});

export default InputBox;
