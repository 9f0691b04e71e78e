import pTimeout from "p-timeout";
import { isConnectionError, reportError } from "../utils/errors";

// Each ping that is answered is a billed read, so an app that nobody touches pings less.
const PING_INTERVAL_MS = 4000;
const IDLE_PING_INTERVAL_MS = 60_000;
const IDLE_AFTER_MS = 60_000;
const OFFLINE_PING_INTERVAL_MS = 1000;
const PING_TIMEOUT_MS = 7000;

async function isServerReachable(backend) {
  try {
    await pTimeout(backend.ping(), { milliseconds: PING_TIMEOUT_MS });
    return true;
  } catch (error) {
    if (isConnectionError(error)) return false;
    // Any other error is still a response.
    reportError(error, "pingServer");
    return true;
  }
}

/**
 * Calls `onChange(isOnline)` for each change from the initial true. Online means that the
 * device has a network and the server answers. Calls `onHeartbeat` after each answered ping.
 * Returns { recordActivity, stop }.
 *
 * It also restarts Firestore's streams. The SDK's React Native build is not told of
 * network changes, and would back off for up to 90 seconds.
 */
export function monitorConnection(
  { backend, watchConnectivity, watchForeground },
  { onChange, onHeartbeat },
) {
  let isOnline = true;
  let isForeground = true;
  // Null until the first report.
  let hasNetwork = null;
  let pingTimer;
  let latestPing = null;
  let lastActivityAt = Date.now();

  const isIdle = () => Date.now() - lastActivityAt > IDLE_AFTER_MS;

  function getPingInterval() {
    if (!isOnline) return OFFLINE_PING_INTERVAL_MS;
    return isIdle() ? IDLE_PING_INTERVAL_MS : PING_INTERVAL_MS;
  }

  function setOnline(value) {
    if (value === isOnline) return;
    isOnline = value;
    if (isOnline) backend.reconnect();
    else backend.disconnect();
    onChange(isOnline);
  }

  async function pingServer() {
    const ping = isServerReachable(backend);
    latestPing = ping;
    const isReachable = await ping;
    if (ping !== latestPing) return;
    setOnline(isReachable);
    if (isReachable) onHeartbeat();
    pingTimer = setTimeout(pingServer, getPingInterval());
  }

  function stopPinging() {
    clearTimeout(pingTimer);
    latestPing = null;
  }

  function restartConnection() {
    stopPinging();
    if (hasNetwork === false || !isForeground) return;
    if (isOnline) backend.reconnect();
    pingServer();
  }

  function handleNetworkChange(value) {
    const isInitialNetwork = hasNetwork === null && value;
    hasNetwork = value;
    if (!hasNetwork) setOnline(false);
    if (!isInitialNetwork) restartConnection();
  }

  function handleForegroundChange(value) {
    isForeground = value;
    lastActivityAt = Date.now();
    restartConnection();
  }

  pingServer();
  const unsubscribeNetwork = watchConnectivity(handleNetworkChange);
  const unsubscribeForeground = watchForeground(handleForegroundChange);

  return {
    recordActivity() {
      const wasIdle = isIdle();
      lastActivityAt = Date.now();
      if (!wasIdle || !isOnline) return;
      stopPinging();
      pingServer();
    },
    stop() {
      stopPinging();
      unsubscribeNetwork();
      unsubscribeForeground();
      // The next monitor starts online.
      if (!isOnline) backend.reconnect();
    },
  };
}
