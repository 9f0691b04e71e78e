import EmptyState from "../../components/common/EmptyState";
import BrandScreen from "../../components/layout/BrandScreen";

function MissingSettingsScreen({ names }) {
  return (
    <BrandScreen>
      <EmptyState
        icon="construct-outline"
        tone="caution"
        title="This build is missing settings"
        text={`Set these and build again:\n${names.join("\n")}`}
      />
    </BrandScreen>
  );
}

export default MissingSettingsScreen;
