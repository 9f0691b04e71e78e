import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  BOOKING_DAYS,
  formatCount,
  formatDay,
  listDaysBetween,
  listDaysUntilClosing,
  plusDays,
} from "@gablemark/domain";
import theme from "../../styles/theme";
import OptionPill from "../common/OptionPill";
import { toggled } from "../common/PillGroup";
import { Column, Row } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import DayTile from "./DayTile";
import Grid from "./Grid";

function describeSelection(days, openDays) {
  if (days.length === 0)
    return openDays.length > 0
      ? "Days marked Open already have times."
      : "Choose as many as you like.";
  const count = `${formatCount(days.length, "day")} chosen`;
  if (days.length === 1) return count;
  return `${count}, through ${formatDay([...days].sort().at(-1))}`;
}

/** The `days` of the Add times form. `today` and `openDays`, which have times already, are the property's. */
function DaysField({ deal, today, openDays }) {
  const { field, fieldState } = useController({ name: "days" });
  const visibleDays = listDaysBetween(today, plusDays(today, BOOKING_DAYS));
  const everyDay = listDaysUntilClosing(deal, today);
  const hasEveryDay = everyDay.every((day) => field.value.includes(day));
  const isClosed = (day) => Boolean(deal.closingDate) && day > deal.closingDate;

  function toggleEveryDay() {
    field.onChange(
      hasEveryDay ? [] : [...new Set([...field.value, ...everyDay])],
    );
  }

  return (
    <FieldFrame
      label="Days"
      hint={describeSelection(field.value, openDays)}
      error={fieldState.error?.message}
    >
      <Column gap="md">
        {everyDay.length > 0 && (
          <Row>
            <OptionPill
              role="checkbox"
              label={deal.closingDate ? "Every day until closing" : "Every day"}
              selected={hasEveryDay}
              onPress={toggleEveryDay}
            />
          </Row>
        )}
        <Grid columnCount={5} role="group" aria-label="Days">
          {visibleDays.map((day) => (
            <DayTile
              key={day}
              role="checkbox"
              day={day}
              note={
                openDays.includes(day) && !isClosed(day) ? "Open" : undefined
              }
              style={styles.day}
              selected={field.value.includes(day)}
              disabled={isClosed(day)}
              onPress={() => field.onChange(toggled(field.value, day))}
            />
          ))}
        </Grid>
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: theme.size.target, paddingHorizontal: theme.space.hair },
});

export default DaysField;
