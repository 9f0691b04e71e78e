import { z } from "zod/v3";
import {
  DAY,
  idField,
  overlaps,
  throwIf,
  SLOT,
  SLOT_MINUTES,
  timesSchema,
} from "@gablemark/domain";
import { dealInput, readsDeal } from "../deals/moveDeal.js";
import { getZonedInstant } from "../lib/propertyTime.js";
import { readQuery } from "../lib/store.js";
import { cancelShowing, readFutureShowings } from "./cancelShowing.js";

const OPENS_AHEAD = 60 * DAY;

export const readOpenWindows = (call, dealId) =>
  readQuery(
    call,
    call.db
      .collection("availabilityWindows")
      .where("dealId", "==", dealId)
      .where("end", ">", new Date(call.now)),
  );

/** Lets reviewers list the live deals that have run out of times. */
const noteLastTime = ({ db, tx }, dealId, windows) =>
  tx.update(db.doc(`reviews/${dealId}`), {
    timesEndAt: new Date(Math.max(0, ...windows.map(({ end }) => end))),
  });

function windowOn({ timeZone, occupancy }, day, { from, to }) {
  const fixedSlot = occupancy === "occupied";
  throwIf(fixedSlot && to - from !== SLOT_MINUTES, "slot_off_grid");
  const start = getZonedInstant(timeZone, day, from);
  const end = fixedSlot ? start + SLOT : getZonedInstant(timeZone, day, to);
  throwIf(start === null || end === null, "time_skipped");
  return { start, end, fixedSlot };
}

/** Opens the same times, in the property's zone, on each of several days. */
export const addTimes = {
  allowedRoles: ["reviewer"],
  input: dealInput(timesSchema.shape),
  reads: readsDeal,
  async change(call, { deal }) {
    const { db, tx, now, input } = call;
    throwIf(deal?.status !== "live", "deal_not_live");
    const added = input.days.flatMap((day) =>
      input.ranges.map((range) => windowOn(deal, day, range)),
    );
    const all = [...added, ...(await readOpenWindows(call, deal.id))];
    for (const window of added) {
      throwIf(window.end - SLOT <= now, "slot_past");
      throwIf(window.start > now + OPENS_AHEAD, "times_too_far");
      throwIf(
        all.some((other) => other !== window && overlaps(other, window)),
        "times_overlap",
      );
      tx.set(db.collection("availabilityWindows").doc(), {
        ...window,
        dealId: deal.id,
        start: new Date(window.start),
        end: new Date(window.end),
      });
    }
    noteLastTime(call, deal.id, all);
    return { added: added.length };
  },
};

/** `bookings` is how many the reviewer was warned of, so a newer one is never cancelled unseen. */
export const removeTime = {
  allowedRoles: ["reviewer"],
  input: z.strictObject({
    windowId: idField,
    bookings: z.number().int().min(0),
  }),
  reads: ({ windowId }) => ({ window: `availabilityWindows/${windowId}` }),
  async change(call, { window }) {
    throwIf(!window, "not_found");
    const [showings, windows] = await Promise.all([
      readFutureShowings(call, window.dealId),
      readOpenWindows(call, window.dealId),
    ]);
    const inside = showings.filter((showing) => overlaps(showing, window));
    throwIf(inside.length > call.input.bookings, "times_booked");
    for (const showing of inside) {
      cancelShowing(call, showing, {
        why: "That time is no longer offered. You can book another.",
        tell: showing.buyerId,
      });
    }
    call.tx.delete(call.db.doc(`availabilityWindows/${window.id}`));
    noteLastTime(
      call,
      window.dealId,
      windows.filter(({ id }) => id !== window.id),
    );
  },
};
