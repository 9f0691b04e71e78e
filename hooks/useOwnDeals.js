import {
  buildAddressKey,
  CLOSING_REMINDER_DAYS,
  plusDays,
} from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import {
  buildDealsToFixQuery,
  buildOwnClosingDealsQuery,
  buildOwnDealsAtAddressQuery,
  buildOwnDealsByStatusQuery,
  buildOwnDealsQuery,
} from "../services/DealService";
import useCounts from "./useCounts";
import usePaged from "./usePaged";
import useSubscription from "./useSubscription";
import useToday from "./useToday";

export const useOwnDeals = () =>
  usePaged(buildOwnDealsQuery(useSession().uid), { cacheKey: "my-deals" });

/** Reads nothing while `status` is null. */
export function useOwnDealsByStatus(status) {
  const { uid } = useSession();
  return usePaged(status && buildOwnDealsByStatusQuery(uid, status), {
    cacheKey: `own-deals/${status}`,
  });
}

function useOwnDealsAtAddress({ address, zip }) {
  const { uid } = useSession();
  const { data } = useSubscription(
    address && zip
      ? buildOwnDealsAtAddressQuery(uid, buildAddressKey({ address, zip }))
      : null,
  );
  return (data ?? []).filter((deal) => !deal.archived && !deal.fellThrough);
}

/** The wholesaler's open deal at the address in `content`, or undefined. */
export const useOwnDuplicate = (content) =>
  useOwnDealsAtAddress(content).find(({ status }) => status !== "sold");

/** The wholesaler's later submission of the same house, or undefined. */
export const useReplacementDeal = (deal) =>
  useOwnDealsAtAddress(deal).find(
    ({ submittedAt }) => submittedAt > deal.submittedAt,
  );

/** The live deal whose contract runs out first, if that is within the reminder's days. */
export function useFirstClosingDeal() {
  const { uid } = useSession();
  const lastDay = plusDays(useToday(), CLOSING_REMINDER_DAYS);
  const { data } = useSubscription(
    { ...buildOwnClosingDealsQuery(uid, lastDay), limit: 1 },
    { cacheKey: "closing-deal" },
  );
  return data?.[0];
}

export const useDealsToFix = () =>
  usePaged(buildDealsToFixQuery(useSession().uid), {
    cacheKey: "deals-to-fix",
  });

/** Counts again when `revision` changes. */
export function useOwnDealCounts(revision) {
  const { uid } = useSession();
  return useCounts(
    {
      toFix: buildDealsToFixQuery(uid),
      submitted: buildOwnDealsByStatusQuery(uid, "submitted"),
      live: buildOwnDealsByStatusQuery(uid, "live"),
      sold: buildOwnDealsByStatusQuery(uid, "sold"),
    },
    revision,
  );
}
