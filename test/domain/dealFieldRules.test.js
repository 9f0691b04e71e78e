import {
  diffContent,
  CONTENT_DEFAULTS,
  DEAL_FIELD_RULES,
  DEAL_FIELDS,
  getPublicFields,
  listDealFields,
} from "../../functions/domain/index.js";
import { buildDeal } from "./fixtures.js";

const ALLOWED_VALUES = {
  audience: ["public", "private"],
  step: ["place", "property", "numbers", "photos", "evidence"],
  erasure: ["keep", "clear", "byItem"],
};

const CONTENT = buildDeal();

/** For the fields that do not accept an arbitrary number. */
const CHANGED_VALUES = {
  pinPlaced: !CONTENT.pinPlaced,
  propertyType: "condo",
  occupancy: "occupied",
  closingDate: "2031-05-01",
  photos: [],
  documents: [
    { key: "paper/wes/added-file.pdf", name: "bid.pdf", kind: "bid" },
  ],
  comps: [
    {
      address: "7 Ash Ct",
      price: 7_000,
      sqft: 700,
      miles: 7,
      soldOn: "2026-07-07",
    },
  ],
};

describe.each(Object.keys(DEAL_FIELDS))("DEAL_FIELD_RULES.%s", (name) => {
  test.each(Object.keys(ALLOWED_VALUES))("declares its %s", (property) => {
    expect(ALLOWED_VALUES[property]).toContain(
      DEAL_FIELD_RULES[name]?.[property],
    );
  });

  test("declares a comparison that detects a change", () => {
    const changedContent = { ...CONTENT, [name]: CHANGED_VALUES[name] ?? 7 };
    expect(diffContent(CONTENT, changedContent).any).toBe(true);
  });
});

test("every rule names a field", () => {
  expect(Object.keys(DEAL_FIELDS)).toEqual(
    expect.arrayContaining(Object.keys(DEAL_FIELD_RULES)),
  );
});

test.each(listDealFields(({ erasure }) => erasure === "clear"))(
  "%s has a default for erasure to write",
  (name) => {
    expect(CONTENT_DEFAULTS).toHaveProperty(name);
  },
);

test("a field without a rule is not public", () => {
  expect(
    getPublicFields({ ...CONTENT, sellerPhone: "+16145550142" }),
  ).not.toHaveProperty("sellerPhone");
});
