import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import { Row } from "../common/Stack";
import Tappable from "../common/Tappable";

/** Counts that filter a list, each `{ value, label, count }`. Tapping the selected one sets `value` to null. */
function CountFilter({ label, options, value, onChange }) {
  return (
    <Row role="group" aria-label={label} align="stretch" wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        const count = option.count ?? "–";
        return (
          <Tappable
            key={option.value}
            role="checkbox"
            label={`${option.label}: ${count}`}
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selectedTile]}
            onPress={() => onChange(isSelected ? null : option.value)}
          >
            <AppText variant="figure" color={isSelected ? "card" : "ink"}>
              {count}
            </AppText>
            <AppText variant="caption" color={isSelected ? "card" : "action"}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: theme.size.thumb,
    alignItems: "center",
    paddingVertical: theme.space.sm,
    borderWidth: theme.size.line,
    borderColor: theme.color.action,
    borderRadius: theme.radius.tile,
  },
  selectedTile: { backgroundColor: theme.color.action },
});

export default CountFilter;
