import { SWRConfig } from "swr";
import { InboxProvider } from "../context/InboxContext";
import { useSession } from "../context/SessionContext";
import { DraftStoresProvider } from "../context/DraftStoresContext";
import useEraseDeletedAccounts from "../hooks/useEraseDeletedAccounts";
import usePendingLink from "../hooks/usePendingLink";
import useRequiredUpdate from "../hooks/useRequiredUpdate";
import LaunchScreen from "../screens/entry/LaunchScreen";
import ShutOutScreen from "../screens/entry/ShutOutScreen";
import UpdateRequiredScreen from "../screens/entry/UpdateRequiredScreen";
import { getAudience } from "../utils/destinations";
import AudienceNavigator from "./AudienceNavigator";

// A cache of its own for each sign-in, so nothing one user looked up reaches the next.
const LOOKUPS = {
  provider: () => new Map(),
  revalidateOnFocus: false,
  shouldRetryOnError: false,
};

/** The gate: the session decides which screens exist at all. */
function RootNavigator() {
  const { status, uid, profile } = useSession();
  const requiredUpdate = useRequiredUpdate();
  const { pendingUrl, clearPendingUrl } = usePendingLink(status === "ready");
  useEraseDeletedAccounts();
  // Unmounts DraftStoresProvider, so an outdated app neither syncs nor removes a draft.
  if (requiredUpdate) return <UpdateRequiredScreen {...requiredUpdate} />;
  if (status === "signedOut" || status === "joining")
    return <AudienceNavigator key={status} audience={status} />;
  if (status === "suspended" || status === "unreachable")
    return <ShutOutScreen />;
  if (status !== "ready") return <LaunchScreen />;

  const audience = getAudience(profile);
  return (
    <SWRConfig key={uid} value={LOOKUPS}>
      <DraftStoresProvider>
        <InboxProvider>
          <AudienceNavigator
            key={audience}
            audience={audience}
            initialUrl={pendingUrl}
            onReady={clearPendingUrl}
          />
        </InboxProvider>
      </DraftStoresProvider>
    </SWRConfig>
  );
}

export default RootNavigator;
