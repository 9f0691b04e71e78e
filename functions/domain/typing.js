import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import numberToWords from "number-to-words";
import { groupDigits, removeInvisibleCharacters } from "./words.js";

// Each reader takes text as a person typed it and returns { value } or
// { validationError }. None guesses: ambiguous text gets a message that names its cause.

export const SQUARE_FEET_PER_ACRE = 43_560;

const MAX_TEXT_LENGTH = 40;
const EXPONENTS = { k: 3, thousand: 3, m: 6, mm: 6, mil: 6, million: 6 };
const FIGURE = /^([\d., ]*\d[.,]?) ?(k|thousand|m|mm|mil|million)?$/;
const INTEGER = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)$/;

const NEGATIVE = /^[-\u2212] ?\$?\d/;
const RANGE = /^[\d.,]+ ?[km]? ?([-~\u2013\u2014]|to) ?\$?[\d.,]+ ?[km]?$/;

const APPROXIMATION_PREFIX =
  /^([~≈±]|\+\/-|about|around|roughly|approx(imately|\.)?|est\.?) ?/;
const APPROXIMATION_SUFFIX =
  / ?(\+|±|\+\/-|-?ish|obo|firm|\(?(approx|est)\.?\)?)$/;

const HYPHEN_BEFORE_UNIT = /(?<=\d)-(?=[a-z])/;

const ONE_HALF = /(\s?½|(^|[\s-])1\/2| and a half)(?!\d)/;
const NUMBER_WORDS = new Map(
  Array.from({ length: 51 }, (_, number) => [
    numberToWords.toWords(number),
    number,
  ]),
);

const DOLLARS = {
  labels: /^(usd? ?\$|usd|\$)|(\$|usd|dollars?)$/g,
  hasThousands: true,
};
const PER_MONTH =
  /(monthly|\/ ?m|(\/ ?|per |a )?(?<![a-z])(month|mth|mo\.?))(?![a-z])/;

// Each field accepts only its own unit, so "1 year" is never read as 1 month.
// Without `hasThousands`, three digits after a period are decimals: 6.875%.
const UNITS = {
  sqft: {
    labels: /(sq(uare|\.)?[ -]?f(ee|oo)?t\.?|s\.?f\.?|ft[2²])$/,
    hasThousands: true,
  },
  acres: { labels: /ac(res?|\.)?$/ },
  beds: { labels: /(bed(room)?|bd(rm)?|br)s?$/ },
  baths: { labels: /(bath(room)?s?|ba)$/ },
  miles: { labels: /mi(les?|\.)?$/ },
  months: { labels: /mo(nth)?s?$/ },
  years: { labels: /y(ea)?rs?$/ },
  percent: { labels: /(%|percent)$/ },
  unspecified: { labels: /(%|days?)$/, hasThousands: true },
};

