import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useInbox } from "../context/InboxContext";
import { useSession } from "../context/SessionContext";
import { reportError } from "../utils/errors";
import useTask from "./useTask";

export default function useSignOut() {
  const { backend } = useAdapters();
  const { isOnline } = useConnectivity();
  const { leaveDevice } = useSession();
  const { pushToken } = useInbox();
  return useTask(async () => {
    // Signing out can't depend on the server. A token left attached moves to the device's next user.
    if (isOnline)
      await backend
        .call("accounts.signOut", { pushToken })
        .catch((error) => reportError(error, "detachPushToken"));
    await leaveDevice();
  }, "signOut");
}
