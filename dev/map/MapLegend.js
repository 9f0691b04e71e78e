import { StyleSheet, Text, View } from "react-native";
import { milesPerPoint } from "../../components/map/mapGeometry";
import theme from "../../styles/theme";
import { countyAt } from "./atlas";

const FEET_PER_MILE = 5280;
const LONGEST_BAR = 64;
const COUNTY_FROM_ZOOM = 9.5;
const LENGTHS = [
  ...[1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5].map((miles) => ({
    miles,
    text: `${miles} mi`,
  })),
  ...[1000, 500, 200, 100, 50, 20].map((feet) => ({
    miles: feet / FEET_PER_MILE,
    text: `${feet} ft`,
  })),
];

/** A scale bar and, close up, the county at the map's center. */
function MapLegend({ camera }) {
  const scale = milesPerPoint(camera);
  const length = LENGTHS.find(({ miles }) => miles / scale <= LONGEST_BAR);
  const county = camera.zoom >= COUNTY_FROM_ZOOM && countyAt(camera);
  if (!length) return null;
  return (
    <View style={styles.legend}>
      <View style={[styles.bar, { width: length.miles / scale }]} />
      <Text numberOfLines={1} style={styles.text}>
        {county ? `${length.text} · ${county}` : length.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: "absolute",
    left: theme.space.sm,
    bottom: theme.space.sm,
    maxWidth: "92%",
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.hair,
    borderRadius: theme.radius.field,
    backgroundColor: theme.color.card,
    pointerEvents: "none",
  },
  bar: {
    height: theme.space.xs,
    borderWidth: theme.size.line,
    borderTopWidth: 0,
    borderColor: theme.color.body,
  },
  text: { ...theme.type.caption, flexShrink: 1, color: theme.color.body },
});

export default MapLegend;
