import { useState } from "react";
import { useController } from "react-hook-form";
import { useAdapters } from "../../context/AdaptersContext";
import { displayMinuteOfDay } from "../../utils/times";
import FieldButton from "./FieldButton";
import FieldFrame from "./FieldFrame";

// Only the time of day matters, so the date is one with no daylight-saving change.
const buildDate = (minuteOfDay) => new Date(2000, 0, 1, 0, minuteOfDay);

const getMinuteOfDay = (date) => date.getHours() * 60 + date.getMinutes();

/** Chooses a time of day. The form's value is minutes since midnight. */
function TimeField({ name, label, minuteInterval, ...frame }) {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function handleChoose(date) {
    field.onChange(getMinuteOfDay(date));
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message} {...frame}>
      <FieldButton
        label={label}
        text={displayMinuteOfDay(field.value)}
        icon="time-outline"
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode="time"
          value={buildDate(field.value)}
          minuteInterval={minuteInterval}
          onChoose={handleChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export default TimeField;
