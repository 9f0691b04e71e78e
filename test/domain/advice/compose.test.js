import {
  adviceAsText,
  adviceFormSchema,
  adviceSchema,
  BLANK_ADVICE_FORM,
  buildCarriedItem,
  checkAdvice,
  draftItem,
  resolveItem,
  appendItems,
} from "../../../functions/domain/index.js";
import {
  buildBuyer,
  buildContext,
  buildDeal,
  buildFrozenAdvice,
  getErrors,
  HOUSE,
  resolveDraft,
  REVIEWER_FIGURES,
  STANDARD,
} from "../fixtures.js";

const context = buildContext();
const buildContextWithRepairs = (repairs) =>
  buildContext({ figures: { ...REVIEWER_FIGURES, repairs } });

describe("adviceSchema", () => {
  test.each([
    [10, false],
    [19, false],
    [20, true],
    [25, true],
    [4_000, true],
    [4_001, false],
  ])("free text of %i characters is valid: %p", (length, expected) => {
    expect(adviceSchema.safeParse({ text: "a".repeat(length) }).success).toBe(
      expected,
    );
  });

  test.each([
    ["whitespace", `Too${" \n".repeat(20)}high`],
    ["invisible characters", `No${"\u2060".repeat(20)}`],
    ["surrogate pairs", "🏠".repeat(10)],
  ])("%s cannot pad advice to 20 characters", (_, text) => {
    expect(getErrors(adviceSchema, { text })).toEqual({
      text: "Advice must be at least 20 characters.",
    });
  });

  test("refuses a repeated reason", () => {
    const { item } = resolveDraft("price", context);
    expect(getErrors(adviceSchema, { items: [item, item] })).toHaveProperty(
      "items",
    );
  });
});

describe("changing a figure", () => {
  const changedContext = buildContextWithRepairs(50_000);

  test("updates unedited text and target together", () => {
    expect(
      resolveItem(draftItem("price", context), changedContext),
    ).toMatchObject({
      item: {
        target: 103_750,
        text: expect.stringContaining("pay up to $103,750"),
      },
      problem: null,
    });
  });

  test("keeps typed text", () => {
    const text = "Come down to $109,750 and send it again.";
    expect(resolveDraft("price", changedContext, { text }).item.text).toBe(
      text,
    );
  });

  test("keeps a typed target", () => {
    expect(
      resolveDraft("price", changedContext, { target: "110k" }).item.target,
    ).toBe(110_000);
  });

  test.each([
    ["an amount that the text lacks", 50_000],
    ["the seller's price in the text", 49_000],
    ["null", 200_000],
  ])("reports edited text when the target becomes %s", (_, repairs) => {
    const text = `${resolveDraft("price", context).item.text} Call us any time.`;
    expect(
      resolveDraft("price", buildContextWithRepairs(repairs), { text }).problem,
    ).toMatchObject({ field: "text" });
  });
});

test.each([
  ["109.750", /period/],
  ["500", /from \$1,000/],
  ["135,000", /already meets/],
])("the target %j blocks the advice form", (target, cause) => {
  const values = {
    ...BLANK_ADVICE_FORM,
    items: [{ ...draftItem("price", context), target }],
  };
  expect(getErrors(adviceFormSchema(context), values)).toEqual({
    "items.0.target": expect.stringMatching(cause),
  });
});

test("appendItems never replaces an item that the reviewer already has", () => {
  const edited = { ...draftItem("price", context), text: "My own words." };
  const drafts = [draftItem("price", context), draftItem("title", context)];
  expect(appendItems({ items: [edited] }, drafts).items).toEqual([
    edited,
    drafts[1],
  ]);
});

