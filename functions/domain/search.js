import { z } from "zod/v3";
import {
  allDistinct,
  dollarsField,
  keyOf,
  latField,
  LEAST_PRICE,
  lineField,
  lngField,
  MOST_PRICE,
  typedDollars,
} from "./fields.js";
import { boxAround, milesBetween, WHOLE_WORLD } from "./geo.js";
import { spread } from "./money.js";
import { asTyped } from "./typing.js";
import { PROPERTY_TYPES } from "./vocabulary.js";

export const MOST_SAVED_SEARCHES = 20;
export const MOST_RADIUS_MILES = 500;
/** Below this many saved searches in the marketplace, no demand means nothing. */
export const LEAST_SEARCHES_FOR_DEMAND = 10;

export const NO_CRITERIA = {
  placeName: "",
  centerLat: null,
  centerLng: null,
  radiusMiles: 25,
  minPrice: null,
  maxPrice: null,
  propertyTypes: [],
  minBeds: null,
  maxRepairs: null,
  minSpread: null,
};

export const MONEY_CRITERIA = [
  "minPrice",
  "maxPrice",
  "maxRepairs",
  "minSpread",
];

export const FEED_SORTS = {
  newest: {
    label: "Newest",
    meaning: "Most recently listed first",
    field: "liveAt",
    direction: "desc",
  },
  price: {
    label: "Price",
    meaning: "Lowest asking price first",
    field: "askingPrice",
    direction: "asc",
  },
  spread: {
    label: "Spread",
    meaning: "Largest spread first",
    field: "spread",
    direction: "desc",
  },
};

/** Negative if `first` comes before `second` in `sort`, a key of FEED_SORTS. */
export function compareDeals(sort, first, second) {
  const { field, direction } = FEED_SORTS[sort];
  const difference = first[field] - second[field];
  return direction === "asc" ? difference : -difference;
}

const amount = dollarsField("an amount", 0, MOST_PRICE).nullable();

const criteriaWith = (money) =>
  z
    .strictObject({
      placeName: lineField(80),
      centerLat: latField().nullable(),
      centerLng: lngField().nullable(),
      radiusMiles: z.number().min(1).max(MOST_RADIUS_MILES),
      propertyTypes: z.array(keyOf(PROPERTY_TYPES)).refine(allDistinct),
      minBeds: z.number().int().min(0).max(50).nullable(),
      ...Object.fromEntries(MONEY_CRITERIA.map((name) => [name, money])),
    })
    .refine(
      ({ centerLat, centerLng }) =>
        (centerLat === null) === (centerLng === null),
    )
    .refine(
      ({ minPrice, maxPrice }) => !((minPrice ?? 0) > (maxPrice ?? Infinity)),
      {
        path: ["maxPrice"],
        message: "The highest price is under the lowest.",
      },
    );

export const filtersFormSchema = z.object({
  criteria: criteriaWith(typedDollars(amount)),
  // Text left in the place search would otherwise be ignored silently.
  placeQuery: z
    .string()
    .trim()
    .max(0, "Choose a place from the list, or clear this.")
    .optional(),
});

export const searchNamingSchema = z.strictObject({
  label: lineField(60, "Name this search."),
  notify: z.boolean(),
});

export const savedSearchSchema = searchNamingSchema.extend({
  criteria: criteriaWith(amount),
});

export const savedSearchFormSchema =
  searchNamingSchema.merge(filtersFormSchema);

export const criteriaOf = (search) =>
  Object.fromEntries(
    Object.keys(NO_CRITERIA).map((name) => [name, search[name]]),
  );

export const criteriaToForm = (criteria) => ({
  ...criteria,
  ...Object.fromEntries(
    MONEY_CRITERIA.map((name) => [name, asTyped(criteria[name])]),
  ),
});

/** Null for a search of everywhere. */
export const searchCircle = ({ centerLat, centerLng, radiusMiles }) =>
  centerLat === null ? null : { lat: centerLat, lng: centerLng, radiusMiles };

export function searchBox(criteria) {
  const circle = searchCircle(criteria);
  return circle ? boxAround(circle) : WHOLE_WORLD;
}

export const isInBox = ({ south, north, west, east }, { lat, lng }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export function matchesProperty(criteria, deal) {
  const circle = searchCircle(criteria);
  return (
    (!circle || milesBetween(circle, deal) <= circle.radiusMiles) &&
    (criteria.propertyTypes.length === 0 ||
      criteria.propertyTypes.includes(deal.propertyType)) &&
    deal.beds >= (criteria.minBeds ?? 0)
  );
}

const matchesMoney = (criteria, deal) =>
  deal.askingPrice >= (criteria.minPrice ?? 0) &&
  deal.askingPrice <= (criteria.maxPrice ?? Infinity) &&
  deal.totalRepairs <= (criteria.maxRepairs ?? Infinity) &&
  deal.spread >= (criteria.minSpread ?? -Infinity);

/** The one test behind the feed, its offline copy, alerts and demand. */
export const matches = (criteria, deal) =>
  matchesProperty(criteria, deal) && matchesMoney(criteria, deal);

// `buyerPriceLimits` has an entry for each buyer whose searches fit a property: the
// money limits of those searches. Demand on any figures follows from it without a read.

const pricedAt = (askingPrice, { arv, repairs }) => ({
  askingPrice,
  totalRepairs: repairs,
  spread: spread({ arv, askingPrice, repairs }),
});

export function countBuyersAtPrice(buyerPriceLimits, askingPrice, figures) {
  const deal = pricedAt(askingPrice, figures);
  return buyerPriceLimits.filter((searches) =>
    searches.some((limits) => matchesMoney(limits, deal)),
  ).length;
}

export const hasDemandAtAnyPrice = (buyerPriceLimits, figures) =>
  buyerPriceLimits.some((searches) =>
    searches.some((limits) =>
      matchesMoney(
        limits,
        pricedAt(Math.max(limits.minPrice ?? 0, LEAST_PRICE), figures),
      ),
    ),
  );
