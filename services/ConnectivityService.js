import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// NetInfo would otherwise probe a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls `listener(isForeground)` when the app enters or leaves the background, and returns
 * the unsubscribe function. iOS's "inactive" state, as under a system dialog, is neither.
 */
export function watchForeground(listener) {
  let isForeground = true;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== (isForeground ? "background" : "active")) return;
    isForeground = !isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

/** Calls `listener(hasNetwork)` at once and for each change of network. Returns the unsubscribe function. */
export function watchConnectivity(listener) {
  let previousNetwork;
  const unsubscribeNetInfo = NetInfo.addEventListener(
    ({ isConnected, type, details }) => {
      // NetInfo also reports each change of signal strength.
      const network = `${isConnected} ${type} ${details?.ipAddress}`;
      if (network === previousNetwork) return;
      previousNetwork = network;
      listener(isConnected !== false);
    },
  );
  // NetInfo misses changes while an iOS app is in the background.
  const unsubscribeForeground = watchForeground((isForeground) => {
    if (isForeground) NetInfo.refresh();
  });
  return () => {
    unsubscribeNetInfo();
    unsubscribeForeground();
  };
}
