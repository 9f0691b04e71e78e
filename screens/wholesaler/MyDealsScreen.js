import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { formatCount, getDisplayStatus } from "@gablemark/domain";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import TextButton from "../../components/common/TextButton";
import CountFilter from "../../components/deals/CountFilter";
import DraftRow from "../../components/deals/DraftRow";
import MyDealRow from "../../components/deals/MyDealRow";
import ListScreen from "../../components/layout/ListScreen";
import { useDealIdsAwaitingAnswer } from "../../hooks/useConversation";
import { useNewDealDrafts } from "../../hooks/useDraft";
import useNow from "../../hooks/useNow";
import {
  useDealsToFix,
  useFirstClosingDeal,
  useOwnDealCounts,
  useOwnDeals,
  useOwnDealsByStatus,
} from "../../hooks/useOwnDeals";
import { useUnsentEdits } from "../../hooks/useUnsentEdits";

const GROUPS = {
  "In review": ["submitted"],
  "On the market": ["live", "under_contract"],
  Closed: ["sold", "withdrawn", "fell_through"],
};

/** A rejected deal has its own task, and a closed one needs no answer. */
const QUESTION_STATUSES = ["submitted", "live", "under_contract"];

const FILTER_LABELS = { submitted: "In review", live: "Live", sold: "Sold" };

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

/** The lead card's headline, and the deal and screen that its button opens. */
function findNextTask({
  unsentEdits,
  questionedDeal,
  dealsToFix,
  toFixCount,
  closingDeal,
}) {
  if (unsentEdits.length > 0)
    return {
      title: "Some edits weren’t sent",
      buttonLabel: "See the edits",
      deal: { id: unsentEdits[0].draftId },
    };
  if (questionedDeal)
    return {
      title: "A reviewer has a question",
      buttonLabel: "Read and answer",
      deal: questionedDeal,
      screen: "Conversation",
    };
  if (dealsToFix.length > 0)
    return {
      title: `${formatCount(toFixCount, "deal needs", "deals need")} changes`,
      buttonLabel: "See the advice",
      deal: dealsToFix[0],
    };
  if (closingDeal)
    return {
      title: "A closing date needs you",
      buttonLabel: "Check the closing date",
      deal: closingDeal,
    };
  return { title: "Nothing needs you now" };
}

function Overview({ task, counts, statusFilter, onFilterChange, onOpen }) {
  return (
    <Card>
      <Intro title={task.title} />
      <CountFilter
        label="Show only"
        options={Object.entries(FILTER_LABELS).map(([status, label]) => ({
          value: status,
          label,
          count: counts?.[status],
        }))}
        value={statusFilter}
        onChange={onFilterChange}
      />
      {task.deal && (
        <PillButton
          label={task.buttonLabel}
          kind="outline"
          onPress={() => onOpen(task.deal, task.screen)}
        />
      )}
    </Card>
  );
}

function MyDealsScreen({ navigation }) {
  const now = useNow();
  const unsentEdits = useUnsentEdits();
  const [showsArchive, setShowsArchive] = useState(false);
  const [statusFilter, setStatusFilter] = useState(null);
  const filtered = useOwnDealsByStatus(statusFilter);
  const latest = useOwnDeals();
  // Asked for separately, so that an old rejection can't fall off the first page.
  const rejected = useDealsToFix();
  const closingDeal = useFirstClosingDeal();
  const awaitingIds = useDealIdsAwaitingAnswer();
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

  const handleOpen = ({ id }, screen = "DealDetail") =>
    navigation.navigate(screen, { dealId: id });
  const handleDraft = (dealId) => navigation.navigate("NewDeal", { dealId });

  const task = findNextTask({
    unsentEdits,
    questionedDeal: deals.find(
      (deal) =>
        awaitingIds.includes(deal.id) &&
        QUESTION_STATUSES.includes(getDisplayStatus(deal)),
    ),
    dealsToFix: toFix,
    toFixCount: Math.max(counts?.toFix ?? 0, toFix.length),
    closingDeal,
  });

  const fullListProps = {
    queryResult: {
      ...latest,
      loadMore: () => [latest, rejected].forEach((list) => list.loadMore()),
    },
    sections: [
      { title: "Needs your attention", rows: toFix },
      { title: "Drafts", rows: drafts },
      ...Object.entries(GROUPS).map(([title, statuses]) => ({
        title,
        rows: deals.filter((deal) => statuses.includes(getDisplayStatus(deal))),
      })),
      { title: "Archived", rows: showsArchive ? archived : [] },
    ],
    empty: deals.length === 0 && <FirstDeal />,
    after: archived.length > 0 && (
      <TextButton
        centered
        label={
          showsArchive ? "Hide archived" : `Show ${archived.length} archived`
        }
        onPress={() => setShowsArchive(!showsArchive)}
      />
    ),
  };

  const filteredListProps = {
    queryResult: filtered,
    sections: [
      { title: FILTER_LABELS[statusFilter], rows: filtered.data ?? [] },
    ],
    empty: <EmptyState icon="home-outline" title="None right now" />,
    after: (
      <TextButton
        centered
        label="Show all deals"
        onPress={() => setStatusFilter(null)}
      />
    ),
  };

  return (
    <ListScreen
      home
      title="My Deals"
      {...(statusFilter ? filteredListProps : fullListProps)}
      renderRow={(row) =>
        row.status ? (
          <MyDealRow deal={row} now={now} onPress={() => handleOpen(row)} />
        ) : (
          <DraftRow draft={row} now={now} onPress={() => handleDraft(row.id)} />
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
        <Overview
          task={task}
          counts={counts}
          statusFilter={statusFilter}
          onFilterChange={setStatusFilter}
          onOpen={handleOpen}
        />
      )}
    </ListScreen>
  );
}

export default MyDealsScreen;
