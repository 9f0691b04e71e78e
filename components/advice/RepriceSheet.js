import { useWatch } from "react-hook-form";
import {
  asTyped,
  formatDollars,
  parseDollars,
  planForTarget,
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
  const fee = contractPrice === null ? null : askingPrice - contractPrice;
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
function RepriceSheet({
  target,
  needsSeller,
  working: { advice, content, edit },
  onClose,
}) {
  const { sellerPrice } = planForTarget({
    target,
    contractPrice: content.contractPrice,
    standard: advice.standard,
  });
  const keepsFee =
    sellerPrice === null
      ? ""
      : `${formatDollars(sellerPrice)} keeps you a ${formatDollars(advice.standard.feeToKeep)} fee.`;
  return (
    <FormSheet
      title={needsSeller ? "What has the seller agreed to?" : "Try a price"}
      schema={repricingFormSchema(content.contractPrice !== null)}
      values={{
        askingPrice: asTyped(target),
        contractPrice: needsSeller ? "" : asTyped(content.contractPrice),
      }}
      submitLabel="Use this price"
      onSubmit={({ askingPrice, contractPrice }) =>
        edit({
          askingPrice: asTyped(askingPrice),
          contractPrice: asTyped(contractPrice),
        })
      }
      onClose={onClose}
    >
      <MoneyField
        name="contractPrice"
        label="Contract price"
        optional={content.contractPrice === null}
        hint={
          needsSeller
            ? `Your contract says ${formatDollars(content.contractPrice)}. ${keepsFee}`
            : undefined
        }
      />
      <MoneyField name="askingPrice" label="New asking price" />
      <Outcome target={target} figures={advice.figures} />
    </FormSheet>
  );
}

export default RepriceSheet;
