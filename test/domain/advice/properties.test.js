import * as fc from "fast-check";
import {
  adviceSchema,
  asTyped,
  dealFormSchema,
  dealToForm,
  flagsFor,
  itemTitle,
  parseDollars,
  REASONS,
  reviewFixes,
  buildSellerNote,
  sum,
} from "../../../functions/domain/index.js";
import {
  buildFrozenAdvice,
  getErrors,
  PROPERTY_OPTIONS,
  resolveDraft,
  TODAY,
} from "../fixtures.js";
import { anyContext } from "./arbitraries.js";

const REASON_NAMES = Object.keys(REASONS);
const MALFORMED_TEXT =
  /NaN|undefined|null|Infinity|false|\[object|[-−]\$|\$[-−]|\$[\d,]+\.\d| {2}|\.\./;

const assertForAnyContext = (assertion) =>
  fc.assert(fc.property(anyContext, assertion), PROPERTY_OPTIONS);

const findAmounts = (text) =>
  (text.match(/\$[\d,]*\d/g) ?? []).map(parseDollars);

describe("the generated cases", () => {
  const contexts = fc.sample(anyContext, PROPERTY_OPTIONS);

  test.each([
    ["land", ({ deal }) => deal.propertyType === "land"],
    ["no contract price", ({ deal }) => deal.contractPrice === null],
    [
      "a contract above asking",
      ({ deal }) => deal.contractPrice > deal.askingPrice,
    ],
    ["no workable price", ({ pricing }) => pricing.target === null],
  ])("include %s", (_, predicate) => {
    expect(contexts.filter(predicate).length).toBeGreaterThan(10);
  });
});

test("there are twelve reasons", () => {
  expect(REASON_NAMES).toHaveLength(12);
});

test("flags have no NaN, undefined or negative price", () => {
  assertForAnyContext((context) => {
    expect(
      flagsFor(context)
        .map(({ text }) => text)
        .join("\n"),
    ).not.toMatch(MALFORMED_TEXT);
  });
});

describe.each(REASON_NAMES)("a drafted %s item", (reason) => {
  test("has no NaN, undefined or negative price", () => {
    assertForAnyContext((context) => {
      const { item } = resolveDraft(reason, context);
      expect(`${itemTitle(item)}\n${item.text}`).not.toMatch(MALFORMED_TEXT);
    });
  });

  test("passes the server's schema unchanged", () => {
    assertForAnyContext((context) => {
      const { item } = resolveDraft(reason, context);
      expect(adviceSchema.parse({ items: [item] }).items).toEqual([item]);
    });
  });
});

describe.each(["price", "arv", "repairs", "time"])(
  "a drafted %s target",
  (reason) => {
    test("never conflicts with its drafted text", () => {
      assertForAnyContext((context) => {
        expect(resolveDraft(reason, context).problem?.field).not.toBe("text");
      });
    });

    test("meets its item and leaves the form valid when applied", () => {
      assertForAnyContext((context) => {
        const { item, problem } = resolveDraft(reason, context);
        fc.pre(item.target !== null && problem === null);
        const round = {
          submission: { content: context.deal },
          rejection: { advice: { items: [item] } },
        };
        const values = {
          ...dealToForm(context.deal),
          [item.field]: reason === "time" ? item.target : asTyped(item.target),
        };
        expect(reviewFixes(round, values).checked[0].state).toBe("met");
        expect(
          getErrors(dealFormSchema(values, TODAY), values),
        ).not.toHaveProperty(item.field);
      });
    });
  },
);

test("every suggested reason can be sent without typing", () => {
  assertForAnyContext((context) => {
    const drafts = flagsFor(context)
      .filter(({ reason }) => reason)
      .map(({ reason }) => ({ reason }));
    fc.pre(drafts.length > 0);
    expect(buildFrozenAdvice(drafts, context).items).toMatchObject(drafts);
  });
});

test("a price target satisfies both the ceiling and the minimum spread", () => {
  assertForAnyContext(({ pricing: { target, arv, repairs }, standard }) => {
    fc.pre(target !== null);
    expect((target + repairs) * 100).toBeLessThanOrEqual(
      arv * standard.ceilingPercent,
    );
    expect(arv - target - repairs).toBeGreaterThanOrEqual(standard.leastSpread);
  });
});

test("typed text survives any figures", () => {
  fc.assert(
    fc.property(
      anyContext,
      fc.constantFrom(...REASON_NAMES),
      fc.string(),
      (context, reason, text) => {
        expect(resolveDraft(reason, context, { text }).item.text).toBe(text);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe("the seller note", () => {
  function buildPriceAdvice(context) {
    fc.pre(context.pricing.target !== null && context.pricing.gap > 0);
    return buildFrozenAdvice([{ reason: "price" }], context);
  }

  test("has no amount other than repair costs and the offer", () => {
    assertForAnyContext((context) => {
      const { deal, pricing, standard, repairList } = context;
      const note = buildSellerNote({ advice: buildPriceAdvice(context), deal });
      const costs = repairList.map(({ cost }) => cost);
      const allowedAmounts = [
        ...costs,
        pricing.repairs,
        pricing.repairs - sum(costs),
        pricing.target - standard.feeToKeep,
      ];
      expect(allowedAmounts).toEqual(expect.arrayContaining(findAmounts(note)));
    });
  });

  test("does not depend on the asking price or buyer counts", () => {
    assertForAnyContext((context) => {
      const { deal } = context;
      const advice = buildPriceAdvice(context);
      expect(
        buildSellerNote({
          advice: { ...advice, demand: { atAsking: 77, atTarget: 88 } },
          deal: { ...deal, askingPrice: deal.askingPrice + 1 },
        }),
      ).toBe(buildSellerNote({ advice, deal }));
    });
  });
});
