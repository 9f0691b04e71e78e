import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useController } from "react-hook-form";
import { formatDay } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import useToday from "../../hooks/useToday";
import { localDay } from "../../utils/times";
import FieldButton from "./FieldButton";
import FieldFrame from "./FieldFrame";

function clampDay(day, minDay, maxDay) {
  if (minDay && day < minDay) return minDay;
  if (maxDay && day > maxDay) return maxDay;
  return day;
}

/** Chooses a calendar day, no earlier than `from` and no later than `to`. */
function DayField({
  name,
  label,
  from,
  to,
  optional,
  hint,
  shownValue = null,
  error,
}) {
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const day = field.value ?? shownValue;
  const message = error ?? fieldState.error?.message;
  // The picker throws if its maximum is before its minimum.
  const maxDay = to && clampDay(to, from);

  function saveDay(chosenDay) {
    field.onChange(chosenDay);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={message}>
      <FieldButton
        label={label}
        text={day && formatDay(day)}
        placeholder="Choose a date"
        icon="calendar-outline"
        invalid={Boolean(message)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode="date"
          value={parseISO(clampDay(day || today, from, maxDay))}
          minimumDate={from ? parseISO(from) : undefined}
          maximumDate={maxDay ? endOfDay(parseISO(maxDay)) : undefined}
          onChoose={(date) => saveDay(localDay(date))}
          onClear={optional && day ? () => saveDay(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export default DayField;
