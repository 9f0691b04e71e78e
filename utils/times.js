import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatCount, DAY, HOUR, MINUTE } from "@gablemark/domain";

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
  return `${elapsed < 2 * DAY ? displayWait(elapsed) : formatCount(Math.floor(elapsed / DAY), "day")} ago`;
}

const formatInZone = (time, timeZone, options) =>
  new Date(time)
    .toLocaleString("en-US", { timeZone, ...options })
    .replace(/\s/g, " ");

const CLOCK = { hour: "numeric", minute: "2-digit", hour12: true };

/** "EST". Without `timeZone`, the device's zone. */
export const displayZone = (time, timeZone) =>
  formatInZone(time, timeZone, { ...CLOCK, timeZoneName: "short" })
    .split(" ")
    .at(-1);

/** "9:00 AM CST at the property", with the weekday if that differs too. Null when the device's clock reads the same. */
export function displayPropertyClock(time, timeZone) {
  const clock = formatInZone(time, timeZone, CLOCK);
  const weekday = formatInZone(time, timeZone, { weekday: "short" });
  const isSameDay = weekday === format(time, "EEE");
  if (isSameDay && clock === displayClock(time)) return null;
  const propertyTime = isSameDay ? clock : `${weekday} ${clock}`;
  return `${propertyTime} ${displayZone(time, timeZone)} at the property`;
}

/** 570 is "9:30 AM". */
export const displayMinuteOfDay = (minutes) =>
  displayClock(new Date(2001, 0, 1, 0, minutes));

export function partOfDay(time) {
  const hour = new Date(time).getHours();
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
