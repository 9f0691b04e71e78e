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
import useFormTask from "../../hooks/useFormTask";
import {
  useDeleteSearch,
  useSavedSearches,
  useSaveSearch,
} from "../../hooks/useSavedSearches";
import useSchemaForm from "../../hooks/useSchemaForm";
import { toTab } from "../../utils/destinations";

function SearchEditor({ search, onDone }) {
  const { id: searchId, label, notify } = search;
  const form = useSchemaForm(savedSearchFormSchema, {
    label,
    notify,
    criteria: criteriaToForm(criteriaOf(search)),
    placeQuery: "",
  });
  const save = useFormTask(form, useSaveSearch());
  const removal = useDeleteSearch();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleSave({ placeQuery, ...changes }) {
    const { status } = await save.run({ searchId, ...changes });
    if (status === "succeeded") onDone();
  }

  async function handleDelete() {
    const { status } = await removal.run(searchId);
    if (status === "succeeded") onDone();
  }

  return (
    <Screen
      title="Edit search"
      hasUnsavedChanges={save.hasUnsavedChanges}
      action={
        <IconButton
          icon="trash-outline"
          label="Delete search"
          color="card"
          onPress={() => setIsDeleting(true)}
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
      {isDeleting && (
        <ConfirmSheet
          title={`Delete “${label}”?`}
          text="Its alerts stop too."
          confirmLabel="Delete"
          keepLabel="Keep it"
          task={removal}
          onConfirm={handleDelete}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

function SavedSearchScreen({ navigation, route }) {
  const searches = useSavedSearches();
  const search =
    searches.data?.find(({ id }) => id === route.params.searchId) ?? null;

  function handleDone() {
    // After a slow save, the user may be on another screen.
    if (navigation.isFocused()) navigation.navigate(...toTab("SavedSearches"));
  }

  return (
    <LoadedScreen
      queryResult={{ ...searches, data: search }}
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
          onDone={handleDone}
        />
      )}
    </LoadedScreen>
  );
}

export default SavedSearchScreen;
