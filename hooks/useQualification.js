import { useSession } from "../context/SessionContext";
import {
  buildApplicationsQuery,
  buildQualificationQuery,
} from "../services/AccountService";
import usePaged from "./usePaged";
import useServerAction from "./useServerAction";
import useSubmitDraft from "./useSubmitDraft";
import useSubscription from "./useSubscription";

export const useOwnQualification = () =>
  useSubscription(buildQualificationQuery(useSession().uid), {
    cacheKey: "qualification",
  });

export const useSendApplication = () =>
  useSubmitDraft("accounts.apply", {
    draftId: useSession().uid,
    part: "application",
  });

/** For reviewers. */
export const useBuyerQualification = (buyerId) =>
  useSubscription(buildQualificationQuery(buyerId));

export const useApplications = (status) =>
  usePaged(buildApplicationsQuery(status));

export const useDecideBuyer = () => useServerAction("accounts.decideBuyer");

export const useWithdrawApproval = () =>
  useServerAction("accounts.withdrawApproval");
