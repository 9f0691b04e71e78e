import { describeLoss, parseDollars } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import Notice from "../common/Notice";

/** Shows only when `askingPrice` is under `contractPrice`. */
function LossWarning({ askingPrice, contractPrice }) {
  const loss = describeLoss({ askingPrice, contractPrice });
  if (!loss) return null;
  return (
    <Notice
      tone="caution"
      title={loss}
      text="Agree on a lower price with the seller before you ask this."
    />
  );
}

/** Follows the `askingPrice` field of the surrounding form. */
export function TypedPriceLossWarning({ contractPrice }) {
  const askingPrice = useDebouncedWatch((values) =>
    parseDollars(values.askingPrice),
  );
  return (
    <LossWarning askingPrice={askingPrice} contractPrice={contractPrice} />
  );
}

export default LossWarning;
