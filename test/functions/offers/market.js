import {
  createApprovedBuyer,
  createLiveDeal,
  createUser,
} from "../../support/server/index.js";
import { startServer } from "../helpers.js";

/** A live deal that closes on Jan 25, two weeks after NOW, with two approved buyers. */
export async function startMarket() {
  const server = startServer();
  const [reviewer, wholesaler] = await Promise.all([
    createUser(server, "reviewer"),
    createUser(server, "wholesaler"),
  ]);
  const [buyer, otherBuyer, deal] = await Promise.all([
    createApprovedBuyer(server, { reviewer }),
    createApprovedBuyer(server, { reviewer }),
    createLiveDeal(server, {
      wholesaler,
      reviewer,
      content: { closingDate: "2027-01-25" },
    }),
  ]);
  const callDealAction = (user, action, input, options) =>
    server.callAction(
      user,
      `deals.${action}`,
      { dealId: deal.id, ...input },
      options,
    );
  return {
    server,
    reviewer,
    wholesaler,
    buyer,
    otherBuyer,
    deal,
    callDealAction,
  };
}
