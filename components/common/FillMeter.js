import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";

function FillMeter({ label, share, style }) {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: theme.size.meter,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.divider,
    overflow: "hidden",
  },
  fill: {
    height: "100%",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.action,
  },
});

export default FillMeter;
