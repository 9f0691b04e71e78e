import { HOUR, SLOT } from "@gablemark/domain";

export const buildWindowsQuery = (dealId, since) => ({
  collection: "availabilityWindows",
  where: [
    ["dealId", "==", dealId],
    ["end", ">", new Date(since)],
  ],
  orderBy: ["end", "asc"],
});

export const buildTakenSlotsQuery = (dealId, since) => ({
  collection: "bookedSlots",
  where: [
    ["dealId", "==", dealId],
    ["start", ">", new Date(since)],
  ],
});

export const buildShowingQuery = (showingId) => ({
  doc: `showings/${showingId}`,
});

const showings = (direction, ...where) => ({
  collection: "showings",
  where: where.filter(Boolean),
  orderBy: ["start", direction],
});

export const buildOwnShowingsQuery = (uid) =>
  showings("desc", ["buyerId", "==", uid]);

/** Includes one that is under way. */
export const buildUpcomingShowingsQuery = (uid, since) =>
  showings(
    "asc",
    ["buyerId", "==", uid],
    ["status", "==", "booked"],
    ["start", ">", new Date(since - SLOT)],
  );

/** Without a `dealId`, these two cover every deal. */
export const buildBookedShowingsQuery = (dealId) =>
  showings("asc", dealId && ["dealId", "==", dealId], [
    "status",
    "==",
    "booked",
  ]);

export const buildClosedShowingsQuery = (dealId) =>
  showings("desc", dealId && ["dealId", "==", dealId], [
    "status",
    "in",
    ["cancelled", "completed", "no_show"],
  ]);

/** Rounded to the hour, so that the listener isn't restarted at each tick of the clock. */
export const buildDealsWithoutTimesQuery = (now) => ({
  collection: "reviews",
  where: [
    ["status", "==", "live"],
    ["timesEndAt", "<=", new Date(now - (now % HOUR))],
  ],
});
