const UNIT = "#";

/** Maps every spelling in each space-separated group to the group's first. */
const spellings = (groups) =>
  new Map(
    groups.flatMap((group) =>
      group.split(" ").map((word, _, all) => [word, all[0]]),
    ),
  );

// prettier-ignore
const DIRECTIONS = spellings([
  "n north", "s south so", "e east", "w west",
  "ne northeast", "nw northwest", "se southeast", "sw southwest",
]);

// prettier-ignore
const STREET_TYPES = spellings([
  "aly alley", "ave avenue av aven", "blvd boulevard boul blv", "bnd bend",
  "cir circle circ", "cres crescent", "ct court crt", "cv cove", "dr drive drv",
  "expy expressway", "fwy freeway", "hwy highway", "ln lane", "loop lp",
  "pike", "pkwy parkway pky", "pl place", "plz plaza", "rd road", "row",
  "rte route rt", "run", "sq square", "st street str saint",
  "ter terrace terr", "tpke turnpike", "trce trace", "trl trail", "way wy",
  "xing crossing",
]);

// prettier-ignore
const OTHER_WORDS = spellings([
  `${UNIT} apt apartment unit suite ste no num number`,
  "bldg building", "co county cnty", "crk creek", "ctr center centre",
  "ext extension", "fl floor flr", "ft fort", "holw hollow", "hts heights",
  "jr junior", "mt mount", "mtn mountain", "pt point",
]);

const SHORT_FORMS = new Map([...DIRECTIONS, ...STREET_TYPES, ...OTHER_WORDS]);

const numbered = (words, first, step) =>
  words.split(" ").map((word, index) => [word, first + index * step]);

const TENS = new Map(
  numbered("twenty thirty forty fifty sixty seventy eighty ninety", 20, 10),
);

// prettier-ignore
const ORDINALS = new Map([
  ...numbered("first second third fourth fifth sixth seventh eighth ninth tenth", 1, 1),
  ...numbered("eleventh twelfth thirteenth fourteenth fifteenth", 11, 1),
  ...numbered("sixteenth seventeenth eighteenth nineteenth", 16, 1),
  ...numbered("twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth", 20, 10),
]);

const isNumber = (word = "") => /^\d/.test(word);
const isName = (word) => !isNumber(word) && !SHORT_FORMS.has(word);

/** Letters and digits part, so that "4B", "4-B" and "4 b" read alike. */
function wordsOf(address) {
  const plain = address
    .replace(/½|\b1\/2\b/g, " half ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]/g, "")
    .replace(/(\d)(?:st|nd|rd|th)\b/g, "$1")
    .trim()
    // "Apt 4, 12 Elm St" becomes "12 Elm St # 4".
    .replace(
      /^(?:(?:apt|apartment|unit|suite|ste)\b|#)[\s.#]{0,4}([a-z\d-]{1,8})[\s,]{1,4}(\d[\s\S]*)/,
      "$2 # $1",
    );
  return plain.match(/[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+|#/g) ?? [];
}

function shorten(words) {
  const short = [];
  for (const word of words) {
    const last = short[short.length - 1];
    const form = SHORT_FORMS.get(word) ?? word;
    if (ORDINALS.has(word)) {
      const tens = TENS.has(last) ? TENS.get(short.pop()) : 0;
      short.push(String(tens + ORDINALS.get(word)));
    } else if (["n", "s"].includes(last) && ["e", "w"].includes(form)) {
      short.push(short.pop() + form);
    } else if (form !== UNIT || last !== UNIT) {
      short.push(form);
    }
  }
  return short;
}

/** A bare number after the street, as in "12 Elm St 4B", is a unit. */
function markBareUnit(words) {
  if (words.includes(UNIT)) return words;
  const endsStreet = (index) =>
    STREET_TYPES.has(words[DIRECTIONS.has(words[index]) ? index - 1 : index]);
  const at = words.findIndex(
    (word, index) => isNumber(word) && endsStreet(index - 1),
  );
  return at < 0 ? words : words.slice(0, at).concat(UNIT, words.slice(at));
}

/** A name's words run together, so that "Mc Kinley" equals "McKinley". */
const joinWords = (words) =>
  words
    .map((word, index) =>
      index === 0 || (isName(word) && isName(words[index - 1]))
        ? word
        : ` ${word}`,
    )
    .join("");

function fiveDigitZip(zip) {
  const digits = /\d+/.exec(zip)?.[0] ?? "";
  return (digits.length > 5 ? digits.slice(0, -4) : digits).padStart(5, "0");
}

/** Equal for two spellings of one home; different for another number or unit. */
export function addressKey({ address, zip }) {
  const words = markBareUnit(shorten(wordsOf(address ?? "")));
  return `${fiveDigitZip(zip)}|${joinWords(words)}`;
}
