import Loaded from "../common/Loaded";
import Screen from "./Screen";

/** Shows a plain screen with the loading, failed or gone state until `children` can draw the real one. */
function LoadedScreen({ queryResult, gone, children, ...header }) {
  if (queryResult.status === "ready" && queryResult.data !== null)
    return children(queryResult.data);
  return (
    <Screen lead {...header}>
      <Loaded queryResult={queryResult} gone={gone} />
    </Screen>
  );
}

export default LoadedScreen;
