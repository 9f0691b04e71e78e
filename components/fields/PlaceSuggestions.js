import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { useConnectivity } from "../../context/ConnectivityContext";
import { usePlaceSearch } from "../../hooks/usePlaces";
import theme from "../../styles/theme";
import { displayCity, displayPlace } from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

const MAX_SUGGESTIONS = 5;
const MAX_SEARCH_LENGTH = 300;

export const placeName = (place) =>
  place.wholeCity ? displayCity(place) : displayPlace(place);

/** Places that match what is being typed. `otherwise` says what to do when there are none. */
function PlaceSuggestions({ text, otherwise = "", onChoose }) {
  const { isOnline } = useConnectivity();
  const searchText = text.trim().slice(-MAX_SEARCH_LENGTH);
  const [debouncedText] = useDebounce(searchText, theme.motion.quick);
  const { status, data, isLoading } = usePlaceSearch(
    debouncedText.length > 1 ? debouncedText : null,
  );
  if (searchText.length < 2) return null;

  const renderMessage = (message) => (
    <AppText aria-live="polite">{message}</AppText>
  );
  if (!isOnline || status === "failed")
    return renderMessage(`Places can’t be looked up right now. ${otherwise}`);
  if (!data?.places.length) {
    return renderMessage(
      isLoading || debouncedText !== searchText
        ? "Searching…"
        : `No city or ZIP matches that. ${otherwise}`,
    );
  }
  return (
    <View style={styles.list}>
      <RowGroup bare>
        {data.places.slice(0, MAX_SUGGESTIONS).map((place) => (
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
