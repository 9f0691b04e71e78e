import { listCompErrors, assessComps } from "../../functions/domain/index.js";
import { buildComp, TODAY } from "./fixtures.js";

describe("listCompErrors", () => {
  const getFaults = (overrides, today = TODAY) =>
    listCompErrors(buildComp(overrides), { sqft: 1_400, today });

  test.each([
    [{ miles: 1 }, []],
    [{ miles: 1.1 }, ["is 1.1 miles away"]],
    [{ sqft: 1_680 }, []],
    [{ sqft: 1_681 }, ["is 21% larger"]],
    [{ sqft: 1_120 }, []],
    [{ sqft: 1_119 }, ["is 21% smaller"]],
    [{ miles: 3, sqft: 700 }, ["is 3 miles away", "is 50% smaller"]],
  ])("%j has the faults %j", (overrides, expected) => {
    expect(getFaults(overrides)).toEqual(expected);
  });

  test.each([
    ["2026-07-12", "2027-01-12"],
    ["2026-09-01", "2027-03-01"],
    ["2026-08-31", "2027-02-28"],
  ])("a sale on %s is usable on %s", (soldOn, today) => {
    expect(getFaults({ soldOn }, today)).toEqual([]);
  });

  test.each([
    ["2026-07-11", "2027-01-12"],
    ["2026-09-01", "2027-03-02"],
    ["2026-01-20", "2027-01-12"],
  ])("a sale on %s is too old on %s", (soldOn, today) => {
    expect(getFaults({ soldOn }, today)).toEqual(["sold over six months ago"]);
  });
});

describe("assessComps", () => {
  const buildComps = (pricesPerSqft) =>
    pricesPerSqft.map((rate) =>
      buildComp({
        address: `${rate} Birch St`,
        price: rate * 1_100,
        sqft: 1_100,
      }),
    );
  const getValue = (comps) => assessComps({ comps, sqft: 1_000 }, TODAY).value;

  test.each([
    [[103, 98], null],
    [[300, 98, 103], 103_000],
    [[103, 98, 90, 108], 100_500],
  ])("prices per square foot of %j give %p", (pricesPerSqft, expected) => {
    expect(getValue(buildComps(pricesPerSqft))).toBe(expected);
  });

  test("an unusable comp does not count toward the three", () => {
    expect(
      getValue([
        ...buildComps([103, 98]),
        buildComp({ sqft: 1_000, miles: 2 }),
      ]),
    ).toBeNull();
  });
});
