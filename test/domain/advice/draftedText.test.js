import {
  buildPricePlan,
  describeChangedFee,
  describeDemandGain,
  formatAdvice,
  listEvidenceRequests,
} from "@gablemark/domain";
import {
  buildAdviceForm,
  buildComp,
  buildContext,
  buildPhotos,
  buildReportForm,
  draftReason,
  HOUSE,
  LAND,
  sendAdvice,
} from "../fixtures.js";

const getText = (reason, overrides, edits) =>
  draftReason(reason, buildContext(overrides), edits).item.text;

const UNPRICEABLE = { figures: { arv: 60_000, repairs: 70_000 } };

describe("price", () => {
  const formatPriceAdvice = (overrides) =>
    formatAdvice(
      sendAdvice(buildAdviceForm({ price: {} }), buildContext(overrides))
        .advice,
    );

  test("the worked deal gets one sentence and a table", () => {
    expect(formatPriceAdvice().split("\n").slice(2)).toEqual([
      "Must fix: Ask $109,750 or less",
      "On our after-repair value of $205,000 and repairs of $44,000, your asking price has to come down, so agree on a lower price with the seller first.",
      "Buyers can pay: $109,750",
      "Your contract: $125,000",
      "Ask the seller for: $104,750",
      "Your fee: $5,000",
    ]);
  });

  test("a fee that covers the gap leaves the seller out", () => {
    expect(formatPriceAdvice({ deal: { contractPrice: 100_000 } })).toMatch(
      /^Quick fix.*Your contract: \$100,000\nYour fee: \$9,750$/s,
    );
  });

  test("a seller's price of $250 is unlikely, with no seller script", () => {
    expect(
      formatPriceAdvice({
        deal: { askingPrice: 30_000, contractPrice: 25_000 },
        figures: { arv: 65_000, repairs: 39_750 },
      }),
    ).toMatch(/^Unlikely to fit.*\$5,250\nYour contract: \$25,000$/s);
  });

  test.each([
    [{ arv: null, repairs: null }, /^On your .* \$230,000 and repairs of/],
    [{ arv: 205_000, repairs: null }, /^On our .* \$205,000 and your repairs/],
    [{ arv: null, repairs: 44_000 }, /^On your .* \$230,000 and our repairs/],
  ])("attributes the figures correctly for %j", (figures, expected) => {
    expect(getText("price", { figures })).toMatch(expected);
  });

  test.each([
    [1, 9, "9 buyers are looking at that price; 1 is at yours."],
    [4, 4, null],
    [0, 0, null],
  ])("demand of %i and %i reads %p", (atAsking, atTarget, expected) => {
    expect(
      describeDemandGain(
        { reason: "price" },
        { demand: { atAsking, atTarget } },
      ),
    ).toBe(expected);
  });
});

describe("arv", () => {
  const buildComps = (price) =>
    [1, 2, 3].map((number) =>
      buildComp({ address: `${number} Elm St`, price }),
    );

  test("names the comp that fails, and asks only for the missing sales", () => {
    const comps = [buildComp(), buildComp({ address: "9 Far Rd", miles: 2.4 })];

    expect(getText("arv", { deal: { comps } })).toContain(
      "We can’t use the comp at 9 Far Rd: it is 2.4 miles away. Use our figure, or back up yours with two more sales",
    );
  });

  test("says why ours differ to someone who gave three usable sales", () => {
    expect(
      getText("arv", {
        deal: { comps: buildComps(230_000) },
        valuation: { value: 205_000, comps: Array(6).fill({}) },
      }),
    ).toBe(
      "We put the after-repair value at $205,000; you have $230,000. Your comps give $230,000 by price per square foot alone, while we compared 6 nearby sales and adjusted for size, rooms, age, lot and date. Use our figure, or back up yours with a sale that is a closer match.",
    );
  });

  test("lists our comps as ours", () => {
    const comps = [buildComp({ adjustedPrice: 205_000 })];
    const context = buildContext({ valuation: { value: 205_000, comps } });
    const { advice } = sendAdvice(buildAdviceForm({ arv: {} }), context);

    expect(formatAdvice(advice)).toContain(
      "Our comps, adjusted to match: $205,000\n88 Birch St ($210,000 on Nov 20, 2026): $205,000",
    );
  });

  test("does not blame the gap on comps of ours that support their value", () => {
    const valuation = { value: 232_000, comps: Array(6).fill({}) };

    expect(
      getText("arv", { deal: { comps: buildComps(230_000) }, valuation }),
    ).toContain("doesn’t allow for condition");
  });

  test("says why our value differs from our comps", () => {
    const comps = [buildComp({ adjustedPrice: 189_000 })];
    const context = buildContext({ valuation: { value: 189_000, comps } });
    const { advice } = sendAdvice(buildAdviceForm({ arv: {} }), context);

    expect(formatAdvice(advice)).toContain(
      "Our value, allowing for condition: $205,000",
    );
  });

  test("says when their own comps don't support their value", () => {
    expect(getText("arv", { deal: { comps: buildComps(190_000) } })).toContain(
      "Your own comps point to $190,000.",
    );
  });
});

