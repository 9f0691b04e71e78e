import { calculateFee, formatDollars } from "@gablemark/domain";
import Chip from "../common/Chip";

/** What an offer leaves the wholesaler. Renders nothing without a contract price. */
function FeeChip({ amount, contractPrice }) {
  const fee = calculateFee(amount, contractPrice);
  if (fee === null) return null;
  if (fee > 0) return <Chip label={`${formatDollars(fee)} fee`} tone="good" />;
  return (
    <Chip
      label={
        fee === 0 ? "No fee" : `${formatDollars(-fee)} under the seller’s price`
      }
      tone="danger"
    />
  );
}

export default FeeChip;
