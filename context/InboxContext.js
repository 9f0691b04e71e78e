import { useEffect, useMemo, useState } from "react";
import { buildUnreadQuery, MAX_UNREAD_COUNT } from "../services/InboxService";
import { reportError } from "../utils/errors";
import { useAdapters } from "./AdaptersContext";
import createRequiredContext from "./createRequiredContext";
import { useSession } from "./SessionContext";

const [InboxContext, useInbox] = createRequiredContext("Inbox");

/** `unread` is the count to show on the bell, and `confirmed` is true while it is the server's current one. */
function InboxProvider({ children }) {
  const { backend } = useAdapters();
  const { uid } = useSession();
  const [count, setCount] = useState(0);
  const [confirmed, setConfirmed] = useState(false);

  useEffect(
    () =>
      backend.watch(
        { ...buildUnreadQuery(uid), limit: MAX_UNREAD_COUNT + 1 },
        (snapshot) => {
          setCount(snapshot.data.length);
          setConfirmed(snapshot.confirmed);
        },
        (error) => reportError(error, "watchUnread"),
      ),
    [backend, uid],
  );

  const value = useMemo(
    () => ({
      unread: count > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : count,
      confirmed,
    }),
    [count, confirmed],
  );
  return <InboxContext value={value}>{children}</InboxContext>;
}

export { InboxProvider, useInbox };
