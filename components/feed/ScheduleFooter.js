import { useNavigation } from "@react-navigation/native";
import { isAfterClosing } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import useNow from "../../hooks/useNow";
import { getActionErrorMessage } from "../../utils/errors";
import PillButton from "../common/PillButton";
import Footer from "../layout/Footer";

function findDisabledReason({ deal, now, isOnline, hasRead }) {
  if (isAfterClosing(deal, now))
    return "The closing date has passed. Showings and offers reopen if it’s extended.";
  if (!isOnline) return "You’re offline. Scheduling needs a connection.";
  if (!hasRead) return getActionErrorMessage("report_unread");
  return null;
}

function ScheduleFooter({ deal, hasRead }) {
  const navigation = useNavigation();
  const { isOnline } = useConnectivity();
  const now = useNow();
  const disabledReason = findDisabledReason({ deal, now, isOnline, hasRead });

  function openScreen(name) {
    // The report may have been opened from that screen, which holds a reschedule or an unsent offer.
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === name && previousRoute.params.dealId === deal.id)
      navigation.goBack();
    else navigation.navigate(name, { dealId: deal.id });
  }

  // Only the buyer whose offer was chosen can read a deal that is not live.
  if (deal.status !== "live") {
    return (
      <Footer>
        <PillButton
          label="Contact your reviewer"
          grow
          onPress={() => openScreen("Offer")}
        />
      </Footer>
    );
  }

  return (
    <Footer caption={disabledReason}>
      <PillButton
        label="Offer"
        spokenLabel="Make an offer"
        kind="onInk"
        disabled={disabledReason !== null}
        onPress={() => openScreen("MakeOffer")}
      />
      <PillButton
        label="Schedule showing"
        grow
        disabled={disabledReason !== null}
        onPress={() => openScreen("Schedule")}
      />
    </Footer>
  );
}

export default ScheduleFooter;
