import numberToWords from "number-to-words";
import {
  FULL_SUFFIXES,
  getCanonicalWord,
  isDirection,
  UNIT_MARKER,
} from "./addressWords.js";

const mapWordsToNumbers = (toWords) =>
  new Map(
    Array.from({ length: 100 }, (_, number) => [toWords(number), number]),
  );

const CARDINALS = mapWordsToNumbers((number) => numberToWords.toWords(number));
const ORDINALS = mapWordsToNumbers(numberToWords.toWordsOrdinal);

const ORDINAL_SPELLINGS = [...ORDINALS].map(([name, number]) => [
  name,
  numberToWords.toOrdinal(number),
]);

/** ["fifth", "5th"] for either of those, and [] for a word that is not an ordinal. */
export const listOrdinalSpellings = (word) =>
  ORDINAL_SPELLINGS.find((spellings) => spellings.includes(word)) ?? [];

const TRAILING_SUFFIX = new RegExp(
  `\\B(${[...FULL_SUFFIXES.values()].join("|")})$`,
);

/** Separates letters from digits, so that "4B", "4-B" and "4 b" are equal. */
function splitWords(address) {
  const text = address
    .replace(/½|\b1\/2\b/g, " half ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]/g, "")
    .replace(/\bno\.? ?(?=\d+[a-z]?\b)/g, UNIT_MARKER)
    .replace(/(\d)(?:st|nd|rd|th)\b/g, "$1")
    .replace(/\b0+(?=\d)/g, "")
    .trim()
    // "Apt 4, 12 Elm St" becomes "12 Elm St # 4".
    .replace(
      /^(?:(?:apt|apartment|unit|suite|ste)\b|#)[\s.#]{0,4}([a-z\d-]{1,8})[\s,]{1,4}(\d[\s\S]*)/,
      "$2 # $1",
    );
  return text.match(/[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+|#/g) ?? [];
}

/** Also merges "twenty first" into "21" and "n w" into "nw". */
function canonicalizeWords(words) {
  const result = [];
  for (const word of words.map(getCanonicalWord)) {
    const previousWord = result.at(-1);
    if (ORDINALS.has(word)) {
      const tens =
        CARDINALS.get(previousWord) >= 20 ? CARDINALS.get(result.pop()) : 0;
      result.push(String(tens + ORDINALS.get(word)));
    } else if (["n", "s"].includes(previousWord) && ["e", "w"].includes(word)) {
      result.push(result.pop() + word);
    } else {
      result.push(word);
    }
  }
  return result;
}

/** "Elm St B" is "Elm St Apt B". Only "Apt E" keeps its marker, since "Elm St E" is a direction. */
const removeUnitMarkers = (words) =>
  words.filter(
    (word, index) =>
      word !== UNIT_MARKER ||
      (index === words.length - 2 && isDirection(words.at(-1))),
  );

const isNameWord = (word) => !/^[\d#]/.test(word) && !isDirection(word);

/** Concatenates the words of a name, so that "Oak Rdg", "Oak Ridge" and "Oakridge" are equal. */
function joinNameWords(words) {
  const result = [];
  words.forEach((word, index) => {
    const fullWord = FULL_SUFFIXES.get(word) ?? word;
    const continuesName =
      index > 0 && isNameWord(word) && isNameWord(words[index - 1]);
    result.push(continuesName ? result.pop() + fullWord : fullWord);
  });
  return result;
}

/** "elmstreet" becomes "elm st". */
const abbreviateSuffix = (name) =>
  name.replace(TRAILING_SUFFIX, (suffix) => ` ${getCanonicalWord(suffix)}`);

function normalizeZip(zip) {
  const digits = /\d+/.exec(zip)?.[0] ?? "";
  return (digits.length > 5 ? digits.slice(0, -4) : digits).padStart(5, "0");
}

/**
 * Equal for two spellings of one home, and different for another number or unit.
 * Deals store it for the duplicate query, so a change to it needs a migration.
 */
export function buildAddressKey({ address, zip }) {
  const words = removeUnitMarkers(canonicalizeWords(splitWords(address ?? "")));
  const street = joinNameWords(words).map(abbreviateSuffix).join(" ");
  return `${normalizeZip(zip)}|${street}`;
}

/** Recomputes both keys, since a stored one may come from an earlier release. */
export const isSameAddress = (first, second) =>
  buildAddressKey(first) === buildAddressKey(second);
