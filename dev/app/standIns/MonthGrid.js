import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "@gablemark/domain";
import theme from "../../../styles/theme";
import { localDay } from "../../../utils/times";
import AppText from "../../../components/common/AppText";
import IconButton from "../../../components/common/IconButton";
import { Row } from "../../../components/common/Stack";
import Tappable from "../../../components/common/Tappable";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

/** Chooses a calendar day, no earlier than `from` and no later than `to`. */
function MonthGrid({ value, from, to, onChange }) {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  return (
    <View style={styles.grid}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={localDay(month) <= from}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="title">{format(month, "MMMM yyyy")}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={localDay(dates.at(-1)) >= to}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap="none">
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            align="center"
            style={styles.cell}
          >
            {weekday}
          </AppText>
        ))}
      </Row>
      <Row gap="none" wrap style={styles.days}>
        {WEEKDAYS.slice(0, month.getDay()).map((weekday) => (
          <View key={`before ${weekday}`} style={styles.cell} />
        ))}
        {dates.map(localDay).map((day, index) => {
          const isOutOfRange = day < from || day > to;
          return (
            <Tappable
              key={day}
              label={formatDay(day)}
              disabled={isOutOfRange}
              onPress={() => onChange(day)}
              style={[
                styles.cell,
                day === value && styles.chosen,
                isOutOfRange && styles.outside,
              ]}
            >
              <AppText
                variant="label"
                color={day === value ? "card" : "ink"}
                align="center"
              >
                {index + 1}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need nearly all of the narrowest phone.
  grid: { marginHorizontal: -theme.space.md },
  // Six weeks tall in every month, so that the arrows stay under the thumb.
  days: { minHeight: 6 * theme.size.target, alignContent: "flex-start" },
  cell: { width: "14.28%", borderRadius: theme.radius.pill },
  chosen: { backgroundColor: theme.color.action },
  outside: { opacity: theme.opacity.disabled },
});

export default MonthGrid;
