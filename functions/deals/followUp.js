import { readPath } from "../lib/store.js";
import { scheduleReviewDraftExpiry } from "../reviews/draftExpiry.js";
import { markRepeatedAddress } from "../reviews/sameAddress.js";
import { alertMatchingBuyers } from "../searches/alerts.js";

/** Work that follows an event but shouldn't slow the tap that caused it. Safe to repeat. */
export async function followUpDealEvent(server, dealId, event) {
  await scheduleReviewDraftExpiry(server, dealId, event);
  if (event.action !== "accept" && !event.content) return;
  const deal = await readPath(server, `deals/${dealId}`);
  if (deal?.status !== event.status || deal.round !== event.round) return;

  if (event.action === "accept") {
    await alertMatchingBuyers(server, deal);
  } else {
    await markRepeatedAddress(server, deal);
  }
}
