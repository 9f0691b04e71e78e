import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { RATINGS } from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import { Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import FieldFrame from "../fields/FieldFrame";

/** The 1 to 5 condition scale, as one row from worst to best. */
function RatingField({ name, label }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} gap="xs" align="stretch">
        {Object.keys(RATINGS)
          .map(Number)
          .map((rating) => {
            const isSelected = field.value === rating;
            const color = isSelected ? "card" : "action";
            return (
              <Tappable
                key={rating}
                role="radio"
                label={`${rating} ${RATINGS[rating].label}`}
                aria-checked={isSelected}
                onPress={() => field.onChange(rating)}
                style={[styles.option, isSelected && styles.selected]}
              >
                <AppText variant="figure" color={color}>
                  {rating}
                </AppText>
                <AppText variant="caption" color={color} align="center">
                  {RATINGS[rating].label}
                </AppText>
              </Tappable>
            );
          })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.tile,
    borderWidth: theme.size.line,
    borderColor: theme.color.action,
  },
  selected: { backgroundColor: theme.color.action },
});

export default RatingField;
