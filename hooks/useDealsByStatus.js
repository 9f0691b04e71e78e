import { buildDealsByStatusQuery } from "../services/DealService";
import usePaged from "./usePaged";

export default function useDealsByStatus(status) {
  return usePaged(buildDealsByStatusQuery(status));
}
