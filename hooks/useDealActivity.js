import { useId } from "react";
import useLookup from "./useLookup";

/** A live deal's counts of report views and bookings, asked afresh by each component that shows them. */
export function useDealActivity(deal) {
  return useLookup(
    "deals.activity",
    deal.status === "live" ? { dealId: deal.id } : null,
    useId(),
  );
}
