import { useState } from "react";
import {
  buildDealsWithoutTimesQuery,
  buildTakenSlotsQuery,
  buildWindowsQuery,
} from "../services/ShowingService";
import useNow, { useMountTime } from "./useNow";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

/** The query results for a deal's open windows and taken slots. */
export function useAvailability(dealId) {
  const [openedAt] = useState(Date.now);
  return {
    windows: useSubscription(buildWindowsQuery(dealId, openedAt)),
    taken: useSubscription(buildTakenSlotsQuery(dealId, openedAt)),
  };
}

export const useTakenSlots = (dealId) =>
  useSubscription(buildTakenSlotsQuery(dealId, useMountTime()));

export const useDealsWithoutTimes = () =>
  usePaged(buildDealsWithoutTimesQuery(useNow()), { firstPage: 4 });

export const useAddTimes = () => useServerAction("showings.addTimes");

export const useRemoveTime = () => useServerAction("showings.removeTime");
