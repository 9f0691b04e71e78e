import { getBookingDeadline, isSameAddress } from "@gablemark/domain";
import { readOpenWindows } from "./availability.js";

/**
 * What submitting `nextDeal` does to `deal`'s times and access instructions, which suit one
 * house, either vacant or occupied. Resolves to the `reviewFields` to write and the `staleWindows` to delete.
 */
export async function planTimesForRound(context, deal, nextDeal) {
  const wasLive = deal.reportVersion > 0;
  const keepsTimes =
    wasLive &&
    isSameAddress(deal, nextDeal) &&
    deal.occupancy === nextDeal.occupancy;
  if (keepsTimes && deal.closingDate === nextDeal.closingDate)
    return { reviewFields: {}, staleWindows: [] };

  const windows = wasLive ? await readOpenWindows(context, deal.id) : [];
  if (keepsTimes) {
    const timesEndAt = new Date(getBookingDeadline(nextDeal, windows));
    return { reviewFields: { timesEndAt }, staleWindows: [] };
  }
  return {
    reviewFields: {
      timesEndAt: new Date(0),
      accessInstructions: "",
      accessChangedAt: new Date(context.now),
    },
    staleWindows: windows,
  };
}
