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

function ShutOutScreen() {
  const { status, retry, leaveDevice } = useSession();
  return (
    <BrandScreen>
      <EmptyState tone="caution" {...EXPLANATIONS[status]}>
        {status === "unreachable" && (
          <PillButton label="Try again" onPress={retry} />
        )}
        <PillButton label="Sign out" kind="outline" onPress={leaveDevice} />
      </EmptyState>
      <LegalLinks />
    </BrandScreen>
  );
}

export default ShutOutScreen;
