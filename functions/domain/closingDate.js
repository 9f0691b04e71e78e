import { daysBetween, getZonedDay } from "./time.js";

export const CLOSING_REMINDER_DAYS = 3;

/** A deal without a closing date has no day after it. */
export const isDayAfterClosing = ({ closingDate }, day) =>
  closingDate !== null && day > closingDate;

/** True from the day of the reminder until the wholesaler moves the date or the deal leaves the market. */
export const needsNewClosingDate = ({ status, closingDate, timeZone }, now) =>
  status === "live" &&
  closingDate !== null &&
  daysBetween(getZonedDay(timeZone, now), closingDate) <= CLOSING_REMINDER_DAYS;
