import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { EMPTY_CONVERSATION } from "@gablemark/domain";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import {
  buildAwaitedConversationsQuery,
  buildConversationQuery,
  buildMessagesQuery,
  buildMessagesWithFilesQuery,
  buildUnreadConversationsQuery,
} from "../services/ConversationService";
import { reportError } from "../utils/errors";
import { getDealCacheKey } from "./useDeal";
import useServerAction, { useActionSender } from "./useServerAction";
import useSubscription from "./useSubscription";

/** A deal's Conversation with the user's own `unreadCount`. It is empty while loading. */
export function useConversation(dealId) {
  const { role } = useSession().profile;
  const { data } = useSubscription(buildConversationQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "conversation"),
  });
  const conversation = data ?? EMPTY_CONVERSATION;
  return { ...conversation, unreadCount: conversation.unreadCounts[role] };
}

/** Newest first. */
export const useMessages = (dealId) =>
  useSubscription(buildMessagesQuery(dealId), {
    cacheKey: getDealCacheKey(dealId, "messages"),
  });

/** The messages that have files, oldest first. Empty while loading, and without a `dealId`. */
export function useMessagesWithFiles(dealId) {
  const { data = [] } = useSubscription(
    dealId ? buildMessagesWithFilesQuery(dealId) : null,
  );
  return [...data].sort((left, right) => left.number - right.number);
}

/** For a wholesaler's rows. Firestore serves every row's identical query from one listener. */
export function useOwnUnreadMessageCount(dealId) {
  const { uid } = useSession();
  const { data } = useSubscription(buildUnreadConversationsQuery(uid));
  return data?.find(({ id }) => id === dealId)?.unreadCounts.wholesaler ?? 0;
}

/** The ids of the wholesaler's deals on which a reviewer waits for their answer. Empty while loading. */
export function useDealIdsAwaitingAnswer() {
  const { uid } = useSession();
  const { data = [] } = useSubscription(buildAwaitedConversationsQuery(uid));
  return data.map(({ id }) => id);
}

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Marks the first `shownCount` messages as read while the user is looking at them. */
export function useMarkMessagesRead({ dealId, unreadCount, shownCount }) {
  const sendAction = useActionSender("deals.markMessagesRead");
  const { isOnline } = useConnectivity();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "background",
  );
  const shouldMark =
    unreadCount > 0 &&
    shownCount > 0 &&
    isOnline &&
    isFocused &&
    !isInBackground;

  const markRead = useEffectEvent((messageCount) =>
    sendAction({ dealId, messageCount }).catch((error) =>
      reportError(error, "markMessagesRead"),
    ),
  );
  useEffect(() => {
    if (shouldMark) markRead(shownCount);
  }, [shouldMark, shownCount]);
}

export const useDismissQuestion = () =>
  useServerAction("deals.dismissQuestion");
