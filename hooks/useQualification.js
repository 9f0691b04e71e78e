import { useSession } from "../context/SessionContext";
import {
  buildApplicantsQuery,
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

export const useApplicants = () => usePaged(buildApplicantsQuery());

export const useDecideBuyer = () => useServerAction("accounts.decideBuyer");
