import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { CLAIM_LASTS, claimHolder } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import useNow from "./useNow";

// A claim that isn't renewed or released only lapses, so a failure needs no message.
const letLapse = () => {};

/** Holds the deal while its screen is in view. Returns the colleague who holds it instead, if one does. */
export function useClaim({ review, isOpen }) {
  const { backend } = useAdapters();
  const { uid } = useSession();
  const holder = claimHolder(review, useNow());
  const colleague = isOpen && holder !== uid ? holder : null;
  const { isOnline } = useConnectivity();
  const wanted = useIsFocused() && isOnline && isOpen && !colleague;
  const dealId = review.id;

  useEffect(() => {
    if (!wanted) return undefined;
    const renew = () =>
      backend.call("reviews.claim", { dealId }).catch(letLapse);
    renew();
    const timer = setInterval(renew, CLAIM_LASTS / 3);
    return () => clearInterval(timer);
  }, [backend, dealId, wanted]);

  return colleague;
}

export function useReleaseOnLeaving(navigation, dealId) {
  const { backend } = useAdapters();
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        backend.call("reviews.release", { dealId }).catch(letLapse),
      ),
    [backend, navigation, dealId],
  );
}
