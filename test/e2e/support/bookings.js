import {
  addWindow,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
} from "../../support/server/index.js";

/** A live vacant deal with a window from 10 AM to 2 PM in three days, its reviewer and an approved buyer. */
export async function createBookableDeal(server) {
  const reviewer = await createUser(server, "reviewer");
  const buyer = await createApprovedBuyer(server, { reviewer });
  const deal = await createLiveDeal(server, { reviewer });
  return { reviewer, buyer, deal, window: await addWindow(server, deal) };
}
