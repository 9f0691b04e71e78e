export const buildOwnOfferQuery = (dealId, uid) => ({
  doc: `offers/${dealId}_${uid}`,
});

export const buildOwnOffersQuery = (uid) => ({
  collection: "offers",
  where: [["buyerId", "==", uid]],
  orderBy: ["updatedAt", "desc"],
});

export const buildDealOffersQuery = (dealId) => ({
  collection: "offers",
  where: [["dealId", "==", dealId]],
});
