import { useNavigation } from "@react-navigation/native";
import { toTab } from "../../utils/destinations";
import EmptyState from "../common/EmptyState";
import PillButton from "../common/PillButton";
import LoadedScreen from "../layout/LoadedScreen";

/** A buyer's screen about one deal, which may leave the market while it is open. */
function ListingScreen(props) {
  const navigation = useNavigation();
  return (
    <LoadedScreen
      gone={
        <EmptyState
          icon="home-outline"
          tone="neutral"
          title="No longer available"
          text="This deal has left the market. Any showing you had booked for it is canceled."
        >
          <PillButton
            label="See other deals"
            onPress={() => navigation.navigate(...toTab("Feed"))}
          />
        </EmptyState>
      }
      {...props}
    />
  );
}

export default ListingScreen;
