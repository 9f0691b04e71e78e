import { PROPERTY_TYPES, searchBox } from "@gablemark/domain";
import { buildCriteria } from "./inputs.js";

// Data sets too large to create one action at a time. `random` comes from createRandom(seed).

export { randomFor as createRandom } from "../../../dev/pictures/random.js";

const MILES_PER_DEGREE = (3958.8 * Math.PI) / 180;

/** The offset is exact along a meridian, and approximate along a parallel. */
export const offsetPosition = (
  { lat, lng },
  { milesNorth = 0, milesEast = 0 },
) => ({
  lat: lat + milesNorth / MILES_PER_DEGREE,
  lng: lng + milesEast / (MILES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
});

export const generatePosition = (random, center, maxMiles) =>
  offsetPosition(center, {
    milesNorth: random.between(-maxMiles, maxMiles),
    milesEast: random.between(-maxMiles, maxMiles),
  });

/** Steps of $5,000 make a value equal to a filter's limit common. */
const generateDollars = (random, min, max) =>
  Math.round(random.between(min, max) / 5_000) * 5_000;

/** The fields that the feed filters on. Includes land and negative spreads. */
export function generateListing(random) {
  const propertyType = random.chance(0.5)
    ? "single_family"
    : random.pick(Object.keys(PROPERTY_TYPES));
  const askingPrice = generateDollars(random, 40_000, 400_000);
  const totalRepairs = generateDollars(random, 0, 90_000);
  const spread = generateDollars(random, -30_000, 110_000);
  return {
    propertyType,
    beds: propertyType === "land" ? 0 : random.pick([1, 2, 3, 3, 4, 5]),
    askingPrice,
    totalRepairs,
    spread,
    assessedArv: askingPrice + totalRepairs + spread,
  };
}

/** Each limit is set about a third of the time. A null `center` searches everywhere. */
export function generateCriteria(random, center) {
  const pickOrNull = (value) => (random.chance(0.35) ? value : null);
  return buildCriteria({
    centerLat: center?.lat ?? null,
    centerLng: center?.lng ?? null,
    radiusMiles: random.pick([5, 10, 25, 25, 50]),
    minPrice: pickOrNull(generateDollars(random, 0, 150_000)),
    maxPrice: pickOrNull(generateDollars(random, 150_000, 400_000)),
    minBeds: pickOrNull(random.pick([0, 2, 3, 4])),
    maxRepairs: pickOrNull(generateDollars(random, 0, 90_000)),
    minSpread: pickOrNull(generateDollars(random, 0, 60_000)),
    propertyTypes:
      pickOrNull(
        Object.keys(PROPERTY_TYPES).filter(() => random.chance(0.5)),
      ) ?? [],
  });
}

/** A document of savedCriteria, as searches.save stores it. */
export const buildStoredSearch = (buyerId, criteria) => ({
  ...criteria,
  ...searchBox(criteria),
  buyerId,
  label: "Generated search",
  notify: true,
  createdAt: new Date(0),
});

/** Applies a search to a deal without the domain's code, as the reference for tests. */
export function matchesByBruteForce(search, deal) {
  const isAtLeast = (value, limit) => limit === null || value >= limit;
  const isAtMost = (value, limit) => limit === null || value <= limit;
  return (
    (search.centerLat === null ||
      measureMiles(search, deal) <= search.radiusMiles) &&
    (search.propertyTypes.length === 0 ||
      search.propertyTypes.includes(deal.propertyType)) &&
    isAtLeast(deal.beds, search.minBeds) &&
    isAtLeast(deal.askingPrice, search.minPrice) &&
    isAtMost(deal.askingPrice, search.maxPrice) &&
    isAtMost(deal.totalRepairs, search.maxRepairs) &&
    isAtLeast(
      deal.assessedArv - deal.askingPrice - deal.totalRepairs,
      search.minSpread,
    )
  );
}

/** The spherical law of cosines; the domain uses the haversine formula. */
function measureMiles({ centerLat, centerLng }, { lat, lng }) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const [fromLat, toLat, lngDelta] = [centerLat, lat, lng - centerLng].map(
    toRadians,
  );
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) +
    Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.acos(Math.min(1, cosine)) * 180 * MILES_PER_DEGREE) / Math.PI;
}
