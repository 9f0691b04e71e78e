import { buildPersonSearchTerms } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import { updateProfile } from "../services/AccountService";
import { setKindsEnabled } from "../services/InboxService";
import { announce, announceFailure } from "../utils/announce";
import useServerAction from "./useServerAction";
import useTask from "./useTask";

export function useUpdateContact() {
  const { backend } = useAdapters();
  const { uid } = useSession();
  return useTask(
    (contact) =>
      updateProfile(backend, uid, {
        ...contact,
        searchTerms: buildPersonSearchTerms(contact),
      }),
    "updateContact",
  );
}

/** A task that turns the notification `kinds` on or off for a channel. It announces a failure itself. */
export function useSetNotificationsEnabled(channel, kinds) {
  const { backend } = useAdapters();
  const { isOnline } = useConnectivity();
  const { uid } = useSession();
  return useTask(async (isEnabled) => {
    if (!isOnline) {
      announce("You’re offline. Changing this needs a connection.");
      return;
    }
    await setKindsEnabled(backend, uid, { channel, kinds, isEnabled }).catch(
      (error) => announceFailure(error, "setKindsEnabled"),
    );
  });
}

export const useRegister = () => useServerAction("accounts.register");

export const useDeleteAccount = () => useServerAction("accounts.deleteAccount");
