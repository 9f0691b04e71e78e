import { states } from "states-us";
import { normalizeAddressText, splitZip } from "./addressText.js";

/** The states, the District of Columbia and the territories, as { code, name, isCovered }. */
export const STATES = states.map(({ abbreviation, name, territory }) => ({
  code: abbreviation,
  name,
  isCovered: !territory,
}));

const TERRITORY_ZIPS = { PR: /^00[679]/, VI: /^008/, GU: /^969[1-3]/ };

/** Lower-case words, each after one space: "St. Paul, M.N." becomes " st paul mn". */
const normalizeWords = (text) =>
  ` ${
    text
      .toLowerCase()
      .replace(/\./g, "")
      .match(/[a-z]+/g)
      ?.join(" ") ?? ""
  }`;

const listSpellings = ({ code, name }) => [code, name].map(normalizeWords);

/** The state whose code or name is `text`, or null. */
export const findState = (text) =>
  STATES.find((state) => listSpellings(state).includes(normalizeWords(text))) ??
  null;

/** Whether the last words of `text`, before any ZIP code, are the state's code or name. */
export function endsWithState(text, state) {
  const words = normalizeWords(text);
  return listSpellings(state).some((spelling) => words.endsWith(spelling));
}

/** A message if `text` ends with a territory or one of its ZIP codes, or else null. */
export function describeUncoveredArea(text) {
  const line = normalizeAddressText(text);
  const { digits } = splitZip(line);
  const zip = digits.length === 5 ? digits : "";
  const territory = STATES.find(
    (state) =>
      !state.isCovered &&
      (endsWithState(line, state) || TERRITORY_ZIPS[state.code]?.test(zip)),
  );
  return territory ? `We don’t cover ${territory.name}.` : null;
}
