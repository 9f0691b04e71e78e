import { gunzipSync, gzipSync } from "node:zlib";
import {
  DAY,
  DEAL_FIELDS,
  LEAST_SEARCHES_FOR_DEMAND,
  matchesProperty,
  MONEY_CRITERIA,
  MOST_PRICE,
  summarizeDemand,
} from "@gablemark/domain";
import {
  dealInput,
  readsDeal,
  requireVisible,
} from "../deals/transitionDeal.js";
import { countOf, readPaths } from "../lib/store.js";
import { searchesByBuyer } from "../searches/matching.js";

// The saved searches are read once a round, and stored as `buyerPriceLimits`: for each
// buyer, only the money limits of the searches that fit. The app receives only counts.

const DEMAND_TTL_MS = 7 * DAY;

export const getDemandReads = ({ dealId }) => ({ demand: `demand/${dealId}` });

/** A search's money limits, with its highest price capped at what the buyer is qualified for. */
function getPriceLimits(search, maxPurchase = MOST_PRICE) {
  const limits = MONEY_CRITERIA.filter((name) => search[name] !== null).map(
    (name) => [name, search[name]],
  );
  return {
    ...Object.fromEntries(limits),
    maxPrice: Math.min(search.maxPrice ?? Infinity, maxPurchase),
  };
}

async function readBuyerPriceLimits(server, deal) {
  const buyers = [...(await searchesByBuyer(server, deal, matchesProperty))];
  const qualifications = await readPaths(
    server,
    buyers.map(([buyerId]) => `buyerQualifications/${buyerId}`),
  );
  return buyers.map(([, searches], index) =>
    searches.map((search) =>
      getPriceLimits(search, qualifications[index]?.maxPurchase),
    ),
  );
}

/** Uncompressed, about 17,000 searches would exceed the 1 MiB document limit. */
export const storeBuyerPriceLimits = ({ db, now }, deal, buyerPriceLimits) =>
  db.doc(`demand/${deal.id}`).set({
    round: deal.round,
    buyerPriceLimits: gzipSync(JSON.stringify(buyerPriceLimits)),
    expiresAt: new Date(now + DEMAND_TTL_MS),
  });

const hasStoredDemand = ({ demand, deal }) =>
  demand?.round === deal.round && "buyerPriceLimits" in demand;

/** Resolves to false while the marketplace has too few saved searches to tell. */
export async function storeDemandOnce(server, docs) {
  if (hasStoredDemand(docs)) return true;
  const searchCount = await countOf(
    server.db.collection("savedCriteria").limit(LEAST_SEARCHES_FOR_DEMAND),
  );
  if (searchCount < LEAST_SEARCHES_FOR_DEMAND) return false;
  const buyerPriceLimits = await readBuyerPriceLimits(server, docs.deal);
  await storeBuyerPriceLimits(server, docs.deal, buyerPriceLimits);
  return true;
}

/** The round's demand on `arv`, `repairs` and `target`, or null if none is stored. */
export function countStoredDemand(docs, { arv, repairs, target }) {
  if (!hasStoredDemand(docs)) return null;
  const buyerPriceLimits = JSON.parse(gunzipSync(docs.demand.buyerPriceLimits));
  return summarizeDemand(buyerPriceLimits, {
    askingPrice: docs.deal.askingPrice,
    arv,
    repairs,
    target,
  });
}

export const demand = {
  allowedRoles: ["reviewer"],
  input: dealInput({
    arv: DEAL_FIELDS.arvEstimate,
    repairs: DEAL_FIELDS.repairEstimate,
    target: DEAL_FIELDS.askingPrice.nullable(),
  }),
  reads: (input) => ({ ...readsDeal(input), ...getDemandReads(input) }),
  run({ input }, docs) {
    requireVisible(docs);
    return { demand: countStoredDemand(docs, input) };
  },
};
