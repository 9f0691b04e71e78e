import { useSession } from "../context/SessionContext";
import { dealSource } from "../services/DealService";
import { reportViewSource } from "../services/FeedService";
import useLive from "./useLive";

const getCopyName = (dealId) => `deal/${dealId}/`;

/** A live deal as a buyer reads it. Losing access to it drops every stored copy of it. */
export const useListing = (dealId) =>
  useLive(dealSource(dealId), { copy: getCopyName(dealId) });

/** Returns a function that stores a feed row for useListing, so that any stored card opens offline. */
export function useStoreListing() {
  const { storage } = useSession();
  return (deal) => storage.keepCopy(getCopyName(deal.id), deal);
}

/** The buyer's last opening of this deal's report. */
export const useReportView = (dealId) =>
  useLive(reportViewSource(dealId, useSession().uid), {
    copy: `deal/${dealId}/view`,
  });
