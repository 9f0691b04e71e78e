import { FEED_SORTS, searchBox, WHOLE_WORLD } from "@gablemark/domain";

export const FEED_PAGE = 30;

const ANY = Number.MAX_SAFE_INTEGER;

/** Every range is always there, wide open when unset, so that six indexes serve every filter. */
export function buildFeedQuery(criteria, sort, bounds = WHOLE_WORLD) {
  const box = searchBox(criteria);
  const { field, direction } = FEED_SORTS[sort];
  return {
    collection: "deals",
    where: [
      ["status", "==", "live"],
      ...(criteria.propertyTypes.length > 0
        ? [["propertyType", "in", criteria.propertyTypes]]
        : []),
      ["lat", ">=", Math.max(box.south, bounds.south)],
      ["lat", "<=", Math.min(box.north, bounds.north)],
      ["lng", ">=", Math.max(box.west, bounds.west)],
      ["lng", "<=", Math.min(box.east, bounds.east)],
      ["askingPrice", ">=", criteria.minPrice ?? 0],
      ["askingPrice", "<=", criteria.maxPrice ?? ANY],
      ["beds", ">=", criteria.minBeds ?? 0],
      ["totalRepairs", "<=", criteria.maxRepairs ?? ANY],
      ["spread", ">=", criteria.minSpread ?? -ANY],
    ],
    orderBy: [field, direction],
  };
}

export const buildSavedSearchesQuery = (uid) => ({
  collection: "savedCriteria",
  where: [["buyerId", "==", uid]],
});

export const deleteSavedSearch = (backend, searchId) =>
  backend.transact((transaction) =>
    transaction.remove(`savedCriteria/${searchId}`),
  );

export const buildReportQuery = (dealId) => ({
  doc: `damageReports/${dealId}`,
});

export const buildReportViewQuery = (dealId, uid) => ({
  doc: `reportViews/${dealId}_${uid}`,
});

export const recordReportView = (backend, { dealId, buyerId, reportVersion }) =>
  backend.set(
    buildReportViewQuery(dealId, buyerId).doc,
    { dealId, buyerId, reportVersion },
    { stamp: "viewedAt" },
  );
