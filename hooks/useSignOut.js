import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { detachPushToken } from "../services/PushTokenService";
import { settleAndReport } from "../utils/errors";
import useTask from "./useTask";

export default function useSignOut() {
  const { backend, pushSender } = useAdapters();
  const { eraseAndSignOut, storage } = useSession();
  return useTask(async () => {
    // Not awaited, since a push service may wait for a connection.
    settleAndReport([pushSender?.unregister()], "unregisterPush");
    await settleAndReport(
      [detachPushToken({ backend, storage })],
      "detachPushToken",
    );
    await eraseAndSignOut();
  }, "signOut");
}
