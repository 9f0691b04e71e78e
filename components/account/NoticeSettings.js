import { StyleSheet } from "react-native";
import { NOTIFICATION_KINDS, wantsNotice } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useSession } from "../../context/SessionContext";
import { useSaveMutedKinds } from "../../hooks/useProfile";
import theme from "../../styles/theme";
import { announce } from "../../utils/announce";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import { toggled } from "../common/PillGroup";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import Toggle from "../common/Toggle";

function NoticeSettings() {
  const { pushSender } = useAdapters();
  const { profile } = useSession();
  const saveMutedKinds = useSaveMutedKinds();
  const { isOnline } = useConnectivity();
  const channels = Object.entries({
    ...(pushSender && { push: "Push" }),
    email: "Email",
  });
  const kinds = Object.entries(NOTIFICATION_KINDS).filter(([, { roles }]) =>
    roles.includes(profile.role),
  );

  function handleToggle(channel, kind) {
    if (!isOnline)
      return announce(
        "You’re offline. Settings change once you’re back online.",
      );
    const muted = toggled(profile.notificationSettings.muted[channel], kind);
    return saveMutedKinds(channel, muted);
  }

  return (
    <Section
      title="Notifications"
      action={
        <Row gap="md" aria-hidden style={styles.columnNames}>
          {channels.map(([channel, name]) => (
            <AppText
              key={channel}
              variant="caption"
              align="center"
              style={styles.columnName}
            >
              {name}
            </AppText>
          ))}
        </Row>
      }
    >
      <RowGroup>
        {kinds.map(([kind, { setting }]) => (
          <ListRow
            key={kind}
            title={setting}
            control={
              <Row gap="md">
                {channels.map(([channel, name]) => (
                  <Toggle
                    key={channel}
                    label={`${setting}: ${name}`}
                    value={wantsNotice(profile, channel, kind)}
                    onChange={() => handleToggle(channel, kind)}
                  />
                ))}
              </Row>
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        Everything reaches your inbox, whatever you turn off here.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  columnNames: { paddingRight: theme.space.lg },
  columnName: { minWidth: theme.size.target },
});

export default NoticeSettings;
