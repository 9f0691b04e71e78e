import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import InboxRow from "../../components/inbox/InboxRow";
import ListScreen from "../../components/layout/ListScreen";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useInbox } from "../../context/InboxContext";
import { useSession } from "../../context/SessionContext";
import { useMarkRead, useNotifications } from "../../hooks/useNotifications";
import useNow from "../../hooks/useNow";
import { getAudience, getDestination } from "../../utils/destinations";
import { sectionsBy } from "../../utils/sections";

const WHAT_ARRIVES = {
  wholesaler: "Decisions on your deals will arrive here.",
  buyer: "New matches and news of your showings will arrive here.",
  reviewer:
    "Deals that have waited too long, and new bookings, will arrive here.",
};

function ageOf(sentAt, now) {
  const days = differenceInCalendarDays(now, sentAt);
  if (days < 2) return days < 1 ? "Today" : "Yesterday";
  return days < 7 ? "Last 7 days" : "Earlier";
}

function describeUnread(unread, isCurrent) {
  if (unread) return `${unread} unread`;
  return isCurrent ? "All caught up" : null;
}

function InboxScreen({ navigation }) {
  const { markRead, markAllRead } = useMarkRead();
  const { profile } = useSession();
  const { unread, confirmed } = useInbox();
  const { isOnline } = useConnectivity();
  const now = useNow();
  const inbox = useNotifications();

  function handleOpen(notification) {
    if (!notification.read) markRead(notification.id);
    navigation.navigate(...getDestination(notification, getAudience(profile)));
  }

  return (
    <ListScreen
      title="Inbox"
      subtitle={describeUnread(unread, confirmed && isOnline)}
      action={
        Boolean(unread) && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            color="card"
            disabled={!isOnline}
            onPress={markAllRead}
          />
        )
      }
      lead={false}
      queryResult={inbox}
      sections={sectionsBy(inbox.data, ({ sentAt }) => ageOf(sentAt, now))}
      renderRow={(notification) => (
        <InboxRow
          notification={notification}
          now={now}
          onPress={() => handleOpen(notification)}
        />
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="Nothing yet"
          text={WHAT_ARRIVES[profile.role]}
        />
      }
    />
  );
}

export default InboxScreen;
