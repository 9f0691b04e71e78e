import { z } from "zod/v3";
import {
  ActionError,
  createTimesSchema,
  DAY,
  getBookingDeadline,
  getSlotRange,
  idField,
  isAfterClosing,
  MAX_DAYS_OPEN_AHEAD,
  overlaps,
  SLOT,
  SLOT_MINUTES,
  subtractSlot,
  throwIf,
} from "@gablemark/domain";
import { dealInput, readsDeal } from "../deals/transitionDeal.js";
import { getZonedInstant } from "../lib/propertyTime.js";
import { readPath, readQuery } from "../lib/store.js";
import {
  cancelShowing,
  getSlotPath,
  readFutureShowings,
} from "./cancelShowing.js";
import { startField } from "./inputs.js";

export const readOpenWindows = (context, dealId) =>
  readQuery(
    context,
    context.db
      .collection("availabilityWindows")
      .where("dealId", "==", dealId)
      .where("end", ">", new Date(context.now)),
  );

/** Lets reviewers list the live deals that have run out of times. */
export const saveBookingDeadline = ({ db, tx }, deal, windows) =>
  tx.update(db.doc(`reviews/${deal.id}`), {
    timesEndAt: new Date(getBookingDeadline(deal, windows)),
  });

const createWindow = ({ db, tx }, deal, { start, end }) =>
  tx.set(db.collection("availabilityWindows").doc(), {
    dealId: deal.id,
    start: new Date(start),
    end: new Date(end),
    fixedSlot: deal.occupancy === "occupied",
  });

/** `start` or `end` is null if daylight saving skips it. */
function resolveWindow({ timeZone, occupancy }, day, { from, to }) {
  const isFixedSlot = occupancy === "occupied";
  throwIf(isFixedSlot && to - from !== SLOT_MINUTES, "slot_off_grid");
  const start = getZonedInstant(timeZone, day, from);
  const end = isFixedSlot ? start + SLOT : getZonedInstant(timeZone, day, to);
  return { day, from, to, start, end };
}

const findOverlappedWindow = (window, allWindows) =>
  allWindows.find((other) => other !== window && overlaps(other, window));

function findWindowError(window, { deal, allWindows, now }) {
  const { start, end } = window;
  if (start === null || end === null) return "time_skipped";
  if (end - SLOT <= now) return "slot_past";
  if (start > now + MAX_DAYS_OPEN_AHEAD * DAY) return "times_too_far";
  if (isAfterClosing(deal, start)) return "slot_after_closing";
  if (findOverlappedWindow(window, allWindows)) return "times_overlap";
  return null;
}

/** The error's details hold the first invalid time, any window that it overlaps, and every day that has an invalid time. */
function requireValidWindows(windows, conditions) {
  const invalidWindows = windows.filter((window) =>
    findWindowError(window, conditions),
  );
  if (invalidWindows.length === 0) return;
  const [first] = invalidWindows;
  const reason = findWindowError(first, conditions);
  const overlapped =
    reason === "times_overlap"
      ? findOverlappedWindow(first, conditions.allWindows)
      : null;
  throw new ActionError(reason, {
    overlappedWindow: overlapped && {
      start: overlapped.start,
      end: overlapped.end,
    },
    invalidTime: { day: first.day, from: first.from, to: first.to },
    invalidDays: [...new Set(invalidWindows.map(({ day }) => day))],
  });
}

/** Opens the same times, in the property's zone, on each of several days. */
export const addTimes = {
  allowedRoles: ["reviewer"],
  input: createTimesSchema({ dealId: idField }),
  reads: readsDeal,
  async change(context, { deal }) {
    const { now, input } = context;
    throwIf(deal?.status !== "live", "deal_not_live");
    const newWindows = [...input.days]
      .sort()
      .flatMap((day) =>
        input.ranges.map((range) => resolveWindow(deal, day, range)),
      );
    const allWindows = [
      ...newWindows.filter(({ start, end }) => start !== null && end !== null),
      ...(await readOpenWindows(context, deal.id)),
    ];
    requireValidWindows(newWindows, { deal, allWindows, now });
    for (const window of newWindows) createWindow(context, deal, window);
    saveBookingDeadline(context, deal, allWindows);
    return { added: newWindows.length };
  },
};

/** `bookings` is how many the reviewer was warned of, so a newer one is never canceled unseen. */
export const removeTime = {
  allowedRoles: ["reviewer"],
  input: z.strictObject({
    windowId: idField,
    bookings: z.number().int().min(0),
  }),
  reads: ({ windowId }) => ({ window: `availabilityWindows/${windowId}` }),
  async change(context, { window }) {
    throwIf(!window, "not_found");
    const [deal, showings, windows] = await Promise.all([
      readPath(context, `deals/${window.dealId}`),
      readFutureShowings(context, window.dealId),
      readOpenWindows(context, window.dealId),
    ]);
    const affectedShowings = showings.filter((showing) =>
      overlaps(showing, window),
    );
    throwIf(affectedShowings.length > context.input.bookings, "times_booked");
    for (const showing of affectedShowings)
      cancelShowing(context, showing, "That time is no longer offered.");
    context.tx.delete(context.db.doc(`availabilityWindows/${window.id}`));
    saveBookingDeadline(
      context,
      deal,
      windows.filter(({ id }) => id !== window.id),
    );
  },
};

/** Splits the window that holds the slot at `start`, if any. It reads, so call it before the transaction's writes. */
export async function removeSlot(context, deal, start) {
  const windows = await readOpenWindows(context, deal.id);
  const window = windows.find((range) => overlaps(range, getSlotRange(start)));
  if (!window) return;
  const remainders = subtractSlot(window, start);
  context.tx.delete(context.db.doc(`availabilityWindows/${window.id}`));
  for (const range of remainders) createWindow(context, deal, range);
  saveBookingDeadline(context, deal, [
    ...windows.filter(({ id }) => id !== window.id),
    ...remainders,
  ]);
}

/** Closes one unbooked half hour, and leaves the rest of its window open. */
export const closeSlot = {
  allowedRoles: ["reviewer"],
  input: dealInput({ start: startField.multipleOf(SLOT) }),
  reads: (input) => ({ ...readsDeal(input), bookedSlot: getSlotPath(input) }),
  change(context, { deal, bookedSlot }) {
    throwIf(!deal, "not_found");
    throwIf(bookedSlot, "times_booked");
    return removeSlot(context, deal, context.input.start);
  },
};