describe("freezeAdvice", () => {
  const priceDrafts = [{ reason: "price" }];

  test("stores the figures and standard of its round", () => {
    expect(buildFrozenAdvice(priceDrafts, context)).toMatchObject({
      figures: REVIEWER_FIGURES,
      standard: STANDARD,
      items: [{ target: 109_750 }],
    });
  });

  test("a frozen target is still met after the standard becomes stricter", () => {
    const { items } = buildFrozenAdvice(priceDrafts, context);
    const laterContext = buildContext({
      deal: { askingPrice: 109_750 },
      standard: { ...STANDARD, ceilingPercent: 65 },
    });
    expect(laterContext.pricing.target).toBe(89_250);
    expect(
      checkAdvice({
        items,
        before: buildDeal(),
        after: laterContext.deal,
        replies: {},
      }),
    ).toMatchObject([{ target: 109_750, state: "met" }]);
  });

  test("counts demand at the asking price and at the target", () => {
    const appetite = [
      buildBuyer(),
      buildBuyer({ maxPrice: 110_000 }),
      buildBuyer({ minSpread: 50_000 }),
      buildBuyer({ maxRepairs: 30_000 }),
    ];
    expect(
      buildFrozenAdvice(priceDrafts, buildContext({ appetite })).demand,
    ).toEqual({ atAsking: 1, atTarget: 3 });
  });

  test("has no demand when there are too few saved searches", () => {
    expect(buildFrozenAdvice(priceDrafts, context).demand).toBeNull();
  });

  test("orders must-fix items first", () => {
    const { items } = buildFrozenAdvice(
      [{ reason: "title", mustFix: false }, ...priceDrafts],
      context,
    );
    expect(items.map(({ reason }) => reason)).toEqual(["price", "title"]);
  });

  test.each([
    [1, [], false],
    [2, ["price"], false],
    [2, ["photos"], true],
  ])(
    "in round %i after %j, a price item is new: %p",
    (round, raisedBefore, expected) => {
      expect(
        buildFrozenAdvice(priceDrafts, context, { round, raisedBefore })
          .items[0].isNew,
      ).toBe(expected);
    },
  );
});

describe("buildCarriedItem", () => {
  function carryForward(draft, firstContext, nextContext) {
    const [item] = buildFrozenAdvice([draft], firstContext).items;
    return resolveItem(buildCarriedItem(item, nextContext), nextContext).item;
  }

  test("keeps a price target under a changed standard", () => {
    const nextContext = buildContext({
      standard: { ...STANDARD, ceilingPercent: 65 },
    });
    expect(carryForward({ reason: "price" }, context, nextContext).target).toBe(
      109_750,
    );
  });

  test("keeps edited text", () => {
    const text = "Ask the title company about the tax lien.";
    expect(carryForward({ reason: "title", text }, context, context).text).toBe(
      text,
    );
  });

  test("drops shots that have been supplied", () => {
    const [firstContext, nextContext] = [4, 5].map((count) =>
      buildContext({ deal: { photos: HOUSE.photos.slice(0, count) } }),
    );
    expect(
      carryForward({ reason: "photos" }, firstContext, nextContext).shots,
    ).toEqual(["roof"]);
  });

  test.each([
    ["2027-01-19", "2027-01-26"],
    ["2027-01-20", "2027-02-03"],
  ])("on %s, a closing target of Jan 26 becomes %s", (today, expected) => {
    const deal = { closingDate: null };
    expect(
      carryForward(
        { reason: "time" },
        buildContext({ deal }),
        buildContext({ deal, today }),
      ).target,
    ).toBe(expected);
  });
});

test("adviceAsText orders outlook, praise, items and free text", () => {
  const item = {
    reason: "price",
    mustFix: true,
    target: 109_750,
    text: "Item text.",
  };
  expect(
    adviceAsText({
      outlook: "quick_fix",
      praise: "Good photos.",
      items: [item],
      text: "Call us.",
    }).split("\n\n"),
  ).toEqual([
    "Quick fix. You can make these changes yourself.",
    "Good photos.",
    "Must fix: Ask $109,750 or less\nItem text.",
    "Call us.",
  ]);
});
