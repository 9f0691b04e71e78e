import pRetry from "p-retry";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  measureClockOffset,
  restoreClockOffset,
} from "../services/ClockService";
import { monitorConnection } from "../services/ConnectionMonitor";
import { watchForeground } from "../services/ConnectivityService";
import { isConnectionError, reportError } from "../utils/errors";
import { useAdapters } from "./AdaptersContext";
import createRequiredContext from "./createRequiredContext";

const [ConnectivityContext, useConnectivity] =
  createRequiredContext("Connectivity");

const CLOCK_RETRY_OPTIONS = {
  retries: 3,
  shouldRetry: ({ error }) => isConnectionError(error),
};

/** Measures on each return to the foreground too, since the user may have set the device's clock. */
function useClockSync(isOnline) {
  const { backend } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreClockOffset()
      .catch((error) => reportError(error, "restoreClock"))
      .then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (!isOnline || !isRestored) return undefined;
    const syncClock = () =>
      pRetry(() => measureClockOffset(backend), CLOCK_RETRY_OPTIONS).catch(
        (error) => reportError(error, "syncClock"),
      );
    syncClock();
    return watchForeground((isForeground) => {
      if (isForeground) syncClock();
    });
  }, [backend, isOnline, isRestored]);
}

/**
 * Provides `isOnline` and:
 * recordActivity()           reports use of the app that is not a touch
 * onNextHeartbeat(callback)  calls back once, and returns the cancel function
 */
function ConnectivityProvider({ children }) {
  const { backend, watchConnectivity } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  const [heartbeatCallbacks] = useState(() => new Set());
  const monitor = useRef(null);

  useEffect(() => {
    function handleHeartbeat() {
      const callbacks = [...heartbeatCallbacks];
      heartbeatCallbacks.clear();
      callbacks.forEach((callback) => callback());
    }
    monitor.current = monitorConnection(
      { backend, watchConnectivity, watchForeground },
      { onChange: setIsOnline, onHeartbeat: handleHeartbeat },
    );
    return monitor.current.stop;
  }, [backend, watchConnectivity, heartbeatCallbacks]);
  useClockSync(isOnline);

  const recordActivity = useCallback(
    () => monitor.current?.recordActivity(),
    [],
  );

  const value = useMemo(
    () => ({
      isOnline,
      recordActivity,
      onNextHeartbeat(callback) {
        heartbeatCallbacks.add(callback);
        return () => heartbeatCallbacks.delete(callback);
      },
    }),
    [isOnline, recordActivity, heartbeatCallbacks],
  );

  /** Observes every touch without becoming its responder. */
  function handleTouch() {
    recordActivity();
    return false;
  }

  return (
    <ConnectivityContext value={value}>
      <View style={styles.root} onStartShouldSetResponderCapture={handleTouch}>
        {children}
      </View>
    </ConnectivityContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

export { ConnectivityProvider, useConnectivity };
