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

/** Calls `children` with the data of `queryResult`, and shows its status while there is none. */
function Loaded({ queryResult, gone = NOT_THERE, rows, children }) {
  const { isOnline } = useConnectivity();
  if (queryResult.status === "ready" && queryResult.data !== null)
    return children(queryResult.data);
  if (queryResult.status === "ready" || queryResult.status === "denied")
    return gone;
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
  if (queryResult.status === "loading") return <Skeleton rows={rows} />;
  return (
    <EmptyState
      icon="warning-outline"
      tone="caution"
      title="This didn’t load"
      text={queryResult.error.message}
    >
      <PillButton
        label="Try again"
        kind="outline"
        onPress={queryResult.retry}
      />
    </EmptyState>
  );
}

export default Loaded;
