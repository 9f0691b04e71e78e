import { DECISION_ACTIONS, hasEditedSystems } from "@gablemark/domain";
import {
  dealInput,
  readsDeal,
  requireVisible,
} from "../deals/transitionDeal.js";
import { readPath, readQuery } from "../lib/store.js";
import { findDuplicates, isActiveDeal } from "./evidence.js";

const MAX_DEALS = 5;
const MAX_DECISIONS_PER_DEAL = 3;
const MAX_NOTES_PER_DEAL = 3;

/** Other deals at the address, of any status, the latest first. */
async function findDealsAtAddress(server, deal) {
  const latestAtAddress = server.db
    .collection("deals")
    .where("addressKey", "==", deal.addressKey)
    .orderBy("submittedAt", "desc")
    .limit(MAX_DEALS + 1);
  const deals = await readQuery(server, latestAtAddress);
  return deals.filter(({ id }) => id !== deal.id).slice(0, MAX_DEALS);
}

/** Marks the queue row of a deal whose address is not new to us. Safe to repeat. */
export async function markRepeatedAddress(server, deal) {
  if ((await findDealsAtAddress(server, deal)).length === 0) return;
  await server.db.doc(`reviews/${deal.id}`).update({
    wasSubmittedBefore: true,
    isDuplicate: (await findDuplicates(server, deal)).length > 0,
  });
}

/** Clears the duplicate mark of the deal that `dealId` leaves alone at its address, if there is one. */
export async function clearLastDuplicateMark(server, dealId) {
  const deal = await readPath(server, `deals/${dealId}`);
  const activeDeals = deal ? await findDuplicates(server, deal) : [];
  if (activeDeals.length !== 1 || isActiveDeal(deal)) return;
  await server.db
    .doc(`reviews/${activeDeals[0].id}`)
    .update({ isDuplicate: false });
}

async function readSubmissionHistory(context, deal) {
  const { db } = context;
  const [review, decisions, notes] = await Promise.all([
    readPath(context, `reviews/${deal.id}`),
    readQuery(
      context,
      db
        .collection(`deals/${deal.id}/events`)
        .where("action", "in", DECISION_ACTIONS)
        .orderBy("version", "desc")
        .limit(MAX_DECISIONS_PER_DEAL),
    ),
    readQuery(
      context,
      db
        .collection(`reviews/${deal.id}/notes`)
        .orderBy("at", "desc")
        .limit(MAX_NOTES_PER_DEAL),
    ),
  ]);
  return {
    deal,
    decisions,
    notes,
    figures: review.carriedFigures ?? { arv: null, repairs: null },
    hasReport: hasEditedSystems(review.carriedReport),
  };
}

/** Every other submission of a deal's address, with its latest decisions and internal notes. */
export const earlierSubmissions = {
  allowedRoles: ["reviewer"],
  input: dealInput(),
  reads: readsDeal,
  async run(context, docs) {
    requireVisible(docs);
    const deals = await findDealsAtAddress(context, docs.deal);
    return {
      submissions: await Promise.all(
        deals.map((deal) => readSubmissionHistory(context, deal)),
      ),
    };
  },
};
