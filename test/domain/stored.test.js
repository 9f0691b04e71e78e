import {
  BLANK_REPORT_FORM,
  dealFormSchema,
  dealToForm,
  fillDraftDefaults,
  fromSnapshot,
} from "../../functions/domain/index.js";
import { buildDeal } from "./fixtures.js";

const readDocument = (collectionId, data) =>
  fromSnapshot({
    id: "1",
    ref: { parent: { id: collectionId } },
    data: () => data,
  });

test("a document gains its id, and timestamps become epoch milliseconds", () => {
  const data = { start: { toMillis: () => 1_000 }, cancelReason: null };
  expect(readDocument("examples", data)).toEqual({
    id: "1",
    start: 1_000,
    cancelReason: null,
  });
});

test("a missing document is null", () => {
  expect(readDocument("deals", undefined)).toBeNull();
});

test("a deal without an optional public field gets its default", () => {
  expect(readDocument("deals", {})).toMatchObject({
    monthlyRent: null,
    notes: "",
  });
});

test("a deal gets no private field", () => {
  expect(readDocument("deals", {})).not.toHaveProperty("contractPrice");
});

test("a submission without an optional field gets its default", () => {
  const { content } = readDocument("events", {
    content: { notes: "Estate sale." },
  });
  expect(content).toMatchObject({
    notes: "Estate sale.",
    contractPrice: null,
    comps: [],
  });
});

test("a deal draft without an optional field is valid", () => {
  const { monthlyRent, ...earlierValues } = dealToForm(
    buildDeal({ closingDate: null }),
  );
  const { deal: values } = fillDraftDefaults({ deal: earlierValues });
  expect(
    dealFormSchema(values, "2027-01-12").parse(values).content.monthlyRent,
  ).toBeNull();
});

test.each(["report2", "correction1"])(
  "the draft part %s gets each system's defaults",
  (partName) => {
    const parts = fillDraftDefaults({
      [partName]: { systems: { roof: { rating: 2 } } },
    });
    const { systems } = BLANK_REPORT_FORM;
    expect(parts[partName]).toEqual({
      ...BLANK_REPORT_FORM,
      systems: { ...systems, roof: { ...systems.roof, rating: 2 } },
    });
  },
);
