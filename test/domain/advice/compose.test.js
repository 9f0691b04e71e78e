import { buildAdviceFormSchema } from "@gablemark/domain";
import {
  SOUND_SYSTEM,
  buildAdviceForm,
  buildContext,
  buildReportForm,
  draftReason,
  getErrors,
  LAND,
  NO_FIGURES,
  sendAdvice,
} from "../fixtures.js";

describe("the repair figure", () => {
  const buildRoofOnlyReport = (cost) =>
    buildReportForm({ systems: { roof: { cost } } });
  const finished = buildReportForm({
    defaults: SOUND_SYSTEM,
    systems: { roof: { cost: "11k" } },
  });

  test.each([
    ["a finished report's total", 44_000, finished, 11_000],
    [
      "the typed one over a lower partial total",
      44_000,
      buildRoofOnlyReport("11k"),
      44_000,
    ],
    [
      "a partial total over a lower typed one",
      44_000,
      buildRoofOnlyReport("50k"),
      50_000,
    ],
    [
      "unset under a partial total below theirs",
      null,
      buildRoofOnlyReport("11k"),
      null,
    ],
    ["a partial total above theirs", null, buildRoofOnlyReport("30k"), 30_000],
  ])("is %s", (_, repairs, report, expected) => {
    const { figures } = buildContext({
      figures: { arv: null, repairs },
      report,
    });

    expect(figures.repairs).toBe(expected);
  });
});

test("every target comes from the same figures", () => {
  const context = buildContext({
    deal: { askingPrice: 155_000 },
    figures: { arv: 200_000, repairs: 44_000 },
  });
  const form = buildAdviceForm({ price: {}, arv: {}, repairs: {} });

  const { items } = sendAdvice(form, context).advice;

  expect(items.map(({ target }) => target)).toEqual([106_000, 200_000, 44_000]);
});

test("an item with a note still follows the figures", () => {
  const context = buildContext({ figures: { arv: 205_000, repairs: 50_000 } });

  expect(draftReason("price", context, { note: "Thanks!" }).item).toMatchObject(
    {
      note: "Thanks!",
      target: 103_750,
      plan: { sellerPrice: 98_750 },
    },
  );
});

describe("a typed price target", () => {
  const edits = { target: "100k", standardTarget: 109_750 };

  test("can be lower than the standard's", () => {
    expect(draftReason("price", buildContext(), edits)).toMatchObject({
      item: { target: 100_000 },
      error: null,
    });
  });

  test("expires when the figures change", () => {
    const context = buildContext({
      figures: { arv: 205_000, repairs: 45_000 },
    });

    expect(draftReason("price", context, edits).item.target).toBe(108_750);
  });
});

test.each([
  ["price", /can only be lower/, {}, { target: "109,751" }],
  ["price", /not a range/, {}, { target: "90-100k" }],
  ["price", /already meets this target/, { figures: NO_FIGURES }],
  ["arv", /not over 10% above/, { figures: { arv: 220_000, repairs: null } }],
  [
    "repairs",
    /not over 20% under/,
    { figures: { arv: null, repairs: 26_000 } },
  ],
  ["repairs", /Enter your own figure/, { deal: LAND, figures: NO_FIGURES }],
  ["facts", /Land has no year built/, { deal: LAND }, { field: "yearBuilt" }],
  [
    "time",
    /Jan 19, 2027 or later/,
    { deal: { closingDate: null } },
    { target: "2027-01-18" },
  ],
  ["time", /already close on Feb 12/, {}, { target: "2027-02-01" }],
])("%s can't be sent with %p", (reason, expected, overrides, edits = {}) => {
  const errors = getErrors(
    buildAdviceFormSchema(buildContext(overrides)),
    buildAdviceForm({ [reason]: edits }),
  );

  expect(errors).toEqual({
    [`items.${reason}`]: expect.stringMatching(expected),
  });
});

describe("free text alone", () => {
  const getTextError = (text) =>
    getErrors(
      buildAdviceFormSchema(buildContext()),
      buildAdviceForm({}, { text }),
    ).text;

  test("of 20 characters is enough", () => {
    expect(getTextError("x".repeat(20))).toBeUndefined();
  });

  test.each([
    ["19 characters", "x".repeat(19)],
    ["padding spaces", `Too${" ".repeat(30)}high`],
    ["invisible characters", `Too high${"\u200e".repeat(30)}`],
  ])("with %s is too short", (_, text) => {
    expect(getTextError(text)).toBe("Advice must be at least 20 characters.");
  });
});

test("an over-long note is an error on that note", () => {
  const errors = getErrors(
    buildAdviceFormSchema(buildContext()),
    buildAdviceForm({ title: { note: "x".repeat(2001) } }),
  );

  expect(Object.keys(errors)).toEqual(["items.title.note"]);
});

test("must-fix items come before suggestions", () => {
  const form = buildAdviceForm({ price: { mustFix: false }, title: {} });

  expect(sendAdvice(form, buildContext()).advice.items).toMatchObject([
    { reason: "title" },
    { reason: "price" },
  ]);
});

test.each([
  [{}, null, null],
  [{ photos: {} }, null, "quick_fix"],
  [{ price: { mustFix: false } }, null, "needs_seller"],
  [{ photos: {}, price: {} }, null, "needs_seller"],
  [{ time: {}, market: {} }, null, "unlikely"],
  [{ photos: {} }, "unlikely", "unlikely"],
  [{ price: {} }, "quick_fix", "needs_seller"],
])("the outlook for %j with %p chosen is %p", (items, outlook, expected) => {
  const form = buildAdviceForm(items, { outlook, text: "x".repeat(20) });

  expect(sendAdvice(form, buildContext()).advice.outlook).toBe(expected);
});
