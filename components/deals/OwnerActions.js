import { useState } from "react";
import {
  asTyped,
  canMove,
  OCCUPANCIES,
  revisionFormSchema,
} from "@gablemark/domain";
import useCopyDeal from "../../hooks/useCopyDeal";
import { useArchiveDeal, useReviseDeal } from "../../hooks/useDealActions";
import { optionsOf } from "../../utils/deals";
import RevisedPriceWarnings from "../advice/RevisedPriceWarnings";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import FormSheet from "../modals/FormSheet";
import ClosingDateSheet from "./ClosingDateSheet";
import ShowingsAtStake from "./ShowingsAtStake";
import TransitionSheet from "./TransitionSheet";

function ReviseSheet({ deal, events, onClose }) {
  const revise = useReviseDeal();
  return (
    <FormSheet
      title="Change price or occupancy"
      schema={revisionFormSchema(deal)}
      values={{
        askingPrice: asTyped(deal.askingPrice),
        occupancy: deal.occupancy,
      }}
      submitLabel="Send back to review"
      task={revise}
      onSubmit={(changes) => revise.run({ dealId: deal.id, ...changes })}
      onClose={onClose}
    >
      <AppText>
        Either change takes the deal off the feed until a reviewer accepts it
        again.
      </AppText>
      <MoneyField name="askingPrice" label="Asking price" />
      <RevisedPriceWarnings events={events} />
      <ChoiceField
        name="occupancy"
        label="Occupancy"
        options={optionsOf(OCCUPANCIES)}
      />
      <ShowingsAtStake deal={deal} offersVerb="pauses" />
    </FormSheet>
  );
}

const describeArchiving = ({ reportVersion }) =>
  reportVersion > 0
    ? "Stops it asking for your attention, and ends any paused offers"
    : "Stops it asking for your attention";

/** What a wholesaler can do with their deal in its present status. */
function OwnerActions({ deal, events, content, unsentValues }) {
  const copyDeal = useCopyDeal(deal, content, unsentValues);
  const archive = useArchiveDeal();
  const [sheet, setSheet] = useState(null);
  const isAllowed = (action) =>
    canMove({ action, role: "wholesaler", status: deal.status });
  const handleClose = () => setSheet(null);

  return (
    <Section title="Manage">
      <Notice tone="danger" text={archive.error?.message} />
      <RowGroup>
        {isAllowed("revise") && (
          <ListRow
            icon="pricetag-outline"
            title="Change price or occupancy"
            onPress={() => setSheet("revise")}
          />
        )}
        {deal.status === "live" && (
          <ListRow
            icon="calendar-outline"
            title="Move the closing date"
            onPress={() => setSheet("closing")}
          />
        )}
        <ListRow
          icon="copy-outline"
          title="Copy to a new draft"
          onPress={copyDeal}
        />
        {deal.status === "rejected" && (
          <ListRow
            icon="archive-outline"
            title={deal.archived ? "Restore from the archive" : "Archive"}
            subtitle={!deal.archived && describeArchiving(deal)}
            onPress={() =>
              archive.run({ dealId: deal.id, archived: !deal.archived })
            }
          />
        )}
        {isAllowed("withdraw") && (
          <ListRow
            icon="arrow-undo-outline"
            iconColor="danger"
            title="Withdraw deal"
            titleColor="danger"
            onPress={() => setSheet("withdraw")}
          />
        )}
      </RowGroup>
      {sheet === "revise" && (
        <ReviseSheet deal={deal} events={events} onClose={handleClose} />
      )}
      {sheet === "closing" && (
        <ClosingDateSheet deal={deal} onClose={handleClose} />
      )}
      {sheet === "withdraw" && (
        <TransitionSheet deal={deal} action="withdraw" onClose={handleClose} />
      )}
    </Section>
  );
}

export default OwnerActions;
