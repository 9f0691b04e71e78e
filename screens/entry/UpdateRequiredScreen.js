import LegalLinks from "../../components/account/LegalLinks";
import EmptyState from "../../components/common/EmptyState";
import PillButton from "../../components/common/PillButton";
import BrandScreen from "../../components/layout/BrandScreen";
import { openLink } from "../../utils/links";

function UpdateRequiredScreen({ storeUrl }) {
  return (
    <BrandScreen>
      <EmptyState
        icon="arrow-up-circle-outline"
        title="Update Gablemark"
        text="This version is no longer supported. Get the latest one from your app store. Your drafts stay on this device and will be there when you’re back."
      >
        {storeUrl && (
          <PillButton
            label="Get the update"
            onPress={() => openLink(storeUrl)}
          />
        )}
      </EmptyState>
      <LegalLinks />
    </BrandScreen>
  );
}

export default UpdateRequiredScreen;
