import { useIsFocused } from "@react-navigation/native";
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
  // Nobody is notified of their own change, to the deal or on another screen.
  const isFocused = useIsFocused();
  const queryResult = useLookup(
    "deals.activity",
    isFocused && inbox.status !== "loading" ? { dealId: deal.id } : null,
    [useId(), inbox.data?.[0]?.id, deal.version],
  );
  const isCurrent = hasActivity && queryResult.status !== "failed";
  return isCurrent ? queryResult : { ...queryResult, data: undefined };
}
