import { endsWithState, findState, STATES } from "./states.js";
import { readZip } from "./typing.js";
import { tidyLine } from "./words.js";

const COMMA_BEFORE_NAME = /,\s*\p{L}{3}/u;
const TRAILING_STATE_CODE = /,\s*([a-z]{2})[\s,\d-]*$/i;
const TRAILING_ZIP = /(?:^|[\s,-])(\d{5})(?:-?\d{4})?\D*$/;

/** Whether the text of the street field seems to go on with a city, state or ZIP code. */
export const mayContainPlace = (address) =>
  COMMA_BEFORE_NAME.test(address) ||
  /[\s,-]\d{5}(-?\d{4})?\s*$/.test(address) ||
  (address.trim().split(/\s+/).length > 4 &&
    STATES.some((state) => endsWithState(address, state)));

/**
 * Splits a full address in the Deal Form's street field. `places` are the search results
 * for that text. Returns the form values to set, or null unless the text itself names
 * the state or the ZIP code: "12 Elm St, Rear" is not an address in Reardan.
 */
export function splitPastedAddress({ address, zip }, places) {
  const getRemainder = ({ street }) => tidyLine(address).slice(street.length);
  const candidates = places.filter(({ street }) => street);
  const place =
    candidates.find((candidate) =>
      endsWithState(getRemainder(candidate), findState(candidate.state)),
    ) ??
    candidates.find((candidate) =>
      getRemainder(candidate).includes(candidate.zip),
    );
  if (!place) return null;

  const remainder = getRemainder(place);
  const pastedZip = TRAILING_ZIP.exec(remainder)?.[1] ?? zip;
  if (/\p{L}/u.test(remainder)) {
    // A code that disagrees with the ZIP is kept, so that the form can point it out.
    const state =
      TRAILING_STATE_CODE.exec(remainder)?.[1].toUpperCase() ?? place.state;
    return { address: place.street, city: place.city, state, zip: pastedZip };
  }
  // In "40 County Road 10001", beside another ZIP code, the number is part of the street.
  const formZip = readZip(zip).value ?? pastedZip;
  return formZip === pastedZip
    ? { address: place.street, zip: pastedZip }
    : null;
}
