import { useSession } from "../context/SessionContext";
import {
  buildApplicationsQuery,
  buildQualificationQuery,
} from "../services/AccountService";
import useDraftAction from "./useDraftAction";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubscription from "./useSubscription";

export const useOwnQualification = () =>
  useSubscription(buildQualificationQuery(useSession().uid), {
    cacheKey: "qualification",
  });

export const useSendApplication = () =>
  useDraftAction("accounts.apply", useSession().uid);

/** For reviewers. */
export const useBuyerQualification = (buyerId) =>
  useSubscription(buildQualificationQuery(buyerId));

export const useApplications = (status) =>
  usePaged(buildApplicationsQuery(status));

export const useDecideBuyer = () => useServerAction("accounts.decideBuyer");

export const useWithdrawApproval = () =>
  useServerAction("accounts.withdrawApproval");
