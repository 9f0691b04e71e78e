import {
  Linking,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import theme from "../../../styles/theme";
import AccountList from "./AccountList";
import MailList from "./MailList";

const { color, space, size, type } = theme;

function DevPanel({ session, onSignedIn }) {
  return (
    <View role="complementary" aria-label="Demo panel" style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          Try Gablemark
        </Text>
        <Text style={styles.subtitle}>
          Tap a name to sign in. Each tab keeps its own account.
        </Text>
      </View>
      <Text style={[styles.label, styles.firstLabel]}>Demo accounts</Text>
      <ScrollView style={styles.accounts} contentContainerStyle={styles.list}>
        <AccountList session={session} onSignedIn={onSignedIn} />
      </ScrollView>
      <View style={styles.mailHeading}>
        <Text style={styles.label}>Latest mail</Text>
        <Pressable
          role="link"
          onPress={() => Linking.openURL(session.mailboxUrl)}
          style={styles.link}
        >
          <Text style={styles.linkText}>Open mailbox</Text>
        </Pressable>
      </View>
      <ScrollView style={styles.mail} contentContainerStyle={styles.list}>
        <MailList session={session} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingBottom: space.md, backgroundColor: color.page },
  header: { gap: space.hair, padding: space.lg, backgroundColor: color.ink },
  title: { ...type.figure, color: color.card },
  subtitle: { ...type.caption, color: color.onInk },
  label: {
    ...type.tag,
    paddingHorizontal: space.lg,
    color: color.muted,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  firstLabel: { paddingTop: space.lg, paddingBottom: space.xs },
  accounts: { flexGrow: 0 },
  mail: { flex: 1, minHeight: size.textArea },
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  mailHeading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  link: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.lg,
  },
  linkText: { ...type.tag, color: color.action },
});

export default DevPanel;
