import { useNavigation } from "@react-navigation/native";
import {
  formatCount,
  formatDollars,
  getDisplayStatus,
} from "@gablemark/domain";
import { useCopyEarlierReport } from "../../hooks/useHandOver";
import useNow from "../../hooks/useNow";
import { announce } from "../../utils/announce";
import { joinWithDots } from "../../utils/deals";
import { buildMoneyFact } from "../../utils/facts";
import { displayAgo } from "../../utils/times";
import AdviceRecord from "../advice/AdviceRecord";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import StatusChip from "../deals/StatusChip";
import SendButton from "../modals/SendButton";
import Sheet from "../modals/Sheet";
import EventAuthor from "./EventAuthor";
import { NoteRow } from "./InternalNotes";

// A `submission` is one entry of the reviews.earlierSubmissions result.

const isSameWholesaler = (submission, currentDeal) =>
  submission.deal.wholesalerId === currentDeal.wholesalerId;

const getTitle = (submission, currentDeal) =>
  isSameWholesaler(submission, currentDeal)
    ? "Same address, same wholesaler"
    : "Same address, another wholesaler";

export function EarlierSubmissionRow({ submission, currentDeal, onPress }) {
  const { deal, notes } = submission;
  const now = useNow();
  return (
    <ListRow
      icon="copy-outline"
      iconColor="caution"
      title={getTitle(submission, currentDeal)}
      onPress={onPress}
    >
      <Row wrap>
        <StatusChip status={getDisplayStatus(deal)} />
        <AppText variant="caption">
          {joinWithDots(
            formatDollars(deal.askingPrice),
            displayAgo(deal.submittedAt, now),
            notes.length > 0 && formatCount(notes.length, "note"),
          )}
        </AppText>
      </Row>
    </ListRow>
  );
}

function Decision({ event }) {
  const outcome = event.action === "accept" ? "Accepted" : "Rejected";
  return (
    <Section
      title={`${outcome} in round ${event.round}`}
      action={<EventAuthor event={event} />}
    >
      {event.advice && <AdviceRecord advice={event.advice} />}
    </Section>
  );
}

function getCopyLabel(submission, currentDeal) {
  if (!submission.hasReport) return "Use its figures";
  return isSameWholesaler(submission, currentDeal)
    ? "Use its figures and report"
    : "Use its figures, ratings and costs";
}

function EarlierSubmissionSheet({ reviewCase, submission, onClose }) {
  const { deal, decisions, notes, figures, hasReport } = submission;
  const navigation = useNavigation();
  const copyReport = useCopyEarlierReport(reviewCase);
  const hasFigures = figures.arv !== null || figures.repairs !== null;
  const canCopy = reviewCase.isOpen && (hasReport || hasFigures);

  async function handleCopy() {
    const { status } = await copyReport.run({ sourceDealId: deal.id });
    if (status !== "succeeded") return;
    onClose();
    announce("Copied into your draft.");
  }

  function handleOpenRecord() {
    onClose();
    navigation.push("DealRecord", { dealId: deal.id });
  }

  const footer = (
    <>
      {canCopy && (
        <>
          <AppText variant="caption" align="center">
            A copy replaces what you entered for this round.
          </AppText>
          <SendButton
            task={copyReport}
            label={getCopyLabel(submission, reviewCase.deal)}
            onPress={handleCopy}
          />
        </>
      )}
      <PillButton
        label="Open its record"
        kind="outline"
        onPress={handleOpenRecord}
      />
    </>
  );

  return (
    <Sheet
      title={getTitle(submission, reviewCase.deal)}
      footer={footer}
      onClose={onClose}
    >
      <FactList
        facts={[
          buildMoneyFact("Asking price", deal.askingPrice),
          buildMoneyFact("Our after-repair value", figures.arv),
          buildMoneyFact("Our repairs", figures.repairs),
        ]}
      />
      <RowGroup>
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
      </RowGroup>
      {decisions.map((event) => (
        <Decision key={event.id} event={event} />
      ))}
      {decisions.length === 0 && <AppText>It has had no decision.</AppText>}
    </Sheet>
  );
}

export default EarlierSubmissionSheet;
