import { isAfterClosing, PUBLICATION_ACTIONS } from "@gablemark/domain";
import { resumeOwnerErasure } from "../accounts/closing.js";
import { stopWaitingOnWholesaler } from "../conversations/marking.js";
import { readPath } from "../lib/store.js";
import { scheduleReviewDraftExpiry } from "../reviews/draftExpiry.js";
import {
  markRepeatedAddress,
  clearLastDuplicateMark,
} from "../reviews/sameAddress.js";
import {
  alertMatchingBuyers,
  alertNewlyMatchingBuyers,
} from "../searches/alerts.js";

/** After one of these, a deal no longer makes another at its address a duplicate. */
const ADDRESS_RELEASING_ACTIONS = [
  "reject",
  "withdraw",
  "markSold",
  "markFellThrough",
];

/** Work that follows an event but shouldn't slow the tap that caused it. Safe to repeat. */
export async function followUpDealEvent(server, dealId, event) {
  await scheduleReviewDraftExpiry(server, dealId, event);
  await stopWaitingOnWholesaler(server, dealId, event);
  if (event.action === "markFellThrough")
    await resumeOwnerErasure(server, dealId);
  if (ADDRESS_RELEASING_ACTIONS.includes(event.action))
    await clearLastDuplicateMark(server, dealId);
  const isPublication = PUBLICATION_ACTIONS.includes(event.action);
  if (!isPublication && !event.content && !event.wasExpired) return;
  const deal = await readPath(server, `deals/${dealId}`);
  if (deal?.status !== event.status || deal.round !== event.round) return;
  if (isPublication && isAfterClosing(deal, server.now)) return;

  // Buyers who were alerted before the deal expired are not alerted again.
  if (event.action === "accept" || event.wasExpired) {
    await alertMatchingBuyers(server, deal);
  } else if (event.action === "correctReport") {
    await alertNewlyMatchingBuyers(server, deal, event);
  } else {
    await markRepeatedAddress(server, deal);
  }
}
