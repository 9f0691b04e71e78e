import { NOTIFICATION_KINDS } from "@gablemark/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createRelayLine } from "./pushRelay";

const TOKEN_KEY = "dev.pushToken";
const CHANNEL_ID = "updates";

const show = (push) =>
  Notifications.scheduleNotificationAsync({
    content: { title: NOTIFICATION_KINDS[push.kind].title, data: push },
    trigger: { channelId: CHANNEL_ID },
  });

async function askPermission() {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Updates",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Shows what the relay sends as local notifications, while the app runs. */
export function createPhonePushSender({ origin }) {
  const line = createRelayLine(origin, show);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      if (!(await askPermission())) return null;
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      line.open(token);
      return token;
    },
    onOpen(listener) {
      const subscription =
        Notifications.addNotificationResponseReceivedListener(
          ({ notification }) => listener(notification.request.content.data),
        );
      return () => subscription.remove();
    },
    close: line.close,
  };
}
