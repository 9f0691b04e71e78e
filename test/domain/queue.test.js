import {
  getClaimHolder,
  getQueueRowPricing,
  getTopFlagReason,
  standardFrom,
  HOUR,
  isOverdue,
  MINUTE,
  summarizeStats,
  getWaitBucket,
} from "../../functions/domain/index.js";

const NOW = Date.parse("2027-01-12T15:00Z");

describe("isOverdue", () => {
  test("is false at exactly 24 hours", () => {
    expect(isOverdue(NOW - 24 * HOUR, NOW)).toBe(false);
  });

  test("is true one millisecond later", () => {
    expect(isOverdue(NOW - 24 * HOUR - 1, NOW)).toBe(true);
  });
});

test.each([
  ["current", NOW + 1, "reviewer-1"],
  ["expired", NOW, null],
  ["released", null, null],
])("getClaimHolder of a %s claim", (_, claimedUntil, expected) => {
  expect(getClaimHolder({ claimedBy: "reviewer-1", claimedUntil }, NOW)).toBe(
    expected,
  );
});

describe("a queue row's price gap", () => {
  const getGap = (carriedFigures) =>
    getQueueRowPricing(
      {
        askingPrice: 135_000,
        arvEstimate: 230_000,
        repairEstimate: 25_000,
        carriedFigures,
      },
      standardFrom(null),
    ).gap;

  test("starts from the wholesaler's figures", () => {
    expect(getGap(null)).toBe(-12_500);
  });

  test("uses the figures of the latest decision", () => {
    expect(getGap({ arv: 205_000, repairs: 44_000 })).toBe(25_250);
  });
});

test.each([
  [{ flagReasons: ["price", "time", "contract", "photos"] }, "contract"],
  [{ flagReasons: ["contract"], isDuplicate: true }, "duplicate"],
  [{ flagReasons: ["price"] }, undefined],
])("the top flag of %j is %s", (review, expected) => {
  expect(getTopFlagReason(review)).toBe(expected);
});

describe("summarizeStats", () => {
  const buildTally = (waitDuration, overrides) => ({
    waits: { [getWaitBucket(waitDuration)]: 1 },
    inTime: 1,
    rounds: { 1: { count: 1, accepted: 0 } },
    ...overrides,
  });

  test("is null without decisions", () => {
    expect(summarizeStats([])).toBeNull();
  });

  test.each([
    [[3], 3],
    [[30, 2, 9], 9],
    [[10, 1, 2, 100], 6],
    [[4, 4, 4, 50], 4],
  ])("waits of %j hours have a median of %i", (waitHours, expected) => {
    const tallies = waitHours.map((hours) => buildTally(hours * HOUR));
    expect(summarizeStats(tallies).medianWait).toBe(expected * HOUR);
  });

  test("the median weights each wait by its count", () => {
    const tally = {
      waits: { [getWaitBucket(HOUR)]: 3, [getWaitBucket(9 * HOUR)]: 1 },
      rounds: { 1: { count: 4 } },
    };
    expect(summarizeStats([tally]).medianWait).toBe(HOUR);
  });

  test("waits round to five minutes", () => {
    expect(summarizeStats([buildTally(13 * MINUTE)]).medianWait).toBe(
      15 * MINUTE,
    );
  });

  test("sums decisions across days", () => {
    const tallies = [
      buildTally(HOUR),
      buildTally(30 * HOUR, { inTime: 0 }),
      buildTally(HOUR, { rounds: { 2: { count: 1, accepted: 1 } } }),
    ];
    expect(summarizeStats(tallies)).toMatchObject({
      decided: 3,
      inTime: 2,
      firstTries: { count: 2, accepted: 0 },
      nextTries: { count: 1, accepted: 1 },
    });
  });

  test("lists the most frequent reason first", () => {
    const tallies = [
      buildTally(HOUR, {
        reasons: { photos: { count: 1 }, price: { count: 1 } },
      }),
      buildTally(HOUR, { reasons: { price: { count: 1, accepted: 1 } } }),
    ];
    expect(summarizeStats(tallies).reasons).toEqual([
      { key: "price", count: 2, accepted: 1 },
      { key: "photos", count: 1, accepted: 0 },
    ]);
  });
});
