export const buildDealQuery = (dealId) => ({ doc: `deals/${dealId}` });

export const buildTimelineQuery = (dealId) => ({
  collection: `deals/${dealId}/events`,
  orderBy: ["version", "desc"],
});

const buildLatestDealsQuery = (...where) => ({
  collection: "deals",
  where,
  orderBy: ["updatedAt", "desc"],
});

export const buildOwnDealsQuery = (uid) =>
  buildLatestDealsQuery(["wholesalerId", "==", uid]);

export const buildOwnDealsByStatusQuery = (uid, status) =>
  buildLatestDealsQuery(["wholesalerId", "==", uid], ["status", "==", status]);

export const buildDealsToFixQuery = (uid) =>
  buildLatestDealsQuery(
    ["wholesalerId", "==", uid],
    ["status", "==", "rejected"],
    ["archived", "==", false],
  );

/** The wholesaler's live deals that close on or before `day`, soonest first. */
export const buildOwnClosingDealsQuery = (uid, day) => ({
  collection: "deals",
  where: [
    ["wholesalerId", "==", uid],
    ["status", "==", "live"],
    ["closingDate", "<=", day],
  ],
  orderBy: ["closingDate", "asc"],
});

export const buildOwnDealsAtAddressQuery = (uid, addressKey) => ({
  collection: "deals",
  where: [
    ["wholesalerId", "==", uid],
    ["addressKey", "==", addressKey],
    [
      "status",
      "in",
      ["submitted", "rejected", "live", "under_contract", "sold"],
    ],
  ],
  limit: 20,
});

/** `status` is a key of DISPLAY_STATUSES. */
export function buildDealsByStatusQuery(status) {
  if (status !== "under_contract" && status !== "fell_through")
    return buildLatestDealsQuery(["status", "==", status]);
  return buildLatestDealsQuery(
    ["status", "==", "under_contract"],
    ["fellThrough", "==", status === "fell_through"],
  );
}

export const buildComplaintsQuery = (dealId) => ({
  collection: "complaints",
  where: [["dealId", "==", dealId]],
});
