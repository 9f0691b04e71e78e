import { buildComplaintsQuery } from "../services/DealService";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

export const useComplaints = (dealId) =>
  useSubscription(buildComplaintsQuery(dealId));

export const useFileComplaint = () => useServerAction("deals.fileComplaint");
