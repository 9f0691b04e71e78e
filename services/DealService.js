export const dealSource = (dealId) => ({ doc: `deals/${dealId}` });

export const timelineSource = (dealId) => ({
  collection: `deals/${dealId}/events`,
  orderBy: ["version", "desc"],
});

const latestDeals = (...where) => ({
  collection: "deals",
  where,
  orderBy: ["updatedAt", "desc"],
});

export const ownDealsSource = (uid) => latestDeals(["wholesalerId", "==", uid]);

export const ownDealsInSource = (uid, status) => ({
  collection: "deals",
  where: [
    ["wholesalerId", "==", uid],
    ["status", "==", status],
  ],
});

export const dealsToFixSource = (uid) =>
  latestDeals(
    ["wholesalerId", "==", uid],
    ["status", "==", "rejected"],
    ["archived", "==", false],
  );

export const dealsByStatusSource = (status) =>
  latestDeals(["status", "==", status]);
