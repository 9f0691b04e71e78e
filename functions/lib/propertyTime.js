import { tzOffset } from "@date-fns/tz";
import { DAY, MINUTE } from "@gablemark/domain";

// Offsets are used directly, because near a daylight-saving change TZDate's
// results depend on the host's own time zone.
const getOffset = (timeZone, time) =>
  tzOffset(timeZone, new Date(time)) * MINUTE;

/** The first instant a zone's clocks show this day and minute, or null if they skip it. */
export function getZonedInstant(timeZone, day, minutes) {
  const wallTime = Date.parse(day) + minutes * MINUTE;
  const candidates = [wallTime - DAY, wallTime + DAY].map(
    (time) => wallTime - getOffset(timeZone, time),
  );
  const showsWallTime = (time) => time + getOffset(timeZone, time) === wallTime;
  return candidates.find(showsWallTime) ?? null;
}

/** "Sat, Jan 9, 10:00 AM EST" */
export const formatZonedTime = (timeZone, time) =>
  new Date(time).toLocaleString("en-US", {
    timeZone,
    weekday: "short",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  });
