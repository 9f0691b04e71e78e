import { StyleSheet } from "react-native";
import { formatDollars } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import theme from "../../styles/theme";
import { shortDollars } from "../../utils/deals";
import Card from "../common/Card";
import { getSaleName } from "./SaleRow";

const MIN_RADIUS_MILES = 0.1;
const EMPTY_RADIUS_MILES = 1;
/** Leaves room for the farthest comp's label. */
const RADIUS_PADDING = 1.15;

/** The property among its comps, each labeled with its adjusted price. */
function CompsMap({ subject: { lat, lng }, comps }) {
  const { MapView } = useAdapters();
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
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: theme.size.gallery } });

export default CompsMap;
