import {
  diffContent,
  formatCount,
  getDefaultVerdict,
  getItemTitle,
  getItemWeight,
  ITEM_STATES,
  listEvidenceRequests,
  REASONS,
  RESOLVED,
  roundOf,
  STILL_OPEN,
  VERDICTS,
} from "@gablemark/domain";
import { joinWithDots } from "../../utils/deals";
import { ItemText, ReplyNote, STATE_LOOKS } from "../advice/AdviceItemCard";
import AskButton from "../advice/AskButton";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Collapsible from "../common/Collapsible";
import Notice from "../common/Notice";
import PillGroup from "../common/PillGroup";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { Column, Row } from "../common/Stack";
import ChangeList, { summarizeChanges } from "../deals/ChangeList";
import CompRow from "../deals/CompRow";
import DocumentRow from "../media/DocumentRow";
import PhotoRow from "../media/PhotoRow";

const VERDICT_OPTIONS = [RESOLVED, STILL_OPEN].map((value) => ({
  value,
  label: VERDICTS[value].label,
}));

/** What the wholesaler added for `item`, so that it can be judged in place. */
function SuppliedEvidence({ item, deal }) {
  const changes = diffContent(item.before, deal);
  const requests = listEvidenceRequests(item, deal);
  const asksFor = (name) => requests.some(({ field }) => field === name);
  const documents = changes.documentsAdded.filter(({ kind }) =>
    requests.some(({ reason }) => REASONS[reason].documentKind === kind),
  );
  return (
    <>
      {asksFor("photos") && (
        <PhotoRow
          photos={[...changes.photosAdded, ...changes.photosRelabeled]}
        />
      )}
      {asksFor("accessNote") && (
        <Notice tone="neutral" icon="key-outline" text={deal.accessNote} />
      )}
      <RowGroup bare>
        {documents.map((document) => (
          <DocumentRow key={document.key} document={document} />
        ))}
        {asksFor("comps") &&
          changes.compsAdded.map((comp, index) => (
            <CompRow key={index} comp={comp} sqft={deal.sqft} />
          ))}
      </RowGroup>
    </>
  );
}

/** `isClosed` is true for an item that resolves without a tap. */
function EarlierItem({ item, isClosed, reviewCase, reviewState }) {
  const { context, verdicts, editor, refresh } = reviewState;
  const title = getItemTitle(item);
  const { reason, state } = item;
  const isSuperseded = isClosed && state !== "met";
  const hasTargetMoved = !isClosed && state === "met";

  function handleVerdict(verdict) {
    editor.editItems({ [reason]: { isIncluded: verdict === STILL_OPEN } });
    refresh();
  }

  return (
    <Card testID={`earlier-${reason}`}>
      <Row>
        <Column gap="none" grow>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption">
            {joinWithDots(
              getItemWeight(item),
              item.isReopened && `Reopened from round ${item.round}`,
              isSuperseded && "No longer applies on your figures",
              hasTargetMoved && "The figures have since moved its target",
            )}
          </AppText>
        </Column>
        <Chip
          label={ITEM_STATES[state].label}
          tone={
            isSuperseded || hasTargetMoved ? "neutral" : STATE_LOOKS[state].tone
          }
        />
      </Row>
      {state === "added" && (
        <SuppliedEvidence item={item} deal={context.deal} />
      )}
      {/* The table holds the contract price of the item's own round. */}
      {(state === "open" || state === "answered") && (
        <ItemText item={item} hideTable />
      )}
      <Notice tone="caution" text={item.shortfall} />
      <ReplyNote reply={item.reply} author="They" />
      {reviewCase.isOpen && (
        <Row spread wrap>
          <PillGroup
            label={title}
            options={VERDICT_OPTIONS}
            value={verdicts[reason]}
            onChange={handleVerdict}
          />
          <AskButton dealId={reviewCase.deal.id} topic={title} />
        </Row>
      )}
    </Card>
  );
}

/** The earlier items that need the reviewer, with the met ones and the changes collapsed. */
function SinceLastRound({ reviewCase, reviewState }) {
  const { events, round, submission } = reviewCase;
  const { context } = reviewState;
  const changes = diffContent(
    roundOf(events, round - 1).submission.content,
    submission.content,
  );
  // Grouped by the default verdict, so that no card moves under the finger on a tap.
  const closedItems = context.earlierItems.filter(
    (item) => getDefaultVerdict(item, context) === RESOLVED,
  );
  const openItems = context.earlierItems.filter(
    (item) => !closedItems.includes(item),
  );
  const isEveryItemMet = closedItems.every(({ state }) => state === "met");
  const renderItem = (item) => (
    <EarlierItem
      key={item.reason}
      item={item}
      isClosed={closedItems.includes(item)}
      reviewCase={reviewCase}
      reviewState={reviewState}
    />
  );

  return (
    <>
      {submission.action === "revise" && (
        <Notice
          tone="info"
          icon="refresh"
          title="This deal was live"
          text="The wholesaler’s change took it off the feed until you accept it again. Its Damage Report is kept."
        />
      )}
      {openItems.length > 0 && (
        <Section title="To resolve">{openItems.map(renderItem)}</Section>
      )}
      {closedItems.length > 0 && (
        <Collapsible
          title={`${formatCount(closedItems.length, "item")} ${isEveryItemMet ? "met" : "settled"}`}
          summary={joinWithDots(...closedItems.map(getItemTitle))}
        >
          {closedItems.map(renderItem)}
        </Collapsible>
      )}
      <Collapsible
        title={`Changed since round ${round - 1}`}
        summary={summarizeChanges(changes)}
        startsExpanded={context.earlierItems.length === 0}
      >
        <ChangeList changes={changes} />
      </Collapsible>
    </>
  );
}

export default SinceLastRound;
