import { useState } from "react";
import {
  FormProvider,
  useController,
  useFieldArray,
  useWatch,
} from "react-hook-form";
import {
  adviceFormSchema,
  getAdviceLength,
  draftItem,
  freezeAdvice,
  LEAST_ADVICE_LENGTH,
  OUTLOOKS,
  REASONS,
  resolveItem,
  suggestedOutlook,
} from "@gablemark/domain";
import AdviceRecord from "../../components/advice/AdviceRecord";
import ItemEditor from "../../components/advice/ItemEditor";
import ReasonPicker from "../../components/advice/ReasonPicker";
import CapsuleSwitch from "../../components/common/CapsuleSwitch";
import Card from "../../components/common/Card";
import PillButton from "../../components/common/PillButton";
import Section from "../../components/common/Section";
import FieldFrame from "../../components/fields/FieldFrame";
import TextField from "../../components/fields/TextField";
import DraftStatus from "../../components/layout/DraftStatus";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import ConfirmSheet from "../../components/modals/ConfirmSheet";
import Sheet from "../../components/modals/Sheet";
import CaseBanner from "../../components/review/CaseBanner";
import { useClaim } from "../../hooks/useClaim";
import useDecision from "../../hooks/useDecision";
import { useDraftForm } from "../../hooks/useDraft";
import useReviewCase from "../../hooks/useReviewCase";
import useReviewDraft from "../../hooks/useReviewDraft";
import useReviewPricing from "../../hooks/useReviewPricing";
import { optionsOf } from "../../utils/deals";

function OwnWords({ isOnlyAdvice }) {
  const length = useWatch({ name: "text", compute: getAdviceLength });
  const count =
    length < LEAST_ADVICE_LENGTH
      ? `${length} of at least ${LEAST_ADVICE_LENGTH} characters`
      : `${length} characters`;
  return (
    <TextField
      name="text"
      label="Advice in your own words"
      hideLabel
      multiline
      tall={isOnlyAdvice}
      placeholder={
        isOnlyAdvice
          ? "Or write advice in your own words"
          : "Add anything in your own words"
      }
      hint={isOnlyAdvice && count}
    />
  );
}

function Outlook({ context }) {
  const items = useWatch({ name: "items" }).map(
    (draft) => resolveItem(draft, context).item,
  );
  const { field } = useController({ name: "outlook" });
  return (
    <FieldFrame label="Outlook">
      <CapsuleSwitch
        label="Outlook"
        options={optionsOf(OUTLOOKS)}
        value={field.value ?? suggestedOutlook(items, context)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

function Composer({ reviewCase }) {
  const { deal, review, round, isOpen } = reviewCase;
  const colleague = useClaim(reviewCase);
  const { draft, readValues } = useReviewDraft(reviewCase);
  const buildContext = useReviewPricing(reviewCase);
  const values = readValues();
  const context = buildContext(values);
  const form = useDraftForm(draft, "advice", {
    schema: adviceFormSchema(context),
    initial: values.advice,
  });
  const items = useFieldArray({ control: form.control, name: "items" });
  const reject = useDecision("reject", reviewCase);
  const [preview, setPreview] = useState(null);
  const [removingAt, setRemovingAt] = useState(null);
  const chosen = items.fields.map(({ reason }) => reason);

  function handleToggle(reason) {
    const at = chosen.indexOf(reason);
    if (at < 0) {
      items.append(draftItem(reason, context), { shouldFocus: false });
      form.clearErrors("text");
    } else if (form.getValues(`items.${at}.text`) === null) {
      items.remove(at);
    } else {
      setRemovingAt(at);
    }
  }

  function handleRemove() {
    items.remove(removingAt);
    setRemovingAt(null);
  }

  const handlePreview = form.handleSubmit((advice) =>
    setPreview(
      freezeAdvice(advice, context, {
        round,
        raisedBefore: Object.keys(review.reasonsRaisedOn),
      }),
    ),
  );
  const handleReject = form.handleSubmit((advice) =>
    reject.run({
      advice,
      figures: context.figures,
      reportDraft: values.report,
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={`Advice for ${deal.address}`}
        subtitle={<DraftStatus id={deal.id} />}
        notice={<CaseBanner reviewCase={reviewCase} colleague={colleague} />}
        footer={
          <SendFooter
            task={reject}
            label="Reject with advice"
            disabled={!isOpen}
            onPress={handleReject}
          >
            <PillButton label="Preview" kind="onInk" onPress={handlePreview} />
          </SendFooter>
        }
      >
        <Section title="What needs to change">
          <ReasonPicker
            context={context}
            chosen={chosen}
            onToggle={handleToggle}
          />
          <OwnWords isOnlyAdvice={chosen.length === 0} />
        </Section>
        {items.fields.map(({ id }, at) => (
          <ItemEditor
            key={`${id} ${at}`}
            name={`items.${at}`}
            context={context}
          />
        ))}
        <Section title="How it opens">
          <Card>
            <Outlook context={context} />
            <TextField
              name="praise"
              label="What is good about it"
              optional
              multiline
              placeholder="Good street and a sound layout"
            />
          </Card>
        </Section>

        {preview && (
          <Sheet
            title="As the wholesaler will see it"
            onClose={() => setPreview(null)}
          >
            <AdviceRecord advice={preview} />
          </Sheet>
        )}
        {removingAt !== null && (
          <ConfirmSheet
            title={`Remove “${REASONS[chosen[removingAt]].label}”?`}
            text="The text you wrote for it goes too."
            confirmLabel="Remove"
            keepLabel="Keep it"
            onConfirm={handleRemove}
            onClose={() => setRemovingAt(null)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}

function AdviceScreen({ route: { params } }) {
  return (
    <LoadedScreen
      queryResult={useReviewCase(params.dealId, params.round)}
      title="Advice"
    >
      {(reviewCase) => <Composer reviewCase={reviewCase} />}
    </LoadedScreen>
  );
}

export default AdviceScreen;
