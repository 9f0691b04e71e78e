import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { formatCount } from "@gablemark/domain";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Figures from "../../components/common/Figures";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import TextButton from "../../components/common/TextButton";
import DraftRow from "../../components/deals/DraftRow";
import MyDealRow from "../../components/deals/MyDealRow";
import ListScreen from "../../components/layout/ListScreen";
import { useNewDealDrafts } from "../../hooks/useDraft";
import useNow from "../../hooks/useNow";
import {
  useDealsToFix,
  useOwnDealCounts,
  useOwnDeals,
} from "../../hooks/useOwnDeals";

const GROUPS = {
  "In review": ["submitted"],
  "On the market": ["live", "under_contract"],
  Closed: ["sold", "withdrawn"],
};

function FirstDeal() {
  return (
    <>
      <EmptyState
        icon="home-outline"
        title="No deals yet — submit your first property."
      />
      <Section title="How it works">
        <RowGroup>
          <ListRow
            icon="camera-outline"
            title="Send the address, numbers and photos"
          />
          <ListRow
            icon="time-outline"
            title="A reviewer answers within 24 hours"
          />
          <ListRow
            icon="people-outline"
            title="It goes to pre-qualified buyers, or you learn exactly what would make it sell"
          />
        </RowGroup>
      </Section>
    </>
  );
}

function Overview({ counts, dealsToFix, onOpen }) {
  const [firstToFix] = dealsToFix;
  const toFixCount = Math.max(counts?.toFix ?? 0, dealsToFix.length);
  return (
    <Card>
      <Intro
        title={
          firstToFix
            ? `${formatCount(toFixCount, "deal needs", "deals need")} changes`
            : "Nothing needs you now"
        }
      />
      <Figures
        figures={[
          { label: "In review", value: counts?.submitted ?? "–" },
          { label: "Live", value: counts?.live ?? "–" },
          { label: "Sold", value: counts?.sold ?? "–" },
        ]}
      />
      {firstToFix && (
        <PillButton label="See the advice" onPress={() => onOpen(firstToFix)} />
      )}
    </Card>
  );
}

function MyDealsScreen({ navigation }) {
  const now = useNow();
  const [showsArchive, setShowsArchive] = useState(false);
  const latest = useOwnDeals();
  // Asked for separately, so that an old rejection can't fall off the first page.
  const rejected = useDealsToFix();
  const deals = latest.data ?? [];
  const toFix = (rejected.data ?? []).filter(
    ({ id }) =>
      !deals.some(
        (deal) =>
          deal.id === id && (deal.status !== "rejected" || deal.archived),
      ),
  );
  const drafts = useNewDealDrafts().filter(
    ({ id }) => !deals.some((deal) => deal.id === id),
  );
  const archived = deals.filter((deal) => deal.archived);
  const counts = useOwnDealCounts(
    deals.length > 0 && `${deals[0].updatedAt} ${toFix.length}`,
  );

  const handleOpen = ({ id }) =>
    navigation.navigate("DealDetail", { dealId: id });
  const handleDraft = (dealId) => navigation.navigate("NewDeal", { dealId });

  return (
    <ListScreen
      home
      title="My Deals"
      queryResult={{
        ...latest,
        loadMore: () => [latest, rejected].forEach((list) => list.loadMore()),
      }}
      sections={[
        { title: "Needs your attention", rows: toFix },
        { title: "Drafts", rows: drafts },
        ...Object.entries(GROUPS).map(([title, statuses]) => ({
          title,
          rows: deals.filter(({ status }) => statuses.includes(status)),
        })),
        { title: "Archived", rows: showsArchive ? archived : [] },
      ]}
      renderRow={(row) =>
        row.status ? (
          <MyDealRow deal={row} now={now} onPress={() => handleOpen(row)} />
        ) : (
          <DraftRow draft={row} now={now} onPress={() => handleDraft(row.id)} />
        )
      }
      empty={deals.length === 0 && <FirstDeal />}
      after={
        archived.length > 0 && (
          <TextButton
            centered
            label={
              showsArchive
                ? "Hide archived"
                : `Show ${archived.length} archived`
            }
            onPress={() => setShowsArchive(!showsArchive)}
          />
        )
      }
      lead={deals.length > 0 || drafts.length === 0}
      floating={
        <PillButton
          label="New deal"
          icon="add"
          onPress={() => handleDraft(randomUUID())}
        />
      }
    >
      {deals.length > 0 && (
        <Overview counts={counts} dealsToFix={toFix} onOpen={handleOpen} />
      )}
    </ListScreen>
  );
}

export default MyDealsScreen;
