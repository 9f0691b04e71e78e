import { MOST_PRICE } from "@gablemark/domain";
import { seedConversations } from "../../../dev/seed/conversations.js";
import { defineDeal } from "../../../dev/seed/deals/defineDeal.js";
import { DEMO_DEALS } from "../../../dev/seed/deals/index.js";
import { seedSales } from "../../../dev/seed/sales.js";
import { seedAccounts } from "../../../dev/seed/seedAccounts.js";
import { seedDeal } from "../../../dev/seed/seedDeal.js";
import { enrollUser } from "../../../functions/accounts/registration.js";
import { listDocuments } from "../server/documents.js";

/** 120 characters, the longest address that the schema accepts. */
const buildLongestAddress = (streetNumber) =>
  `${streetNumber} North Doctor Martin Luther King Junior Memorial Boulevard Southwest Extension, Building Seventeen, Apartment 2204B`;

/** The longest address, the highest price and a negative spread. */
const defineExtremeDeal = (streetNumber, laterHistory) =>
  defineDeal(
    { city: "Washington Court House", state: "OH" },
    {
      address: buildLongestAddress(streetNumber),
      location: ["43160", 39.5364, -83.4391],
      building: [50, 49.5, 96_000, 1800],
      owner: "Teresa",
      occupancy: "occupied",
      askingPrice: MOST_PRICE,
      arv: 48_000_000,
      repairs: { roof: 1_250_000, interior: 4_900_000, foundation: 5_000_000 },
      history: [[300, "submitDeal"], ...laterHistory],
    },
  );

const findDemoDeal = (address) =>
  DEMO_DEALS.find((deal) => deal.address === address);

const DEALS = {
  live: findDemoDeal("1186 Marlowe St"),
  occupied: findDemoDeal("2219 Brickyard Ave"),
  withoutTimes: findDemoDeal("1215 Cinder Path"),
  rejected: findDemoDeal("2750 Hollin Gate Rd"),
  overpriced: findDemoDeal("88 Quarry Bend"),
  submitted: findDemoDeal("412 Alder Row"),
  resubmitted: findDemoDeal("1937 Kestrel Ave"),
  draft: findDemoDeal("907 Thistledown Dr"),
  underContract: findDemoDeal("3321 Pennyroyal Pl"),
  fellThrough: findDemoDeal("5818 Drover Ln"),
  extremeSubmitted: defineExtremeDeal(14801, []),
  extremeRejected: defineExtremeDeal(14802, [
    [290, "rejectDeal", { reasons: ["price"] }],
  ]),
  extremeLive: defineExtremeDeal(14803, [
    [290, "acceptDeal"],
    [290, "addTimes"],
    [9, "bookShowing", { buyer: "Jordan", dayOffset: 4, hour: 11 }],
    [8, "makeOffer", { buyer: "Jordan", amount: 49_500_000, closesInDays: 9 }],
  ]),
};

/** The seed derives each deal's id from its address. */
export const DEAL_IDS = Object.fromEntries(
  Object.entries(DEALS).map(([name, { address }]) => [
    name,
    address.toLowerCase().replace(/\W+/g, "-"),
  ]),
);

export const getEmail = (firstName) =>
  `${firstName.toLowerCase()}@gablemark.test`;

/** Adds Noah, who has not chosen a role, and Sid, who is suspended. */
async function seedExtraAccounts(server) {
  const context = server.getContext(0);
  const createAuthUser = (firstName) =>
    context.auth.createUser({
      email: getEmail(firstName),
      emailVerified: true,
    });
  const newUser = await createAuthUser("Noah");
  const suspendedUser = await createAuthUser("Sid");
  await enrollUser(context, suspendedUser, {
    role: "wholesaler",
    name: "Sid Marlow",
    phone: "+16145550199",
  });
  await server.db
    .doc(`users/${suspendedUser.uid}`)
    .update({ suspendedAt: new Date(context.now) });
  return { Noah: newUser.uid, Sid: suspendedUser.uid };
}

/**
 * Seeds the demo accounts and one deal in each state that the screens show.
 * `server` comes from createSeedServer. Resolves to the ids that it generated.
 */
export async function seedScenario(server) {
  const userIds = {
    ...(await seedAccounts(server)),
    ...(await seedExtraAccounts(server)),
  };
  await seedSales(server, [DEALS.submitted, DEALS.live, DEALS.overpriced]);
  for (const [index, deal] of Object.values(DEALS).entries()) {
    await seedDeal({ ...server, userIds }, { ...deal, index });
  }
  await seedConversations({ ...server, userIds });
  // Dated tomorrow, so that the claim cannot expire during a run.
  await server.callAction(
    { uid: userIds.Sam, hoursAgo: -24 },
    "reviews.claim",
    { dealId: DEAL_IDS.extremeSubmitted },
  );
  const buyerId = userIds.Jordan;
  const [showing] = await listDocuments(server, "showings", {
    buyerId,
    dealId: DEAL_IDS.live,
  });
  const [search] = await listDocuments(server, "savedCriteria", {
    label: "Columbus flips",
  });
  return {
    userIds,
    wholesalerId: userIds.Dana,
    showingId: showing.id,
    searchId: search.id,
  };
}

/** Replaces :showingId and :searchId in `path` with the ids in `scenario`. */
export const buildPath = (path, scenario) =>
  path.replace(/:(\w+)/g, (match, name) => scenario[name]);
