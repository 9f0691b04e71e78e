import { FormProvider } from "react-hook-form";
import {
  criteriaToForm,
  filtersFormSchema,
  NO_CRITERIA,
} from "@gablemark/domain";
import PillButton from "../../components/common/PillButton";
import CriteriaFields from "../../components/feed/CriteriaFields";
import Footer from "../../components/layout/Footer";
import Screen from "../../components/layout/Screen";
import { useFeedCriteria } from "../../hooks/useFeed";
import useSchemaForm from "../../hooks/useSchemaForm";
import { toTab } from "../../utils/destinations";

function Filters({ criteria, onApply }) {
  const form = useSchemaForm(filtersFormSchema, {
    criteria: criteriaToForm(criteria),
    placeQuery: "",
  });
  return (
    <Screen
      title="Filters"
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Footer>
          <PillButton
            label="Clear all"
            kind="onInk"
            onPress={() => onApply(NO_CRITERIA)}
          />
          <PillButton
            label="Show deals"
            grow
            onPress={form.handleSubmit((filters) => onApply(filters.criteria))}
          />
        </Footer>
      }
    >
      <FormProvider {...form}>
        <CriteriaFields />
      </FormProvider>
    </Screen>
  );
}

function FiltersScreen({ navigation }) {
  const [criteria, setCriteria] = useFeedCriteria();

  function handleApply(newCriteria) {
    setCriteria(newCriteria);
    navigation.navigate(...toTab("Feed"));
  }

  return criteria ? (
    <Filters criteria={criteria} onApply={handleApply} />
  ) : (
    <Screen title="Filters" />
  );
}

export default FiltersScreen;
