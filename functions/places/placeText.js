import { nameKey, wordsOf } from "./cityNames.js";

const MOST_STATE_WORDS = 3;
const MOST_CITY_WORDS = 5;

const COUNTRY = /[ ,]+(?:u\.?s\.?a?|united states(?: of america)?)$/i;
const TRAILING_ZIP =
  /(?<![\d#/-])(?:(\d{5})(?: ?[-–] ?\d{0,4}| ?\d{4})?|(\d{3,4})-?\d{4}|(\d{1,4}))$/;
/** Words after which a number belongs to the street address. */
const TAKES_A_NUMBER =
  /(?:#|\b(?:apt|apartment|unit|suite|ste|box|lot)\.?) ?$/i;
/** A part after a comma that goes on with the street, such as "Suite A". */
const STREET_PART =
  /[\d#]|^(?:apt|apartment|unit|suite|ste\.? \w|bldg|floor|[ns]\.?[ew])\b/i;
const NO_STREET_NAME = /^[^\p{L}]*(?:[nsew]|north|south|east|west)?\.?$/iu;
const STREET_END =
  /^.*\b(?:ave|avenue|blvd|cir|ct|court|dr|drive|ln|lane|pkwy|pl|rd|road|st|street|ter|trl|way|(?:apt|unit|suite|ste|lot|route|hwy)\.? \S+)\b\.?(?: [ns][ew]\b)?(?: ?# ?\S+)?(?= [^\d#]{8,}$)/i;

const trimEnd = (text) => text.replace(/[ ,]+$/, "");

/** Parts the text from the ZIP, or the start of one, that ends it. */
export function splitZip(text) {
  const line = text.replace(/[ ,.;]+$/, "").replace(COUNTRY, "");
  const found = TRAILING_ZIP.exec(line);
  const before = line.slice(0, found?.index);
  if (!found || TAKES_A_NUMBER.test(before)) return { rest: line, digits: "" };
  return { rest: trimEnd(before), digits: found[1] ?? found[2] ?? found[3] };
}

/**
 * Each way to read a state, or the start of one, off the end of the text,
 * longest first. The last reading takes none: "Port Washington" is a city.
 */
export function stateReadings(text, states) {
  const words = wordsOf(text).slice(-MOST_STATE_WORDS);
  const readings = words.flatMap(({ start }, index) => {
    const tail = words.slice(index);
    const typed = tail.map(({ word }) => word).join("");
    const named = states.filter(
      ({ code, key }) => code === typed.toUpperCase() || key === nameKey(tail),
    );
    const exact = named.length > 0;
    const matches = exact
      ? named
      : states.filter(({ key }) => key.startsWith(typed));
    const codes = matches.map(({ code }) => code);
    return codes.length > 0
      ? { rest: trimEnd(text.slice(0, start)), codes, exact }
      : [];
  });
  return [...readings, { rest: text, codes: null, exact: false }];
}

/**
 * Each way to part a street from the city after it, longest city first.
 * A comma settles it, and `marked` says so.
 */
export function streetReadings(text) {
  const comma = text.lastIndexOf(",");
  const marked = comma > 0 && !STREET_PART.test(text.slice(comma + 1).trim());
  const starts = marked
    ? [comma + 1]
    : wordsOf(text)
        .slice(-MOST_CITY_WORDS)
        .map(({ start }) => start);
  return starts
    .map((start) => ({
      street: trimEnd(text.slice(0, start)),
      city: text.slice(start),
      marked,
    }))
    .filter(({ street }) => !NO_STREET_NAME.test(street));
}

/** Cuts after the street's type or unit, for a city that the table lacks. */
export const dropUnknownCity = (text) => STREET_END.exec(text)?.[0] ?? text;
