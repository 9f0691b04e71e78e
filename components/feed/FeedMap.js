import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Supercluster from "supercluster";
import {
  formatCount,
  formatDollars,
  milesBetween,
  MOST_RADIUS_MILES,
  searchCircle,
} from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import theme from "../../styles/theme";
import { displaySize, shortDollars } from "../../utils/deals";
import Chip from "../common/Chip";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import TextButton from "../common/TextButton";
import DealRow from "../deals/DealRow";
import Sheet from "../modals/Sheet";
import useFeedCamera from "./useFeedCamera";

export const NO_MATCHES = "No deals match — widen your filters.";

// Deals that share a ZIP code's center never part, so they stay one cluster and open as a list.
const CLUSTERING = { radius: 56, maxZoom: 22 };
const CLOSEST_USEFUL_ZOOM = 14;

function pinOf(
  {
    id,
    geometry: {
      coordinates: [lng, lat],
    },
    properties: { cluster, point_count: count, deal },
  },
  chosenId,
) {
  return cluster
    ? {
        id: `cluster-${id}`,
        clusterId: id,
        lat,
        lng,
        cluster,
        label: String(count),
        accessibilityLabel: formatCount(count, "deal"),
      }
    : {
        id: deal.id,
        lat,
        lng,
        label: shortDollars(deal.askingPrice),
        accessibilityLabel: `${deal.address}, ${formatDollars(deal.askingPrice)}`,
        selected: deal.id === chosenId,
      };
}

/** `center` is where to start when the search names no place. */
function FeedMap({ feed, criteria, center, onCriteria, onOpen }) {
  const { MapView } = useAdapters();
  const circle = searchCircle(criteria);
  const { region, view, hasMoved, moveTo, handleRegionChange, markSearched } =
    useFeedCamera({ circle, center });
  const [chosenIds, setChosenIds] = useState([]);
  const chosen = feed.deals.filter(({ id }) => chosenIds.includes(id));

  const index = useMemo(
    () =>
      new Supercluster(CLUSTERING).load(
        feed.deals.map((deal) => ({
          type: "Feature",
          properties: { deal },
          geometry: { type: "Point", coordinates: [deal.lng, deal.lat] },
        })),
      ),
    [feed.deals],
  );
  const { west, south, east, north } = view?.bounds ?? {};
  const pins = view
    ? index
        .getClusters([west, south, east, north], Math.floor(view.zoom))
        .map((feature) => pinOf(feature, chosenIds[0]))
    : [];

  function handlePin({ id, clusterId, lat, lng }) {
    if (clusterId === undefined) return setChosenIds([id]);
    const zoom = index.getClusterExpansionZoom(clusterId);
    if (zoom > CLOSEST_USEFUL_ZOOM)
      return setChosenIds(
        index
          .getLeaves(clusterId, Infinity)
          .map(({ properties }) => properties.deal.id),
      );
    return moveTo({
      lat,
      lng,
      radiusMiles: view.radiusMiles / 2 ** (zoom + 0.25 - view.zoom),
    });
  }

  function handleSearchHere() {
    const { lat, lng } = view;
    const milesToCorner = Math.ceil(
      milesBetween(view, { lat: south, lng: east }),
    );
    const radiusMiles = Math.min(MOST_RADIUS_MILES, milesToCorner);
    markSearched({ lat, lng, radiusMiles });
    onCriteria({
      ...criteria,
      placeName: "Map area",
      centerLat: lat,
      centerLng: lng,
      radiusMiles,
    });
  }

  function handleShowNearest() {
    const [{ lat, lng }] = [...feed.deals].sort(
      (a, b) => milesBetween(view, a) - milesBetween(view, b),
    );
    moveTo({ lat, lng, radiusMiles: view.radiusMiles });
  }

  function handleOpen(deal) {
    setChosenIds([deal.id]);
    onOpen(deal);
  }

  const rows = chosen.map((deal) => (
    <DealRow
      key={deal.id}
      coverKey={deal.photoKeys[0]}
      address={deal.address}
      detail={displaySize(deal)}
      onPress={() => handleOpen(deal)}
    >
      <Chip label={formatDollars(deal.askingPrice)} tone="ink" />
      <Chip
        label={`${formatDollars(deal.spread)} spread`}
        tone={deal.spread < 0 ? "danger" : "good"}
      />
    </DealRow>
  ));

  return (
    <View style={styles.fill}>
      <MapView
        accessibilityLabel="Map of deals"
        region={region}
        circle={circle ?? undefined}
        pins={pins}
        onPinPress={handlePin}
        onPress={() => setChosenIds([])}
        onRegionChange={handleRegionChange}
        style={styles.fill}
      />
      {hasMoved && (
        <PillButton
          label="Search this area"
          icon="refresh"
          style={styles.searchHere}
          onPress={handleSearchHere}
        />
      )}
      <View style={styles.notes}>
        {feed.hasMore && (
          <Notice
            text={`The map shows the first ${formatCount(feed.deals.length, "deal")}. There may be more.`}
          >
            <TextButton label="Show more" onPress={feed.loadMore} />
          </Notice>
        )}
        {view &&
          pins.length === 0 &&
          feed.deals.length > 0 &&
          !feed.hasMore && (
            <Notice text="The matching deals are outside this view.">
              <TextButton
                label="Show the nearest"
                onPress={handleShowNearest}
              />
            </Notice>
          )}
        {feed.status === "ready" &&
          !feed.hasMore &&
          feed.deals.length === 0 && (
            <Notice tone="caution" text={NO_MATCHES} />
          )}
        {feed.status === "failed" && (
          <Notice tone="danger" text="The deals didn’t load.">
            <TextButton label="Try again" color="danger" onPress={feed.retry} />
          </Notice>
        )}
        {rows.length === 1 && <RowGroup>{rows}</RowGroup>}
      </View>
      {rows.length > 1 && (
        <Sheet
          title={`${rows.length} deals here`}
          onClose={() => setChosenIds([])}
        >
          <RowGroup bare>{rows}</RowGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchHere: {
    position: "absolute",
    top: theme.space.md,
    alignSelf: "center",
    boxShadow: theme.shadow.floating,
  },
  // Clear of the map's own scale and attribution.
  notes: {
    ...theme.column,
    position: "absolute",
    bottom: theme.size.target,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    pointerEvents: "box-none",
  },
});

export default FeedMap;
