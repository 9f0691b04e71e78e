import { rankOffers } from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import {
  buildDealOffersQuery,
  buildOwnActiveOffersQuery,
  buildOwnOfferQuery,
  buildOwnOffersQuery,
} from "../services/OfferService";
import useLookup from "./useLookup";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

/** Cached apart from the deal, which the buyer loses access to when the offer pauses or lapses. */
export const useOwnOffer = (dealId) =>
  useSubscription(buildOwnOfferQuery(dealId, useSession().uid), {
    cacheKey: `offer/${dealId}/`,
  });

/** The latest first, in pages. An active offer is included even if its page is not loaded. */
export function useOwnOffers() {
  const { uid } = useSession();
  const latest = usePaged(buildOwnOffersQuery(uid), { cacheKey: "my-offers" });
  const activeOffers = useSubscription(
    latest.hasMore ? buildOwnActiveOffersQuery(uid) : null,
  ).data;
  if (!latest.hasMore || !activeOffers) return latest;
  const olderOffers = activeOffers.filter(
    ({ id }) => !latest.data.some((offer) => offer.id === id),
  );
  return { ...latest, data: [...latest.data, ...olderOffers] };
}

/** Every offer on a deal, highest first. For reviewers. */
export function useDealOffers(dealId) {
  const queryResult = useSubscription(buildDealOffersQuery(dealId));
  return {
    ...queryResult,
    data: queryResult.data && rankOffers(queryResult.data),
  };
}

export const useReviewerContact = (dealId) =>
  useLookup("deals.getReviewerContact", { dealId });

export const useMakeOffer = () => useServerAction("deals.makeOffer");

export const useWithdrawOffer = () => useServerAction("deals.withdrawOffer");
