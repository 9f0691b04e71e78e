import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { searchCircle } from "@gablemark/domain";
import Skeleton from "../../components/common/Skeleton";
import FeedControls from "../../components/feed/FeedControls";
import FeedList from "../../components/feed/FeedList";
import FeedMap from "../../components/feed/FeedMap";
import Page from "../../components/layout/Page";
import ScreenFrame from "../../components/layout/ScreenFrame";
import { useDealCacheWriter } from "../../hooks/useDeal";
import { useFeedCriteria, useFeedSort } from "../../hooks/useFeed";
import usePosition from "../../hooks/usePosition";
import { useOwnQualification } from "../../hooks/useQualification";
import { WHOLE_COUNTRY } from "../../utils/deals";

const STARTING_MILES = 12;

function Feed({ scrollKey, cameraKey, onOpen, ...choices }) {
  const { criteria, onCriteria, sort } = choices;
  const [view, setView] = useState("list");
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
          cameraKey={cameraKey}
          criteria={criteria}
          sort={sort}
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
    <FeedList
      criteria={criteria}
      sort={sort}
      origin={origin}
      scrollKey={scrollKey}
      onCriteria={onCriteria}
      onOpen={onOpen}
    >
      {controls}
    </FeedList>
  );
}

function FeedScreen({ navigation, route }) {
  const [criteria, setCriteria] = useFeedCriteria();
  const [sort, setSort] = useFeedSort();
  const cacheDeal = useDealCacheWriter();
  // Opening a saved search replaces `route.params`, even if its criteria are already applied.
  const scrollKey = useMemo(
    () => [criteria, sort, route.params],
    [criteria, sort, route.params],
  );

  function handleOpen(deal) {
    cacheDeal(deal);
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
      cameraKey={route.params}
      criteria={criteria}
      onCriteria={setCriteria}
      sort={sort}
      onSort={setSort}
      scrollKey={scrollKey}
      onOpen={handleOpen}
    />
  );
}

const styles = StyleSheet.create({
  // Outside a scroll view, the page's ink backdrop would cover the header.
  mapControls: { overflow: "hidden" },
});

export default FeedScreen;
