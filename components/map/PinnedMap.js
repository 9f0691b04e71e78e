import { StyleSheet } from "react-native";
import { useAdapters } from "../../context/AdaptersContext";
import theme from "../../styles/theme";

/** A still map of one property, wider when its pin is only approximate. */
function PinnedMap({ place: { lat, lng, pinPlaced } }) {
  const { MapView } = useAdapters();
  return (
    <MapView
      interactive={false}
      accessibilityLabel="Map around the property"
      region={{ lat, lng, radiusMiles: pinPlaced ? 3 : 6 }}
      pins={[{ id: "property", lat, lng, accessibilityLabel: "The property" }]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: theme.size.cover } });

export default PinnedMap;
