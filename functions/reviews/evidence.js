import { gunzipSync, gzipSync } from "node:zlib";
import {
  boxAround,
  DAY,
  LEAST_SEARCHES_FOR_DEMAND,
  matchesProperty,
  milesBetween,
  MONEY_CRITERIA,
} from "@gablemark/domain";
import { dealInput, readsDeal, requireVisible } from "../deals/moveDeal.js";
import { countOf, readQuery } from "../lib/store.js";
import { searchesByBuyer } from "../searches/matching.js";

const ACTIVE = ["submitted", "live", "under_contract"];
const ASSESSED = ["live", "under_contract", "sold"];
const NEARBY_MILES = 3;
const NEARBY_READ = 20;
const MOST_SHOWN = 5;

export async function findDuplicates(server, deal) {
  const sameHome = server.db
    .collection("deals")
    .where("addressKey", "==", deal.addressKey)
    .where("status", "in", ACTIVE);
  return (await readQuery(server, sameHome.limit(MOST_SHOWN)))
    .filter(({ id }) => id !== deal.id)
    .map(({ id, address, status, askingPrice, wholesalerId }) => ({
      id,
      address,
      status,
      askingPrice,
      sameWholesaler: wholesalerId === deal.wholesalerId,
    }));
}

async function findNearby(server, deal) {
  const box = boxAround({
    lat: deal.lat,
    lng: deal.lng,
    radiusMiles: NEARBY_MILES,
  });
  const latestInBox = server.db
    .collection("deals")
    .where("status", "in", ASSESSED)
    .where("lat", ">=", box.south)
    .where("lat", "<=", box.north)
    .where("lng", ">=", box.west)
    .where("lng", "<=", box.east)
    .orderBy("liveAt", "desc")
    .limit(NEARBY_READ);
  return (await readQuery(server, latestInBox))
    .map(
      ({ id, address, status, sqft, assessedArv, totalRepairs, lat, lng }) => ({
        id,
        address,
        status,
        sqft,
        assessedArv,
        totalRepairs,
        miles: milesBetween(deal, { lat, lng }),
      }),
    )
    .filter(({ id, miles }) => id !== deal.id && miles <= NEARBY_MILES)
    .sort((a, b) => a.miles - b.miles)
    .slice(0, MOST_SHOWN);
}

async function recordOf({ db }, { wholesalerId }) {
  const theirs = db
    .collection("deals")
    .where("wholesalerId", "==", wholesalerId);
  const [submitted, accepted, sold] = await Promise.all(
    [
      theirs,
      theirs.where("reportVersion", ">", 0),
      theirs.where("status", "==", "sold"),
    ].map(countOf),
  );
  return { submitted, accepted, sold };
}

const moneyLimits = (search) =>
  Object.fromEntries(
    MONEY_CRITERIA.flatMap((name) =>
      search[name] === null ? [] : [[name, search[name]]],
    ),
  );

async function measureAppetite(server, deal) {
  const searchCount = await countOf(
    server.db.collection("savedCriteria").limit(LEAST_SEARCHES_FOR_DEMAND),
  );
  if (searchCount < LEAST_SEARCHES_FOR_DEMAND) return null;
  const buyers = await searchesByBuyer(server, deal, matchesProperty);
  const appetite = [...buyers.values()].map((searches) =>
    searches.map(moneyLimits),
  );
  await storeAppetite(server, deal, appetite);
  return appetite;
}

/**
 * Lets a rejection quote the server's own counts without searching again.
 * Uncompressed, about 17,000 searches would exceed the 1 MiB document limit.
 */
export const storeAppetite = ({ db, now }, deal, appetite) =>
  db.doc(`demand/${deal.id}`).set({
    round: deal.round,
    appetite: gzipSync(JSON.stringify(appetite)),
    expiresAt: new Date(now + 7 * DAY),
  });

export const readStoredAppetite = (demand, deal) =>
  demand?.round === deal.round ? JSON.parse(gunzipSync(demand.appetite)) : null;

/** What the rest of the marketplace says about a deal. */
export const evidence = {
  allowedRoles: ["reviewer"],
  input: dealInput(),
  reads: readsDeal,
  async run(call, docs) {
    requireVisible(docs);
    const [appetite, duplicates, nearby, record] = await Promise.all(
      [measureAppetite, findDuplicates, findNearby, recordOf].map((find) =>
        find(call, docs.deal),
      ),
    );
    return { appetite, duplicates, nearby, record };
  },
};
