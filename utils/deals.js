import {
  formatCount,
  formatDay,
  formatDollars,
  formatList,
  groupDigits,
  PROPERTY_TYPES,
} from "@gablemark/domain";

export const WHOLE_COUNTRY = { lat: 39, lng: -96, radiusMiles: 1400 };

/** Joins the parts that apply with a middle dot. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(" · ");

export const displayPlace = ({ city, state, zip }) =>
  [`${city}, ${state}`, zip].filter(Boolean).join(" ");

export const displayCity = ({ city, state }) => displayPlace({ city, state });

export const displayMiles = (miles) =>
  `${miles < 10 ? miles.toFixed(1) : groupDigits(Math.round(miles))} mi`;

export const displayArea = (sqft) => `${groupDigits(sqft)} sq ft`;

export const displaySize = ({ propertyType, beds, baths, sqft }) =>
  propertyType === "land"
    ? `Land · ${displayArea(sqft)} lot`
    : `${beds} bd · ${baths} ba · ${displayArea(sqft)}`;

export const describeComp = ({ sqft, miles, soldOn }) =>
  joinWithDots(displayArea(sqft), displayMiles(miles), formatDay(soldOn));

export const describeAssessment = ({ assessedArv, totalRepairs }) =>
  `ARV ${formatDollars(assessedArv)}, repairs ${formatDollars(totalRepairs)}`;

/** "3 deals", or "20+ deals" while a list has more pages. */
export const formatPagedCount = (
  { count, hasMore },
  singular,
  plural = `${singular}s`,
) => (hasMore ? `${count}+ ${plural}` : formatCount(count, singular, plural));

/** "$110k", "$1.2M" */
export function shortDollars(amount) {
  const thousands = Math.round(amount / 1000);
  return thousands < 1000
    ? `$${thousands}k`
    : `$${Number((amount / 1e6).toFixed(1))}M`;
}

export const displayShare = (part, whole) =>
  `${Math.round((part * 100) / whole)}%`;

/** A vocabulary table as options for pills and pickers. */
export const optionsOf = (table) =>
  Object.entries(table).map(([value, { label }]) => ({ value, label }));

/** Each filter that is set: its `label`, and the criteria that `clear` it. */
export function activeFilters(criteria) {
  const limit = (name, describe) =>
    criteria[name] !== null && {
      label: describe(criteria[name]),
      clear: { [name]: null },
    };
  return [
    criteria.centerLat !== null && {
      label: `Within ${formatCount(criteria.radiusMiles, "mile")}`,
      clear: { placeName: "", centerLat: null, centerLng: null },
    },
    limit("minPrice", (amount) => `From ${formatDollars(amount)}`),
    limit("maxPrice", (amount) => `Up to ${formatDollars(amount)}`),
    criteria.propertyTypes.length > 0 && {
      label: formatList(
        criteria.propertyTypes.map((type) => PROPERTY_TYPES[type].label),
        "or",
      ),
      clear: { propertyTypes: [] },
    },
    limit("minBeds", (beds) => `${beds}+ beds`),
    limit("maxRepairs", (amount) => `Repairs to ${formatDollars(amount)}`),
    limit("minSpread", (amount) => `Spread ${formatDollars(amount)}+`),
  ].filter(Boolean);
}

export const displayFilters = (criteria) =>
  joinWithDots(...activeFilters(criteria).map(({ label }) => label)) ||
  "Every live deal";
