import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { updateProfile } from "../services/AccountService";
import { announceFailure } from "../utils/announce";
import useServerAction from "./useServerAction";
import useTask from "./useTask";

export function useUpdateContact() {
  const { backend } = useAdapters();
  const { uid } = useSession();
  return useTask(
    (contact) => updateProfile(backend, uid, contact),
    "updateContact",
  );
}

/** Returns a function that saves the notification kinds muted on a channel. */
export function useSaveMutedKinds() {
  const { backend } = useAdapters();
  const { uid } = useSession();
  return (channel, kinds) =>
    updateProfile(backend, uid, {
      [`notificationSettings.muted.${channel}`]: kinds,
    }).catch((error) => announceFailure(error, "saveMutedKinds"));
}

export const useRegister = () => useServerAction("accounts.register");

export const useDeleteAccount = () => useServerAction("accounts.deleteAccount");
