import { ActivityIndicator, StyleSheet, View } from "react-native";
import { NOTIFICATION_KINDS, wantsNotice } from "@gablemark/domain";
import { usePush } from "../../context/PushContext";
import { useSession } from "../../context/SessionContext";
import { useSetNotificationsEnabled } from "../../hooks/useProfile";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import Toggle from "../common/Toggle";
import PushPermissionNotice from "./PushPermissionNotice";

const CHANNEL_NAMES = { push: "Push", email: "Email" };

/** Returns [setting, kinds] entries. Kinds with the same `setting` share one row. */
function groupKindsBySetting(role) {
  const kindsBySetting = {};
  for (const [kind, { setting, roles }] of Object.entries(NOTIFICATION_KINDS)) {
    if (!roles.includes(role)) continue;
    kindsBySetting[setting] ??= [];
    kindsBySetting[setting].push(kind);
  }
  return Object.entries(kindsBySetting);
}

/** Moves only once the server has saved the change. */
function ChannelToggle({ setting, channel, kinds }) {
  const { profile } = useSession();
  const setEnabled = useSetNotificationsEnabled(channel, kinds);
  return (
    <View>
      <View style={setEnabled.busy && styles.saving}>
        <Toggle
          label={`${setting}: ${CHANNEL_NAMES[channel]}`}
          value={kinds.every((kind) => wantsNotice(profile, channel, kind))}
          onChange={setEnabled.run}
        />
      </View>
      {setEnabled.busy && (
        <ActivityIndicator
          aria-label="Saving"
          color={theme.color.ink}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function NoticeSettings() {
  const { profile } = useSession();
  const { permission } = usePush();
  const channels = permission === "granted" ? ["push", "email"] : ["email"];

  return (
    <Section
      title="Notifications"
      action={
        <Row gap="md" aria-hidden style={styles.columnNames}>
          {channels.map((channel) => (
            <AppText
              key={channel}
              variant="caption"
              align="center"
              style={styles.columnName}
            >
              {CHANNEL_NAMES[channel]}
            </AppText>
          ))}
        </Row>
      }
    >
      <RowGroup>
        {groupKindsBySetting(profile.role).map(([setting, kinds]) => (
          <ListRow
            key={setting}
            title={setting}
            control={
              <Row gap="md">
                {channels.map((channel) => (
                  <ChannelToggle
                    key={channel}
                    setting={setting}
                    channel={channel}
                    kinds={kinds}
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
      <PushPermissionNotice />
    </Section>
  );
}

const styles = StyleSheet.create({
  columnNames: { paddingRight: theme.space.lg },
  columnName: { minWidth: theme.size.target },
  saving: { opacity: theme.opacity.disabled },
});

export default NoticeSettings;
