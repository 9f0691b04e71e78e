import EmptyState from "../common/EmptyState";
import LoadedScreen from "../layout/LoadedScreen";
import OtherDealsButton from "./OtherDealsButton";

/** A buyer's screen about one deal, which may leave the market while it is open. */
function ListingScreen(props) {
  return (
    <LoadedScreen
      gone={
        <EmptyState
          icon="home-outline"
          tone="neutral"
          title="No longer available"
          text="This deal has left the market. Any showing you had booked for it is canceled."
        >
          <OtherDealsButton />
        </EmptyState>
      }
      {...props}
    />
  );
}

export default ListingScreen;
