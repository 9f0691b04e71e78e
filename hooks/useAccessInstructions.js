import { useEffect, useState } from "react";
import { isAccessReleased, isApprovedBuyer, isHeld } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import {
  readStoredAccess,
  removeStoredAccess,
  storeAccess,
} from "../services/AccessInstructionsService";
import { buildReviewQuery } from "../services/ReviewService";
import { buildAccessReadsQuery } from "../services/ShowingService";
import { reportError } from "../utils/errors";
import useLookup from "./useLookup";
import useNow from "./useNow";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import { useUpcomingShowings } from "./useShowings";
import useSubscription from "./useSubscription";

/** After these errors the stored copy must not be shown either. */
const REVOKING_REASONS = [
  "showing_closed",
  "slot_after_closing",
  "not_allowed",
];

const ENDED_SESSION_STATUSES = ["signedOut", "suspended", "deleted"];

/** The query result for a released showing's instructions: the server's answer, or else the copy in secure storage. */
export function useAccessInstructions({ id: showingId, accessRevision }) {
  const { secureStore } = useAdapters();
  const lookup = useLookup("showings.access", { showingId }, accessRevision);
  const [storedAccess, setStoredAccess] = useState(null);
  const isRevoked = REVOKING_REASONS.includes(lookup.error?.reason);
  const fetchedAccess = lookup.data;

  useEffect(() => {
    readStoredAccess(secureStore, showingId)
      .then(setStoredAccess)
      .catch((error) => reportError(error, "readStoredAccess"));
  }, [secureStore, showingId]);

  useEffect(() => {
    if (isRevoked) {
      removeStoredAccess(secureStore, (id) => id === showingId).catch((error) =>
        reportError(error, "removeStoredAccess"),
      );
    } else if (fetchedAccess) {
      storeAccess(secureStore, showingId, fetchedAccess).catch((error) =>
        reportError(error, "storeAccess"),
      );
    }
  }, [secureStore, showingId, fetchedAccess, isRevoked]);

  const access = fetchedAccess ?? storedAccess;
  if (isRevoked || !access) return lookup;
  return { ...lookup, status: "ready", data: access };
}

/** Removes stored instructions once their showing ends, moves away or is canceled, or the buyer's session or approval ends. */
export function useStoredAccessCleanup() {
  const { secureStore } = useAdapters();
  const { status, profile } = useSession();
  const now = useNow();
  const upcomingShowings = useUpcomingShowings().data;
  const hasLostAccess = profile
    ? !isApprovedBuyer(profile)
    : ENDED_SESSION_STATUSES.includes(status);
  const showings = hasLostAccess ? [] : upcomingShowings;
  // Joined, so that the effect runs when the ids change and not at each tick.
  const releasedIds = showings
    ?.filter((showing) => isAccessReleased(showing, now))
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (releasedIds === undefined) return;
    removeStoredAccess(
      secureStore,
      (showingId) => !releasedIds.split(",").includes(showingId),
    ).catch((error) => reportError(error, "removeStoredAccess"));
  }, [secureStore, releasedIds, status]);
}

/** For reviewers. False until the server has answered, and for a `showing` that is no longer held. */
export function useLacksAccessInstructions(showing, now) {
  const review = useSubscription(
    isHeld(showing, now) ? buildReviewQuery(showing.dealId) : null,
  ).data;
  return review?.accessInstructions === "";
}

export const useAccessReads = (dealId) =>
  usePaged(buildAccessReadsQuery(dealId));

export const useSaveAccessInstructions = () =>
  useServerAction("showings.setAccess");
