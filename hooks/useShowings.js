import { useState } from "react";
import { useSession } from "../context/SessionContext";
import {
  buildBookedShowingsQuery,
  buildClosedShowingsQuery,
  buildOwnShowingsQuery,
  buildShowingQuery,
  buildUpcomingShowingsQuery,
} from "../services/ShowingService";
import useLookup from "./useLookup";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

const AGENDA_QUERY_BUILDERS = {
  booked: buildBookedShowingsQuery,
  closed: buildClosedShowingsQuery,
};

export const useShowing = (showingId) =>
  useSubscription(buildShowingQuery(showingId), {
    cacheKey: `showing/${showingId}`,
  });

export const useOwnShowings = () =>
  usePaged(buildOwnShowingsQuery(useSession().uid), {
    cacheKey: "showings/latest",
  });

export function useUpcomingShowings() {
  const [openedAt] = useState(Date.now);
  return useSubscription(
    buildUpcomingShowingsQuery(useSession().uid, openedAt),
    { cacheKey: "showings/upcoming" },
  );
}

/** `listName` is "booked" or "closed". Without a `dealId`, it covers every deal. */
export const useAgenda = (listName, dealId) =>
  usePaged(AGENDA_QUERY_BUILDERS[listName](dealId));

/** `showingId` is null for a showing that has no access. */
export const useAccessInstructions = (showingId) =>
  useLookup("showings.access", showingId && { showingId });

export const useBookShowing = ({ isRescheduling }) =>
  useServerAction(isRescheduling ? "showings.reschedule" : "showings.book");

export const useCancelShowing = () => useServerAction("showings.cancel");

export const useCallOffShowing = () => useServerAction("showings.callOff");

export const useRecordOutcome = () => useServerAction("showings.recordOutcome");

export const useSaveAccessInstructions = () =>
  useServerAction("showings.setAccess");
