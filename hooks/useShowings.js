import { useState } from "react";
import { useSession } from "../context/SessionContext";
import {
  buildBookedShowingsQuery,
  buildClosedShowingsQuery,
  buildOwnShowingsQuery,
  buildShowingQuery,
  buildUpcomingShowingsQuery,
} from "../services/ShowingService";
import { useMountTime } from "./useNow";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

const AGENDA_QUERY_BUILDERS = {
  booked: buildBookedShowingsQuery,
  closed: buildClosedShowingsQuery,
};

export const useShowing = (showingId) =>
  useSubscription(showingId ? buildShowingQuery(showingId) : null, {
    cacheKey: `showing/${showingId}`,
  });

export const useOwnShowings = () =>
  usePaged(buildOwnShowingsQuery(useSession().uid), {
    cacheKey: "showings/latest",
  });

/** Stays loading unless a buyer is signed in. */
export function useUpcomingShowings() {
  const { uid, profile } = useSession();
  const mountTime = useMountTime();
  return useSubscription(
    profile?.role === "buyer"
      ? buildUpcomingShowingsQuery(uid, mountTime)
      : null,
    { cacheKey: "showings/upcoming" },
  );
}

/** `listName` is "booked" or "closed". Without a `dealId`, it covers every deal. */
export const useAgenda = (listName, dealId) =>
  usePaged(AGENDA_QUERY_BUILDERS[listName](dealId));

export const useBookShowing = ({ isRescheduling }) =>
  useServerAction(isRescheduling ? "showings.reschedule" : "showings.book");

/**
 * A task that cancels `showing` only at `start`, the time that it had on mounting.
 * `changeStart` accepts a time that it has moved to since.
 */
function useCancellation(actionName, showing) {
  const task = useServerAction(actionName);
  const [start, setStart] = useState(showing.start);
  return {
    ...task,
    start,
    run: (fields) => task.run({ ...fields, showingId: showing.id, start }),
    changeStart(newStart) {
      task.clearError();
      setStart(newStart);
    },
  };
}

export const useCancelShowing = (showing) =>
  useCancellation("showings.cancel", showing);

export const useCallOffShowing = (showing) =>
  useCancellation("showings.callOff", showing);

export const useRecordOutcome = () => useServerAction("showings.recordOutcome");
