import { criteriaOf, MOST_SAVED_SEARCHES } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import { Column, Row } from "../../components/common/Stack";
import Toggle from "../../components/common/Toggle";
import ListScreen from "../../components/layout/ListScreen";
import { useSession } from "../../context/SessionContext";
import { useFeedCriteria } from "../../hooks/useFeed";
import useLive from "../../hooks/useLive";
import useServerAction from "../../hooks/useServerAction";
import { savedSearchesSource } from "../../services/FeedService";
import { displayFilters, dotted } from "../../utils/deals";
import { toTab } from "../../utils/destinations";

function SearchCard({ search, onApply, onEdit }) {
  const { id: searchId, label, notify } = search;
  const save = useServerAction("searches.save");
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Column gap="hair" grow>
          <AppText variant="title">{label}</AppText>
          <AppText variant="caption">
            {dotted(search.placeName, displayFilters(search))}
          </AppText>
        </Column>
        <Row>
          <AppText aria-hidden variant="caption">
            {notify ? "Alerts on" : "Alerts off"}
          </AppText>
          <Toggle
            label={`Alerts for ${label}`}
            value={notify}
            onChange={(wanted) =>
              save.run({
                searchId,
                label,
                notify: wanted,
                criteria: criteriaOf(search),
              })
            }
          />
        </Row>
      </Row>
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
  const { uid } = useSession();
  const [, setCriteria] = useFeedCriteria();
  const searches = useLive(savedSearchesSource(uid), { copy: "searches" });
  const rows = [...(searches.data ?? [])].sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  const openFeed = () => navigation.navigate(...toTab("Feed"));

  function handleApply(search) {
    setCriteria(criteriaOf(search));
    openFeed();
  }

  return (
    <ListScreen
      home
      loose
      title="Saved searches"
      live={searches}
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
