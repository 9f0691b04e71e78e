import * as fc from "fast-check";
import streetTypes from "street-types";
import {
  buildAddressKey,
  isSameAddress,
  listWordSpellings,
} from "../../functions/domain/index.js";

const SEEDED = { seed: 412, numRuns: 500 };
const getKey = (address, zip = "43211") => buildAddressKey({ address, zip });

describe("buildAddressKey", () => {
  test.each([
    ["412 Alder Street", "  412  ALDER st. "],
    ["88 North Fifth Avenue", "88 N. 5th Ave"],
    ["9 West Twenty-First Place", "9 w 21st pl"],
    ["70 Quarry Rd Northwest", "70 Quarry Road, N.W."],
    ["15 Tern Ct Apt 4B", "15 Tern Court, Unit 4-b"],
    ["15 Tern Ct Apt. #4", "15 Tern Ct#4"],
    ["15 Tern Ct Apt 4B", "15 Tern Ct 4B"],
    ["15 Tern Ct Apt 4", "Apt 4, 15 Tern Ct"],
    ["3 O'Neil Ln", "3 O’Neil Lane"],
    ["3 McKinley Ave", "3 Mc Kinley Av"],
    ["61 Saint Clair Dr", "61 St. Clair Drive"],
    ["20 Cañon Way", "20 Canon Way"],
    ["12 Oak Ridge", "12 Oak Rdg"],
    ["12 Oak Ridge", "12 Oakridge"],
    ["12 Oak Hill Rd", "12 Oakhill Road"],
    ["12 Lake View Dr", "12 Lk Vw Dr"],
    ["12 Elm St B", "12 Elm St Apt B"],
    ["12 Elm St N B", "12 Elm St N #B"],
    ["12 Elm St E2", "12 Elm St Unit E-2"],
    ["12 Broadway 4B", "12 Broadway, No. 4B"],
    ["12 No. 5th St", "12 N 5th St"],
    ["12 Elm St Apt 01", "12 Elm St Apt 1"],
    ["12½ Elm St", "12 1/2 Elm St"],
  ])("%s is the same home as %s", (one, other) => {
    expect(getKey(one)).toBe(getKey(other));
  });

  test.each([
    ["412 Alder St", "421 Alder St"],
    ["412 Alder St", "412 Alder Ave"],
    ["88 N 5th Ave", "88 S 5th Ave"],
    ["1 23rd St", "12 3rd St"],
    ["15 Tern Ct", "15 Tern Ct Apt 4"],
    ["15 Tern Ct Apt 4A", "15 Tern Ct Apt 4B"],
    ["15 Tern Ct E", "15 Tern Ct Apt E"],
    ["12 Elm St", "12 1/2 Elm St"],
    ["12 Elm St", "12 Elm St B"],
    ["12 Elm St A", "12 Elm St B"],
    ["12 Oak Hill", "12 Oak Hills"],
    ["7 State St", "7 S Tate St"],
  ])("%s is not %s", (one, other) => {
    expect(getKey(one)).not.toBe(getKey(other));
  });

  test.each(["02108-1234", " 02108 ", "021081234", "2108", 2108])(
    "reads the ZIP %p as 02108",
    (zip) => {
      expect(getKey("1 Elm Street", zip)).toBe("02108|1 elm st");
    },
  );

  test("every USPS suffix equals its abbreviation", () => {
    const mismatches = streetTypes.filter(
      ({ suffix, standardAbbr }) =>
        getKey(`12 Oak ${suffix}`) !== getKey(`12 Oak ${standardAbbr}`),
    );
    expect(streetTypes).toHaveLength(206);
    expect(mismatches).toEqual([]);
  });

  test("every USPS abbreviation gives a key of its own", () => {
    const abbreviations = new Set(
      streetTypes.map(({ standardAbbr }) => standardAbbr),
    );
    const keys = [...abbreviations].map((text) => getKey(`12 Oak ${text}`));
    expect(new Set(keys).size).toBe(abbreviations.size);
  });

  test("another ZIP is another home", () => {
    expect(getKey("1 Elm St", "43211")).not.toBe(getKey("1 Elm St", "43212"));
  });

  test("capitals and surrounding spaces never matter", () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(getKey(` ${text.toUpperCase()} `)).toBe(getKey(text));
      }),
      SEEDED,
    );
  });

  test("the house number always matters, whatever follows it", () => {
    fc.assert(
      fc.property(fc.nat(), fc.string({ unit: "binary" }), (number, text) => {
        expect(getKey(`${number} ${text}`)).not.toBe(
          getKey(`${number + 1} ${text}`),
        );
      }),
      SEEDED,
    );
  });

  test.each([" ", "#", "1 ", "apt ", "n."])(
    "copes with %p repeated",
    (piece) => {
      expect(getKey(`apt${piece.repeat(100_000)}x`)).toMatch(/^43211\|/);
    },
  );
});

test("isSameAddress ignores a key that an earlier release stored", () => {
  const content = { address: "12 Oak Ridge", zip: "43215" };
  const deal = { ...content, addressKey: "43215|12 oakridge" };
  expect(isSameAddress(deal, content)).toBe(true);
});

test.each([
  ["street", ["saint", "st", "str", "street", "strt"]],
  ["elm", ["elm"]],
])("listWordSpellings(%j) is %j", (word, expected) => {
  expect(listWordSpellings(word).sort()).toEqual(expected);
});
