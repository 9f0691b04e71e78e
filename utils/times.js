import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { counted, DAY, HOUR, MINUTE } from "@gablemark/domain";

export const localDay = (time) => format(time, "yyyy-MM-dd");

export const displayClock = (time) => format(time, "h:mm a");

export const displayDate = (time) => format(time, "EEE, MMM d");

/** "10:00 to 10:30 AM" */
export function displayRange({ start, end }) {
  const sameHalf = format(start, "a") === format(end, "a");
  return `${format(start, sameHalf ? "h:mm" : "h:mm a")} to ${displayClock(end)}`;
}

export function displayRelativeDate(time, now) {
  const names = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };
  return names[differenceInCalendarDays(time, now)] ?? displayDate(time);
}

export const displayMoment = (time, now) =>
  `${displayRelativeDate(time, now)}, ${displayClock(time)}`;

/** "45 min", "27 h" */
export const displayWait = (duration) =>
  duration < HOUR
    ? `${Math.max(0, Math.floor(duration / MINUTE))} min`
    : `${Math.floor(duration / HOUR)} h`;

export function displayAgo(time, now) {
  const elapsed = now - time;
  if (elapsed < MINUTE) return "just now";
  return `${elapsed < 2 * DAY ? displayWait(elapsed) : counted(Math.floor(elapsed / DAY), "day")} ago`;
}

const inZone = (time, timeZone, parts) =>
  new Date(time)
    .toLocaleString("en-US", { timeZone, ...parts })
    .replace(/\s/g, " ");

const CLOCK = { hour: "numeric", minute: "2-digit" };

/** "9:00 AM CST at the property", or null when the device's clock reads the same. */
export const displayPropertyClock = (time, timeZone) =>
  inZone(time, timeZone, CLOCK) === displayClock(time)
    ? null
    : `${inZone(time, timeZone, { ...CLOCK, timeZoneName: "short" })} at the property`;

/** "EST". Without a zone, the device's. */
export const displayZone = (time, timeZone) =>
  inZone(time, timeZone, { ...CLOCK, timeZoneName: "short" })
    .split(" ")
    .at(-1);

/** 570 is "9:30 AM". */
export const displayMinuteOfDay = (minutes) =>
  displayClock(new Date(2001, 0, 1, 0, minutes));

export function partOfDay(time) {
  const hour = new Date(time).getHours();
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
