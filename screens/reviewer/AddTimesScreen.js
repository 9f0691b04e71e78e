import { FormProvider, useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  BOOKING_DAYS,
  findLatestSubmission,
  formatCount,
  plusDays,
  SLOT_MINUTES,
  TIMES_FORM_SCHEMAS,
} from "@gablemark/domain";
import Notice from "../../components/common/Notice";
import { toggled } from "../../components/common/PillGroup";
import { Row } from "../../components/common/Stack";
import FieldFrame from "../../components/fields/FieldFrame";
import PickerField from "../../components/fields/PickerField";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import DayTile from "../../components/showings/DayTile";
import Grid from "../../components/showings/Grid";
import PlaceCard from "../../components/showings/PlaceCard";
import TimePill from "../../components/showings/TimePill";
import { useAddTimes } from "../../hooks/useAvailability";
import useDealHistory from "../../hooks/useDealHistory";
import useNow from "../../hooks/useNow";
import useSchemaForm from "../../hooks/useSchemaForm";
import useToday from "../../hooks/useToday";
import theme from "../../styles/theme";
import { announce } from "../../utils/announce";
import { displayMinuteOfDay, displayZone } from "../../utils/times";

const EARLIEST = 7 * 60;
const LATEST = 21 * 60;

const TIMES = Array.from(
  { length: (LATEST - EARLIEST) / SLOT_MINUTES + 1 },
  (_, count) => EARLIEST + count * SLOT_MINUTES,
).map((value) => ({ value, label: displayMinuteOfDay(value) }));

function DaysField() {
  const today = useToday();
  const { field, fieldState } = useController({ name: "days" });
  const days = Array.from({ length: BOOKING_DAYS + 1 }, (_, count) =>
    plusDays(today, count),
  );
  return (
    <FieldFrame
      label="Days"
      hint={
        field.value.length > 0
          ? `${formatCount(field.value.length, "day")} chosen`
          : "Choose as many as you like."
      }
      error={fieldState.error?.message}
    >
      <Grid columnCount={5} role="group" aria-label="Days">
        {days.map((day) => (
          <DayTile
            key={day}
            role="checkbox"
            day={day}
            style={styles.day}
            selected={field.value.includes(day)}
            onPress={() => field.onChange(toggled(field.value, day))}
          />
        ))}
      </Grid>
    </FieldFrame>
  );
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
        {TIMES.slice(0, -1).map((time) => (
          <TimePill
            key={time.value}
            role="checkbox"
            label={time.label}
            selected={field.value.includes(time.value)}
            onPress={() => field.onChange(toggled(field.value, time.value))}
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
  const add = useAddTimes();
  const zone = displayZone(useNow(), deal.timeZone);
  const { accessNote } = findLatestSubmission(events).content;
  const isOccupied = deal.occupancy === "occupied";
  // Repeated in the footer, because the invalid field may be scrolled out of view.
  const [firstError] = Object.values(form.formState.errors);

  async function handleAdd(times) {
    const { status } = await add.run({ dealId: deal.id, ...times });
    if (status !== "succeeded") return;
    announce("Those times are open.");
    onDone();
  }

  return (
    <Screen
      lead
      title="Add times"
      subtitle={deal.address}
      footer={
        <SendFooter
          task={add}
          caption={firstError?.message}
          label="Open these times"
          onPress={form.handleSubmit(handleAdd)}
        />
      }
    >
      <PlaceCard
        coverKey={deal.photoKeys[0]}
        title={isOccupied ? "Publish fixed slots" : "Set showing hours"}
        detail={`Use the property’s time (${zone}).`}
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
        <DaysField />
        {isOccupied ? (
          <FixedSlotsField />
        ) : (
          <Row gap="md" align="flex-start">
            <PickerField
              name="from"
              label="From"
              options={TIMES.slice(0, -1)}
              grow
            />
            <PickerField
              name="to"
              label="Until"
              options={TIMES.slice(1)}
              grow
            />
          </Row>
        )}
      </FormProvider>
    </Screen>
  );
}

function AddTimesScreen({ navigation, route }) {
  return (
    <LoadedScreen
      queryResult={useDealHistory(route.params.dealId)}
      title="Add times"
    >
      {({ deal, events }) => (
        <AddTimes
          deal={deal}
          events={events}
          onDone={() => navigation.popTo("DealCalendar", { dealId: deal.id })}
        />
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: theme.size.target },
});

export default AddTimesScreen;
