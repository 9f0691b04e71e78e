import { useState } from "react";
import { DISPLAY_STATUSES } from "@gablemark/domain";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import PillGroup from "../../components/common/PillGroup";
import TextButton from "../../components/common/TextButton";
import ListScreen from "../../components/layout/ListScreen";
import RecordRow from "../../components/review/RecordRow";
import SearchButton from "../../components/review/SearchButton";
import StatsFigures from "../../components/review/StatsFigures";
import useDealsByStatus from "../../hooks/useDealsByStatus";
import useNow from "../../hooks/useNow";
import useReviewStats from "../../hooks/useReviewStats";

const EMPTY_TEXTS = {
  live: "Deals you accept from the queue appear here.",
  under_contract: "Open a live deal to mark it once a buyer signs.",
  sold: "Open a deal under contract to mark it once it closes.",
  fell_through: "Deals whose contract did not close appear here.",
  rejected: "Deals waiting on their wholesaler’s fixes appear here.",
  withdrawn: "Deals that wholesalers take back appear here.",
};

const STATUSES = Object.keys(EMPTY_TEXTS).map((value) => ({
  value,
  label: DISPLAY_STATUSES[value].label,
}));

function DealsByStatusScreen({ navigation }) {
  const now = useNow();
  const [status, setStatus] = useState("live");
  const deals = useDealsByStatus(status);
  const stats = useReviewStats().data?.stats;

  return (
    <ListScreen
      home
      title="Deals"
      queryResult={deals}
      sections={[{ title: "Latest first", rows: deals.data ?? [] }]}
      renderRow={(deal) => <RecordRow deal={deal} now={now} />}
      empty={
        <EmptyState
          icon="home-outline"
          title="None right now"
          text={EMPTY_TEXTS[status]}
        />
      }
    >
      <Card>
        <StatsFigures stats={stats} />
        <TextButton
          label="Reviewers and reasons"
          icon="stats-chart"
          onPress={() => navigation.navigate("ReviewStats")}
        />
      </Card>
      <SearchButton />
      <PillGroup
        label="Status"
        scrolls
        options={STATUSES}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}

export default DealsByStatusScreen;
