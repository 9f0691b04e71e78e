export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(
  " ",
);

// A "day" is a calendar date, YYYY-MM-DD. It has no zone, so a closing date
// reads the same to everyone.

export const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

const dayFormatters = new Map();

/** The day that a zone's calendars show at `time`. */
export function getZonedDay(timeZone, time) {
  // Constructing a formatter is far slower than using one.
  if (!dayFormatters.has(timeZone)) {
    const options = { year: "numeric", month: "2-digit", day: "2-digit" };
    dayFormatters.set(
      timeZone,
      new Intl.DateTimeFormat("en-US", { timeZone, ...options }),
    );
  }
  const [month, date, year] = dayFormatters
    .get(timeZone)
    .format(time)
    .split("/");
  return `${year}-${month}-${date}`;
}

export const plusDays = (day, count) => utcDay(Date.parse(day) + count * DAY);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** Includes both ends. Empty if `lastDay` is before `firstDay`. */
export const listDaysBetween = (firstDay, lastDay) =>
  Array.from({ length: daysBetween(firstDay, lastDay) + 1 }, (_, index) =>
    plusDays(firstDay, index),
  );

/** "Jan 19, 2027" */
export function formatDay(day) {
  const [year, month, date] = day.split("-").map(Number);
  return `${MONTHS[month - 1]} ${date}, ${year}`;
}
