import { useState } from "react";
import { isHeld } from "@gablemark/domain";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import {
  buildBookedShowingsQuery,
  buildClosedShowingsQuery,
  buildOwnShowingsQuery,
  buildShowingQuery,
  buildUnmarkedShowingsQuery,
  buildUpcomingShowingsQuery,
} from "../services/ShowingService";
import { useMountTime } from "./useNow";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

const AGENDA_QUERY_BUILDERS = {
  booked: buildBookedShowingsQuery,
  unmarked: buildUnmarkedShowingsQuery,
  closed: buildClosedShowingsQuery,
};

export function useOwnShowings({ isEnabled = true } = {}) {
  const { uid } = useSession();
  return usePaged(isEnabled ? buildOwnShowingsQuery(uid) : null, {
    cacheKey: "showings/latest",
  });
}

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

/**
 * A buyer's showing. It has no stored copy of its own, which only its open screen
 * would refresh: until the server answers, it comes from the stored lists.
 */
export function useShowing(showingId) {
  const { isOnline } = useConnectivity();
  const queryResult = useSubscription(
    showingId ? buildShowingQuery(showingId) : null,
  );
  const upcomingShowings = useUpcomingShowings().data ?? [];
  const latestShowings = useOwnShowings({ isEnabled: !isOnline }).data ?? [];
  const mountTime = useMountTime();
  if (queryResult.status !== "loading") return queryResult;

  // Only the upcoming list is followed on every screen, so it alone says what is still held.
  const storedShowing = [
    ...upcomingShowings,
    ...latestShowings.filter((showing) => !isHeld(showing, mountTime)),
  ].find(({ id }) => id === showingId);
  return storedShowing
    ? { ...queryResult, status: "ready", data: storedShowing }
    : queryResult;
}

/**
 * `listName` is "booked", "unmarked" (old, with no outcome) or "closed".
 * Without a `dealId`, it covers every deal.
 */
export function useAgenda(listName, dealId) {
  const mountTime = useMountTime();
  const showings = usePaged(AGENDA_QUERY_BUILDERS[listName](dealId, mountTime));
  const unmarked = useSubscription({
    ...buildUnmarkedShowingsQuery(dealId, mountTime),
    limit: 1,
  });
  return { showings, hasUnmarked: unmarked.data?.length > 0 };
}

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
