import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import theme from "../../styles/theme";
import { announceFailure } from "../../utils/announce";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import Sheet from "../modals/Sheet";

/** The library's component would reopen the dialog whenever its callbacks change. */
function AndroidDialog({
  title,
  mode,
  onChoose,
  onClear,
  onClose,
  ...options
}) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      mode,
      neutralButton: onClear && { label: "Clear" },
      onValueChange: (event, date) => onChoose(date),
      onNeutralButtonPress: onClear,
      onDismiss: onClose,
      onError(error) {
        announceFailure(error, "openDateTimePicker");
        onClose();
      },
    }),
  );

  useEffect(() => {
    Keyboard.dismiss();
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** iOS reports every turn of a wheel and no tap on the selected day, so the choice needs a button. */
function IosSheet({ title, value, onChoose, onClear, onClose, ...options }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={title}
      footer={
        <Row>
          {onClear && (
            <PillButton label="Clear" kind="outline" onPress={onClear} />
          )}
          <PillButton
            label="Done"
            grow
            onPress={() => onChoose(selectedDate)}
          />
        </Row>
      }
      onClose={onClose}
    >
      <DateTimePicker
        {...options}
        value={selectedDate}
        display={options.mode === "date" ? "inline" : "spinner"}
        themeVariant="light"
        accentColor={theme.color.action}
        style={styles.picker}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });

/**
 * The phone's own picker, open while it is rendered. The entry point hands it in as `DateTimePicker`.
 * Props: `title`, `mode` ("date" or "time"), the Dates `value`, `minimumDate` and `maximumDate`,
 * `minuteInterval`, `onChoose(date)`, `onClose()` and, if the value may be removed, `onClear()`.
 */
const SystemDateTimePicker = Platform.select({
  android: AndroidDialog,
  ios: IosSheet,
});

export default SystemDateTimePicker;
