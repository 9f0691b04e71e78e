import { buildOwnDealsQuery } from "../services/DealService";
import useLookup from "./useLookup";
import usePaged from "./usePaged";

/** One page of the deals and wholesalers that match `text`. `after` is the previous page's `next`. */
export const useDealSearch = (text, after = null) =>
  useLookup("reviews.search", { text, after }, null, {
    keepPreviousData: false,
  });

export const useWholesalerDeals = (wholesalerId) =>
  usePaged(buildOwnDealsQuery(wholesalerId));
