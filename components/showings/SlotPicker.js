import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { listDaysBetween } from "@gablemark/domain";
import { sectionsBy } from "../../utils/sections";
import {
  displayClock,
  displayZone,
  localDay,
  partOfDay,
} from "../../utils/times";
import AppText from "../common/AppText";
import { Strip } from "../common/PillGroup";
import Section from "../common/Section";
import DayTile from "./DayTile";
import Grid from "./Grid";
import TimePill from "./TimePill";

const isOpen = ({ errorReason }) => !errorReason;

function describeDay(slots) {
  const openCount = slots.filter(isOpen).length;
  if (openCount > 0) return `${openCount} open`;
  if (slots.length === 0) return "None";
  return slots.some(({ errorReason }) => errorReason === "slot_needs_notice")
    ? "Too soon"
    : "Full";
}

function getSlotLabels({ start, errorReason, heldShowing }, dealId) {
  const clock = displayClock(start);
  const labelWith = (tag) => ({
    label: `${format(start, "h:mm")} · ${tag}`,
    spokenLabel: `${clock}, ${tag.toLowerCase()}`,
  });
  if (heldShowing)
    return labelWith(heldShowing.dealId === dealId ? "Yours" : "Busy");
  if (errorReason === "slot_taken") return labelWith("Taken");
  if (errorReason === "slot_needs_notice")
    return { label: clock, spokenLabel: `${clock}, under 48 hours away` };
  return { label: clock };
}

/** Adds the empty days between `slotDays`, unless they would outnumber them and push them off screen. */
function listDays(slotDays) {
  const allDays = listDaysBetween(slotDays[0], slotDays.at(-1));
  return allDays.length > 2 * slotDays.length ? slotDays : allDays;
}

/** Days, then that day's times, starting on the first day with an open slot. `slots` come from useSlotBooking. */
function SlotPicker({ dealId, slots, selectedStart, onSelect }) {
  const [pickedDay, setPickedDay] = useState(null);
  const daySections = sectionsBy(slots, ({ start }) => localDay(start));
  const getSlotsOn = (day) =>
    daySections.find(({ title }) => title === day)?.rows ?? [];
  const selectedDay =
    getSlotsOn(pickedDay).length > 0
      ? pickedDay
      : localDay((slots.find(isOpen) ?? slots[0]).start);

  function handleSelect(start) {
    // Keeps this day selected if its last open slot is then taken.
    setPickedDay(selectedDay);
    onSelect(start);
  }

  return (
    <>
      <Section title={format(parseISO(selectedDay), "MMMM")}>
        <Strip role="radiogroup" aria-label="Day">
          {listDays(daySections.map(({ title }) => title)).map((day) => (
            <DayTile
              key={day}
              day={day}
              note={describeDay(getSlotsOn(day))}
              selected={day === selectedDay}
              disabled={getSlotsOn(day).length === 0}
              onPress={() => setPickedDay(day)}
            />
          ))}
        </Strip>
      </Section>
      {sectionsBy(getSlotsOn(selectedDay), ({ start }) => partOfDay(start)).map(
        ({ title, rows }) => (
          <Section
            key={title}
            title={title}
            action={
              <AppText variant="caption">
                {displayZone(rows.at(-1).start)}
              </AppText>
            }
          >
            <Grid columnCount={3} role="radiogroup" aria-label={title}>
              {rows.map((slot) => (
                <TimePill
                  key={slot.start}
                  {...getSlotLabels(slot, dealId)}
                  dimmed={!isOpen(slot)}
                  selected={slot.start === selectedStart && isOpen(slot)}
                  onPress={() => handleSelect(slot.start)}
                />
              ))}
            </Grid>
          </Section>
        ),
      )}
    </>
  );
}

export default SlotPicker;
