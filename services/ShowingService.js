import { BOOKING_DAYS, DAY, SLOT } from "@gablemark/domain";

/** A showing with no outcome leaves the bookings this long after its start. */
const UNMARKED_AGE_MS = 2 * DAY;

const buildHorizonFilter = (now) => [
  "start",
  "<=",
  new Date(now + BOOKING_DAYS * DAY),
];

export const buildWindowsQuery = (dealId, now) => ({
  collection: "availabilityWindows",
  where: [
    ["dealId", "==", dealId],
    ["end", ">", new Date(now)],
  ],
  orderBy: ["end", "asc"],
});

export function buildBookableWindowsQuery(dealId, now) {
  const query = buildWindowsQuery(dealId, now);
  return { ...query, where: [...query.where, buildHorizonFilter(now)] };
}

export const buildTakenSlotsQuery = (dealId, now) => ({
  collection: "bookedSlots",
  where: [
    ["dealId", "==", dealId],
    ["start", ">", new Date(now)],
    buildHorizonFilter(now),
  ],
  orderBy: ["start", "asc"],
});

export const buildShowingQuery = (showingId) => ({
  doc: `showings/${showingId}`,
});

const buildShowingsQuery = (direction, ...filters) => ({
  collection: "showings",
  where: filters.filter(Boolean),
  orderBy: ["start", direction],
});

export const buildOwnShowingsQuery = (uid) =>
  buildShowingsQuery("desc", ["buyerId", "==", uid]);

/** Includes one that is under way. */
export const buildUpcomingShowingsQuery = (uid, now) =>
  buildShowingsQuery(
    "asc",
    ["buyerId", "==", uid],
    ["status", "==", "booked"],
    ["start", ">", new Date(now - SLOT)],
  );

const buildBookedQuery = (dealId, startFilter) =>
  buildShowingsQuery(
    "asc",
    dealId && ["dealId", "==", dealId],
    ["status", "==", "booked"],
    startFilter,
  );

/** Without a `dealId`, these three cover every deal. */
export const buildBookedShowingsQuery = (dealId, now) =>
  buildBookedQuery(dealId, ["start", ">", new Date(now - UNMARKED_AGE_MS)]);

export const buildUnmarkedShowingsQuery = (dealId, now) =>
  buildBookedQuery(dealId, ["start", "<=", new Date(now - UNMARKED_AGE_MS)]);

export const buildClosedShowingsQuery = (dealId) =>
  buildShowingsQuery("desc", dealId && ["dealId", "==", dealId], [
    "status",
    "in",
    ["cancelled", "completed", "no_show"],
  ]);

/** The showings, of any status, whose buyer has read the deal's access instructions. */
export const buildAccessReadsQuery = (dealId) => ({
  collection: "showings",
  where: [
    ["dealId", "==", dealId],
    ["accessReadAt", ">", new Date(0)],
  ],
  orderBy: ["accessReadAt", "desc"],
});

/** Deadlines lie on the slot grid, so rounding `now` to it restarts the listener only when the result can change. */
export const buildDealsWithoutTimesQuery = (now) => ({
  collection: "reviews",
  where: [
    ["status", "==", "live"],
    ["timesEndAt", "<=", new Date(now - (now % SLOT))],
  ],
});
