import { useEffect, useMemo, useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import {
  BLANK_DEAL_FORM,
  DEAL_FIELD_RULES,
  dealFormSchema,
  dealToForm,
  listDealFields,
} from "@gablemark/domain";
import { useDraftStores } from "../../context/DraftStoresContext";
import { useDraftForm } from "../../hooks/useDraft";
import useSendDeal from "../../hooks/useSendDeal";
import useSystemBack from "../../hooks/useSystemBack";
import useToday from "../../hooks/useToday";
import Intro from "../common/Intro";
import PillButton from "../common/PillButton";
import DraftStatus from "../layout/DraftStatus";
import Screen from "../layout/Screen";
import SendFooter from "../layout/SendFooter";
import StepLine from "../layout/StepLine";
import AddressSplitter from "./AddressSplitter";
import { DealFormContext } from "./DealFormContext";
import DiscardDraftButton from "./DiscardDraftButton";
import EvidenceStep from "./EvidenceStep";
import NumbersStep from "./NumbersStep";
import PhotosStep from "./PhotosStep";
import PlaceStep from "./PlaceStep";
import PropertyStep from "./PropertyStep";
import StepFooter from "./StepFooter";
import SummaryStep from "./SummaryStep";
import ZipFollower from "./ZipFollower";

const STEPS = {
  place: {
    Step: PlaceStep,
    title: "Where is it?",
  },
  property: {
    Step: PropertyStep,
    title: "What is it?",
  },
  numbers: {
    Step: NumbersStep,
    title: "What are the numbers?",
  },
  photos: { Step: PhotosStep, title: "Show the property" },
  evidence: {
    Step: EvidenceStep,
    title: "Help the reviewer",
    text: "All optional, and hidden from buyers. Each one can save you a round.",
  },
  summary: { Step: SummaryStep, title: "Check and send" },
};
const ORDER = Object.keys(STEPS);

/** Fields near the end of their step that have no text input whose focus would scroll to them. */
const TRAILING_FIELDS = ["lat", "occupancy", "closingDate", "comps"];

const getFieldStep = (field) => DEAL_FIELD_RULES[field]?.step;

const listStepFields = (stepName) =>
  listDealFields(({ step }) => step === stepName);

/** A new draft, or with `rejected` ({ submission, rejection }) a working copy. `openAt` is { field, reason }: where to start, and why. */
function DealForm({ dealId, rejected, openAt = {}, onSent }) {
  const { drafts } = useDraftStores();
  const today = useToday();
  const round = rejected?.rejection.round ?? 0;
  const draft = useMemo(() => ({ id: dealId, round }), [dealId, round]);
  const form = useDraftForm(draft, "deal", {
    schema: (values) => dealFormSchema(values, today),
    initial: rejected
      ? dealToForm(rejected.submission.content)
      : BLANK_DEAL_FORM,
  });
  const send = useSendDeal(dealId, rejected?.rejection);
  const [step, setStep] = useState(
    () =>
      getFieldStep(openAt.field) ??
      (rejected ? "summary" : (drafts.getParts(draft).step ?? "place")),
  );
  const [focus, setFocus] = useState(openAt);
  const [hasSeenSummary, setHasSeenSummary] = useState(step === "summary");
  const scrollRef = useRef(null);

  const stepIndex = ORDER.indexOf(step);
  const { Step, title, text } = STEPS[step];
  // A working copy is edited from its summary, a part at a time.
  const previousStep = rejected
    ? step !== "summary" && "summary"
    : ORDER[stepIndex - 1];

  function goToStep(name, field) {
    setStep(name);
    setFocus({ field });
    if (name === "summary") setHasSeenSummary(true);
    if (drafts.getParts(draft).deal) drafts.save(draft, { step: name });
  }

  const goToField = (field) => goToStep(getFieldStep(field), field);

  useEffect(() => {
    if (!TRAILING_FIELDS.includes(focus.field)) {
      if (focus.field) form.setFocus(focus.field);
      return undefined;
    }
    // The new step has no layout until the next frame.
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [form, focus]);

  useSystemBack(Boolean(previousStep), () => goToStep(previousStep));

  /** An edit made from the summary returns there once nothing else is missing. */
  function getNextStep() {
    const values = form.getValues();
    const isComplete =
      hasSeenSummary && dealFormSchema(values, today).safeParse(values).success;
    return rejected || isComplete ? "summary" : ORDER[stepIndex + 1];
  }

  /** Blanks may wait for later, but something typed that can't be read is pointed out now. */
  async function handleContinue() {
    const filledFields = listStepFields(step).filter((field) =>
      form.getValues(field)?.trim?.(),
    );
    const isValid =
      filledFields.length === 0 ||
      (await form.trigger(filledFields, { shouldFocus: true }));
    if (isValid) goToStep(getNextStep());
  }

  const handleSend = form.handleSubmit(
    async (submission) => {
      const { status } = await send.run(submission);
      if (status === "succeeded") onSent();
    },
    (errors) =>
      goToField(ORDER.flatMap(listStepFields).find((field) => field in errors)),
  );

  const back = !rejected && previousStep && (
    <PillButton
      label="Back"
      spokenLabel="Back a step"
      kind="onInk"
      onPress={() => goToStep(previousStep)}
    />
  );
  const footer =
    step === "summary" ? (
      <SendFooter
        task={send}
        label={rejected ? "Resubmit" : "Submit"}
        offlineCaption="You’re offline. Your draft is safe; submit once you have a signal."
        onPress={handleSend}
      >
        {back}
      </SendFooter>
    ) : (
      <StepFooter key={step} step={step}>
        {back}
        <PillButton
          label={rejected ? "Done" : "Continue"}
          grow
          onPress={handleContinue}
        />
      </StepFooter>
    );

  return (
    <FormProvider {...form}>
      <DealFormContext value={{ draft, rejected, focus, goToStep, goToField }}>
        <ZipFollower />
        {step !== "place" && <AddressSplitter />}
        <Screen
          title={
            rejected
              ? `Edit ${rejected.submission.content.address}`
              : "New deal"
          }
          subtitle={<DraftStatus id={dealId} />}
          action={<DiscardDraftButton />}
          banner={
            !rejected && <StepLine step={stepIndex + 1} of={ORDER.length} />
          }
          scrollKey={step}
          scrollRef={scrollRef}
          footer={footer}
        >
          <Intro title={title} text={text} />
          <Step />
        </Screen>
      </DealFormContext>
    </FormProvider>
  );
}

export default DealForm;
