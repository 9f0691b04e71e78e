import { randomFor } from "../../../dev/pictures/random.js";
import { generateSales } from "../../support/sales.js";

export const TODAY = "2027-03-02";

export const SUBJECT = {
  lat: 40,
  lng: -83,
  pinPlaced: true,
  propertyType: "single_family",
  sqft: 1_400,
  beds: 3,
  baths: 1.5,
  yearBuilt: 1960,
  lotSqft: null,
};

export const buildSales = ({ seed = "market", ...options } = {}) =>
  generateSales(randomFor(seed), {
    count: 60,
    center: SUBJECT,
    today: TODAY,
    ...options,
  });

/** A sale of the subject's twin, at the same position, today. */
export function buildTwinSale(overrides) {
  const { pinPlaced, ...home } = SUBJECT;
  return { ...home, id: "twin", price: 200_000, soldOn: TODAY, ...overrides };
}
