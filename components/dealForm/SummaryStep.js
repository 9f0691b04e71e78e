import { useWatch } from "react-hook-form";
import {
  counted,
  dealFormSchema,
  flagsFor,
  formatDollars,
  judgingContext,
  readDealForm,
  REASONS,
  reviewFixes,
  spread,
} from "@gablemark/domain";
import useStandard from "../../hooks/useStandard";
import useToday from "../../hooks/useToday";
import FixesSummary from "../advice/FixesSummary";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FactList from "../common/FactList";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import TextButton from "../common/TextButton";
import {
  moneyFact,
  propertyFacts,
  termsFacts,
} from "../deals/PropertySections";
import PhotoRow from "../media/PhotoRow";
import { useDealForm } from "./DealFormContext";

/** The reviewer's own checks, on the wholesaler's figures and nobody else's deal. */
function LikelyQuestions({ content }) {
  const { goToField } = useDealForm();
  const flags = flagsFor(
    judgingContext({
      deal: content,
      standard: useStandard().data,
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

function Part({ title, step, facts, children }) {
  const { goTo } = useDealForm();
  return (
    <Section
      title={title}
      action={
        <TextButton
          label="Edit"
          spokenLabel={`Edit ${title.toLowerCase()}`}
          onPress={() => goTo(step)}
        />
      }
    >
      <Card>
        {children ||
          (facts?.some(Boolean) ? (
            <FactList facts={facts} />
          ) : (
            <AppText color="muted">Nothing yet.</AppText>
          ))}
      </Card>
    </Section>
  );
}

function SummaryStep() {
  const { rejected } = useDealForm();
  const values = useWatch();
  const complete = dealFormSchema(values, useToday()).safeParse(values).data;
  const deal = readDealForm(values);
  const {
    askingPrice,
    arvEstimate: arv,
    repairEstimate: repairs,
    documents,
    comps,
    accessNote,
  } = deal;
  const place = [
    deal.address,
    deal.city,
    [deal.state, deal.zip].filter(Boolean).join(" "),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <>
      {rejected ? (
        <FixesSummary fixes={reviewFixes(rejected, values)} />
      ) : (
        complete && <LikelyQuestions content={complete.content} />
      )}
      <Part title="Address" step="place">
        {place && <AppText color="ink">{place}</AppText>}
      </Part>
      <Part title="Property" step="property" facts={propertyFacts(deal)} />
      <Part
        title="Numbers"
        step="numbers"
        facts={[
          moneyFact("Asking price", askingPrice),
          moneyFact("After-repair value", arv),
          moneyFact("Repairs", repairs),
          moneyFact("Contract price", deal.contractPrice),
          ...termsFacts(deal),
          ![askingPrice, arv, repairs].includes(null) && {
            label: "Spread",
            value: formatDollars(spread({ arv, askingPrice, repairs })),
            total: true,
          },
        ]}
      />
      <Part title="Photos" step="photos">
        {deal.photos.length > 0 && <PhotoRow photos={deal.photos} />}
      </Part>
      <Part
        title="Evidence"
        step="evidence"
        facts={[
          documents.length > 0 && {
            label: "Documents",
            value: counted(documents.length, "file"),
          },
          comps.length > 0 && {
            label: "Comparable sales",
            value: String(comps.length),
          },
          Boolean(accessNote) && { label: "Access note", value: "Written" },
        ]}
      />
    </>
  );
}

export default SummaryStep;
