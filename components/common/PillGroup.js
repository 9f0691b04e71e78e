import { ScrollView, StyleSheet } from "react-native";
import theme from "../../styles/theme";
import OptionPill from "./OptionPill";
import { Row } from "./Stack";

export const toggled = (list, value) =>
  list.includes(value)
    ? list.filter((each) => each !== value)
    : [...list, value];

/** A row that scrolls sideways out to the screen's edges. */
export function Strip({ children, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row align="stretch" style={styles.stripContent} {...props}>
        {children}
      </Row>
    </ScrollView>
  );
}

/** Chooses one option, or several when `value` is a list. */
function PillGroup({ label, options, value, onChange, scrolls }) {
  const several = Array.isArray(value);
  const Container = scrolls ? Strip : Row;
  return (
    <Container
      role={several ? "group" : "radiogroup"}
      aria-label={label}
      wrap={!scrolls}
    >
      {options.map((option) => (
        <OptionPill
          key={option.label}
          label={option.label}
          role={several ? "checkbox" : "radio"}
          selected={
            several ? value.includes(option.value) : value === option.value
          }
          onPress={() =>
            onChange(several ? toggled(value, option.value) : option.value)
          }
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -theme.space.lg },
  stripContent: { paddingHorizontal: theme.space.lg },
});

export default PillGroup;
