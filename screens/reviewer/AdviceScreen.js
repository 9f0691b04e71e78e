import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import {
  buildAdviceFormSchema,
  composeAdvice,
  GENERAL_REASON,
  getAdviceLength,
  getItemTitle,
  listAllowedOutlooks,
  MIN_ADVICE_LENGTH,
  OUTLOOKS,
  resolveOutlook,
} from "@gablemark/domain";
import AdviceOmissions, {
  isPriceOmitted,
} from "../../components/advice/AdviceOmissions";
import AdviceRecord from "../../components/advice/AdviceRecord";
import ItemEditor, { CarriedNotice } from "../../components/advice/ItemEditor";
import ReasonPicker from "../../components/advice/ReasonPicker";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import PillButton from "../../components/common/PillButton";
import PillGroup from "../../components/common/PillGroup";
import Section from "../../components/common/Section";
import { Column } from "../../components/common/Stack";
import FieldFrame from "../../components/fields/FieldFrame";
import TextField from "../../components/fields/TextField";
import DraftStatus from "../../components/layout/DraftStatus";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import Sheet from "../../components/modals/Sheet";
import CaseBanner from "../../components/review/CaseBanner";
import { useClaim } from "../../hooks/useClaim";
import useDecision from "../../hooks/useDecision";
import useDoubleTapGuard from "../../hooks/useDoubleTapGuard";
import { useDraftForm } from "../../hooks/useDraft";
import useReviewCase from "../../hooks/useReviewCase";
import useReviewState from "../../hooks/useReviewState";
import { optionsOf } from "../../utils/deals";

/** Stops rendering once the text is long enough. */
function LengthHint() {
  const length = useWatch({
    name: "text",
    compute: (text) => Math.min(getAdviceLength(text), MIN_ADVICE_LENGTH),
  });
  return (
    <AppText variant="caption">
      {length < MIN_ADVICE_LENGTH
        ? `${length} of at least ${MIN_ADVICE_LENGTH} characters`
        : "Long enough to send"}
    </AppText>
  );
}

const OwnWords = ({ isOnlyAdvice }) => (
  <Column gap="xs">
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
    />
    {isOnlyAdvice && <LengthHint />}
  </Column>
);

/** Offers only the outlooks that are true of the items. */
function OutlookField({ reviewState: { values, drafts, editor, refresh } }) {
  const items = drafts.map(({ item }) => item);
  const allowedOutlooks = listAllowedOutlooks(items);

  function handleChange(outlook) {
    editor.saveValues({ advice: { ...editor.readValues().advice, outlook } });
    refresh();
  }

  return (
    <FieldFrame label="Outlook">
      <PillGroup
        label="Outlook"
        options={optionsOf(OUTLOOKS).filter(({ value }) =>
          allowedOutlooks.includes(value),
        )}
        value={resolveOutlook(values.advice.outlook, items)}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}

function Composer({ reviewCase }) {
  const { deal, isOpen } = reviewCase;
  const colleague = useClaim(reviewCase);
  const reviewState = useReviewState(reviewCase);
  const { values, drafts, unresolvedItems, figuresError, editor } = reviewState;
  // A submit reads the draft again, because the last keystrokes may not be rendered yet.
  const readContext = () => ({
    ...editor.readState().context,
    demand: reviewState.context.demand,
  });
  const form = useDraftForm(editor.draft, editor.getPartName("advice"), {
    schema: () => buildAdviceFormSchema(readContext()),
    initial: values.advice,
  });
  const reject = useDecision("reject", reviewCase);
  const [preview, setPreview] = useState(null);
  const generalItem = unresolvedItems.find(
    ({ reason }) => reason === GENERAL_REASON,
  );
  const itemError = drafts.find(({ error }) => error)?.error;

  const handleResolve = useDoubleTapGuard((reason) => {
    editor.editItems({ [reason]: { isIncluded: false } });
    reviewState.refresh();
  });

  /** An unreadable figure would otherwise fall back, unnoticed, to the wholesaler's. */
  const submitAdvice = (onValid) =>
    form.handleSubmit((rejection) => {
      if (!editor.readState().figuresError) onValid(rejection, readContext());
    })();

  const handlePreview = () =>
    submitAdvice((rejection, context) =>
      setPreview(composeAdvice(rejection, context).advice),
    );

  const handleReject = () =>
    submitAdvice((rejection, { figures }) =>
      reject.run({
        ...rejection,
        figures,
        reportDraft: editor.readValues().report,
      }),
    );

  const validationError = figuresError
    ? `Check your figures. ${figuresError}`
    : itemError;

  return (
    <FormProvider {...form}>
      <Screen
        title={`Advice for ${deal.address}`}
        subtitle={<DraftStatus id={deal.id} />}
        notice={<CaseBanner reviewCase={reviewCase} colleague={colleague} />}
        footer={
          <SendFooter
            task={reject}
            error={form.formState.isSubmitted ? validationError : null}
            caption={
              isPriceOmitted(reviewState) && "This advice leaves out the price."
            }
            label="Reject with advice"
            disabled={!isOpen}
            onPress={handleReject}
          >
            <PillButton label="Preview" kind="onInk" onPress={handlePreview} />
          </SendFooter>
        }
      >
        <ReasonPicker reviewState={reviewState}>
          <OwnWords isOnlyAdvice={drafts.length === 0 && !generalItem} />
        </ReasonPicker>
        <AdviceOmissions reviewState={reviewState} />
        {generalItem && (
          <Card testID={`item-${GENERAL_REASON}`}>
            <AppText variant="title">{getItemTitle(generalItem)}</AppText>
            <CarriedNotice
              reason={GENERAL_REASON}
              context={reviewState.context}
              onResolve={handleResolve}
            />
            <AppText>{generalItem.text}</AppText>
          </Card>
        )}
        {drafts.map(({ item, error }) => (
          <ItemEditor
            key={item.reason}
            item={item}
            error={error}
            onResolve={handleResolve}
            reviewState={reviewState}
          />
        ))}
        <Section title="How it opens">
          <Card>
            <OutlookField reviewState={reviewState} />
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
