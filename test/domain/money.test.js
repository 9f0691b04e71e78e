import * as fc from "fast-check";
import {
  dealSpread,
  formatDollars,
  buildPricePlan,
  describeLoss,
  calculatePriceCeiling,
  priceDeal,
  standardFrom,
} from "../../functions/domain/index.js";
import {
  HOUSE,
  PROPERTY_OPTIONS,
  REVIEWER_FIGURES,
  STANDARD,
} from "./fixtures.js";

test.each([
  [0, "$0"],
  [-0, "$0"],
  [999, "$999"],
  [1_000, "$1,000"],
  [50_000_000, "$50,000,000"],
  [-25_250, "−$25,250"],
])("formatDollars(%p) is %s", (amount, expected) => {
  expect(formatDollars(amount)).toBe(expected);
});

describe("dealSpread", () => {
  test.each([
    ["the wholesaler's estimates before a report", {}, 70_000],
    [
      "assessed figures",
      { assessedArv: 205_000, totalRepairs: 44_000 },
      26_000,
    ],
    [
      "assessed repairs of zero",
      { assessedArv: 205_000, totalRepairs: 0 },
      70_000,
    ],
    ["a loss", { assessedArv: 150_000, totalRepairs: 44_000 }, -29_000],
  ])("reflects %s", (_, assessment, expected) => {
    expect(dealSpread({ ...HOUSE, ...assessment })).toBe(expected);
  });
});

describe("calculatePriceCeiling", () => {
  test.each([
    [250_000, 70, 55_000, 120_000],
    [350_000, 70, 60_000, 185_000],
    [100_000, 70, 20_000, 50_000],
    [100_001, 75, 0, 75_000],
    [40_000, 75, 50_000, -20_000],
  ])(
    "ARV %i at %i percent less %i is %i",
    (arv, percent, repairs, expected) => {
      expect(calculatePriceCeiling({ arv, repairs, percent })).toBe(expected);
    },
  );

  test("equals exact integer arithmetic", () => {
    fc.assert(
      fc.property(
        fc.nat(100_000_000),
        fc.nat(50_000_000),
        fc.nat(100),
        (arv, repairs, percent) => {
          const expected =
            (BigInt(arv) * BigInt(percent)) / 100n - BigInt(repairs);
          expect(calculatePriceCeiling({ arv, repairs, percent })).toBe(
            Number(expected),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("priceDeal", () => {
  const getPricing = (figures) =>
    priceDeal({ askingPrice: 135_000, standard: STANDARD, ...figures });

  test("the worked deal is $25,250 over a target of $109,750", () => {
    expect(getPricing(REVIEWER_FIGURES)).toMatchObject({
      target: 109_750,
      gap: 25_250,
      spread: 26_000,
    });
  });

  test("the worked deal has a spread of $51,250 at its target", () => {
    expect(
      getPricing({ ...REVIEWER_FIGURES, askingPrice: 109_750 }),
    ).toMatchObject({ gap: 0, spread: 51_250 });
  });

  test("the minimum spread sets the target of a cheap house", () => {
    expect(getPricing({ arv: 60_000, repairs: 10_000 })).toMatchObject({
      ceiling: 35_000,
      target: 30_000,
    });
  });

  test.each([
    [74_000, 1_000],
    [74_001, null],
    [200_000, null],
  ])(
    "repairs of %i on an ARV of 100,000 give the target %p",
    (repairs, expected) => {
      expect(getPricing({ arv: 100_000, repairs }).target).toBe(expected);
    },
  );
});

describe("buildPricePlan", () => {
  test.each([
    [109_750, 135_000, 125_000, "needs_seller", 104_750, 5_000],
    [109_750, 135_000, 108_750, "quick_fix", null, 1_000],
    [109_750, 135_000, 108_751, "needs_seller", 104_750, 5_000],
    [109_750, 135_000, 109_650, "needs_seller", 104_750, 5_000],
    [70_000, 110_000, 100_000, "needs_seller", 65_000, 5_000],
    [69_999, 110_000, 100_000, "unlikely", null, null],
    [5_250, 30_000, 25_000, "unlikely", null, null],
    [96_000, 100_000, null, "quick_fix", null, null],
    [65_000, 100_000, null, "needs_seller", 60_000, 5_000],
    [64_999, 100_000, null, "unlikely", null, null],
    [null, 100_000, 90_000, "unlikely", null, null],
  ])(
    "target %p, asking %i and contract %p is %s",
    (target, askingPrice, contractPrice, outlook, sellerPrice, fee) => {
      expect(
        buildPricePlan({
          target,
          deal: { askingPrice, contractPrice },
          reviewPolicy: STANDARD,
        }),
      ).toEqual({ outlook, contractPrice, sellerPrice, fee });
    },
  );
});

test.each([
  [100_000, 104_000, "Asking $100,000 on a $104,000 contract loses $4,000"],
  [104_000, 104_000, null],
  [100_000, null, null],
  [null, 104_000, null],
])(
  "describeLoss for asking %p and contract %p is %p",
  (askingPrice, contractPrice, expected) => {
    expect(describeLoss({ askingPrice, contractPrice })).toBe(expected);
  },
);

describe("standardFrom", () => {
  test("has defaults for every setting", () => {
    expect(standardFrom(null)).toEqual({
      ceilingPercent: 75,
      leastSpread: 20_000,
      feeToKeep: 5_000,
      leastDaysVacant: 7,
      leastDaysOccupied: 10,
    });
  });

  test("overrides only the stored settings", () => {
    expect(standardFrom({ id: "review", ceilingPercent: 70 })).toEqual({
      ...STANDARD,
      ceilingPercent: 70,
    });
  });
});
