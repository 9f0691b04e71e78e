import {
  formatDollars,
  isSameAddress,
  matches,
  PUBLICATION_ACTIONS,
  roundOf,
} from "@gablemark/domain";
import { readQuery } from "../lib/store.js";
import { notifyOnce } from "../notifications/notify.js";
import { searchesByBuyer } from "./matching.js";

const readEvents = (server, deal) =>
  readQuery(
    server,
    server.db.collection(`deals/${deal.id}/events`).orderBy("version"),
  );

const readAlertedSearches = (server, deal) =>
  searchesByBuyer(
    server,
    deal,
    (search) => search.notify && matches(search, deal),
  );

/** A buyer gets at most one alert for each round of a deal. */
const sendAlerts = (server, deal, buyerIds, { title, priceNote = "" }) =>
  notifyOnce(server, `${deal.id}_${deal.round}`, buyerIds, {
    kind: "new_match",
    title,
    dealId: deal.id,
    address: deal.address,
    spread: deal.spread,
    body: `${deal.address}, ${deal.city}: ${formatDollars(deal.askingPrice)}${priceNote}, with an estimated spread of ${formatDollars(deal.spread)}.`,
  });

/** The content with which the deal was last live in an earlier round, or null. */
async function readPreviousListing(server, deal) {
  if (deal.round === 1) return null;
  const events = await readEvents(server, deal);
  const acceptance = events.findLast(
    ({ action, round }) => action === "accept" && round < deal.round,
  );
  return acceptance
    ? roundOf(events, acceptance.round).submission.content
    : null;
}

function describeListing(deal, previous) {
  if (!previous || !isSameAddress(previous, deal))
    return { title: "A new deal matches your search" };
  const oldPrice = formatDollars(previous.askingPrice);
  if (deal.askingPrice < previous.askingPrice)
    return {
      title: "Price drop on a matching deal",
      priceNote: `, down from ${oldPrice}`,
    };
  if (deal.askingPrice > previous.askingPrice)
    return {
      title: "Price increase on a matching deal",
      priceNote: `, up from ${oldPrice}`,
    };
  return { title: "A matching deal is back on the market" };
}

/** For a deal that has gone live. */
export async function alertMatchingBuyers(server, deal) {
  const [searches, previousListing] = await Promise.all([
    readAlertedSearches(server, deal),
    readPreviousListing(server, deal),
  ]);
  await sendAlerts(
    server,
    deal,
    [...searches.keys()],
    describeListing(deal, previousListing),
  );
}

/** Alerts the buyers whose searches match `deal` only since the event `correction`. */
export async function alertNewlyMatchingBuyers(server, deal, correction) {
  const events = await readEvents(server, deal);
  const { totalRepairs, spread } = events.findLast(
    ({ action, version }) =>
      PUBLICATION_ACTIONS.includes(action) && version < correction.version,
  );
  if (deal.totalRepairs >= totalRepairs && deal.spread <= spread) return;

  const previousDeal = { ...deal, totalRepairs, spread };
  const buyerIds = [...(await readAlertedSearches(server, deal))]
    .filter(
      ([, searches]) =>
        !searches.some((search) => matches(search, previousDeal)),
    )
    .map(([buyerId]) => buyerId);
  await sendAlerts(server, deal, buyerIds, {
    title: "A corrected report now matches your search",
  });
}
