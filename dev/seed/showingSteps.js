import { DAY, getZonedDay, plusDays, SLOT_MINUTES } from "@gablemark/domain";
import { getZonedInstant } from "../../functions/lib/propertyTime.js";
import { readPath } from "../../functions/lib/store.js";
import { readOpenWindows } from "../../functions/showings/availability.js";
import { recordReportView } from "./reportViews.js";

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
  const { dealId, callAction } = replay;
  const { timeZone, reviewerId } = await readDeal(replay);
  const buyerId = replay.userIds[buyer];
  await recordReportView(replay, { buyerId, hoursAgo });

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
  return showingId;
}

/** Opens and books a slot in the next 24 hours, just outside the usual times, and reads its access instructions. */
export async function bookImminentShowing(replay, { hoursAgo, buyer }) {
  const { dealId, callAction } = replay;
  const { timeZone, reviewerId } = await readDeal(replay);
  const today = getDay(replay, timeZone, 0);
  const nextMorning = getZonedInstant(timeZone, plusDays(today, 1), 9.5 * 60);
  const slot =
    nextMorning - replay.getTime(0) <= DAY
      ? { dayOffset: 1, hour: 9.5 }
      : { dayOffset: 0, hour: 16 };
  await callAction({ uid: reviewerId, hoursAgo }, "showings.addTimes", {
    dealId,
    days: [plusDays(today, slot.dayOffset)],
    ranges: [toFixedSlot(slot.hour)],
  });
  const showingId = await bookShowing(replay, { hoursAgo, buyer, ...slot });
  await callAction(
    { uid: replay.userIds[buyer], hoursAgo: 0 },
    "showings.access",
    { showingId },
  );
}
