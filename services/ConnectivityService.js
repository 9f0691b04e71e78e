import NetInfo from "@react-native-community/netinfo";

// NetInfo would otherwise probe a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOnline)` on every change. Returns the unsubscribe function. */
export const watchConnectivity = (listener) =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
