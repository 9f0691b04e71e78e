import {
  BLANK_ADVICE_FORM,
  buildReviewParts,
  fillDraftDefaults,
  readReviewValues,
} from "@gablemark/domain";
import { buildAdviceForm, buildReportForm } from "./fixtures.js";

const NEW_REVIEW = {
  carriedFigures: null,
  carriedReport: null,
  addressRound: 1,
};

const readValues = (parts, { round = 1, ...review } = {}) =>
  readReviewValues({ parts, round, review: { ...NEW_REVIEW, ...review } });

const saveChanges = (parts, changes) => ({
  ...parts,
  ...buildReviewParts({ parts, round: 1 }, changes),
});

describe("the ARV", () => {
  test.each([
    ["before the report is started", {}],
    ["after", { report1: buildReportForm({ assessedArv: "190k" }) }],
  ])("saved as a figure %s is the report's too", (_, parts) => {
    expect(
      readValues(saveChanges(parts, { figures: { arv: "205k" } })),
    ).toMatchObject({
      figures: { arv: "205k" },
      report: { assessedArv: "205k" },
    });
  });

  test("saved in the report is the figure too", () => {
    const parts = saveChanges(
      { figures1: { arv: "205k" } },
      { report: buildReportForm({ assessedArv: "190k" }) },
    );

    expect(readValues(parts).figures.arv).toBe("190k");
  });

  test("that was carried survives an edit of the repairs", () => {
    const parts = saveChanges({}, { figures: { repairs: "50k" } });
    const carriedFigures = { arv: 205_000, repairs: 44_000 };

    expect(readValues(parts, { carriedFigures }).figures).toEqual({
      arv: "205,000",
      repairs: "50k",
    });
  });
});

describe("unsent work of an earlier round", () => {
  const parts = {
    figures1: { arv: "205k", repairs: "44k" },
    advice1: buildAdviceForm({ photos: {} }),
  };

  test("fills only the figures that the decision left unset", () => {
    const carriedFigures = { arv: null, repairs: 0 };

    expect(readValues(parts, { round: 2, carriedFigures }).figures).toEqual({
      arv: "205k",
      repairs: "0",
    });
  });

  test("brings no advice", () => {
    expect(readValues(parts, { round: 2 }).advice).toEqual(BLANK_ADVICE_FORM);
  });

  test("is ignored at a new address", () => {
    expect(readValues(parts, { round: 2, addressRound: 2 }).figures).toEqual({
      arv: "",
      repairs: "",
    });
  });
});

describe("a format 1 draft that was saved in round 2", () => {
  const buildItem = (reason, fields) => ({
    reason,
    mustFix: true,
    text: null,
    target: null,
    ...fields,
  });
  const parts = fillDraftDefaults(
    {
      verdicts2: { title: "confirmed", contract: "reopened" },
      advice: {
        items: [
          buildItem("price", { text: "Please come down." }),
          buildItem("arv", { target: "200k" }),
        ],
      },
    },
    2,
  );
  const { advice, figures } = readValues(parts, { round: 2 });

  test("has its edited text as the note", () => {
    expect(advice.items.price).toMatchObject({
      isIncluded: true,
      note: "Please come down.",
    });
  });

  test("has its ARV target as the figure", () => {
    expect(figures.arv).toBe("200k");
  });

  test("keeps its verdicts", () => {
    expect(advice.items).toMatchObject({
      title: { isIncluded: false },
      contract: { isIncluded: true },
    });
  });

  test("brings no advice to round 3", () => {
    expect(readValues(parts, { round: 3 }).advice).toEqual(BLANK_ADVICE_FORM);
  });
});

test("carried repairs that were the report's total are not a typed figure", () => {
  const buildReport = (cost) =>
    buildReportForm({
      systems: { roof: { cost: "28k" }, foundation: { cost } },
    });

  const { figures } = readValues(
    { report2: buildReport("2k") },
    {
      round: 2,
      carriedFigures: { arv: 205_000, repairs: 60_000 },
      carriedReport: buildReport("32k"),
    },
  );

  expect(figures.repairs).toBe("");
});
