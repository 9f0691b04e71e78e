import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { CLAIM_DURATION, getClaimHolder } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import { reportError } from "../utils/errors";
import { useReportProgress } from "./useHandOver";
import useNow from "./useNow";
import useServerAction from "./useServerAction";

// A claim that isn't renewed or released expires, so a failure needs no message.

/** Holds the deal and shows colleagues its progress while its screen is in view. Returns the colleague who holds it instead, if one does. */
export function useClaim(reviewCase) {
  const { review, isOpen } = reviewCase;
  const { backend } = useAdapters();
  const { uid } = useSession();
  const holder = getClaimHolder(review, useNow());
  const colleague = isOpen && holder !== uid ? holder : null;
  const { isOnline } = useConnectivity();
  const isActive = useIsFocused() && isOnline && isOpen;
  const shouldClaim = isActive && !colleague;
  const dealId = review.id;
  useReportProgress(reviewCase, isActive);

  useEffect(() => {
    if (!shouldClaim) return undefined;
    const renewClaim = () =>
      backend
        .call("reviews.claim", { dealId })
        .catch((error) => reportError(error, "renewClaim"));
    renewClaim();
    const timer = setInterval(renewClaim, CLAIM_DURATION / 3);
    return () => clearInterval(timer);
  }, [backend, dealId, shouldClaim]);

  return colleague;
}

export function useReleaseOnLeaving(navigation, dealId) {
  const { backend } = useAdapters();
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        backend
          .call("reviews.release", { dealId })
          .catch((error) => reportError(error, "releaseClaim")),
      ),
    [backend, navigation, dealId],
  );
}

export const useClaimDeal = () => useServerAction("reviews.claim");

export const useKeepDeal = () => useServerAction("reviews.keep");
