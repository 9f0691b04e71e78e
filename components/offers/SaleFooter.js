import { useState } from "react";
import { fellThroughSchema, hasStandingContract } from "@gablemark/domain";
import { useMarkFellThrough } from "../../hooks/useDealActions";
import AppText from "../common/AppText";
import PillButton from "../common/PillButton";
import TransitionSheet from "../deals/TransitionSheet";
import TextField from "../fields/TextField";
import Footer from "../layout/Footer";
import FormSheet from "../modals/FormSheet";
import ContractSheet from "./ContractSheet";

export const hasSaleActions = (deal) =>
  deal.status === "live" || hasStandingContract(deal);

function FellThroughSheet({ deal, onClose }) {
  const markFellThrough = useMarkFellThrough();
  return (
    <FormSheet
      title="Did the contract fall through?"
      schema={fellThroughSchema}
      values={{ explanation: "" }}
      submitLabel="Record that it fell through"
      kind="danger"
      task={markFellThrough}
      onSubmit={(values) => markFellThrough.run({ dealId: deal.id, ...values })}
      onClose={onClose}
    >
      <AppText>
        This is final. We’ll tell the buyer and the wholesaler, who can send it
        again as a new deal.
      </AppText>
      <TextField
        name="explanation"
        label="What happened"
        hint="The wholesaler reads this, so don’t name the buyer."
        optional
        multiline
        tall
      />
    </FormSheet>
  );
}

function LiveFooter({ deal, contractPrice }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Footer>
        <PillButton
          label="Mark under contract"
          grow
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
      {isConfirming && (
        <ContractSheet
          deal={deal}
          contractPrice={contractPrice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ContractFooter({ deal }) {
  const [openSheet, setOpenSheet] = useState(null);
  const handleClose = () => setOpenSheet(null);
  return (
    <>
      <Footer>
        <PillButton
          label="Fell through"
          kind="onInk"
          grow
          onPress={() => setOpenSheet("fellThrough")}
        />
        <PillButton
          label="Mark sold"
          grow
          onPress={() => setOpenSheet("sold")}
        />
      </Footer>
      {openSheet === "fellThrough" && (
        <FellThroughSheet deal={deal} onClose={handleClose} />
      )}
      {openSheet === "sold" && (
        <TransitionSheet deal={deal} action="markSold" onClose={handleClose} />
      )}
    </>
  );
}

/** A reviewer's next step toward the sale of a deal for which `hasSaleActions` is true. */
function SaleFooter({ deal, contractPrice }) {
  return deal.status === "live" ? (
    <LiveFooter deal={deal} contractPrice={contractPrice} />
  ) : (
    <ContractFooter deal={deal} />
  );
}

export default SaleFooter;
