import {
  flipAssumptionsSchema,
  flipProfit,
  monthlyPayment,
  parseFlipAssumptions,
  parseRentalAssumptions,
  rentalAssumptionsSchema,
  rentalReturn,
  USUAL_ASSUMPTIONS,
  workFlip,
  workRental,
} from "../../functions/domain/index.js";
import { getErrors } from "./fixtures.js";

const DEAL = {
  assessedArv: 150_000,
  askingPrice: 100_000,
  totalRepairs: 10_200,
};

describe("published examples", () => {
  test("flip profit", () => {
    expect(
      flipProfit({
        arv: 150_000,
        price: 75_600,
        repairs: 25_000,
        buyingCosts: 0,
        holdingCosts: 2_000,
        financingCosts: 6_000,
        sellingPercent: 6,
      }),
    ).toBe(32_400);
  });

  test("cap rate", () => {
    expect(
      rentalReturn({
        annualRent: 12 * 3_750,
        runningCosts: 25_200,
        cost: 450_000,
      }),
    ).toMatchObject({ netIncome: 19_800, capRatePercent: 4.4 });
  });

  test("cash-on-cash return", () => {
    expect(
      rentalReturn({
        annualRent: 30_000,
        vacancyPercent: 8,
        runningCosts: 3_000 + 2_000 + 1_300 + 3_000,
        cost: 300_000,
        loanPayments: 17_267,
        cashIn: 67_000,
      }),
    ).toMatchObject({
      netIncome: 18_300,
      cashFlow: 1_033,
      capRatePercent: 6.1,
      cashOnCashPercent: expect.closeTo(1.54, 2),
    });
  });

  test("mortgage payment", () => {
    expect(
      monthlyPayment({ principal: 300_000, annualRatePercent: 6.5, years: 30 }),
    ).toBe(1_896);
  });
});

test.each([
  [120_000, 0, 1_000],
  [120_000, 1e-14, 1_000],
  [0, 7, 0],
])(
  "a ten-year loan of %i at %p percent costs %i a month",
  (principal, annualRatePercent, expected) => {
    expect(monthlyPayment({ principal, annualRatePercent, years: 10 })).toBe(
      expected,
    );
  },
);

describe("workFlip", () => {
  const parseAssumptions = (overrides) =>
    flipAssumptionsSchema.parse({ ...USUAL_ASSUMPTIONS.flip, ...overrides });

  test("subtracts each default cost from the spread", () => {
    expect(workFlip(DEAL, parseAssumptions())).toEqual({
      buyingCosts: 2_000,
      holdingCosts: 3_000,
      financingCosts: 0,
      sellingCosts: 12_000,
      profit: 22_800,
    });
  });

  test("charges interest on the borrowed share of price and repairs", () => {
    expect(
      workFlip(DEAL, parseAssumptions({ borrowedPercent: "80%" }))
        .financingCosts,
    ).toBe(4_408);
  });

  test("the same spread is a loss on an expensive house", () => {
    const deal = { ...DEAL, assessedArv: 800_000, askingPrice: 750_000 };
    expect(workFlip(deal, parseAssumptions()).profit).toBe(-42_200);
  });

  test("a holding time in years is not read as months", () => {
    expect(
      getErrors(flipAssumptionsSchema, {
        ...USUAL_ASSUMPTIONS.flip,
        months: "1 year",
      }),
    ).toHaveProperty("months");
  });
});

describe("workRental", () => {
  const parseAssumptions = (overrides) =>
    rentalAssumptionsSchema.parse({
      ...USUAL_ASSUMPTIONS.rental,
      monthlyRent: "1,500",
      ...overrides,
    });

  test("finances the price and pays for repairs in cash", () => {
    expect(workRental(DEAL, parseAssumptions())).toMatchObject({
      netIncome: 10_260,
      loanPayments: 5_988,
      cashFlow: 4_272,
      cashIn: 37_200,
      capRatePercent: expect.closeTo(9.31, 2),
      cashOnCashPercent: expect.closeTo(11.48, 2),
    });
  });

  test("cash-on-cash is null when no cash goes in", () => {
    const assumptions = parseAssumptions({
      downPercent: "0",
      buyingPercent: "0",
    });
    expect(
      workRental({ ...DEAL, totalRepairs: 0 }, assumptions).cashOnCashPercent,
    ).toBeNull();
  });

  test("accepts a rate quoted in eighths of a percent", () => {
    expect(parseAssumptions({ ratePercent: "6.875" }).ratePercent).toBe(6.875);
  });
});

describe("a cash purchase", () => {
  const rental = {
    ...USUAL_ASSUMPTIONS.rental,
    monthlyRent: "1,250",
    years: "",
  };

  test("of a rental needs neither the loan's years nor its rate", () => {
    const { data } = parseRentalAssumptions({
      ...rental,
      downPercent: "100%",
      ratePercent: "",
    });
    expect(workRental(DEAL, data)).toMatchObject({
      loanPayments: 0,
      cashFlow: 7_800,
    });
  });

  test("is the only rental that needs no years", () => {
    expect(parseRentalAssumptions(rental).error.issues).toMatchObject([
      { path: ["years"] },
    ]);
  });

  test("of a flip needs no rate", () => {
    const { data } = parseFlipAssumptions({
      ...USUAL_ASSUMPTIONS.flip,
      ratePercent: "",
    });
    expect(workFlip(DEAL, data).financingCosts).toBe(0);
  });
});
