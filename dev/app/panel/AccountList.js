import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  Text,
  View,
} from "react-native";
import theme from "../../../styles/theme";
import { DEMO_ACCOUNTS } from "../../demoAccounts";
import list from "./listStyles";

const { color, space, radius, size, type } = theme;

const ACCOUNTS = DEMO_ACCOUNTS.filter(({ featured }) => featured);

const ROLES = {
  wholesaler: { label: "Wholesaler", icon: "home", tint: color.caution },
  reviewer: { label: "Reviewer", icon: "clipboard", tint: color.action },
  buyer: { label: "Buyer", icon: "key", tint: color.info },
};

function AccountRow({ account, isCurrent, isBusy, ...pressable }) {
  const { label, icon, tint } = ROLES[account.role];
  return (
    <Pressable
      {...pressable}
      role="button"
      aria-label={`Sign in as ${account.name}, ${account.role}`}
      aria-current={isCurrent}
      style={({ hovered, pressed }) => [
        list.row,
        list.line,
        styles.row,
        (isCurrent || hovered || pressed) && list.highlighted,
      ]}
    >
      <View style={[styles.avatar, { backgroundColor: tint }]}>
        {isBusy ? (
          <ActivityIndicator color={color.card} />
        ) : (
          <Ionicons
            name={isCurrent ? "checkmark-sharp" : icon}
            size={size.iconSmall}
            color={color.card}
          />
        )}
      </View>
      <View style={styles.words}>
        <View style={list.line}>
          <Text numberOfLines={1} style={list.title}>
            {account.name}
          </Text>
          <Text style={[type.tag, { color: tint }]}>{label}</Text>
        </View>
        <Text style={list.caption}>{account.hint}</Text>
      </View>
    </Pressable>
  );
}

function AccountList({ session, onSignedIn }) {
  const [currentEmail, setCurrentEmail] = useState(null);
  const [busyEmail, setBusyEmail] = useState(null);
  const [problem, setProblem] = useState(null);

  useEffect(() => session.watchEmail(setCurrentEmail), [session]);

  async function handleSignIn({ email, name }) {
    setBusyEmail(email);
    setProblem(null);
    try {
      await session.signInAs(email);
      onSignedIn?.();
    } catch (error) {
      setProblem(`Couldn’t sign in as ${name}: ${error.message}`);
    }
    setBusyEmail(null);
  }

  return (
    <View style={list.card}>
      {problem && (
        <Text role="alert" style={[list.row, list.problem]}>
          {problem}
        </Text>
      )}
      {ACCOUNTS.map((account) => (
        <AccountRow
          key={account.email}
          account={account}
          isCurrent={account.email === currentEmail}
          isBusy={account.email === busyEmail}
          disabled={busyEmail !== null}
          onPress={() => handleSignIn(account)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  avatar: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
});

export default AccountList;
