import { plusDays, SLOT_MINUTES } from "@gablemark/domain";
import {
  getZonedDay,
  getZonedInstant,
} from "../../functions/lib/propertyTime.js";
import { readPath } from "../../functions/lib/store.js";
import { readOpenWindows } from "../../functions/showings/availability.js";

const toFixedSlot = (hour) => ({
  from: hour * 60,
  to: hour * 60 + SLOT_MINUTES,
});

const RANGES = {
  vacant: [{ from: 10 * 60, to: 16 * 60 }],
  occupied: [11, 14, 17.5].map(toFixedSlot),
};

const ACCESS_INSTRUCTIONS = {
  vacant:
    "The lockbox is on the side door, code 4172. The power is off, so bring a flashlight. Lock up when you leave.",
  occupied:
    "Meet us on the sidewalk and we’ll go in together. Please don’t knock early or photograph belongings.",
};

const readDeal = ({ getContext, dealId }) =>
  readPath(getContext(0), `deals/${dealId}`);
const getDay = ({ getTime }, timeZone, dayOffset) =>
  plusDays(getZonedDay(timeZone, getTime(0)), dayOffset);

/** `dayOffsets` count from today, in the property's time zone. */
export async function addTimes(
  replay,
  { hoursAgo, dayOffsets = [1, 3, 4, 6, 8, 11] },
) {
  const { dealId, callAction } = replay;
  const { timeZone, occupancy, reviewerId } = await readDeal(replay);
  const caller = { uid: reviewerId, hoursAgo };
  await callAction(caller, "showings.setAccess", {
    dealId,
    instructions: ACCESS_INSTRUCTIONS[occupancy],
  });
  await callAction(caller, "showings.addTimes", {
    dealId,
    days: dayOffsets.map((dayOffset) => getDay(replay, timeZone, dayOffset)),
    ranges: RANGES[occupancy],
  });
}

/** `outcome`, for a past showing, is "completed" or "no_show". */
export async function bookShowing(
  replay,
  { hoursAgo, buyer, dayOffset, hour, outcome },
) {
  const { db, dealId, callAction } = replay;
  const { timeZone, reportVersion, reviewerId } = await readDeal(replay);
  const buyerId = replay.userIds[buyer];
  // The app writes a report view directly, so there is no action to call.
  await db.doc(`reportViews/${dealId}_${buyerId}`).set({
    dealId,
    buyerId,
    reportVersion,
    viewedAt: new Date(replay.getTime(hoursAgo)),
  });

  const start = getZonedInstant(
    timeZone,
    getDay(replay, timeZone, dayOffset),
    hour * 60,
  );
  const windows = await readOpenWindows(replay.getContext(hoursAgo), dealId);
  const windowId = windows.find(
    (window) => window.start <= start && start < window.end,
  ).id;
  const { showingId } = await callAction(
    { uid: buyerId, hoursAgo },
    "showings.book",
    { dealId, windowId, start },
  );
  if (outcome)
    await callAction(
      { uid: reviewerId, hoursAgo: 0 },
      "showings.recordOutcome",
      { showingId, status: outcome },
    );
}
