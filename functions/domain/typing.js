import { groupDigits, removeInvisibleCharacters } from "./words.js";

// Each reader takes text as a person typed it and returns { value } or
// { problem }. None guesses: ambiguous text is a problem that names its cause.

const LONGEST = 40;
const ZEROS = { k: 3, thousand: 3, m: 6, mm: 6, mil: 6, million: 6 };
const FIGURE = /^([\d., ]*\d[.,]?) ?(k|thousand|m|mm|mil|million)?$/;
const WHOLE = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)$/;

const NEGATIVE = /^[-\u2212] ?\$?\d/;
const RANGE = /^[\d.,]+ ?k? ?([-\u2013\u2014]|to) ?\$?[\d.,]+ ?k?$/;

const DOLLARS = {
  labels: /^(usd? ?\$|usd|\$)|(\$|usd|dollars?|(\/ ?|per |a )mo(nth|\.)?)$/g,
  hasThousands: true,
};

// Each field accepts only its own unit, so "1 year" is never read as 1 month.
// Without `hasThousands`, three digits after a period are decimals: 6.875%.
const UNITS = {
  sqft: {
    labels: /(sq\.? ?f(ee)?t\.?|square f(ee|oo)t|s\.?f\.?|ft[2²])$/,
    hasThousands: true,
  },
  beds: { labels: /(bed(room)?s?|bds?|br)$/ },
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

function describeUnreadableNumber(text, example) {
  if (NEGATIVE.test(text)) return "This can’t be negative.";
  if (RANGE.test(text)) return "Enter one number, not a range.";
  return `Enter a number, like ${example}.`;
}

function readFigure(text, { labels, hasThousands, example }) {
  const typed = normalizeText(text);
  if (typed.length > LONGEST)
    return { problem: `That’s too long. Enter a number, like ${example}.` };

  const unlabeled = typed.replace(labels, "").trim();
  const match = FIGURE.exec(unlabeled);
  if (!match) return { problem: describeUnreadableNumber(unlabeled, example) };

  const [whole, fraction = "", ...more] = match[1].split(".");
  const zeros = ZEROS[match[2]] ?? 0;
  const periodMayGroup =
    hasThousands && !zeros && fraction.length === 3 && /^[1-9]/.test(whole);
  if (more.length > 0 || /\D/.test(fraction) || periodMayGroup) {
    return {
      problem: `The period in “${typed}” could mean thousands or a decimal. Write it like ${example}.`,
    };
  }
  if (!WHOLE.test(whole)) {
    const mark = whole.includes(",") ? "comma" : "space";
    return {
      problem: `The ${mark} in “${typed}” isn’t before a group of three digits. Write it like ${example}.`,
    };
  }
  const value = Number(
    `${whole.replace(/\D/g, "") || 0}.${fraction || 0}e${zeros}`,
  );
  return value > Number.MAX_SAFE_INTEGER
    ? { problem: "That number is too large." }
    : { value };
}

export function readDollars(text) {
  const read = readFigure(text, { ...DOLLARS, example: "125,000 or 125k" });
  return read.problem || Number.isInteger(read.value)
    ? read
    : { problem: "Use whole dollars, without cents." };
}

export const parseDollars = (text) => readDollars(String(text)).value ?? null;

const ONE_HALF = /(\s?½|(^|[\s-])1\/2)(?!\d)/;

/** Returns a reader for a number in `unit`, a key of UNITS. Its messages quote `example`. */
export const readQuantity =
  (example, unit = "unspecified") =>
  (text) =>
    readFigure(text.replace(ONE_HALF, ".5"), { ...UNITS[unit], example });

export const readSquareFeet = (text) =>
  /\bacres?\b|\d ?ac/.test(normalizeText(text))
    ? { problem: "Enter square feet, not acres. One acre is 43,560 sq ft." }
    : readQuantity("1,420", "sqft")(text);

export function readPhone(text) {
  const typed = normalizeText(text).replace(/^tel:/, "");
  if (/\d.?.?(x|ext\.?|extension|#) ?\d+$/.test(typed)) {
    return { problem: "Leave off the extension and give a direct number." };
  }
  const match = /^(?:\+?1|001)?([2-9]\d{9})$/.exec(
    typed.replace(/[\s()./\u2010-\u2015\u2212-]/g, ""),
  );
  return match
    ? { value: `+1${match[1]}` }
    : { problem: "Enter a 10-digit US phone number, like (614) 555-0142." };
}

export function readZip(text) {
  const match = /^(\d{5})(?: ?-? ?\d{4})?$/.exec(normalizeText(text));
  return match
    ? { value: match[1] }
    : { problem: "Enter a five-digit ZIP code." };
}

function differsByOneDigit(first, second) {
  const [short, long] =
    first.length < second.length ? [first, second] : [second, first];
  return [...long].some(
    (character, at) =>
      character !== "," && long.slice(0, at) + long.slice(at + 1) === short,
  );
}

/**
 * Adds thousands separators while someone types. It moves only commas that it
 * could have put there itself, so "12,50" stays as typed and gets its message.
 */
export function withLiveSeparators(previous, next) {
  const digits = next.replace(/,/g, "");
  if (!/^[1-9]\d*$/.test(digits) || next.length > LONGEST) return next;
  const wasGrouped = previous === groupDigits(previous.replace(/,/g, ""));
  const isOurs =
    next === digits || (wasGrouped && differsByOneDigit(previous, next));
  return isOurs ? groupDigits(digits) : next;
}

/** A stored number as the text of a field. */
export function asTyped(number) {
  if (number === null || number === undefined) return "";
  return Number.isInteger(number) ? groupDigits(number) : String(number);
}
