import { buildSellerNote } from "../../../functions/domain/index.js";
import {
  buildBuyer,
  buildContext,
  buildFrozenAdvice,
  LAND,
  NO_FIGURES,
} from "../fixtures.js";

const reportItems = [
  { system: "roof", cost: 10_500 },
  { system: "interior", cost: 24_500 },
];

function getNote(draft, overrides) {
  const context = buildContext(overrides);
  return buildSellerNote({
    advice: buildFrozenAdvice([draft], context),
    deal: context.deal,
  });
}

test("the worked deal's note has only the repairs and the offer of $104,750", () => {
  expect(
    getNote(
      { reason: "price" },
      { reportItems, appetite: [buildBuyer()] },
    ).split("\n\n"),
  ).toEqual([
    "A review of 412 Alder Row put the repairs it needs at $44,000.",
    "• Interior: $24,500\n• Roof: $10,500\n• Not itemized: $9,000",
    "With that work to do, the price I can offer is $104,750. Can we talk it through?",
    "These are estimates, not a licensed inspection.",
  ]);
});

test.each([100_000, 104_750])(
  "makes no offer to a seller who already agreed to %i",
  (contractPrice) => {
    expect(
      getNote({ reason: "price" }, { deal: { contractPrice } }),
    ).not.toContain("offer");
  },
);

test("makes no offer without a price item", () => {
  expect(getNote({ reason: "repairs" })).not.toContain("offer");
});

test("quotes the repairs target that the reviewer typed", () => {
  expect(
    getNote({ reason: "repairs", target: "50,000" }, { figures: NO_FIGURES }),
  ).toContain("repairs it needs at $50,000.");
});

test("omits a list that adds up to more than the repairs target", () => {
  expect(
    getNote({ reason: "repairs", target: "33,000" }, { reportItems }),
  ).not.toContain("•");
});

test("cites no repairs when there are none", () => {
  expect(
    getNote(
      { reason: "price" },
      { deal: LAND, figures: { arv: 100_000, repairs: 0 } },
    ),
  ).toBe(
    "I’ve had 412 Alder Row reviewed.\n\nBased on that, the price I can offer is $70,000. Can we talk it through?",
  );
});
