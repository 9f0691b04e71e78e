import {
  applyCorrection,
  findUnsentRound,
  getSummaryText,
  listReportChanges,
  listReportWarnings,
  mapSystems,
  BLANK_REPORT_FORM,
  rebaseCorrection,
  reportFormSchema,
  reportToForm,
  standardFrom,
} from "../../functions/domain/index.js";

const TODAY = "2027-01-12";
const NEW_ROOF = { roof: { rating: 2, cost: "10,500" } };
const NEW_FURNACE = { hvac: { rating: 1, cost: "5,250" } };

/** A complete form in which every system is sound, apart from `systems`. */
const buildForm = (systems = {}, overrides = {}) => ({
  systems: mapSystems((system) => ({
    ...BLANK_REPORT_FORM.systems[system],
    rating: 4,
    cost: "0",
    ...systems[system],
  })),
  summary: null,
  asIsValue: "140,000",
  assessedArv: "230,000",
  basis: "visit",
  assessedOn: TODAY,
  ...overrides,
});

describe("the drafted summary", () => {
  test.each([
    [{}, "Every system we assessed is sound."],
    [
      { ...NEW_FURNACE, ...NEW_ROOF, interior: { rating: 3, cost: "9k" } },
      "Major work is needed on the roof and HVAC. Plan on repairs to the interior. The other systems are sound.",
    ],
    [
      { foundation: { unseen: true }, windows: { rating: 3 } },
      "We couldn’t see the foundation. Expect wear in the windows. The other systems are sound.",
    ],
  ])("of %j", (systems, expected) => {
    expect(getSummaryText(buildForm(systems))).toBe(expected);
  });

  test("is still drafted when the published report is reopened", () => {
    const report = reportFormSchema.parse(buildForm(NEW_ROOF));
    expect(reportToForm(report).summary).toBeNull();
  });
});

describe("listReportWarnings", () => {
  const listWarnings = (form, dealOverrides) =>
    listReportWarnings({
      report: reportFormSchema.parse(form),
      deal: {
        askingPrice: 135_000,
        arvEstimate: 230_000,
        closingDate: TODAY,
        ...dealOverrides,
      },
      reviewPolicy: standardFrom(null),
      today: TODAY,
    });

  test("is empty for a deal that meets the standard and closes today", () => {
    expect(listWarnings(buildForm(NEW_ROOF))).toEqual([]);
  });

  test("catches an after-repair value that lost a digit", () => {
    const form = buildForm({}, { asIsValue: "400,000", assessedArv: "14,200" });
    expect(listWarnings(form)).toEqual([
      "The as-is value is higher than the after-repair value.",
      "The after-repair value is far from the wholesaler’s $230,000.",
      "A buyer would lose $120,800.",
      "No asking price works on these figures.",
    ]);
  });

  test("catches an as-is value that lost a digit", () => {
    expect(listWarnings(buildForm({}, { asIsValue: "14,000" }))).toEqual([
      "The as-is value is far from the $135,000 asking price.",
    ]);
  });

  test("names a failed system without a cost", () => {
    expect(listWarnings(buildForm({ roof: { rating: 1 } }))).toEqual([
      "Roof: rated failed, with no repair cost.",
    ]);
  });

  test("gives the amount over the ceiling", () => {
    expect(listWarnings(buildForm(), { askingPrice: 172_501 })).toEqual([
      "The asking price is $1 over the $172,500 that buyers can pay.",
    ]);
  });

  test("names a closing date that has passed", () => {
    expect(listWarnings(buildForm(), { closingDate: "2027-01-11" })).toEqual([
      "The contract’s closing date, Jan 11, 2027, has passed.",
    ]);
  });
});

describe("listReportChanges", () => {
  const describeChanges = (after) =>
    listReportChanges(buildForm(), after).map(
      ({ label, text }) => `${label}: ${text}`,
    );

  test("ignores another spelling of the same values", () => {
    const form = buildForm({ roof: { notes: " \n" } }, { asIsValue: "$140k" });
    expect(describeChanges(form)).toEqual([]);
  });

  test.each([
    [NEW_ROOF, {}, "Roof: Poor, $10,500 (was Good, $0)"],
    [{ roof: { notes: "Two layers." } }, {}, "Roof: Changed notes"],
    [{ roof: { unseen: true } }, {}, "Roof: Good, $0, not seen (was Good, $0)"],
    [
      { other: { notApplicable: true } },
      {},
      "Other: Not applicable (was Good, $0)",
    ],
    [
      {},
      { assessedArv: "190k" },
      "After-repair value: $190,000 (was $230,000)",
    ],
    [{}, { summary: "A tidy house." }, "Summary: Rewritten"],
    [
      {},
      { basis: "photos" },
      "Basis: From photos, Jan 12, 2027 (was Visited Jan 12, 2027)",
    ],
  ])("describes %j %j", (systems, overrides, expected) => {
    expect(describeChanges(buildForm(systems, overrides))).toEqual([expected]);
  });
});

describe("a correction in progress", () => {
  const parts = {
    correction1: { ...buildForm(NEW_ROOF), base: buildForm(), round: 1 },
  };
  const review = { addressRound: 1, carriedReport: buildForm() };

  test("keeps what a colleague published meanwhile", () => {
    expect(rebaseCorrection(parts, review, buildForm(NEW_FURNACE))).toEqual(
      buildForm({ ...NEW_ROOF, ...NEW_FURNACE }),
    );
  });

  test("doesn't apply to a later address", () => {
    expect(rebaseCorrection(parts, { addressRound: 3 }, buildForm())).toEqual(
      buildForm(),
    );
  });

  test("sets the report and figures of the next round", () => {
    expect(applyCorrection(parts, review)).toEqual({
      carriedReport: buildForm(NEW_ROOF),
      carriedFigures: { arv: 230_000, repairs: 10_500 },
    });
  });
});

test.each([
  [["report1"], { status: "submitted", round: 1 }, null],
  [["report1"], { status: "live", round: 1 }, 1],
  [["report1", "figures2"], { status: "submitted", round: 2 }, 1],
  [["correction1", "files"], { status: "live", round: 1 }, null],
])("the unsent round of parts %j on %j is %s", (names, deal, expected) => {
  const parts = Object.fromEntries(names.map((name) => [name, {}]));
  expect(findUnsentRound(parts, deal)).toBe(expected);
});

test("a report with no basis yet can be compared", () => {
  const dated = {
    ...BLANK_REPORT_FORM,
    basis: "visit",
    assessedOn: "2027-01-05",
  };

  expect(listReportChanges(BLANK_REPORT_FORM, dated)).toMatchObject([
    { text: "Visited Jan 5, 2027 (was not given)" },
  ]);
});
