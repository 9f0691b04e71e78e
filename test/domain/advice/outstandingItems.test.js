import { getOfferTerms, listOutstandingItems } from "@gablemark/domain";
import { buildComp, HOUSE, NO_FIGURES, TODAY } from "../fixtures.js";
import { rejectRounds } from "./rejectRounds.js";

describe("a price of $147,500 that rests on the wholesaler's own figures", () => {
  const events = rejectRounds({
    deal: { askingPrice: 155_000 },
    figures: NO_FIGURES,
    items: { price: { note: "Thanks!" } },
  });

  const listItems = (changes) =>
    listOutstandingItems({
      events,
      content: { ...HOUSE, askingPrice: 147_500, ...changes },
      today: TODAY,
    });

  test.each([
    [{}, "met", 147_500],
    [{ arvEstimate: 300_000 }, "met", 147_500],
    [{ arvEstimate: 188_000 }, "open", 116_000],
    [{ repairEstimate: 30_000 }, "open", 142_500],
  ])("after %j is %s, with the target %i", (changes, state, target) => {
    expect(listItems(changes)).toMatchObject([{ state, target }]);
  });

  test("keeps the reviewer's note when its target moves", () => {
    expect(listItems({ arvEstimate: 188_000 })).toMatchObject([
      { note: "Thanks!" },
    ]);
  });
});

test("a resolved ARV item does not reopen when its comps grow old", () => {
  const comps = [1, 2, 3].map((number) =>
    buildComp({ address: `${number} Birch St`, price: 230_000 }),
  );
  const events = rejectRounds(
    { items: { arv: {} } },
    { deal: { comps }, items: { arv: { isIncluded: false }, title: {} } },
  );

  expect(
    listOutstandingItems({
      events,
      content: { ...HOUSE, comps },
      today: "2027-06-01",
    }),
  ).toMatchObject([{ reason: "title" }]);
});

describe("less favorable figures from the wholesaler", () => {
  const overpricedRound = {
    deal: { askingPrice: 155_000 },
    figures: NO_FIGURES,
    items: { price: {} },
  };
  const listItems = (events, changes) =>
    listOutstandingItems({
      events,
      content: { ...HOUSE, ...changes },
      today: TODAY,
    });

  test("never raise a target that the reviewer typed", () => {
    const events = rejectRounds({
      ...overpricedRound,
      items: { price: { target: "135k" } },
    });

    expect(
      listItems(events, { askingPrice: 147_000, repairEstimate: 25_100 }),
    ).toMatchObject([{ state: "open", target: 135_000 }]);
  });

  test("reopen a price that was resolved", () => {
    const events = rejectRounds(overpricedRound, {
      deal: { askingPrice: 147_500 },
      figures: NO_FIGURES,
      items: { title: {} },
    });

    expect(
      listItems(events, { askingPrice: 147_500, arvEstimate: 188_000 }),
    ).toMatchObject([
      { reason: "title" },
      { target: 116_000, isReopened: true },
    ]);
  });

  test("give every item's seller's page the same offer", () => {
    const events = rejectRounds({
      ...overpricedRound,
      figures: { arv: null, repairs: 50_000 },
      items: { price: {}, repairs: {} },
    });

    const items = listItems(events, { arvEstimate: 205_000 });

    expect(
      items.map(({ advice }) => getOfferTerms(advice, HOUSE).advisedOffer),
    ).toEqual([98_750, 98_750]);
  });
});

test.each([
  ["7 Oak St", ["title"]],
  [null, ["title", "price"]],
])(
  "an undone price at the address %j leaves %j outstanding",
  (address, expected) => {
    const events = rejectRounds(
      { items: { price: {} } },
      { deal: { askingPrice: 109_750 }, items: { title: {} } },
    );
    const content = { ...HOUSE, address, askingPrice: 200_000 };

    const items = listOutstandingItems({ events, content, today: TODAY });

    expect(items.map(({ reason }) => reason)).toEqual(expected);
  },
);
