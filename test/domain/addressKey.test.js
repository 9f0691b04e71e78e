import * as fc from "fast-check";
import { addressKey } from "../../functions/domain/addressKey.js";

const SEEDED = { seed: 412, numRuns: 500 };
const keyOf = (address, zip = "43211") => addressKey({ address, zip });

describe("addressKey", () => {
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
    ["12½ Elm St", "12 1/2 Elm St"],
  ])("%s is the same home as %s", (one, other) => {
    expect(keyOf(one)).toBe(keyOf(other));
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
    ["7 State St", "7 S Tate St"],
  ])("%s is not %s", (one, other) => {
    expect(keyOf(one)).not.toBe(keyOf(other));
  });

  test.each(["02108-1234", " 02108 ", "021081234", "2108", 2108])(
    "reads the ZIP %p as 02108",
    (zip) => {
      expect(keyOf("1 Elm Street", zip)).toBe("02108|1 elm st");
    },
  );

  test("another ZIP is another home", () => {
    expect(keyOf("1 Elm St", "43211")).not.toBe(keyOf("1 Elm St", "43212"));
  });

  test("capitals and surrounding spaces never matter", () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(keyOf(` ${text.toUpperCase()} `)).toBe(keyOf(text));
      }),
      SEEDED,
    );
  });

  test("the house number always matters, whatever follows it", () => {
    fc.assert(
      fc.property(fc.nat(), fc.string({ unit: "binary" }), (number, text) => {
        expect(keyOf(`${number} ${text}`)).not.toBe(
          keyOf(`${number + 1} ${text}`),
        );
      }),
      SEEDED,
    );
  });

  test.each([" ", "#", "1 ", "apt ", "n."])(
    "copes with %p repeated",
    (piece) => {
      expect(keyOf(`apt${piece.repeat(100_000)}x`)).toMatch(/^43211\|/);
    },
  );
});
