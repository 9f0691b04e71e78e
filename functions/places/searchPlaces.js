import { nameKey, wordsOf } from "./cityNames.js";
import { loadPlaceTable } from "./placeTable.js";
import {
  dropUnknownCity,
  splitZip,
  stateReadings,
  streetReadings,
} from "./placeText.js";

const MOST_RESULTS = 8;
const LONGEST_ADDRESS = 300;
/** A name typed in full beats a longer name of a city up to this much larger. */
const FULL_NAME_WEIGHT = 10;
/** ZIPs that a city needs to be recognized with no comma or state around it. */
const WELL_KNOWN_ZIPS = 5;

const withStreet = (place, street) => ({ ...place, ...(street && { street }) });

/** Cities whose name starts with the text, largest first. */
function citiesStartingWith(table, text, codes) {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const full = nameKey(words);
  // A last word such as "st" may be short for Saint or the start of Stockton.
  const unfinished = nameKey(words.slice(0, -1)) + words.at(-1).word;
  return (table.citiesByInitial.get(full[0]) ?? [])
    .filter(({ state }) => !codes || codes.includes(state))
    .filter(({ key }) => key.startsWith(full) || key.startsWith(unfinished))
    .map((city) => ({ city, inFull: city.key === full }));
}

function citiesAfterStreet(table, { rest, codes, exact }) {
  for (const { street, city: name, marked } of streetReadings(rest)) {
    const isBelievable = ({ city, inFull }) =>
      inFull &&
      /\d/.test(street) &&
      (exact || city.places.length >= WELL_KNOWN_ZIPS);
    const matches = citiesStartingWith(table, name, codes).filter(
      (match) => marked || isBelievable(match),
    );
    if (matches.length > 0)
      return matches.map((match) => ({ ...match, street }));
  }
  return [];
}

function matchCities(table, text) {
  const readings = stateReadings(text, table.states);
  const named = readings.flatMap(({ rest, codes }) =>
    citiesStartingWith(table, rest, codes),
  );
  if (named.length > 0) return named;
  // In "Nowhere, OH" the state must not be read again as the start of a city.
  const stateIsCertain = readings.some(
    ({ rest, exact }) =>
      exact && text[rest.length] === "," && !/^\d[^,]*$/.test(rest),
  );
  return readings
    .filter(({ exact }) => exact || !stateIsCertain)
    .flatMap((reading) => citiesAfterStreet(table, reading));
}

function citiesOfState(table, text) {
  const key = nameKey(wordsOf(text));
  const state = table.states.find((each) => each.key === key);
  if (!key || !state) return [];
  return table.cities
    .filter((city) => city.state === state.code)
    .map((city) => ({ city }));
}

function searchByCity(table, text, digits) {
  const weight = ({ city, inFull }) =>
    city.places.length * (inFull ? FULL_NAME_WEIGHT : 1);
  const matches = [
    ...matchCities(table, text),
    ...citiesOfState(table, text),
  ].sort((a, b) => weight(b) - weight(a));
  const best = [
    ...new Map(matches.map((match) => [match.city, match])).values(),
  ].slice(0, MOST_RESULTS);
  const begunZips = best.flatMap(({ city, street }) =>
    city.places
      .filter(({ zip }) => digits && zip.startsWith(digits))
      .map((place) => withStreet(place, street)),
  );
  if (begunZips.length > 0) return begunZips;
  return best.map(({ city, street }) =>
    withStreet({ ...city.center, wholeCity: true }, street),
  );
}

function searchByDigits(table, digits) {
  // Spreadsheets drop leading zeros: 2108 is Boston's 02108.
  const whole = table.placesByZip.get(digits.padStart(5, "0"));
  const found = whole ? [{ ...whole }] : [];
  if (digits.length === 5) return found;
  for (const place of table.placesByZip.values()) {
    if (place.zip.startsWith(digits)) found.push({ ...place });
    if (found.length === MOST_RESULTS) break;
  }
  return found;
}

/** The street in a text that has lost its state and ZIP, if there is one. */
function streetBefore(table, text, place, fallback) {
  const readings = streetReadings(text);
  const cityKey = nameKey(wordsOf(place.city));
  const isCity = (name) =>
    citiesStartingWith(table, name, [place.state]).some(({ inFull }) => inFull);
  if (isCity(text)) return "";
  const reading =
    readings.find(
      ({ city, marked }) => marked || nameKey(wordsOf(city)) === cityKey,
    ) ?? readings.find(({ city }) => isCity(city));
  const street = reading?.street ?? fallback;
  return reading?.marked || /\d/.test(street) ? street : "";
}

function search(table, text) {
  const { rest, digits } = splitZip(text);
  if (!rest) return digits ? searchByDigits(table, digits) : [];

  const place = table.placesByZip.get(digits.padStart(5, "0"));
  const inState = stateReadings(rest, table.states).find(
    ({ codes, exact }) => exact && codes[0] === place?.state,
  );
  if (inState) {
    const fallback = dropUnknownCity(inState.rest);
    return [
      withStreet(place, streetBefore(table, inState.rest, place, fallback)),
    ];
  }

  const cities = searchByCity(table, rest, digits);
  if (!place || digits.length < 5) return cities;
  // The state is missing or disagrees with the ZIP, so either may be meant.
  const street =
    cities.length > 0
      ? cities[0].street
      : streetBefore(table, rest, place, rest);
  return [
    withStreet(place, street),
    ...cities.filter(({ zip }) => zip !== place.zip),
  ];
}

/**
 * Completes a ZIP, a city or a pasted address to at most eight
 * `{ city, state, zip, lat, lng }`, best first. A row found by city name alone
 * sits at the city's center and has `wholeCity: true`. Rows found in a whole
 * address have its `street`, as typed.
 */
export async function searchPlaces(text) {
  const line = text
    .trim()
    .replace(/\s+/g, (gap) => (gap.includes("\n") ? ", " : " "));
  if (!line || line.length > LONGEST_ADDRESS) return [];
  return search(await loadPlaceTable(), line).slice(0, MOST_RESULTS);
}
