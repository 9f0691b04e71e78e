import * as fc from "fast-check";
import {
  asTyped,
  formatDollars,
  parseDollars,
  readDollars,
  readLotSize,
  readMonthlyRent,
  readQuantity,
  readSquareFeet,
  readZip,
  splitBedsAndBaths,
} from "../../functions/domain/index.js";
import { PROPERTY_OPTIONS } from "./fixtures.js";

const FUZZ_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 5_000 };

const READABLE_DOLLARS = [
  ["125000", 125_000],
  ["$125,000", 125_000],
  [" $ 125,000\n", 125_000],
  ["125,000.00", 125_000],
  ["125000.0", 125_000],
  ["125k", 125_000],
  ["125 K", 125_000],
  ["125 thousand", 125_000],
  ["125 000", 125_000],
  ["125\u00a0000", 125_000],
  ["１２５０００", 125_000],
  ["\u202a$125,000\u202c", 125_000],
  ["$125,000 USD", 125_000],
  ["USD $125,000", 125_000],
  ["1.2M", 1_200_000],
  ["1.005m", 1_005_000],
  ["109.75k", 109_750],
  [".5m", 500_000],
  ["$1,200/mo", 1_200],
  ["$1,200/mo.", 1_200],
  ["$120,000+", 120_000],
  ["~$200K", 200_000],
  ["$~200K", 200_000],
  ["~$1,000/mo", 1_000],
  ["$1,000+/mo", 1_000],
  ["approx. $45,000", 45_000],
  ["about 45k", 45_000],
  ["45k-ish", 45_000],
  ["$45,000 +/-", 45_000],
  ["$99,000 OBO", 99_000],
  ["$99k firm", 99_000],
  ["$200k (approx.)", 200_000],
  ["0", 0],
];

const UNREADABLE_DOLLARS = [
  ["125.000", /period/],
  ["1.250.000", /period/],
  ["1.234,5", /period/],
  ["12,50", /comma/],
  ["1250,50", /comma/],
  ["1,25,000", /comma/],
  ["1,5k", /comma/],
  ["12 50", /space/],
  ["125,000.50", /cents/],
  ["1.2345k", /cents/],
  ["$1,200/mo", /monthly/],
  ["-5000", /negative/],
  ["−$5,000", /negative/],
  ["20-25k", /range/],
  ["~$20-25k+", /range/],
  ["20~25k", /range/],
  ["1.2M–1.5M", /range/],
  ["100+20", /Enter a number/],
  ["$20,000 to $25,000", /range/],
  ["99999999999999999999", /too large/],
  ["9".repeat(41), /too long/],
  ["125000¹", /Enter a number/],
  ["1.25e5", /Enter a number/],
  ["0x10", /Enter a number/],
  ["Infinity", /Enter a number/],
  ["$", /Enter a number/],
  ["", /Enter a number/],
];

const numberLikeText = fc.string({ unit: fc.constantFrom(..."0001125,,. $k") });

