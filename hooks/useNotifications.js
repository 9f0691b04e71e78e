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

export function useMarkRead() {
  const { backend } = useAdapters();
  const { uid } = useSession();
  const handleError = (error) => announceFailure(error, "markRead");
  return {
    markRead: (id) => markRead(backend, id).catch(handleError),
    markAllRead: () => markAllRead(backend, uid).catch(handleError),
  };
}
