import { isApprovedBuyer } from "@gablemark/domain";
import { readPaths, readQuery } from "../lib/store.js";

/** Approved buyers' searches that hold the deal in their box and pass `fits`, by buyer id. */
export async function searchesByBuyer(server, deal, fits) {
  const holdingDeal = server.db
    .collection("savedCriteria")
    .where("south", "<=", deal.lat)
    .where("north", ">=", deal.lat)
    .where("west", "<=", deal.lng)
    .where("east", ">=", deal.lng);
  const byBuyer = new Map();
  for (const search of await readQuery(server, holdingDeal)) {
    if (fits(search, deal))
      byBuyer.set(search.buyerId, [
        ...(byBuyer.get(search.buyerId) ?? []),
        search,
      ]);
  }
  const buyers = await readPaths(
    server,
    [...byBuyer.keys()].map((id) => `users/${id}`),
  );
  return new Map(
    buyers.filter(isApprovedBuyer).map(({ id }) => [id, byBuyer.get(id)]),
  );
}
