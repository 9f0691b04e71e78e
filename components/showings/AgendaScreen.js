import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useLacksAccessInstructions } from "../../hooks/useAccessInstructions";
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
  unmarked: {
    label: "To mark",
    empty: {
      title: "Nothing left to mark",
      text: "Every earlier showing is completed or a no-show.",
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
  const lacksInstructions = useLacksAccessInstructions(showing, now);

  function getRemark() {
    if (lacksInstructions) return "No access instructions yet";
    if (showing.status === "booked" && showing.start <= now)
      return "Mark completed or no-show";
    if (showing.status === "cancelled" && showing.accessReadAt)
      return "Had read the access instructions";
    return null;
  }

  return (
    <ShowingRow
      showing={showing}
      now={now}
      buyerName={usePerson(showing.buyerId)?.name}
      remark={getRemark()}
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
  const { showings, hasUnmarked } = useAgenda(list, dealId);
  const listOptions = optionsOf(LISTS).filter(
    ({ value }) => value !== "unmarked" || hasUnmarked || list === value,
  );
  const opened = showings.data?.find(({ id }) => id === openedId);

  // A slow save can finish after another booking's sheet has been opened.
  const closeSheet = (showingId) =>
    setOpenedId((currentId) => (currentId === showingId ? null : currentId));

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
        options={listOptions}
        value={list}
        onChange={setList}
      />
      {opened && (
        <BookingSheet
          key={opened.id}
          showing={opened}
          now={now}
          onOpenDeal={!dealId && handleOpenDeal}
          onClose={() => closeSheet(opened.id)}
        />
      )}
    </ListScreen>
  );
}

export default AgendaScreen;
