import { Pressable, StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import theme from "../../styles/theme";

const { color, size, space } = theme;
const DROP =
  "M22 42.5C17 35 7.5 27 7.5 16a14.5 14.5 0 0 1 29 0C36.5 27 27 35 22 42.5Z";
/** Larger type would bury the map under its own pins. */
const MOST_TEXT_GROWTH = 1.4;

function PinShape({ pin }) {
  if (!pin.label && !pin.cluster) {
    return (
      <Svg width={size.target} height={size.target} viewBox="0 0 44 44">
        <Path
          d={DROP}
          fill={pin.selected ? color.ink : color.action}
          stroke={color.card}
          strokeWidth={space.hair}
          strokeLinejoin="round"
        />
        <Circle
          cx={22}
          cy={16}
          r={5.5}
          fill={pin.selected ? color.attention : color.card}
        />
      </Svg>
    );
  }
  return (
    <View
      style={[
        styles.badge,
        pin.cluster ? styles.cluster : styles.price,
        pin.selected && styles.selected,
      ]}
    >
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        style={[styles.text, pin.selected && styles.selectedText]}
      >
        {pin.label ?? pin.cluster}
      </Text>
    </View>
  );
}

/** A round count for a cluster, a pill for a label, and otherwise a drop pin. */
function MapPin({ pin, onPress }) {
  if (!onPress) {
    return (
      <View
        accessible
        role="img"
        aria-label={pin.accessibilityLabel}
        style={styles.target}
      >
        <PinShape pin={pin} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={pin.accessibilityLabel}
      // A browser's button can be pressed but not selected; a phone's, the reverse.
      aria-pressed={pin.selected}
      accessibilityState={{ selected: pin.selected }}
      onPress={() => onPress(pin)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <PinShape pin={pin} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: theme.opacity.pressed },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: theme.radius.pill,
    borderWidth: space.hair,
    borderColor: color.card,
    boxShadow: theme.shadow.floating,
  },
  price: { paddingVertical: space.hair, backgroundColor: color.action },
  cluster: {
    minWidth: size.target - space.xs,
    minHeight: size.target - space.xs,
    backgroundColor: color.ink,
  },
  selected: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderColor: color.ink,
    backgroundColor: color.attention,
  },
  text: {
    ...theme.type.label,
    color: color.card,
    fontVariant: ["tabular-nums"],
  },
  selectedText: { color: color.ink },
});

export default MapPin;
