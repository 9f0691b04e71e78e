import streetTypes from "street-types";

export const UNIT_MARKER = "#";

// Each group lists spellings of one word, and its first is the canonical form.

// prettier-ignore
const DIRECTION_GROUPS = [
  ["n", "north", "no"], ["s", "south", "so"], ["e", "east"], ["w", "west"],
  ["ne", "northeast"], ["nw", "northwest"], ["se", "southeast"], ["sw", "southwest"],
];

// Some of the package's entries have trailing spaces.
const normalizeEntry = (text) => text.trim().toLowerCase();

/** The street suffixes of USPS Publication 28, each as [abbreviation, full word, ...variants]. */
const SUFFIX_GROUPS = streetTypes.map(({ standardAbbr, suffix, abbrs }) =>
  [standardAbbr, suffix, ...abbrs].map(normalizeEntry),
);

// prettier-ignore
const OTHER_GROUPS = [
  [UNIT_MARKER, "apt", "apartment", "unit", "suite", "ste", "num", "number"],
  ["bldg", "building"], ["co", "county", "cnty"], ["fl", "floor", "flr"], ["jr", "junior"],
  ["blvd", "blv"], ["ct", "crt"], ["loop", "lp"], ["rte", "rt"], ["st", "saint"],
];

// Reversed, so that the first group to list a spelling takes precedence.
const CANONICAL_WORDS = new Map(
  [...DIRECTION_GROUPS, ...SUFFIX_GROUPS, ...OTHER_GROUPS]
    .flatMap((group) => group.map((spelling) => [spelling, group[0]]))
    .reverse(),
);

/** Maps each suffix's abbreviation to its full word. */
export const FULL_SUFFIXES = new Map(
  SUFFIX_GROUPS.map(([abbreviation, word]) => [abbreviation, word]).reverse(),
);

/** `word` is in lower case, here and in the functions below. */
export const getCanonicalWord = (word) => CANONICAL_WORDS.get(word) ?? word;

export const isStreetSuffix = (word) =>
  FULL_SUFFIXES.has(getCanonicalWord(word));

export const isDirection = (word) =>
  DIRECTION_GROUPS.some((group) => group.includes(word));

/** Every spelling that an address key treats as equal to `word`, including itself. */
export function listWordSpellings(word) {
  if (!CANONICAL_WORDS.has(word)) return [word];
  return [...CANONICAL_WORDS.keys()].filter(
    (spelling) => getCanonicalWord(spelling) === getCanonicalWord(word),
  );
}
