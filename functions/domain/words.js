export const groupDigits = (number) =>
  String(number).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ","),
  );

/** "1 day", "1,200 days" */
export const formatCount = (count, one, many = `${one}s`) =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c" */
export function formatList(words, conjunction = "and") {
  if (words.length < 2) return words.join("");
  return `${words.slice(0, -1).join(", ")} ${conjunction} ${words.at(-1)}`;
}

/** Joins the sentences that apply, skipping the falsy ones. */
export const joinSentences = (...parts) => parts.filter(Boolean).join(" ");

/** Removes the zero-width and direction marks that pasted text often carries. */
export const removeInvisibleCharacters = (text) => text.replace(/\p{Cf}/gu, "");

/** Excludes the Hangul fillers and the blank Braille pattern, which draw nothing. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Collapses whitespace. Text with no visible character becomes empty. */
export function tidyLine(text) {
  const line = text.replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, " ").trim();
  return VISIBLE_CHARACTER.test(line) ? line : "";
}

export const tidyParagraphs = (text) =>
  text
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
