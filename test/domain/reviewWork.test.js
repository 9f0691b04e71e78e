import {
  BLANK_REPORT_FORM,
  mapSystems,
  mergeCarriedReport,
  prefillReport,
  readReportForm,
  SYSTEMS,
} from "@gablemark/domain";
import { SOUND_SYSTEM, buildReportForm } from "./fixtures.js";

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
      { report },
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

test("an unsent summary does not replace the drafted one of a finished report", () => {
  const carried = {
    ...BLANK_REPORT_FORM,
    systems: mapSystems((system) => ({
      ...BLANK_REPORT_FORM.systems[system],
      rating: 4,
      cost: "0",
    })),
    asIsValue: "140,000",
    assessedArv: "205,000",
    basis: "visit",
    assessedOn: "2027-01-05",
  };
  const unsent = {
    ...BLANK_REPORT_FORM,
    summary: "The foundation has failed and",
  };

  expect(mergeCarriedReport({ carried, unsent }).summary).toBeNull();
});
