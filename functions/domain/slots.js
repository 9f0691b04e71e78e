import { DAY, getZonedDay, HOUR, MINUTE } from "./time.js";

export const SLOT_MINUTES = 30;
export const SLOT = SLOT_MINUTES * MINUTE;
export const BOOKING_DAYS = 14;
const OCCUPIED_NOTICE = 48 * HOUR;

/**
 * The fields of a deal that decide which times can be booked.
 * @typedef {{ occupancy: string, closingDate?: ?string, timeZone?: string }} BookingTerms
 *
 * Open times within one day at the property.
 * @typedef {{ id: string, start: number, end: number, fixedSlot: boolean }} Window
 */

export const getSlotRange = (start) => ({ start, end: start + SLOT });

/** Ends are exclusive, so back-to-back ranges don't overlap. */
export const overlaps = (first, second) =>
  first.start < second.end && second.start < first.end;

/** A contract lasts through its closing date, in the property's time zone. */
export const isAfterClosing = ({ closingDate, timeZone }, time) =>
  Boolean(closingDate) && getZonedDay(timeZone, time) > closingDate;

const getMinNotice = (occupancy) =>
  occupancy === "occupied" ? OCCUPIED_NOTICE : 0;

function listWindowStarts(window, occupancy) {
  if (occupancy === "occupied" && !window.fixedSlot) return [];
  const firstStart = Math.ceil(window.start / SLOT) * SLOT;
  const slotCount = Math.max(0, Math.floor((window.end - firstStart) / SLOT));
  const length = window.fixedSlot ? Math.min(slotCount, 1) : slotCount;
  return Array.from({ length }, (_, index) => firstStart + index * SLOT);
}

function findTimingError({ start, occupancy, now }) {
  if (start <= now) return "slot_past";
  if (start > now + BOOKING_DAYS * DAY) return "slot_too_far";
  if (start < now + getMinNotice(occupancy)) return "slot_needs_notice";
  return null;
}

/** The key of ACTION_ERRORS for why `start` can't be booked in `window`, or null. Also takes BookingTerms. */
export function findSlotError({ start, window, now, ...terms }) {
  const { occupancy } = terms;
  if (start % SLOT !== 0) return "slot_off_grid";
  if (!window || !listWindowStarts(window, occupancy).includes(start))
    return "slot_outside_window";
  if (isAfterClosing(terms, window.start)) return "slot_after_closing";
  return findTimingError({ start, occupancy, now });
}

/** The slots that a buyer sees, ascending. One that is taken or too near has an `errorReason`. Also takes BookingTerms. */
export function listOfferedSlots({ windows, takenStarts, now, ...terms }) {
  const { occupancy } = terms;
  const takenSet = new Set(takenStarts);
  const windowIdsByStart = new Map(
    windows
      .filter((window) => !isAfterClosing(terms, window.start))
      .flatMap((window) =>
        listWindowStarts(window, occupancy).map((start) => [start, window.id]),
      ),
  );
  return [...windowIdsByStart]
    .map(([start, windowId]) => ({
      start,
      windowId,
      errorReason:
        findTimingError({ start, occupancy, now }) ??
        (takenSet.has(start) ? "slot_taken" : null),
    }))
    .filter(
      ({ errorReason }) => !["slot_past", "slot_too_far"].includes(errorReason),
    )
    .sort((a, b) => a.start - b.start);
}

export const listBookableStarts = (availability) =>
  listOfferedSlots(availability)
    .filter(({ errorReason }) => !errorReason)
    .map(({ start }) => start);

/** The instant after which no slot of `windows` can be booked; 0 if there is none. */
export const getBookingDeadline = (terms, windows) =>
  Math.max(
    0,
    ...windows
      .filter((window) => !isAfterClosing(terms, window.start))
      .map((window) => window.end - SLOT - getMinNotice(terms.occupancy)),
  );

/** The zero, one or two ranges that remain of `window` without the slot at `start`. */
export const subtractSlot = (window, start) =>
  [
    { start: window.start, end: start },
    { start: start + SLOT, end: window.end },
  ].filter((range) => range.start < range.end);
