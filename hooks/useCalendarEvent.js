import { isHeld, SLOT } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { displayPlace } from "../utils/deals";
import useRemembered from "./useRemembered";
import useTask from "./useTask";

/** Access instructions stay out of it, since calendars get shared. */
const buildEvent = (showing) => ({
  title: `Showing: ${showing.address}`,
  location: `${showing.address}, ${displayPlace(showing)}`,
  notes: "The access instructions are in Gablemark under Showings.",
  start: showing.start,
  end: showing.end,
});

/**
 * A showing's event in the phone's calendar. The app can't edit that event, so it
 * remembers the start that was added. `outdatedStart` is that start once the showing
 * has moved or been canceled, and otherwise null. `addition` is a task that resolves
 * to "saved", "canceled" or "denied".
 */
export default function useCalendarEvent(showing, now) {
  const { calendar } = useAdapters();
  const [startsById = {}, saveStarts] = useRemembered("calendar-events", {});
  const { [showing.id]: addedStart, ...otherStarts } = startsById;
  const isCurrent =
    showing.status !== "cancelled" && addedStart === showing.start;
  const isRelevant = addedStart + SLOT > now || isHeld(showing, now);

  const addition = useTask(async () => {
    const outcome = await calendar.openEventForm(buildEvent(showing));
    if (outcome === "saved")
      saveStarts({ ...otherStarts, [showing.id]: showing.start });
    return outcome;
  }, "addToCalendar");

  return {
    addition,
    outdatedStart: addedStart && !isCurrent && isRelevant ? addedStart : null,
    dismissOutdated: () => saveStarts(otherStarts),
  };
}
