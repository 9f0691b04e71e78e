import { MONTHS, plusDays, utcDay } from "@gablemark/domain";

export const DATE_ORDERS = ["month-first", "day-first"];

const SPREADSHEET_EPOCH = "1899-12-30";

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY =
  /(,? |t)(\d\d?:\d\d(:\d\d(\.\d+)?)?|\d{6})( ?[ap]\.?m\.?)?( ?(z|utc|gmt|[a-z]{1,2}[sd]t))?( ?[+-]\d\d(:?\d\d)?)?/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;

/** "Fri, June 20th 2025 9:00 AM" gives ["june", "20", "2025"]. */
const splitDate = (text) =>
  text
    .toLowerCase()
    .replace(WEEKDAY, "")
    .replace(TIME_OF_DAY, "")
    .replace(ORDINAL_SUFFIX, "")
    .replace(/^(\d{5,})\.\d+$/, "$1")
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, "$1-$2-$3")
    .match(/\d+|[a-z]+/g) ?? [];

/** 1 to 12, or 0 if `part` is not a month's name. */
const parseMonthName = (part) =>
  MONTHS.findIndex((month) => part.startsWith(month.toLowerCase())) + 1;

/** Dates such as 03/04/2025, where only the file's other dates show which number is the month. */
const needsDateOrder = (parts) =>
  parts.length === 3 && parts[0].length <= 2 && !parts.some(isNaN);

/**
 * What one date shows about its file: one of DATE_ORDERS, "ambiguous" if the order
 * changes its meaning, or null if the order doesn't matter.
 */
export function detectDateOrder(text) {
  const parts = splitDate(text);
  if (!needsDateOrder(parts)) return null;
  const [first, second] = parts.map(Number);
  // 25-06-20 could start with its year or its day.
  if (first > 12) return parts[2].length === 4 ? "day-first" : "ambiguous";
  if (second > 12) return "month-first";
  return first === second ? null : "ambiguous";
}

/** A spreadsheet's day number, or the epoch time that map servers export. */
function parseSerialDate(digits) {
  if (/^\d{5}$/.test(digits))
    return plusDays(SPREADSHEET_EPOCH, Number(digits));
  if (/^\d{9,10}$/.test(digits)) return utcDay(Number(digits) * 1000);
  return /^\d{12,13}$/.test(digits) ? utcDay(Number(digits)) : null;
}

/** Returns [year, month, day]. */
function orderDateParts(parts, dateOrder) {
  const [first, second, third] = parts;
  if (needsDateOrder(parts)) {
    return dateOrder === "day-first"
      ? [third, second, first]
      : [third, first, second];
  }
  if (parseMonthName(first)) return [third, parseMonthName(first), second];
  if (first.length === 4)
    return [first, parseMonthName(second) || second, third];
  return [third, parseMonthName(second), first];
}

/** A two-digit year is the latest that is not in the future. */
function expandYear(year, today) {
  if (year.length !== 2) return year;
  return `20${year}` <= today.slice(0, 4) ? `20${year}` : `19${year}`;
}

/** Returns the calendar date as written, in YYYY-MM-DD, or null if `text` is not a date. */
export function parseDate(text, { dateOrder, today }) {
  const parts = splitDate(text);
  if (parts.length === 1) return parseSerialDate(parts[0]);
  if (parts.length !== 3) return null;

  const [year, ...monthAndDay] = orderDateParts(parts, dateOrder);
  const day = [
    expandYear(year, today),
    ...monthAndDay.map((part) => String(part).padStart(2, "0")),
  ].join("-");
  const time = Date.parse(day);
  // Date.parse rolls February 30 over into March.
  return !Number.isNaN(time) && utcDay(time) === day ? day : null;
}
