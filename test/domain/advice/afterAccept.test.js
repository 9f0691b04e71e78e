import { listOutstandingItems, readAdviceForm } from "@gablemark/domain";
import {
  appendRound,
  buildAdviceForm,
  buildContext,
  buildDeal,
  sendAdvice,
  TODAY,
} from "../fixtures.js";

/** These give a price ceiling of $133,750. The rejection's figures gave $109,750. */
const PUBLISHED_FIGURES = { assessedArv: 205_000, totalRepairs: 20_000 };

/** The timeline of a deal that was rejected with `items`, then accepted at $109,750. */
function rejectThenAccept(items) {
  const firstContext = buildContext();
  const secondContext = buildContext({
    deal: { askingPrice: 109_750 },
    earlierEvents: appendRound(
      firstContext,
      sendAdvice(buildAdviceForm(items), firstContext),
    ),
  });
  const { verdicts } = readAdviceForm(buildAdviceForm({}), secondContext);
  return appendRound(secondContext, { verdicts, ...PUBLISHED_FIGURES });
}

test("an item that was open at an accept is still open when the deal returns", () => {
  const { earlierItems } = buildContext({
    earlierEvents: rejectThenAccept({ title: {} }),
  });

  expect(earlierItems).toMatchObject([{ reason: "title", state: "open" }]);
});

describe("a price that is raised after an accept", () => {
  const listItemsAtPrice = (askingPrice) =>
    listOutstandingItems({
      events: rejectThenAccept({ price: {} }),
      content: buildDeal({ askingPrice }),
      today: TODAY,
    });

  test("reopens nothing while the published figures allow it", () => {
    expect(listItemsAtPrice(133_750)).toEqual([]);
  });

  test("reopens the price item with the published figures' target", () => {
    expect(listItemsAtPrice(133_751)).toMatchObject([
      { reason: "price", isReopened: true, target: 133_750 },
    ]);
  });
});
