import { useEffect, useMemo, useState } from "react";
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
  useEffect(
    () =>
      monitorConnection(
        { backend, watchConnectivity, watchForeground },
        setIsOnline,
      ),
    [backend, watchConnectivity],
  );
  useClockSync(isOnline);
  const value = useMemo(() => ({ isOnline }), [isOnline]);
  return <ConnectivityContext value={value}>{children}</ConnectivityContext>;
}

export { ConnectivityProvider, useConnectivity };
