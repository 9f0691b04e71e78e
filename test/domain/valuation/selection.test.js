import {
  applyCompSelection,
  buildRoundEstimate,
  DEFAULT_COMP_SELECTION,
  listRenovatedIds,
  ownSaleFormSchema,
} from "@gablemark/domain";
import { buildSales, buildTwinSale, SUBJECT, TODAY } from "./fixtures.js";

const SALES = buildSales();

const OWN_SALE = {
  address: "9 Elm Court",
  price: 180_000,
  sqft: 1_200,
  miles: 0.3,
  soldOn: TODAY,
  beds: null,
  baths: null,
  yearBuilt: null,
};

const buildEstimate = (options) =>
  buildRoundEstimate({
    subject: SUBJECT,
    sales: SALES,
    today: TODAY,
    ...options,
  });

const ROUND_ESTIMATE = buildEstimate();

const select = (changes, roundEstimate = ROUND_ESTIMATE) =>
  applyCompSelection(roundEstimate, { ...DEFAULT_COMP_SELECTION, ...changes });

test("an untouched selection gives the estimate's value", () => {
  expect(select().value).toBe(ROUND_ESTIMATE.estimate.value);
});

test("a single chosen sale counts for 100%", () => {
  const { id, adjustedPrice } = ROUND_ESTIMATE.candidates.at(-1);
  expect(select({ saleIds: [id] })).toMatchObject({
    value: Math.round(adjustedPrice / 1_000) * 1_000,
    comps: [{ id, weight: 100, source: "imported" }],
  });
});

test("striking every sale leaves no value", () => {
  expect(select({ saleIds: [] })).toBeNull();
});

test("an id that is not a candidate is ignored", () => {
  expect(select({ saleIds: ["removed"] })).toBeNull();
});

test("with nothing imported, a reviewer's sale is adjusted at the usual rates", () => {
  const valuation = select(
    { ownSales: [OWN_SALE] },
    buildEstimate({ sales: [] }),
  );
  // 180,000 × (1,400 ÷ 1,200) ^ 0.55 is 195,926.
  expect(valuation).toMatchObject({
    value: 196_000,
    comps: [{ source: "reviewer", adjustments: { size: 15_900 } }],
  });
});

test("a retained sale stays a candidate however it ranks", () => {
  const unlikeSale = buildTwinSale({ sqft: 9_000, lat: 40.1 });
  const { candidates } = buildEstimate({
    sales: [...SALES, unlikeSale],
    retainedIds: ["twin"],
  });
  expect(candidates.at(-1).id).toBe("twin");
});

describe("the renovated end", () => {
  test("is above the typical value", () => {
    const { value } = select({ saleIds: listRenovatedIds(ROUND_ESTIMATE) });
    expect(value).toBeGreaterThan(1.04 * ROUND_ESTIMATE.estimate.value);
  });

  test("leaves out a price that is far above the range", () => {
    const sales = [...SALES, buildTwinSale({ price: 2_000_000 })];
    expect(listRenovatedIds(buildEstimate({ sales }))).not.toContain("twin");
  });

  test("needs eight sales", () => {
    const sales = SALES.slice(0, 7);
    expect(listRenovatedIds(buildEstimate({ sales }))).toEqual([]);
  });
});

describe("the form for a reviewer's sale", () => {
  const VALUES = {
    address: " 9 Elm Court ",
    price: "$180k",
    sqft: "1,200 sq ft",
    miles: ".3",
    soldOn: TODAY,
    beds: "",
    baths: "",
    yearBuilt: "",
  };

  test("reads text as typed", () => {
    expect(ownSaleFormSchema.parse(VALUES)).toEqual(OWN_SALE);
  });

  test("refuses a year built after the sale", () => {
    const { error } = ownSaleFormSchema.safeParse({
      ...VALUES,
      yearBuilt: "2968",
    });
    expect(error.issues).toMatchObject([{ path: ["yearBuilt"] }]);
  });
});
