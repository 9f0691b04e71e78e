import { dequal } from "dequal";
import { formatDollars } from "./money.js";
import { formatDay } from "./time.js";
import { OCCUPANCIES, PROPERTY_TYPES } from "./vocabulary.js";
import { groupDigits } from "./words.js";

const shown =
  (name, format = String) =>
  (deal) =>
    deal[name] === null || deal[name] === "" ? "None" : format(deal[name]);

const each = (name, describe) => (deal) =>
  deal[name].map(describe).join("; ") || "None";

const COMPARED = {
  Address: (deal) =>
    [deal.address, deal.city, deal.state, deal.zip].filter(Boolean).join(", "),
  Pin: (deal) =>
    [deal.lat, deal.lng]
      .map((degrees) => degrees?.toFixed(5) ?? "None")
      .join(", "),
  "Property type": shown("propertyType", (type) => PROPERTY_TYPES[type].label),
  Beds: shown("beds"),
  Baths: shown("baths"),
  "Square feet": shown("sqft", groupDigits),
  "Year built": shown("yearBuilt"),
  Occupancy: shown("occupancy", (occupancy) => OCCUPANCIES[occupancy].label),
  "Asking price": shown("askingPrice", formatDollars),
  "Contract price": shown("contractPrice", formatDollars),
  "After-repair value": shown("arvEstimate", formatDollars),
  Repairs: shown("repairEstimate", formatDollars),
  "Monthly rent": shown("monthlyRent", formatDollars),
  "Closing date": shown("closingDate", formatDay),
  Notes: shown("notes"),
  "Access note": shown("accessNote"),
  Comps: each(
    "comps",
    (comp) =>
      `${comp.address} (${formatDollars(comp.price)}, ${groupDigits(comp.sqft)} sq ft, ${comp.miles} mi, ${formatDay(comp.soldOn)})`,
  ),
};

/** The photos or documents in the first list that the second lacks. */
export const filesNotIn = (files, others) =>
  files.filter(({ key }) => !others.some((other) => other.key === key));

export const hasNewComp = ({ before, after }) =>
  after.comps.some((comp) => !before.comps.some((old) => dequal(old, comp)));

export const hasNewDocument = ({ before, after }, kinds) =>
  filesNotIn(after.documents, before.documents).some(({ kind }) =>
    kinds.includes(kind),
  );

/** What differs between two versions of a deal's content. */
export function changesBetween(before, after) {
  const fields = Object.entries(COMPARED)
    .map(([label, show]) => ({ label, from: show(before), to: show(after) }))
    .filter(({ from, to }) => from !== to);
  const files = {
    photosAdded: filesNotIn(after.photos, before.photos),
    photosRemoved: filesNotIn(before.photos, after.photos),
    documentsAdded: filesNotIn(after.documents, before.documents),
    documentsRemoved: filesNotIn(before.documents, after.documents),
  };
  const photosRearranged = !dequal(
    filesNotIn(before.photos, files.photosRemoved),
    filesNotIn(after.photos, files.photosAdded),
  );
  const any =
    photosRearranged ||
    [fields, ...Object.values(files)].some((list) => list.length > 0);
  return { fields, ...files, photosRearranged, any };
}
