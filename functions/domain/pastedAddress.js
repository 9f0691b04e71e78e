import { normalizeAddressText, splitZip } from "./addressText.js";
import { isDirection, isStreetSuffix } from "./addressWords.js";
import { endsWithState, findState } from "./states.js";
import { readZip } from "./typing.js";
import { tidyLine } from "./words.js";

const COMMA_BEFORE_NAME = /,\s*\p{L}{2}/u;
const TRAILING_STATE_CODE = /, ?([a-z]{2})$/i;
const NUMBERED_ROAD =
  /\b(?:(?:county|private|state) (?:road|rd)|route|highway|hwy|cr|fm)\.? \d{5}$/i;

const NO_LOCATION = { zip: "", lat: null, lng: null, pinPlaced: false };

const isSameName = (first, second) =>
  tidyLine(first).toLowerCase() === tidyLine(second).toLowerCase();

/** True for "40 Oak Blvd Jersey City NJ". "Ct" and "NE" could end the street instead. */
function hasStateAfterStreet(line) {
  const words = line.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const lastWord = words.at(-1);
  return (
    words.slice(2, -2).some(isStreetSuffix) &&
    findState(lastWord) !== null &&
    !isStreetSuffix(lastWord) &&
    !isDirection(lastWord)
  );
}

function hasZipAfterStreet(line) {
  const { rest, digits } = splitZip(line);
  return rest !== "" && digits.length === 5 && !NUMBERED_ROAD.test(line);
}

const endsWithPlace = (line) =>
  hasZipAfterStreet(line) || hasStateAfterStreet(line);

/** Whether the text of the street field seems to go on with a city, state or ZIP code. */
export function mayContainPlace(text) {
  const line = normalizeAddressText(text);
  return COMMA_BEFORE_NAME.test(line) || endsWithPlace(line);
}

/** The search result whose state or ZIP code the text itself names, with the text after its street. */
function findNamedPlace(address, places) {
  const line = normalizeAddressText(address);
  const candidates = places
    .filter(({ street }) => street)
    .map((place) => ({ ...place, remainder: line.slice(place.street.length) }))
    .filter(
      ({ remainder }) =>
        COMMA_BEFORE_NAME.test(remainder) || endsWithPlace(line),
    );
  return (
    candidates.find(({ remainder, state }) =>
      endsWithState(remainder, findState(state)),
    ) ?? candidates.find(({ remainder, zip }) => remainder.includes(zip))
  );
}

/** The values that clear the previous address's ZIP code and pin if `city` is another one, or null. */
export function getLocationReset(values, city) {
  const isAnotherCity =
    values.city.trim() !== "" && !isSameName(values.city, city);
  return isAnotherCity ? NO_LOCATION : null;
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

  const { street: address, city, remainder } = place;
  const { rest: cityAndState, digits } = splitZip(remainder);
  // Spreadsheets drop leading zeros.
  const pastedZip =
    digits.padStart(5, "0") === place.zip ? place.zip : readZip(digits).value;
  if (cityAndState === "") {
    // Beside another ZIP code, a trailing number is part of the street.
    const zip = readZip(values.zip).value ?? pastedZip;
    return zip === pastedZip ? { address, zip } : null;
  }

  // A code that disagrees with the ZIP is kept, so that the form can point it out.
  const state =
    TRAILING_STATE_CODE.exec(cityAndState)?.[1].toUpperCase() ?? place.state;
  if (pastedZip) return { address, city, state, zip: pastedZip };
  return { address, city, state, ...getLocationReset(values, city) };
}
