import { estimateValue, plusDays, sum } from "@gablemark/domain";
import { getTruePrice } from "../../support/sales.js";
import { buildSales, buildTwinSale, SUBJECT, TODAY } from "./fixtures.js";

const SALES = buildSales();

const estimate = (sales = SALES, subject = {}) =>
  estimateValue({ subject: { ...SUBJECT, ...subject }, sales, today: TODAY });

const listCompIds = (sales) => estimate(sales).comps.map(({ id }) => id);

const getRangeRatio = ({ low, high }) => high / low;

test("the value is within 4% of the market's price for such a home", () => {
  expect(Math.abs(estimate().value / 200_000 - 1)).toBeLessThan(0.04);
});

test("the size rate is learned from the sales", () => {
  const subject = { ...SUBJECT, sqft: 3_200 };
  const { value } = estimate(buildSales({ noise: 0 }), subject);
  expect(value / getTruePrice(subject)).toBeCloseTo(1, 1);
});

test("each of six comps adds up to its adjusted price", () => {
  const { comps } = estimate();
  expect(comps).toHaveLength(6);
  for (const { price, adjustments, adjustedPrice } of comps)
    expect(price + sum(Object.values(adjustments))).toBe(adjustedPrice);
});

test("the value is the weighted mean of the adjusted prices, to the nearest thousand", () => {
  const { value, comps } = estimate();
  const mean = sum(comps.map((comp) => comp.adjustedPrice * comp.weight)) / 100;
  expect(value).toBe(Math.round(mean / 1_000) * 1_000);
});

test.each([
  ["size", { sqft: 1_300 }],
  ["rooms", { baths: 1 }],
  ["age", { yearBuilt: 1950 }],
  ["lot", { lotSqft: 4_000 }],
])("a comp that is worse in %s is adjusted upward", (name, difference) => {
  const twin = buildTwinSale({ lotSqft: 6_000, ...difference });
  const { comps } = estimate([...SALES, twin], { lotSqft: 6_000 });
  expect(comps[0]).toMatchObject({ id: "twin" });
  expect(comps[0].adjustments[name]).toBeGreaterThan(0);
});

test("in a falling market, older sales are adjusted downward", () => {
  const olderSales = buildSales({
    seed: "older",
    soldOn: plusDays(TODAY, -600),
  });
  const { comps } = estimate([
    ...buildSales({ soldOn: plusDays(TODAY, -200) }),
    ...olderSales.map((sale) => ({ ...sale, price: sale.price * 1.25 })),
  ]);
  expect(Math.max(...comps.map((comp) => comp.adjustments.date))).toBeLessThan(
    0,
  );
});

test("an unknown fact causes no adjustment", () => {
  const unknown = {
    propertyType: null,
    beds: null,
    baths: null,
    yearBuilt: null,
  };
  const [comp] = estimate(buildSales(unknown)).comps;
  expect(comp.adjustments).toMatchObject({ rooms: 0, age: 0, lot: 0 });
});

test("a sale far under its neighbors is not a comp, however alike", () => {
  const giveaway = buildTwinSale({ price: 20_000 });
  expect(listCompIds([...SALES, giveaway])).not.toContain("twin");
});

test("one giveaway among six sales barely moves the value", () => {
  const sales = [...SALES.slice(0, 5), buildTwinSale({ price: 20_000 })];
  expect(estimate(sales).value).toBeGreaterThan(175_000);
});

test("homes that each record the price of their package are left out", () => {
  const sales = SALES.slice(0, 7);
  const packageSales = [..."abcde"].map((id) =>
    buildTwinSale({ id, price: 1_000_000 }),
  );
  expect(estimate([...sales, ...packageSales])).toEqual(estimate(sales));
});

test("homes that sold on one day at the market's price are comps", () => {
  const twins = [..."ab"].map((id) => buildTwinSale({ id }));
  expect(listCompIds([...SALES, ...twins]).slice(0, 2)).toEqual(["a", "b"]);
});

test.each([{ price: 0 }, { sqft: null }])(
  "a sale with %j is left out",
  (facts) => {
    expect(estimate([...SALES, buildTwinSale(facts)])).toEqual(estimate());
  },
);

test("the order of the sales doesn't matter", () => {
  expect(estimate([...SALES].reverse())).toEqual(estimate());
});

test.each([
  ["no sales", []],
  ["five sales", SALES.slice(0, 5)],
  ["sales of another type", buildSales({ propertyType: "condo" })],
  ["sales over 24 months old", buildSales({ soldOn: "2025-02-01" })],
  ["sales after today", buildSales({ soldOn: "2027-03-03" })],
  ["sales over ten miles away", buildSales({ lat: 40.2 })],
])("there is no estimate from %s", (description, sales) => {
  expect(estimate(sales)).toBeNull();
});

test("land is not valued from sales without a type", () => {
  const sales = buildSales({ propertyType: null });
  expect(estimate(sales, { propertyType: "land" })).toBeNull();
});

describe("the range", () => {
  test("holds about four prices in five", () => {
    const trials = Array.from({ length: 150 }, (_, seed) => {
      const [sale, ...others] = buildSales({ seed, count: 30, noise: 0.2 });
      const { low, high } = estimate(others, sale);
      return low <= sale.price && sale.price <= high;
    });
    const share = trials.filter(Boolean).length / trials.length;
    expect(Math.abs(share - 0.8)).toBeLessThan(0.08);
  });

  test("is wider for a pin at the ZIP's center", () => {
    const approximate = estimate(SALES, { pinPlaced: false });
    expect(getRangeRatio(approximate)).toBeGreaterThan(
      getRangeRatio(estimate()),
    );
  });

  test("is wider for a home unlike any that sold", () => {
    const mansion = estimate(SALES, { sqft: 6_000 });
    expect(getRangeRatio(mansion)).toBeGreaterThan(
      1.3 * getRangeRatio(estimate()),
    );
  });

  test("ignores a nominal price among six sales", () => {
    const sales = [...SALES.slice(0, 5), buildTwinSale({ price: 1_000 })];
    expect(getRangeRatio(estimate(sales))).toBeLessThan(1.5);
  });

  test("keeps a width when every sale is identical", () => {
    const twins = [..."abcdef"].map((id) => buildTwinSale({ id }));
    expect(estimate(twins)).toMatchObject({
      low: 192_000,
      value: 200_000,
      high: 208_000,
    });
  });
});
