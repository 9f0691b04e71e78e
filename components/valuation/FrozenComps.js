import { formatDollars, joinSentences } from "@gablemark/domain";
import AppText from "../common/AppText";
import RowGroup from "../common/RowGroup";
import { Column } from "../common/Stack";
import SaleRow from "./SaleRow";

/** The sales behind a decision's after-repair value, `arv`. */
function FrozenComps({ valuation, arv }) {
  const { value, comps } = valuation;
  const subject =
    comps.length === 1
      ? "this sale points"
      : `these ${comps.length} sales point`;
  return (
    <Column gap="xs">
      <AppText>
        {joinSentences(
          `Adjusted to match the property, ${subject} to ${formatDollars(value)}.`,
          Boolean(arv) &&
            arv !== value &&
            `The adjustments leave out condition. We put the after-repair value at ${formatDollars(arv)}.`,
        )}
      </AppText>
      <RowGroup bare>
        {comps.map((comp) => (
          <SaleRow key={comp.id} sale={comp} />
        ))}
      </RowGroup>
    </Column>
  );
}

export default FrozenComps;
