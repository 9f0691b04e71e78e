import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useInbox } from "../../context/InboxContext";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";

function InboxButton() {
  const navigation = useNavigation();
  const { unread } = useInbox();
  return (
    <IconButton
      icon="notifications-outline"
      color="card"
      label={unread ? `Inbox, ${unread} unread` : "Inbox"}
      onPress={() => navigation.navigate("Inbox")}
    >
      {Boolean(unread) && (
        <View style={styles.badge}>
          <AppText variant="tag" allowFontScaling={false}>
            {unread}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: theme.space.xs,
    right: theme.space.hair,
    minWidth: theme.size.badge,
    height: theme.size.badge,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.attention,
  },
});

export default InboxButton;
