import { removeInvisibleCharacters } from "./words.js";

const PART_SEPARATOR = /[ ,]{0,8}[\r\n\t;|·•][\s,]*/g;
/** Quotation marks, a map pin or a label that was copied with the address. */
const LEADING_DECORATION = /^[^\p{L}\p{N}#]*(?:(?:property )?address: ?)?/iu;
const COUNTRY_AND_PUNCTUATION =
  /([ ,]{1,8}(u\.?s\.?a?|united states( of america)?))?[ ,."”]{0,8}$/i;
const COUNTY_AFTER_ZIP =
  /(?<=\d{5}(?:-\d{4})?)[ ,]{1,8}\(?[\p{L}.'’ -]{1,40} (?:county|parish)\)?$/iu;

const HYPHEN_BEFORE_ZIP = /(?<=\p{L}{2}) ?[-–] ?(?=\d{5}(?:-\d{4})?$)/u;
const TRAILING_ZIP =
  /(?<![\d#/-])(?:(\d{5})(?: ?[-–] ?\d{0,4}| ?\d{4})?|(\d{3,4})-?\d{4}|(\d{1,4}))$/;
/** Words after which a number belongs to the street address. */
const UNIT_DESIGNATOR =
  /(?:#|\b(?:apt|apartment|unit|suite|ste|box|lot)\.?) ?$/i;

/** A pasted address as one line, with commas between its parts and no trailing country or county. */
export const normalizeAddressText = (text) =>
  removeInvisibleCharacters(text)
    .replace(PART_SEPARATOR, ", ")
    .replace(/\s+/g, " ")
    .replace(LEADING_DECORATION, "")
    .replace(COUNTRY_AND_PUNCTUATION, "")
    .replace(COUNTY_AFTER_ZIP, "");

export const trimSeparators = (text) => text.replace(/^[ ,]+|[ ,–—-]+$/g, "");

/** Separates normalized text from the ZIP, or the start of one, that ends it. */
export function splitZip(text) {
  const line = text.replace(HYPHEN_BEFORE_ZIP, " ");
  const match = TRAILING_ZIP.exec(line);
  const prefix = line.slice(0, match?.index);
  if (!match || UNIT_DESIGNATOR.test(prefix)) return { rest: line, digits: "" };
  return {
    rest: trimSeparators(prefix),
    digits: match[1] ?? match[2] ?? match[3],
  };
}
