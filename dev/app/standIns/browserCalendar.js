import { displayClock, displayDate } from "../../../utils/times";

/** The browser's stand-in for services/CalendarService.js. It shows the event and saves nothing. */
export const createBrowserCalendar = ({ showEvent }) => ({
  async openEventForm({ title, start }) {
    showEvent({
      title,
      detail: `Calendar · ${displayDate(start)}, ${displayClock(start)}`,
    });
    return "saved";
  },
});
