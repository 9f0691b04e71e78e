import { isHeld } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import PillButton from "../../components/common/PillButton";
import ListScreen from "../../components/layout/ListScreen";
import ShowingRow from "../../components/showings/ShowingRow";
import useCalendarEvent from "../../hooks/useCalendarEvent";
import useNow from "../../hooks/useNow";
import { useOwnShowings, useUpcomingShowings } from "../../hooks/useShowings";
import { toTab } from "../../utils/destinations";
import { displayRelativeDate, displayZonedRange } from "../../utils/times";

function OwnShowingRow({ showing, now, onPress }) {
  const { outdatedStart } = useCalendarEvent(showing, now);
  return (
    <ShowingRow
      showing={showing}
      now={now}
      date={displayRelativeDate(showing.start, now)}
      remark={outdatedStart && "Update your calendar"}
      onPress={onPress}
    />
  );
}

function MyShowingsScreen({ navigation }) {
  const now = useNow();
  const latest = useOwnShowings();
  const past = (latest.data ?? []).filter((showing) => !isHeld(showing, now));
  // Until its own listener answers, `latest` supplies the upcoming showings too.
  const booked =
    useUpcomingShowings().data ?? [...(latest.data ?? [])].reverse();
  const upcoming = booked.filter(
    (showing) =>
      isHeld(showing, now) && !past.some(({ id }) => id === showing.id),
  );
  const [next] = upcoming;
  const handleOpen = ({ id }) =>
    navigation.navigate("Showing", { showingId: id });
  const findDeals = (
    <PillButton
      label="Find deals"
      onPress={() => navigation.navigate(...toTab("Feed"))}
    />
  );

  return (
    <ListScreen
      home
      title="My Showings"
      queryResult={latest}
      sections={[
        { title: "Upcoming", rows: upcoming },
        { title: "Past and canceled", rows: past },
      ]}
      renderRow={(showing) => (
        <OwnShowingRow
          showing={showing}
          now={now}
          onPress={() => handleOpen(showing)}
        />
      )}
      empty={
        latest.data?.length === 0 && (
          <EmptyState
            icon="calendar-outline"
            title="No showings yet"
            text="Read a deal’s Damage Report, then pick a time to see it."
          >
            {findDeals}
          </EmptyState>
        )
      }
    >
      {next && (
        <Card>
          <AppText variant="section" color="muted">
            Next showing
          </AppText>
          <Intro
            title={displayRelativeDate(next.start, now)}
            text={`${displayZonedRange(next, next.timeZone)}\n${next.address}, ${next.city}`}
          />
          <PillButton
            label="Access and directions"
            icon="key-outline"
            onPress={() => handleOpen(next)}
          />
        </Card>
      )}
      {!next && past.length > 0 && (
        <Card>
          <Intro title="Nothing coming up" />
          {findDeals}
        </Card>
      )}
    </ListScreen>
  );
}

export default MyShowingsScreen;
