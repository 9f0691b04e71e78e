import { endsWithState, findState, removeCountry } from "./states.js";
import { readZip } from "./typing.js";
import { tidyLine } from "./words.js";

const COMMA_BEFORE_NAME = /,\s*\p{L}{2}/u;
const TRAILING_STATE_CODE = /,\s*([a-z]{2})[\s,\d-]*$/i;
const TRAILING_ZIP = /[\s,-](\d{5})(?:-?\d{4})?$/;
const NUMBERED_ROAD =
  /\b(?:(?:county|private|state) (?:road|rd)|route|highway|hwy|cr|fm)\.? \d{5}$/i;

const NO_LOCATION = { zip: "", lat: null, lng: null, pinPlaced: false };

const isSameName = (first, second) =>
  tidyLine(first).toLowerCase() === tidyLine(second).toLowerCase();

/** Whether the text of the street field seems to go on with a city, state or ZIP code. */
export function mayContainPlace(text) {
  const address = removeCountry(text);
  return (
    COMMA_BEFORE_NAME.test(text) ||
    (TRAILING_ZIP.test(address) && !NUMBERED_ROAD.test(address))
  );
}

/** The search result whose state or ZIP code the text itself names, with the text after its street. */
function findNamedPlace(address, places) {
  const candidates = places
    .filter(({ street }) => street)
    .map((place) => ({
      ...place,
      remainder: tidyLine(address).slice(place.street.length),
    }))
    .filter(({ remainder }) => mayContainPlace(remainder));
  return (
    candidates.find(({ remainder, state }) =>
      endsWithState(remainder, findState(state)),
    ) ?? candidates.find(({ remainder, zip }) => remainder.includes(zip))
  );
}

function removeRepeatedCity({ address, city }) {
  const commaIndex = address.lastIndexOf(",");
  return commaIndex > 0 && isSameName(address.slice(commaIndex + 1), city)
    ? { address: address.slice(0, commaIndex) }
    : null;
}

/**
 * Splits a full address in the street field of the Deal Form's `values`. `places` are the
 * search results for that text. Returns the values to set, or null if the split would be
 * a guess: "12 Elm St, Garden" is not an address in Garden City.
 */
export function splitPastedAddress(values, places) {
  const place = findNamedPlace(values.address, places);
  if (!place) return removeRepeatedCity(values);

  const { street: address, city } = place;
  const remainder = removeCountry(place.remainder);
  const pastedZip = TRAILING_ZIP.exec(remainder)?.[1];
  if (!/\p{L}/u.test(remainder)) {
    // Beside another ZIP code, a trailing number is part of the street.
    const zip = readZip(values.zip).value ?? pastedZip;
    return zip === pastedZip ? { address, zip } : null;
  }

  // A code that disagrees with the ZIP is kept, so that the form can point it out.
  const state =
    TRAILING_STATE_CODE.exec(remainder)?.[1].toUpperCase() ?? place.state;
  if (pastedZip) return { address, city, state, zip: pastedZip };
  const isAnotherCity =
    values.city.trim() !== "" && !isSameName(values.city, city);
  return { address, city, state, ...(isAnotherCity && NO_LOCATION) };
}
