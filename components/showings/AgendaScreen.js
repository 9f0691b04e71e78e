import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { useAgenda } from "../../hooks/useShowings";
import { optionsOf } from "../../utils/deals";
import { sectionsBy } from "../../utils/sections";
import { displayRelativeDate } from "../../utils/times";
import CapsuleSwitch from "../common/CapsuleSwitch";
import EmptyState from "../common/EmptyState";
import ListScreen from "../layout/ListScreen";
import BookingSheet from "./BookingSheet";
import ShowingRow from "./ShowingRow";

const LISTS = {
  booked: {
    label: "Booked",
    empty: {
      title: "No showings booked",
      text: "Bookings appear here the moment buyers make them.",
    },
  },
  closed: {
    label: "History",
    empty: {
      title: "No history yet",
      text: "Completed, missed and canceled showings are kept here.",
    },
  },
};

function Booking({ showing, now, onPress }) {
  const needsOutcome = showing.status === "booked" && showing.start <= now;
  return (
    <ShowingRow
      showing={showing}
      now={now}
      who={usePerson(showing.buyerId)?.name}
      remark={needsOutcome && "Mark completed or no-show"}
      onPress={onPress}
    />
  );
}

/** Bookings by day, for one deal or for all of them, under the screen's own `children`. */
function AgendaScreen({ dealId, children, ...screen }) {
  const navigation = useNavigation();
  const now = useNow();
  const [list, setList] = useState("booked");
  const [openedId, setOpenedId] = useState(null);
  const showings = useAgenda(list, dealId);
  const opened = showings.data?.find(({ id }) => id === openedId);

  function handleOpenDeal() {
    setOpenedId(null);
    navigation.navigate("DealCalendar", { dealId: opened.dealId });
  }

  return (
    <ListScreen
      {...screen}
      queryResult={showings}
      sections={sectionsBy(showings.data, ({ start }) =>
        displayRelativeDate(start, now),
      )}
      renderRow={(showing) => (
        <Booking
          showing={showing}
          now={now}
          onPress={() => setOpenedId(showing.id)}
        />
      )}
      empty={<EmptyState icon="calendar-outline" {...LISTS[list].empty} />}
    >
      {children}
      <CapsuleSwitch
        label="Showings"
        options={optionsOf(LISTS)}
        value={list}
        onChange={setList}
      />
      {opened && (
        <BookingSheet
          showing={opened}
          now={now}
          onOpenDeal={!dealId && handleOpenDeal}
          onClose={() => setOpenedId(null)}
        />
      )}
    </ListScreen>
  );
}

export default AgendaScreen;
