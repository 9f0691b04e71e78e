import {
  BLANK_REPORT_FORM,
  getFiguresFromReport,
  mergeCarriedFigures,
  mergeCarriedReport,
  prefillReport,
  readReportForm,
  SOUND_SYSTEM,
  SYSTEMS,
} from "@gablemark/domain";

const FIGURES = { arv: "205k", repairs: "44k" };

/** `systems` maps a system to the values that differ from `defaults`. */
const buildReportForm = ({ systems = {}, defaults, ...fields }) => ({
  ...BLANK_REPORT_FORM,
  ...fields,
  systems: Object.fromEntries(
    Object.entries(BLANK_REPORT_FORM.systems).map(([system, blankValues]) => [
      system,
      { ...blankValues, ...defaults, ...systems[system] },
    ]),
  ),
});

describe("getFiguresFromReport", () => {
  const getFigures = (fields) =>
    getFiguresFromReport(
      { report: buildReportForm(fields), figures: FIGURES },
      44_000,
    );

  test("keeps both figures when an unfinished report has a lower total and no ARV", () => {
    expect(
      getFigures({ systems: { roof: { rating: 2, cost: "11k" } } }),
    ).toEqual(FIGURES);
  });

  test("uses the higher total of an unfinished report", () => {
    expect(
      getFigures({ systems: { roof: { rating: 1, cost: "50k" } } }).repairs,
    ).toBe("50,000");
  });

  test("uses the lower total of a report with every system done", () => {
    expect(getFigures({ defaults: SOUND_SYSTEM }).repairs).toBe("0");
  });
});

test("mergeCarriedFigures treats carried repairs of 0 as a figure", () => {
  expect(
    mergeCarriedFigures({
      carried: { arv: null, repairs: 0 },
      unsent: FIGURES,
    }),
  ).toEqual({ arv: "205k", repairs: "0" });
});

describe("mergeCarriedReport", () => {
  const carried = buildReportForm({
    systems: { roof: { rating: 2, cost: "11k" } },
    assessedArv: "205k",
  });

  test("prefers the carried systems and fields", () => {
    const unsent = buildReportForm({
      systems: { roof: { ...SOUND_SYSTEM, notes: "Looks new." } },
      assessedArv: "150k",
    });

    expect(mergeCarriedReport({ carried, unsent })).toEqual(carried);
  });

  test("fills blank systems and fields from the unsent report", () => {
    const unsentValues = {
      systems: { hvac: SOUND_SYSTEM },
      summary: "A solid house.",
    };

    expect(
      mergeCarriedReport({ carried, unsent: buildReportForm(unsentValues) }),
    ).toMatchObject(unsentValues);
  });
});

describe("prefillReport", () => {
  function getApplicableSystems(report, propertyType) {
    const prefilled = prefillReport(
      { report, figures: FIGURES },
      { propertyType, today: "2027-03-02" },
    );
    const { notApplicable } = readReportForm(prefilled).report;
    return Object.keys(SYSTEMS).filter(
      (system) => !notApplicable.includes(system),
    );
  }

  test("marks building systems not applicable in a new report on land", () => {
    expect(getApplicableSystems(BLANK_REPORT_FORM, "land")).toEqual(["other"]);
  });

  test("leaves every system applicable in a new report on a house", () => {
    expect(getApplicableSystems(BLANK_REPORT_FORM, "single_family")).toEqual(
      Object.keys(SYSTEMS),
    );
  });

  test("keeps the systems of a started report on land", () => {
    const report = buildReportForm({ systems: { plumbing: SOUND_SYSTEM } });

    expect(getApplicableSystems(report, "land")).toContain("plumbing");
  });
});
