import { TZDate } from "@date-fns/tz";

export const dayIn = (timeZone, time) =>
  new TZDate(time, timeZone).toISOString().slice(0, 10);

/** The instant a zone's clocks show this day and minute, or null if they skip it. */
export function instantIn(timeZone, day, minutes) {
  const [year, month, date] = day.split("-").map(Number);
  const hour = Math.floor(minutes / 60);
  const local = new TZDate(year, month - 1, date, hour, minutes % 60, timeZone);
  return local.getHours() === hour % 24 ? local.getTime() : null;
}

/** "Sat, Jan 9, 10:00 AM EST" */
export const describeStart = ({ start, timeZone }) =>
  new Date(start).toLocaleString("en-US", {
    timeZone,
    weekday: "short",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  });
