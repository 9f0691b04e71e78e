import { useEffect, useState } from "react";
import {
  hasReadReport,
  isHeld,
  MAX_SHOWINGS_PER_DEAL,
  listOfferedSlots,
  overlaps,
  SLOT,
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
import { useAvailability } from "../../hooks/useAvailability";
import { useDeal } from "../../hooks/useDeal";
import useNow from "../../hooks/useNow";
import { useReportView } from "../../hooks/useReportView";
import { useBookShowing, useUpcomingShowings } from "../../hooks/useShowings";
import { toTab } from "../../utils/destinations";
import { getActionErrorMessage } from "../../utils/errors";
import {
  allowMissingDocument,
  combineQueryResults,
} from "../../utils/queryResults";
import {
  displayClock,
  displayDate,
  displayPropertyClock,
  displayRange,
  displayZone,
} from "../../utils/times";

const rangeFrom = (start) => ({ start, end: start + SLOT });

const getTitle = (showingId) =>
  showingId ? "Reschedule showing" : "Schedule showing";

function ChosenTime({ start, timeZone }) {
  const atProperty = start && displayPropertyClock(start, timeZone);
  return (
    <Column gap="none" grow>
      <AppText variant="title" color="card">
        {start ? displayDate(start) : "Choose a time"}
      </AppText>
      {Boolean(start) && (
        <AppText variant="caption" color="onInk">
          {displayRange(rangeFrom(start))}
        </AppText>
      )}
      {Boolean(atProperty) && (
        <AppText variant="caption" color="onInk">
          {atProperty}
        </AppText>
      )}
    </Column>
  );
}

function Schedule({
  deal,
  view,
  windows,
  taken,
  booked,
  showingId,
  navigation,
}) {
  const now = useNow();
  const booking = useBookShowing({ isRescheduling: Boolean(showingId) });
  const [start, setStart] = useState(null);
  const isOccupied = deal.occupancy === "occupied";
  const heldShowings = booked.filter((showing) => isHeld(showing, now));
  const dealShowings = heldShowings.filter(({ dealId }) => dealId === deal.id);
  const rescheduled = dealShowings.find(({ id }) => id === showingId);
  const atLimit = !showingId && dealShowings.length >= MAX_SHOWINGS_PER_DEAL;
  const hasRead = hasReadReport(view, deal);

  // While their own booking is on its way, the slot it takes isn't "taken".
  const takenStarts = taken
    .map((slot) => slot.start)
    .filter((each) => !(booking.busy && each === start));
  const slots = listOfferedSlots({
    occupancy: deal.occupancy,
    windows,
    takenStarts,
    now,
  });
  const tapped = slots.find((slot) => slot.start === start);
  const chosen = tapped?.errorReason ? null : tapped;
  const ownStarts = dealShowings
    .map((showing) => showing.start)
    .filter((ownStart) => takenStarts.includes(ownStart));
  const isOwnSlot = ownStarts.includes(start);

  // The listener reports the booking even when the reply to Confirm is lost.
  const [submission, setSubmission] = useState(null);
  const confirmedId =
    submission?.showingId ??
    dealShowings.find((showing) => showing.start === submission?.start)?.id;
  useEffect(() => {
    if (confirmedId) navigation.popTo("Showing", { showingId: confirmedId });
  }, [navigation, confirmedId]);

  function getWarning() {
    if (!tapped || booking.busy || booking.error) return null;
    if (isOwnSlot) return "You have this time booked.";
    if (tapped.errorReason) return getActionErrorMessage(tapped.errorReason);
    const clash = heldShowings.find((showing) =>
      overlaps(showing, rangeFrom(start)),
    );
    return (
      clash &&
      `You’re due at ${clash.address} at ${displayClock(clash.start)} too.`
    );
  }

  function handleChoose(tappedStart) {
    booking.clearError();
    setStart(tappedStart);
  }

  async function handleConfirm() {
    setSubmission({ start });
    const result = await booking.run({
      dealId: deal.id,
      windowId: chosen.windowId,
      start,
      ...(showingId && { showingId }),
    });
    if (result.status === "succeeded") setSubmission({ start, ...result.data });
  }

  return (
    <Screen
      lead
      title={getTitle(showingId)}
      subtitle={deal.address}
      notice={
        <PinnedNotice
          tone={isOwnSlot ? "good" : "caution"}
          text={getWarning()}
        />
      }
      footer={
        slots.length > 0 && (
          <SendFooter
            task={booking}
            label="Confirm"
            grow={false}
            disabled={!chosen || atLimit || !hasRead}
            onPress={handleConfirm}
          >
            <ChosenTime start={chosen?.start} timeZone={deal.timeZone} />
          </SendFooter>
        )
      }
    >
      <PlaceCard
        coverKey={deal.photoKeys[0]}
        title={
          isOccupied ? "Occupied: set times only" : "Vacant: pick any time"
        }
        detail={`30 minutes · times are ${displayZone(now)}`}
      >
        {rescheduled && (
          <Notice
            icon="calendar-outline"
            text={`You keep ${displayDate(rescheduled.start)} at ${displayClock(rescheduled.start)} until you confirm a new time.`}
          />
        )}
        {isOccupied && (
          <Notice
            tone="caution"
            icon="time-outline"
            text="People live here, so showings are at times they’ve agreed to. Give at least 48 hours’ notice."
          />
        )}
      </PlaceCard>
      {!hasRead && (
        <Notice tone="caution" text={getActionErrorMessage("report_unread")}>
          <TextButton
            label="Open the latest report"
            color="caution"
            onPress={() => navigation.push("DamageReport", { dealId: deal.id })}
          />
        </Notice>
      )}
      {atLimit && !booking.busy && (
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
            slots={slots}
            ownStarts={ownStarts}
            chosenStart={start}
            onChoose={handleChoose}
          />
          <Notice
            icon="key-outline"
            text="You’ll get the access instructions once you confirm. Cancel any time before the start."
          />
        </>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No showing times yet"
          text="We’re arranging access. Times for the next 14 days appear here as soon as they open."
        />
      )}
    </Screen>
  );
}

function ScheduleScreen({ navigation, route }) {
  const { dealId, showingId } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    view: allowMissingDocument(useReportView(dealId)),
    ...useAvailability(dealId),
    booked: useUpcomingShowings(),
  });
  return (
    <ListingScreen queryResult={queryResult} title={getTitle(showingId)}>
      {(loaded) => (
        <Schedule {...loaded} showingId={showingId} navigation={navigation} />
      )}
    </ListingScreen>
  );
}

export default ScheduleScreen;
