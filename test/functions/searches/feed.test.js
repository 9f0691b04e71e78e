import { matches, NO_CRITERIA } from "@gablemark/domain";
import { FEED_PAGE, buildFeedQuery } from "../../../services/FeedService.js";
import {
  buildCriteria,
  createLiveDeal,
  createRandom,
  DEAL_POSITION,
  generateCriteria,
  generateListing,
  generatePosition,
  matchesByBruteForce,
  offsetPosition,
  runQuery,
  writeDocuments,
} from "../../support/server/index.js";
import { NOW, startServer } from "../helpers.js";

const SORT_KEYS = {
  newest: (deal) => -deal.liveAt,
  price: (deal) => deal.askingPrice,
  spread: (deal) => -deal.spread,
};

let server;

beforeEach(() => {
  server = startServer();
});

const getIds = (deals) => deals.map(({ id }) => id);

const writeDeals = (deals) =>
  writeDocuments(
    server,
    deals.map(({ id, ...fields }) => [`deals/${id}`, fields]),
  );

/** As in the app: Firestore narrows to a box and the device trims that to the circle. */
async function loadFeed(criteria, sort, limit) {
  const inBox = await runQuery(server, {
    ...buildFeedQuery(criteria, sort),
    limit,
  });
  return inBox.filter((deal) => matches(criteria, deal));
}

async function seedDeals(random) {
  const deals = Array.from({ length: 300 }, (_, index) => ({
    id: `deal-${index}`,
    status: random.chance(0.85)
      ? "live"
      : random.pick(["submitted", "under_contract", "sold", "withdrawn"]),
    liveAt: new Date(NOW - index * 1_000),
    ...generatePosition(random, DEAL_POSITION, 40),
    ...generateListing(random),
  }));
  await writeDeals(deals);
  return deals.filter(({ status }) => status === "live");
}

test.each(Object.keys(SORT_KEYS))(
  "sorted by %s, the feed equals brute force for 30 seeded searches",
  async (sort) => {
    const random = createRandom("feed", sort);
    const liveDeals = await seedDeals(random);
    const getSortKey = SORT_KEYS[sort];
    const returnedDeals = [];

    for (let index = 0; index < 30; index++) {
      const center = random.chance(0.8)
        ? generatePosition(random, DEAL_POSITION, 30)
        : null;
      const criteria = generateCriteria(random, center);
      const expected = liveDeals.filter((deal) =>
        matchesByBruteForce(criteria, deal),
      );

      const feed = await loadFeed(criteria, sort);

      expect(getIds(feed).sort()).toEqual(getIds(expected).sort());
      expect(feed).toEqual(
        feed.toSorted((a, b) => getSortKey(a) - getSortKey(b)),
      );
      returnedDeals.push(...feed);
    }

    expect(
      returnedDeals.some(({ propertyType }) => propertyType === "land"),
    ).toBe(true);
    expect(returnedDeals.some(({ spread }) => spread < 0)).toBe(true);
  },
);

test("doubling the limit extends the list with no gap or repeat, despite equal prices", async () => {
  const liveDeals = await seedDeals(createRandom("paging"));
  const allIds = getIds(await loadFeed(NO_CRITERIA, "price"));

  for (const limit of [FEED_PAGE, 2 * FEED_PAGE, 4 * FEED_PAGE]) {
    expect(getIds(await loadFeed(NO_CRITERIA, "price", limit))).toEqual(
      allIds.slice(0, limit),
    );
  }
  expect(allIds).toHaveLength(liveDeals.length);
});

/** The point `miles` from `origin` along a great circle with an initial `bearing` in degrees. */
function findDestination(origin, bearing, miles) {
  const [lat, heading] = [origin.lat, bearing].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const arc = miles / 3958.8;
  const endLat = Math.asin(
    Math.sin(lat) * Math.cos(arc) +
      Math.cos(lat) * Math.sin(arc) * Math.cos(heading),
  );
  const lngDelta = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * Math.sin(endLat),
  );
  return {
    lat: (endLat * 180) / Math.PI,
    lng: origin.lng + (lngDelta * 180) / Math.PI,
  };
}

test.each([
  ["Columbus", 10, DEAL_POSITION],
  ["Anchorage", 500, { lat: 61.18, lng: -149.88 }],
])(
  "around %s, deals five feet inside a %i-mile radius show and those five feet outside don't",
  async (_, radiusMiles, center) => {
    const listing = {
      status: "live",
      liveAt: new Date(NOW),
      ...generateListing(createRandom("edge")),
    };
    const buildRing = (name, miles) =>
      Array.from({ length: 72 }, (_, index) => ({
        id: `${name}-${index}`,
        ...listing,
        ...findDestination(center, index * 5, miles),
      }));
    const inside = buildRing("inside", radiusMiles - 0.001);
    await writeDeals([...inside, ...buildRing("outside", radiusMiles + 0.001)]);

    const feed = await loadFeed(
      buildCriteria({
        centerLat: center.lat,
        centerLng: center.lng,
        radiusMiles,
      }),
      "newest",
    );

    expect(getIds(feed).sort()).toEqual(getIds(inside).sort());
  },
);

test("accepted land with a negative spread shows under every sort", async () => {
  const content = {
    propertyType: "land",
    askingPrice: 300_000,
    ...offsetPosition(DEAL_POSITION, { milesEast: 4 }),
  };
  const land = await createLiveDeal(server, { content });

  for (const sort of Object.keys(SORT_KEYS)) {
    expect(await loadFeed(buildCriteria(), sort)).toMatchObject([
      { id: land.id, spread: -139_000 },
    ]);
  }
});
