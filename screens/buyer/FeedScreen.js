import { useState } from "react";
import { NO_CRITERIA, searchCircle } from "@gablemark/domain";
import EmptyState from "../../components/common/EmptyState";
import PillButton from "../../components/common/PillButton";
import Skeleton from "../../components/common/Skeleton";
import DealCard from "../../components/feed/DealCard";
import FeedControls from "../../components/feed/FeedControls";
import FeedMap, { NO_MATCHES } from "../../components/feed/FeedMap";
import ListScreen from "../../components/layout/ListScreen";
import Page from "../../components/layout/Page";
import ScreenFrame from "../../components/layout/ScreenFrame";
import { useSession } from "../../context/SessionContext";
import useFeed, { useFeedCriteria } from "../../hooks/useFeed";
import useLive from "../../hooks/useLive";
import usePosition from "../../hooks/usePosition";
import useRemembered from "../../hooks/useRemembered";
import { qualificationSource } from "../../services/AccountService";
import { activeFilters, WHOLE_COUNTRY } from "../../utils/deals";

const STARTING_MILES = 12;

function Feed({ onOpen, ...choices }) {
  const { criteria, onCriteria, sort } = choices;
  const { uid } = useSession();
  const [view, setView] = useState("list");
  const feed = useFeed(criteria, sort);
  // The map is where location earns its prompt; the list uses it only once it is allowed.
  const [mayAsk, setMayAsk] = useState(false);
  if (view === "map" && !mayAsk) setMayAsk(true);
  const position = usePosition({ ask: mayAsk });
  const firstMarket = useLive(qualificationSource(uid), {
    copy: "qualification",
  }).data?.marketPlaces[0];
  const home = position ?? firstMarket;
  const controls = <FeedControls {...choices} view={view} onView={setView} />;

  if (view === "map") {
    return (
      <ScreenFrame home title="Deals">
        <Page lead>{controls}</Page>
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
      live={feed}
      sections={[{ rows: feed.deals }]}
      renderRow={(deal) => (
        <DealCard
          deal={deal}
          origin={searchCircle(criteria) ?? home}
          onPress={() => onOpen(deal)}
        />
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
    </ListScreen>
  );
}

function FeedScreen({ navigation }) {
  const [criteria, setCriteria] = useFeedCriteria();
  const [sort, setSort] = useRemembered("feed-sort", "newest");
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
      onOpen={({ id }) => navigation.navigate("DealView", { dealId: id })}
    />
  );
}

export default FeedScreen;
