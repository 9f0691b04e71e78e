import { getClosingReminderTime } from "../../functions/deals/closingDate.js";
import { readPath } from "../../functions/lib/store.js";

async function listWrites(context, deal, path) {
  if (deal.status === "under_contract")
    return [[path, { fellThrough: deal.fellThrough }]];
  if (deal.status !== "live" && deal.status !== "submitted") return [];
  const reviewPath = `reviews/${deal.id}`;
  const review = await readPath(context, reviewPath);
  if ("closingReminderAt" in review) return [];
  return [[reviewPath, { closingReminderAt: getClosingReminderTime(deal) }]];
}

/** Stores the two fields that the Under contract list and the closing reminder query by. */
export const contractsMigration = {
  description: "contracts and closing reminders",
  collectionId: "deals",
  listWrites,
};
