import {
  criteriaToForm,
  filtersFormSchema,
  NO_CRITERIA,
  savedSearchSchema,
} from "../../functions/domain/index.js";
import { getErrors } from "./fixtures.js";

test("criteria round-trip through the filters form", () => {
  const criteria = { ...NO_CRITERIA, maxPrice: 150_000, maxRepairs: 0 };
  expect(
    filtersFormSchema.parse({ criteria: criteriaToForm(criteria) }),
  ).toEqual({ criteria });
});

test("an inverted price range is reported on maxPrice", () => {
  const criteria = {
    ...criteriaToForm(NO_CRITERIA),
    minPrice: "200k",
    maxPrice: "100k",
  };
  expect(getErrors(filtersFormSchema, { criteria })).toEqual({
    "criteria.maxPrice": "The highest price is under the lowest.",
  });
});

test.each([
  [{ radiusMiles: 500 }, true],
  [{ radiusMiles: 501 }, false],
  [{ radiusMiles: 0 }, false],
  [{ centerLat: 40 }, false],
  [{ propertyTypes: ["land", "land"] }, false],
  [{ maxPrice: "100000" }, false],
])("a saved search with %j is valid: %p", (overrides, expected) => {
  const search = {
    label: "Flips",
    notify: true,
    criteria: { ...NO_CRITERIA, ...overrides },
  };
  expect(savedSearchSchema.safeParse(search).success).toBe(expected);
});
