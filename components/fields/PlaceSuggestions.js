import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { describeUncoveredArea } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import { usePlaceSearch } from "../../hooks/usePlaces";
import theme from "../../styles/theme";
import { displayCity, displayPlace } from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import { ScrollIntoView } from "../layout/FormScrollView";

const MAX_SUGGESTIONS = 5;
const MIN_PLACE_QUERY_LENGTH = 2;

export const placeName = (place) =>
  place.wholeCity ? displayCity(place) : displayPlace(place);

/** Places that match what is being typed, kept above the keyboard. `otherwise` says what to do when there are none. */
function PlaceSuggestions({ text, otherwise = "", onChoose }) {
  const { isOnline } = useConnectivity();
  const searchText = text.trim();
  const [debouncedText] = useDebounce(searchText, theme.motion.quick);
  const isSearchable = searchText.length >= MIN_PLACE_QUERY_LENGTH;
  const { status, data } = usePlaceSearch(
    isSearchable && debouncedText === searchText ? searchText : null,
  );
  if (!isSearchable) return null;

  function getMessage() {
    if (!isOnline || status === "failed")
      return `Places can’t be looked up right now. ${otherwise}`;
    if (status === "loading") return "Searching…";
    if (data.places.length > 0) return null;
    return (
      describeUncoveredArea(searchText) ??
      `No city or ZIP matches that. ${otherwise}`
    );
  }

  const message = getMessage();
  return (
    <ScrollIntoView>
      {message ? (
        <AppText aria-live="polite">{message}</AppText>
      ) : (
        <View style={styles.list}>
          <RowGroup bare>
            {data.places.slice(0, MAX_SUGGESTIONS).map((place) => (
              <ListRow
                key={placeName(place)}
                icon="location-outline"
                title={[place.street, placeName(place)]
                  .filter(Boolean)
                  .join(", ")}
                trailing={null}
                onPress={() => onChoose(place)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </ScrollIntoView>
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
