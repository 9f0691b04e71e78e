import { useMemo } from "react";
import Supercluster from "supercluster";
import { formatCount, formatDollars } from "@gablemark/domain";
import { shortDollars } from "../../utils/deals";

// Deals that share a ZIP code's center never part, so they stay one cluster and open as a list.
const CLUSTERING = { radius: 56, maxZoom: 22 };

const toFeature = (deal) => ({
  type: "Feature",
  properties: { deal },
  geometry: { type: "Point", coordinates: [deal.lng, deal.lat] },
});

const buildDealPin = (deal, selected) => ({
  id: deal.id,
  lat: deal.lat,
  lng: deal.lng,
  label: shortDollars(deal.askingPrice),
  accessibilityLabel: `${deal.address}, ${formatDollars(deal.askingPrice)}`,
  selected,
  deals: [deal],
});

function buildClusterPin(clusterIndex, { id, geometry }) {
  const [lng, lat] = geometry.coordinates;
  const deals = clusterIndex
    .getLeaves(id, Infinity)
    .map(({ properties }) => properties.deal);
  return {
    id: `cluster-${id}`,
    lat,
    lng,
    cluster: true,
    label: String(deals.length),
    accessibilityLabel: formatCount(deals.length, "deal"),
    deals,
    expansionZoom: clusterIndex.getClusterExpansionZoom(id),
  };
}

/**
 * The map's pins for `deals` in `view`. Each has its `deals`, and a cluster the
 * `expansionZoom` at which it splits. `selectedDeal` always has a pin of its own.
 */
export default function useDealPins(deals, view, selectedDeal) {
  const selectedId = selectedDeal?.id;
  const clusterIndex = useMemo(
    () =>
      new Supercluster(CLUSTERING).load(
        deals.filter(({ id }) => id !== selectedId).map(toFeature),
      ),
    [deals, selectedId],
  );
  if (!view) return [];

  const { west, south, east, north } = view.bounds;
  const pins = clusterIndex
    .getClusters([west, south, east, north], Math.floor(view.zoom))
    .map((feature) =>
      feature.properties.cluster
        ? buildClusterPin(clusterIndex, feature)
        : buildDealPin(feature.properties.deal, false),
    );
  return selectedDeal ? [...pins, buildDealPin(selectedDeal, true)] : pins;
}
