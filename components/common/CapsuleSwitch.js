import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import AppText from "./AppText";
import Tappable from "./Tappable";

function CapsuleSwitch({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.capsule}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.half, selected && styles.selected]}
          >
            <AppText
              variant="pill"
              color={selected ? "card" : "ink"}
              align="center"
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: "row",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.card,
    boxShadow: theme.shadow.card,
  },
  half: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: theme.size.button,
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.radius.pill,
    borderWidth: theme.space.hair,
    borderColor: theme.color.card,
  },
  selected: { backgroundColor: theme.color.action },
});

export default CapsuleSwitch;
