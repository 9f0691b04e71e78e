import { NO_CRITERIA } from "@gablemark/domain";
import useFeed from "../../hooks/useFeed";
import {
  activeFilters,
  formatPagedCount,
  joinWithDots,
} from "../../utils/deals";
import AppText from "../common/AppText";
import EmptyState from "../common/EmptyState";
import PillButton from "../common/PillButton";
import ListScreen from "../layout/ListScreen";
import DealCard from "./DealCard";

export const NO_MATCHES = "No deals match — widen your filters.";

/** "12 deals · distance from Columbus, OH". Stored deals have no count, since they may be partial. */
function describeResults(
  { deals, confirmed, hasMore, canLookFurther },
  origin,
) {
  const count = formatPagedCount(
    { count: deals.length, hasMore: hasMore || canLookFurther },
    "deal",
  );
  return joinWithDots(
    confirmed ? count : "Last seen",
    origin && `distance from ${origin.name}`,
  );
}

const NoMatches = ({ criteria, onCriteria }) => (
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
);

const LookFurther = ({ feed }) => (
  <EmptyState
    icon="search"
    title={feed.deals.length > 0 ? "There may be more" : "No matches so far"}
    text="The last deals we checked lie just outside your search area."
  >
    <PillButton
      label="Look further"
      kind="outline"
      onPress={feed.lookFurther}
    />
  </EmptyState>
);

/** The feed as a screen of cards, under its `children`. `origin` is where distances are measured from. */
function FeedList({
  criteria,
  sort,
  origin,
  scrollKey,
  onCriteria,
  onOpen,
  children,
}) {
  const feed = useFeed(criteria, sort);
  return (
    <ListScreen
      home
      loose
      title="Deals"
      queryResult={feed}
      scrollKey={scrollKey}
      sections={[{ title: describeResults(feed, origin), rows: feed.deals }]}
      renderRow={(deal) => (
        <DealCard deal={deal} origin={origin} onPress={() => onOpen(deal)} />
      )}
      empty={
        !feed.canLookFurther && (
          <NoMatches criteria={criteria} onCriteria={onCriteria} />
        )
      }
      after={feed.canLookFurther && <LookFurther feed={feed} />}
    >
      {children}
      {feed.deals.length > 0 && (
        <AppText variant="caption">
          Spread is after-repair value less price and repairs.
        </AppText>
      )}
    </ListScreen>
  );
}

export default FeedList;
