import NetInfo, { useNetInfo } from "@react-native-community/netinfo";
import { useMemo } from "react";
import createRequiredContext from "./createRequiredContext";

// The library would otherwise probe a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

const [ConnectivityContext, useConnectivity] =
  createRequiredContext("Connectivity");

function ConnectivityProvider({ children }) {
  const isOnline = useNetInfo().isConnected !== false;
  const value = useMemo(() => ({ isOnline }), [isOnline]);
  return <ConnectivityContext value={value}>{children}</ConnectivityContext>;
}

export { ConnectivityProvider, useConnectivity };
