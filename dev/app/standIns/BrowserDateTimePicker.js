import { eachMinuteOfInterval } from "date-fns/eachMinuteOfInterval";
import { endOfDay } from "date-fns/endOfDay";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import PillButton from "../../../components/common/PillButton";
import PillGroup from "../../../components/common/PillGroup";
import Sheet from "../../../components/modals/Sheet";
import { localDay } from "../../../utils/times";
import MonthGrid from "./MonthGrid";

const listTimeOptions = (date, step) =>
  eachMinuteOfInterval(
    { start: startOfDay(date), end: endOfDay(date) },
    { step },
  ).map((time) => ({ value: time.getTime(), label: format(time, "h:mm a") }));

/** The browser's twin of components/fields/SystemDateTimePicker.js. */
function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  minuteInterval,
  onChoose,
  onClear,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      {mode === "date" ? (
        <MonthGrid
          value={localDay(value)}
          from={minimumDate && localDay(minimumDate)}
          to={maximumDate && localDay(maximumDate)}
          onChange={(day) => onChoose(parseISO(day))}
        />
      ) : (
        <PillGroup
          label={title}
          options={listTimeOptions(value, minuteInterval)}
          value={value.getTime()}
          onChange={(time) => onChoose(new Date(time))}
        />
      )}
      {onClear && (
        <PillButton label="Clear the date" kind="outline" onPress={onClear} />
      )}
    </Sheet>
  );
}

export default BrowserDateTimePicker;