// Skips \p{No}, because NFKC would turn "10³" into "103".
const normalizeText = (text) =>
  removeInvisibleCharacters(text)
    .replace(/\P{No}+/gu, (segment) => segment.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();

const removeApproximation = (text) =>
  text.replace(APPROXIMATION_PREFIX, "").replace(APPROXIMATION_SUFFIX, "");

function describeUnreadableNumber(text, example) {
  if (NEGATIVE.test(text)) return "This can’t be negative.";
  if (RANGE.test(text)) return "Enter one number, not a range.";
  return `Enter a number, like ${example}.`;
}

function readFigure(rawText, { labels, hasThousands, example }) {
  const text = normalizeText(rawText);
  if (text.length > MAX_TEXT_LENGTH)
    return {
      validationError: `That’s too long. Enter a number, like ${example}.`,
    };

  // An approximation can stand on either side of the unit: "~$1,000+/mo".
  const unlabeledText = removeApproximation(
    removeApproximation(text)
      .replace(HYPHEN_BEFORE_UNIT, " ")
      .replace(labels, "")
      .trim(),
  );
  const match = FIGURE.exec(unlabeledText);
  if (!match)
    return {
      validationError: describeUnreadableNumber(unlabeledText, example),
    };

  const [integerPart, fraction = "", ...extraParts] = match[1].split(".");
  const exponent = EXPONENTS[match[2]] ?? 0;
  const isPeriodAmbiguous =
    hasThousands &&
    !exponent &&
    fraction.length === 3 &&
    /^[1-9]/.test(integerPart);
  if (extraParts.length > 0 || /\D/.test(fraction) || isPeriodAmbiguous) {
    return {
      validationError: `The period in “${text}” could mean thousands or a decimal. Write it like ${example}.`,
    };
  }
  if (!INTEGER.test(integerPart)) {
    const separator = integerPart.includes(",") ? "comma" : "space";
    return {
      validationError: `The ${separator} in “${text}” isn’t before a group of three digits. Write it like ${example}.`,
    };
  }
  const value = Number(
    `${integerPart.replace(/\D/g, "") || 0}.${fraction || 0}e${exponent}`,
  );
  return value > Number.MAX_SAFE_INTEGER
    ? { validationError: "That number is too large." }
    : { value };
}

const createDollarsReader = (example) => (text) => {
  const result = readFigure(text, { ...DOLLARS, example });
  return result.validationError || Number.isInteger(result.value)
    ? result
    : { validationError: "Use whole dollars, without cents." };
};

const readOneTimeAmount = createDollarsReader("125,000");
const readMonthlyAmount = createDollarsReader("1,200");

export const readDollars = (text) =>
  PER_MONTH.test(normalizeText(text))
    ? { validationError: "Enter the total, not a monthly amount." }
    : readOneTimeAmount(text);

export const readMonthlyRent = (text) =>
  readMonthlyAmount(normalizeText(text).replace(PER_MONTH, ""));

/** The amount in `text`, whether it is a price or a rent, or null. */
export const parseDollars = (text) =>
  readMonthlyRent(String(text)).value ?? null;

/** Returns a reader for a number in `unit`, a key of UNITS. Its messages quote `example`. */
export const readQuantity =
  (example, unit = "unspecified") =>
  (text) =>
    readFigure(
      normalizeText(text)
        .replace(
          /^([a-z]+ty-)?[a-z]+/,
          (word) => NUMBER_WORDS.get(word) ?? word,
        )
        .replace(ONE_HALF, ".5"),
      { ...UNITS[unit], example },
    );

const isInAcres = (text) => /\bacres?\b|\d ?ac/.test(normalizeText(text));

export const readSquareFeet = (text) =>
  isInAcres(text)
    ? {
        validationError:
          "Enter square feet, not acres. One acre is 43,560 sq ft.",
      }
    : readQuantity("1,420", "sqft")(text);

const ACRE_FRACTIONS = [
  [/( ?¼|(^|[ -])1\/4|^(a )?quarter)(?!\d)/, ".25"],
  [/( ?⅓|(^|[ -])1\/3)(?!\d)/, ".33333"],
  [/^(a )?half( an)?/, ".5"],
  [/( ?¾|(^|[ -])3\/4)(?!\d)/, ".75"],
];

const convertAcreFraction = (text) =>
  ACRE_FRACTIONS.reduce(
    (result, [fraction, decimal]) => result.replace(fraction, decimal),
    normalizeText(text),
  );

/** Reads acres if the text names them, or else square feet. The value is in square feet. */
export function readLotSize(text) {
  if (!isInAcres(text)) return readQuantity("7,500", "sqft")(text);
  const result = readQuantity("0.25", "acres")(convertAcreFraction(text));
  return result.validationError
    ? result
    : { value: Math.round(result.value * SQUARE_FEET_PER_ACRE) };
}

// In "3/2/2", the last number is the garage.
const BEDS_AND_BATHS =
  /^(\d{1,2}) ?(?:(?:bed(?:room)?|bd(?:rm)?|br)s? ?[/,|·-]?|\/) ?(\d{1,2}(?:\.\d+)?) ?(?:bath(?:room)?s?|ba)?(?: ?\/ ?\d)?$/;

/** Returns the texts { beds, baths } of "3/2" or "3 bd, 2 ba", or null for any other text. */
export function splitBedsAndBaths(text) {
  const match = BEDS_AND_BATHS.exec(
    normalizeText(text).replace(/ ?½|(?<=\d)[ -]1\/2/, ".5"),
  );
  return match && { beds: match[1], baths: match[2] };
}

export function readPhone(rawText) {
  const text = normalizeText(rawText).replace(/^tel:/, "");
  if (/\d.?.?(x|ext\.?|extension|#) ?\d+$/.test(text))
    return {
      validationError: "Leave off the extension and give a direct number.",
    };

  const phone = parsePhoneNumberFromString(text.replace(/^00/, "+"), {
    defaultCountry: "US",
    extract: false,
  });
  if (!phone || !/^\+1\d{10}$/.test(phone.number))
    return {
      validationError: "Enter a 10-digit US phone number, like (614) 555-0142.",
    };
  return phone.isValid()
    ? { value: phone.number }
    : {
        validationError:
          "No US phone number starts that way. Check the first six digits.",
      };
}

export function readZip(text) {
  const match = /^(\d{5})(?: ?-? ?\d{4})?$/.exec(normalizeText(text));
  return match
    ? { value: match[1] }
    : { validationError: "Enter a five-digit ZIP code." };
}

/** A stored number as the text of a field. */
export function asTyped(number) {
  if (number === null || number === undefined) return "";
  return Number.isInteger(number) ? groupDigits(number) : String(number);
}
