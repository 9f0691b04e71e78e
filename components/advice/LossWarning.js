import { describeLoss } from "@gablemark/domain";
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

export default LossWarning;
