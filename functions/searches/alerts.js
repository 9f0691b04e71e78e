import { formatDollars, matches } from "@gablemark/domain";
import { notifyOnce } from "../notifications/notify.js";
import { searchesByBuyer } from "./matching.js";

export async function alertMatchingBuyers(server, deal) {
  const buyers = await searchesByBuyer(
    server,
    deal,
    (search) => search.notify && matches(search, deal),
  );
  await notifyOnce(server, `${deal.id}_${deal.round}`, [...buyers.keys()], {
    kind: "new_match",
    dealId: deal.id,
    address: deal.address,
    body: `${deal.address}, ${deal.city}: ${formatDollars(deal.askingPrice)}, with an estimated spread of ${formatDollars(deal.spread)}.`,
  });
}
