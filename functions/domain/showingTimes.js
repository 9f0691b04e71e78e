import { z } from "zod/v3";
import { allDistinct, dayField } from "./fields.js";
import { BOOKING_DAYS, SLOT_MINUTES } from "./slots.js";
import { listDaysBetween, plusDays } from "./time.js";

export const MAX_DAYS_OPEN_AHEAD = 60;
const MAX_RANGES_PER_DAY = 30;
const MAX_WINDOWS_PER_CALL = 450;

const minuteOfDayField = z
  .number()
  .int()
  .min(0)
  .max(24 * 60)
  .multipleOf(SLOT_MINUTES, "Choose a time on the hour or half hour.");

/** The part of the day that the form offers, in minutes since midnight. */
export const SHOWING_HOURS = { from: 7 * 60, to: 21 * 60 };

const showingHourField = minuteOfDayField.refine(
  (minute) => minute >= SHOWING_HOURS.from && minute <= SHOWING_HOURS.to,
  "Choose a time from 7:00 AM to 9:00 PM.",
);

const ENDS_AFTER_START = [
  ({ from, to }) => from < to,
  { path: ["to"], message: "Choose an end after the start." },
];

const FITS_ONE_CALL = [
  ({ days, ranges }) => days.length * ranges.length <= MAX_WINDOWS_PER_CALL,
  {
    path: ["days"],
    message: `Open up to ${MAX_WINDOWS_PER_CALL} times at once. Choose fewer days or slots.`,
  },
];

const daysField = z
  .array(dayField)
  .min(1, "Choose at least one day.")
  .max(MAX_DAYS_OPEN_AHEAD + 1)
  .refine(allDistinct);

const rangeSchema = z
  .strictObject({ from: minuteOfDayField, to: minuteOfDayField })
  .refine(...ENDS_AFTER_START);

/** The same `ranges`, in minutes since midnight at the property, on each of `days`. */
export const createTimesSchema = (extraFields) =>
  z
    .strictObject({
      ...extraFields,
      days: daysField,
      ranges: z.array(rangeSchema).min(1).max(MAX_RANGES_PER_DAY),
    })
    .refine(...FITS_ONE_CALL);

/** By occupancy. Each parses the Add times form to `{ days, ranges }`. */
export const TIMES_FORM_SCHEMAS = {
  vacant: z
    .object({ days: daysField, from: showingHourField, to: showingHourField })
    .refine(...ENDS_AFTER_START)
    .transform(({ days, ...range }) => ({ days, ranges: [range] })),
  occupied: z
    .object({
      days: daysField,
      starts: z.array(minuteOfDayField).min(1, "Choose at least one time."),
    })
    .transform(({ days, starts }) => ({
      days,
      ranges: starts.map((from) => ({ from, to: from + SLOT_MINUTES })),
    }))
    .refine(...FITS_ONE_CALL),
};

/**
 * The days of "Every day until closing". They start tomorrow, or for an occupied house
 * where its notice ends. Without a closing date, they cover the days that can be booked.
 */
export function listDaysUntilClosing({ occupancy, closingDate }, today) {
  const firstDay = plusDays(today, occupancy === "occupied" ? 2 : 1);
  const maxDay = plusDays(today, MAX_DAYS_OPEN_AHEAD - 1);
  const lastDay = closingDate ?? plusDays(today, BOOKING_DAYS);
  return listDaysBetween(firstDay, lastDay < maxDay ? lastDay : maxDay);
}
