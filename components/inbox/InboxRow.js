import { joinSentences } from "@gablemark/domain";
import { displayAgo, displayNotificationBody } from "../../utils/times";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ListRow from "../common/ListRow";
import { Row } from "../common/Stack";

const LOOKS = {
  deal_accepted: { icon: "checkmark-circle" },
  deal_rejected: { icon: "construct", iconColor: "danger" },
  report_corrected: { icon: "document-text", iconColor: "caution" },
  deal_reported: { icon: "flag", iconColor: "caution" },
  deal_status_changed: { icon: "document-text" },
  closing_reminder: { icon: "hourglass", iconColor: "caution" },
  offer_invited: { icon: "pricetag" },
  offer_received: { icon: "pricetag" },
  offer_updated: { icon: "pricetag" },
  new_match: { icon: "home" },
  new_message: { icon: "chatbubbles" },
  showing_booked: { icon: "calendar" },
  showing_moved: { icon: "calendar", iconColor: "caution" },
  access_changed: { icon: "key" },
  showing_cancelled: { icon: "close-circle", iconColor: "danger" },
  showing_reminder: { icon: "alarm" },
  qualification_decided: { icon: "shield-checkmark" },
  review_due: { icon: "time", iconColor: "caution" },
};

function InboxRow({ notification, now, onPress }) {
  const { kind, title, excerpt, sentAt, read } = notification;
  const body = displayNotificationBody(notification);
  return (
    <ListRow
      icon="notifications"
      {...LOOKS[kind]}
      strong
      title={title}
      titleColor={read ? "body" : "ink"}
      onPress={onPress}
    >
      <AppText numberOfLines={notification.showingChange ? undefined : 4}>
        {joinSentences(body, excerpt)}
      </AppText>
      <Row>
        {!read && <Chip label="New" tone="caution" />}
        <AppText variant="caption">{displayAgo(sentAt, now)}</AppText>
      </Row>
    </ListRow>
  );
}

export default InboxRow;
