import { FormProvider, useController } from "react-hook-form";
import {
  BOOKING_DAYS,
  counted,
  plusDays,
  SLOT_MINUTES,
  timesFormSchema,
} from "@gablemark/domain";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import { Strip, toggled } from "../../components/common/PillGroup";
import { Row } from "../../components/common/Stack";
import ChoiceField from "../../components/fields/ChoiceField";
import FieldFrame from "../../components/fields/FieldFrame";
import PickerField from "../../components/fields/PickerField";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import DayTile from "../../components/showings/DayTile";
import useDealHistory from "../../hooks/useDealHistory";
import useNow from "../../hooks/useNow";
import useSchemaForm from "../../hooks/useSchemaForm";
import useServerAction from "../../hooks/useServerAction";
import useToday from "../../hooks/useToday";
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
          ? `${counted(field.value.length, "day")} chosen`
          : "Choose as many as you like."
      }
      error={fieldState.error?.message}
    >
      <Strip role="group" aria-label="Days">
        {days.map((day) => (
          <DayTile
            key={day}
            role="checkbox"
            day={day}
            selected={field.value.includes(day)}
            onPress={() => field.onChange(toggled(field.value, day))}
          />
        ))}
      </Strip>
    </FieldFrame>
  );
}

function AddTimes({ deal, events, onDone }) {
  const form = useSchemaForm(timesFormSchema(deal.occupancy), {
    days: [],
    starts: [],
    from: 9 * 60,
    to: 17 * 60,
  });
  const add = useServerAction("showings.addTimes");
  const zone = displayZone(useNow(), deal.timeZone);
  const { accessNote } = events.find((event) => event.content).content;

  async function handleAdd(times) {
    if (!(await add.run({ dealId: deal.id, ...times }))) return;
    announce("Those times are open.");
    onDone();
  }

  return (
    <Screen
      title="Add times"
      subtitle={deal.address}
      footer={
        <SendFooter
          task={add}
          label="Open these times"
          onPress={form.handleSubmit(handleAdd)}
        />
      }
    >
      {Boolean(accessNote) && (
        <Notice
          icon="key-outline"
          title="The wholesaler’s access note"
          text={accessNote}
        />
      )}
      <FormProvider {...form}>
        <DaysField />
        <Card>
          {deal.occupancy === "occupied" ? (
            <ChoiceField
              name="starts"
              label="Fixed 30-minute slots, on each day"
              options={TIMES.slice(0, -1)}
              hint="Buyers can book a slot until 48 hours before it."
            />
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
          <Notice
            icon="time-outline"
            text={`Enter times as the property’s clock shows them (${zone}).`}
          />
        </Card>
      </FormProvider>
    </Screen>
  );
}

function AddTimesScreen({ navigation, route }) {
  return (
    <LoadedScreen live={useDealHistory(route.params.dealId)} title="Add times">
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

export default AddTimesScreen;
