const PROBE_INTERVAL_MS = 500;

/**
 * navigator.onLine is false on a computer with no network, although the
 * emulators on loopback still answer. In that case a request to `origin` decides.
 */
export function createConnectivityWatcher(origin) {
  const probeOrigin = () =>
    fetch(`${origin}/ping`).then(
      () => true,
      () => false,
    );

  return function watchConnectivity(listener) {
    let hadNetwork;
    async function reportStatus() {
      const hasNetwork = navigator.onLine || (await probeOrigin());
      if (hasNetwork === hadNetwork) return;
      hadNetwork = hasNetwork;
      listener(hasNetwork);
    }
    const timer = setInterval(reportStatus, PROBE_INTERVAL_MS);
    reportStatus();
    return () => clearInterval(timer);
  };
}
