import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import {
  DAY,
  describeShowingChange,
  formatCount,
  HOUR,
  MINUTE,
} from "@gablemark/domain";

export const localDay = (time) => format(time, "yyyy-MM-dd");

export const displayClock = (time) => format(time, "h:mm a");

export const displayDate = (time) => format(time, "EEE, MMM d");

/** "10:00 to 10:30 AM" */
function displayRange({ start, end }) {
  const isSameHalfOfDay = format(start, "a") === format(end, "a");
  return `${format(start, isSameHalfOfDay ? "h:mm" : "h:mm a")} to ${displayClock(end)}`;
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

/** The zone in force during the daytime of `day`, anywhere in the United States. */
export const displayZoneOnDay = (day, timeZone) =>
  displayZone(Date.parse(`${day}T20:00Z`), timeZone);

/** "9:00 AM CST at the property", with the weekday if that differs too. Null when the device's clock reads the same. */
function displayPropertyClock(time, timeZone) {
  const clock = formatInZone(time, timeZone, CLOCK);
  const weekday = formatInZone(time, timeZone, { weekday: "short" });
  const isSameDay = weekday === format(time, "EEE");
  if (isSameDay && clock === displayClock(time)) return null;
  const propertyTime = isSameDay ? clock : `${weekday} ${clock}`;
  return `${propertyTime} ${displayZone(time, timeZone)} at the property`;
}

/**
 * The rule for every time of a showing: the device's clock and its zone on that date,
 * then the property's clock if that reads differently.
 */
function appendZones(text, time, timeZone) {
  const deviceTime = `${text} ${displayZone(time)}`;
  const propertyTime = displayPropertyClock(time, timeZone);
  return propertyTime ? `${deviceTime} (${propertyTime})` : deviceTime;
}

/** "7:00 to 7:30 AM PST (10:00 AM EST at the property)" */
export const displayZonedRange = (range, timeZone) =>
  appendZones(displayRange(range), range.start, timeZone);

/** "Sat, Jan 9, 7:00 AM PST (10:00 AM EST at the property)" */
export const displayZonedMoment = (time, timeZone) =>
  appendZones(`${displayDate(time)}, ${displayClock(time)}`, time, timeZone);

/** The stored body of a showing's notification is in the property's zone, for mail. */
export function displayNotificationBody(notification) {
  const { body, showingChange } = notification;
  if (!showingChange) return body;
  return describeShowingChange(notification, (time) =>
    displayZonedMoment(time, showingChange.timeZone),
  );
}

/** 570 is "9:30 AM". */
export const displayMinuteOfDay = (minutes) =>
  displayClock(new Date(2001, 0, 1, 0, minutes));

export function partOfDay(time) {
  const hour = new Date(time).getHours();
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
