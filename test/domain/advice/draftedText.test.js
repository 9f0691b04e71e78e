import { suggestedOutlook } from "../../../functions/domain/index.js";
import {
  buildBuyer,
  buildComp,
  buildContext,
  buildPhotos,
  HOUSE,
  LAND,
  NO_FIGURES,
  resolveDraft,
} from "../fixtures.js";

const getText = (reason, overrides, edits) =>
  resolveDraft(reason, buildContext(overrides), edits).item.text;

const UNPRICEABLE = { figures: { arv: 60_000, repairs: 70_000 } };

describe("price", () => {
  test("the worked deal gets the target, its calculation and the seller's price", () => {
    expect(getText("price")).toBe(
      "We put the after-repair value at $205,000 and repairs at $44,000. Buyers stop at 75% of that value, less repairs, so they can pay up to $109,750. That leaves no fee on your $125,000 contract, so ask the seller to come to $104,750, which keeps you $5,000. Then lower your asking price to $109,750.",
    );
  });

  test.each([
    [
      "a fee that covers the gap",
      { deal: { contractPrice: 100_000 } },
      /fix this alone.* keep \$9,750\.$/,
    ],
    [
      "a fee under the usual one",
      { deal: { contractPrice: 109_250 } },
      /keep \$500\..* seller to come to \$104,750/,
    ],
    [
      "no contract price",
      { deal: { contractPrice: null } },
      /contract has to be at \$104,750 or less/,
    ],
    [
      "a contract above asking",
      { deal: { contractPrice: 140_000 } },
      /\$140,000 contract.* come to \$104,750/,
    ],
    [
      "a target too small for a fee",
      { figures: { arv: 100_000, repairs: 72_000 } },
      /a price under \$3,000 with the seller/,
    ],
    [
      "a target set by the spread",
      { figures: { arv: 60_000, repairs: 10_000 } },
      /spread of at least \$20,000, so they can pay up to \$30,000/,
    ],
    [
      "no workable price",
      UNPRICEABLE,
      /no asking price works.* add them and resubmit/,
    ],
  ])("explains %s", (_, overrides, expected) => {
    expect(getText("price", overrides)).toMatch(expected);
  });

  test.each([
    [NO_FIGURES, /^You put .* \$230,000 and repairs at \$25,000/],
    [
      { arv: 205_000, repairs: null },
      /^We put .* \$205,000 and you put repairs/,
    ],
    [
      { arv: null, repairs: 44_000 },
      /^You put .* \$230,000 and we put repairs/,
    ],
  ])("attributes the figures correctly for %j", (figures, expected) => {
    expect(getText("price", { figures })).toMatch(expected);
  });

  test("an edited target is not presented as calculated", () => {
    expect(getText("price", {}, { target: "115k" })).toContain(
      "$44,000. We think buyers will pay up to $115,000.",
    );
  });
});

test("arv names the comp that fails and why", () => {
  const comps = [buildComp(), buildComp({ address: "9 Far Rd", miles: 2.4 })];
  expect(getText("arv", { deal: { comps } })).toContain(
    "$230,000. We can’t use the comp at 9 Far Rd: it is 2.4 miles away. Use our figure",
  );
});

describe("repairs", () => {
  const reportItems = [
    { system: "roof", cost: 10_500 },
    { system: "windows", cost: 0 },
    { system: "interior", cost: 24_500 },
  ];

  test.each([
    ["44,000", "includes"],
    ["35,000", "is made up of"],
  ])("a target of %s %s the itemized costs", (target, relation) => {
    expect(getText("repairs", { reportItems }, { target })).toContain(
      `Our figure ${relation} interior $24,500 and roof $10,500.`,
    );
  });

  test("omits costs that exceed an edited target", () => {
    expect(
      getText("repairs", { reportItems }, { target: "33,000" }),
    ).not.toContain("interior");
  });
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
    { reportItems: [{ system: "roof", cost: 0, unseen: true }] },
  ],
  ["risk", "a survey and a zoning letter", { deal: LAND }],
  ["risk", "Ask the condo association", { deal: { propertyType: "condo" } }],
  ["facts", "the square footage (1,400)", {}],
  ["facts", "Check the number of bathrooms", { deal: { baths: 0 } }],
  ["time", "at least 7 days", { deal: { closingDate: "2027-01-15" } }],
  ["time", "Jan 11, 2027, has passed", { deal: { closingDate: "2027-01-11" } }],
  ["time", "close on Jan 26, 2027 or later", { deal: { closingDate: null } }],
  ["access", "the move-out date", { deal: { occupancy: "occupied" } }],
  ["access", "a lockbox", {}],
  ["market", "looking for land around Columbus", { deal: LAND, appetite: [] }],
  [
    "market",
    "one that needs less work",
    { appetite: [buildBuyer({ maxRepairs: 10_000 })] },
  ],
])("%s can say %j", (reason, expected, overrides) => {
  expect(getText(reason, overrides)).toContain(expected);
});

describe("suggestedOutlook", () => {
  function getOutlook(reasons, overrides, edits) {
    const context = buildContext(overrides);
    const items = reasons.map(
      (reason) => resolveDraft(reason, context, edits).item,
    );
    return suggestedOutlook(items, context);
  }

  test.each([
    [[], null, {}],
    [["photos"], "quick_fix", {}],
    [["price"], "quick_fix", { deal: { contractPrice: 100_000 } }],
    [
      ["price"],
      "quick_fix",
      { deal: { contractPrice: null, askingPrice: 112_000 } },
    ],
    [["photos", "price"], "needs_seller", {}],
    [["price"], "unlikely", UNPRICEABLE],
    [["time", "market"], "unlikely", {}],
  ])("%j can give %p", (reasons, expected, overrides) => {
    expect(getOutlook(reasons, overrides)).toBe(expected);
  });

  test("ignores suggestions", () => {
    expect(getOutlook(["title"], {}, { mustFix: false })).toBe("quick_fix");
  });
});
