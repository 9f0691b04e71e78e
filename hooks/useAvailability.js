import {
  buildBookableWindowsQuery,
  buildDealsWithoutTimesQuery,
  buildTakenSlotsQuery,
  buildWindowsQuery,
} from "../services/ShowingService";
import useNow, { useMountTime } from "./useNow";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

/** A deal's windows in the days that can be booked. */
export const useBookableWindows = (dealId) =>
  useSubscription(buildBookableWindowsQuery(dealId, useMountTime()));

/** All of a deal's future windows, in pages. */
export const useOpenWindows = (dealId, firstPage) =>
  usePaged(buildWindowsQuery(dealId, useMountTime()), { firstPage });

/** A deal's booked `{ start }`s, ascending. They name no buyer. */
export const useTakenSlots = (dealId) =>
  useSubscription(buildTakenSlotsQuery(dealId, useMountTime()));

export const useDealsWithoutTimes = () =>
  usePaged(buildDealsWithoutTimesQuery(useNow()), { firstPage: 10 });

export const useAddTimes = () => useServerAction("showings.addTimes");

export const useRemoveTime = () => useServerAction("showings.removeTime");

export const useCloseSlot = () => useServerAction("showings.closeSlot");
