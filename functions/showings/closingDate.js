import { isAfterClosing, throwIf } from "@gablemark/domain";
import { readOpenWindows, saveBookingDeadline } from "./availability.js";
import { cancelShowing, readFutureShowings } from "./cancelShowing.js";

/**
 * Cancels the showings after `deal`'s new closing date, unless they outnumber `warnedCount`.
 * Later windows stay, and can be booked again if the date is extended.
 * It reads, so call it before the transaction's writes.
 */
export async function applyClosingDateToShowings(context, deal, warnedCount) {
  const [showings, windows] = await Promise.all([
    readFutureShowings(context, deal.id),
    readOpenWindows(context, deal.id),
  ]);
  const lateShowings = showings.filter(({ start }) =>
    isAfterClosing(deal, start),
  );
  throwIf(lateShowings.length > warnedCount, "closing_strands_showings");
  for (const showing of lateShowings)
    cancelShowing(context, showing, "The deal now closes before that time.");
  saveBookingDeadline(context, deal, windows);
}
