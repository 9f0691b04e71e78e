import { formatDollars, NO_CRITERIA } from "@gablemark/domain";
import { findOrCreateAuthUser } from "../../functions/accounts/authUsers.js";
import { enrollUser } from "../../functions/accounts/registration.js";
import { DEMO_ACCOUNTS } from "../demoAccounts.js";
import { storeDocument } from "./media.js";
import { COLUMBUS, INDIANAPOLIS, KANSAS_CITY } from "./metros.js";

const SIGN_UP_HOURS_AGO = 35 * 24;
const RECENT_APPLICATION_HOURS_AGO = 9;

/** By first name: [label, metro, criteria]. A buyer's markets are the metros of their searches. */
const SAVED_SEARCHES = {
  Jordan: [
    ["Columbus flips", COLUMBUS, { maxPrice: 150_000, minSpread: 40_000 }],
    [
      "Indy rentals",
      INDIANAPOLIS,
      { maxPrice: 130_000, maxRepairs: 35_000, minBeds: 2 },
    ],
  ],
  Alicia: [["Anything in Columbus", COLUMBUS, { minSpread: 25_000 }]],
  Ben: [["Big spreads", COLUMBUS, { minSpread: 50_000 }]],
  Chloe: [
    ["Under 120k", COLUMBUS, { maxPrice: 120_000 }],
    ["KC doubles", KANSAS_CITY, { propertyTypes: ["multi_2_4"] }],
  ],
  Elias: [["Three beds and up", COLUMBUS, { minBeds: 3, minSpread: 35_000 }]],
  Farah: [
    ["Columbus starter homes", COLUMBUS, { maxPrice: 110_000 }],
    ["Indy flips", INDIANAPOLIS, { minSpread: 40_000 }],
  ],
  Grant: [
    ["Heavy rehabs", COLUMBUS, { minSpread: 45_000 }],
    ["KC flips", KANSAS_CITY, { minSpread: 35_000 }],
  ],
  Hana: [
    ["Light work only", COLUMBUS, { maxRepairs: 25_000 }],
    ["Indy, light work", INDIANAPOLIS, { maxRepairs: 25_000 }],
  ],
  Isaac: [
    ["Under 100k", COLUMBUS, { maxPrice: 100_000 }],
    ["Indy under 100k", INDIANAPOLIS, { maxPrice: 100_000 }],
  ],
  Lucia: [
    ["Kansas City", KANSAS_CITY, { maxPrice: 180_000, minSpread: 25_000 }],
  ],
};

const toMarket = ({ city, state, lat, lng }) => ({
  name: `${city}, ${state}`,
  lat,
  lng,
});
const getFirstName = ({ name }) => name.split(" ")[0];

async function seedBuyer(server, userIds, account, index) {
  const { name, buyerStatus = "approved" } = account;
  const uid = userIds[getFirstName(account)];
  const searches = SAVED_SEARCHES[getFirstName(account)] ?? [];
  const hoursAgo =
    buyerStatus === "approved"
      ? SIGN_UP_HOURS_AGO
      : RECENT_APPLICATION_HOURS_AGO;
  const maxPurchase = 100_000 + index * 20_000;
  const fundsType = index % 3 === 1 ? "lender" : "cash";
  const proofOfFunds = await storeDocument(server, uid, {
    kind: "funds",
    title: fundsType === "cash" ? "Account statement" : "Lender letter",
    lines: [
      `Prepared for ${name}`,
      `Funds available: ${formatDollars(maxPurchase)}`,
      "Sample document",
    ],
  });
  const metros =
    searches.length > 0 ? searches.map(([, metro]) => metro) : [COLUMBUS];
  await server.callAction({ uid, hoursAgo }, "accounts.apply", {
    fundsType,
    maxPurchase,
    markets: metros.map(toMarket),
    documents: [proofOfFunds],
  });
  if (buyerStatus === "pending") return;

  await server.callAction(
    { uid: userIds.Sam, hoursAgo: hoursAgo - 3 },
    "accounts.decideBuyer",
    {
      buyerId: uid,
      round: 1,
      status: buyerStatus,
      ...(buyerStatus === "denied" && {
        explanation:
          "The statement is more than 90 days old. Send one from this month and we’ll look again.",
      }),
    },
  );
  for (const [label, metro, criteria] of searches) {
    const market = toMarket(metro);
    await server.callAction({ uid, hoursAgo: hoursAgo - 4 }, "searches.save", {
      label,
      notify: true,
      criteria: {
        ...NO_CRITERIA,
        ...criteria,
        placeName: market.name,
        centerLat: market.lat,
        centerLng: market.lng,
      },
    });
  }
}

/** Resolves to each account's uid, by first name. */
export async function seedAccounts(server) {
  const context = server.getContext(SIGN_UP_HOURS_AGO);
  const userIds = {};
  for (const [index, account] of DEMO_ACCOUNTS.entries()) {
    const { role, name, email } = account;
    const authUser = await findOrCreateAuthUser(context, email);
    // 555-0100 to 555-0199 are reserved for fiction.
    await enrollUser(context, authUser, {
      role,
      name,
      phone: `+16145550${110 + index}`,
    });
    userIds[getFirstName(account)] = authUser.uid;
    if (role === "buyer") await seedBuyer(server, userIds, account, index);
  }
  return userIds;
}
