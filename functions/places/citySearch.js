import { buildNameKey, listWords } from "./cityNames.js";
import { findNearest } from "./placeTable.js";
import {
  listStateSplits,
  listStreetSplits,
  looksLikeStreet,
} from "./placeText.js";

export const MAX_RESULTS = 8;

/** A name typed in full outranks a longer name of a city up to this many times larger. */
const FULL_NAME_WEIGHT = 10;
/** A city this large is recognized with no comma or state around it. */
const MIN_WELL_KNOWN_POPULATION = 50_000;

export const addStreet = (place, street) =>
  street ? { ...place, street } : { ...place };

/** The cities in the states `codes`, or in any if null, whose name starts with `text`, as { city, isFullName }. */
export function findCitiesByPrefix(table, text, codes) {
  const lastWord = listWords(text).at(-1);
  if (!lastWord) return [];
  const fullKey = buildNameKey(text);
  // A last word such as "st" may be short for Saint or the start of Stockton.
  const partialKey =
    buildNameKey(text.slice(0, lastWord.start)) + lastWord.word;
  return (table.citiesByInitial.get(fullKey[0]) ?? [])
    .filter(({ state }) => !codes || codes.includes(state))
    .filter(({ key }) => key.startsWith(fullKey) || key.startsWith(partialKey))
    .map((city) => ({ city, isFullName: city.key === fullKey }));
}

/** A name before a whole state is finished: "Salt Lake, UT" is Salt Lake City, but "Selma" is never Selman. */
function findCities(table, text, { codes, isExact }) {
  const matches = findCitiesByPrefix(table, text, codes);
  if (!isExact) return matches;
  const fullMatches = matches.filter(({ isFullName }) => isFullName);
  if (fullMatches.length > 0) return fullMatches;
  const key = buildNameKey(text);
  return matches.filter(({ city: { name } }) =>
    listWords(name).some(
      ({ start }) => buildNameKey(name.slice(0, start)) === key,
    ),
  );
}

function findCitiesAfterStreet(table, stateSplit) {
  const streetSplits = listStreetSplits(stateSplit.rest).filter(({ street }) =>
    looksLikeStreet(street),
  );
  for (const { street, cityText, followsComma } of streetSplits) {
    const isPlausible = ({ city, isFullName }) =>
      isFullName &&
      /\d/.test(street) &&
      (stateSplit.isExact || city.population >= MIN_WELL_KNOWN_POPULATION);
    const matches = findCities(table, cityText, stateSplit).filter(
      (match) => followsComma || isPlausible(match),
    );
    if (matches.length > 0)
      return matches.map((match) => ({ ...match, street }));
  }
  return [];
}

/** "Nowhere, Al" and "9 Elm St, AL" end in a state, while "9 Elm St, Al" may be the start of Albany. */
const isStateCertain = ({ rest, stateText, isExact, followsComma }) =>
  isExact &&
  followsComma &&
  (/^[A-Z]{2}$/.test(stateText) || !/^\d[^,]*$/.test(rest));

function matchCities(table, text) {
  const splits = listStateSplits(text, table.states);
  const bareMatches = splits.flatMap((split) =>
    findCities(table, split.rest, split),
  );
  if (bareMatches.length > 0) return bareMatches;

  const matchesInState = splits
    .filter(({ isExact }) => isExact)
    .flatMap((split) => findCitiesAfterStreet(table, split));
  if (matchesInState.length > 0 || splits.some(isStateCertain))
    return matchesInState;
  return splits.flatMap((split) => findCitiesAfterStreet(table, split));
}

function listCitiesOfState(table, text) {
  const key = buildNameKey(text);
  const state = table.states.find((candidate) => candidate.key === key);
  if (!state) return [];
  return table.cities
    .filter((city) => city.state === state.code)
    .map((city) => ({ city }));
}

function buildCityPlace(table, { name, state, center }) {
  const { lat, lng } = center;
  const zip =
    center.zip ??
    findNearest(table.locatedPlacesByState.get(state), center).zip;
  return { city: name, state, zip, lat, lng, wholeCity: true };
}

const scoreMatch = ({ city, isFullName }) =>
  city.population * (isFullName ? FULL_NAME_WEIGHT : 1);

/** Places for text that ends in a city or state. `zipPrefix` is any digits that followed it. */
export function searchByCity(table, text, zipPrefix) {
  const matches = [
    ...matchCities(table, text),
    ...listCitiesOfState(table, text),
  ].sort((a, b) => scoreMatch(b) - scoreMatch(a));
  const matchesByName = new Map(
    matches.map((match) => [match.city.state + match.city.name, match]),
  );
  const bestMatches = [...matchesByName.values()].slice(0, MAX_RESULTS);

  const zipPlaces = bestMatches.flatMap(({ city, street }) =>
    city.places
      .filter(({ zip }) => zipPrefix && zip.startsWith(zipPrefix))
      .map((place) => addStreet(place, street)),
  );
  if (zipPlaces.length > 0) return zipPlaces;
  return bestMatches.map(({ city, street }) =>
    addStreet(buildCityPlace(table, city), street),
  );
}
