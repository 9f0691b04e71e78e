import { useSession } from "../context/SessionContext";
import { dealSource } from "../services/DealService";
import { reportViewSource } from "../services/FeedService";
import useLive from "./useLive";

/** A live deal as a buyer reads it. Losing access to it drops every stored copy of it. */
export const useListing = (dealId) =>
  useLive(dealSource(dealId), { copy: `deal/${dealId}/` });

/** The buyer's last opening of this deal's report. */
export const useReportView = (dealId) =>
  useLive(reportViewSource(dealId, useSession().uid), {
    copy: `deal/${dealId}/view`,
  });
