import {
  claimHolder,
  HOUR,
  isOverdue,
  MINUTE,
  summarizeStats,
  waitStep,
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
])("claimHolder of a %s claim", (_, claimedUntil, expected) => {
  expect(claimHolder({ claimedBy: "reviewer-1", claimedUntil }, NOW)).toBe(
    expected,
  );
});

describe("summarizeStats", () => {
  const buildTally = (waitDuration, overrides) => ({
    waits: { [waitStep(waitDuration)]: 1 },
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
      waits: { [waitStep(HOUR)]: 3, [waitStep(9 * HOUR)]: 1 },
      rounds: { 1: { count: 4 } },
    };
    expect(summarizeStats([tally]).medianWait).toBe(HOUR);
  });

  test("waits round to five minutes", () => {
    expect(summarizeStats([buildTally(13 * MINUTE)]).medianWait).toBe(
      15 * MINUTE,
    );
  });

  test("sums decisions by round across days", () => {
    const tallies = [
      buildTally(HOUR),
      buildTally(30 * HOUR, { inTime: 0 }),
      buildTally(HOUR, { rounds: { 2: { count: 1, accepted: 1 } } }),
    ];
    expect(summarizeStats(tallies)).toMatchObject({
      decided: 3,
      inTime: 2,
      rounds: [
        { key: "1", count: 2, accepted: 0 },
        { key: "2", count: 1, accepted: 1 },
      ],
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
