import { useMemo } from "react";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import {
  buildInboxQuery,
  markAllRead,
  markRead,
} from "../services/InboxService";
import { announceFailure } from "../utils/announce";
import usePaged from "./usePaged";

export const useNotifications = () =>
  usePaged(buildInboxQuery(useSession().uid));

const handleMarkError = (error) => announceFailure(error, "markRead");

export function useMarkRead() {
  const { backend } = useAdapters();
  return useMemo(
    () => ({
      markRead: (id) =>
        markRead(backend, id).catch((error) => {
          // An old mail can name a notification that has expired, which the rules deny.
          if (error.code !== "permission-denied") handleMarkError(error);
        }),
      markAllRead: () => markAllRead(backend).catch(handleMarkError),
    }),
    [backend],
  );
}
