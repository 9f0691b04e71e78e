import { useState } from "react";
import { FormProvider } from "react-hook-form";
import {
  criteriaOf,
  criteriaToForm,
  savedSearchFormSchema,
} from "@gablemark/domain";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import CriteriaFields, {
  SearchNamingFields,
} from "../../components/feed/CriteriaFields";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import ConfirmSheet from "../../components/modals/ConfirmSheet";
import { useAdapters } from "../../context/AdaptersContext";
import { useSession } from "../../context/SessionContext";
import useLive from "../../hooks/useLive";
import useSchemaForm from "../../hooks/useSchemaForm";
import useServerAction, { useTask } from "../../hooks/useServerAction";
import {
  deleteSavedSearch,
  savedSearchesSource,
} from "../../services/FeedService";

function SearchEditor({ search, onDone }) {
  const { id: searchId, label, notify } = search;
  const { backend } = useAdapters();
  const form = useSchemaForm(savedSearchFormSchema, {
    label,
    notify,
    criteria: criteriaToForm(criteriaOf(search)),
  });
  const save = useServerAction("searches.save");
  const removal = useTask(() =>
    deleteSavedSearch(backend, searchId).then(onDone),
  );
  const [deleting, setDeleting] = useState(false);

  async function handleSave({ placeQuery, ...changes }) {
    if (await save.run({ searchId, ...changes })) onDone();
  }

  return (
    <Screen
      title="Edit search"
      action={
        <IconButton
          icon="trash-outline"
          label="Delete search"
          color="card"
          onPress={() => setDeleting(true)}
        />
      }
      footer={
        <SendFooter
          task={save}
          label="Save changes"
          onPress={form.handleSubmit(handleSave)}
        />
      }
    >
      <FormProvider {...form}>
        <Card gap="none">
          <SearchNamingFields />
        </Card>
        <CriteriaFields />
      </FormProvider>
      {deleting && (
        <ConfirmSheet
          title={`Delete “${label}”?`}
          text="Its alerts stop too."
          confirmLabel="Delete"
          keepLabel="Keep it"
          task={removal}
          onConfirm={removal.run}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

function SavedSearchScreen({ navigation, route }) {
  const searches = useLive(savedSearchesSource(useSession().uid), {
    copy: "searches",
  });
  const search =
    searches.data?.find(({ id }) => id === route.params.searchId) ?? null;
  return (
    <LoadedScreen
      live={{ ...searches, data: search }}
      title="Edit search"
      gone={
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="This search is deleted"
        />
      }
    >
      {() => (
        <SearchEditor
          key={JSON.stringify([
            search.label,
            search.notify,
            criteriaOf(search),
          ])}
          search={search}
          onDone={() => navigation.goBack()}
        />
      )}
    </LoadedScreen>
  );
}

export default SavedSearchScreen;
