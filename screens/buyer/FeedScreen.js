import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount, NO_CRITERIA, searchCircle } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import EmptyState from "../../components/common/EmptyState";
import PillButton from "../../components/common/PillButton";
import Skeleton from "../../components/common/Skeleton";
import DealCard from "../../components/feed/DealCard";
import FeedControls from "../../components/feed/FeedControls";
import FeedMap, { NO_MATCHES } from "../../components/feed/FeedMap";
import ListScreen from "../../components/layout/ListScreen";
import Page from "../../components/layout/Page";
import ScreenFrame from "../../components/layout/ScreenFrame";
import { useDealCacheWriter } from "../../hooks/useDeal";
import useFeed, { useFeedCriteria, useFeedSort } from "../../hooks/useFeed";
import usePosition from "../../hooks/usePosition";
import { useOwnQualification } from "../../hooks/useQualification";
import { activeFilters, joinWithDots, WHOLE_COUNTRY } from "../../utils/deals";

const STARTING_MILES = 12;

/** "12 deals · distance from Columbus, OH". A stored copy has no count, since it may be partial. */
function describeResults({ deals, confirmed, hasMore }, origin) {
  const count = hasMore
    ? `${deals.length}+ deals`
    : formatCount(deals.length, "deal");
  return joinWithDots(
    confirmed ? count : "Last seen",
    origin && `distance from ${origin.name}`,
  );
}

function Feed({ onOpen, ...choices }) {
  const { criteria, onCriteria, sort } = choices;
  const [view, setView] = useState("list");
  const feed = useFeed(criteria, sort);
  // The map is where location earns its prompt; the list uses it only once it is allowed.
  const [mayAsk, setMayAsk] = useState(false);
  if (view === "map" && !mayAsk) setMayAsk(true);
  const position = usePosition({ ask: mayAsk });
  const firstMarket = useOwnQualification().data?.marketPlaces[0];
  const home = position ? { ...position, name: "you" } : firstMarket;
  const circle = searchCircle(criteria);
  const origin = circle ? { ...circle, name: criteria.placeName } : home;
  const controls = <FeedControls {...choices} view={view} onView={setView} />;

  if (view === "map") {
    return (
      <ScreenFrame home title="Deals">
        <View style={styles.mapControls}>
          <Page lead>{controls}</Page>
        </View>
        <FeedMap
          feed={feed}
          criteria={criteria}
          center={
            home
              ? { lat: home.lat, lng: home.lng, radiusMiles: STARTING_MILES }
              : WHOLE_COUNTRY
          }
          onCriteria={onCriteria}
          onOpen={onOpen}
        />
      </ScreenFrame>
    );
  }
  return (
    <ListScreen
      home
      loose
      title="Deals"
      queryResult={feed}
      sections={[{ title: describeResults(feed, origin), rows: feed.deals }]}
      renderRow={(deal) => (
        <DealCard deal={deal} origin={origin} onPress={() => onOpen(deal)} />
      )}
      empty={
        <EmptyState
          icon="search"
          title={NO_MATCHES}
          text="Or save this search, and we’ll tell you when a deal fits it."
        >
          {activeFilters(criteria).length > 0 && (
            <PillButton
              label="Clear all filters"
              kind="outline"
              onPress={() => onCriteria(NO_CRITERIA)}
            />
          )}
        </EmptyState>
      }
    >
      {controls}
      {feed.deals.length > 0 && (
        <AppText variant="caption">
          Spread is after-repair value less price and repairs.
        </AppText>
      )}
    </ListScreen>
  );
}

function FeedScreen({ navigation }) {
  const [criteria, setCriteria] = useFeedCriteria();
  const [sort, setSort] = useFeedSort();
  const storeListing = useDealCacheWriter();

  function handleOpen(deal) {
    storeListing(deal);
    navigation.navigate("DealView", { dealId: deal.id });
  }

  if (!criteria || !sort) {
    return (
      <ScreenFrame home title="Deals">
        <Page lead>
          <Skeleton />
        </Page>
      </ScreenFrame>
    );
  }
  return (
    <Feed
      criteria={criteria}
      onCriteria={setCriteria}
      sort={sort}
      onSort={setSort}
      onOpen={handleOpen}
    />
  );
}

const styles = StyleSheet.create({
  // Outside a scroll view, the page's ink backdrop would cover the header.
  mapControls: { overflow: "hidden" },
});

export default FeedScreen;
