import { isUpdateRequired } from "../../functions/domain/index.js";

test.each([
  ["2.0.0", "2.0.1", true],
  ["2.9.0", "2.10", true],
  ["2.0.0", "2", false],
  ["2.10.0", "2.9.0", false],
])(
  "version %s with a minimum of %s needs an update: %s",
  (appVersion, minVersion, expected) => {
    expect(isUpdateRequired(appVersion, { minVersion })).toBe(expected);
  },
);

test("no update is required without a minimum", () => {
  expect(isUpdateRequired("1.0.0", null)).toBe(false);
});
