import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { daysBetween, plusDays } from "@gablemark/domain";
import { sectionsBy } from "../../utils/sections";
import { displayClock, localDay, partOfDay } from "../../utils/times";
import { Strip } from "../common/PillGroup";
import Section from "../common/Section";
import DayTile from "./DayTile";
import Grid from "./Grid";
import TimePill from "./TimePill";

const isOpen = ({ errorReason }) => !errorReason;

function describeDay(slots) {
  const open = slots.filter(isOpen).length;
  if (open > 0) return `${open} open`;
  if (slots.length === 0) return "None";
  return slots.every(({ errorReason }) => errorReason === "slot_taken")
    ? "Full"
    : "Too soon";
}

function getSlotLabels({ start, errorReason }, ownStarts) {
  const clock = displayClock(start);
  const shortClock = format(start, "h:mm");
  if (ownStarts.includes(start))
    return { label: `${shortClock} · Yours`, spokenLabel: `${clock}, yours` };
  if (errorReason === "slot_taken")
    return { label: `${shortClock} · Taken`, spokenLabel: `${clock}, taken` };
  if (errorReason === "slot_needs_notice")
    return { label: clock, spokenLabel: `${clock}, under 48 hours away` };
  return { label: clock };
}

/** Adds the empty days between `slotDays`, unless they would outnumber them and push them off screen. */
function listDays(slotDays) {
  const dayCount = daysBetween(slotDays[0], slotDays.at(-1)) + 1;
  if (dayCount > 2 * slotDays.length) return slotDays;
  return Array.from({ length: dayCount }, (_, index) =>
    plusDays(slotDays[0], index),
  );
}

/** Days, then that day's times, starting on the first day with an open slot. `ownStarts` are the buyer's bookings. */
function SlotPicker({ slots, ownStarts, chosenStart, onChoose }) {
  const [pickedDay, setPickedDay] = useState(null);
  const daySections = sectionsBy(slots, ({ start }) => localDay(start));
  const getSlotsOn = (day) =>
    daySections.find(({ title }) => title === day)?.rows ?? [];
  const selectedDay =
    getSlotsOn(pickedDay).length > 0
      ? pickedDay
      : localDay((slots.find(isOpen) ?? slots[0]).start);

  function handleChoose(start) {
    // Keeps this day selected if its last open slot is then taken.
    setPickedDay(selectedDay);
    onChoose(start);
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
          <Section key={title} title={title}>
            <Grid columnCount={3} role="radiogroup" aria-label={title}>
              {rows.map((slot) => (
                <TimePill
                  key={slot.start}
                  {...getSlotLabels(slot, ownStarts)}
                  dimmed={!isOpen(slot)}
                  selected={slot.start === chosenStart && isOpen(slot)}
                  onPress={() => handleChoose(slot.start)}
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
