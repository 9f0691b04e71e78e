import { useNavigation } from "@react-navigation/native";
import { useConnectivity } from "../../context/ConnectivityContext";
import { refusalText } from "../../utils/failures";
import PillButton from "../common/PillButton";
import Footer from "../layout/Footer";

function ScheduleFooter({ dealId, hasRead }) {
  const navigation = useNavigation();
  const { isOnline } = useConnectivity();
  const obstacle = isOnline
    ? !hasRead && refusalText("report_unread")
    : "You’re offline. Scheduling needs a connection.";
  return (
    <Footer caption={obstacle}>
      <PillButton
        label="Schedule showing"
        grow
        disabled={Boolean(obstacle)}
        onPress={() =>
          navigation.navigate(
            "Schedule",
            { dealId },
            { pop: true, merge: true },
          )
        }
      />
    </Footer>
  );
}

export default ScheduleFooter;
