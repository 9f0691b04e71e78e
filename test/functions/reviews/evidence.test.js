import { storeBuyerPriceLimits } from "../../../functions/reviews/demand.js";
import {
  buildCriteria,
  buildStoredSearch,
  createApprovedBuyer,
  createDeniedBuyer,
  createLiveDeal,
  createPendingBuyer,
  createRandom,
  createUser,
  DEAL_POSITION,
  generateCriteria,
  generatePosition,
  getOwner,
  matchesByBruteForce,
  offsetPosition,
  rejectDeal,
  REVIEWER_FIGURES,
  submitDeal,
  writeDocuments,
} from "../../support/server/index.js";
import {
  createMany,
  buildRejection,
  getLastEvent,
  startServer,
} from "../helpers.js";

let server, reviewer, deal;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
  deal = await submitDeal(server);
});

const getEvidence = () =>
  server.callAction(reviewer, "reviews.evidence", { dealId: deal.id });

async function getDemand(target) {
  const { demand } = await server.callAction(reviewer, "reviews.demand", {
    dealId: deal.id,
    ...REVIEWER_FIGURES,
    target,
  });
  return demand;
}

const writeSearches = (searches) =>
  writeDocuments(
    server,
    searches.map((search, index) => [`savedCriteria/${index}`, search]),
  );

describe("demand", () => {
  /** Stores three searches per buyer, and returns those of the approved buyers. */
  async function seedSearches() {
    const random = createRandom("demand");
    const buyers = await createMany(20, () =>
      createApprovedBuyer(server, { reviewer }),
    );
    const approvedSearches = [...buyers, ...buyers, ...buyers].map(({ uid }) =>
      buildStoredSearch(
        uid,
        generateCriteria(random, generatePosition(random, DEAL_POSITION, 15)),
      ),
    );
    const unapprovedBuyers = [
      await createPendingBuyer(server),
      await createDeniedBuyer(server),
    ];
    const unapprovedSearches = unapprovedBuyers.map(({ uid }) =>
      buildStoredSearch(uid, buildCriteria()),
    );
    await writeSearches([...approvedSearches, ...unapprovedSearches]);
    return approvedSearches;
  }

  function countByBruteForce(searches, askingPrice) {
    const assessed = {
      ...deal,
      askingPrice,
      assessedArv: REVIEWER_FIGURES.arv,
      totalRepairs: REVIEWER_FIGURES.repairs,
    };
    const matching = searches.filter((search) =>
      matchesByBruteForce(search, assessed),
    );
    return new Set(matching.map(({ buyerId }) => buyerId)).size;
  }

  test("equals a brute-force count of distinct approved buyers at every price", async () => {
    const searches = await seedSearches();
    const prices = Array.from(
      { length: 10 },
      (_, index) => (index + 1) * 20_000,
    );
    const expectedCounts = prices.map((price) =>
      countByBruteForce(searches, price),
    );

    await getEvidence();

    const demands = await Promise.all(prices.map(getDemand));

    expect(demands.map(({ atTarget }) => atTarget)).toEqual(expectedCounts);
    expect(new Set(expectedCounts).size).toBeGreaterThan(2);
  });

  test("at the asking and target prices is frozen into a rejection", async () => {
    const searches = await seedSearches();
    await getEvidence();

    await rejectDeal(server, deal, buildRejection(["price"]));

    expect((await getLastEvent(server, deal)).advice.demand).toEqual({
      atAsking: countByBruteForce(searches, 135_000),
      atTarget: countByBruteForce(searches, 109_750),
    });
  });

  test("is unknown while the marketplace has under ten searches", async () => {
    const buyer = await createApprovedBuyer(server);
    await writeSearches(
      Array(9).fill(buildStoredSearch(buyer.uid, buildCriteria())),
    );

    expect((await getEvidence()).isDemandKnown).toBe(false);
  });

  describe("of one buyer who is qualified for $250,000", () => {
    let buyer;

    beforeEach(async () => {
      buyer = await createApprovedBuyer(server);
      await writeSearches(
        Array(10).fill(buildStoredSearch(buyer.uid, buildCriteria())),
      );
      await getEvidence();
    });

    test.each([
      [250_000, 1],
      [250_001, 0],
    ])("at %i is %i", async (target, expected) => {
      expect((await getDemand(target)).atTarget).toBe(expected);
    });

    test("names no buyer", async () => {
      const results = [await getEvidence(), await getDemand(100_000)];

      expect(JSON.stringify(results)).not.toContain(buyer.uid);
    });

    test("reads the saved searches once a round", async () => {
      const { uid } = await createApprovedBuyer(server);
      await writeSearches([buildStoredSearch(uid, buildCriteria())]);

      await getEvidence();

      expect((await getDemand(100_000)).buyerCount).toBe(1);
    });
  });

  test("of 30,000 searches fits Firestore's 1 MiB document limit", async () => {
    const buyerPriceLimits = Array.from({ length: 30_000 }, (_, index) => [
      {
        maxPrice: 100_000 + (index % 300) * 1_000,
        maxRepairs: (index % 97) * 1_000,
        minSpread: (index % 61) * 1_000,
      },
    ]);

    await storeBuyerPriceLimits(server, deal, buyerPriceLimits);

    expect((await getDemand(100_000)).buyerCount).toBe(30_000);
  });
});

test("nearby deals are the assessed ones within three miles, nearest first", async () => {
  const createDealAt = (offset) =>
    createLiveDeal(server, { reviewer, content: offsetPosition(deal, offset) });
  const farther = await createDealAt({ milesNorth: 2 });
  const nearer = await createDealAt({ milesEast: 1 });
  await createDealAt({ milesNorth: 2.5, milesEast: 2.5 });
  await submitDeal(server);

  const { nearby } = await getEvidence();

  expect(nearby.map(({ id }) => id)).toEqual([nearer.id, farther.id]);
});

test("a duplicate says whether the same wholesaler sent it", async () => {
  const other = await submitDeal(server, {
    content: { address: "418 ALDER ST." },
  });

  expect((await getEvidence()).duplicates).toMatchObject([
    { id: other.id, sameWholesaler: false },
  ]);
});

test("the record counts only this wholesaler's deals", async () => {
  const wholesaler = getOwner(deal);
  await createLiveDeal(server, { reviewer });
  await createLiveDeal(server, { reviewer, wholesaler });
  const { id: dealId } = await createLiveDeal(server, { reviewer, wholesaler });
  await server.callAction(reviewer, "deals.markUnderContract", { dealId });
  await server.callAction(reviewer, "deals.markSold", { dealId });

  expect((await getEvidence()).record).toEqual({
    submitted: 3,
    accepted: 2,
    sold: 1,
  });
});
