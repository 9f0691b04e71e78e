import { useState } from "react";
import { criteriaOf, MOST_SAVED_SEARCHES } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import Chip from "../../components/common/Chip";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import { Column, Row } from "../../components/common/Stack";
import Toggle from "../../components/common/Toggle";
import ListScreen from "../../components/layout/ListScreen";
import { useFeedCriteria } from "../../hooks/useFeed";
import { useSavedSearches, useSaveSearch } from "../../hooks/useSavedSearches";
import { activeFilters } from "../../utils/deals";
import { toTab } from "../../utils/destinations";

function SearchCard({ search, onApply, onEdit }) {
  const { id: searchId, label, notify } = search;
  const save = useSaveSearch();
  // The switch shows `pendingNotify` until the listener delivers the saved value.
  const [pendingNotify, setPendingNotify] = useState(null);
  if (pendingNotify === notify) setPendingNotify(null);
  const isAlerting = pendingNotify ?? notify;

  async function handleToggle(nextNotify) {
    if (save.busy) return;
    setPendingNotify(nextNotify);
    const result = await save.run({
      searchId,
      label,
      notify: nextNotify,
      criteria: criteriaOf(search),
    });
    if (result.status === "failed") setPendingNotify(null);
  }

  return (
    <Card>
      <Column gap="none">
        <Row>
          <AppText variant="title" grow>
            {label}
          </AppText>
          <AppText aria-hidden variant="caption">
            {isAlerting ? "Alerts on" : "Alerts off"}
          </AppText>
          <Toggle
            label={`Alerts for ${label}`}
            value={isAlerting}
            onChange={handleToggle}
          />
        </Row>
        <Row gap="xs" wrap>
          <Chip label={search.placeName || "Anywhere"} tone="good" />
          {activeFilters(search).map((filter) => (
            <Chip key={filter.label} label={filter.label} />
          ))}
        </Row>
      </Column>
      <Notice tone="danger" text={save.error?.message} />
      <Row>
        <PillButton
          label="Edit"
          spokenLabel={`Edit ${label}`}
          kind="outline"
          onPress={onEdit}
        />
        <PillButton
          label="Show deals"
          spokenLabel={`Show deals for ${label}`}
          grow
          onPress={onApply}
        />
      </Row>
    </Card>
  );
}

function SavedSearchesScreen({ navigation }) {
  const [, setCriteria] = useFeedCriteria();
  const searches = useSavedSearches();
  const rows = [...(searches.data ?? [])].sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  const openFeed = () => navigation.navigate(...toTab("Feed"));

  function handleApply(search) {
    setCriteria(criteriaOf(search));
    navigation.navigate("Feed", { searchId: search.id });
  }

  return (
    <ListScreen
      home
      loose
      title="Saved searches"
      queryResult={searches}
      sections={[{ title: `${rows.length} of ${MOST_SAVED_SEARCHES}`, rows }]}
      renderRow={(search) => (
        <SearchCard
          search={search}
          onApply={() => handleApply(search)}
          onEdit={() =>
            navigation.navigate("SavedSearch", { searchId: search.id })
          }
        />
      )}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title="No saved searches yet"
          text="Set filters on the feed and tap Save. We’ll tell you the moment a matching deal goes live."
        >
          <PillButton label="Find deals" onPress={openFeed} />
        </EmptyState>
      }
    >
      {rows.length > 0 && (
        <Card>
          <Intro
            title="Be first to know"
            text="With alerts on, we tell you the moment a matching deal goes live."
          />
        </Card>
      )}
    </ListScreen>
  );
}

export default SavedSearchesScreen;
