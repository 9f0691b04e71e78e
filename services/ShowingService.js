import { HOUR, SLOT } from "@gablemark/domain";

export const windowsSource = (dealId, since) => ({
  collection: "availabilityWindows",
  where: [
    ["dealId", "==", dealId],
    ["end", ">", new Date(since)],
  ],
  orderBy: ["end", "asc"],
});

export const takenSlotsSource = (dealId, since) => ({
  collection: "bookedSlots",
  where: [
    ["dealId", "==", dealId],
    ["start", ">", new Date(since)],
  ],
});

export const showingSource = (showingId) => ({ doc: `showings/${showingId}` });

const showings = (direction, ...where) => ({
  collection: "showings",
  where: where.filter(Boolean),
  orderBy: ["start", direction],
});

export const ownShowingsSource = (uid) =>
  showings("desc", ["buyerId", "==", uid]);

/** Includes one that is under way. */
export const upcomingShowingsSource = (uid, since) =>
  showings(
    "asc",
    ["buyerId", "==", uid],
    ["status", "==", "booked"],
    ["start", ">", new Date(since - SLOT)],
  );

/** Without a `dealId`, these two cover every deal. */
export const bookedShowingsSource = (dealId) =>
  showings("asc", dealId && ["dealId", "==", dealId], [
    "status",
    "==",
    "booked",
  ]);

export const closedShowingsSource = (dealId) =>
  showings("desc", dealId && ["dealId", "==", dealId], [
    "status",
    "in",
    ["cancelled", "completed", "no_show"],
  ]);

/** Rounded to the hour, so that the listener isn't restarted at each tick of the clock. */
export const dealsWithoutTimesSource = (now) => ({
  collection: "reviews",
  where: [
    ["status", "==", "live"],
    ["timesEndAt", "<=", new Date(now - (now % HOUR))],
  ],
});
