import { listOrdinalSpellings } from "./addressKey.js";
import { normalizeAddressText } from "./addressText.js";
import { listWordSpellings } from "./addressWords.js";
import { findState } from "./states.js";

// Firestore has no text search. A searchable document holds a map with a key for
// every prefix of its words, and a query has one equality filter for each typed word.

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

const MAX_TERM_LENGTH = 12;
const MAX_QUERY_TERMS = 8;

/** "+1 614", "1-614" or "16145550142" */
const PHONE_COUNTRY_CODE = /^\s*(?:\+1|1(?=\D+\d{3}|\d{10}\s*$))/;

/** The ending of "Dayton, Ohio 45402", but not of "1 K St, Washington". */
const CITY_AND_STATE = /((?:^|,)[^,\d]+),([a-z ]+)(?=,?[\d\s]*$)/i;

function splitWords(text) {
  const plainText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’`]/gu, "");
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Counts code points, since Firestore rejects half of a surrogate pair. */
function listPrefixes(word) {
  const characters = [...word].slice(0, MAX_TERM_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(""));
}

const toTerm = (word) => listPrefixes(word).at(-1);

const buildTermMap = (terms) =>
  Object.fromEntries(terms.map((term) => [term, true]));

/** A word's other spellings match only whole, so that "street" finds "Elm St" but "park" doesn't find "Elm Pkwy". */
export function buildDealSearchTerms({ address, city, state, zip }) {
  const words = splitWords(`${address} ${city}`);
  const spellings = [
    ...words.flatMap(listWordSpellings),
    ...words.flatMap(listOrdinalSpellings),
  ];
  return buildTermMap([
    ...[...words, ...splitWords(`${state} ${zip}`)].flatMap(listPrefixes),
    ...spellings.flatMap(splitWords).map(toTerm),
  ]);
}

/** A phone number matches from its area code, its exchange or its last four digits. */
export function buildPersonSearchTerms({ name, phone }) {
  const digits = phone.replace(PHONE_COUNTRY_CODE, "");
  const words = [...splitWords(name), digits, digits.slice(3), digits.slice(6)];
  return buildTermMap(words.flatMap(listPrefixes));
}

function listQueryTerms(text) {
  const terms = splitWords(text).map(toTerm);
  return [...new Set(terms)].slice(0, MAX_QUERY_TERMS);
}

/** A pasted address can end in a state's name, a ZIP+4 or the country, which no deal stores. */
const shortenAddressEnding = (text) =>
  normalizeAddressText(text)
    .replace(/\b(\d{5})-\d{0,4}\s*$/, "$1")
    .replace(
      CITY_AND_STATE,
      (match, city, state) => `${city} ${findState(state)?.code ?? state} `,
    );

/** The terms that a deal must all have to match `text`. */
export const listDealQueryTerms = (text) =>
  listQueryTerms(shortenAddressEnding(text));

export const listPersonQueryTerms = (text) =>
  listQueryTerms(text.replace(PHONE_COUNTRY_CODE, ""));
