import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { daysBetween, plusDays } from "@gablemark/domain";
import theme from "../../styles/theme";
import { sectionsBy } from "../../utils/sections";
import { displayClock, localDay, partOfDay } from "../../utils/times";
import OptionPill from "../common/OptionPill";
import { Strip } from "../common/PillGroup";
import Section from "../common/Section";
import DayTile from "./DayTile";

const WHY_DIMMED = {
  slot_taken: "taken",
  slot_needs_notice: "under 48 hours away",
};

const isOpen = ({ refusal }) => !refusal;

function describeDay(slots) {
  const open = slots.filter(isOpen).length;
  if (open > 0) return `${open} open`;
  if (slots.length === 0) return "None";
  return slots.every(({ refusal }) => refusal === "slot_taken")
    ? "Full"
    : "Too soon";
}

/** Days, then that day's times. It starts on the first day with a time open. */
function SlotPicker({ slots, chosenStart, onChoose }) {
  const [pickedDay, setPickedDay] = useState(null);
  const byDay = sectionsBy(slots, ({ start }) => localDay(start));
  const slotsOn = (day) => byDay.find(({ title }) => title === day)?.rows ?? [];
  const day =
    slotsOn(pickedDay).length > 0
      ? pickedDay
      : localDay((slots.find(isOpen) ?? slots[0]).start);
  const first = localDay(slots[0].start);
  const days = Array.from(
    { length: daysBetween(first, localDay(slots.at(-1).start)) + 1 },
    (_, count) => plusDays(first, count),
  );

  return (
    <>
      <Section title={format(parseISO(day), "MMMM")}>
        <Strip role="radiogroup" aria-label="Day">
          {days.map((each) => (
            <DayTile
              key={each}
              day={each}
              note={describeDay(slotsOn(each))}
              selected={each === day}
              disabled={slotsOn(each).length === 0}
              onPress={() => setPickedDay(each)}
            />
          ))}
        </Strip>
      </Section>
      {sectionsBy(slotsOn(day), ({ start }) => partOfDay(start)).map(
        ({ title, rows }) => (
          <Section key={title} title={title}>
            <View role="radiogroup" aria-label={title} style={styles.grid}>
              {rows.map(({ start, refusal }) => (
                <View key={start} style={styles.cell}>
                  <OptionPill
                    label={
                      refusal === "slot_taken"
                        ? `${format(start, "h:mm")} · Taken`
                        : displayClock(start)
                    }
                    spokenLabel={[displayClock(start), WHY_DIMMED[refusal]]
                      .filter(Boolean)
                      .join(", ")}
                    dimmed={Boolean(refusal)}
                    selected={start === chosenStart && !refusal}
                    style={styles.time}
                    onPress={() => onChoose(start)}
                  />
                </View>
              ))}
            </View>
          </Section>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -theme.space.xs },
  cell: { width: "33.33%", padding: theme.space.xs },
  time: { minHeight: theme.size.button, paddingHorizontal: theme.space.hair },
});

export default SlotPicker;
