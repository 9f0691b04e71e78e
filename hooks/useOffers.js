import { rankOffers } from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import {
  buildDealOffersQuery,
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

export const useOwnOffers = () =>
  usePaged(buildOwnOffersQuery(useSession().uid), { cacheKey: "my-offers" });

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
