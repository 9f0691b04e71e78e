import { useId } from "react";
import { useSession } from "../context/SessionContext";
import { buildInboxQuery } from "../services/InboxService";
import useLookup from "./useLookup";
import useSubscription from "./useSubscription";

/** A listed deal's counts of report views and bookings, and its pending offers. Each component that shows them asks afresh. */
export function useDealActivity(deal) {
  const { uid } = useSession();
  const isBackInReview = deal.status === "submitted" && deal.reportVersion > 0;
  const hasActivity = deal.status === "live" || isBackInReview;
  // A wholesaler can't listen to offers, but is notified of each change to one.
  const inbox = useSubscription(
    hasActivity ? { ...buildInboxQuery(uid), limit: 1 } : null,
  );
  const queryResult = useLookup(
    "deals.activity",
    inbox.status === "loading" ? null : { dealId: deal.id },
    [useId(), inbox.data?.[0]?.id],
  );
  return hasActivity ? queryResult : { ...queryResult, data: undefined };
}
