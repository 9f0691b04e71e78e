import {
  calculateFee,
  formatDay,
  formatDollars,
  OCCUPANCIES,
  PROPERTY_TYPES,
} from "@gablemark/domain";
import { displayArea } from "./deals";

// A fact is one line of a FactList. Each builder gives null for an unknown
// value, which FactList skips, so they serve a half-filled form too.

const buildFact = (label, value, formatValue = String) =>
  value === null ? null : { label, value: formatValue(value) };

/** `options` are the fact's `total` and `color`. */
export const buildMoneyFact = (label, amount, options) =>
  amount === null ? null : { label, value: formatDollars(amount), ...options };

export function buildFeeFact(label, { askingPrice, contractPrice }) {
  if (askingPrice === null) return null;
  const fee = calculateFee(askingPrice, contractPrice);
  return buildMoneyFact(label, fee, { color: fee > 0 ? "ink" : "danger" });
}

export function buildPropertyFacts(deal) {
  const isLand = deal.propertyType === "land";
  return [
    buildFact("Type", deal.propertyType, (type) => PROPERTY_TYPES[type].label),
    !isLand && buildFact("Beds", deal.beds),
    !isLand && buildFact("Baths", deal.baths),
    buildFact(isLand ? "Lot size" : "Size", deal.sqft, displayArea),
    buildFact("Lot size", deal.lotSqft, displayArea),
    buildFact("Year built", deal.yearBuilt),
    buildFact(
      "Occupancy",
      deal.occupancy,
      (occupancy) => OCCUPANCIES[occupancy].label,
    ),
  ];
}

export const buildTermsFacts = ({ closingDate, monthlyRent }) => [
  closingDate && buildFact("Closing date", closingDate, formatDay),
  buildMoneyFact("Monthly rent", monthlyRent),
];
