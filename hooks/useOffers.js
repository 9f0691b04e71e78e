import { rankOffers } from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import {
  buildDealOffersQuery,
  buildOwnActiveOffersQuery,
  buildOwnOfferQuery,
  buildOwnPastOffersQuery,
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

/** Pages through the active offers, then the past ones, so that newer past offers never hide an active one. */
export function useOwnOffers() {
  const { uid } = useSession();
  const active = usePaged(buildOwnActiveOffersQuery(uid), {
    cacheKey: "my-offers/active",
  });
  const isActiveListComplete = active.status === "ready" && !active.hasMore;
  const past = usePaged(
    isActiveListComplete ? buildOwnPastOffersQuery(uid) : null,
    { cacheKey: "my-offers/past" },
  );
  if (!isActiveListComplete) return active;
  if (!past.data) return active.data.length > 0 ? active : past;
  // The two listeners report a change of status one after the other.
  const pastOffers = past.data.filter(
    ({ id }) => !active.data.some((offer) => offer.id === id),
  );
  return { ...past, data: [...active.data, ...pastOffers] };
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
