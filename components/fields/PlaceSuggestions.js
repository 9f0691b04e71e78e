import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { useConnectivity } from "../../context/ConnectivityContext";
import useLookup from "../../hooks/useLookup";
import theme from "../../styles/theme";
import { displayCity, displayPlace } from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

const MOST_SHOWN = 5;
const LONGEST_SEARCH = 300;

export const placeName = (place) =>
  place.wholeCity ? displayCity(place) : displayPlace(place);

/** Places that match what is being typed. `otherwise` says what to do when there are none. */
function PlaceSuggestions({ text, otherwise = "", onChoose }) {
  const { isOnline } = useConnectivity();
  const wanted = text.trim().slice(-LONGEST_SEARCH);
  const [asked] = useDebounce(wanted, theme.motion.quick);
  const { status, data, isLoading } = useLookup(
    "places.search",
    asked.length > 1 ? { text: asked } : null,
  );
  if (wanted.length < 2) return null;

  const say = (message) => <AppText aria-live="polite">{message}</AppText>;
  if (!isOnline || status === "failed")
    return say(`Places can’t be looked up right now. ${otherwise}`);
  if (!data?.places.length) {
    return say(
      isLoading || asked !== wanted
        ? "Searching…"
        : `No city or ZIP matches that. ${otherwise}`,
    );
  }
  return (
    <View style={styles.list}>
      <RowGroup bare>
        {data.places.slice(0, MOST_SHOWN).map((place) => (
          <ListRow
            key={placeName(place)}
            icon="location-outline"
            title={[place.street, placeName(place)].filter(Boolean).join(", ")}
            trailing={null}
            onPress={() => onChoose(place)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.field,
    backgroundColor: theme.color.actionWash,
  },
});

export default PlaceSuggestions;
