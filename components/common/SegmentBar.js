import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";

/** Parts of a whole. Each segment is { amount, color }. */
function SegmentBar({ label, segments, style }) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, style]}>
      {segments.map(
        ({ amount, color }, at) =>
          amount > 0 && (
            <View
              key={at}
              style={[
                styles.segment,
                { flexGrow: amount, backgroundColor: theme.color[color] },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: theme.size.meter,
    flexDirection: "row",
    gap: theme.space.hair,
    borderRadius: theme.radius.pill,
    overflow: "hidden",
  },
  segment: { flexBasis: theme.space.xs },
});

export default SegmentBar;
