import { z } from "zod/v3";
import { explanationSchema } from "./accounts.js";
import { HOUR } from "./time.js";

export const MAX_SHOWINGS_PER_DEAL = 2;
const ACCESS_LEAD_TIME = 24 * HOUR;

export const SHOWING_STATUSES = {
  booked: { label: "Booked" },
  cancelled: { label: "Canceled" },
  completed: { label: "Completed" },
  no_show: { label: "No-show" },
};

/** A reviewer's cancellation. `closesSlot` also stops the half hour from being booked again. */
export const callOffSchema = explanationSchema.extend({
  closesSlot: z.boolean().default(false),
});

export const isHeld = (showing, now) =>
  showing.status === "booked" && showing.end > now;

export const canChangeShowing = (showing, now) =>
  showing.status === "booked" && showing.start > now;

/** Also true for a showing that has an outcome, so that a mistake can be corrected. */
export const canRecordOutcome = (showing, now) =>
  showing.status !== "cancelled" && showing.start <= now;

export const getAccessReleaseTime = (showing) =>
  showing.start - ACCESS_LEAD_TIME;

export const isAccessReleased = (showing, now) =>
  isHeld(showing, now) && now >= getAccessReleaseTime(showing);

/**
 * The body of a showing's notification. `formatTime` chooses the zone: mail uses
 * the property's, and the inbox the device's.
 */
export function describeShowingChange({ address, showingChange }, formatTime) {
  const { start, previousStart, note } = showingChange;
  const summary = previousStart
    ? `${address} moved from ${formatTime(previousStart)} to ${formatTime(start)}.`
    : `${address}, ${formatTime(start)}.`;
  return `${summary} ${note}`.trim();
}
