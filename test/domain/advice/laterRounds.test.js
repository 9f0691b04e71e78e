import {
  checkWorkingCopy,
  dealToForm,
  getOfferTerms,
  getRejectedRound,
  listUnwaivedSuggestions,
  readAdviceForm,
} from "@gablemark/domain";
import {
  buildAdviceForm,
  buildContext,
  buildDeal,
  buildDocument,
  buildPhoto,
  HOUSE,
  NO_FIGURES,
  TODAY,
} from "../fixtures.js";
import { rejectRounds } from "./rejectRounds.js";

const TEXT = "Please confirm who holds the keys.";
const RESOLVED = { isIncluded: false };
const WITH_TITLE_REPORT = {
  documents: [...HOUSE.documents, buildDocument("title")],
};

const getLastAdvice = (...rounds) => rejectRounds(...rounds)[0].advice;

describe("a carried price item", () => {
  test("follows the new round's figures", () => {
    const { items } = getLastAdvice(
      { items: { price: {} } },
      { figures: { arv: 205_000, repairs: 55_000 } },
    );

    expect(items).toMatchObject([{ target: 98_750, isNew: false }]);
  });

  test.each([
    [44_000, 100_000],
    [45_000, 108_750],
  ])(
    "typed at $100,000 has, on repairs of %i, the target %i",
    (repairs, target) => {
      const { items } = getLastAdvice(
        { items: { price: { target: "100k" } } },
        { figures: { arv: 205_000, repairs } },
      );

      expect(items).toMatchObject([{ target }]);
    },
  );

  test("is not cleared by the wholesaler raising their own ARV", () => {
    const deal = { askingPrice: 155_000 };
    const { items } = getLastAdvice(
      { deal, figures: NO_FIGURES, items: { price: {} } },
      { deal: { ...deal, arvEstimate: 400_000 }, figures: NO_FIGURES },
    );

    expect(items).toMatchObject([{ target: 147_500 }]);
  });

  test("stays unlikely after a bid that doesn't change the reviewer's figures", () => {
    const figures = { arv: 65_000, repairs: 39_750 };
    const { outlook } = getLastAdvice(
      { figures, items: { price: {} } },
      { figures, deal: { documents: [buildDocument("bid")] } },
    );

    expect(outlook).toBe("unlikely");
  });

  test("that was met returns when new figures lower its target", () => {
    const { items } = getLastAdvice(
      { items: { price: {} } },
      {
        deal: { askingPrice: 109_750 },
        figures: { arv: 205_000, repairs: 55_000 },
      },
    );

    expect(items).toMatchObject([{ target: 98_750 }]);
  });

  describe("at another address", () => {
    const context = buildContext({
      earlierEvents: rejectRounds({ items: { price: {} } }),
      deal: { address: "9 Birch Ln", arvEstimate: 300_000 },
      figures: NO_FIGURES,
    });

    test("uses none of the old house's estimates", () => {
      expect(context.pricing.arv).toBe(300_000);
    });

    test("waits for the reviewer's figures before it resolves", () => {
      const { verdicts } = readAdviceForm(buildAdviceForm({}), context);

      expect(verdicts).toEqual({ price: "unchecked" });
    });
  });

  test("is resolved once the reviewer's figures allow the price", () => {
    const [{ verdicts }] = rejectRounds(
      { items: { price: {} } },
      { figures: { arv: 260_000, repairs: 44_000 }, text: TEXT },
    );

    expect(verdicts).toEqual({ price: "confirmed" });
  });
});

test("a note lasts for one round", () => {
  const { items } = getLastAdvice(
    { items: { title: { note: "Thanks!" } } },
    {},
  );

  expect(items).toMatchObject([{ reason: "title", note: "" }]);
});

describe("an added item that no reviewer judged", () => {
  const events = rejectRounds(
    { items: { title: {} } },
    { deal: WITH_TITLE_REPORT, items: { access: {} } },
  );

  test("is not asked for again", () => {
    expect(events[0].advice.items).toMatchObject([{ reason: "access" }]);
  });

  test("is still to resolve in the next round", () => {
    const { earlierItems } = buildContext({
      earlierEvents: events,
      deal: WITH_TITLE_REPORT,
    });

    expect(earlierItems).toContainEqual(
      expect.objectContaining({ reason: "title", state: "added" }),
    );
  });
});

test("an unjudged repairs item takes the next rejection's figures, which its seller's page uses", () => {
  const deal = { documents: [buildDocument("bid")] };
  const figures = { arv: 205_000, repairs: 55_000 };
  const earlierEvents = rejectRounds(
    { items: { price: {}, repairs: {} } },
    { deal, figures },
  );

  expect(buildContext({ earlierEvents, deal }).earlierItems).toMatchObject([
    { reason: "price", target: 98_750 },
    { reason: "repairs", state: "added", target: 55_000, advice: { figures } },
  ]);
});

