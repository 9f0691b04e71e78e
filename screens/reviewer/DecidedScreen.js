import EmptyState from "../../components/common/EmptyState";
import PillButton from "../../components/common/PillButton";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import UpNextSection from "../../components/review/UpNextSection";
import { useReview } from "../../hooks/useReview";
import useReviewNext from "../../hooks/useReviewNext";
import useNow from "../../hooks/useNow";
import { toTab } from "../../utils/destinations";

function DecidedScreen({ navigation, route }) {
  const { dealId } = route.params;
  const now = useNow();
  const handleOpenDeal = (nextDealId) =>
    navigation.replace("ReviewDeal", { dealId: nextDealId });
  const next = useReviewNext(handleOpenDeal);
  const accepted = route.params.decision === "accept";

  return (
    <LoadedScreen queryResult={useReview(dealId)} title="Decision sent">
      {({ address, timesEndAt }) => (
        <Screen
          lead
          title="Decision sent"
          subtitle={address}
          footer={
            <SendFooter task={next} label="Review next" onPress={next.run}>
              <PillButton
                label="Queue"
                spokenLabel="Back to the queue"
                kind="onInk"
                onPress={() => navigation.navigate(...toTab("Queue"))}
              />
            </SendFooter>
          }
        >
          {accepted ? (
            <EmptyState
              icon="checkmark-circle"
              title={`${address} is live`}
              text={`The wholesaler and every buyer with a matching search are being told. ${timesEndAt > now ? "Showing times are open." : "Nobody can book until it has showing times."}`}
            >
              <PillButton
                label={
                  timesEndAt > now ? "Open its calendar" : "Set showing times"
                }
                icon="calendar-outline"
                kind="outline"
                onPress={() => navigation.navigate("DealCalendar", { dealId })}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="paper-plane"
              title="Advice sent"
              text="It’s in the wholesaler’s inbox. If they resubmit, your figures and report go to whoever reviews the next round."
            />
          )}
          <UpNextSection now={now} onOpen={handleOpenDeal} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

export default DecidedScreen;
