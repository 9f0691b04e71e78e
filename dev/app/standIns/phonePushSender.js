import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createRelayLine } from "./pushRelay";

const TOKEN_KEY = "dev.pushToken";
const CHANNEL_ID = "updates";

const showPush = ({ title, ...push }) =>
  Notifications.scheduleNotificationAsync({
    content: { title, data: push },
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
  const line = createRelayLine(origin, showPush);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () =>
      (await Notifications.getPermissionsAsync()).status,
    async register() {
      if (!(await askPermission())) return null;
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      line.open(token);
      return token;
    },
    async unregister() {
      line.close();
      await AsyncStorage.removeItem(TOKEN_KEY);
      await Notifications.dismissAllNotificationsAsync();
    },
    onOpen(listener) {
      function handleResponse({ notification }) {
        // Otherwise the next listener would receive it again.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      // A push that launched the app was tapped before any listener existed.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    close: line.close,
  };
}
