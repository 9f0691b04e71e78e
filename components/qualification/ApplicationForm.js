import { FormProvider } from "react-hook-form";
import {
  applicationFormSchema,
  BLANK_APPLICATION_FORM,
  buildApplicationForm,
  FUNDS_TYPES,
} from "@gablemark/domain";
import { Keyboard, StyleSheet } from "react-native";
import { useSession } from "../../context/SessionContext";
import { useDraftForm } from "../../hooks/useDraft";
import { usePlaceSearchTask } from "../../hooks/usePlaces";
import { useSendApplication } from "../../hooks/useQualification";
import { optionsOf } from "../../utils/deals";
import Card from "../common/Card";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import { Column } from "../common/Stack";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import DocumentsField from "../media/DocumentsField";
import SendButton from "../modals/SendButton";
import MarketsField, { addMarket } from "./MarketsField";

/** `earlier` is a denied application to start from. */
function ApplicationForm({ earlier }) {
  const { uid } = useSession();

  const draft = { id: uid, round: earlier?.round ?? 0 };
  const form = useDraftForm(draft, "application", {
    schema: applicationFormSchema,
    initial: earlier ? buildApplicationForm(earlier) : BLANK_APPLICATION_FORM,
  });
  const apply = useSendApplication();
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const placeSearch = usePlaceSearchTask();

  /** A market that was typed but not chosen is added if it matches exactly one place. */
  async function handleApply() {
    Keyboard.dismiss();
    const query = form.getValues("marketQuery").trim();
    if (query) {
      const { status, data } = await placeSearch.run(query);
      if (status === "alreadyRunning") return;
      // A result with a `street` matched only the end of the text.
      const places = data?.places ?? [];
      if (places.length === 1 && !places[0].street) addMarket(form, places[0]);
    }
    await form.handleSubmit(apply.run)();
  }

  return (
    <FormProvider {...form}>
      <Column gap="lg" style={apply.busy && styles.locked}>
        <Card gap="lg">
          <Intro
            title="Get pre-qualified"
            text="Our deals are for buyers who can close. Show us that once, and every live deal opens to you."
          />
          {earlier && (
            <Notice
              tone="caution"
              title="What the reviewer said"
              text={earlier.explanation}
            />
          )}
          <ChoiceField
            name="fundsType"
            label="Proof of funds"
            options={optionsOf(FUNDS_TYPES)}
          />
          <MoneyField name="maxPurchase" label="Most you can spend" />
          <MarketsField />
        </Card>
        <Card>
          <DocumentsField
            draft={draft}
            mediaKind="funds"
            label="Bank statement or lender letter"
            hint="Cover your account numbers first. One to five files: PDF, JPEG or PNG, 15 MB each. Only you and our reviewers can open them."
          />
        </Card>
      </Column>
      {hasErrors && (
        <Notice tone="danger" text="Check the fields marked above." />
      )}
      <SendButton
        task={apply}
        label="Apply"
        busy={placeSearch.busy || apply.busy}
        onPress={handleApply}
      />
    </FormProvider>
  );
}

// An edit during the request would miss the application.
const styles = StyleSheet.create({ locked: { pointerEvents: "none" } });

export default ApplicationForm;