describe("dollars", () => {
  test.each(READABLE_DOLLARS)("%j is %i", (text, expected) => {
    expect(parseDollars(text)).toBe(expected);
  });

  test.each(UNREADABLE_DOLLARS)(
    "%j has no value, and a message matching %p",
    (text, cause) => {
      expect(readDollars(text)).toEqual({
        validationError: expect.stringMatching(cause),
      });
    },
  );

  test.each([null, undefined, NaN, "125.000"])(
    "parseDollars(%p) is null",
    (input) => {
      expect(parseDollars(input)).toBeNull();
    },
  );

  test("any text gives null or a non-negative safe integer", () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: "binary" }), numberLikeText),
        (text) => {
          const amount = parseDollars(text);
          return (
            amount === null || (Number.isSafeInteger(amount) && amount >= 0)
          );
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  test.each([
    ["digits", String],
    ["asTyped", asTyped],
    ["formatDollars", formatDollars],
    ["thousands", (amount) => `${amount / 1000}k`],
  ])("any amount round-trips through %s", (_, format) => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (amount) => {
        expect(parseDollars(format(amount))).toBe(amount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [readDollars, "Enter a number, like 125,000."],
  [readMonthlyRent, "Enter a number, like 1,200."],
])("example %# fits its field and the number pad", (read, expected) => {
  expect(read("tbd")).toEqual({ validationError: expected });
});

test.each([
  "$1,200/m",
  "1200 mo",
  "1.2k a month",
  "$1.2k/mo",
  "$1,200 / mth+",
  "1200 USD monthly",
])("a rent of %j is 1,200", (text) => {
  expect(readMonthlyRent(text)).toEqual({ value: 1_200 });
});

describe("readLotSize", () => {
  test.each([
    ["1.5-acre", 65_340],
    ["1.5 acres", 65_340],
    ["1 ½ Acres", 65_340],
    [".25ac", 10_890],
    ["0.172 ac.", 7_492],
    ["1.125 acres", 49_005],
    ["1/4 acre", 10_890],
    ["1/3 acre", 14_520],
    ["1 3/4 acres", 76_230],
    ["half an acre", 21_780],
    ["one acre", 43_560],
    ["2 +/- acres", 87_120],
    ["7,500 sq ft", 7_500],
  ])("%j is %i sq ft", (text, expected) => {
    expect(readLotSize(text)).toEqual({ value: expected });
  });

  test("refuses a range", () => {
    expect(readLotSize("1-2 acres").validationError).toMatch(/range/);
  });
});

describe("splitBedsAndBaths", () => {
  test.each([
    ["3/2", "3", "2"],
    ["3 / 2.5", "3", "2.5"],
    ["4/2/2", "4", "2"],
    ["3BR/1.5BA", "3", "1.5"],
    ["3 beds, 2 baths", "3", "2"],
    ["3 bdrm | 2 ba", "3", "2"],
    ["3/2½", "3", "2.5"],
    ["3/1 1/2", "3", "1.5"],
    ["1/2", "1", "2"],
  ])("%j is %s beds and %s baths", (text, beds, baths) => {
    expect(splitBedsAndBaths(text)).toEqual({ beds, baths });
  });

  test.each(["3", "32", "3-4", "3 1/2"])("%j is not a pair", (text) => {
    expect(splitBedsAndBaths(text)).toBeNull();
  });
});

describe("square feet", () => {
  test.each([
    "1420",
    "1,420 sq ft",
    "1420sqft",
    "1,420 Sq. Ft.",
    "1420 SF",
    "1,420 ft²",
    "1 420 square feet",
    "1420.0",
  ])("%j is 1,420", (text) => {
    expect(readSquareFeet(text)).toEqual({ value: 1_420 });
  });

  test.each([
    ["1.420", /period/],
    ["14,20", /comma/],
    ["0.25 acres", /not acres/],
    ["2ac", /not acres/],
    ["130 m²", /Enter a number/],
    ["1420²", /Enter a number/],
    ["1400-1500", /range/],
  ])("%j gives a message matching %p", (text, cause) => {
    expect(readSquareFeet(text)).toEqual({
      validationError: expect.stringMatching(cause),
    });
  });
});

describe("readQuantity", () => {
  test.each([
    ["baths", "2.5", 2.5],
    ["baths", "2½", 2.5],
    ["baths", "2 1/2 baths", 2.5],
    ["baths", "2-1/2", 2.5],
    ["baths", "２.５ BA", 2.5],
    ["baths", "two and a half", 2.5],
    ["beds", "3 bd", 3],
    ["beds", "three", 3],
    ["beds", "three-bedroom", 3],
    ["beds", "Four bedrooms", 4],
    ["miles", "1/2 mile", 0.5],
    ["miles", "1.125", 1.125],
    ["percent", "6.875%", 6.875],
    ["years", "30 yrs", 30],
    [undefined, "75%", 75],
  ])("in %s, %j is %p", (unit, text, expected) => {
    expect(readQuantity("1", unit)(text)).toEqual({ value: expected });
  });

  test.each([
    ["baths", "2,5"],
    ["baths", "2 1/25"],
    ["baths", "2¼"],
    ["baths", "3 beds"],
    ["months", "1 year"],
    ["years", "18 months"],
  ])("in %s, %j has no value", (unit, text) => {
    expect(readQuantity("1", unit)(text)).toEqual({
      validationError: expect.any(String),
    });
  });
});

describe("readZip", () => {
  test.each(["02108", " 02108 ", "02108-1234", "021081234"])(
    "%j is 02108",
    (text) => {
      expect(readZip(text)).toEqual({ value: "02108" });
    },
  );

  test.each(["2108", "021081", "K1A 0B1"])("%j is refused", (text) => {
    expect(readZip(text)).toEqual({
      validationError: "Enter a five-digit ZIP code.",
    });
  });
});
