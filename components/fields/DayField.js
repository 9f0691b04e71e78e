import { useState } from "react";
import { useController } from "react-hook-form";
import { formatDay } from "@gablemark/domain";
import PillButton from "../common/PillButton";
import Sheet from "../modals/Sheet";
import FieldButton from "./FieldButton";
import FieldFrame from "./FieldFrame";
import MonthGrid from "./MonthGrid";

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
  const { field, fieldState } = useController({ name });
  const [open, setOpen] = useState(false);
  const day = field.value ?? shownValue;
  const message = error ?? fieldState.error?.message;

  function handleChange(chosen) {
    field.onChange(chosen);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={message}>
      <FieldButton
        label={label}
        text={day && formatDay(day)}
        placeholder="Choose a date"
        icon="calendar-outline"
        invalid={Boolean(message)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <MonthGrid value={day} from={from} to={to} onChange={handleChange} />
          {optional && day && (
            <PillButton
              label="Clear the date"
              kind="outline"
              onPress={() => handleChange(null)}
            />
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}

export default DayField;
