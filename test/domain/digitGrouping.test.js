import * as fc from "fast-check";
import {
  parseDollars,
  regroupEditedNumber,
} from "../../functions/domain/index.js";
import { PROPERTY_OPTIONS } from "./fixtures.js";

const numberLikeText = fc.string({ unit: fc.constantFrom(..."0001125,,. $k") });

/** The form's value after an input that shows `initialText` passes through each of `texts`. */
function applyEdits(initialText, texts) {
  let previousText = initialText;
  let value = initialText;
  for (const text of texts) {
    value = regroupEditedNumber({ text, previousText, previousValue: value });
    previousText = text;
  }
  return value;
}

const typeCharacters = (text) =>
  applyEdits(
    "",
    [...text].map((_, index) => text.slice(0, index + 1)),
  );

test.each([
  ["1250000", "1,250,000"],
  ["1,250,000", "1,250,000"],
  ["12,50", "12,50"],
  ["125.000", "125.000"],
  ["1.2M", "1.2M"],
  ["007", "7"],
])("typing %j gives %j", (text, expected) => {
  expect(typeCharacters(text)).toBe(expected);
});

test.each([
  ["8,500", [",500", "9,500"], "9,500"],
  ["125,000", ["125,00", "125,900"], "125,900"],
  ["1,000,000", [",000,000", "2,000,000"], "2,000,000"],
  ["125,000", ["125,00"], "12,500"],
  ["12,500", ["12,5000"], "125,000"],
  ["1,250", [",250"], "250"],
  ["1", [""], ""],
  ["135,000", ["12,50"], "12,50"],
])("editing %j through %j gives %j", (initialText, texts, expected) => {
  expect(applyEdits(initialText, texts)).toBe(expected);
});

test("typing any readable text keeps its value", () => {
  fc.assert(
    fc.property(numberLikeText, (text) => {
      fc.pre(parseDollars(text) !== null);
      expect(parseDollars(typeCharacters(text))).toBe(parseDollars(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test("typing a decimal comma never yields a number", () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), fc.nat(99), (dollars, cents) => {
      expect(parseDollars(typeCharacters(`${dollars},${cents}`))).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test("pasting any text never changes how it is read", () => {
  fc.assert(
    fc.property(numberLikeText, (text) => {
      expect(parseDollars(applyEdits("", [text]))).toBe(parseDollars(text));
    }),
    PROPERTY_OPTIONS,
  );
});
