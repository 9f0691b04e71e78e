import { buildCellFields } from "./saleGrid.js";

// sales/{id} holds `versions`, the sale as each import gave it, oldest first. Overlapping
// files therefore complete each other, and can be removed one at a time. The other
// fields are derived from the versions, for queries.

/** An `in` filter doesn't match null. */
export const toStoredType = (propertyType) => propertyType ?? "unknown";

/** For each fact, the latest version that knows it wins. */
export function mergeSaleVersions(versions) {
  const knownFacts = versions
    .flatMap(({ sale }) => Object.entries(sale))
    .filter(([, value]) => value !== null);
  return { ...versions[0].sale, ...Object.fromEntries(knownFacts) };
}

/** The versions of `storedSale`, which may be null, other than that of `importId`. */
export const listOtherVersions = (storedSale, importId) =>
  storedSale?.versions.filter((version) => version.importId !== importId) ?? [];

export function buildStoredSale(versions) {
  const sale = mergeSaleVersions(versions);
  return {
    ...buildCellFields(sale),
    soldOn: sale.soldOn,
    propertyType: toStoredType(sale.propertyType),
    importIds: versions.map(({ importId }) => importId),
    versions,
  };
}