describe("raising a met price after a rejection on new figures", () => {
  const listItems = ({ repairs, askingPrice }) => {
    const deal = { askingPrice: 100_000, contractPrice: 95_000 };
    const earlierEvents = rejectRounds(
      { items: { price: {} } },
      { deal, figures: { arv: 205_000, repairs }, text: TEXT },
    );
    return buildContext({
      earlierEvents,
      deal: { ...deal, askingPrice },
    }).earlierItems.filter(({ reason }) => reason === "price");
  };

  test("reopens it on those figures and the renegotiated contract", () => {
    expect(listItems({ repairs: 50_000, askingPrice: 109_000 })).toMatchObject([
      { target: 103_750, plan: { contractPrice: 95_000, fee: 8_750 } },
    ]);
  });

  test("gives the seller's page the new target", () => {
    const [item] = listItems({ repairs: 50_000, askingPrice: 109_000 });

    expect(getOfferTerms(item.advice, item.before).salePrice).toBe(103_750);
  });

  test("reopens nothing if those figures allow the price", () => {
    expect(listItems({ repairs: 30_000, askingPrice: 120_000 })).toEqual([]);
  });
});

describe("listUnwaivedSuggestions", () => {
  const overrides = { deal: { sqft: 420 }, figures: NO_FIGURES };
  const firstRound = { ...overrides, items: { facts: {} } };
  const secondRound = { ...overrides, items: { facts: RESOLVED }, text: TEXT };

  test.each([
    ["keeps a reason that was only deselected", [], RESOLVED, ["facts"]],
    ["keeps an open item", [firstRound], { isIncluded: undefined }, ["facts"]],
    ["omits an item resolved in this round", [firstRound], RESOLVED, []],
    [
      "omits an item resolved in an earlier round",
      [firstRound, secondRound],
      { isIncluded: undefined },
      [],
    ],
  ])("%s", (_, rounds, facts, expected) => {
    const earlierEvents = rejectRounds(...rounds);
    const context = buildContext({ ...overrides, earlierEvents });

    expect(
      listUnwaivedSuggestions(buildAdviceForm({ facts }), context),
    ).toEqual(expected);
  });
});

describe("a photos item that is half supplied", () => {
  const rounds = [
    { items: { photos: { shots: ["back", "damage"] } } },
    { deal: { photos: [...HOUSE.photos, buildPhoto(9, "back")] } },
  ];

  test("asks only for the rest", () => {
    expect(getLastAdvice(...rounds).items[0].shots).toEqual(["damage"]);
  });

  test("stays open when the first half is removed", () => {
    const { earlierItems } = buildContext({
      earlierEvents: rejectRounds(...rounds),
      deal: { photos: [...HOUSE.photos, buildPhoto(8, "damage")] },
    });

    expect(earlierItems).toMatchObject([
      { state: "open", shortfall: "No photo is labeled back yet." },
    ]);
  });
});

describe("free text", () => {
  test("is carried above the new round's", () => {
    expect(getLastAdvice({ text: TEXT }, { text: "Thanks." }).text).toBe(
      `${TEXT}\n\nThanks.`,
    );
  });

  test("is left out once it is resolved", () => {
    const items = { general: RESOLVED, title: {} };

    expect(getLastAdvice({ text: TEXT }, { items }).text).toBe("");
  });
});

describe("after a round resolved an item", () => {
  const buildEvents = (reason, deal) =>
    rejectRounds(
      { items: { [reason]: {} } },
      { deal, items: { [reason]: RESOLVED, access: {} } },
    );

  const listReopened = (items) =>
    items.filter(({ isReopened }) => isReopened).map(({ reason }) => reason);

  describe.each([
    ["keeping the fix", [], "price", { askingPrice: 109_750 }, {}],
    [
      "raising the price again",
      ["price"],
      "price",
      { askingPrice: 109_750 },
      { askingPrice: 120_000 },
    ],
    [
      "removing the document",
      ["title"],
      "title",
      WITH_TITLE_REPORT,
      { documents: [] },
    ],
    ["leaving a waived item alone", [], "title", {}, {}],
    [
      "lowering a waived price",
      [],
      "price",
      { askingPrice: 112_000 },
      { askingPrice: 111_000 },
    ],
    [
      "raising a waived price",
      ["price"],
      "price",
      { askingPrice: 112_000 },
      { askingPrice: 113_000 },
    ],
  ])("%s reopens %j", (_, expected, reason, resolvedOn, changes) => {
    const events = buildEvents(reason, resolvedOn);
    const deal = { ...resolvedOn, ...changes };

    test("for the wholesaler", () => {
      const { items } = checkWorkingCopy(
        getRejectedRound(events, 2),
        dealToForm(buildDeal(deal)),
        TODAY,
      );

      expect(listReopened(items)).toEqual(expected);
    });

    test("for the reviewer", () => {
      const { earlierItems } = buildContext({ earlierEvents: events, deal });

      expect(listReopened(earlierItems)).toEqual(expected);
    });
  });
});

describe("checkWorkingCopy", () => {
  const rejected = getRejectedRound(rejectRounds({ items: { price: {} } }), 1);
  const reply = { text: "Thanks.", disagrees: false };

  test.each([
    ["no edit", {}, false, 1],
    ["the same price spelled differently", { askingPrice: "135k" }, false, 1],
    ["the target", { askingPrice: "109.75k" }, true, 0],
    ["an ambiguous price", { askingPrice: "109.750" }, true, 1],
    ["only a reply", { replies: { price: reply } }, true, 1],
  ])("reads a working copy with %s", (_, edits, isChanged, openCount) => {
    const values = { ...dealToForm(buildDeal()), ...edits };

    expect(checkWorkingCopy(rejected, values, TODAY)).toMatchObject({
      isChanged,
      openMustFixes: Array(openCount).fill({ reason: "price" }),
    });
  });
});
