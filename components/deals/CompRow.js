import {
  findCompFaults,
  formatDay,
  formatDollars,
  groupDigits,
  formatList,
} from "@gablemark/domain";
import useToday from "../../hooks/useToday";
import { displayMiles, joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";

/** A comparable sale, and whether it can be used for a property of `sqft`. */
function CompRow({ comp, sqft, ...row }) {
  const faults = findCompFaults(comp, {
    sqft: sqft ?? comp.sqft,
    today: useToday(),
  });
  const usable = faults.length === 0;
  return (
    <ListRow
      icon={usable ? "checkmark-circle" : "alert-circle"}
      iconColor={usable ? "action" : "caution"}
      title={joinWithDots(comp.address, formatDollars(comp.price))}
      subtitle={joinWithDots(
        `${groupDigits(comp.sqft)} sq ft`,
        displayMiles(comp.miles),
        formatDay(comp.soldOn),
      )}
      {...row}
    >
      <AppText variant="tag" color={usable ? "action" : "caution"}>
        {usable ? "Usable" : `Not usable: it ${formatList(faults)}`}
      </AppText>
    </ListRow>
  );
}

export default CompRow;
