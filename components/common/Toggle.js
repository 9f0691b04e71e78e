import { Animated, StyleSheet, View } from "react-native";
import useAnimatedTo from "../../hooks/useAnimatedTo";
import theme from "../../styles/theme";
import Tappable from "./Tappable";

const KNOB = theme.size.icon;
const TRAVEL = theme.size.target - KNOB - 2 * theme.space.hair;

/** A switch with a full 44-point target, which the platform's own lacks. */
function Toggle({ label, value, onChange }) {
  const translateX = useAnimatedTo(value ? TRAVEL : 0);
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: theme.size.target,
    padding: theme.space.hair,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.fieldBorder,
  },
  on: { backgroundColor: theme.color.action },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.card,
  },
});

export default Toggle;
