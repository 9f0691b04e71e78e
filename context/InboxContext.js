import { useEffect, useMemo, useState } from "react";
import { MOST_UNREAD_COUNTED, unreadSource } from "../services/InboxService";
import { useAdapters } from "./AdaptersContext";
import { useConnectivity } from "./ConnectivityContext";
import createRequiredContext from "./createRequiredContext";
import { useSession } from "./SessionContext";

const [InboxContext, useInbox] = createRequiredContext("Inbox");

// Push is a convenience: if any step of it fails, everything still reaches the inbox.
const carryOn = () => {};

function InboxProvider({ children }) {
  const { backend, pushSender } = useAdapters();
  const { uid } = useSession();
  const { isOnline } = useConnectivity();
  const [unread, setUnread] = useState(0);
  const [pushToken, setPushToken] = useState(null);

  useEffect(
    () =>
      backend.watch(
        { ...unreadSource(uid), limit: MOST_UNREAD_COUNTED + 1 },
        ({ data }) => setUnread(data.length),
        carryOn,
      ),
    [backend, uid],
  );

  useEffect(() => {
    pushSender?.register().then(setPushToken, carryOn);
  }, [pushSender]);

  useEffect(() => {
    if (pushToken && isOnline)
      backend.call("accounts.attachPushToken", { pushToken }).catch(carryOn);
  }, [backend, pushToken, isOnline]);

  const value = useMemo(
    () => ({
      pushToken,
      unread: unread > MOST_UNREAD_COUNTED ? `${MOST_UNREAD_COUNTED}+` : unread,
    }),
    [unread, pushToken],
  );
  return <InboxContext value={value}>{children}</InboxContext>;
}

export { InboxProvider, useInbox };
