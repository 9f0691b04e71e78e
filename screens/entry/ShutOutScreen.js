import { useState } from "react";
import LegalLinks from "../../components/account/LegalLinks";
import EmptyState from "../../components/common/EmptyState";
import PillButton from "../../components/common/PillButton";
import BrandScreen from "../../components/layout/BrandScreen";
import { useSession } from "../../context/SessionContext";

const EXPLANATIONS = {
  suspended: {
    icon: "lock-closed-outline",
    title: "This account is suspended",
    text: "Contact support to find out why and to have it reopened.",
  },
  unreachable: {
    icon: "cloud-offline-outline",
    title: "We can’t reach your account",
    text: "Check your connection and try again.",
  },
};

/** A card and not a ConfirmSheet, because a sheet needs a navigator and this screen has none. */
function SignOutConfirmation({ onConfirm, onCancel }) {
  return (
    <BrandScreen>
      <EmptyState
        icon="log-out-outline"
        tone="caution"
        title="Sign out?"
        text="Everything of yours is removed from this device. Any drafts and photos that haven’t reached your account are lost."
      >
        <PillButton label="Sign out" kind="danger" onPress={onConfirm} />
        <PillButton label="Not now" kind="outline" onPress={onCancel} />
      </EmptyState>
    </BrandScreen>
  );
}

function ShutOutScreen() {
  const { status, retry, eraseAndSignOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <SignOutConfirmation
        onConfirm={eraseAndSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <BrandScreen>
      <EmptyState tone="caution" {...EXPLANATIONS[status]}>
        {status === "unreachable" && (
          <PillButton label="Try again" onPress={retry} />
        )}
        <PillButton
          label="Sign out"
          kind="outline"
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      <LegalLinks />
    </BrandScreen>
  );
}

export default ShutOutScreen;
