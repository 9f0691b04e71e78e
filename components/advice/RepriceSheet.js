import { useWatch } from "react-hook-form";
import {
  asTyped,
  calculateFee,
  formatDollars,
  joinSentences,
  parseDollars,
  repricingFormSchema,
  spread,
} from "@gablemark/domain";
import Figures from "../common/Figures";
import Notice from "../common/Notice";
import MoneyField from "../fields/MoneyField";
import FormSheet from "../modals/FormSheet";

function Outcome({ target, figures }) {
  const [askingPrice, contractPrice] = useWatch({
    name: ["askingPrice", "contractPrice"],
  }).map(parseDollars);
  if (askingPrice === null) return null;
  const fee = calculateFee(askingPrice, contractPrice);
  return (
    <>
      <Figures
        figures={[
          {
            label: "Buyer’s spread",
            value: formatDollars(spread({ ...figures, askingPrice })),
          },
          {
            label: "Your fee",
            value: fee === null ? "–" : formatDollars(fee),
            color: fee !== null && fee <= 0 ? "danger" : "action",
          },
        ]}
      />
      {askingPrice <= target ? (
        <Notice icon="checkmark-circle" text="This price meets the target." />
      ) : (
        <Notice
          tone="caution"
          text={`Still ${formatDollars(askingPrice - target)} over the target.`}
        />
      )}
    </>
  );
}

/** Tries any price against the reviewer's figures. One that the contract can't bear first needs the seller's new price. */
function RepriceSheet({ item: { target, advice }, plan, onApply, onClose }) {
  const hasContractPrice = plan.contractPrice !== null;
  const needsSeller = plan.outlook !== "quick_fix";
  const contractHint = joinSentences(
    hasContractPrice &&
      `Your contract says ${formatDollars(plan.contractPrice)}.`,
    plan.sellerPrice !== null &&
      `${formatDollars(plan.sellerPrice)} keeps you a ${formatDollars(plan.fee)} fee.`,
  );
  return (
    <FormSheet
      title={needsSeller ? "What has the seller agreed to?" : "Try a price"}
      schema={repricingFormSchema(hasContractPrice)}
      values={{
        askingPrice: asTyped(target),
        contractPrice: needsSeller ? "" : asTyped(plan.contractPrice),
      }}
      submitLabel="Use this price"
      onSubmit={({ askingPrice, contractPrice }) =>
        onApply({
          askingPrice: asTyped(askingPrice),
          contractPrice: asTyped(contractPrice),
        })
      }
      onClose={onClose}
    >
      <MoneyField
        name="contractPrice"
        label="Contract price"
        optional={!hasContractPrice}
        hint={needsSeller && contractHint}
      />
      <MoneyField name="askingPrice" label="New asking price" />
      <Outcome target={target} figures={advice.figures} />
    </FormSheet>
  );
}

export default RepriceSheet;
