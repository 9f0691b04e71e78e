import { useEffect, useMemo, useState } from "react";
import { useAdapters } from "./AdaptersContext";
import createRequiredContext from "./createRequiredContext";

const [ConnectivityContext, useConnectivity] =
  createRequiredContext("Connectivity");

function ConnectivityProvider({ children }) {
  const { watchConnectivity } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => watchConnectivity(setIsOnline), [watchConnectivity]);
  const value = useMemo(() => ({ isOnline }), [isOnline]);
  return <ConnectivityContext value={value}>{children}</ConnectivityContext>;
}

export { ConnectivityProvider, useConnectivity };
