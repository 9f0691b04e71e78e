import Loaded from "../common/Loaded";
import Screen from "./Screen";

/** Shows a plain screen with the loading, failed or gone state until `children` can draw the real one. */
function LoadedScreen({ live, gone, children, ...header }) {
  if (live.status === "ready" && live.data !== null) return children(live.data);
  return (
    <Screen lead {...header}>
      <Loaded live={live} gone={gone} />
    </Screen>
  );
}

export default LoadedScreen;
