import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import theme from "../../styles/theme";

const BUTTONS = [
  { label: "Zoom in", levels: 1, sign: "M15 22h14M22 15v14" },
  { label: "Zoom out", levels: -1, sign: "M15 22h14" },
];

function ZoomButtons({ onZoom }) {
  return (
    <View style={styles.stack}>
      {BUTTONS.map(({ label, levels, sign }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => onZoom(levels)}
          style={({ pressed }) => !pressed && styles.resting}
        >
          <Svg
            width={theme.size.target}
            height={theme.size.target}
            viewBox="0 0 44 44"
          >
            <Path
              d={sign}
              stroke={theme.color.ink}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    top: theme.space.sm,
    right: theme.space.sm,
    gap: theme.size.line,
    overflow: "hidden",
    borderRadius: theme.radius.tile,
    backgroundColor: theme.color.divider,
    boxShadow: theme.shadow.card,
  },
  resting: { backgroundColor: theme.color.card },
});

export default ZoomButtons;
