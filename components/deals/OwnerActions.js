import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import {
  asTyped,
  canMove,
  closingFormSchema,
  dealToForm,
  OCCUPANCIES,
  revisionFormSchema,
} from "@gablemark/domain";
import { useWork } from "../../context/WorkContext";
import {
  useArchiveDeal,
  useMoveClosingDate,
  useReviseDeal,
} from "../../hooks/useDealActions";
import useToday from "../../hooks/useToday";
import { optionsOf } from "../../utils/deals";
import { TypedPriceLossWarning } from "../advice/LossWarning";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ChoiceField from "../fields/ChoiceField";
import DayField from "../fields/DayField";
import MoneyField from "../fields/MoneyField";
import FormSheet from "../modals/FormSheet";
import MoveSheet, { PLAIN_MOVES } from "./MoveSheet";
import ShowingsAtStake from "./ShowingsAtStake";

function ReviseSheet({ deal, contractPrice, onClose }) {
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
      <TypedPriceLossWarning contractPrice={contractPrice} />
      <ChoiceField
        name="occupancy"
        label="Occupancy"
        options={optionsOf(OCCUPANCIES)}
      />
      <ShowingsAtStake deal={deal} />
    </FormSheet>
  );
}

function ClosingSheet({ deal, onClose }) {
  const move = useMoveClosingDate();
  const today = useToday();
  return (
    <FormSheet
      title="Move the closing date"
      schema={closingFormSchema}
      values={{ closingDate: deal.closingDate }}
      submitLabel="Save the date"
      task={move}
      onSubmit={(change) => move.run({ dealId: deal.id, ...change })}
      onClose={onClose}
    >
      <DayField
        name="closingDate"
        label="Closing date"
        from={today}
        hint="The deal stays live and its showings stand."
      />
    </FormSheet>
  );
}

/** What a wholesaler can do with their deal in its present status. */
function OwnerActions({ deal, content, unsentValues }) {
  const navigation = useNavigation();
  const { drafts } = useWork();
  const archive = useArchiveDeal();
  const [sheet, setSheet] = useState(null);
  const may = (action) =>
    canMove({ action, role: "wholesaler", status: deal.status });
  const handleClose = () => setSheet(null);

  function handleCopy() {
    const id = randomUUID();
    drafts.save(
      { id, round: 0 },
      {
        deal: unsentValues
          ? { ...unsentValues, replies: {} }
          : dealToForm({ ...content, closingDate: deal.closingDate }),
        step: "summary",
      },
    );
    navigation.navigate("NewDeal", { dealId: id });
  }

  return (
    <Section title="Manage">
      <Notice tone="danger" text={archive.error?.message} />
      <RowGroup>
        {may("revise") && (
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
          onPress={handleCopy}
        />
        {deal.status === "rejected" && (
          <ListRow
            icon="archive-outline"
            title={deal.archived ? "Restore from the archive" : "Archive"}
            subtitle={!deal.archived && "Stops it asking for your attention"}
            onPress={() =>
              archive.run({ dealId: deal.id, archived: !deal.archived })
            }
          />
        )}
        {may("withdraw") && (
          <ListRow
            icon="arrow-undo-outline"
            iconColor="danger"
            title={PLAIN_MOVES.withdraw.label}
            titleColor="danger"
            onPress={() => setSheet("withdraw")}
          />
        )}
      </RowGroup>
      {sheet === "revise" && (
        <ReviseSheet
          deal={deal}
          contractPrice={content.contractPrice}
          onClose={handleClose}
        />
      )}
      {sheet === "closing" && (
        <ClosingSheet deal={deal} onClose={handleClose} />
      )}
      {sheet === "withdraw" && (
        <MoveSheet deal={deal} action="withdraw" onClose={handleClose} />
      )}
    </Section>
  );
}

export default OwnerActions;
