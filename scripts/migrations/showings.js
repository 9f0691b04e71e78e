import { getBookingDeadline, SLOT } from "@gablemark/domain";
import { readPath } from "../../functions/lib/store.js";
import { readOpenWindows } from "../../functions/showings/availability.js";
import { readBuyerFutureShowings } from "../../functions/showings/cancelShowing.js";
import { buildHolds, getHoldsPath } from "../../functions/showings/holds.js";

export const bookedShowingsMigration = {
  description: "each booked showing's wholesaler and hold",
  collectionId: "showings",
  async listWrites(context, showing, path) {
    if (showing.status !== "booked" || showing.wholesalerId) return [];
    const { now } = context;
    const [deal, heldShowings] = await Promise.all([
      readPath(context, `deals/${showing.dealId}`),
      readBuyerFutureShowings({ ...context, now: now - SLOT }, showing.buyerId),
    ]);
    return [
      [path, { wholesalerId: deal.wholesalerId }],
      [getHoldsPath(showing.buyerId), buildHolds(heldShowings, now)],
    ];
  },
};

export const dealHoldsMigration = {
  description: "expiry of the holds kept for each deal",
  collectionId: "holds",
  listWrites: ({ now }, holds, path) =>
    holds.expiresAt ? [] : [[path, { expiresAt: new Date(now) }]],
};

export const bookingDeadlinesMigration = {
  description: "when each deal runs out of showing times",
  collectionId: "reviews",
  async listWrites(context, review, path) {
    if (review.timesEndAt <= context.now) return [];
    const [deal, windows] = await Promise.all([
      readPath(context, `deals/${review.id}`),
      readOpenWindows(context, review.id),
    ]);
    return [
      [path, { timesEndAt: new Date(getBookingDeadline(deal, windows)) }],
    ];
  },
};

/** Format 1 announced a moved showing as a booking. */
export const movedShowingMutesMigration = {
  description: "mute moved showings where bookings are muted",
  collectionId: "users",
  listWrites(context, { notificationSettings }, path) {
    const changedEntries = Object.entries(notificationSettings?.muted ?? {})
      .filter(
        ([, kinds]) =>
          kinds.includes("showing_booked") && !kinds.includes("showing_moved"),
      )
      .map(([channel, kinds]) => [channel, [...kinds, "showing_moved"]]);
    if (changedEntries.length === 0) return [];
    const muted = {
      ...notificationSettings.muted,
      ...Object.fromEntries(changedEntries),
    };
    return [
      [path, { notificationSettings: { ...notificationSettings, muted } }],
    ];
  },
};
