import { groupDigits } from "./words.js";

const DIGITS_AND_COMMAS = /^[\d,]{0,20}$/;

const removeCommas = (text) => text.replace(/,/g, "");

/** The characters of `text` that are left after its common prefix and suffix with `previousText`. */
function getInsertedText(previousText, text) {
  const maxCommonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (
    prefixLength < maxCommonLength &&
    previousText[prefixLength] === text[prefixLength]
  )
    prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  )
    suffixLength++;
  return text.slice(prefixLength, text.length - suffixLength);
}

/**
 * Returns the form's value after an input's text changes from `previousText` to `text`.
 * Editing the digits of a grouped number leaves its commas misplaced, so they are
 * regrouped: "125,00" after a backspace is "12,500". A comma that the user enters is
 * never moved, so "12,50" stays as typed and gets its validation error.
 */
export function regroupEditedNumber({ text, previousText, previousValue }) {
  if (!DIGITS_AND_COMMAS.test(text)) return text;
  const hasOnlyInheritedCommas =
    previousValue === groupDigits(removeCommas(previousValue)) &&
    !getInsertedText(previousText, text).includes(",");
  if (text.includes(",") && !hasOnlyInheritedCommas) return text;
  return groupDigits(removeCommas(text).replace(/^0+(?=\d)/, ""));
}
