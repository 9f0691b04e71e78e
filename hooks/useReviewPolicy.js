import { useMemo } from "react";
import { standardFrom } from "@gablemark/domain";
import { useConnectivity } from "../context/ConnectivityContext";
import { buildReviewPolicyQuery } from "../services/ReviewService";
import useSubscription from "./useSubscription";

export default function useReviewPolicy() {
  const { isOnline } = useConnectivity();
  const queryResult = useSubscription(buildReviewPolicyQuery(), {
    cacheKey: "standard",
  });
  const data = useMemo(
    () => standardFrom(queryResult.data),
    [queryResult.data],
  );
  // An operator who keeps the defaults has no document, so there is no cached value to wait for.
  return {
    ...queryResult,
    data,
    status: isOnline ? queryResult.status : "ready",
  };
}
