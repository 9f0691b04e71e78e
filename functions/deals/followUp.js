import { PUBLICATION_ACTIONS } from "@gablemark/domain";
import { resumeOwnerErasure } from "../accounts/closing.js";
import { stopWaitingOnWholesaler } from "../conversations/marking.js";
import { readPath } from "../lib/store.js";
import { scheduleReviewDraftExpiry } from "../reviews/draftExpiry.js";
import { markRepeatedAddress } from "../reviews/sameAddress.js";
import {
  alertMatchingBuyers,
  alertNewlyMatchingBuyers,
} from "../searches/alerts.js";

/** Work that follows an event but shouldn't slow the tap that caused it. Safe to repeat. */
export async function followUpDealEvent(server, dealId, event) {
  await scheduleReviewDraftExpiry(server, dealId, event);
  await stopWaitingOnWholesaler(server, dealId, event);
  if (event.action === "markFellThrough")
    await resumeOwnerErasure(server, dealId);
  const isPublication = PUBLICATION_ACTIONS.includes(event.action);
  if (!isPublication && !event.content) return;
  const deal = await readPath(server, `deals/${dealId}`);
  if (deal?.status !== event.status || deal.round !== event.round) return;

  if (event.action === "accept") {
    await alertMatchingBuyers(server, deal);
  } else if (event.action === "correctReport") {
    await alertNewlyMatchingBuyers(server, deal, event);
  } else {
    await markRepeatedAddress(server, deal);
  }
}
