import { parseISO } from "date-fns/parseISO";
import { joinSentences } from "@gablemark/domain";
import {
  displayDate,
  displayMinuteOfDay,
  displayZonedRange,
  displayZoneOnDay,
} from "../../utils/times";
import TextButton from "../common/TextButton";
import PinnedNotice from "../layout/PinnedNotice";

/** Explains a batch that showings.addTimes refused. `onRemoveDays` is null when no valid day would remain. */
function InvalidTimesNotice({ error, timeZone, onRemoveDays }) {
  const { invalidTime, invalidDays, overlappedWindow } = error.details;
  const { day, from, to } = invalidTime;
  const cause = overlappedWindow
    ? `It overlaps what is already open: ${displayZonedRange(overlappedWindow, timeZone)}.`
    : error.message;
  return (
    <PinnedNotice
      tone="danger"
      title={`${displayDate(parseISO(day))}, ${displayMinuteOfDay(from)} to ${displayMinuteOfDay(to)} ${displayZoneOnDay(day, timeZone)}`}
      text={joinSentences(cause, "Nothing was added.")}
    >
      {onRemoveDays && (
        <TextButton
          label={
            invalidDays.length === 1
              ? "Leave out that day"
              : `Leave out the ${invalidDays.length} days that don’t fit`
          }
          color="danger"
          onPress={onRemoveDays}
        />
      )}
    </PinnedNotice>
  );
}

export default InvalidTimesNotice;
