import { OFFER_STATUSES, PENDING_OFFER_STATUSES } from "@gablemark/domain";

const ACTIVE_STATUSES = [...PENDING_OFFER_STATUSES, "chosen"];
const PAST_STATUSES = Object.keys(OFFER_STATUSES).filter(
  (status) => !ACTIVE_STATUSES.includes(status),
);

export const buildOwnOfferQuery = (dealId, uid) => ({
  doc: `offers/${dealId}_${uid}`,
});

const buildOwnOffersQuery = (uid, statuses) => ({
  collection: "offers",
  where: [
    ["buyerId", "==", uid],
    ["status", "in", statuses],
  ],
  orderBy: ["updatedAt", "desc"],
});

export const buildOwnActiveOffersQuery = (uid) =>
  buildOwnOffersQuery(uid, ACTIVE_STATUSES);

export const buildOwnPastOffersQuery = (uid) =>
  buildOwnOffersQuery(uid, PAST_STATUSES);

export const buildDealOffersQuery = (dealId) => ({
  collection: "offers",
  where: [["dealId", "==", dealId]],
});
