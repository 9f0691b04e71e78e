import { getClaimHolder, getKeepDeadline, isKept } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useSession } from "../../context/SessionContext";
import { useKeepDeal } from "../../hooks/useClaim";
import useNow from "../../hooks/useNow";
import { announce } from "../../utils/announce";
import { displayWait } from "../../utils/times";
import AppText from "../common/AppText";
import TextButton from "../common/TextButton";

/** Keeps a waiting deal for the reviewer, or releases it. */
function KeepButton({ review }) {
  const { uid } = useSession();
  const { isOnline } = useConnectivity();
  const now = useNow();
  const keep = useKeepDeal();
  const timeLeft = getKeepDeadline(review) - now;
  const holderId = getClaimHolder(review, now) ?? uid;
  const shouldKeep = !isKept(review, now);

  async function handlePress() {
    const { status } = await keep.run({
      dealId: review.id,
      isKept: shouldKeep,
    });
    if (status !== "succeeded") return;
    announce(
      shouldKeep
        ? `Yours for up to ${displayWait(timeLeft)}, or until you release it.`
        : "It goes back to the team when you leave.",
    );
  }

  if (holderId !== uid || timeLeft <= 0) return null;
  return (
    <>
      <TextButton
        label={shouldKeep ? "Keep this deal" : "Release this deal"}
        icon={shouldKeep ? "bookmark-outline" : "bookmark"}
        disabled={keep.busy || !isOnline}
        onPress={handlePress}
      />
      {keep.error && (
        <AppText role="alert" color="danger">
          {keep.error.message}
        </AppText>
      )}
    </>
  );
}

export default KeepButton;
