import { useRef } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { Row } from "../common/Stack";
import FieldButton from "./FieldButton";
import FieldFrame from "./FieldFrame";

const renderOption = ({ label }, selected) => (
  <Row accessible role="button" style={styles.option}>
    <AppText variant="input" grow>
      {label}
    </AppText>
    {selected && <Icon name="checkmark" />}
  </Row>
);

/** The dropdown's own trigger has no role and a small target, so it is hidden and ours opens its list. */
function PickerField({
  name,
  label,
  options,
  placeholder = "Choose",
  ...frame
}) {
  const { field, fieldState } = useController({ name });
  const dropdown = useRef(null);
  const chosen = options.find(({ value }) => value === field.value);

  function handleOpen() {
    Keyboard.dismiss();
    dropdown.current.open();
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message} {...frame}>
      <View>
        <FieldButton
          label={label}
          text={chosen?.label}
          placeholder={placeholder}
          icon="chevron-down"
          invalid={fieldState.invalid}
          onPress={handleOpen}
        />
        <Dropdown
          ref={dropdown}
          testID="picker-trigger"
          mode="modal"
          // The library writes to its items and takes only text as a value.
          data={options.map((option) => ({ ...option }))}
          labelField="label"
          valueField="label"
          value={chosen?.label}
          onChange={({ value }) => field.onChange(value)}
          renderItem={renderOption}
          autoScroll={false}
          flatListProps={{
            initialNumToRender: options.length,
            ListHeaderComponent: (
              <AppText
                role="heading"
                aria-level={2}
                variant="title"
                style={styles.heading}
              >
                {label}
              </AppText>
            ),
          }}
          activeColor={theme.color.actionWash}
          backgroundColor={theme.color.scrim}
          style={styles.hiddenTrigger}
          selectedTextProps={{ "aria-hidden": true }}
          containerStyle={styles.list}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  hiddenTrigger: { height: 0, overflow: "hidden" },
  list: {
    minWidth: theme.size.gallery,
    // Keeps a long list clear of the status bar and the home indicator.
    maxHeight: theme.size.map + theme.size.tile,
    borderWidth: 0,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.card,
    overflow: "hidden",
  },
  heading: { padding: theme.space.lg, paddingBottom: theme.space.sm },
  option: { minHeight: theme.size.button, paddingHorizontal: theme.space.lg },
});

export default PickerField;
