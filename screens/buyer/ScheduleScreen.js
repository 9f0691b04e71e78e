import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import {
  canChangeShowing,
  formatDay,
  getSlotRange,
  isAfterClosing,
} from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import { Column } from "../../components/common/Stack";
import TextButton from "../../components/common/TextButton";
import ListingScreen from "../../components/feed/ListingScreen";
import PinnedNotice from "../../components/layout/PinnedNotice";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import PlaceCard from "../../components/showings/PlaceCard";
import SlotPicker from "../../components/showings/SlotPicker";
import { useBookableWindows, useTakenSlots } from "../../hooks/useAvailability";
import { useDeal } from "../../hooks/useDeal";
import useNow from "../../hooks/useNow";
import { useReportView } from "../../hooks/useReportView";
import { useShowing, useUpcomingShowings } from "../../hooks/useShowings";
import useSlotBooking from "../../hooks/useSlotBooking";
import { joinWithDots } from "../../utils/deals";
import { toTab } from "../../utils/destinations";
import { getActionErrorMessage } from "../../utils/errors";
import {
  allowMissingDocument,
  combineQueryResults,
} from "../../utils/queryResults";
import {
  displayDate,
  displayZonedMoment,
  displayZonedRange,
} from "../../utils/times";

const getTitle = (isRescheduling) =>
  isRescheduling ? "Reschedule showing" : "Schedule showing";

function SelectedTime({ slot, timeZone }) {
  const isBookable = Boolean(slot) && !slot.errorReason;
  return (
    <Column gap="none" grow>
      <AppText variant="title" color="card">
        {isBookable ? displayDate(slot.start) : "Choose a time"}
      </AppText>
      {isBookable && (
        <AppText variant="caption" color="onInk">
          {displayZonedRange(getSlotRange(slot.start), timeZone)}
        </AppText>
      )}
    </Column>
  );
}

function SlotErrorNotice({ slot: { errorReason, heldShowing }, dealId }) {
  if (heldShowing?.dealId === dealId)
    return <PinnedNotice tone="good" text="You have this time booked." />;
  return (
    <PinnedNotice
      tone="caution"
      text={
        heldShowing
          ? `You’re due at ${heldShowing.address} then. Choose another time.`
          : getActionErrorMessage(errorReason)
      }
    />
  );
}

/** What has become of the showing that the buyer set out to reschedule. */
function OriginalShowingNotice({ showing, now }) {
  if (canChangeShowing(showing, now))
    return (
      <Notice
        icon="calendar-outline"
        text={`You keep ${displayZonedMoment(showing.start, showing.timeZone)} until you confirm a new time.`}
      />
    );
  return (
    <Notice
      tone="caution"
      title={
        showing.status === "cancelled"
          ? "Your showing was canceled"
          : "Your showing has started, so it can’t move"
      }
      text={showing.cancelReason}
    >
      <AppText color="ink">Choose a time to book another.</AppText>
    </Notice>
  );
}

const NoSlots = ({ deal, now }) =>
  isAfterClosing(deal, now) ? (
    <EmptyState
      icon="calendar-outline"
      tone="caution"
      title="The closing date has passed"
      text="Showings can be booked again if the wholesaler extends their contract."
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="No showing times yet"
      text="We’re arranging access. Times for the next 14 days appear here as soon as they open."
    />
  );

function Schedule({ originalShowing, navigation, ...resources }) {
  const { deal } = resources;
  const now = useNow();
  const isFocused = useIsFocused();
  const movedShowing =
    originalShowing && canChangeShowing(originalShowing, now)
      ? originalShowing
      : null;
  const booking = useSlotBooking({ ...resources, movedShowing, now });
  const { slots, selectedSlot, confirmedId } = booking;
  const isOccupied = deal.occupancy === "occupied";

  useEffect(() => {
    if (confirmedId && isFocused)
      navigation.popTo("Showing", { showingId: confirmedId });
  }, [navigation, confirmedId, isFocused]);

  return (
    <Screen
      lead
      title={getTitle(movedShowing)}
      subtitle={deal.address}
      notice={
        selectedSlot?.errorReason && (
          <SlotErrorNotice slot={selectedSlot} dealId={deal.id} />
        )
      }
      footer={
        slots.length > 0 && (
          <SendFooter
            task={booking.task}
            label="Confirm"
            grow={false}
            disabled={!booking.canConfirm}
            onPress={booking.confirm}
          >
            <SelectedTime slot={selectedSlot} timeZone={deal.timeZone} />
          </SendFooter>
        )
      }
    >
      <PlaceCard
        coverKey={deal.photoKeys[0]}
        title={
          isOccupied ? "Occupied: set times only" : "Vacant: pick any time"
        }
        detail={joinWithDots(
          "30 minutes",
          deal.closingDate && `until ${formatDay(deal.closingDate)}`,
        )}
      >
        {originalShowing && (
          <OriginalShowingNotice showing={originalShowing} now={now} />
        )}
        {isOccupied && (
          <Notice
            tone="caution"
            icon="time-outline"
            text="People live here, so showings are at times they’ve agreed to. Give at least 48 hours’ notice."
          />
        )}
      </PlaceCard>
      {!booking.hasRead && (
        <Notice tone="caution" text={getActionErrorMessage("report_unread")}>
          <TextButton
            label="Open the latest report"
            color="caution"
            onPress={() => navigation.push("DamageReport", { dealId: deal.id })}
          />
        </Notice>
      )}
      {booking.isAtLimit && (
        <Notice
          tone="caution"
          text={`${getActionErrorMessage("showing_limit")} The limit keeps times free for other buyers.`}
        >
          <TextButton
            label="See my showings"
            color="caution"
            onPress={() => navigation.navigate(...toTab("MyShowings"))}
          />
        </Notice>
      )}
      {slots.length > 0 ? (
        <>
          <SlotPicker
            dealId={deal.id}
            slots={slots}
            selectedStart={selectedSlot?.start}
            onSelect={booking.selectStart}
          />
          <Notice
            icon="key-outline"
            text="You get the access instructions 24 hours before the start. You can cancel until it begins."
          />
        </>
      ) : (
        <NoSlots deal={deal} now={now} />
      )}
    </Screen>
  );
}

function ScheduleScreen({ navigation, route }) {
  const { dealId, showingId } = route.params;
  const originalShowing = useShowing(showingId);
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    reportView: allowMissingDocument(useReportView(dealId)),
    windows: useBookableWindows(dealId),
    takenSlots: useTakenSlots(dealId),
    upcomingShowings: useUpcomingShowings(),
    ...(showingId && { originalShowing }),
  });
  return (
    <ListingScreen queryResult={queryResult} title={getTitle(showingId)}>
      {(resources) => <Schedule {...resources} navigation={navigation} />}
    </ListingScreen>
  );
}

export default ScheduleScreen;
