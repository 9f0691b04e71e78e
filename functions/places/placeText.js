import { isDirection, isStreetSuffix, trimSeparators } from "@gablemark/domain";
import { buildNameKey, listWords } from "./cityNames.js";

const MAX_STATE_WORDS = 3;
const MAX_CITY_WORDS = 5;

/** A part after a comma that continues the street, such as "Suite A". */
const STREET_PART =
  /[\d#]|^(?:apt|apartment|unit|suite|ste\.? \w|bldg|floor|[ns]\.?[ew])\b|^(?:rear|front|upper|lower)$/i;
const NO_STREET_NAME = /^[^\p{L}]*(?:[nsew]|north|south|east|west)?\.?$/iu;

// Only suffixes that seldom occur inside a name: "Hill" or "Park" may be part of a city's.
const STREET_END =
  /^.*\b(?:ave|avenue|blvd|cir|ct|court|dr|drive|ln|lane|pkwy|pl|rd|road|st|street|ter|trl|way|(?:apt|unit|suite|ste|lot|route|hwy)\.? \S+)\b\.?(?: [ns][ew]\b)?(?: ?# ?\S+)?/i;
const STREET_BEFORE_CITY = new RegExp(
  `${STREET_END.source}(?= [^\\d#]{8,}$)`,
  "i",
);

/**
 * Each way to parse a state, or the start of one, from the end of the text, longest
 * first, as { rest, stateText, codes, isExact, followsComma }. The last one parses no
 * state, since "Port Washington" is a city.
 */
export function listStateSplits(text, states) {
  const words = listWords(text).slice(-MAX_STATE_WORDS);
  const splits = words.flatMap(({ start }, index) => {
    const stateText = text.slice(start);
    const letters = words
      .slice(index)
      .map(({ word }) => word)
      .join("");
    const nameKey = buildNameKey(stateText);
    const exactMatches = states.filter(
      ({ code, key }) => code === letters.toUpperCase() || key === nameKey,
    );
    const isExact = exactMatches.length > 0;
    const matches = isExact
      ? exactMatches
      : states.filter(({ key }) => key.startsWith(letters));
    if (matches.length === 0) return [];
    return {
      rest: trimSeparators(text.slice(0, start)),
      stateText,
      codes: matches.map(({ code }) => code),
      isExact,
      followsComma: /, ?$/.test(text.slice(0, start)),
    };
  });
  return [...splits, { rest: text, codes: null, isExact: false }];
}

/** Whether a split's state could instead end the street, as in "12 Maple Ct" or "120 N Virginia". */
export function mayEndStreet({ rest, stateText, followsComma }) {
  if (followsComma || !/\d/.test(rest) || STREET_END.test(rest)) return false;
  const word = listWords(stateText)
    .map((entry) => entry.word)
    .join("");
  return word.length > 2 || isStreetSuffix(word) || isDirection(word);
}

export const looksLikeStreet = (text) =>
  /\d/.test(text) || isStreetSuffix(listWords(text).at(-1)?.word);

/**
 * Each way to separate a street from the city after it, longest city first, as
 * { street, cityText, followsComma }. A comma leaves only one.
 */
export function listStreetSplits(text) {
  const commaIndex = text.lastIndexOf(",");
  const followsComma =
    commaIndex > 0 && !STREET_PART.test(text.slice(commaIndex + 1).trim());
  const cityStarts = followsComma
    ? [commaIndex + 1]
    : listWords(text)
        .slice(-MAX_CITY_WORDS)
        .map(({ start }) => start);
  return cityStarts
    .map((start) => ({
      street: trimSeparators(text.slice(0, start)),
      cityText: text.slice(start).trim(),
      followsComma,
    }))
    .filter(({ street }) => !NO_STREET_NAME.test(street));
}

/** Cuts after the street's suffix or unit, for a city that the table lacks. */
export const dropUnknownCity = (text) =>
  STREET_BEFORE_CITY.exec(text)?.[0] ?? text;

/** Removes two letters after a city's comma, whether or not they are a state. */
export const dropStateCode = (text) =>
  text.replace(/(,[^,]+), ?[a-z]{2}$/i, "$1");
