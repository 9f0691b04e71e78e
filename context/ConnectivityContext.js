import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  measureClockOffset,
  restoreClockOffset,
} from "../services/ClockService";
import { monitorConnection } from "../services/ConnectionMonitor";
import { watchForeground } from "../services/ConnectivityService";
import { reportError } from "../utils/errors";
import { useAdapters } from "./AdaptersContext";
import createRequiredContext from "./createRequiredContext";

const [ConnectivityContext, useConnectivity] =
  createRequiredContext("Connectivity");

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
      measureClockOffset(backend).catch((error) =>
        reportError(error, "syncClock"),
      );
    syncClock();
    return watchForeground((isForeground) => {
      if (isForeground) syncClock();
    });
  }, [backend, isOnline, isRestored]);
}

function ConnectivityProvider({ children }) {
  const { backend, watchConnectivity } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  const monitor = useRef(null);

  useEffect(() => {
    monitor.current = monitorConnection(
      { backend, watchConnectivity, watchForeground },
      setIsOnline,
    );
    return monitor.current.stop;
  }, [backend, watchConnectivity]);
  useClockSync(isOnline);

  /** Observes every touch without becoming its responder. */
  function handleTouch() {
    monitor.current.recordActivity();
    return false;
  }

  const value = useMemo(() => ({ isOnline }), [isOnline]);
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
