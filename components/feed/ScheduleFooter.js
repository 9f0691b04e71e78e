import { useNavigation } from "@react-navigation/native";
import { useConnectivity } from "../../context/ConnectivityContext";
import { getActionErrorMessage } from "../../utils/errors";
import PillButton from "../common/PillButton";
import Footer from "../layout/Footer";

function ScheduleFooter({ dealId, hasRead }) {
  const navigation = useNavigation();
  const { isOnline } = useConnectivity();
  const disabledReason = isOnline
    ? !hasRead && getActionErrorMessage("report_unread")
    : "You’re offline. Scheduling needs a connection.";

  function handleSchedule() {
    // The report may have been opened from this deal's Schedule screen, possibly to reschedule.
    const previousRoute = navigation.getState().routes.at(-2);
    if (
      previousRoute?.name === "Schedule" &&
      previousRoute.params.dealId === dealId
    )
      navigation.goBack();
    else navigation.navigate("Schedule", { dealId });
  }

  return (
    <Footer caption={disabledReason}>
      <PillButton
        label="Schedule showing"
        grow
        disabled={Boolean(disabledReason)}
        onPress={handleSchedule}
      />
    </Footer>
  );
}

export default ScheduleFooter;
