import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  applyReportChanges,
  listReportChanges,
  listRoundPartNames,
  mergeCarriedReport,
  parseDollars,
  readReportForm,
  readReviewValues,
  SYSTEM_COUNT,
} from "@gablemark/domain";
import {
  useCorrectionDraft,
  useRemoveDraftParts,
} from "../../hooks/useCorrection";
import { useDraftValues } from "../../hooks/useDraft";
import { useCurrentReport } from "../../hooks/useReport";
import useReviewCase from "../../hooks/useReviewCase";
import { buildMoneyFact } from "../../utils/facts";
import UnsentAdvice from "../advice/UnsentAdvice";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import Loaded from "../common/Loaded";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { toggled } from "../common/PillGroup";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import Toggle from "../common/Toggle";
import Sheet from "../modals/Sheet";
import ReportChangeList from "../report/ReportChangeList";
import SystemList from "../report/SystemList";

/** Lets the reviewer take any of `unsentForm`'s differences from the published `report` into a correction. */
function CorrectionPicker({ review, report, unsentForm, onClose }) {
  const navigation = useNavigation();
  const correction = useCorrectionDraft(review, report);
  const [chosenLabels, setChosenLabels] = useState([]);
  const currentForm = correction.readForm();
  const proposedForm = mergeCarriedReport({
    carried: unsentForm,
    unsent: currentForm,
  });
  const changes = listReportChanges(currentForm, proposedForm, "instead of");
  const isChosen = ({ label }) => chosenLabels.includes(label);

  function handleUse() {
    correction.saveForm(
      applyReportChanges(currentForm, proposedForm, changes.filter(isChosen)),
    );
    onClose();
    navigation.navigate("CorrectReport", { dealId: review.id });
  }

  if (changes.length === 0) return null;
  return (
    <Section title="Where yours differs">
      <AppText>Choose what should replace the published report’s.</AppText>
      <ReportChangeList
        changes={changes}
        renderControl={(change) => (
          <Toggle
            label={`Use ${change.label}`}
            value={isChosen(change)}
            onChange={() =>
              setChosenLabels(toggled(chosenLabels, change.label))
            }
          />
        )}
      />
      <PillButton
        label="Use in a correction"
        disabled={!changes.some(isChosen)}
        onPress={handleUse}
      />
    </Section>
  );
}

function DraftContents({ reviewCase, parts, onClose }) {
  const { deal, review, round } = reviewCase;
  // What the round's decision left is a colleague's work, not this draft's.
  const { figures, report } = readReviewValues({
    parts,
    round,
    review: { ...review, carriedFigures: null, carriedReport: null },
  });
  const publishedReport = useCurrentReport(deal.id).data;
  const {
    report: { items },
    systemsDone,
    totalRepairs,
  } = readReportForm(report);
  const repairs =
    systemsDone === SYSTEM_COUNT ? totalRepairs : parseDollars(figures.repairs);
  const facts = [
    buildMoneyFact("As-is value", parseDollars(report.asIsValue)),
    buildMoneyFact("After-repair value", parseDollars(figures.arv)),
    buildMoneyFact("Repairs", repairs),
  ];

  return (
    <>
      <FactList facts={facts} />
      {deal.status === "live" &&
        round >= review.addressRound &&
        publishedReport && (
          <CorrectionPicker
            review={review}
            report={publishedReport}
            unsentForm={report}
            onClose={onClose}
          />
        )}
      {(items.length > 0 || Boolean(report.summary)) && (
        <Section title="Your report">
          {Boolean(report.summary) && <AppText>{report.summary}</AppText>}
          <SystemList items={items} />
        </Section>
      )}
      <UnsentAdvice reviewCase={reviewCase} />
    </>
  );
}

/** Asks in place. A second sheet would have to close with this one, which iOS cannot do. */
function DiscardButton({ onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming)
    return (
      <TextButton
        label="Discard this draft"
        icon="trash-outline"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
    );
  return (
    <>
      <Notice tone="danger" text="Discard it for good?" />
      <Row>
        <PillButton
          label="Keep it"
          grow
          onPress={() => setIsConfirming(false)}
        />
        <PillButton
          label="Discard"
          kind="dangerOutline"
          grow
          onPress={onDiscard}
        />
      </Row>
    </>
  );
}

/** The reviewer's own draft of a `round` that ended without their decision. */
function UnsentDraftSheet({ dealId, round, onClose }) {
  const draft = { id: dealId, round };
  const parts = useDraftValues(draft);
  const removeParts = useRemoveDraftParts(draft);

  function handleDiscard() {
    onClose();
    removeParts(listRoundPartNames(parts, round));
  }

  return (
    <Sheet
      title="Your unsent draft"
      footer={<DiscardButton onDiscard={handleDiscard} />}
      onClose={onClose}
    >
      <Loaded queryResult={useReviewCase(dealId, round)}>
        {(reviewCase) => (
          <DraftContents
            reviewCase={reviewCase}
            parts={parts}
            onClose={onClose}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export default UnsentDraftSheet;
