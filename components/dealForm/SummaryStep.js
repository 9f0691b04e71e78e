import { useWatch } from "react-hook-form";
import {
  formatCount,
  dealFormSchema,
  listFlags,
  buildReviewContext,
  describeMissingFields,
  LEAST_PHOTOS,
  readDealForm,
  REASONS,
} from "@gablemark/domain";
import useReviewPolicy from "../../hooks/useReviewPolicy";
import useToday from "../../hooks/useToday";
import { useCheckWorkingCopy } from "../../hooks/useWorkingCopy";
import {
  buildMoneyFact,
  buildPropertyFacts,
  buildTermsFacts,
} from "../../utils/facts";
import { ReviewerNote } from "../advice/AdviceRecord";
import FixesSummary from "../advice/FixesSummary";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FactList from "../common/FactList";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import TextButton from "../common/TextButton";
import OwnDuplicateNotice from "../deals/OwnDuplicateNotice";
import SpreadCard from "../deals/SpreadCard";
import PhotoMosaic from "../media/PhotoMosaic";
import PhotoRow from "../media/PhotoRow";
import UploadSummary from "../media/UploadSummary";
import { useDealForm } from "./DealFormContext";
import ZipNotice from "./ZipNotice";

/** The reviewer's own checks, on the wholesaler's figures and nobody else's deal. */
function LikelyQuestions({ content }) {
  const { goToField } = useDealForm();
  const flags = listFlags(
    buildReviewContext({
      deal: content,
      reviewPolicy: useReviewPolicy().data,
      today: useToday(),
    }),
  ).filter(({ reason }) => reason);
  if (flags.length === 0)
    return (
      <Notice
        icon="checkmark-circle"
        text="On your figures, nothing stands out. The reviewer will check them."
      />
    );
  return (
    <Section title="A reviewer is likely to raise">
      <RowGroup>
        {flags.map(({ reason, text }) => (
          <ListRow
            key={reason}
            icon="alert-circle"
            iconColor="caution"
            title={text}
            onPress={() =>
              goToField(
                REASONS[reason].evidence?.field ?? REASONS[reason].field,
              )
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        You can submit anyway. Dealing with these now may save you a round.
      </AppText>
    </Section>
  );
}

function FactsCard({ facts, emptyText }) {
  if (!facts.some(Boolean) && !emptyText) return null;
  return (
    <Card>
      {facts.some(Boolean) ? (
        <FactList facts={facts} />
      ) : (
        <AppText color="muted">{emptyText}</AppText>
      )}
    </Card>
  );
}

function PhotosCard({ photos }) {
  if (photos.length === 0) return null;
  if (photos.length >= LEAST_PHOTOS) return <PhotoMosaic photos={photos} />;
  return (
    <Card>
      <PhotoRow photos={photos} />
    </Card>
  );
}

function NumbersCards({ deal }) {
  const { askingPrice, arvEstimate: arv, repairEstimate: repairs } = deal;
  const estimates = [
    buildMoneyFact("Asking price", askingPrice),
    buildMoneyFact("After-repair value", arv),
    buildMoneyFact("Repairs", repairs),
  ];
  const terms = [
    buildMoneyFact("Contract price", deal.contractPrice),
    ...buildTermsFacts(deal),
  ];
  if (!estimates.every(Boolean))
    return <FactsCard facts={[...estimates, ...terms]} />;
  return (
    <>
      <SpreadCard
        askingPrice={askingPrice}
        arv={arv}
        repairs={repairs}
        source="On your estimates."
      />
      {terms.some(Boolean) && <FactsCard facts={terms} />}
    </>
  );
}

function StepSection({ title, step, children }) {
  const { goToStep } = useDealForm();
  const values = useWatch();
  return (
    <Section
      title={title}
      action={
        <TextButton
          label="Edit"
          spokenLabel={`Edit ${title.toLowerCase()}`}
          onPress={() => goToStep(step)}
        />
      }
    >
      <Notice tone="caution" text={describeMissingFields(values, step)} />
      {children}
    </Section>
  );
}

function SummaryStep() {
  const { draft, rejected } = useDealForm();
  const checkWorkingCopy = useCheckWorkingCopy(rejected);
  const values = useWatch();
  const complete = dealFormSchema(values, useToday()).safeParse(values).data;
  const deal = readDealForm(values);
  const { documents, comps, accessNote } = deal;
  const place = [
    deal.address,
    deal.city,
    [deal.state, deal.zip].filter(Boolean).join(" "),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <>
      <UploadSummary draftId={draft.id} showsPending />
      {!rejected && <OwnDuplicateNotice content={deal} />}
      <ReviewerNote text={rejected?.rejection.advice.text} />
      {rejected ? (
        <FixesSummary fixes={checkWorkingCopy(values)} />
      ) : (
        complete && <LikelyQuestions content={complete.content} />
      )}
      <StepSection title="Photos" step="photos">
        <PhotosCard photos={deal.photos} />
      </StepSection>
      <StepSection title="Address" step="place">
        {place !== "" && (
          <Card>
            <AppText color="ink">{place}</AppText>
            <ZipNotice />
          </Card>
        )}
      </StepSection>
      <StepSection title="Property" step="property">
        <FactsCard facts={buildPropertyFacts(deal)} />
      </StepSection>
      <StepSection title="Numbers" step="numbers">
        <NumbersCards deal={deal} />
      </StepSection>
      <StepSection title="Evidence" step="evidence">
        <FactsCard
          emptyText="Nothing yet."
          facts={[
            documents.length > 0 && {
              label: "Documents",
              value: formatCount(documents.length, "file"),
            },
            comps.length > 0 && {
              label: "Comparable sales",
              value: String(comps.length),
            },
            Boolean(accessNote) && { label: "Access note", value: "Written" },
          ]}
        />
      </StepSection>
    </>
  );
}

export default SummaryStep;
