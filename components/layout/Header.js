import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSession } from "../../context/SessionContext";
import useNow from "../../hooks/useNow";
import theme from "../../styles/theme";
import { firstName } from "../../utils/people";
import { partOfDay } from "../../utils/times";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import IconButton from "../common/IconButton";
import { Column, Row } from "../common/Stack";
import InboxButton from "../inbox/InboxButton";

const Title = ({ children }) => (
  <AppText role="heading" variant="title" color="card" numberOfLines={2}>
    {children}
  </AppText>
);

const Subtitle = ({ children }) => (
  <AppText variant="caption" color="onInk" numberOfLines={1}>
    {children}
  </AppText>
);

function HomeBar({ title }) {
  const { name } = useSession().profile;
  return (
    <Row gap="md" style={[styles.bar, styles.home]}>
      <Avatar name={name} />
      <Column gap="none" grow>
        <Subtitle>{`Good ${partOfDay(useNow())}, ${firstName(name)}`}</Subtitle>
        <Title>{title}</Title>
      </Column>
      <InboxButton />
    </Row>
  );
}

function BackBar({ title, subtitle, action, onBack }) {
  return (
    <Row gap="xs" style={[styles.bar, !action && styles.withoutAction]}>
      <IconButton
        icon="arrow-back"
        label="Back"
        color="card"
        onPress={onBack}
      />
      <Column gap="none" grow>
        <Title>{title}</Title>
        {Boolean(subtitle) && <Subtitle>{subtitle}</Subtitle>}
      </Column>
      {action}
    </Row>
  );
}

/** The ink bar: a greeting and the bell on a `home` tab, a way back elsewhere. */
function Header({ home, ...bar }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {home ? <HomeBar {...bar} /> : <BackBar {...bar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: theme.color.ink },
  bar: {
    ...theme.column,
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.md,
  },
  withoutAction: { paddingRight: theme.space.lg },
  home: { paddingLeft: theme.space.lg, paddingRight: theme.space.sm },
});

export default Header;
