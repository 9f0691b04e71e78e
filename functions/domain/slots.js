import { z } from "zod/v3";
import { allDistinct, dayField } from "./fields.js";
import { DAY, HOUR, MINUTE } from "./time.js";

export const SLOT_MINUTES = 30;
export const SLOT = SLOT_MINUTES * MINUTE;
export const BOOKING_DAYS = 14;
export const MOST_SHOWINGS_PER_DEAL = 2;
const OCCUPIED_NOTICE = 48 * HOUR;

export const SHOWING_STATUSES = {
  booked: { label: "Booked" },
  cancelled: { label: "Canceled" },
  completed: { label: "Completed" },
  no_show: { label: "No-show" },
};

const minuteOfDay = z
  .number()
  .int()
  .min(0)
  .max(24 * 60)
  .multipleOf(SLOT_MINUTES);

const ENDS_AFTER_START = [
  ({ from, to }) => from < to,
  { path: ["to"], message: "Choose an end after the start." },
];

/** The same times of day, in minutes by the property's clock, on each of several days. */
export const timesSchema = z.strictObject({
  days: z
    .array(dayField)
    .min(1, "Choose at least one day.")
    .max(BOOKING_DAYS + 1)
    .refine(allDistinct),
  ranges: z
    .array(
      z
        .strictObject({ from: minuteOfDay, to: minuteOfDay })
        .refine(...ENDS_AFTER_START),
    )
    .min(1)
    .max(30),
});

export function timesFormSchema(occupancy) {
  const onDays = timesSchema.pick({ days: true }).strip();
  return occupancy === "occupied"
    ? onDays
        .extend({
          starts: z.array(minuteOfDay).min(1, "Choose at least one time."),
        })
        .transform(({ days, starts }) => ({
          days,
          ranges: starts.map((from) => ({ from, to: from + SLOT_MINUTES })),
        }))
    : onDays
        .extend({ from: minuteOfDay, to: minuteOfDay })
        .refine(...ENDS_AFTER_START)
        .transform(({ days, ...range }) => ({ days, ranges: [range] }));
}

/** Ends are exclusive, so back-to-back ranges don't overlap. */
export const overlaps = (first, second) =>
  first.start < second.end && second.start < first.end;

function startsIn(window, occupancy) {
  if (occupancy === "occupied" && !window.fixedSlot) return [];
  const first = Math.ceil(window.start / SLOT) * SLOT;
  const fitting = Math.max(0, Math.floor((window.end - first) / SLOT));
  const length = window.fixedSlot ? Math.min(fitting, 1) : fitting;
  return Array.from({ length }, (_, index) => first + index * SLOT);
}

function timingRefusal({ start, occupancy, now }) {
  if (start <= now) return "slot_past";
  if (start > now + BOOKING_DAYS * DAY) return "slot_too_far";
  if (occupancy === "occupied" && start < now + OCCUPIED_NOTICE)
    return "slot_needs_notice";
  return null;
}

/** Why this start can't be booked in this window, or null. */
export function slotRefusal({ start, window, occupancy, now }) {
  if (start % SLOT !== 0) return "slot_off_grid";
  if (!window || !startsIn(window, occupancy).includes(start))
    return "slot_outside_window";
  return timingRefusal({ start, occupancy, now });
}

/** The slots a buyer sees, ascending. One that is taken or too near has a `refusal`. */
export function offeredSlots({ occupancy, windows, takenStarts, now }) {
  const taken = new Set(takenStarts);
  const windowIds = new Map(
    windows.flatMap((window) =>
      startsIn(window, occupancy).map((start) => [start, window.id]),
    ),
  );
  return [...windowIds]
    .map(([start, windowId]) => ({
      start,
      windowId,
      refusal:
        timingRefusal({ start, occupancy, now }) ??
        (taken.has(start) ? "slot_taken" : null),
    }))
    .filter(
      ({ refusal }) => refusal !== "slot_past" && refusal !== "slot_too_far",
    )
    .sort((a, b) => a.start - b.start);
}

export const bookableStarts = (availability) =>
  offeredSlots(availability)
    .filter(({ refusal }) => !refusal)
    .map(({ start }) => start);

export const isHeld = (showing, now) =>
  showing.status === "booked" && showing.end > now;

export const canChangeShowing = (showing, now) =>
  showing.status === "booked" && showing.start > now;
