import { boxAround, getDisplayStatus, milesBetween } from "@gablemark/domain";
import {
  dealInput,
  readsDeal,
  requireVisible,
} from "../deals/transitionDeal.js";
import { countOf, readQuery } from "../lib/store.js";
import { getDemandReads, storeDemandOnce } from "./demand.js";

const ACTIVE = ["submitted", "live", "under_contract"];
const ASSESSED = ["live", "under_contract", "sold"];
const NEARBY_MILES = 3;
const NEARBY_READ = 20;
const MAX_SHOWN = 5;

export const isActiveDeal = ({ status, fellThrough }) =>
  ACTIVE.includes(status) && !fellThrough;

export async function findDuplicates(server, deal) {
  const sameHome = server.db
    .collection("deals")
    .where("addressKey", "==", deal.addressKey)
    .where("status", "in", ACTIVE);
  return (await readQuery(server, sameHome.limit(MAX_SHOWN)))
    .filter((other) => other.id !== deal.id && isActiveDeal(other))
    .map((other) => ({
      id: other.id,
      address: other.address,
      status: getDisplayStatus(other),
      askingPrice: other.askingPrice,
      sameWholesaler: other.wholesalerId === deal.wholesalerId,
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
    .map((other) => ({
      id: other.id,
      address: other.address,
      status: getDisplayStatus(other),
      sqft: other.sqft,
      assessedArv: other.assessedArv,
      totalRepairs: other.totalRepairs,
      miles: milesBetween(deal, other),
    }))
    .filter(({ id, miles }) => id !== deal.id && miles <= NEARBY_MILES)
    .sort((a, b) => a.miles - b.miles)
    .slice(0, MAX_SHOWN);
}

async function countDealsOfWholesaler({ db }, { wholesalerId }) {
  const wholesalerDeals = db
    .collection("deals")
    .where("wholesalerId", "==", wholesalerId);
  const [submitted, accepted, sold] = await Promise.all(
    [
      wholesalerDeals,
      wholesalerDeals.where("reportVersion", ">", 0),
      wholesalerDeals.where("status", "==", "sold"),
    ].map(countOf),
  );
  return { submitted, accepted, sold };
}

/** What the rest of the marketplace says about a deal. */
export const evidence = {
  allowedRoles: ["reviewer"],
  input: dealInput(),
  reads: (input) => ({ ...readsDeal(input), ...getDemandReads(input) }),
  async run(context, docs) {
    requireVisible(docs);
    const { deal } = docs;
    const [duplicates, nearby, record, isDemandKnown] = await Promise.all([
      findDuplicates(context, deal),
      findNearby(context, deal),
      countDealsOfWholesaler(context, deal),
      storeDemandOnce(context, docs),
    ]);
    return { duplicates, nearby, record, isDemandKnown };
  },
};
