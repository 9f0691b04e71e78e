import {
  milesBetween,
  normalizeAddressText,
  splitZip,
} from "@gablemark/domain";
import {
  addStreet,
  findCitiesByPrefix,
  MAX_RESULTS,
  searchByCity,
} from "./citySearch.js";
import { loadPlaceTable } from "./placeTable.js";
import {
  dropStateCode,
  dropUnknownCity,
  listStateSplits,
  listStreetSplits,
  mayEndStreet,
} from "./placeText.js";

const MAX_TEXT_LENGTH = 300;
/** Without a comma, words that name a city farther than this from the ZIP are part of the street. */
const MAX_CITY_MILES = 40;

function searchByZipPrefix(table, digits) {
  // Spreadsheets drop leading zeros: 2108 is Boston's 02108.
  const paddedMatch = table.placesByZip.get(digits.padStart(5, "0"));
  const places = paddedMatch ? [{ ...paddedMatch }] : [];
  if (digits.length === 5) return places;
  for (const place of table.placesByZip.values()) {
    if (place.zip.startsWith(digits)) places.push({ ...place });
    if (places.length === MAX_RESULTS) break;
  }
  return places;
}

/** Returns { street, city } if `text` ends with a city for `zipPlace`, or else null. */
function splitStreetAndCity(table, text, zipPlace) {
  const findCity = (cityText) =>
    findCitiesByPrefix(table, cityText, [zipPlace.state]).find(
      ({ isFullName }) => isFullName,
    )?.city;

  const bareCity = findCity(text);
  if (bareCity) return { street: "", city: bareCity.name };

  const splits = listStreetSplits(text);
  if (splits[0]?.followsComma) {
    // A county or an informal state can follow the city: "Tampa, Fla."
    const [previousSplit] = listStreetSplits(splits[0].street);
    const { street, cityText } =
      [splits[0], previousSplit].find(
        (split) => split?.followsComma && findCity(split.cityText),
      ) ?? splits[0];
    return { street, city: findCity(cityText)?.name ?? cityText };
  }

  // "Oak Rd East Cleveland" ends with two cities. The one nearer the ZIP is meant.
  const getMiles = ({ city }) => milesBetween(city.center, zipPlace);
  const [nearest] = splits
    .map(({ street, cityText }) => ({ street, city: findCity(cityText) }))
    .filter((split) => split.city && getMiles(split) < MAX_CITY_MILES)
    .sort((a, b) => getMiles(a) - getMiles(b));
  return nearest ? { street: nearest.street, city: nearest.city.name } : null;
}

/** The ZIP under the city that was typed, then under its postal city if that is another. */
const listAddressPlaces = (zipPlace, { street, city = zipPlace.city }) =>
  [...new Set([city, zipPlace.city])].map((name) =>
    addStreet({ ...zipPlace, city: name }, street),
  );

const readAsStreet = (text) => ({ street: /\d/.test(text) ? text : "" });

function searchTable(table, text) {
  const { rest, digits } = splitZip(text);
  if (!rest) return digits ? searchByZipPrefix(table, digits) : [];

  const zipPlace = table.placesByZip.get(digits.padStart(5, "0"));
  const stateSplit = listStateSplits(rest, table.states).find(
    ({ codes, isExact }) => isExact && codes[0] === zipPlace?.state,
  );
  if (stateSplit) {
    const streetText = mayEndStreet(stateSplit)
      ? rest
      : dropUnknownCity(stateSplit.rest);
    return listAddressPlaces(
      zipPlace,
      splitStreetAndCity(table, stateSplit.rest, zipPlace) ??
        readAsStreet(streetText),
    );
  }

  const cityPlaces = searchByCity(table, rest, digits);
  if (!zipPlace || digits.length < 5) return cityPlaces;

  const namesAnotherState = listStateSplits(rest, table.states).some(
    (split) => split.isExact && split.codes[0] === cityPlaces[0]?.state,
  );
  // The state and the ZIP disagree, so either may be meant.
  if (namesAnotherState)
    return [addStreet(zipPlace, cityPlaces[0].street), ...cityPlaces];
  const textWithoutState = dropStateCode(rest);
  return listAddressPlaces(
    zipPlace,
    splitStreetAndCity(table, textWithoutState, zipPlace) ??
      readAsStreet(textWithoutState),
  );
}

/**
 * Completes a ZIP, a city or a pasted address to at most eight
 * `{ city, state, zip, lat, lng }`, best first. A row found by city name alone
 * sits at the city's center and has `wholeCity: true`. Rows found in a whole
 * address have its `street`, as typed.
 */
export async function searchPlaces(text) {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const line = normalizeAddressText(text);
  if (!line) return [];
  return searchTable(await loadPlaceTable(), line).slice(0, MAX_RESULTS);
}
