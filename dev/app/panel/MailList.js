import { format } from "date-fns/format";
import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import theme from "../../../styles/theme";
import { signInCodeIn } from "../../standInClient";
import list from "./listStyles";

const { color, space, type } = theme;

const POLL_MS = 1500;

function MailRow({ mail }) {
  const [isOpen, setOpen] = useState(false);
  const code = signInCodeIn(mail);
  const text = mail.text.trim();
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={({ pressed }) => [
        list.row,
        styles.row,
        pressed && list.highlighted,
      ]}
    >
      <Text numberOfLines={1} style={styles.envelope}>
        {format(mail.sentAt, "p")} · to {mail.to}
      </Text>
      <Text style={list.title}>{mail.subject}</Text>
      {code && (
        <Text selectable style={styles.code}>
          {code}
        </Text>
      )}
      {isOpen && (
        <Text selectable style={list.caption}>
          {text}
        </Text>
      )}
      {!isOpen && !code && (
        <Text numberOfLines={2} style={list.caption}>
          {text.replace(/\s+/g, " ")}
        </Text>
      )}
    </Pressable>
  );
}

function MailList({ session }) {
  const [{ mail, hasFailed }, setMailbox] = useState({ mail: [] });

  useEffect(() => {
    const refresh = () =>
      session.latestMail().then(
        (latest) => setMailbox({ mail: latest }),
        () => setMailbox({ mail: [], hasFailed: true }),
      );
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [session]);

  return (
    <View style={list.card}>
      {mail.map((message) => (
        <MailRow key={message.id} mail={message} />
      ))}
      {mail.length === 0 && (
        <Text style={[list.row, hasFailed ? list.problem : list.caption]}>
          {hasFailed
            ? "The mailbox isn’t answering. Is npm run dev still running?"
            : "No mail yet. Sign-in codes and notices land here, whatever address they go to."}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.hair },
  envelope: { ...type.caption, color: color.muted },
  code: { ...type.headline, color: color.action, letterSpacing: space.xs },
});

export default MailList;
