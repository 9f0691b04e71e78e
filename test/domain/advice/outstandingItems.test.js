import { listOutstandingItems } from "@gablemark/domain";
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
