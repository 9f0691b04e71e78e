import { getZonedDay, plusDays, SLOT_MINUTES } from "@gablemark/domain";
import { getZonedInstant } from "../../../functions/lib/propertyTime.js";
import { getReviewer } from "./deals.js";
import { getDocument, listDocuments } from "./documents.js";

/**
 * Opens one window and returns it as stored. `day` (YYYY-MM-DD), `from` and `to`
 * (minutes since midnight) are in the property's time zone. The default is three
 * days ahead at 10:00, for four hours when vacant and one slot when occupied.
 */
export async function addWindow(server, deal, options = {}) {
  const {
    day = plusDays(getZonedDay(deal.timeZone, server.now), 3),
    from = 10 * 60,
    to = from + (deal.occupancy === "occupied" ? SLOT_MINUTES : 4 * 60),
  } = options;
  await server.callAction(getReviewer(deal), "showings.addTimes", {
    dealId: deal.id,
    days: [day],
    ranges: [{ from, to }],
  });
  const windows = await listDocuments(server, "availabilityWindows", {
    dealId: deal.id,
  });
  const start = getZonedInstant(deal.timeZone, day, from);
  return windows.find((window) => window.start === start);
}

/** Writes the document that the app writes when a buyer opens the current report. */
export async function viewReport(server, buyer, dealId) {
  const report = await getDocument(server, `damageReports/${dealId}`);
  await server.db.doc(`reportViews/${dealId}_${buyer.uid}`).set({
    dealId,
    buyerId: buyer.uid,
    reportVersion: report.version,
    viewedAt: new Date(server.now),
  });
}

/** The input of showings.book. */
export const buildSlotInput = (window, start = window.start) => ({
  dealId: window.dealId,
  windowId: window.id,
  start,
});

/** Views the report, books `start` (default: the window's) and returns the stored showing. */
export async function bookShowing(server, buyer, window, start) {
  await viewReport(server, buyer, window.dealId);
  const { showingId } = await server.callAction(
    buyer,
    "showings.book",
    buildSlotInput(window, start),
  );
  return getDocument(server, `showings/${showingId}`);
}
