import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  formatDollars,
  isInBox,
  matches,
  milesBetween,
  MOST_RADIUS_MILES,
  searchCircle,
} from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import { useConnectivity } from "../../context/ConnectivityContext";
import useFeed from "../../hooks/useFeed";
import theme from "../../styles/theme";
import { displaySize } from "../../utils/deals";
import Chip from "../common/Chip";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import TextButton from "../common/TextButton";
import ClosingChip from "../deals/ClosingChip";
import DealRow from "../deals/DealRow";
import { findUncoveringRegion } from "../map/mapGeometry";
import Sheet from "../modals/Sheet";
import EmptyViewNotice from "./EmptyViewNotice";
import useDealPins from "./useDealPins";
import useFeedCamera from "./useFeedCamera";

const MAX_COUNTED_DEALS = 30;
const MAX_EXPANSION_ZOOM = 14;

/** Keeps the card clear of the map's own scale and attribution. */
const CARD_OFFSET = theme.size.target;

const MapDealRow = ({ deal, onPress }) => (
  <DealRow
    coverKey={deal.photoKeys[0]}
    address={deal.address}
    detail={displaySize(deal)}
    onPress={onPress}
  >
    <Chip label={formatDollars(deal.askingPrice)} tone="ink" />
    <Chip
      label={`${formatDollars(deal.spread)} spread`}
      tone={deal.spread < 0 ? "danger" : "good"}
    />
    <ClosingChip deal={deal} onlyWhenPassed />
  </DealRow>
);

/** Says why the view may hold more deals than it shows, or returns null. */
function describeCoverage({ deals, hasMore, canLookFurther }, isOnline) {
  if (!isOnline) return "Only deals you’ve seen";
  if (!hasMore && !canLookFurther) return null;
  if (deals.length === 0) return "Zoom in to find deals";
  return `${Math.min(deals.length, MAX_COUNTED_DEALS)}+ deals here · zoom in`;
}

/** The matching deals in view. `center` is where to start when the search names no place. */
function FeedMap({ criteria, sort, center, cameraKey, onCriteria, onOpen }) {
  const { MapView } = useAdapters();
  const circle = searchCircle(criteria);
  const { region, view, hasMoved, moveTo, handleRegionChange, markSearched } =
    useFeedCamera({ circle, center, resetKey: cameraKey });
  const feed = useFeed(criteria, sort, {
    bounds: view?.bounds ?? null,
    firstPage: MAX_COUNTED_DEALS + 1,
  });
  const [tappedDeal, setTappedDeal] = useState(null);
  const [clusterDeals, setClusterDeals] = useState(null);
  const coverage = describeCoverage(feed, useConnectivity().isOnline);
  const isComplete = feed.confirmed && !coverage;
  const selectedDeal = tappedDeal && findSelectedDeal();
  if (tappedDeal && !selectedDeal) setTappedDeal(null);
  const pins = useDealPins(feed.deals, view, selectedDeal);

  function findSelectedDeal() {
    if (!isInBox(view.bounds, tappedDeal) || !matches(criteria, tappedDeal))
      return null;
    const loadedDeal = feed.deals.find(({ id }) => id === tappedDeal.id);
    // A move can push the deal out of a truncated result while it is still in view.
    return loadedDeal ?? (isComplete ? null : tappedDeal);
  }

  function handlePinPress({ lat, lng, cluster, deals, expansionZoom }) {
    setTappedDeal(cluster ? null : deals[0]);
    if (!cluster) return;
    if (expansionZoom > MAX_EXPANSION_ZOOM) {
      setClusterDeals(deals);
    } else {
      const scale = 2 ** (expansionZoom + 0.25 - view.zoom);
      moveTo({ lat, lng, radiusMiles: view.radiusMiles / scale });
    }
  }

  function handleCardLayout({ nativeEvent: { layout } }) {
    const coveredHeight = CARD_OFFSET + layout.height;
    const uncoveringRegion = findUncoveringRegion(
      view,
      selectedDeal,
      coveredHeight,
    );
    if (uncoveringRegion) moveTo(uncoveringRegion);
  }

  function handleSearchHere() {
    const { lat, lng, bounds } = view;
    const milesToCorner = Math.ceil(
      milesBetween(view, { lat: bounds.south, lng: bounds.east }),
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

  function openFromCluster(deal) {
    setClusterDeals(null);
    onOpen(deal);
  }

  return (
    <View style={styles.fill}>
      <MapView
        accessibilityLabel="Map of deals"
        region={region}
        circle={circle ?? undefined}
        pins={pins}
        onPinPress={handlePinPress}
        onPress={() => setTappedDeal(null)}
        onRegionChange={handleRegionChange}
        style={styles.fill}
      />
      {selectedDeal ? (
        <View
          key={selectedDeal.id}
          testID="map-card"
          style={[styles.overlay, styles.bottom]}
          onLayout={handleCardLayout}
        >
          <RowGroup>
            <MapDealRow
              deal={selectedDeal}
              onPress={() => onOpen(selectedDeal)}
            />
          </RowGroup>
        </View>
      ) : (
        <>
          <View style={[styles.overlay, styles.top]}>
            {coverage && (
              <View>
                <Chip tone="ink" label={coverage} />
              </View>
            )}
            {hasMoved && (
              <PillButton
                label="Search this area"
                icon="search"
                style={styles.floating}
                onPress={handleSearchHere}
              />
            )}
          </View>
          <View style={[styles.overlay, styles.bottom]}>
            {isComplete && feed.deals.length === 0 && (
              <EmptyViewNotice
                criteria={criteria}
                sort={sort}
                view={view}
                onMove={moveTo}
              />
            )}
            {feed.status === "failed" && (
              <Notice tone="danger" text="The deals didn’t load.">
                <TextButton
                  label="Try again"
                  color="danger"
                  onPress={feed.retry}
                />
              </Notice>
            )}
          </View>
        </>
      )}
      {clusterDeals && (
        <Sheet
          title={`${clusterDeals.length} deals here`}
          onClose={() => setClusterDeals(null)}
        >
          <RowGroup bare>
            {clusterDeals.map((deal) => (
              <MapDealRow
                key={deal.id}
                deal={deal}
                onPress={() => openFromCluster(deal)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    ...theme.column,
    position: "absolute",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    pointerEvents: "box-none",
  },
  top: { top: theme.space.md, alignItems: "center" },
  bottom: { bottom: CARD_OFFSET },
  floating: { boxShadow: theme.shadow.floating },
});

export default FeedMap;
