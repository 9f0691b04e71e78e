import { useEffect, useEffectEvent } from "react";
import { FormProvider, useController, useWatch } from "react-hook-form";
import {
  findLatestSubmission,
  getZonedDay,
  SHOWING_HOURS,
  SLOT_MINUTES,
  TIMES_FORM_SCHEMAS,
} from "@gablemark/domain";
import Notice from "../../components/common/Notice";
import { toggled } from "../../components/common/PillGroup";
import { Row } from "../../components/common/Stack";
import FieldFrame from "../../components/fields/FieldFrame";
import TimeField from "../../components/fields/TimeField";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import DaysField from "../../components/showings/DaysField";
import Grid from "../../components/showings/Grid";
import InvalidTimesNotice from "../../components/showings/InvalidTimesNotice";
import PlaceCard from "../../components/showings/PlaceCard";
import TimePill from "../../components/showings/TimePill";
import { useAddTimes, useBookableWindows } from "../../hooks/useAvailability";
import useDealHistory from "../../hooks/useDealHistory";
import useFormTask from "../../hooks/useFormTask";
import usePropertyToday from "../../hooks/usePropertyToday";
import useSchemaForm from "../../hooks/useSchemaForm";
import { announce } from "../../utils/announce";
import { displayMinuteOfDay, displayZoneOnDay } from "../../utils/times";

const FIXED_SLOT_STARTS = Array.from(
  { length: (SHOWING_HOURS.to - SHOWING_HOURS.from) / SLOT_MINUTES },
  (_, index) => SHOWING_HOURS.from + index * SLOT_MINUTES,
);

/** "EST", or "EST, then EDT" when the clocks change within `days`. */
function describeZones(days, timeZone) {
  const zones = [...days].sort().map((day) => displayZoneOnDay(day, timeZone));
  return [...new Set(zones)].join(", then ");
}

function FixedSlotsField() {
  const { field, fieldState } = useController({ name: "starts" });
  const label = "Fixed 30-minute slots, on each day";
  return (
    <FieldFrame
      label={label}
      hint="Buyers can book a slot until 48 hours before it."
      error={fieldState.error?.message}
    >
      <Grid columnCount={3} role="group" aria-label={label}>
        {FIXED_SLOT_STARTS.map((start) => (
          <TimePill
            key={start}
            role="checkbox"
            label={displayMinuteOfDay(start)}
            selected={field.value.includes(start)}
            onPress={() => field.onChange(toggled(field.value, start))}
          />
        ))}
      </Grid>
    </FieldFrame>
  );
}

function AddTimes({ deal, events, onDone }) {
  const form = useSchemaForm(TIMES_FORM_SCHEMAS[deal.occupancy], {
    days: [],
    starts: [],
    from: 9 * 60,
    to: 17 * 60,
  });
  const addition = useFormTask(form, useAddTimes());
  const [days, starts, from, to] = useWatch({
    control: form.control,
    name: ["days", "starts", "from", "to"],
  });
  const today = usePropertyToday(deal);
  const openDays = (useBookableWindows(deal.id).data ?? []).map(({ start }) =>
    getZonedDay(deal.timeZone, start),
  );
  const { accessNote } = findLatestSubmission(events).content;
  const isOccupied = deal.occupancy === "occupied";
  // Repeated in the footer, because the invalid field may be scrolled out of view.
  const [firstFieldError] = Object.values(form.formState.errors);
  const invalidDays = addition.error?.details?.invalidDays;
  const validDays = days.filter((day) => !invalidDays?.includes(day));

  const clearError = useEffectEvent(addition.clearError);
  const valuesKey = JSON.stringify([days, starts, from, to]);
  useEffect(() => {
    clearError();
  }, [valuesKey]);

  async function handleAdd(times) {
    const { status } = await addition.run({ dealId: deal.id, ...times });
    if (status !== "succeeded") return;
    announce("Those times are open.");
    onDone();
  }

  return (
    <Screen
      lead
      title="Add times"
      subtitle={deal.address}
      hasUnsavedChanges={addition.hasUnsavedChanges}
      notice={
        invalidDays && (
          <InvalidTimesNotice
            error={addition.error}
            timeZone={deal.timeZone}
            onRemoveDays={
              validDays.length > 0
                ? () => form.setValue("days", validDays)
                : null
            }
          />
        )
      }
      footer={
        <SendFooter
          task={invalidDays ? { ...addition, error: null } : addition}
          caption={firstFieldError?.message}
          label="Open these times"
          onPress={form.handleSubmit(handleAdd)}
        />
      }
    >
      <PlaceCard
        coverKey={deal.photoKeys[0]}
        title={isOccupied ? "Publish fixed slots" : "Set showing hours"}
        detail={`Use the property’s time (${describeZones(days.length > 0 ? days : [today], deal.timeZone)}).`}
      >
        {Boolean(accessNote) && (
          <Notice
            icon="key-outline"
            title="The wholesaler’s access note"
            text={accessNote}
          />
        )}
      </PlaceCard>
      <FormProvider {...form}>
        <DaysField deal={deal} today={today} openDays={openDays} />
        {isOccupied ? (
          <FixedSlotsField />
        ) : (
          <Row gap="md" align="flex-start">
            <TimeField
              name="from"
              label="From"
              minuteInterval={SLOT_MINUTES}
              grow
            />
            <TimeField
              name="to"
              label="Until"
              minuteInterval={SLOT_MINUTES}
              grow
            />
          </Row>
        )}
      </FormProvider>
    </Screen>
  );
}

function AddTimesScreen({ navigation, route }) {
  const { dealId } = route.params;

  function handleDone() {
    if (navigation.isFocused()) navigation.popTo("DealCalendar", { dealId });
  }

  return (
    <LoadedScreen queryResult={useDealHistory(dealId)} title="Add times">
      {({ deal, events }) => (
        <AddTimes deal={deal} events={events} onDone={handleDone} />
      )}
    </LoadedScreen>
  );
}

export default AddTimesScreen;
