import { useEffect } from "react";
import { NOTIFICATION_KINDS } from "@gablemark/domain";
import EmptyState from "../../components/common/EmptyState";
import PillButton from "../../components/common/PillButton";
import Screen from "../../components/layout/Screen";
import { useSession } from "../../context/SessionContext";
import { useMarkRead } from "../../hooks/useNotifications";
import { getDestination, toTab } from "../../utils/destinations";

function canOpenLink(link, role, navigation) {
  if (!NOTIFICATION_KINDS[link?.kind]?.roles?.includes(role)) return false;
  const [routeName] = getDestination(link, role);
  return navigation.getState().routeNames.includes(routeName);
}

/** Where a mail's button lands. It forwards to the screen that the notification opens. */
function MailLinkScreen({ navigation, route: { params: link } }) {
  const { role, email } = useSession().profile;
  const { markRead } = useMarkRead();
  const canOpen = canOpenLink(link, role, navigation);

  useEffect(() => {
    if (!canOpen) return;
    if (link.notificationId) markRead(link.notificationId);
    const [routeName, params] = getDestination(link, role);
    if (routeName === "Home") navigation.popTo(routeName, params);
    else navigation.replace(routeName, params);
  }, [canOpen, link, role, markRead, navigation]);

  if (canOpen) return null;
  return (
    <Screen lead title="Open link">
      <EmptyState
        icon="mail-open-outline"
        tone="caution"
        title="This account can’t open that link"
        text={`You’re signed in as ${email}. If the email went to another address, sign in with that one and tap its button again.`}
      >
        <PillButton
          label="Go to Profile"
          onPress={() => navigation.navigate(...toTab("Profile"))}
        />
      </EmptyState>
    </Screen>
  );
}

export default MailLinkScreen;
