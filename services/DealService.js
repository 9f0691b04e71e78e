export const buildDealQuery = (dealId) => ({ doc: `deals/${dealId}` });

export const buildTimelineQuery = (dealId) => ({
  collection: `deals/${dealId}/events`,
  orderBy: ["version", "desc"],
});

const latestDeals = (...where) => ({
  collection: "deals",
  where,
  orderBy: ["updatedAt", "desc"],
});

export const buildOwnDealsQuery = (uid) =>
  latestDeals(["wholesalerId", "==", uid]);

export const buildOwnDealsByStatusQuery = (uid, status) => ({
  collection: "deals",
  where: [
    ["wholesalerId", "==", uid],
    ["status", "==", status],
  ],
});

export const buildDealsToFixQuery = (uid) =>
  latestDeals(
    ["wholesalerId", "==", uid],
    ["status", "==", "rejected"],
    ["archived", "==", false],
  );

export const buildDealsByStatusQuery = (status) =>
  latestDeals(["status", "==", status]);
