import { useEffect, useMemo, useState } from "react";
import {
  MOST_UNREAD_COUNTED,
  buildUnreadQuery,
} from "../services/InboxService";
import { reportError } from "../utils/errors";
import { useAdapters } from "./AdaptersContext";
import { useConnectivity } from "./ConnectivityContext";
import createRequiredContext from "./createRequiredContext";
import { useSession } from "./SessionContext";

const [InboxContext, useInbox] = createRequiredContext("Inbox");

function InboxProvider({ children }) {
  const { backend, pushSender } = useAdapters();
  const { uid } = useSession();
  const { isOnline } = useConnectivity();
  const [unread, setUnread] = useState(0);
  const [pushToken, setPushToken] = useState(null);

  useEffect(
    () =>
      backend.watch(
        { ...buildUnreadQuery(uid), limit: MOST_UNREAD_COUNTED + 1 },
        ({ data }) => setUnread(data.length),
        (error) => reportError(error, "watchUnread"),
      ),
    [backend, uid],
  );

  useEffect(() => {
    pushSender
      ?.register()
      .then(setPushToken, (error) => reportError(error, "registerPush"));
  }, [pushSender]);

  useEffect(() => {
    if (pushToken && isOnline)
      backend
        .call("accounts.attachPushToken", { pushToken })
        .catch((error) => reportError(error, "attachPushToken"));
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
