import {
  bigTicketCauses,
  BLANK_REPORT_FORM,
  readReportForm,
  listRepairPresets,
  reportDraftSchema,
  reportFormSchema,
  reportItemSchema,
  reportSchema,
  reportToForm,
  spread,
  summarizeReport,
  SYSTEMS,
} from "../../functions/domain/index.js";
import { SOUND_SYSTEM, getErrors, TODAY } from "./fixtures.js";

const SYSTEM_NAMES = Object.keys(SYSTEMS);

/** A complete form in which every system is sound, apart from `systemOverrides`. */
const buildForm = (systemOverrides = {}) => ({
  systems: Object.fromEntries(
    SYSTEM_NAMES.map((name) => [
      name,
      {
        ...BLANK_REPORT_FORM.systems[name],
        ...SOUND_SYSTEM,
        ...systemOverrides[name],
      },
    ]),
  ),
  summary: "Sound apart from the roof.",
  asIsValue: "120k",
  assessedArv: "$150,000",
  basis: "visit",
  assessedOn: TODAY,
});

describe("summarizeReport", () => {
  test("check 10: total 10,200, two big-ticket items and a spread of 39,800", () => {
    const { items, totalRepairs } = summarizeReport([
      { cost: 6_000, rating: 3 },
      { cost: 1_200, rating: 4 },
      { cost: 3_000, rating: 2 },
    ]);
    expect(totalRepairs).toBe(10_200);
    expect(items.map(({ bigTicket }) => bigTicket)).toEqual([
      true,
      false,
      true,
    ]);
    expect(
      spread({ arv: 150_000, askingPrice: 100_000, repairs: totalRepairs }),
    ).toBe(39_800);
  });

  test("recomputes a bigTicket value that it is given", () => {
    const { items } = summarizeReport([
      { cost: 9_000, rating: 3, bigTicket: false },
    ]);
    expect(items[0].bigTicket).toBe(true);
  });

  test.each([
    [4_999, 3, []],
    [5_000, 5, ["costs $5,000 or more"]],
    [0, 2, ["is rated poor"]],
    [5_000, 1, ["costs $5,000 or more", "is rated failed"]],
    [100, null, []],
  ])(
    "cost %i with rating %p has the big-ticket causes %j",
    (cost, rating, expected) => {
      expect(bigTicketCauses({ cost, rating })).toEqual(expected);
    },
  );
});

describe("the report form", () => {
  test("a complete form gives a report that the server accepts unchanged", () => {
    const report = reportFormSchema.parse(
      buildForm({ roof: { rating: 2, cost: "10.5k" } }),
    );
    expect(reportSchema.parse(report)).toEqual(report);
  });

  test("a blank form names every missing field in screen order", () => {
    expect(Object.keys(getErrors(reportFormSchema, BLANK_REPORT_FORM))).toEqual(
      [
        ...SYSTEM_NAMES.flatMap((name) => [
          `systems.${name}.rating`,
          `systems.${name}.cost`,
        ]),
        "asIsValue",
        "assessedArv",
        "basis",
        "assessedOn",
      ],
    );
  });

  test("an ambiguous cost is an error and stays out of the total", () => {
    expect(
      readReportForm(
        buildForm({ roof: { cost: "10.500" }, hvac: { cost: "5,250" } }),
      ),
    ).toMatchObject({
      totalRepairs: 5_250,
      systemsDone: 9,
      errors: [
        {
          system: "roof",
          field: "cost",
          message: expect.stringMatching(/period/),
        },
      ],
    });
  });

  test("a system that is not applicable is complete and costs nothing", () => {
    expect(
      readReportForm(
        buildForm({ roof: { cost: "9,000", notApplicable: true } }),
      ),
    ).toMatchObject({ totalRepairs: 0, systemsDone: 10, errors: [] });
  });

  test("an unseen system still needs an estimate", () => {
    expect(
      getErrors(
        reportFormSchema,
        buildForm({ roof: { unseen: true, cost: "" } }),
      ),
    ).toEqual({ "systems.roof.cost": "Enter the repair cost, or 0." });
  });

  test("at least one system has to apply", () => {
    const form = buildForm(
      Object.fromEntries(
        SYSTEM_NAMES.map((name) => [name, { notApplicable: true }]),
      ),
    );
    expect(Object.values(getErrors(reportFormSchema, form))).toEqual([
      "At least one system has to apply.",
    ]);
  });

  test("a published report round-trips through the next round's draft", () => {
    const report = reportFormSchema.parse(
      buildForm({
        roof: { cost: "9k", unseen: true },
        other: { notApplicable: true },
      }),
    );
    const published = { ...report, ...summarizeReport(report.items) };
    const draft = reportDraftSchema.parse(reportToForm(published));
    expect(reportFormSchema.parse(draft)).toEqual(report);
  });

  test("a blank form is a valid draft", () => {
    expect(getErrors(reportDraftSchema, BLANK_REPORT_FORM)).toEqual({});
  });
});

describe("reportSchema", () => {
  const report = reportFormSchema.parse(buildForm());
  const [roof, ...otherItems] = report.items;
  const overrideRoof = (overrides) => ({
    items: [{ ...roof, ...overrides }, ...otherItems],
  });

  test.each([
    ["a client's total", { totalRepairs: 0 }],
    ["a client's bigTicket", overrideRoof({ bigTicket: false })],
    ["a missing system", { items: otherItems }],
    ["a repeated system", overrideRoof({ system: "hvac" })],
    ["a rated system that is not applicable", { notApplicable: ["roof"] }],
    ["rating 0", overrideRoof({ rating: 0 })],
    ["rating 6", overrideRoof({ rating: 6 })],
    ["a negative cost", overrideRoof({ cost: -1 })],
    ["cents", overrideRoof({ cost: 10.5 })],
    ["a blank summary", { summary: " \n" }],
  ])("refuses %s", (_, overrides) => {
    expect(reportSchema.safeParse({ ...report, ...overrides }).success).toBe(
      false,
    );
  });
});

describe("listRepairPresets", () => {
  test("interior costs scale with area, to the nearest $50", () => {
    expect(
      listRepairPresets("interior", 1_421).map(({ cost }) => cost),
    ).toEqual([0, 24_850, 53_300]);
  });

  test.each([100, 100_000])(
    "every preset at %i sq ft is a valid cost",
    (sqft) => {
      const invalidPresets = SYSTEM_NAMES.flatMap((name) =>
        listRepairPresets(name, sqft),
      ).filter(
        ({ cost }) => !reportItemSchema.shape.cost.safeParse(cost).success,
      );
      expect(invalidPresets).toEqual([]);
    },
  );
});
