import { FormProvider, useController } from "react-hook-form";
import {
  applicationFormSchema,
  asTyped,
  BLANK_APPLICATION_FORM,
  FUNDS_TYPES,
} from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import { useDraftForm } from "../../hooks/useDraft";
import { useSendApplication } from "../../hooks/useQualification";
import { optionsOf } from "../../utils/deals";
import Card from "../common/Card";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import OptionPill from "../common/OptionPill";
import { Column, Row } from "../common/Stack";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import PlaceSearch from "../fields/PlaceSearch";
import { placeName } from "../fields/PlaceSuggestions";
import DocumentsField from "../media/DocumentsField";
import SendButton from "../modals/SendButton";
import { documentsOf } from "./ApplicationFacts";

function MarketsField() {
  const {
    field: { value: markets, onChange },
    fieldState,
  } = useController({ name: "markets" });
  const without = (name) => markets.filter((market) => market.name !== name);
  return (
    <Column gap="sm">
      <PlaceSearch
        label="Target markets"
        placeholder="Add a city or ZIP"
        error={fieldState.error?.message}
        onChoose={(place) =>
          onChange([
            ...without(placeName(place)),
            { name: placeName(place), lat: place.lat, lng: place.lng },
          ])
        }
      />
      {markets.length > 0 && (
        <Row wrap>
          {markets.map(({ name }) => (
            <OptionPill
              key={name}
              role="button"
              selected
              label={name}
              spokenLabel={`Remove ${name}`}
              trailingIcon="close"
              onPress={() => onChange(without(name))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** `earlier` is a denied application to start from. */
function ApplicationForm({ earlier }) {
  const { uid } = useSession();

  const draft = { id: uid, round: earlier?.round ?? 0 };
  const form = useDraftForm(draft, "application", {
    schema: applicationFormSchema,
    initial: earlier
      ? {
          fundsType: earlier.fundsType,
          maxPurchase: asTyped(earlier.maxPurchase),
          markets: earlier.marketPlaces,
          documents: documentsOf(earlier),
        }
      : BLANK_APPLICATION_FORM,
  });
  const apply = useSendApplication();
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <FormProvider {...form}>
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
      {hasErrors && (
        <Notice tone="danger" text="Check the fields marked above." />
      )}
      <SendButton
        task={apply}
        label="Apply"
        onPress={form.handleSubmit(apply.run)}
      />
    </FormProvider>
  );
}

export default ApplicationForm;