test.each([
  [44_000, "includes"],
  [35_000, "is made up of"],
])("a repair figure of %i %s the itemized costs", (repairs, relation) => {
  const report = buildReportForm({
    systems: { roof: { cost: "10,500" }, interior: { cost: "24.5k" } },
  });

  expect(
    getText("repairs", { report, figures: { arv: null, repairs } }),
  ).toContain(`Our figure ${relation} interior $24,500 and roof $10,500.`);
});

test.each(["price", "repairs"])("%s asks land for no repair bid", (reason) => {
  const context = buildContext({ deal: LAND, ...UNPRICEABLE });
  const { item } = draftReason(reason, context);
  const labels = listEvidenceRequests(item, context.deal).map(
    ({ label }) => label,
  );

  expect([item.text, ...labels].join(" ")).not.toContain("bid");
});

describe("photos", () => {
  test("numbers the photos to retake", () => {
    expect(
      getText("photos", {}, { photoKeys: [HOUSE.photos[1].key] }),
    ).toContain("photo 2: replace it");
  });

  test.each([
    ["unlabeled", true, buildPhotos(3)],
    ["all labeled", false, HOUSE.photos.slice(0, 3)],
  ])("with photos %s, suggests labeling: %p", (_, expected, photos) => {
    expect(
      getText("photos", { deal: { photos } }).includes("just label it"),
    ).toBe(expected);
  });
});

test.each([
  [
    "risk",
    "a roofer’s written inspection",
    { report: buildReportForm({ systems: { roof: { unseen: true } } }) },
  ],
  ["risk", "a survey and a zoning letter", { deal: LAND }],
  ["risk", "Ask the condo association", { deal: { propertyType: "condo" } }],
  ["facts", "the square footage (1,400)", {}],
  ["facts", "Check the number of bathrooms", { deal: { baths: 0 } }],
  [
    "facts",
    "No bathrooms are listed, so check that too",
    { deal: { sqft: 140, baths: 0 } },
  ],
  ["contract", "The copy you attached", {}],
  ["time", "at least 7 days", { deal: { closingDate: "2027-01-15" } }],
  ["time", "Jan 11, 2027, has passed", { deal: { closingDate: "2027-01-11" } }],
  ["time", "close on Jan 26, 2027 or later", { deal: { closingDate: null } }],
  ["access", "the move-out date", { deal: { occupancy: "occupied" } }],
  ["access", "a lockbox", {}],
  ["market", "looking for land around Columbus", { deal: LAND }],
  [
    "market",
    "one that needs less work",
    { demand: { buyerCount: 1, existsAtAnyPrice: false } },
  ],
])("%s can say %j", (reason, expected, overrides) => {
  expect(getText(reason, overrides)).toContain(expected);
});

test.each([
  [125_000, null],
  [104_750, null],
  [
    108_000,
    "With your contract now at $108,000, asking $109,750 leaves you a $1,750 fee.",
  ],
])(
  "describeChangedFee on a contract of %i gives %j",
  (contractPrice, expected) => {
    const context = buildContext();
    const { item } = draftReason("price", context);
    const plan = buildPricePlan({
      target: item.target,
      deal: { ...context.deal, contractPrice },
      reviewPolicy: context.reviewPolicy,
    });

    expect(describeChangedFee(item, plan)).toBe(expected);
  },
);
