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
      markRead: (id) => markRead(backend, id).catch(handleMarkError),
      markAllRead: () => markAllRead(backend).catch(handleMarkError),
    }),
    [backend],
  );
}
