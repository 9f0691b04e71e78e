export const buildOwnOfferQuery = (dealId, uid) => ({
  doc: `offers/${dealId}_${uid}`,
});

export const buildOwnOffersQuery = (uid) => ({
  collection: "offers",
  where: [["buyerId", "==", uid]],
  orderBy: ["updatedAt", "desc"],
});

export const buildOwnActiveOffersQuery = (uid) => ({
  collection: "offers",
  where: [
    ["buyerId", "==", uid],
    ["status", "in", ["open", "paused", "chosen"]],
  ],
  limit: 50,
});

export const buildDealOffersQuery = (dealId) => ({
  collection: "offers",
  where: [["dealId", "==", dealId]],
});
