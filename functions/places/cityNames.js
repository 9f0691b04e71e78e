const LONG_FORMS = new Map(
  Object.entries({
    st: "saint",
    ste: "sainte",
    ft: "fort",
    mt: "mount",
    n: "north",
    s: "south",
    e: "east",
    w: "west",
    bch: "beach",
    hts: "heights",
    spgs: "springs",
    twp: "township",
  }),
);

/** Names whose capitals or punctuation no rule restores. */
const IRREGULAR_NAMES = new Map(
  Object.entries({
    "Carmel By The Sea": "Carmel-by-the-Sea",
    Dekalb: "DeKalb",
    Deland: "DeLand",
    Deridder: "DeRidder",
    Desoto: "DeSoto",
    Dewitt: "DeWitt",
    "Fe Warren Afb": "F. E. Warren AFB",
    "Fuquay Varina": "Fuquay-Varina",
    Lagrange: "LaGrange",
    "Land O Lakes": "Land O' Lakes",
    "Lees Summit": "Lee's Summit",
    "Lincoln'S New Salem": "Lincoln's New Salem",
    "Opa Locka": "Opa-locka",
    "Put In Bay": "Put-in-Bay",
    "Sedro Woolley": "Sedro-Woolley",
    "Wilkes Barre": "Wilkes-Barre",
  }),
);

/** The postal table drops apostrophes and inner capitals; this puts them back. */
export function displayCity(postalName) {
  return (
    IRREGULAR_NAMES.get(postalName) ??
    postalName
      .replace(/\bMc ?(\w)/g, (_, letter) => `Mc${letter.toUpperCase()}`)
      .replace(/\b([OD]) (?=[A-Z])/g, "$1'")
      .replace(/\b(?:Saint|St)(e?) /g, "St$1. ")
      .replace(/^Ft /, "Fort ")
      .replace(/^Mt /, "Mount ")
      .replace(/ A[fr]b$/, (base) => base.toUpperCase())
      .replace(/ (?:Of|On|In|By|The|And|De|Del|Du)(?= )/g, (word) =>
        word.toLowerCase(),
      )
  );
}

/** The text's words in lower case without accents, each with its start index. */
export function listWords(text) {
  return Array.from(
    text.matchAll(/[\p{L}\d][\p{L}\p{M}\d'’‘]*/gu),
    (match) => ({
      start: match.index,
      word: match[0]
        .normalize("NFKD")
        .replace(/[\p{M}'’‘ʻ]/gu, "")
        .toLowerCase(),
    }),
  );
}

/** Equal for "St. Louis" and "saint louis", or "O'Fallon" and "O Fallon". */
export const buildNameKey = (text) =>
  listWords(text)
    .map(({ word }) => LONG_FORMS.get(word) ?? word)
    .join("");
