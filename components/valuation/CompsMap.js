import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDollars } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import theme from "../../styles/theme";
import { shortDollars } from "../../utils/deals";
import Card from "../common/Card";
import SaleRow, { getSaleName } from "./SaleRow";

const MIN_RADIUS_MILES = 0.1;
const EMPTY_RADIUS_MILES = 1;
/** Keeps the farthest comp's label clear of the map's edge and attribution. */
const RADIUS_PADDING = 1.3;

/** The property among its comps, each labeled with its adjusted price. A tap shows the sale. */
function CompsMap({ subject: { lat, lng }, comps }) {
  const { MapView } = useAdapters();
  const [selectedId, setSelectedId] = useState(null);
  const selected = comps.find(({ id }) => id === selectedId);
  const positioned = comps.filter((comp) => comp.lat !== null);
  const radiusMiles =
    positioned.length > 0
      ? RADIUS_PADDING *
        Math.max(MIN_RADIUS_MILES, ...positioned.map(({ miles }) => miles))
      : EMPTY_RADIUS_MILES;
  const compPins = positioned.map((comp) => ({
    id: comp.id,
    lat: comp.lat,
    lng: comp.lng,
    selected: comp === selected,
    label: shortDollars(comp.adjustedPrice),
    accessibilityLabel: `${getSaleName(comp)}, ${formatDollars(comp.adjustedPrice)}`,
  }));
  const subjectPin = {
    id: "property",
    lat,
    lng,
    selected: true,
    accessibilityLabel: "The property",
  };

  return (
    <Card flush>
      <MapView
        accessibilityLabel="Map of the comps"
        region={{ lat, lng, radiusMiles }}
        pins={[...compPins, subjectPin]}
        onPinPress={({ id }) => setSelectedId(id)}
        onPress={() => setSelectedId(null)}
        style={styles.map}
      />
      {selected && (
        <View style={styles.sale}>
          <SaleRow sale={selected} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: theme.size.gallery },
  sale: { paddingHorizontal: theme.space.lg },
});

export default CompsMap;
