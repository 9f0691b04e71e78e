import {
  BLANK_DEAL_FORM,
  dealFormSchema,
  dealToForm,
  describeMissingFields,
} from "../../functions/domain/index.js";
import { buildDeal, buildPhotos, getErrors, TODAY } from "./fixtures.js";

const buildForm = (overrides) => ({ ...dealToForm(buildDeal()), ...overrides });

test.each([
  [
    { beds: "3/2", baths: "" },
    { beds: 3, baths: 2 },
  ],
  [{ beds: "three" }, { beds: 3 }],
  [{ propertyType: "land", sqft: "1.5 acres" }, { sqft: 65_340 }],
  [{ askingPrice: "$120,000+" }, { askingPrice: 120_000 }],
  [{ monthlyRent: "~$1,000/mo" }, { monthlyRent: 1_000 }],
  [{ state: " ohio " }, { state: "OH" }],
  [{ state: "D.C." }, { state: "DC" }],
])("%j is read as %j", (overrides, expected) => {
  const values = buildForm(overrides);
  expect(dealFormSchema(values, TODAY).parse(values).content).toMatchObject(
    expected,
  );
});

// prettier-ignore
test.each([
  [{ baths: "1.75" }, "Baths go in steps of 0.5. Enter 1.5 or 2."],
  [{ baths: "2.1" }, "Baths go in steps of 0.5. Enter 2 or 2.5."],
  [{ baths: "2.2" }, "Baths go in steps of 0.5. Enter 2, 2.5 or 3."],
  [{ beds: "3-4" }, "Enter one number, not a range."],
  [{ propertyType: "land", sqft: "5 acres" }, "Enter 100 to 100,000 square feet, which is 2.29 acres."],
  [{ state: "ZZ" }, "Enter a US state, like OH."],
  [{ state: "PR" }, "We don’t cover Puerto Rico."],
])("%j is refused with %j", (overrides, expected) => {
  const values = buildForm(overrides);
  const errors = getErrors(dealFormSchema(values, TODAY), values);
  expect(Object.values(errors)).toEqual([expected]);
});

describe("describeMissingFields", () => {
  // prettier-ignore
  test.each([
    ["place", { address: "9 Elm St" }, "Still needed: city, state and ZIP code."],
    ["place", { address: "9 Elm St", city: "Nowhere", state: "OH", zip: "00000" }, "Still needed: map pin."],
    ["property", { propertyType: "land" }, "Still needed: square feet and occupancy."],
    ["numbers", { askingPrice: "12,50", arvEstimate: "200k" }, "Still needed: asking price and repairs."],
    ["photos", { photos: buildPhotos(2) }, "Still needed: 1 photo."],
    ["evidence", {}, null],
  ])("on the %s step, case %#", (step, overrides, expected) => {
    expect(describeMissingFields({ ...BLANK_DEAL_FORM, ...overrides }, step)).toBe(expected);
  });

  test.each(["place", "property", "numbers", "photos"])(
    "a complete deal lacks nothing on the %s step",
    (step) => {
      expect(describeMissingFields(buildForm(), step)).toBeNull();
    },
  );
});
