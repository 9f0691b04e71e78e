import { useConnectivity } from "../../context/ConnectivityContext";
import EmptyState from "./EmptyState";
import PillButton from "./PillButton";
import Skeleton from "./Skeleton";

const NOT_THERE = (
  <EmptyState
    icon="help-circle-outline"
    tone="neutral"
    title="We couldn’t find that"
    text="It may have been removed, or it belongs to another account."
  />
);

/** Calls `children` with a listener's data, and stands in for it while there is none. */
function Loaded({ live, gone = NOT_THERE, rows, children }) {
  const { isOnline } = useConnectivity();
  if (live.status === "ready" && live.data !== null) return children(live.data);
  if (live.status === "ready" || live.status === "denied") return gone;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="This needs a connection"
        text="It will load as soon as you’re back online."
      />
    );
  }
  if (live.status === "loading") return <Skeleton rows={rows} />;
  return (
    <EmptyState
      icon="warning-outline"
      tone="caution"
      title="This didn’t load"
      text="Check your connection and try again."
    >
      <PillButton label="Try again" kind="outline" onPress={live.retry} />
    </EmptyState>
  );
}

export default Loaded;
